import {
  exact,
  type FarmReader,
  formatBushels,
  formatDollars,
  moneySummary,
  unmatchedMoney,
} from '@grain/ledger';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFarmQuery } from '@/features/session';
import { Columns, Fact, Figure, Panel, Row, space, Stack } from '@/ui';

import { CheckRow } from './check-listing';

const MOST_FLAGGED = 10;

async function storedBushels(farm: FarmReader): Promise<number> {
  return exact.sumOf(await farm.range('holdings', { index: 'all' }), (holding) => holding.bushels);
}

/** What the farm is owed, the ways to look into it, and any check that needs a look. */
export function MoneyOverview({ ownerId }: { ownerId: string }): ReactElement | null {
  const overview = useFarmQuery(
    async (farm) => ({
      ...(await moneySummary(farm, ownerId)),
      unmatched: exact.sumOf(await unmatchedMoney(farm, { ownerId }), ({ dollars }) => dollars),
      storedBu: await storedBushels(farm),
      flagged: await farm.range('checks', { index: 'byFlag', key: [true], limit: MOST_FLAGGED }),
    }),
    [ownerId],
  );
  if (!overview) return null;
  const { outstanding, overpaid, unpricedDeliveredBu, advancesOnUnpriced, unmatched, storedBu, flagged } =
    overview;
  const open = (page: string) => (): void =>
    router.push({ pathname: `/payments/${page}`, params: { ownerId } });

  return (
    <>
      <Columns min={320}>
        <Panel rows style={styles.level}>
          <Stack style={styles.headline}>
            <Figure label="Outstanding" value={formatDollars(outstanding)} testID="outstanding" />
          </Stack>
          {overpaid > 0 && <Fact label="Overpaid, apart">{formatDollars(overpaid)}</Fact>}
          {unpricedDeliveredBu > 0 && (
            <Fact label="Delivered, unpriced">{`${formatBushels(unpricedDeliveredBu)} bu`}</Fact>
          )}
          {advancesOnUnpriced > 0 && <Fact label="Advances">{formatDollars(advancesOnUnpriced)}</Fact>}
          {unmatched !== 0 && <Fact label="Matches no load">{formatDollars(unmatched)}</Fact>}
        </Panel>
        <Panel rows style={styles.level}>
          <Row icon={Truck} title="Delivered, not paid" onPress={open('unpaid')} />
          <Row icon={FileText} title="Page for the buyer" onPress={open('claim')} />
          <Row
            icon={Warehouse}
            title="At the elevator"
            value={`${formatBushels(storedBu)} bu`}
            onPress={() => router.push('/payments/elevator')}
          />
          <Row icon={Scale} title="Where it nets most" onPress={() => router.push('/payments/bids')} />
        </Panel>
      </Columns>
      {flagged.length > 0 && (
        <Panel title="Needs a look" rows>
          {flagged.map((check) => (
            <CheckRow
              key={check.id}
              check={check}
              about={check.flags.map(({ message }) => message).join(' ')}
            />
          ))}
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({ level: { flexGrow: 1 }, headline: { flexGrow: 1, padding: space.lg } });
