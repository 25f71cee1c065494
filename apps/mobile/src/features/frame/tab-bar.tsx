import type { ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fonts, Icon, makeStyles, pressedBySpace, size, steady, Touch, useTextScale } from '@/ui';

import { goTo, type ShownDestination, useDestinations } from './destinations';

const LABEL_POINTS = 13;
/** The width that six tabs fill at that size. */
const FULL_WIDTH = 390;

const Tab = steady(function Tab({ fontSize, ...tab }: ShownDestination & { fontSize: number }): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="tab"
      aria-selected={tab.isCurrent}
      onPress={() => goTo(tab)}
      {...pressedBySpace(() => goTo(tab))}
      pressedColor="steelLine"
      // A phone has no room for larger words, so iOS enlarges a tab that is held, as in its own tab bars.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      style={[styles.tab, tab.isCurrent && styles.current]}
    >
      <Icon icon={tab.icon} color={tab.isCurrent ? 'onSteel' : 'onSteelMuted'} size={26} />
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.label, { fontSize }, tab.isCurrent && styles.currentLabel]}
      >
        {tab.label}
      </Text>
    </Touch>
  );
});

export const TabBar = steady(function TabBar(): ReactElement {
  const styles = useStyles();
  const tabs = useDestinations().filter(({ isTab }) => isTab);
  const scale = Math.max(1, Math.min(useTextScale(), useWindowDimensions().width / FULL_WIDTH));
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <Tab key={tab.href} {...tab} fontSize={Math.round(LABEL_POINTS * scale)} />
        ))}
      </View>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.steel },
  tabs: { flexDirection: 'row' },
  // Each tab is as wide as its word needs, which is how six fit on a 360 dp phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: size.small,
    minHeight: 64,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.onSteel, backgroundColor: colors.steelLine },
  label: { fontFamily: fonts.strong, color: colors.onSteelMuted },
  currentLabel: { color: colors.onSteel },
}));
