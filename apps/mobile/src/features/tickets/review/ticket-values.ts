/** Between a ticket and its form. The rules stay in the ledger; this only carries text to it and back. */
import {
  chosenParts,
  figureTicket,
  problemsWith,
  type Ticket,
  ticketFields,
  ticketFieldsWith,
  type TicketFieldWith,
  type TicketInput,
} from '@grain/ledger';

import { typed } from '@/features/lists';

import { partsToSave, type PartValues, partValuesOf } from './part-values';

/** Inputs that the form keeps in another shape, or not at all. */
const NOT_TEXT = [
  'status',
  'netBushels',
  'contractId',
  'unitPrice',
  'isOpeningBalance',
  'ignoresShares',
] as const;

export type TextField = Exclude<TicketFieldWith<'input'>, (typeof NOT_TEXT)[number]>;

const TEXT_FIELDS = ticketFieldsWith('input').filter(
  (name): name is TextField => !NOT_TEXT.some((other) => other === name),
);

export interface TicketValues extends Record<TextField, string> {
  /** Null until the person types in it, so that the ledger decides what becomes of an override. */
  netBushels: string | null;
  ignoresShares: boolean;
  /** Without the parts that the field's shares make. */
  allocations: PartValues[];
}

type Name = keyof TicketValues;

export function valuesOf(ticket: Ticket): TicketValues {
  const texts = Object.fromEntries(TEXT_FIELDS.map((name) => [name, typed(ticket[name])]));
  const isWorkedOut = ticket.grossLbs !== null && ticket.tareLbs !== null;
  return {
    ...(texts as Record<TextField, string>),
    netLbs: isWorkedOut ? '' : typed(ticket.netLbs),
    cropYear: ticket.isCropYearChosen ? String(ticket.cropYear) : '',
    ignoresShares: ticket.ignoresShares,
    netBushels: null,
    allocations: chosenParts(ticket).map(partValuesOf),
  };
}

export function changedNames(values: TicketValues, from: TicketValues): Name[] {
  const names = Object.keys(values) as Name[];
  return names.filter((name) => JSON.stringify(values[name]) !== JSON.stringify(from[name]));
}

function pick(values: TicketValues, names: Name[]): Partial<TicketValues> {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

/** The form once what it started from has changed: whatever the person did not type follows along. */
export function rebase(values: TicketValues, before: TicketValues, after: TicketValues): TicketValues {
  return { ...after, ...pick(values, changedNames(values, before)) };
}

interface Figured {
  /** The ticket as it would be saved, with what cannot be read as a value left blank. */
  ticket: Ticket;
  /** What stands in the way of reviewing it, by field. */
  problems: Partial<Record<Name, string>>;
}

export function figureValues(before: Ticket, values: TicketValues, lbsPerBu: number | null): Figured {
  const { allocations: _parts, buyerId, fieldId, ...texts } = values;
  // A buyer or field that is new to the farm has no id to check yet.
  const changes: Record<string, unknown> = { buyerId: buyerId || null, fieldId: fieldId || null };
  const mistyped: Figured['problems'] = {};
  for (const [name, text] of Object.entries(texts) as [keyof typeof texts, string | boolean | null][]) {
    if (text === null) continue;
    const { data, error } = ticketFields.shape[name].safeParse(text);
    changes[name] = data ?? null;
    if (error) mistyped[name] = error.issues[0]?.message;
  }
  const ticket = figureTicket(before, changes, lbsPerBu);
  const missing = problemsWith({ ...ticket, status: 'reviewed' }).reverse();
  return {
    ticket,
    problems: { ...Object.fromEntries(missing.map((p) => [p.field, p.message])), ...mistyped },
  };
}

function inputOf({ allocations, ...texts }: Partial<TicketValues>): TicketInput {
  return { ...texts, ...(allocations && { allocations: partsToSave(allocations) }) };
}

/** An edit carries only what changed, so that it undoes nobody else's. */
export function editOf(values: TicketValues, from: TicketValues): TicketInput {
  return inputOf(pick(values, changedNames(values, from)));
}

/**
 * A review of a stored Draft carries what was typed, as an edit does. What the form suggested for its blanks goes
 * apart, so that it gives way to anyone who has chosen meanwhile.
 */
export function reviewOf(
  values: TicketValues,
  typedNames: Name[],
  draft: Ticket,
): { changes: TicketInput; suggested: TicketInput } {
  const suggestedNames = changedNames(values, valuesOf(draft)).filter((name) => !typedNames.includes(name));
  return {
    changes: { ...inputOf(pick(values, typedNames)), status: 'reviewed' },
    suggested: inputOf(pick(values, suggestedNames)),
  };
}

export function newTicketOf(values: TicketValues, figured: Ticket): TicketInput {
  return {
    ...inputOf(values),
    status: 'reviewed',
    source: values.source || undefined,
    netBushels: figured.overriddenBy ? figured.netBushels : null,
    ...(figured.photoKey !== null && { hasPhoto: true }),
  };
}
