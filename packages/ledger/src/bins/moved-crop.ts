/** The crop of a movement that names none. */
import type { FarmReader } from '../kernel/farm-reader';
import { first } from '../kernel/scan';
import { daysAfter } from '../values/day';
import { balanceOf, lastCropMoved } from './balance';
import type { Bin } from './records';

/** What the bin held at the end of a day. If it was empty then, its crop now. */
export async function cropOn(farm: FarmReader, bin: Bin, day: string): Promise<string | null> {
  const later = { index: 'byStatus', key: [bin.id, 'applied'], from: daysAfter(day, 1) } as const;
  const heldThen = (await first(farm, 'movements', later)) && (await balanceOf(farm, bin.id, day)) > 0;
  return heldThen ? lastCropMoved(farm, bin.id, { to: day }) : bin.crop;
}

/** The field's crop, if it has just one in the day's year. */
export async function cropPlanted(farm: FarmReader, fieldId: string, day: string): Promise<string | null> {
  const year = Number(day.slice(0, 4));
  const [only, another] = await farm.range('plantings', {
    index: 'byField',
    key: [fieldId],
    from: year,
    to: year,
  });
  return only && !another ? only.crop : null;
}
