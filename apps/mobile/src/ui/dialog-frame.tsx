import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { layers } from './layers';
import { keyboardScrollable } from './screen';
import { Heading } from './text';
import { makeStyles, useIsWide } from './theme';
import { size, space } from './tokens';

export interface DialogFrameProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays under the content as that scrolls. */
  footer?: ReactNode;
  /** The content is rows that reach the edges. */
  flush?: boolean;
}

const useIsTopmostDialog = layers();

/** A plate over the screen: at the bottom of a phone, in the middle of a wide screen. */
export function DialogFrame({ title, onClose, children, footer, flush }: DialogFrameProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const isCovered = !useIsTopmostDialog();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
      aria-hidden={isCovered && Platform.OS === 'web'}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isWide && styles.centred]}>
        <View
          style={[
            styles.plate,
            { marginTop: insets.top + space.xl, paddingBottom: insets.bottom },
            isWide && styles.floating,
          ]}
        >
          <View style={styles.head}>
            <Heading style={styles.title}>{title}</Heading>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={!flush && styles.body}
            {...keyboardScrollable}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  plate: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    backgroundColor: colors.panel,
    borderColor: colors.seam,
    borderWidth: 1,
    borderRadius: size.radius,
  },
  floating: { marginBottom: space.xl },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.seam,
  },
  title: { flex: 1, paddingVertical: space.sm },
  body: { padding: space.lg, gap: space.lg },
  footer: { padding: space.lg, gap: space.sm, borderTopWidth: 1, borderColor: colors.seam },
}));
