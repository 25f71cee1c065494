import {
  countOf,
  formatDay,
  formatNumber,
  formatTwoDecimals,
  type Ticket,
  type TicketTotals,
} from '@grain/ledger';
import { type ReactElement, useMemo } from 'react';

import { type Names, useNames } from '@/features/lists';
import type { Column } from '@/ui';

import { openTicket } from '../open-ticket';
import { TicketStatus } from '../ticket-status';
import { TicketRow } from './ticket-row';

interface ListingOptions {
  /** Fills the table's last line. */
  totals?: TicketTotals;
  /** The part of each load that this list counts, such as its bushels on one contract. */
  bushelsOf?: (ticket: Ticket) => number | null;
}

export interface TicketListing {
  keyOf: (ticket: Ticket) => string;
  row: (ticket: Ticket) => ReactElement;
  columns: Column<Ticket>[];
  onOpen: (ticket: Ticket) => void;
}

const netBushelsOf = (ticket: Ticket): number | null => ticket.netBushels;
/** 15.0%, so that it lines up under 14.1%. */
const percent = (value: number): string =>
  `${Number.isInteger(value) ? value.toFixed(1) : formatNumber(value)}%`;

function column<Value extends string | number>(
  title: string,
  valueOf: (ticket: Ticket) => Value | null,
  show: (value: Value) => string,
  look: Partial<Column<Ticket>>,
): Column<Ticket> {
  const cell = (ticket: Ticket): string => {
    const value = valueOf(ticket);
    return value === null ? '–' : show(value);
  };
  return { title, cell, sortBy: valueOf, ...look };
}

function columnsOf(names: Names, { totals, bushelsOf = netBushelsOf }: ListingOptions): Column<Ticket>[] {
  return [
    column('Ticket', (ticket) => ticket.ticketNo, String, {
      flex: 1.1,
      total: totals && countOf(totals.loads, 'load'),
    }),
    column('Date', (ticket) => ticket.date, formatDay, { flex: 1.2 }),
    column('Buyer', (ticket) => names.buyer(ticket.buyerId) || null, String, { flex: 2.5 }),
    column('Crop', (ticket) => names.crop(ticket.crop) || null, String, {}),
    column('Net lbs', (ticket) => ticket.netLbs, formatNumber, {
      numeric: true,
      flex: 1.1,
      total: totals && formatNumber(totals.netLbs),
    }),
    column('Moisture', (ticket) => ticket.moisturePct, percent, {
      numeric: true,
      total: totals?.moisturePct ? percent(totals.moisturePct) : undefined,
    }),
    column('Bushels', bushelsOf, formatTwoDecimals, {
      numeric: true,
      flex: 1.25,
      total: totals && formatTwoDecimals(totals.netBushels),
    }),
    {
      title: 'Status',
      flex: 1.55,
      cell: (ticket) => <TicketStatus ticket={ticket} compact />,
      sortBy: (ticket) => ticket.status,
    },
  ];
}

/** How tickets are listed everywhere. Spread it into a `<List>` or a `<Table>`. */
export function useTicketListing({ totals, bushelsOf }: ListingOptions = {}): TicketListing {
  const names = useNames();
  return useMemo(
    () => ({
      keyOf: (ticket) => ticket.id,
      row: (ticket) => <TicketRow key={ticket.id} ticket={ticket} bushels={bushelsOf?.(ticket)} />,
      columns: columnsOf(names, { totals, bushelsOf }),
      onOpen: openTicket,
    }),
    [names, totals, bushelsOf],
  );
}
