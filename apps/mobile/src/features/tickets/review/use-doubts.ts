import {
  type Doubts,
  doubtsOf,
  READ_FIELDS,
  type ReadField,
  type Reading,
  readingOn,
  type Ticket,
  wasRead,
  withFarmNames,
} from '@grain/ledger';
import { createContext, use, useState } from 'react';

import { useFarmQuery, useToday } from '@/features/session';

import type { TicketForm } from './use-ticket-form';

export interface OpenDoubts {
  /** The reading with what has been typed and confirmed so far. */
  reading: Reading;
  doubts: Doubts;
  /** What was in doubt before any typing. These stand first, and stay there while they are put right. */
  first: ReadField[];
  /** The person typed in the field, or said that it is right. */
  confirm: (field: ReadField) => void;
}

export const DoubtsContext = createContext<OpenDoubts | null>(null);

export function useOpenDoubts(): OpenDoubts {
  const open = use(DoubtsContext);
  if (!open) throw new Error('useOpenDoubts is for the parts of the ticket form');
  return open;
}

/** The name of the control that holds each field. */
export function controlOf(field: ReadField): string {
  if (field === 'buyer') return 'buyerId';
  return field === 'contractNo' ? 'allocations.0.contractId' : field;
}

/** The ledger's doubts, kept up with the form. Where nothing at all was read, one notice says so instead. */
export function useDoubts({ form, ticket, figured, untyped, isReview }: TicketForm): OpenDoubts {
  const today = useToday();
  const named = useFarmQuery((farm) => withFarmNames(farm, ticket), [ticket]) ?? ticket;
  // A confirmation is of one reading, and ends with it.
  const readingKey = JSON.stringify(ticket.aiFields);
  const [confirmed, setConfirmed] = useState({ readingKey, fields: [] as ReadField[] });
  const fields = confirmed.readingKey === readingKey ? confirmed.fields : [];

  // A buyer that Review offers to add was not typed.
  const buyerId = form.values.buyerId === untyped.buyerId ? named.buyerId : figured.buyerId;
  const live: Ticket = { ...figured, buyerId, aiFields: named.aiFields };
  const reading = readingOn(live, fields);
  const hasDoubts = isReview && wasRead(ticket);
  const asStored = hasDoubts ? doubtsOf(readingOn(named), today) : {};
  return {
    reading,
    doubts: hasDoubts ? doubtsOf(reading, today) : {},
    first: READ_FIELDS.filter((field) => asStored[field]),
    confirm(field) {
      if (!fields.includes(field)) setConfirmed({ readingKey, fields: [...fields, field] });
    },
  };
}
