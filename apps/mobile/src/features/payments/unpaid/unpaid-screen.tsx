import {
  countOf,
  exact,
  formatDay,
  formatDollars,
  formatTwoDecimals,
  type SaleLoad,
  unpaidLoads,
} from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { ExportButton, type ExportColumn } from '@/features/export';
import { type Names, useNames } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
import { openTicket, ticketTitle } from '@/features/tickets';
import { type Column, EmptyState, Figure, Inline, List, Panel, Row, Screen, Text } from '@/ui';

import { BuyerFilter } from '../buyer-filter';
import { loadKey, LoadStatus } from '../load-row';
import { dollarsOrUnpriced } from '../words';

function UnpaidRow({ load, buyer }: { load: SaleLoad; buyer: string }): ReactElement {
  const { ticket, unpaidBu, unpaidDollars } = load;
  return (
    <Row
      title={ticketTitle(ticket)}
      value={<Figure size="medium" value={dollarsOrUnpriced(unpaidDollars)} />}
      onPress={() => openTicket(ticket)}
      testID="unpaid-row"
    >
      <Text variant="secondary">
        {buyer} · {formatDay(ticket.sortDate)}
      </Text>
      <Inline spread>
        <LoadStatus load={load} />
        <Figure size="row" value={formatTwoDecimals(unpaidBu)} unit="bu" />
      </Inline>
    </Row>
  );
}

function tableColumns(names: Names, loads: SaleLoad[]): Column<SaleLoad>[] {
  const bushels = (title: string, field: 'bushels' | 'unpaidBu'): Column<SaleLoad> => ({
    title,
    numeric: true,
    flex: 1.1,
    cell: (load) => formatTwoDecimals(load[field]),
    sortBy: (load) => load[field],
    total: formatTwoDecimals(exact.sumOf(loads, (load) => load[field])),
  });
  const buyerOf = ({ sale }: SaleLoad): string => names.buyer(sale.buyerId);
  return [
    {
      title: 'Ticket',
      cell: ({ ticket }) => ticket.ticketNo ?? '–',
      sortBy: ({ ticket }) => ticket.ticketNo,
      total: countOf(loads.length, 'load'),
    },
    {
      title: 'Date',
      flex: 1.15,
      cell: ({ ticket }) => formatDay(ticket.sortDate),
      sortBy: ({ ticket }) => ticket.sortDate,
    },
    { title: 'Buyer', flex: 2.2, cell: buyerOf, sortBy: buyerOf },
    { title: 'Status', flex: 1.25, cell: (load) => <LoadStatus load={load} /> },
    bushels('Delivered', 'bushels'),
    bushels('Unpaid bu', 'unpaidBu'),
    {
      title: 'Unpaid',
      numeric: true,
      flex: 1.2,
      cell: (load) => dollarsOrUnpriced(load.unpaidDollars),
      sortBy: (load) => load.unpaidDollars,
      total: formatDollars(exact.sumOf(loads, (load) => load.unpaidDollars)),
    },
  ];
}

function exportColumns(names: Names): ExportColumn<SaleLoad>[] {
  return [
    { title: 'Ticket Number', value: ({ ticket }) => ticket.ticketNo },
    { title: 'Date', kind: 'day', value: ({ ticket }) => ticket.date },
    { title: 'Buyer', value: ({ sale }) => names.buyer(sale.buyerId) },
    { title: 'Crop', value: ({ sale }) => names.crop(sale.crop) },
    { title: 'Delivered Bushels', kind: 'bushels', value: (load) => load.bushels },
    { title: 'Paid Bushels', kind: 'bushels', value: (load) => load.paidBu },
    { title: 'Unpaid Bushels', kind: 'bushels', value: (load) => load.unpaidBu },
    { title: 'Price', kind: 'price', value: ({ sale }) => sale.pricePerBu },
    { title: 'Unpaid', kind: 'dollars', value: (load) => load.unpaidDollars },
  ];
}

/** Tickets never paid or paid short, oldest first. */
export function UnpaidScreen(): ReactElement {
  const { buyerId = '' } = useLocalSearchParams<{ buyerId?: string }>();
  const names = useNames();
  const found = useFarmQuery((farm) => unpaidLoads(farm, buyerId), [buyerId]);
  const loads = found ?? [];
  const priced = loads.filter((load) => load.unpaidDollars !== null);
  const unpricedBu = exact.sumOf(loads, (load) => (load.unpaidDollars === null ? load.unpaidBu : 0));
  const toBuyer = (): void => router.push({ pathname: '/payments/claim', params: { buyerId } });

  return (
    <Screen
      title="Delivered, not paid"
      scroll={false}
      actions={<ExportButton name="Delivered, not paid" columns={exportColumns(names)} rows={() => loads} />}
      mainAction={
        priced.length > 0 ? { label: 'Page for the buyer', icon: FileText, onPress: toBuyer } : undefined
      }
    >
      <List
        items={found}
        keyOf={loadKey}
        row={(load) => <UnpaidRow load={load} buyer={names.buyer(load.sale.buyerId)} />}
        columns={tableColumns(names, loads)}
        onOpen={({ ticket }) => openTicket(ticket)}
        header={
          <>
            <BuyerFilter value={buyerId} onChange={(chosen) => router.setParams({ buyerId: chosen })} />
            {loads.length > 0 && (
              <Panel>
                <Inline spread align="flex-end">
                  <Figure
                    label={`Unpaid on ${countOf(priced.length, 'load')}`}
                    value={formatDollars(exact.sumOf(priced, (load) => load.unpaidDollars))}
                    testID="unpaid-total"
                  />
                  <Figure
                    size="medium"
                    value={formatTwoDecimals(exact.sumOf(priced, (load) => load.unpaidBu))}
                    unit="bu"
                  />
                </Inline>
                {unpricedBu > 0 && (
                  <Text variant="secondary">
                    Another {formatTwoDecimals(unpricedBu)} bu have no price yet.
                  </Text>
                )}
              </Panel>
            )}
          </>
        }
        empty={
          <EmptyState
            icon={CircleCheck}
            title="Every load is paid for"
            message="A ticket that a check misses or pays short will be listed here."
          />
        }
      />
    </Screen>
  );
}
