/** Which planting a load from a field belongs to. */
import type { Work } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { UNFLAGGED } from '../kernel/flag';
import { first } from '../kernel/scan';
import { StagedFarm } from '../kernel/staged-farm';
import { defaultCropYear, harvestMonthOf } from '../lists/crop-year';
import { findCrop } from '../lists/crops';
import { withRent } from './landlord';
import { type Planting, plantingId, type PlantingKey, type Share } from './records';

/** A planting claims loads that are cut this long before its crop's year usually turns. */
const EARLY_MONTHS = 2;

export async function cropYearOfHarvest(
  farm: FarmReader,
  { crop, fieldId, date }: { crop: string | null; fieldId: string | null; date: string },
): Promise<number> {
  const cropName = (crop && (await findCrop(farm, crop))?.name) ?? '';
  const usual = defaultCropYear(cropName, date);
  const cropYear = Number(date.slice(0, 4));
  const isEarly = usual < cropYear && Number(date.slice(5, 7)) >= harvestMonthOf(cropName) - EARLY_MONTHS;
  if (!isEarly || !crop || !fieldId) return usual;
  return (await farm.get('plantings', plantingId({ fieldId, cropYear, crop }))) ? cropYear : usual;
}

/** It has the field's acres and landlord, and the other shares of the field's last planting. */
export async function newPlanting(farm: StagedFarm, key: PlantingKey): Promise<Planting> {
  const field = await farm.get('fields', key.fieldId);
  const ofField = { index: 'byField', key: [key.fieldId] } as const;
  const earlier = await first(farm, 'plantings', { ...ofField, to: key.cropYear, reverse: true });
  const later = await first(farm, 'plantings', { ...ofField, from: key.cropYear });
  // The field's terms are for the years to come, so a year entered late takes those of its neighbour.
  const neighbour = later && (earlier ?? later);
  const shares = neighbour?.shares ?? (field ? await withRent(farm, earlier?.shares ?? [], field) : []);
  const blank = { expectedYield: null, harvested: false, ...UNFLAGGED };
  return { id: plantingId(key), ...key, acres: field?.acres ?? null, shares, ...blank };
}

/** A field's first load of a crop year fixes its acres and shares for that year. */
export async function ensurePlanting(work: Work, key: PlantingKey): Promise<Planting> {
  const stored = await work.farm.get('plantings', plantingId(key));
  if (stored) return stored;
  const planting = await newPlanting(work.farm, key);
  await work.farm.put('plantings', planting);
  return planting;
}

/** A planting's shares, or those that its first load would give it. */
export async function sharesOn(farm: FarmReader, key: PlantingKey): Promise<Share[]> {
  return ((await farm.get('plantings', plantingId(key))) ?? (await newPlanting(new StagedFarm(farm), key)))
    .shares;
}
