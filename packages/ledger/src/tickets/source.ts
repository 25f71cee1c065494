/** Where a load came from, and the crop year that follows from that. */
import { cropYearsIn } from '../bins/crop-years';
import type { Work } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { cropYearOfHarvest, ensurePlanting } from '../plantings/harvest-year';
import { otherOwnerOf, ownersYearAmong } from './bin-year';
import type { TicketChanges } from './changes';
import type { Ticket } from './records';

/** Its own draw may have taken the last of its year. */
function isFromSameBin(before: Ticket, { binId }: Ticket): boolean {
  return before.status === 'reviewed' && binId !== null && before.binId === binId && !before.isCropYearChosen;
}

async function cropYearFromBin(
  farm: FarmReader,
  before: Ticket,
  ticket: Ticket,
  binId: string,
  date: string,
): Promise<number | undefined> {
  const years = new Set((await cropYearsIn(farm, binId, date)).map(({ cropYear }) => cropYear));
  if (isFromSameBin(before, ticket) && before.cropYear) years.add(before.cropYear);
  return ownersYearAmong(farm, ticket, [...years].sort());
}

/** Whether a load out of a bin has gone into another's name, or come back into ours. */
async function isHandedOver(farm: FarmReader, before: Ticket, ticket: Ticket): Promise<boolean> {
  return ticket.binId !== null && (await otherOwnerOf(farm, before)) !== (await otherOwnerOf(farm, ticket));
}

const DECIDING = ['status', 'crop', 'date', 'binId', 'fieldId', 'isCropYearChosen'] as const;

/** The one that a person chose, or else the one that its source gives. It stands until what decides it changes. */
export async function cropYearOfLoad(
  farm: FarmReader,
  before: Ticket,
  ticket: Ticket,
): Promise<number | null> {
  if (ticket.isCropYearChosen) return ticket.cropYear;
  const isAsItWas = before.status !== 'draft' && DECIDING.every((field) => before[field] === ticket[field]);
  const stands = isAsItWas || (isFromSameBin(before, ticket) && ticket.date !== null);
  if (stands && !(await isHandedOver(farm, before, ticket))) return before.cropYear;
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
