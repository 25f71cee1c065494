import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fonts, Icon, makeStyles, size, steady, Touch } from '@/ui';

import { goTo, type ShownDestination, useDestinations } from './destinations';

const Tab = steady(function Tab(tab: ShownDestination): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="tab"
      aria-selected={tab.isCurrent}
      onPress={() => goTo(tab)}
      pressedColor="steelLine"
      // As in the system's own tab bars, the words keep their size, and iOS enlarges a tab that is held.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      style={[styles.tab, tab.isCurrent && styles.current]}
    >
      <Icon icon={tab.icon} color={tab.isCurrent ? 'onSteel' : 'onSteelMuted'} size={26} />
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.label, tab.isCurrent && styles.currentLabel]}
      >
        {tab.label}
      </Text>
    </Touch>
  );
});

export const TabBar = steady(function TabBar(): ReactElement {
  const styles = useStyles();
  const tabs = useDestinations().filter(({ isTab }) => isTab);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <Tab key={tab.href} {...tab} />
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
    height: 64,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.onSteel, backgroundColor: colors.steelLine },
  label: { fontFamily: fonts.strong, fontSize: 13, color: colors.onSteelMuted },
  currentLabel: { color: colors.onSteel },
}));
