import { plainCropName } from './crop-names';

/** The month in which each crop's harvest can begin. For the rest it is August. */
const HARVEST_MONTH: Readonly<Record<string, number>> = {
  Wheat: 6,
  Oats: 6,
  Barley: 6,
  Rye: 6,
  Canola: 7,
  Flax: 7,
  Peas: 7,
};

export function harvestMonthOf(cropName: string): number {
  return HARVEST_MONTH[plainCropName(cropName) ?? ''] ?? 8;
}

/** Grain moved before its crop's harvest can begin is last year's. It takes the crop's name, not its id. */
export function defaultCropYear(cropName: string, day: string): number {
  return Number(day.slice(0, 4)) - (Number(day.slice(5, 7)) < harvestMonthOf(cropName) ? 1 : 0);
}
