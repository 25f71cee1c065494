/** What the farm knows of each buyer's terms, and where new ones begin. */
import type { FarmReader } from '../kernel/farm-reader';
import { first } from '../kernel/scan';
import { allCrops } from '../lists/crops';
import { itemsOf } from '../lists/names';
import { daysAfter } from '../values/day';
import { type Shrink, type Terms, termsOn } from './records';
import { usualShrinkRules } from './usual-shrink';

export interface BuyerTerms {
  buyerId: string;
  /** The latest first. */
  typed: Terms[];
  /** Crops hauled there that have no terms, with the shrink that their tickets show. */
  untyped: { crop: string; shrink: Shrink | undefined }[];
}

export async function termsByBuyer(farm: FarmReader, today: string): Promise<BuyerTerms[]> {
  const crops = await allCrops(farm);
  const found: BuyerTerms[] = [];
  for (const { id: buyerId, archived } of await itemsOf(farm, 'buyers')) {
    const typed = await farm.range('terms', { index: 'byBuyer', key: [buyerId], reverse: true });
    const untyped: BuyerTerms['untyped'] = [];
    for (const { id: crop } of archived ? [] : crops) {
      const isHauled = await first(farm, 'tickets', { index: 'byBuyerAndCrop', key: [buyerId, crop] });
      if (!isHauled || typed.some((terms) => terms.crop === crop)) continue;
      const [shrink] = await usualShrinkRules(farm, { buyerId, crop, date: today });
      untyped.push({ crop, shrink });
    }
    if (typed.length + untyped.length > 0) found.push({ buyerId, typed, untyped });
  }
  return found;
}

/** First terms reach back this far, to the loads whose checks may still come. */
const LOOK_BACK_DAYS = 180;

/** New terms begin as a copy of those in force. A buyer's first begin with the season's first load, and its shrink. */
export async function termsToStartFrom(
  farm: FarmReader,
  { buyerId, crop }: { buyerId?: string; crop?: string },
  today: string,
): Promise<Partial<Terms>> {
  const season = { from: daysAfter(today, -LOOK_BACK_DAYS), to: today };
  if (!buyerId || !crop) {
    const earliest = await first(farm, 'tickets', { index: 'byDate', ...season });
    return { buyerId, crop, from: earliest?.sortDate ?? today };
  }
  const inForce = await termsOn(farm, buyerId, crop, today);
  if (inForce) return { ...inForce, from: today };
  const earliest = await first(farm, 'tickets', { index: 'byBuyerAndCrop', key: [buyerId, crop], ...season });
  const [shrink] = await usualShrinkRules(farm, { buyerId, crop, date: today });
  return { ...shrink, buyerId, crop, from: earliest?.sortDate ?? today };
}
