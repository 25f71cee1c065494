import { defineCommand, fieldsOf, question, saveOf, stamp, type Work } from '../kernel/command';
import { addFlags, type Flag } from '../kernel/flag';
import {
  blocked,
  done,
  forbidden,
  invalid,
  isRefused,
  notFound,
  type Outcome,
  type Refused,
} from '../kernel/outcome';
import { may } from '../kernel/permission';
import { findCrop } from '../lists/crops';
import { type TicketChanges, ticketFields } from './changes';
import { flagTwins } from './duplicates';
import { blankTicket, figureTicket, problemsWith } from './figure';
import { resolveContracts, resolveLinks } from './links';
import { mergeTicket } from './merge';
import { dropsPrice, partsAfter, trimParts, unevenParts } from './parts';
import type { Part, Ticket } from './records';
import { ticketWarnings } from './warnings';
import { writeTicket } from './write-ticket';

const TRIMMED: Flag = {
  code: 'parts_trimmed',
  message: 'The load became smaller than its parts, so the last of them were cut. Check the split.',
};
const ALREADY_SOLD: Flag = {
  code: 'already_sold',
  message:
    'An edit sent this load elsewhere, but it was already sold, so the sale stands. Check where it goes.',
};
const BROUGHT_BACK: Flag = {
  code: 'was_deleted',
  message: 'This ticket was deleted while someone was reviewing it, so it was saved again.',
};

export function lockedOut({ actor }: Work, ticket: Ticket): Refused | undefined {
  return ticket.locked && !may(actor, 'finance') ? forbidden('this ticket has been paid') : undefined;
}

function notAllowed(work: Work, before: Ticket, changes: TicketChanges): Refused | undefined {
  const setsPrice = changes.unitPrice || changes.allocations?.some((part) => part.unitPrice);
  if (setsPrice && !may(work.actor, 'finance'))
    return forbidden('setting a price takes the finance permission');
  // A photo may arrive long after its ticket was paid or voided.
  if (Object.keys(changes).every((field) => field === 'hasPhoto')) return undefined;
  if (work.arrival === 'asked' && before.status === 'void')
    return blocked('void', "A void ticket can't be edited");
  if (work.arrival === 'asked' && before.status === 'reviewed' && changes.status === 'draft') {
    return blocked('reviewed', "A reviewed ticket can't go back to Draft. Void it instead");
  }
  return lockedOut(work, before);
}

/** A member without finance sees no price, so nothing that they send may take one away. */
function permittedParts(
  work: Work,
  before: Ticket,
  changes: TicketChanges,
): Refused | { parts: Part[]; flags: Flag[] } {
  const seesPrices = may(work.actor, 'finance');
  const parts = partsAfter(before, seesPrices ? changes : { ...changes, unitPrice: undefined }, work.today);
  if (isRefused(parts)) return parts;
  if (seesPrices || !dropsPrice(before.allocations, parts)) return { parts, flags: [] };
  return work.arrival === 'asked'
    ? forbidden('this load is sold, and undoing that takes the finance permission')
    : { parts: before.allocations, flags: [ALREADY_SOLD] };
}

async function allocate(
  work: Work,
  before: Ticket,
  figured: Ticket,
  changes: TicketChanges,
): Promise<Refused | { ticket: Ticket; flags: Flag[] }> {
  const permitted = permittedParts(work, before, changes);
  if (isRefused(permitted)) return permitted;
  const ticket = { ...figured, allocations: permitted.parts };
  const isDormant = ticket.status !== 'reviewed' && permitted.parts === before.allocations;
  if (isDormant) return { ticket, flags: permitted.flags };

  const linked = await resolveContracts(work, ticket);
  if (isRefused(linked)) return linked;
  ticket.allocations = linked.parts;
  const flags = [...permitted.flags, ...linked.flags];
  if (ticket.status !== 'reviewed') return { ticket, flags };

  const typed = work.arrival === 'asked' && changes.allocations;
  const uneven = typed && unevenParts(typed, ticket.netBushels ?? 0);
  if (uneven) return uneven;
  ticket.allocations = trimParts(ticket);
  return { ticket, flags: ticket.allocations === linked.parts ? flags : [...flags, TRIMMED] };
}

async function changeTicket(work: Work, before: Ticket, given: TicketChanges): Promise<Outcome> {
  const links = notAllowed(work, before, given) ?? (await resolveLinks(work, before, given));
  if (isRefused(links)) return links;
  const { changes } = links;
  const crop = changes.crop ? await findCrop(work.farm, changes.crop) : undefined;
  const lbsPerBu = crop?.standardLbsPerBu ?? null;
  const problems = work.arrival === 'asked' ? problemsWith(figureTicket(before, changes, lbsPerBu)) : [];
  if (problems.length > 0) return invalid(problems);

  const merged = mergeTicket(before, changes, lbsPerBu);
  const allocated = await allocate(work, before, merged.ticket, changes);
  if (isRefused(allocated)) return allocated;
  const unanswered = question(work, await ticketWarnings(work, before, allocated.ticket));
  if (isRefused(unanswered)) return unanswered;

  // Every member sees a ticket's flags, so a question about its price never becomes one.
  const open = unanswered.filter((flag) => flag.code !== 'unusual_price');
  const flags = [...links.flags, ...merged.flags, ...allocated.flags, ...open];
  const ticket = addFlags(allocated.ticket, allocated.ticket.status === 'void' ? [] : flags);
  if (open.some((flag) => flag.code === 'duplicate')) await flagTwins(work, ticket);
  return done(ticket.id, [...flags, ...(await writeTicket(work, ticket))]);
}

export const saveTicket = defineCommand({
  kind: 'edit',
  table: 'tickets',
  permission: 'member',
  defersTotals: true,
  input: saveOf(ticketFields, ['status']),
  writes: fieldsOf(ticketFields, { contractId: 'allocations', unitPrice: 'allocations', hasPhoto: null }),
  refersTo: ({ changes }) => ({
    buyers: [changes.buyerId],
    crops: [changes.crop],
    bins: [changes.binId],
    fields: [changes.fieldId],
    contracts: [changes, ...(changes.allocations ?? [])].map(({ contractId }) => contractId),
  }),
  async run(work, { id, isNew, changes: { isOpeningBalance = false, ...changes } }) {
    const stored = await work.farm.get('tickets', id);
    if (stored) return isNew ? done(id) : changeTicket(work, stored, changes);
    const blank = { ...blankTicket(id, stamp(work)), isOpeningBalance };
    if (isNew) return changeTicket(work, blank, changes);
    // A review carries every field, so a load survives the deletion of its Draft by someone who took it for junk.
    const isLateReview = work.arrival === 'pushed' && changes.status === 'reviewed' && !id.includes(':');
    return isLateReview ? changeTicket(work, addFlags(blank, [BROUGHT_BACK]), changes) : notFound('ticket');
  },
});
