import {
  countOf,
  differencesOn,
  exact,
  formatDay,
  formatDollars,
  OWED_WORDS,
  formatTwoDecimals,
  type SaleLoad,
} from '@grain/ledger';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { openTicket, ticketTitle } from '@/features/tickets';
import { Chip, type Column, Figure, Inline, Row } from '@/ui';

import { figureColumn } from './figure-column';
import { UNPRICED } from './words';

export function loadKey({ sale, ticket }: SaleLoad): string {
  return `${sale.id}:${ticket.id}`;
}

function LoadStatus({ load }: { load: SaleLoad }): ReactElement {
  const [first] = differencesOn(load);
  if (!first)
    return load.unpaidBu > 0 ? <Chip label={UNPRICED} tone="warning" /> : <Chip label="Paid" tone="good" />;
  if (first.kind !== 'left_off')
    return <Chip label={OWED_WORDS[first.kind]} tone={first.dollars > 0 ? 'danger' : 'warning'} />;
  return load.sale.status === 'owed' ? (
    <Chip label="Not paid" tone="warning" icon={Clock} />
  ) : (
    <Chip label="Covered by other money" />
  );
}

/** One of a sale's tickets, and whether it has been paid for. */
export function LoadRow({ load }: { load: SaleLoad }): ReactElement {
  const { ticket, bushels, paidDollars, owed } = load;
  const short =
    paidDollars !== 0 && differencesOn(load).length > 0 && owed > 0 ? ` · ${formatDollars(owed)} short` : '';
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

export function loadColumns(loads: SaleLoad[]): Column<SaleLoad>[] {
  const totals = {
    bushels: exact.sumOf(loads, (load) => load.bushels),
    due: exact.sumOf(loads, (load) => load.due),
    paidDollars: exact.sumOf(loads, (load) => load.paidDollars),
  };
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
    { title: 'Status', flex: 2.2, cell: (load) => <LoadStatus load={load} /> },
    figureColumn('Delivered', 'bushels', 'bushels', totals),
    figureColumn('Due', 'dollars', 'due', totals),
    figureColumn('Paid on it', 'dollars', 'paidDollars', totals),
  ];
}
