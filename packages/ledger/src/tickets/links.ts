/** The records that a ticket names. A person must put a bad link right; a pushed ticket saves without it, flagged. */
import { binDrawnFor } from '../bins/wet-bins';
import { cropMismatch } from '../contracts/delivery-warnings';
import type { Contract } from '../contracts/records';
import { findContract } from '../contracts/find';
import { missing, type Work } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import type { Flag } from '../kernel/flag';
import { blocked, type Refused } from '../kernel/outcome';
import { findCrop } from '../lists/crops';
import { itemById } from '../lists/names';
import { findOwner, OWN, ownerIdOf } from '../lists/owners';
import type { Owner } from '../lists/records';
import type { TicketChanges } from './changes';
import { AT_ELEVATOR } from './parts';
import type { Part, Ticket } from './records';

interface Link {
  field: 'buyerId' | 'crop' | 'binId' | 'fieldId';
  noun: string;
  find: (farm: FarmReader, id: string) => Promise<{ id: string } | undefined>;
}

const LINKS: Link[] = [
  { field: 'buyerId', noun: 'buyer', find: (farm, id) => itemById(farm, 'buyers', id) },
  { field: 'crop', noun: 'crop', find: findCrop },
  { field: 'binId', noun: 'bin', find: (farm, id) => farm.get('bins', id) },
  { field: 'fieldId', noun: 'field', find: (farm, id) => itemById(farm, 'fields', id) },
];

function unlinked(noun: string): Flag {
  return { code: `${noun}_gone`, message: `Its ${noun} is no longer in the farm's records. Choose another.` };
}

/** The changes with aliases resolved. A Draft's own links are checked too, since their records may have gone. */
export async function resolveLinks(
  work: Work,
  before: Ticket,
  given: TicketChanges,
): Promise<Refused | { changes: TicketChanges; flags: Flag[] }> {
  const changes = { ...given };
  const flags: Flag[] = [];
  const isBeingReviewed = before.status === 'draft' && given.status === 'reviewed';
  for (const { field, noun, find } of LINKS) {
    const id = field in given || !isBeingReviewed ? given[field] : before[field];
    if (!id) continue;
    const found = await find(work.farm, id);
    if (!found && work.arrival !== 'pushed') return missing(work, field, noun);
    if (!found) flags.push(unlinked(noun));
    changes[field] = found?.id ?? null;
  }
  if (changes.binId && (isBeingReviewed || changes.binId !== before.binId))
    changes.binId = await binDrawnFor(work.farm, changes.binId);
  return { changes, flags };
}

/** Grain that is left at a buyer in another's name is theirs to sell, so it is in none of our holdings. */
export function inNameOf(part: Part, owner: Owner): Part {
  const ownerId = ownerIdOf(owner);
  const isUnsold = part.kind === 'storage' || (part.kind === 'landlord' && ownerId !== null);
  return { ...part, ownerId, ...(isUnsold && { kind: owner.isOurs ? 'storage' : 'landlord' }) };
}

async function contractMisfit(
  { farm }: Work,
  contract: Contract,
  { crop }: Ticket,
  owner: Owner | null,
): Promise<Flag | undefined> {
  const message = crop && (await cropMismatch(farm, contract, crop));
  if (message) return { code: 'crop_mismatch', message };
  if (!owner || ownerIdOf(owner) === contract.ownerId) return undefined;
  const seller = (await findOwner(farm, contract.ownerId))?.name;
  return {
    code: 'owner_mismatch',
    message: `Contract ${contract.contractNo} was sold by ${seller}, and this grain is in the name of ${owner.name}`,
  };
}

/** The ticket's parts, each in the name of an owner on the list, and on a contract that exists and can take it. */
export async function resolveParts(
  work: Work,
  ticket: Ticket,
): Promise<Refused | { parts: Part[]; flags: Flag[] }> {
  const parts: Part[] = [];
  const flags: Flag[] = [];
  for (const [at, part] of ticket.allocations.entries()) {
    const owner = part.ownerId ? await findOwner(work.farm, part.ownerId) : null;
    if (owner === undefined && work.arrival !== 'pushed')
      return missing(work, `allocations.${at}.ownerId`, 'name');
    const contract = part.contractId ? await findContract(work.farm, part.contractId) : null;
    if (contract === undefined && work.arrival !== 'pushed') return missing(work, 'contractId', 'contract');
    const misfit = contract && (await contractMisfit(work, contract, ticket, owner ?? null));
    if (misfit && work.arrival === 'asked') return blocked(misfit.code, misfit.message, 'contractId');

    if (owner === undefined) flags.push(unlinked('owner'));
    if (contract === undefined) flags.push(unlinked('contract'));
    if (misfit) flags.push({ ...misfit, message: `${misfit.message}, so the load was taken off it.` });
    if (contract && !misfit) parts.push({ ...part, contractId: contract.id, ownerId: contract.ownerId });
    else {
      const placed = part.contractId ? { ...AT_ELEVATOR, id: part.id, bushels: part.bushels } : part;
      parts.push(inNameOf(placed, owner ?? OWN));
    }
  }
  return { parts, flags };
}
