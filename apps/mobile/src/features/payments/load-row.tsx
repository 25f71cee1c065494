import { formatDay, formatTwoDecimals, type SaleLoad } from '@grain/ledger';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { openTicket, ticketTitle } from '@/features/tickets';
import { Chip, Figure, Inline, Row } from '@/ui';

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
