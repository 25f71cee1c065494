import { exact, type FarmReader, formatBushels, formatDollars, moneySummary } from '@grain/ledger';
import { router } from 'expo-router';
import FileSearch from 'lucide-react-native/icons/file-search';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFarmQuery } from '@/features/session';
import { Columns, Fact, Figure, Panel, Row, space, Stack } from '@/ui';

import { PaymentRow } from './payment-listing';

const MOST_FLAGGED = 10;

async function storedBushels(farm: FarmReader): Promise<number> {
  return exact.sumOf(await farm.range('holdings', { index: 'all' }), (holding) => holding.bushels);
}

/** What the farm is owed, the ways to look into it, and any payment that needs a look. */
export function MoneyOverview(): ReactElement | null {
  const overview = useFarmQuery(
    async (farm) => ({
      ...(await moneySummary(farm)),
      storedBu: await storedBushels(farm),
      flagged: await farm.range('payments', { index: 'byFlag', key: [true], limit: MOST_FLAGGED }),
    }),
    [],
  );
  if (!overview) return null;
  const { outstanding, overpaid, unpricedDeliveredBu, advancesOnUnpriced, storedBu, flagged } = overview;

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
        </Panel>
        <Panel rows style={styles.level}>
          <Row icon={Truck} title="Delivered, not paid" onPress={() => router.push('/payments/unpaid')} />
          <Row
            icon={ListChecks}
            title="Record settlement"
            onPress={() => router.push('/payments/settlement')}
          />
          <Row icon={FileSearch} title="Audit the check" onPress={() => router.push('/payments/audit')} />
          <Row
            icon={Warehouse}
            title="At the elevator"
            value={`${formatBushels(storedBu)} bu`}
            onPress={() => router.push('/payments/elevator')}
          />
        </Panel>
      </Columns>
      {flagged.length > 0 && (
        <Panel title="Needs a look" rows>
          {flagged.map((payment) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              about={payment.flags.map(({ message }) => message).join(' ')}
            />
          ))}
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({ level: { flexGrow: 1 }, headline: { flexGrow: 1, padding: space.lg } });
