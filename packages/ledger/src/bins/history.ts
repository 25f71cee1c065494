/** Both of these work back from the present balance, so they read only the movements that they show. */
import type { FarmReader } from '../kernel/farm-reader';
import { subtract } from '../values/exact';
import { levelOf } from './balance';
import type { Bin, Movement } from './records';

export interface HistoryLine {
  movement: Movement;
  /** The bin's balance after it. Null for a held or void movement, which moved nothing. */
  balanceBu: number | null;
  /** How much more had left the bin by then than the book had in it. */
  overdrawnBu: number;
}

/** A bin's latest movements, newest first. */
export async function binHistory(farm: FarmReader, bin: Bin, limit?: number): Promise<HistoryLine[]> {
  const movements = await farm.range('movements', { index: 'byBin', key: [bin.id], reverse: true, limit });
  let bookBu = bin.currentBu;
  return movements.map((movement) => {
    if (movement.status !== 'applied') return { movement, balanceBu: null, overdrawnBu: 0 };
    const line = { movement, balanceBu: levelOf(bookBu), overdrawnBu: subtract(levelOf(bookBu), bookBu) };
    bookBu = subtract(bookBu, movement.changeBu);
    return line;
  });
}

export interface Level {
  day: string;
  bushels: number;
}

export interface Levels {
  /** What the bin held before the first of them. */
  openingBu: number;
  /** At the end of each day on which grain moved, oldest first. Over many years, of every few days. */
  levels: Level[];
}

const MOST_LEVELS = 800;

export async function binLevels(farm: FarmReader, bin: Bin, from?: string): Promise<Levels> {
  const movements = await farm.range('movements', {
    index: 'byStatus',
    key: [bin.id, 'applied'],
    from,
    reverse: true,
  });
  const levels: Level[] = [];
  let bushels = bin.currentBu;
  for (const { date, changeBu } of movements) {
    if (date !== levels.at(-1)?.day) levels.push({ day: date, bushels: levelOf(bushels) });
    bushels = subtract(bushels, changeBu);
  }
  const stride = Math.ceil(levels.length / MOST_LEVELS);
  return { openingBu: levelOf(bushels), levels: levels.filter((_, at) => at % stride === 0).reverse() };
}
