import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Corrugation,
  Heading,
  IconButton,
  Inline,
  makeStyles,
  Mark,
  space,
  Text,
  useIsWide,
  usePageTitle,
} from '@/ui';

import { BinSite } from './bin-site';

interface DoorProps {
  title: string;
  lead?: string;
  /** Shows Back when there is somewhere to go back to. */
  back?: boolean;
  children: ReactNode;
}

/** The frame of every screen outside a farm: the bin site in steel, and one short form. */
export function Door({ title, lead, back, children }: DoorProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, isWide && styles.beside]}
      >
        <View style={isWide && styles.half}>
          <View style={isWide ? styles.wideBrand : styles.brand}>
            <Inline gap="md" wrap={false}>
              {back && router.canGoBack() && (
                <IconButton icon={ArrowLeft} label="Back" onPress={router.back} onSteel />
              )}
              <Mark size={isWide ? 48 : 36} />
              <Text variant={isWide ? 'figure' : 'title'} color="onSteel">
                Grain Tickets
              </Text>
            </Inline>
            {isWide && (
              <Text variant="heading" color="onSteelMuted">
                Photograph the scale ticket. The contract, the bin and what you are owed keep themselves, with
                or without a signal.
              </Text>
            )}
          </View>
          <BinSite height={isWide ? 300 : 96} />
          <Corrugation />
        </View>
        <View
          style={[styles.ground, isWide && [styles.half, styles.centred], { paddingBottom: insets.bottom }]}
        >
          <View style={styles.form}>
            <View style={styles.heading}>
              <Heading level={1} variant="title">
                {title}
              </Heading>
              {lead ? <Text color="muted">{lead}</Text> : null}
            </View>
            {children}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.steel },
  page: { flexGrow: 1 },
  beside: { flexDirection: 'row' },
  half: { flex: 1, flexBasis: 0 },
  centred: { justifyContent: 'center' },
  brand: { justifyContent: 'center', minHeight: 68, paddingHorizontal: space.lg },
  wideBrand: { flexGrow: 1, justifyContent: 'center', gap: space.xl, maxWidth: 580, padding: 56 },
  ground: { flexGrow: 1, backgroundColor: colors.ground },
  form: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    gap: space.lg,
    padding: space.lg,
    paddingVertical: space.xl,
  },
  heading: { gap: space.xs },
}));
