/** A ticket's arithmetic, as pure functions: the same ones give Review its live figures. */
import type { Problem } from '../kernel/outcome';
import { DECIMALS, divide } from '../values/exact';
import type { TicketChanges } from './changes';
import { TICKET_FIELDS } from './fields';
import { AT_ELEVATOR } from './parts';
import type { Ticket } from './records';

export const NO_DATE_YET = '9999-12-31';

const ALL_NULL = Object.fromEntries(Object.keys(TICKET_FIELDS).map((name) => [name, null])) as Record<
  keyof Ticket,
  null
>;

export function blankTicket(id: string, entered: Pick<Ticket, 'createdBy' | 'entry' | 'updatedAt'>): Ticket {
  return {
    ...ALL_NULL,
    id,
    status: 'draft',
    allocations: [AT_ELEVATOR],
    isOpeningBalance: false,
    isCropYearChosen: false,
    ignoresShares: false,
    photoChanges: [],
    aiFields: {},
    locked: false,
    numberKey: '',
    sortDate: NO_DATE_YET,
    flags: [],
    flagged: false,
    ...entered,
  };
}

function netLbsOf(before: Ticket, after: Ticket, changes: TicketChanges): number | null {
  if (after.grossLbs !== null && after.tareLbs !== null) {
    return after.grossLbs > after.tareLbs ? after.grossLbs - after.tareLbs : null;
  }
  const wasWorkedOut = before.grossLbs !== null && before.tareLbs !== null;
  return changes.netLbs === undefined && wasWorkedOut ? null : after.netLbs;
}

/** Filling in a blank, or typing weights that give the same net, leaves the load that the ticket printed. */
function isAnotherLoad(before: Ticket, after: Ticket): boolean {
  const netLbs = before.netLbs ?? before.aiFields.netLbs?.value ?? after.netLbs;
  const isChanged = netLbs !== after.netLbs || (before.crop ?? after.crop) !== after.crop;
  return isChanged && after.scaleBushels !== null;
}

function overriddenByOf(
  before: Ticket,
  after: Ticket,
  typed: number | null | undefined,
): Ticket['overriddenBy'] {
  if (typed === null || typed === after.scaleBushels) return null;
  if (typed !== undefined && (typed !== before.netBushels || !before.overriddenBy)) return 'person';
  const isOutdated = before.overriddenBy === 'reader' && isAnotherLoad(before, after);
  if (!isOutdated) return before.overriddenBy;
  return typed === undefined ? null : 'person';
}

function sourceOf({ binId, fieldId, source }: Ticket): Ticket['source'] {
  if (binId) return 'bin';
  return fieldId || source === 'field' ? 'field' : null;
}

/** The ticket with changes made, but for its allocations. `lbsPerBu` counts only if the crop is among the changes. */
export function figureTicket(before: Ticket, changes: TicketChanges, lbsPerBu: number | null): Ticket {
  const { allocations: _parts, contractId: _contract, unitPrice: _price, hasPhoto, ...plain } = changes;
  const after: Ticket = { ...before, ...plain };
  // Neither a late edit nor a stale Draft takes a ticket back a step.
  if (before.status !== 'draft') after.status = before.status;
  if (hasPhoto) after.photoKey = `tickets/${before.id}.jpg`;
  if (after.crop !== before.crop) after.standardLbsPerBu = after.crop ? lbsPerBu : null;
  if (changes.cropYear !== undefined) after.isCropYearChosen = changes.cropYear !== null;
  after.source = sourceOf(after);
  after.netLbs = netLbsOf(before, after, changes);
  const { netLbs, standardLbsPerBu } = after;
  after.scaleBushels = netLbs && standardLbsPerBu ? divide(netLbs, standardLbsPerBu, DECIMALS.bushels) : null;
  after.overriddenBy = overriddenByOf(before, after, changes.netBushels);
  if (!after.overriddenBy) after.netBushels = after.scaleBushels;
  return after;
}

/** A Draft may have any field empty. A reviewed ticket needs enough to count toward something. */
export function problemsWith(ticket: Ticket): Problem[] {
  const { grossLbs, tareLbs } = ticket;
  const problems: Problem[] = [];
  const isUpsideDown = grossLbs !== null && tareLbs !== null && grossLbs <= tareLbs;
  if (isUpsideDown) problems.push({ field: 'tareLbs', message: 'Gross must be more than tare' });
  if (ticket.status !== 'reviewed') return problems;

  const need = (field: keyof Ticket, message: string): void => {
    if (ticket[field] === null) problems.push({ field, message });
  };
  if (!ticket.isOpeningBalance) need('ticketNo', 'Enter the ticket number');
  need('date', 'Enter the date');
  need('buyerId', 'Choose a buyer');
  need('crop', 'Choose a crop');
  if (ticket.netLbs === null && ticket.netBushels === null) {
    need('grossLbs', 'Enter the gross weight, or the net bushels');
    need('tareLbs', 'Enter the tare weight, or the net bushels');
  }
  return problems;
}
