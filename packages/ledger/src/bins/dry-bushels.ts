/** Bins hold dry bushels: what a load will come to once it is dried to its crop's base moisture. */
import { z } from 'zod';
import { defineCommand, fieldsOf, missing, saveOf } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { done } from '../kernel/outcome';
import { type Crop, findCrop } from '../lists/crops';
import { DECIMALS, ratio, subtract } from '../values/exact';
import * as input from '../values/input';

/** Where crop insurance begins to take off for moisture (7 CFR 457), which is also what the trade dries to. */
const STANDARD_BASES = new Map(
  Object.entries({
    corn: 15,
    soybeans: 13,
    wheat: 13.5,
    sorghum: 14,
    milo: 14,
    oats: 14,
    barley: 14.5,
    rye: 16,
    canola: 8.5,
  }),
);

/** Null for a crop that has none. Insurance goes by this one, whatever the farm dries to. */
export function standardBaseOf({ name }: Pick<Crop, 'name'>): number | null {
  return STANDARD_BASES.get(name.toLowerCase()) ?? null;
}

export async function baseMoistureOf(farm: FarmReader, crop: Crop): Promise<number | null> {
  return (await farm.get('bases', crop.id))?.baseMoisturePct ?? standardBaseOf(crop);
}

export interface Weighed {
  netLbs: number;
  moisturePct: number | null;
  standardLbsPerBu: number;
  baseMoisturePct: number | null;
}

/** 56,000 lb of corn at 21% is 1,000 × 79 ÷ 85 = 929.41 bu. Grain drier than the base gains nothing. */
export function dryBushels({ netLbs, moisturePct, standardLbsPerBu, baseMoisturePct }: Weighed): number {
  if (moisturePct === null || baseMoisturePct === null || moisturePct <= baseMoisturePct)
    return ratio([netLbs], [standardLbsPerBu], DECIMALS.bushels);
  return ratio(
    [netLbs, subtract(100, moisturePct)],
    [standardLbsPerBu, subtract(100, baseMoisturePct)],
    DECIMALS.bushels,
  );
}

const baseFields = z.object({
  baseMoisturePct: input.figure('Base moisture', { decimals: 2, min: 5, max: 25, unit: '%' }),
});

/** Its id is the crop's. Loads already weighed keep the base that they were figured at. */
export const setBaseMoisture = defineCommand({
  kind: 'edit',
  table: 'bases',
  permission: 'finance',
  defersTotals: true,
  input: saveOf(baseFields),
  writes: fieldsOf(baseFields),
  refersTo: ({ id }) => ({ crops: [id] }),
  async run(work, { id, changes: { baseMoisturePct } }) {
    const crop = await findCrop(work.farm, id);
    if (!crop) return missing(work, 'id', 'crop');
    if (baseMoisturePct !== undefined) await work.farm.put('bases', { id: crop.id, baseMoisturePct });
    return done(crop.id);
  },
});
