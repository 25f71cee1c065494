/** What a save comes to when the ticket, or its sender's permission, is no longer as it was on their device. */
import type { Fields, Work } from '../kernel/command';
import { CONFLICT, type Flag } from '../kernel/flag';
import { may } from '../kernel/permission';
import { formatNumber } from '../values/format';
import { aiMarkOf, isUntyped, ticketFieldOf } from './ai-fields';
import { TICKET_WRITES, type TicketChanges, ticketFields, WEIGHT_FIELDS } from './changes';
import { AT_ELEVATOR } from './parts';
import { READ_FIELDS } from './reading';
import type { Ticket } from './records';

const PRICE_LEFT_OFF: Flag = {
  code: 'price_left_off',
  message: 'A price was left off, because the person who entered it no longer has the finance permission.',
};

/** What the reader put in a Draft can be typed over without a flag. */
export function isAsRead(ticket: Ticket, field: string): boolean {
  if (ticket.status !== 'draft') return false;
  if (field === 'cropYear') return !ticket.isCropYearChosen;
  if (field === 'allocations')
    return ticket.allocations.length === 1 && aiMarkOf(ticket, 'contractId', ticket.contractId) !== undefined;
  return READ_FIELDS.some((read) => ticketFieldOf(read) === field && isUntyped(ticket, read));
}

function fieldsSetBy(changes: TicketChanges): (string | null | undefined)[] {
  return Object.keys(changes).map((key) => TICKET_WRITES.get(key) ?? key);
}

function without(changes: TicketChanges, fields: readonly unknown[]): TicketChanges {
  return Object.fromEntries(
    Object.entries(changes).filter(([key]) => !fields.includes(TICKET_WRITES.get(key) ?? key)),
  );
}

function over(under: TicketChanges, changes: TicketChanges): TicketChanges {
  return { ...without(under, fieldsSetBy(changes)), ...changes };
}

/** A form's defaults are nobody's change. They give way to whoever reviewed first, or chose that field meanwhile. */
export function withSuggested(
  work: Work,
  ticket: Ticket | undefined,
  changes: TicketChanges,
  suggested: TicketChanges = {},
): TicketChanges {
  return ticket?.status === 'reviewed' ? changes : over(without(suggested, work.changedSince), changes);
}

/** The whole of a ticket that was deleted, as its sender saw it and then changed it. */
export function withAllSeen(seen: Fields, changes: TicketChanges): TicketChanges {
  const { contractId: _contract, unitPrice: _price, netBushels, ...plain } = seen;
  const isReweighed = WEIGHT_FIELDS.some((field) => field in changes);
  const keepsBushels = seen.overriddenBy === 'person' || (seen.overriddenBy === 'reader' && !isReweighed);
  const given = {
    ...plain,
    ...(keepsBushels && { netBushels }),
    ...(Boolean(seen.photoKey) && { hasPhoto: true }),
  };
  const sound = Object.entries(ticketFields.shape).flatMap(([name, schema]) => {
    const value = name in given ? schema.safeParse(given[name as keyof typeof given]).data : undefined;
    return value === undefined ? [] : [[name, value]];
  });
  return over(Object.fromEntries(sound) as TicketChanges, changes);
}

/** One person typed a net weight while another typed gross and tare, which decide it. */
export function lostNetWeight(
  { changedSince }: Work,
  before: Ticket,
  changes: TicketChanges,
  after: Ticket,
): Flag[] {
  if (after.grossLbs === null || after.tareLbs === null || !changedSince.includes('netLbs')) return [];
  const wasTyped = before.grossLbs === null || before.tareLbs === null;
  const typed = changes.netLbs ?? (wasTyped && !isAsRead(before, 'netLbs') ? before.netLbs : null);
  if (typed === null || typed === after.netLbs) return [];
  const message = `A net weight of ${formatNumber(typed)} lbs gave way to someone else’s gross and tare.`;
  return [{ code: CONFLICT, message }];
}

export function setsPrice({ unitPrice, allocations }: TicketChanges): boolean {
  return Boolean(unitPrice || allocations?.some((part) => part.unitPrice));
}

/** A load is a fact, so one that was priced before its sender lost finance lands as sold spot, with no price. */
export function withPermittedPrices(
  { actor, arrival }: Work,
  before: Ticket,
  given: TicketChanges,
): { changes: TicketChanges; flags: Flag[] } {
  if (arrival === 'asked' || may(actor, 'finance') || !setsPrice(given)) return { changes: given, flags: [] };
  const { unitPrice, ...changes } = given;
  const isOnContract = changes.contractId === undefined ? before.contractId : changes.contractId;
  if (unitPrice && !isOnContract) {
    delete changes.contractId;
    changes.allocations = [{ ...AT_ELEVATOR, id: before.allocations[0]?.id, kind: 'spot' }];
  }
  changes.allocations &&= changes.allocations.map((part) =>
    part.unitPrice
      ? { ...part, kind: part.kind ?? (part.contractId ? 'contract' : 'spot'), unitPrice: null }
      : part,
  );
  return { changes, flags: [PRICE_LEFT_OFF] };
}
