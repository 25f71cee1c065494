import { type AiField, aiMarkOf, HIGHLIGHT_BELOW, type Ticket } from '@grain/ledger';

import type { TicketForm } from './use-ticket-form';

/** The fields that the reader can fill. */
export const LABELS = {
  ticketNo: 'Ticket number',
  date: 'Date',
  buyerId: 'Buyer',
  crop: 'Crop',
  grossLbs: 'Gross',
  tareLbs: 'Tare',
  netLbs: 'Net weight',
  moisturePct: 'Moisture',
  testWeight: 'Test weight',
  dockagePct: 'Dockage',
  foreignMaterialPct: 'Foreign material',
  netBushels: 'Net bushels',
  contractId: 'Contract',
} satisfies Partial<Record<keyof Ticket, string>>;

export type ReadField = keyof typeof LABELS;

const NEEDED: readonly string[] = ['ticketNo', 'date', 'buyerId', 'crop', 'grossLbs', 'tareLbs'];
/** Where the reader's note is kept when the name that it read was not on the farm's list. */
const AS_PRINTED: Partial<Record<ReadField, string>> = { buyerId: 'buyer', crop: 'cropName' };

export interface Doubt {
  /** The field still holds what the reader put there. */
  isRead: boolean;
  /** A guess of the reader's, or a needed field that it left blank. */
  needsLook: boolean;
  /** Where a guess is printed. It stays while the person types the correction. */
  box?: AiField['box'];
}

/** Where nothing at all was read, one notice says so, and no field is singled out. */
export function wasRead({ aiFields }: Ticket): boolean {
  return Object.keys(aiFields).length > 0;
}

export function doubtOf(
  { form, ticket, figured, untyped, isReview, isBuyerGuessed }: TicketForm,
  field: ReadField,
): Doubt {
  const value = field === 'contractId' ? form.values.allocations[0]?.contractId : figured[field];
  const printed = ticket[field] === null ? ticket.aiFields[AS_PRINTED[field] ?? ''] : undefined;
  const isAsPrinted = printed && value !== null && value === Reflect.get(untyped, field);
  const isRead = Boolean(isAsPrinted || aiMarkOf(ticket, field, value));

  const note = ticket.aiFields[field] ?? printed;
  const isGuess = note && (note.confidence < HIGHLIGHT_BELOW || (field === 'buyerId' && isBuyerGuessed));
  const isBlank = NEEDED.includes(field) && Reflect.get(form.values, field) === '';
  const isUnread = isBlank && wasRead(ticket) && !(field.endsWith('Lbs') && figured.netBushels);
  return {
    isRead,
    needsLook: isReview && Boolean(isUnread || (isRead && isGuess)),
    box: isReview && (isGuess || isUnread) ? note?.box : undefined,
  };
}
