import { formatDay, formatTwoDecimals, type Payment } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { openTicket, ticketTitle } from '@/features/tickets';
import { Panel, Row, usePaged } from '@/ui';

export function PaidTickets({ payment }: { payment: Payment }): ReactElement {
  const paid = useFarmQuery(
    (farm) =>
      Promise.all(
        payment.tickets.map(async ({ ticketId, bushels }) => ({
          bushels,
          ticket: await farm.get('tickets', ticketId),
        })),
      ),
    [payment],
  );
  const { shown, more } = usePaged(paid ?? []);
  return (
    <Panel title="Tickets paid" rows>
      {payment.tickets.length === 0 && (
        <Row title="None named" detail="It covers the sale’s oldest unpaid loads first." />
      )}
      {shown.map(
        ({ ticket, bushels }) =>
          ticket && (
            <Row
              key={ticket.id}
              title={ticketTitle(ticket)}
              detail={formatDay(ticket.sortDate) + (ticket.status === 'void' ? ' · Void' : '')}
              value={`${formatTwoDecimals(bushels)} bu`}
              onPress={() => openTicket(ticket)}
            />
          ),
      )}
      {more}
    </Panel>
  );
}
