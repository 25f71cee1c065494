/** A named owner's part of the bins is their share of the harvest, less what was delivered in their name. */
import type { FarmReader } from '../kernel/farm-reader';
import { itemsOf } from '../lists/names';
import { sumOf } from '../values/exact';
import { groupsOf } from '../values/groups';
import { loadSizesOf } from './loads';
import { shareOut } from './shares';

export interface Credit {
  ownerId: string;
  crop: string;
  cropYear: number;
  /** Below zero for what was delivered. */
  bushels: number;
}

export function harvestKey({ crop, cropYear }: { crop: string; cropYear: number | null }): string {
  return `${crop} ${cropYear}`;
}

/** The terms of every named owner's balance by the end of a day, from a crop year on. */
export async function ownersCredits(
  farm: FarmReader,
  { day, fromYear = 0 }: { day?: string; fromYear?: number },
): Promise<Credit[]> {
  const credits: Credit[] = [];
  for (const planting of await farm.range('plantings', { index: 'byYear', from: fromYear })) {
    const { crop, cropYear, shares } = planting;
    if (!shares.some(({ pct }) => pct > 0)) continue;
    const shared = (await loadSizesOf(farm, planting, day)).flatMap((bushels) => shareOut(bushels, shares));
    for (const { ownerId } of shares) {
      const bushels = sumOf(shared, (share) => (share.ownerId === ownerId ? share.bushels : 0));
      credits.push({ ownerId, crop, cropYear, bushels });
    }
  }
  for (const { id: ownerId } of await itemsOf(farm, 'owners')) {
    const delivered = await farm.range('deliveries', { index: 'byOwner', key: [ownerId], to: day });
    for (const loads of groupsOf(delivered, harvestKey)) {
      const { crop, cropYear } = loads[0];
      credits.push({
        ownerId,
        crop,
        cropYear: cropYear ?? 0,
        bushels: -sumOf(loads, (load) => load.bushels),
      });
    }
  }
  return credits.filter(({ cropYear }) => cropYear >= fromYear);
}
