import type { Ticket } from '@grain/ledger';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { newId } from '@/features/session';

import { MissingTicket } from '../missing-ticket';
import { useMayEdit } from '../ticket-photo';
import { useTicket } from '../use-ticket';
import { TicketForm } from './ticket-form';

/** Whether it may be changed is judged as it opens. After that the form stays, and the ledger has the last word. */
function OpenReview({ ticket, isInTurn }: { ticket: Ticket; isInTurn: boolean }): ReactElement {
  const [mayEdit] = useState(useMayEdit(ticket));
  if (!mayEdit) return <Redirect href={`/tickets/${ticket.id}`} />;
  return <TicketForm id={ticket.id} stored={ticket} isInTurn={isInTurn} />;
}

export function ReviewScreen(): ReactElement {
  const { id, then } = useLocalSearchParams<{ id: string; then?: string }>();
  const found = useTicket(id);
  // If someone deletes the ticket meanwhile, what was typed is still here to save.
  const [last, setLast] = useState(found);
  if (found && found !== last) setLast(found);
  const ticket = found ?? last;
  if (ticket?.id !== id) return <MissingTicket isLoading={found !== null} />;
  return <OpenReview key={id} ticket={ticket} isInTurn={then === 'next'} />;
}

export function NewTicketScreen(): ReactElement {
  const [id] = useState(newId);
  return <TicketForm id={id} stored={useTicket(id) ?? null} />;
}
