import {
  countOf,
  exact,
  formatDay,
  formatDollars,
  formatTwoDecimals,
  OWED_WORDS,
  type OwedLine,
  salesThatAre,
} from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { ExportButton, type ExportColumn } from '@/features/export';
import { type Names, useNames } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
import { type Column, Columns, EmptyState, Figure, List, Panel, Screen, Text } from '@/ui';

import { figureColumn } from '../figure-column';
import { BuyerFilter, OwnerFilter } from '../filters';
import { describeOwed, openOwed, OwedRow } from '../owed-listing';
import type { Titled } from '../sale-names';
import { KeptApart } from './kept-apart';
import { statementOf } from './statement';

type Line = Titled<OwedLine>;

function tableColumns(names: Names, lines: Line[], dollars: number): Column<Line>[] {
  const buyerOf = ({ sale }: Line): string => names.buyer(sale.buyerId);
  return [
    {
      title: 'Ticket',
      cell: ({ ticket }) => ticket?.ticketNo ?? '–',
      sortBy: ({ ticket }) => ticket?.ticketNo ?? null,
      total: countOf(lines.length, 'line'),
    },
    {
      title: 'Date',
      flex: 1.2,
      cell: ({ ticket }) => (ticket ? formatDay(ticket.sortDate) : ''),
      sortBy: ({ ticket }) => ticket?.sortDate ?? null,
    },
    { title: 'Buyer', flex: 1.8, cell: buyerOf, sortBy: buyerOf },
    { title: 'Sale', flex: 1.7, cell: ({ title }) => title, sortBy: ({ title }) => title },
    { title: 'Why', flex: 3, cell: describeOwed, sortBy: ({ kind }) => kind },
    figureColumn('Owed', 'dollars', 'dollars', { dollars }),
  ];
}

function exportColumns(names: Names): ExportColumn<Line>[] {
  return [
    { title: 'Ticket Number', value: ({ ticket }) => ticket?.ticketNo },
    { title: 'Date', kind: 'day', value: ({ ticket }) => ticket?.date },
    { title: 'Buyer', value: ({ sale }) => names.buyer(sale.buyerId) },
    { title: 'Crop', value: ({ sale }) => names.crop(sale.crop) },
    { title: 'Sale', value: ({ title }) => title },
    { title: 'Why', value: ({ kind }) => OWED_WORDS[kind] },
    { title: 'Bushels', kind: 'bushels', value: ({ bushels }) => bushels },
    { title: 'Price', kind: 'price', value: ({ load }) => load?.pricePerBu },
    { title: 'Owed', kind: 'dollars', value: ({ dollars }) => dollars },
  ];
}

/** Outstanding, line by line. */
export function UnpaidScreen(): ReactElement {
  const { buyerId = '', ownerId = '' } = useLocalSearchParams<{ buyerId?: string; ownerId?: string }>();
  const filter = { buyerId, ownerId };
  const names = useNames();
  const statement = useFarmQuery((farm) => statementOf(farm, filter), [buyerId, ownerId]);
  const unpricedBu = useFarmQuery(
    async (farm) =>
      exact.sumOf(await salesThatAre(farm, ['owed', 'unpriced'], filter), (sale) => sale.unpricedBu),
    [buyerId, ownerId],
  );
  const lines = statement?.owed ?? [];
  const owed = exact.sumOf(lines, (line) => line.dollars);
  const toBuyer = (): void => router.push({ pathname: '/payments/claim', params: filter });

  return (
    <Screen
      title="Delivered, not paid"
      scroll={false}
      actions={<ExportButton name="Delivered, not paid" columns={exportColumns(names)} rows={() => lines} />}
      mainAction={
        lines.length > 0 ? { label: 'Page for the buyer', icon: FileText, onPress: toBuyer } : undefined
      }
    >
      <List
        items={statement?.owed}
        keyOf={({ sale, load, kind }) => `${sale.id} ${load?.ticketId} ${kind}`}
        row={(line) => <OwedRow line={line} about={`${names.buyer(line.sale.buyerId)} · ${line.title}`} />}
        columns={tableColumns(names, lines, owed)}
        onOpen={openOwed}
        header={
          <>
            <Columns min={300}>
              <BuyerFilter value={buyerId} onChange={(chosen) => router.setParams({ buyerId: chosen })} />
              <OwnerFilter value={ownerId} onChange={(chosen) => router.setParams({ ownerId: chosen })} />
            </Columns>
            <Panel>
              <Figure label="Outstanding" value={formatDollars(owed)} testID="unpaid-total" />
              {unpricedBu ? (
                <Text variant="secondary">Another {formatTwoDecimals(unpricedBu)} bu have no price yet.</Text>
              ) : null}
            </Panel>
            {statement && <KeptApart statement={statement} />}
          </>
        }
        empty={
          <EmptyState
            icon={CircleCheck}
            title="Nothing is owed"
            message="A ticket that a check misses or pays short will be listed here."
          />
        }
      />
    </Screen>
  );
}
