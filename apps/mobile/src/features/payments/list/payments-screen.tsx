import { type FarmReader, first, type Check, type Sale } from '@grain/ledger';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { ExportButton } from '@/features/export';
import { useNames } from '@/features/lists';
import { useFarmPages, useFarmQuery } from '@/features/session';
import {
  type Column,
  Columns,
  EmptyState,
  List,
  Screen,
  Segmented,
  type Sort,
  sorted,
  steady,
  useHasTables,
} from '@/ui';

import { BuyerFilter, OwnerFilter } from '../filters';
import { openCheck, titled, type Titled } from '../sale-names';
import { checkColumns, CheckRow } from './check-listing';
import { MoneyOverview } from './money-overview';
import {
  openSales,
  paidSales,
  checksReceived,
  type CheckTotals,
  type SaleTotals,
  totalChecks,
  totalSales,
} from './queries';
import { openSale, saleColumns, SaleRow } from './sale-listing';

const VIEWS = [
  { value: 'open', label: 'Open sales' },
  { value: 'paid', label: 'Paid sales' },
  { value: 'checks', label: 'Checks' },
] as const;

type View = (typeof VIEWS)[number]['value'];
type Item = Titled<Sale> | Check;
type Totals = { sales?: SaleTotals; checks?: CheckTotals };

const EMPTY: Record<View, { title: string; message: string }> = {
  open: {
    title: 'Nothing is owed',
    message: 'A sale appears here when a ticket is saved on a contract or sold spot.',
  },
  paid: {
    title: 'No sale is paid in full yet',
    message: 'A sale moves here when its balance reaches $0.00.',
  },
  checks: {
    title: 'No checks yet',
    message: 'When a check comes, enter it here.',
  },
};

const BLANK = {
  title: 'No sales yet',
  message: 'Save a ticket on a contract or as a spot sale, and what you are owed for it shows here.',
};

/** Nothing sold, paid or stored: the overview would be all zeros, and push the way on below the fold. */
async function hasNoMoney(farm: FarmReader): Promise<boolean> {
  const found = await Promise.all([
    first(farm, 'sales', { index: 'byDate' }),
    first(farm, 'checks', { index: 'byDate' }),
    first(farm, 'holdings', { index: 'all' }),
  ]);
  return !found.some(Boolean);
}

const isCheck = (item: Item): item is Check => 'method' in item;

export const PaymentsScreen = steady(function PaymentsScreen(): ReactElement {
  const [view, setView] = useState<View>('open');
  const [buyerId, setBuyerId] = useState('');
  const [ownerId, setOwnerId] = useState('');
  const filter = { buyerId, ownerId };
  const names = useNames();
  const isTable = useHasTables();
  const [sort, setSort] = useState<Sort>();

  // The columns follow the items, which are the last view's until the new ones are read.
  const columnsFor = (shown: Item[] = [], totals: Totals = {}): Column<Item>[] =>
    (shown.some(isCheck)
      ? checkColumns(names, totals.checks)
      : saleColumns(names, totals.sales)) as Column<Item>[];

  const sales = async (farm: FarmReader, limit?: number): Promise<Sale[]> =>
    view === 'paid' ? paidSales(farm, filter, limit) : (await openSales(farm, filter)).slice(0, limit);
  const checks = (farm: FarmReader, limit?: number): Promise<Check[]> => checksReceived(farm, filter, limit);
  const { items, more } = useFarmPages<Item>(
    async (farm, limit) => {
      const read = async (most?: number): Promise<Item[]> =>
        view === 'checks' ? checks(farm, most) : titled(farm, await sales(farm, most));
      if (!sort) return read(limit);
      // No index runs in a column's order, so a sorted page is cut from all of the rows.
      const all = await read();
      return sorted(all, columnsFor(all), sort).slice(0, limit);
    },
    [view, buyerId, ownerId, sort],
  );
  const totals = useFarmQuery<Totals>(
    async (farm) => {
      if (!isTable) return {};
      return view === 'checks'
        ? { checks: totalChecks(await checks(farm)) }
        : { sales: totalSales(await sales(farm)) };
    },
    [view, buyerId, ownerId, isTable],
  );

  const isBlank = useFarmQuery(hasNoMoney, []);

  return (
    <Screen
      title="Payments"
      scroll={false}
      actions={
        view === 'checks' ? (
          <ExportButton name="Checks" table="checks" rows={(farm) => checks(farm)} />
        ) : (
          <ExportButton name="Sales" table="sales" rows={(farm) => sales(farm)} />
        )
      }
      mainAction={{ label: 'Enter a check', icon: Plus, onPress: () => router.push('/payments/record') }}
    >
      <List
        items={items}
        keyOf={({ id }) => id}
        row={(item) =>
          isCheck(item) ? (
            <CheckRow check={item} about={names.buyer(item.buyerId)} />
          ) : (
            <SaleRow sale={item} />
          )
        }
        columns={columnsFor(items, totals)}
        sort={sort}
        onSort={setSort}
        onOpen={(item) => (isCheck(item) ? openCheck(item.id) : openSale(item))}
        onMore={more}
        header={
          !isBlank && (
            <>
              <MoneyOverview ownerId={ownerId} />
              <Columns min={300}>
                <Segmented label="Show" hideLabel options={VIEWS} value={view} onChange={setView} />
                <BuyerFilter value={buyerId} onChange={setBuyerId} />
                <OwnerFilter value={ownerId} onChange={setOwnerId} />
              </Columns>
            </>
          )
        }
        empty={<EmptyState icon={Banknote} {...(isBlank ? BLANK : EMPTY[view])} />}
      />
    </Screen>
  );
});
