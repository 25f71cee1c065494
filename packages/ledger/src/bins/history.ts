/** Both of these work back from the present balance, so they read only the movements that they show. */
import type { FarmReader } from '../store/farm-reader';
import { subtract } from '../values/exact';
import type { Bin, Movement } from './records';

export interface HistoryLine {
  movement: Movement;
  /** The bin's balance after it. Null for a held or void movement, which moved nothing. */
  balanceBu: number | null;
}

/** A bin's latest movements, newest first. */
export async function binHistory(farm: FarmReader, bin: Bin, limit?: number): Promise<HistoryLine[]> {
  const movements = await farm.range('movements', { index: 'byBin', key: [bin.id], reverse: true, limit });
  let balanceBu = bin.currentBu;

  return movements.map((movement) => {
    if (movement.status !== 'applied') return { movement, balanceBu: null };
    const line = { movement, balanceBu };
    balanceBu = subtract(balanceBu, movement.changeBu);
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
    if (date !== levels.at(-1)?.day) levels.push({ day: date, bushels });
    bushels = subtract(bushels, changeBu);
  }
  const stride = Math.ceil(levels.length / MOST_LEVELS);
  return { openingBu: bushels, levels: levels.filter((_, at) => at % stride === 0).reverse() };
}
