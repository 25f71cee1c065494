/**
 * A bin's balance is the sum of its applied movements. A count takes part in that sum with whatever figure makes
 * the bin read as measured at its place in the history, so anything that changes before a count changes only the count.
 */
import type { FarmReader, Position, Selection } from '../kernel/farm-reader';
import { compareRows, positionIn } from '../kernel/position';
import { first, scan } from '../kernel/scan';
import { add, fromUnits, ratio, subtract, toUnits } from '../values/exact';
import { type Bin, type Movement, movements as movementTable } from './records';

const ORDER = movementTable.indexes.byBin;

export function placeOf(movement: Movement): Position {
  return positionIn(ORDER, movement);
}

/** The book balance now, or at the end of a day. The years before the last count need no summing. */
export async function balanceOf(farm: FarmReader, binId: string, day?: string): Promise<number> {
  const count = await latestCount(farm, binId, day);
  const since = { key: [binId, 'applied'], after: count && placeOf(count), to: day };
  return add(
    count?.measuredBu ?? 0,
    await farm.sum('movements', { index: 'byStatus', ...since }, 'changeBu'),
  );
}

/**
 * What a bin is said to have held when its book stood at this figure. A load that was held and applied later keeps
 * its own date, so a past book figure can be below zero. Then the bin was empty, and had held more than the book knew.
 */
export function levelOf(bookBu: number): number {
  return Math.max(0, bookBu);
}

/** All that decides what a bin held at the end of a day: its last count by then, and every movement after it. */
export async function sinceCount(farm: FarmReader, binId: string, day: string): Promise<Movement[]> {
  const count = await latestCount(farm, binId, day);
  const after = count && placeOf(count);
  const since = await farm.range('movements', { index: 'byBin', key: [binId], after, to: day });
  return count ? [count, ...since] : since;
}

/** What a bin held after the movements that `sinceCount` gives. */
export function contentsAfter(movements: Movement[]): Pick<Bin, 'crop' | 'currentBu'> & { bookBu: number } {
  let units = 0;
  let crop: string | null = null;
  for (const movement of movements) {
    if (movement.status !== 'applied') continue;
    if (units <= 0) crop = movement.crop ?? crop;
    units += toUnits(movement.measuredBu ?? movement.changeBu);
  }
  const bookBu = fromUnits(units);
  return { crop: bookBu > 0 ? crop : null, currentBu: levelOf(bookBu), bookBu };
}

/** The book balance just before a movement's place in its bin's history. */
export function balanceBefore(farm: FarmReader, movement: Movement): Promise<number> {
  const earlier = { key: [movement.binId, 'applied'], reverse: true, after: placeOf(movement) };
  return farm.sum('movements', { index: 'byStatus', ...earlier }, 'changeBu');
}

/** The bin as it stood just before a movement's place in its history. */
export async function binBefore(farm: FarmReader, movement: Movement): Promise<Bin | undefined> {
  const bin = await farm.get('bins', movement.binId);
  const currentBu = levelOf(await balanceBefore(farm, movement));
  const crop = currentBu > 0 ? await lastCropMoved(farm, movement.binId, { after: placeOf(movement) }) : null;
  return bin && { ...bin, currentBu, crop };
}

/** The crop that last went in or out, by the end of a day or before a place in the history. */
export async function lastCropMoved(
  farm: FarmReader,
  binId: string,
  until: Pick<Selection, 'to' | 'after'>,
): Promise<string | null> {
  const latest = { index: 'byStatus', key: [binId, 'applied'], ...until, reverse: true, limit: 1 } as const;
  return (await scan(farm, 'movements', latest, ({ crop }) => crop !== null))[0]?.crop ?? null;
}

/** The last of all, or by the end of a day. */
export function latestCount(farm: FarmReader, binId: string, day?: string): Promise<Movement | undefined> {
  const key = [binId, 'applied', true];
  return first(farm, 'movements', { index: 'byCount', key, to: day, reverse: true });
}

export async function countAfter(farm: FarmReader, movement: Movement): Promise<Movement | undefined> {
  // The latest count is the same question for every load in a batch, and nearly always settles it.
  const latest = await latestCount(farm, movement.binId);
  if (!latest || compareRows(ORDER, latest, movement) <= 0) return undefined;
  const key = [movement.binId, 'applied', true];
  return first(farm, 'movements', { index: 'byCount', key, after: placeOf(movement) });
}

/** A count settles what was waiting when it was made, and not what is dated before it afterwards. */
export async function isSettled(farm: FarmReader, movement: Movement): Promise<boolean> {
  const latest = await latestCount(farm, movement.binId);
  return latest !== undefined && latest.date >= movement.date && latest.entry > movement.entry;
}

/** A count with its Adjust worked out. Any other movement is returned as it is. */
export async function workedOut(farm: FarmReader, movement: Movement): Promise<Movement> {
  if (movement.measuredBu === null) return movement;
  const changeBu = subtract(movement.measuredBu, await balanceBefore(farm, movement));
  return { ...movement, changeBu, bushels: changeBu };
}

export function fillPct({ currentBu, capacityBu }: Pick<Bin, 'currentBu' | 'capacityBu'>): number {
  return ratio([currentBu, 100], [capacityBu], 2);
}

export function roomBu({ currentBu, capacityBu }: Bin): number {
  return Math.max(0, subtract(capacityBu, currentBu));
}
