/** The crop year of a load out of a bin: the oldest there of which its owner still has grain. */
import { cropYearsIn } from '../bins/crop-years';
import type { FarmReader } from '../kernel/farm-reader';
import { oursTest } from '../lists/owners';
import { ownersCredits } from '../plantings/balances';
import { subtract, sumOf } from '../values/exact';
import type { Ticket } from './records';

/** The owner of the whole load, if that is not one of ours. */
export async function otherOwnerOf(farm: FarmReader, { allocations }: Ticket): Promise<string | null> {
  const [part, second] = allocations;
  if (!part || second) return null;
  const { ownerId } = (part.contractId && (await farm.get('contracts', part.contractId))) || part;
  return ownerId && (await farm.get('owners', ownerId))?.isOurs === false ? ownerId : null;
}

async function binnedBu(farm: FarmReader, crop: string | null, cropYear: number): Promise<number> {
  const bins = (await farm.range('bins', { index: 'all' })).filter((bin) => bin.crop === crop);
  const years = [];
  for (const { id } of bins) years.push(...(await cropYearsIn(farm, id)));
  return sumOf(years, (year) => (year.cropYear === cropYear ? year.bushels : 0));
}

/** `years` are those in the bin, oldest first. A load that finishes an owner's year goes with its greater part. */
export async function ownersYearAmong(
  farm: FarmReader,
  ticket: Ticket,
  years: number[],
): Promise<number | undefined> {
  if (years.length < 2) return years[0];
  const [ownerId, isOurs] = [await otherOwnerOf(farm, ticket), await oursTest(farm)];
  const credits = (await ownersCredits(farm, { fromYear: years[0] })).filter(
    (credit) =>
      credit.crop === ticket.crop && (ownerId ? credit.ownerId === ownerId : !isOurs(credit.ownerId)),
  );
  const balanceOf = (year: number): number =>
    sumOf(credits, ({ cropYear, bushels }) => (cropYear === year ? bushels : 0));
  const halfBu = (ticket.netBushels ?? 0) / 2;

  if (ownerId) {
    const mostFirst = [...years].reverse().sort((a, b) => balanceOf(b) - balanceOf(a));
    return years.find((year) => balanceOf(year) > halfBu) ?? mostFirst[0];
  }
  for (const year of years) {
    const othersBu = balanceOf(year);
    if (othersBu <= 0 || subtract(await binnedBu(farm, ticket.crop, year), othersBu) > halfBu) return year;
  }
  return years.at(-1);
}
