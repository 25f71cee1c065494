import { countOf, type Traced } from '@grain/ledger';
import { useIsFocused } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { useTicketListing } from '@/features/tickets';
import { Seam, Sheet, space, Text, usePaged } from '@/ui';

/** A total that has been opened. */
export interface Behind extends Traced {
  title: string;
}

/** The tickets behind a total. It steps aside while one of them is open, and is there on coming back. */
export function TicketsSheet({
  title,
  ticketIds,
  onClose,
}: Behind & { onClose: () => void }): ReactElement | null {
  const { shown, more } = usePaged(ticketIds);
  const tickets = useFarmQuery(
    (farm) => Promise.all(shown.map((id) => farm.get('tickets', id))),
    [ticketIds, shown.length],
  );
  const { row } = useTicketListing();
  const anySplit = tickets?.some((ticket) => ticket && ticket.allocations.length > 1);
  if (!useIsFocused()) return null;
  return (
    <Sheet title={title} onClose={onClose} flush>
      <Text variant="secondary" style={{ padding: space.lg }}>
        {countOf(ticketIds.length, 'ticket')}
        {anySplit && '. A split load shows all of its bushels.'}
      </Text>
      {tickets?.map(
        (ticket) =>
          ticket && (
            <Fragment key={ticket.id}>
              <Seam />
              {row(ticket)}
            </Fragment>
          ),
      )}
      {more}
    </Sheet>
  );
}
