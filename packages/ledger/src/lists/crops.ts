import type { FarmReader } from '../kernel/farm-reader';
import { first } from '../kernel/scan';
import { itemsOf, nameKeyOf } from './names';
import type { OtherCrop } from './records';

export const STANDARD_LBS_PER_BU = { corn: 56, soybeans: 60, wheat: 60 } as const;

/** Offered when a farm adds one of these crops. The figure is the farm's to change. */
export const USUAL_LBS_PER_BU: Readonly<Record<string, number>> = {
  barley: 48,
  canola: 50,
  flax: 56,
  milo: 56,
  oats: 32,
  peas: 60,
  rye: 56,
  sorghum: 56,
};

/** `id` is what a record's `crop` holds: `corn`, `soybeans`, `wheat`, or the id of one of the farm's other crops. */
export type Crop = Pick<OtherCrop, 'id' | 'name' | 'standardLbsPerBu' | 'archived'>;

const STANDARD_CROPS: Crop[] = Object.entries(STANDARD_LBS_PER_BU).map(([id, standardLbsPerBu]) => ({
  id,
  name: id.charAt(0).toUpperCase() + id.slice(1),
  standardLbsPerBu,
  archived: false,
}));

export function standardCrop(name: string): Crop | undefined {
  const key = nameKeyOf(name);
  return STANDARD_CROPS.find(({ id }) => id === key || id === `${key}s`);
}

export async function findCrop(farm: FarmReader, idOrName: string): Promise<Crop | undefined> {
  const standard = STANDARD_CROPS.find(({ id }) => id === idOrName) ?? standardCrop(idOrName);
  if (standard) return standard;
  const other =
    (await farm.get('crops', idOrName)) ??
    (await first(farm, 'crops', { index: 'byName', key: [nameKeyOf(idOrName)] }));
  return other?.aliasOf ? findCrop(farm, other.aliasOf) : other;
}

export async function allCrops(farm: FarmReader): Promise<Crop[]> {
  return [...STANDARD_CROPS, ...(await itemsOf(farm, 'crops'))];
}

/** The crop's name as it reads inside a sentence. */
export async function cropWord(farm: FarmReader, crop: string): Promise<string> {
  return (await findCrop(farm, crop))?.name.toLowerCase() ?? 'another crop';
}
