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
import { EmptyState, Figure, Inline, List, Panel, Row, Screen, Text } from '@/ui';

import { BuyerFilter } from '../buyer-filter';
import { loadColumns, loadKey, LoadStatus } from '../load-listing';
import { dollarsOrUnpriced } from '../words';
import { ShortChecks } from './short-checks';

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
        columns={loadColumns(names, loads)}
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
            <ShortChecks buyerId={buyerId} />
          </>
        }
        empty={
          <EmptyState
            icon={CircleCheck}
            title="No load has been left off a check"
            message="A ticket that a check misses or pays short will be listed here."
          />
        }
      />
    </Screen>
  );
}
