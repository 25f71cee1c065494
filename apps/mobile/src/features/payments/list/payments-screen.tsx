import { type FarmReader, first, type Payment, type Sale } from '@grain/ledger';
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

import { BuyerFilter } from '../buyer-filter';
import { titled, type Titled } from '../sale-names';
import { MoneyOverview } from './money-overview';
import { openPayment, paymentColumns, PaymentRow } from './payment-listing';
import {
  openSales,
  paidSales,
  paymentsReceived,
  type PaymentTotals,
  type SaleTotals,
  totalPayments,
  totalSales,
} from './queries';
import { openSale, saleColumns, SaleRow } from './sale-listing';

const VIEWS = [
  { value: 'open', label: 'Open sales' },
  { value: 'paid', label: 'Paid sales' },
  { value: 'payments', label: 'Payments' },
] as const;

type View = (typeof VIEWS)[number]['value'];
type Item = Titled<Sale | Payment>;
type Totals = { sales?: SaleTotals; payments?: PaymentTotals };

const EMPTY: Record<View, { title: string; message: string }> = {
  open: {
    title: 'Nothing is owed',
    message: 'A sale appears here when a ticket is saved on a contract or sold spot.',
  },
  paid: {
    title: 'No sale is paid in full yet',
    message: 'A sale moves here when its balance reaches $0.00.',
  },
  payments: {
    title: 'No payments yet',
    message: 'When a check comes, record it as a payment or a settlement.',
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
    first(farm, 'payments', { index: 'byDate' }),
    first(farm, 'holdings', { index: 'all' }),
  ]);
  return !found.some(Boolean);
}

const isPayment = (item: Item): item is Titled<Payment> => 'method' in item;

export const PaymentsScreen = steady(function PaymentsScreen(): ReactElement {
  const [view, setView] = useState<View>('open');
  const [buyerId, setBuyerId] = useState('');
  const names = useNames();
  const isTable = useHasTables();
  const [sort, setSort] = useState<Sort>();

  // The columns follow the items, which are the last view's until the new ones are read.
  const columnsFor = (shown: Item[] = [], totals: Totals = {}): Column<Item>[] =>
    (shown.some(isPayment)
      ? paymentColumns(names, totals.payments)
      : saleColumns(names, totals.sales)) as Column<Item>[];

  const sales = async (farm: FarmReader, limit?: number): Promise<Sale[]> =>
    view === 'paid' ? paidSales(farm, buyerId, limit) : (await openSales(farm, buyerId)).slice(0, limit);
  const payments = (farm: FarmReader, limit?: number): Promise<Payment[]> =>
    paymentsReceived(farm, buyerId, limit);
  const { items, more } = useFarmPages<Item>(
    async (farm, limit) => {
      const read = view === 'payments' ? payments : sales;
      if (!sort) return titled<Sale | Payment>(farm, await read(farm, limit));
      // No index runs in a column's order, so a sorted page is cut from all of the rows.
      const all = await titled<Sale | Payment>(farm, await read(farm));
      return sorted(all, columnsFor(all), sort).slice(0, limit);
    },
    [view, buyerId, sort],
  );
  const totals = useFarmQuery<Totals>(
    async (farm) => {
      if (!isTable) return {};
      return view === 'payments'
        ? { payments: totalPayments(await payments(farm)) }
        : { sales: totalSales(await sales(farm)) };
    },
    [view, buyerId, isTable],
  );

  const isBlank = useFarmQuery(hasNoMoney, []);

  return (
    <Screen
      title="Payments"
      scroll={false}
      actions={
        view === 'payments' ? (
          <ExportButton name="Payments" table="payments" rows={(farm) => payments(farm)} />
        ) : (
          <ExportButton name="Sales" table="sales" rows={(farm) => sales(farm)} />
        )
      }
      mainAction={{ label: 'Record payment', icon: Plus, onPress: () => router.push('/payments/record') }}
    >
      <List
        items={items}
        keyOf={({ id }) => id}
        row={(item) =>
          isPayment(item) ? (
            <PaymentRow
              payment={item}
              about={[names.buyer(item.buyerId), item.title].filter(Boolean).join(' · ')}
            />
          ) : (
            <SaleRow sale={item} />
          )
        }
        columns={columnsFor(items, totals)}
        sort={sort}
        onSort={setSort}
        onOpen={(item) => (isPayment(item) ? openPayment(item) : openSale(item))}
        onMore={more}
        header={
          !isBlank && (
            <>
              <MoneyOverview />
              <Columns min={320}>
                <Segmented label="Show" hideLabel options={VIEWS} value={view} onChange={setView} />
                <BuyerFilter value={buyerId} onChange={setBuyerId} />
              </Columns>
            </>
          )
        }
        empty={<EmptyState icon={Banknote} {...(isBlank ? BLANK : EMPTY[view])} />}
      />
    </Screen>
  );
});
