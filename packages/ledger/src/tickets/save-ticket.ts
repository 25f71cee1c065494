import { withoutPrice } from '../contracts/price-warnings';
import { defineCommand, question, type References, saveOf, stamp, type Work } from '../kernel/command';
import { addFlags, type Flag } from '../kernel/flag';
import {
  blocked,
  done,
  forbidden,
  invalid,
  invalidField,
  isRefused,
  notFound,
  type Outcome,
  type Refused,
} from '../kernel/outcome';
import { may } from '../kernel/permission';
import { findCrop } from '../lists/crops';
import { TICKET_WRITES, type TicketChanges, ticketFields } from './changes';
import { flagTwins } from './duplicates';
import { blankTicket, figureTicket, problemsWith } from './figure';
import {
  isAsRead,
  lostNetWeight,
  setsPrice,
  withAllSeen,
  withPermittedPrices,
  withSuggested,
} from './late-edits';
import { resolveLinks, resolveParts } from './links';
import { mergeTicket } from './merge';
import { paidBushelsRemoved, withLotsKept } from './paid-ticket';
import { dropsPrice, partsAfter, trimParts, unevenParts } from './parts';
import type { Part, Ticket } from './records';
import { withShares } from './share-parts';
import { withSource } from './source';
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
  message: 'This ticket was deleted while someone was working on it, so it was saved again.',
};
export const EDITED_WHEN_VOID: Flag = {
  code: 'edited_when_void',
  message: 'Someone saved this ticket without knowing that it was void. If the load is real, bring it back.',
};

export function lockedOut({ actor }: Work, ticket: Ticket): Refused | undefined {
  return ticket.locked && !may(actor, 'finance') ? forbidden('this ticket has been paid') : undefined;
}

/** A photo may arrive long after its ticket was paid or voided. */
function isOnlyPhoto(changes: TicketChanges): boolean {
  return Object.keys(changes).every((field) => field === 'hasPhoto');
}

function notAllowed(work: Work, before: Ticket, changes: TicketChanges): Refused | undefined {
  if (setsPrice(changes) && !may(work.actor, 'finance'))
    return forbidden('setting a price takes the finance permission');
  if (isOnlyPhoto(changes)) return undefined;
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
  const ticket = await withSource(work, before, { ...figured, allocations: permitted.parts }, changes);
  const isDormant = ticket.status !== 'reviewed' && permitted.parts === before.allocations;
  if (isDormant) return { ticket, flags: permitted.flags };

  const linked = await resolveParts(work, ticket);
  if (isRefused(linked)) return linked;
  ticket.allocations = linked.parts;
  const flags = [...permitted.flags, ...linked.flags];
  if (ticket.status !== 'reviewed') return { ticket, flags };

  const typed = work.arrival === 'asked' && changes.allocations;
  const uneven = typed && unevenParts(typed, ticket.netBushels ?? 0);
  if (uneven) return uneven;
  const shared = await withShares(work.farm, before, ticket, changes);
  const allocations = trimParts(shared);
  if (allocations === shared.allocations) return { ticket: shared, flags };
  if (typed) return invalidField('allocations', 'The parts come to more than is left after the shares');
  return { ticket: { ...shared, allocations }, flags: [...flags, TRIMMED] };
}

export async function changeTicket(work: Work, before: Ticket, given: TicketChanges): Promise<Outcome> {
  const priced = withPermittedPrices(work, before, given);
  const links =
    notAllowed(work, before, priced.changes) ?? (await resolveLinks(work, before, priced.changes));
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

  const open = unanswered.map(withoutPrice);
  const doubts = [
    ...priced.flags,
    ...links.flags,
    ...merged.flags,
    ...lostNetWeight(work, before, changes, merged.ticket),
    ...allocated.flags,
    ...open,
  ];
  const flags = before.status === 'void' && !isOnlyPhoto(changes) ? [EDITED_WHEN_VOID, ...doubts] : doubts;
  const ticket = addFlags(
    { ...allocated.ticket, allocations: withLotsKept(before, allocated.ticket) },
    flags,
  );
  if (open.some((flag) => flag.code === 'duplicate')) await flagTwins(work, ticket);
  const removed = await paidBushelsRemoved(work.farm, before, ticket);
  return done(ticket.id, [...flags, ...removed, ...(await writeTicket(work, ticket))]);
}

function recordsNamed(changes: TicketChanges): References {
  return {
    buyers: [changes.buyerId],
    crops: [changes.crop],
    bins: [changes.binId],
    fields: [changes.fieldId],
    owners: changes.allocations?.map(({ ownerId }) => ownerId),
    contracts: [changes, ...(changes.allocations ?? [])].map(({ contractId }) => contractId),
  };
}

function addTicket(work: Work, id: string, given: TicketChanges, flags: Flag[]): Promise<Outcome> {
  const { isOpeningBalance = false, ...changes } = given;
  return changeTicket(work, addFlags({ ...blankTicket(id, stamp(work)), isOpeningBalance }, flags), changes);
}

export const saveTicket = defineCommand({
  kind: 'edit',
  table: 'tickets',
  permission: 'member',
  defersTotals: true,
  input: saveOf(ticketFields, ['status'], { takesSuggested: true }),
  writes: TICKET_WRITES,
  isNobodysChoice: (ticket, field) => isAsRead(ticket as Ticket, field),
  refersTo: ({ changes, suggested }) => recordsNamed({ ...suggested, ...changes }),
  async run(work, { id, isNew, changes, suggested }) {
    const stored = await work.farm.get('tickets', id);
    if (isNew) return stored ? done(id) : addTicket(work, id, changes, []);
    const given = withSuggested(work, stored, changes, suggested);
    const { isOpeningBalance: _setOnce, ...edit } = given;
    if (stored) return changeTicket(work, stored, edit);

    // A load survives the deletion of its Draft by someone who took it for junk. A plain edit brings nothing back.
    const mayComeBack = work.arrival === 'pushed' || (work.arrival === 'asked' && work.seen);
    const isWanted = changes.status === 'reviewed' || (changes.status && work.seen);
    if (!mayComeBack || !isWanted || id.includes(':')) return notFound('ticket');
    return addTicket(work, id, withAllSeen(work.seen ?? {}, given), [BROUGHT_BACK]);
  },
});
