/** What tickets, contracts and books call each crop. */
import type { FarmReader } from '../kernel/farm-reader';
import { type Crop, findCrop } from './crops';
import { nameKeyOf } from './names';

/** Each crop's plain name, with its other spellings and trade codes. */
export const CROP_SPELLINGS: Readonly<Record<string, readonly string[]>> = {
  corn: ['maize', 'yc', 'ycorn', 'yelcorn', 'crn'],
  soybeans: [
    'soybean',
    'soyabeans',
    'soyabean',
    'soya',
    'soy',
    'soys',
    'beans',
    'bean',
    'sbeans',
    'sbean',
    'sbns',
    'soybns',
    'soybn',
    'ysb',
    'ysoy',
    'sb',
  ],
  wheat: [
    'wht',
    'hrw',
    'hrs',
    'hww',
    'hws',
    'srw',
    'sww',
    'sws',
    'hrww',
    'srww',
    'hrsw',
    'dns',
    'cwrs',
    'cpsr',
    'cwad',
    'cwrw',
    'durum',
  ],
  milo: ['sorghum', 'ygs'],
  oats: ['oat'],
  barley: [],
  rye: [],
  canola: [],
  flax: ['flaxseed'],
  peas: ['pea'],
  sunflowers: ['sunflower'],
  popcorn: [],
  lentils: [],
  rice: [],
  millet: [],
  buckwheat: [],
  'dry beans': ['pinto beans', 'navy beans', 'black beans', 'edible beans'],
};

/** Grades, classes and seasons. "Sweet corn" has a word that is not here, and is another crop. */
export const CROP_QUALIFIERS: readonly string[] =
  `us u no number grade yellow yel ylw y white dent field shelled
  grain feed malt malting hard soft dark northern red winter spring old new crop wet dry non gmo nongmo
  conventional commercial bulk`.split(/\s+/);

const CROP_OF = new Map([
  ...Object.entries(CROP_SPELLINGS).flatMap(([crop, others]) =>
    [crop, ...others].map((name) => [nameKeyOf(name), crop] as const),
  ),
  // A column of crops may hold only initials. On paper a letter or two say nothing, so these are not spellings.
  ...Object.entries({
    c: 'corn',
    cn: 'corn',
    s: 'soybeans',
    bn: 'soybeans',
    bns: 'soybeans',
    w: 'wheat',
    wh: 'wheat',
  }),
]);

/** The plain name of the crop that is written "#2 YC", "Yellow Soybeans" or "HRW 2026", as it would head a list. */
export function plainCropName(written: string): string | undefined {
  const words: string[] =
    written
      .toLowerCase()
      .replace('u.s.', 'us')
      .match(/\p{L}+/gu) ?? [];
  // "Dry beans" are not soybeans that are dry, so two words are tried before one.
  const pair = words
    .map((word, at) => CROP_OF.get(`${words[at - 1]}${word}`))
    .find((crop) => crop?.includes(' '));
  const crops = new Set(
    words.filter((word) => !CROP_QUALIFIERS.includes(word)).map((word) => CROP_OF.get(word)),
  );
  const crop = pair ?? (crops.size === 1 ? [...crops][0] : undefined);
  return crop && crop.charAt(0).toUpperCase() + crop.slice(1);
}

/** The farm's crop for a name on paper or in a file: one of that very name, or else the same crop by another. */
export async function matchCrop(farm: FarmReader, written: string): Promise<Crop | undefined> {
  const plain = plainCropName(written)?.toLowerCase();
  // A name of several words is a family, whose kinds the farm keeps apart: navy beans are not its pinto beans.
  const others = plain ? [plain, ...(plain.includes(' ') ? [] : (CROP_SPELLINGS[plain] ?? []))] : [];
  for (const name of [written, ...others]) {
    const crop = await findCrop(farm, name);
    if (crop) return crop;
  }
  return undefined;
}
