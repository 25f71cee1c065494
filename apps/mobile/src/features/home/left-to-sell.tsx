import { type CropPosition, formatBushels } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMay } from '@/features/session';
import { Figure, Inline, makeStyles, Panel, size, space, Text, Touch } from '@/ui';

function Key({ label, color }: { label: string; color: 'sold' | 'unsold' }): ReactElement {
  const styles = useStyles();
  return (
    <Inline gap="xs" wrap={false}>
      <View style={[styles.swatch, styles[color]]} />
      <Text variant="secondary">{label}</Text>
    </Inline>
  );
}

function CropLine({ position }: { position: CropPosition }): ReactElement {
  const { crop, inBinsBu, atElevatorBu, toDeliverBu, leftToSellBu } = position;
  const styles = useStyles();
  const seesMoney = useMay('finance');
  const unsoldBu = Math.max(0, leftToSellBu);
  const terms = [
    { label: 'In bins', bushels: inBinsBu, href: `/bins?crop=${crop.id}` },
    {
      label: '+ At elevator',
      bushels: atElevatorBu,
      href: seesMoney ? '/payments/elevator' : `/tickets?crop=${crop.id}`,
    },
    { label: '− To deliver', bushels: toDeliverBu, href: `/contracts?show=open&crop=${crop.id}` },
  ];
  return (
    <View style={styles.crop} testID={`left-to-sell-${crop.id}`}>
      <Inline spread align="baseline">
        <Text variant="strong">{crop.name}</Text>
        <Figure
          value={formatBushels(Math.abs(leftToSellBu))}
          unit={leftToSellBu < 0 ? 'bu sold ahead' : 'bu'}
          size="medium"
          color={leftToSellBu < 0 ? 'amber' : 'ink'}
        />
      </Inline>
      <View
        accessible
        role="img"
        aria-label={`${formatBushels(unsoldBu)} bu unsold, ${formatBushels(toDeliverBu)} bu sold and not yet delivered`}
        style={styles.bar}
      >
        {unsoldBu > 0 && <View style={[styles.unsold, { flexGrow: unsoldBu }]} />}
        {toDeliverBu > 0 && <View style={[styles.sold, { flexGrow: toDeliverBu }]} />}
      </View>
      <View style={styles.terms}>
        {terms.map(({ label, bushels, href }) => (
          <Touch
            key={label}
            aria-label={`${label} ${formatBushels(bushels)} bu of ${crop.name}`}
            onPress={() => router.navigate(href)}
            style={styles.term}
          >
            <Text variant="secondary">{label}</Text>
            <Text variant="caption" tabular>
              {formatBushels(bushels)}
            </Text>
          </Touch>
        ))}
      </View>
    </View>
  );
}

/** For each crop: in bins + at the elevator − left to deliver. */
export function LeftToSell({ crops }: { crops: CropPosition[] }): ReactElement {
  const key = (
    <Inline gap="md">
      <Key label="Unsold" color="unsold" />
      <Key label="Sold" color="sold" />
    </Inline>
  );
  return (
    <Panel title="Left to sell" aside={key} rows>
      {crops.map((position) => (
        <CropLine key={position.crop.id} position={position} />
      ))}
    </Panel>
  );
}

const useStyles = makeStyles((colors) => ({
  crop: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  bar: { flexDirection: 'row', gap: 2, height: 20, borderRadius: 2, overflow: 'hidden' },
  swatch: { width: 14, height: 14, borderRadius: 2 },
  unsold: { backgroundColor: colors.grain },
  sold: { backgroundColor: colors.edge },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.sm,
  },
  term: {
    justifyContent: 'center',
    minHeight: size.small + space.xs,
    minWidth: 96,
    paddingHorizontal: space.sm,
    borderRadius: size.radius,
  },
}));
