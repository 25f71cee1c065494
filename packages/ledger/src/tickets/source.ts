/** Where a load came from, and the crop year that follows from that. */
import { cropYearsIn } from '../bins/crop-years';
import type { Work } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { cropYearOfHarvest, ensurePlanting } from '../plantings/harvest-year';
import type { TicketChanges } from './changes';
import type { Ticket } from './records';

/** The oldest that the bin held. Another owner's load is of the oldest there in which they have a share. */
async function cropYearFromBin(
  farm: FarmReader,
  before: Ticket,
  { crop, allocations }: Ticket,
  binId: string,
  date: string,
): Promise<number | null | undefined> {
  // Its own draw may have taken the last of its year.
  if (before.status === 'reviewed' && before.binId === binId && !before.isCropYearChosen)
    return before.cropYear;
  const years = (await cropYearsIn(farm, binId, date)).map(({ cropYear }) => cropYear);
  const ownerId = allocations.length === 1 && allocations[0]?.ownerId;
  const plantings = ownerId ? await farm.range('plantings', { index: 'byYear', from: years[0] }) : [];
  const shared = plantings.find(
    (planting) =>
      planting.crop === crop &&
      years.includes(planting.cropYear) &&
      planting.shares.some((share) => share.ownerId === ownerId && share.pct > 0),
  );
  return shared?.cropYear ?? years[0];
}

const DECIDING = ['status', 'crop', 'date', 'binId', 'fieldId', 'isCropYearChosen'] as const;

/** The one that a person chose, or else the one that its source gives. It stands until what decides it changes. */
export async function cropYearOfLoad(
  farm: FarmReader,
  before: Ticket,
  ticket: Ticket,
): Promise<number | null> {
  if (ticket.isCropYearChosen) return ticket.cropYear;
  if (before.status !== 'draft' && DECIDING.every((field) => before[field] === ticket[field]))
    return before.cropYear;
  const { crop, date, binId, fieldId } = ticket;
  if (!date) return null;
  const binned = binId && (await cropYearFromBin(farm, before, ticket, binId, date));
  return binned || cropYearOfHarvest(farm, { crop, date, fieldId: binId ? null : fieldId });
}

async function isInABin(farm: FarmReader, crop: string | null): Promise<boolean> {
  return (await farm.range('bins', { index: 'all' })).some((bin) => bin.crop === crop);
}

/** While no bin holds its crop, a load that is reviewed with no word of its source can only be from the field. */
export async function withSource(
  work: Work,
  before: Ticket,
  figured: Ticket,
  changes: TicketChanges,
): Promise<Ticket> {
  const ticket = { ...figured, cropYear: await cropYearOfLoad(work.farm, before, figured) };
  const { status, isOpeningBalance, source, fieldId, crop, cropYear } = ticket;
  if (status !== 'reviewed' || isOpeningBalance) return ticket;
  if (source === 'field' && fieldId && crop && cropYear)
    await ensurePlanting(work, { fieldId, crop, cropYear });
  const isSaid = source !== null || changes.source === null || before.status === 'reviewed';
  return isSaid || (await isInABin(work.farm, crop)) ? ticket : { ...ticket, source: 'field' };
}

/** Nobody has said whether it came from a field or a bin. */
export function isUnplaced({ status, source, isOpeningBalance }: Ticket): boolean {
  return status === 'reviewed' && source === null && !isOpeningBalance;
}
