import { countOf, exact, formatDay, formatDollars, formatTwoDecimals, type SaleLoad } from '@grain/ledger';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { Names } from '@/features/lists';
import { openTicket, ticketTitle } from '@/features/tickets';
import { Chip, type Column, Figure, Inline, Row } from '@/ui';

import { dollarsOrUnpriced } from './words';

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
