import { STANDARD_LBS_PER_BU, USUAL_LBS_PER_BU } from '@grain/ledger';
import type { FarmHints } from '../reading';
import { settle, type Finding } from './finding';
import type { Line } from './line';
import type { Page } from './page';
import { lettersOf, slips, spell } from './spelling';
import type { Words } from './tokens';

const NAMES: Record<string, string> = {
  corn: 'CORN, MAIZE, YC, YCORN, YELCORN, CRN',
  soybeans: 'SOYBEANS, SOYBEAN, SOYABEANS, BEANS, SOY, SOYS, YSB, SB, SBNS',
  wheat: 'WHEAT, WHT, HRW, SRW, HRS, SWW, HWW, DNS, CWRS, HRWW, SRWW, HRSW, DURUM',
  milo: 'MILO',
  sorghum: 'SORGHUM',
  oats: 'OATS',
  barley: 'BARLEY',
  rye: 'RYE',
  canola: 'CANOLA',
  flax: 'FLAX, FLAXSEED',
  peas: 'PEAS',
  sunflowers: 'SUNFLOWERS, SUNFLOWER',
  popcorn: 'POPCORN',
  lentils: 'LENTILS',
  rice: 'RICE',
  millet: 'MILLET',
  buckwheat: 'BUCKWHEAT',
  'dry beans': 'DRY BEANS, PINTO BEANS, NAVY BEANS, BLACK BEANS, EDIBLE BEANS',
};
const QUALIFIERS =
  /^(?:US|NO|YELLO[WNHM]|YEL|YLW|Y|WHITE|HARD|SOFT|RED|WINTER|SPRING|DARK|NORTHERN|SHELLED|GRAIN|BULK|NON|GMO|ORGANIC|FEED|MALTING|DENT|FIELD|WET|DRY|HRW|SRW|HRS|GRADE)+/;

export function lbsPerBushel(crop: string, hints: FarmHints): number | null {
  const own = hints.otherCrops?.find(({ name }) => name.toLowerCase() === crop);
  const known: Record<string, number> = { ...USUAL_LBS_PER_BU, ...STANDARD_LBS_PER_BU };
  return own?.lbsPerBu ?? known[crop] ?? null;
}

/** The crops that some words could name. `alone` if nothing but qualifiers stand with the name. */
function cropsIn(
  words: Words,
  names: [crop: string, letters: string][],
): { crop: string; likeness: number; alone: boolean }[] {
  const all = lettersOf(words.text);
  const parts = words.text.split(/[^A-Z]+/);
  const bare = [all, all.replace(QUALIFIERS, '')];
  return names.flatMap(([crop, letters]) => {
    const name = spell(letters);
    const among = (readings: string[]): number =>
      Math.min(...readings.map((read) => slips(spell(read), name)));
    const alone = among(bare);
    const ending = letters.length > 3 && all.length > letters.length + 2 ? [all.slice(-letters.length)] : [];
    const count = Math.min(alone, among([...parts, ...ending]));
    if (count === Infinity || (letters.length < 4 && count > 0)) return [];
    return [{ crop, likeness: 1 - count / letters.length, alone: alone === count }];
  });
}

/** Crops named on the ticket. `fits` says whether the printed bushels were figured at a crop's pounds, if that can be told. */
export function findCrop(
  page: Page,
  letterhead: readonly Line[],
  hints: FarmHints,
  fits: (crop: string) => boolean | null,
): Finding<string> | null {
  const names = [
    ...(hints.otherCrops ?? []).map(({ name }): [string, string] => [name.toLowerCase(), lettersOf(name)]),
    ...Object.entries(NAMES).flatMap(([crop, list]) =>
      list.split(',').map((name): [string, string] => [crop, lettersOf(name)]),
    ),
  ];
  const candidates = page.words.flatMap((words) => {
    if (letterhead.includes(words.line) || words.text.length > 40) return [];
    const [best] = cropsIn(words, names).sort(
      (a, b) => Number(b.alone) - Number(a.alone) || b.likeness - a.likeness,
    );
    if (!best) return [];
    const labelled = page.chance(words, 'crop');
    const unlabelled =
      (best.alone ? (words.text.length > 2 ? 0.92 : 0.5) : 0.55) *
      (1 - 0.9 * page.chance(words, 'person', 'buyer'));
    const chance = (1 - (1 - labelled) * (1 - unlabelled)) * best.likeness ** 0.5;
    const fit = fits(best.crop);
    return [
      {
        value: best.crop,
        chance: fit === null ? chance : fit ? 1 - (1 - chance) / 3 : chance * 0.6,
        sure: 0.99,
        place: words,
      },
    ];
  });
  return settle(candidates);
}
