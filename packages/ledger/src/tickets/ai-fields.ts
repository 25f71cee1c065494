/**
 * How a Draft holds its reading. `aiFields` has a mark for each field that was read or is printed but unread, under the
 * field's name. Beside `buyer` and `contractNo`, as printed, `buyerId` and `contractId` mark the records that they matched.
 * A crop that the farm lacks is under `cropName`. `printedNetLbs` and `weightUnit` keep the reader's warnings.
 * `gainsaid.FIELD` holds a typed value that a later reading was sure is another.
 */
import { figureTicket } from './figure';
import { AT_ELEVATOR } from './parts';
import { type FieldReading, mapFields, READ_FIELDS, type ReadField, type Reading } from './reading';
import type { AiField, Ticket } from './records';

/** Elevators round bushels in their own ways, and a difference this small is not shrink. */
const ROUNDING_BU = 0.015;

export const GAINSAID = 'gainsaid.';

export function isSameBushels(printed: number, other: number | null): boolean {
  return other !== null && Math.abs(printed - other) <= ROUNDING_BU;
}

/** The field of a ticket that each read field fills. */
export function ticketFieldOf<Field extends ReadField>(
  field: Field,
): Exclude<Field, 'buyer' | 'contractNo'> | 'buyerId' | 'contractId' {
  if (field === 'buyer') return 'buyerId';
  return field === 'contractNo' ? 'contractId' : (field as Exclude<Field, 'buyer' | 'contractNo'>);
}

export function wasRead({ aiFields }: Pick<Ticket, 'aiFields'>): boolean {
  return Object.keys(aiFields).length > 0;
}

/** The reader's mark on a field, for as long as the field holds what the reader put there: the "AI" marker. */
export function aiMarkOf(
  ticket: Pick<Ticket, 'aiFields'>,
  field: string,
  value: unknown,
): AiField | undefined {
  const mark = ticket.aiFields[field];
  return value !== null && mark?.value === value ? mark : undefined;
}

/** Nobody has typed in this field, nor cleared what a reading put there. */
export function isUntyped(ticket: Ticket, field: ReadField): boolean {
  if (field === 'netBushels') return ticket.overriddenBy !== 'person';
  if (field === 'netLbs' && ticket.grossLbs !== null && ticket.tareLbs !== null) return true;
  const own = ticketFieldOf(field);
  return ticket[own] === (ticket.aiFields[own]?.value ?? null);
}

/** The Draft with only what was typed: for a new reading, or a new photo that may be of another ticket. */
export function withoutReading(draft: Ticket): Ticket {
  const blanks: Partial<Record<keyof Ticket, null>> = {};
  const aiFields: Ticket['aiFields'] = {};
  for (const field of READ_FIELDS) {
    const own = ticketFieldOf(field);
    const mark = draft.aiFields[own];
    if (isUntyped(draft, field)) blanks[own] = null;
    // A field that a person cleared is told from one never filled by its mark.
    else if (mark && draft[own] === null) aiFields[own] = { value: mark.value, confidence: 1 };
  }
  const isOnPrintedContract =
    aiMarkOf(draft, 'contractId', draft.contractId) && draft.allocations.length === 1;
  const blanked = figureTicket(draft, blanks as object, null);
  return {
    ...blanked,
    aiFields,
    ...(isOnPrintedContract && { allocations: [AT_ELEVATOR], contractId: null }),
  };
}

function markOf({ aiFields }: Ticket, field: ReadField): AiField | undefined {
  return aiFields[ticketFieldOf(field)] ?? aiFields[field === 'crop' ? 'cropName' : field];
}

function asMarked(mark: AiField | undefined): FieldReading<string | number> {
  if (!mark) return { state: 'absent' };
  const { value, confidence, box } = mark;
  return value === null ? { state: 'unread', box } : { state: 'read', value, confidence, box };
}

function fieldOn(
  draft: Ticket,
  field: ReadField,
  confirmed: readonly ReadField[],
): FieldReading<string | number> {
  const [value, mark] = [draft[ticketFieldOf(field)], markOf(draft, field)];
  const checked = { state: 'checked', value, box: mark?.box } as const;
  if (confirmed.includes(field)) return checked;
  const gainsaid = aiMarkOf(draft, GAINSAID + field, value);
  if (gainsaid && value !== null) return { state: 'gainsaid', value, box: gainsaid.box };
  if (!isUntyped(draft, field)) return checked;

  if (
    field === 'netBushels' &&
    typeof mark?.value === 'number' &&
    !isSameBushels(mark.value, draft.netBushels)
  ) {
    return { state: 'outdated', value: mark.value, box: mark.box };
  }
  if (field === 'netLbs' && draft.grossLbs !== null && draft.tareLbs !== null) {
    const weights = [fieldOn(draft, 'grossLbs', confirmed), fieldOn(draft, 'tareLbs', confirmed)];
    const checks = weights.filter(({ state }) => state === 'checked').length;
    if (checks === 2 || (checks === 1 && mark?.value === value)) return checked;
  }
  // A crop that the farm lacks cannot go into the field.
  return field === 'crop' && mark && value === null ? { state: 'unread', box: mark.box } : asMarked(mark);
}

/** A Draft's reading as it stands, with what people have typed since, and what they have `confirmed` as it was read. */
export function readingOn(draft: Ticket, confirmed: readonly ReadField[] = []): Reading {
  return { fields: mapFields((field) => fieldOn(draft, field, confirmed)), scaleBushels: draft.scaleBushels };
}

/** A saved ticket keeps what was read. The rest is for Review, and is most of a scan's bytes on every device. */
export function savedMarks({ aiFields }: Ticket): Ticket['aiFields'] {
  const kept: Ticket['aiFields'] = {};
  for (const [field, { value, confidence }] of Object.entries(aiFields)) {
    if (value !== null && !field.startsWith(GAINSAID)) kept[field] = { value, confidence };
  }
  return kept;
}
