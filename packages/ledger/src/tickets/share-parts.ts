/**
 * A load from a shared field is split by its planting's shares. Each share is a part of its own, in front of the
 * rest. 930 bu from a field that is 40% Creek Trust's, hauled on our contract: 372 bu in their name, 558 on it.
 */
import { dequal } from 'dequal/lite';
import type { FarmReader } from '../kernel/farm-reader';
import { findOwner, OWN } from '../lists/owners';
import { sharesOn } from '../plantings/harvest-year';
import type { Share } from '../plantings/records';
import { shareOut } from '../plantings/shares';
import type { PartChange, TicketChanges } from './changes';
import { inNameOf } from './links';
import { AT_ELEVATOR, isSharePart } from './parts';
import type { Part, Ticket } from './records';

async function sharesOfField(farm: FarmReader, { fieldId, crop, cropYear }: Ticket): Promise<Share[]> {
  return fieldId && crop && cropYear ? sharesOn(farm, { fieldId, crop, cropYear }) : [];
}

function namesOwner({ kind, ownerId, contractId }: Part | PartChange): boolean {
  return kind === 'landlord' || (ownerId !== null && !contractId);
}

/** The parts that a person chose: all of them, once anyone has named an owner or turned the shares off. */
export function chosenParts({ allocations, ignoresShares }: Ticket): Part[] {
  const chosen = allocations.filter((part) => !isSharePart(part));
  return ignoresShares || chosen.some(namesOwner) || chosen.length === 0 ? allocations : chosen;
}

/** What the field's shares would take off this load, before the parts that were chosen for it. */
export async function sharePartsOf(farm: FarmReader, ticket: Ticket): Promise<Part[]> {
  const chosen = chosenParts(ticket);
  if (ticket.source !== 'field' || ticket.isOpeningBalance || chosen.some(namesOwner)) return [];
  const shares = await sharesOfField(farm, ticket);
  const contractId = shares.length > 0 && chosen.at(-1)?.contractId;
  const sellerId = contractId ? (await farm.get('contracts', contractId))?.ownerId : null;
  // A seller with no share in this field is selling the farm's own.
  const keeperId = shares.find(({ ownerId }) => ownerId === sellerId)?.ownerId ?? null;
  const parts: Part[] = [];
  for (const [at, { ownerId, bushels }] of shareOut(ticket.netBushels ?? 0, shares).entries()) {
    if (ownerId === keeperId || bushels === 0) continue;
    const owner = (await findOwner(farm, ownerId)) ?? OWN;
    parts.push(inNameOf({ ...AT_ELEVATOR, id: `share-${at + 1}`, bushels }, owner));
  }
  return parts;
}

/** Parts that name their owners, or give every bushel a place, say all there is to say. */
function isSpeltOut(before: Ticket, given: PartChange[] = []): boolean {
  const isAsItWas = ({ id, bushels, ownerId, contractId, unitPrice }: PartChange): boolean =>
    !contractId &&
    !unitPrice &&
    before.allocations.some((part) => part.id === id && part.bushels === bushels && part.ownerId === ownerId);
  return (
    given.some((part) => (isSharePart(part) ? !isAsItWas(part) : namesOwner(part))) ||
    (given.length > 1 && given.every((part) => part.bushels !== null))
  );
}

/** A landlord's part that names nobody, on a load from a field with one landlord, is that landlord's. */
async function splitByHand(farm: FarmReader, ticket: Ticket): Promise<Ticket> {
  const shares = await sharesOfField(farm, ticket);
  const landlordIds: string[] = [];
  for (const { ownerId } of shares) if (!(await findOwner(farm, ownerId))?.isOurs) landlordIds.push(ownerId);
  const [ownerId = null] = landlordIds.length === 1 ? landlordIds : [];
  return {
    ...ticket,
    ignoresShares: ticket.source === 'field' && shares.length > 0,
    allocations: ticket.allocations.map((part) =>
      part.kind === 'landlord' && !part.ownerId ? { ...part, ownerId } : part,
    ),
  };
}

const DECIDING = ['status', 'source', 'fieldId', 'crop', 'cropYear', 'netBushels', 'ignoresShares'] as const;

/** A reviewed ticket with its shares worked out again, if anything that decides them has changed. */
export async function withShares(
  farm: FarmReader,
  before: Ticket,
  ticket: Ticket,
  changes: TicketChanges,
): Promise<Ticket> {
  const isRedirected = ticket.allocations.some((part, at) => !dequal(part, before.allocations[at]));
  if (!isRedirected && DECIDING.every((field) => before[field] === ticket[field])) return ticket;

  const allocations = chosenParts({ ...ticket, ignoresShares: ticket.ignoresShares && before.ignoresShares });
  if (isSpeltOut(before, changes.allocations)) return splitByHand(farm, ticket);
  if (ticket.ignoresShares || allocations.some(namesOwner))
    return splitByHand(farm, { ...ticket, allocations });
  return { ...ticket, allocations: [...(await sharePartsOf(farm, ticket)), ...allocations] };
}
