import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Heading, Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';

/** Goes back, or Home where the screen was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The three ribs along the lower edge of a steel sheet. */
export function Corrugation(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.ribs}>
      <View style={styles.rib} />
      <View style={styles.rib} />
      <View style={styles.rib} />
    </View>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  gutter: number;
  children?: ReactNode;
}

export function Header({ title, subtitle, onBack, gutter, children }: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: insets.top }]}>
      <View style={[styles.line, { paddingLeft: onBack ? gutter - space.md : gutter, paddingRight: gutter }]}>
        <View style={styles.lead}>
          {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} onSteel />}
          <View style={styles.words}>
            <Heading level={1} variant="title" color="onSteel" numberOfLines={2}>
              {title}
            </Heading>
            {subtitle ? (
              <Text variant="secondary" color="onSteelMuted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
      <Corrugation />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  band: { backgroundColor: colors.steel },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: 64,
    paddingVertical: 5,
  },
  lead: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  ribs: { gap: 2, paddingBottom: 2 },
  rib: { height: 1, backgroundColor: colors.steelLine },
}));
