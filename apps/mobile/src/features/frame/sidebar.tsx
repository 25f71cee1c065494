import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFarm } from '@/features/session';
import { StatusLine } from '@/features/sync/status-line';
import {
  Corrugation,
  Icon,
  makeStyles,
  Mark,
  pressedBySpace,
  size,
  space,
  steady,
  Text,
  Touch,
  useTextScale,
} from '@/ui';

import { goTo, type ShownDestination, useDestinations } from './destinations';

const Item = steady(function Item(destination: ShownDestination): ReactElement {
  const styles = useStyles();
  const { icon, label, isCurrent } = destination;
  const color = isCurrent ? 'onSteel' : 'onSteelMuted';
  return (
    <Touch
      role="tab"
      aria-selected={isCurrent}
      onPress={() => goTo(destination)}
      {...pressedBySpace(() => goTo(destination))}
      pressedColor="steelLine"
      style={[styles.item, isCurrent && styles.current]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="strong" color={color}>
        {label}
      </Text>
    </Touch>
  );
});

export const Sidebar = steady(function Sidebar(): ReactElement {
  const styles = useStyles();
  const { farm } = useFarm();
  const destinations = useDestinations();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { width: 228 * useTextScale(), paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.farm}>
        <Mark size={34} />
        <Text variant="strong" color="onSteel" numberOfLines={2}>
          {farm.name}
        </Text>
      </View>
      <Corrugation />
      <ScrollView>
        <View role="tablist" style={styles.list}>
          {destinations.map((destination) => (
            <Item key={destination.href} {...destination} />
          ))}
        </View>
      </ScrollView>
      <StatusLine onSteel />
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  sidebar: { backgroundColor: colors.steel, borderRightWidth: 1, borderColor: colors.steelLine },
  farm: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    paddingHorizontal: space.lg,
  },
  list: { padding: space.sm, gap: 2 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.md,
    borderRadius: size.radius,
  },
  current: { backgroundColor: colors.steelLine },
}));
