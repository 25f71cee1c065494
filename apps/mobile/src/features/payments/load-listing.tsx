import { countOf, exact, formatDay, formatTwoDecimals, type SaleLoad } from '@grain/ledger';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { Names } from '@/features/lists';
import { openTicket, ticketTitle } from '@/features/tickets';
import { Chip, type Column, Figure, Inline, Row } from '@/ui';

import { figureColumn } from './figure-column';

export function loadKey({ sale, ticket }: SaleLoad): string {
  return `${sale.id}:${ticket.id}`;
}

export function LoadStatus({ load: { paidBu, unpaidBu } }: { load: SaleLoad }): ReactElement {
  if (unpaidBu === 0) return <Chip label="Paid" tone="good" />;
  return paidBu > 0 ? (
    <Chip label="Paid short" tone="danger" />
  ) : (
    <Chip label="Not paid" tone="warning" icon={Clock} />
  );
}

/** One of a sale's tickets, and whether it has been paid for. */
export function LoadRow({ load }: { load: SaleLoad }): ReactElement {
  const { ticket, bushels, paidBu, unpaidBu } = load;
  const short = paidBu > 0 && unpaidBu > 0 ? ` · ${formatTwoDecimals(unpaidBu)} bu unpaid` : '';
  return (
    <Row
      title={ticketTitle(ticket)}
      detail={formatDay(ticket.sortDate) + short}
      onPress={() => openTicket(ticket)}
    >
      <Inline spread>
        <LoadStatus load={load} />
        <Figure size="row" value={formatTwoDecimals(bushels)} unit="bu" />
      </Inline>
    </Row>
  );
}

export function loadColumns(names: Names, loads: SaleLoad[]): Column<SaleLoad>[] {
  const totals = {
    bushels: exact.sumOf(loads, (load) => load.bushels),
    unpaidBu: exact.sumOf(loads, (load) => load.unpaidBu),
    unpaidDollars: exact.sumOf(loads, (load) => load.unpaidDollars),
  };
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
    figureColumn('Delivered', 'bushels', 'bushels', totals),
    figureColumn('Unpaid bu', 'bushels', 'unpaidBu', totals),
    figureColumn('Unpaid', 'dollars', 'unpaidDollars', totals),
  ];
}
