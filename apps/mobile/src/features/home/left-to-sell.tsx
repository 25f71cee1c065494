import { exact, formatBushels, formatPrice, type MarketPosition, marketPosition } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNames } from '@/features/lists';
import { useFarm, useFarmQuery, useMay } from '@/features/session';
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

interface Term {
  label: string;
  bushels: number;
  href: string;
}

/** The sum that gives left to sell. A term that the farm does not use is left out. */
function termsOf(position: MarketPosition, seesMoney: boolean): Term[] {
  const { crop, inBinsBu, heldBu, othersBu, unplacedBu, atElevatorBu, inFieldBu, toDeliverBu } = position;
  const ifAny = (term: Term): Term[] => (term.bushels === 0 ? [] : [term]);
  return [
    { label: 'In bins', bushels: exact.add(inBinsBu, othersBu), href: `/bins?crop=${crop}` },
    ...ifAny({ label: `${heldBu < 0 ? '−' : '+'} Held loads`, bushels: Math.abs(heldBu), href: '/bins' }),
    ...ifAny({ label: '− Other owners’', bushels: othersBu, href: '/settings/owners' }),
    ...ifAny({ label: '− Bin not said', bushels: unplacedBu, href: '/tickets/place' }),
    {
      label: '+ At elevator',
      bushels: atElevatorBu,
      href: seesMoney ? '/payments/elevator' : `/tickets?crop=${crop}`,
    },
    ...ifAny({
      label: '+ In the field',
      bushels: inFieldBu,
      href: `/settings/plantings?year=${position.cropYear}`,
    }),
    { label: '− To deliver', bushels: toDeliverBu, href: `/contracts?show=open&crop=${crop}` },
  ];
}

function progressOf({ soldBu, soldPct, expectedBu, averagePrice }: MarketPosition): string {
  const sold =
    soldPct === null
      ? `${formatBushels(soldBu)} bu sold`
      : `${formatBushels(soldBu)} of ${formatBushels(expectedBu)} bu sold · ${soldPct}%`;
  return averagePrice === null ? sold : `${sold} · average ${formatPrice(averagePrice)}`;
}

function CropLine({ position }: { position: MarketPosition }): ReactElement {
  const { crop, cropYear, soldBu, leftToSellBu } = position;
  const styles = useStyles();
  const name = `${useNames().crop(crop)} ${cropYear}`;
  const terms = termsOf(position, useMay('finance'));
  const unsoldBu = Math.max(0, leftToSellBu);
  return (
    <View style={styles.crop} testID={`left-to-sell-${crop}-${cropYear}`}>
      <Inline spread align="baseline">
        <Text variant="strong">{name}</Text>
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
        aria-label={`${formatBushels(soldBu)} bu sold, ${formatBushels(unsoldBu)} bu unsold`}
        style={styles.bar}
      >
        {soldBu > 0 && <View style={[styles.sold, { flexGrow: soldBu }]} />}
        {unsoldBu > 0 && <View style={[styles.unsold, { flexGrow: unsoldBu }]} />}
      </View>
      <Text variant="secondary">{progressOf(position)}</Text>
      <View style={styles.terms}>
        {terms.map(({ label, bushels, href }) => (
          <Touch
            key={label}
            aria-label={`${label} ${formatBushels(bushels)} bu of ${name}`}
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

/** The marketing position of each crop and crop year. */
export function LeftToSell(): ReactElement | null {
  const { member } = useFarm();
  const positions = useFarmQuery((farm) => marketPosition(farm, member), [member]);
  if (!positions?.length) return null;
  const key = (
    <Inline gap="md">
      <Key label="Sold" color="sold" />
      <Key label="Unsold" color="unsold" />
    </Inline>
  );
  return (
    <Panel title="Left to sell" aside={key} rows>
      {positions.map((position) => (
        <CropLine key={`${position.crop} ${position.cropYear}`} position={position} />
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
    rowGap: space.xs,
    marginHorizontal: -space.sm,
  },
  term: {
    justifyContent: 'center',
    minHeight: size.small + space.xs,
    minWidth: '33%',
    paddingHorizontal: space.sm,
    borderRadius: size.radius,
  },
}));
