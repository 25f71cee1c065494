/** The records that a ticket names. A person must put a bad link right; a pushed ticket saves without it, flagged. */
import { cropMismatch } from '../contracts/delivery-warnings';
import { missing, type Work } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import type { Flag } from '../kernel/flag';
import { blocked, type Refused } from '../kernel/outcome';
import { findCrop } from '../lists/crops';
import { itemById } from '../lists/names';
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
  return { changes, flags };
}

/** The ticket's parts, each on a contract that exists and is for its crop. */
export async function resolveContracts(
  work: Work,
  ticket: Ticket,
): Promise<Refused | { parts: Part[]; flags: Flag[] }> {
  const parts: Part[] = [];
  const flags: Flag[] = [];
  for (const part of ticket.allocations) {
    const contract = part.contractId ? await work.farm.get('contracts', part.contractId) : null;
    const mismatch = contract && ticket.crop && (await cropMismatch(work.farm, contract, ticket.crop));
    if (contract === undefined && work.arrival !== 'pushed') return missing(work, 'contractId', 'contract');
    if (mismatch && work.arrival === 'asked') return blocked('crop_mismatch', mismatch, 'contractId');

    if (contract === undefined) flags.push(unlinked('contract'));
    if (mismatch)
      flags.push({ code: 'crop_mismatch', message: `${mismatch}, so the load was taken off it.` });
    parts.push(
      contract === undefined || mismatch ? { ...AT_ELEVATOR, id: part.id, bushels: part.bushels } : part,
    );
  }
  return { parts, flags };
}
