import { STANDARD_LBS_PER_BU, USUAL_LBS_PER_BU } from '@grain/ledger';
import type { FarmHints } from '../reading';
import { settle, type Finding } from './finding';
import { textOf, type Line } from './line';
import type { Page } from './page';
import { lettersOf, slips, spell, type Spelling } from './spelling';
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
const QUALIFIER =
  'US|NO|YELLO[WNHM]?|YEL|YLW|Y|WHITE|HARD|SOFT|RE[DO]|WINTER|SPRING|DARK|NORTHERN|SHELLED|GRAIN|BULK|NON|GMO|ORGANIC|FEED|MALTING|DENT|FIELD|WET|DRY|HRW|SRW|HRS|GRADE';
const QUALIFIERS = new RegExp(`^(?:${QUALIFIER})+|(?:${QUALIFIER})+$`, 'g');
const LEADING_QUALIFIERS = new RegExp(`^(?:${QUALIFIER})+`);
const COMMON = Object.keys(STANDARD_LBS_PER_BU);

interface Name extends Spelling {
  crop: string;
}

function nameOf(crop: string, printed: string): Name {
  return { crop, ...spell(lettersOf(printed)) };
}

const USUAL_NAMES = Object.entries(NAMES).flatMap(([crop, list]) =>
  list.split(',').map((name) => nameOf(crop, name)),
);

export function lbsPerBushel(crop: string, hints: FarmHints): number | null {
  const own = hints.otherCrops?.find(({ name }) => name.toLowerCase() === crop);
  const known: Record<string, number> = { ...USUAL_LBS_PER_BU, ...STANDARD_LBS_PER_BU };
  return own?.lbsPerBu ?? known[crop] ?? null;
}

/** The crops that some words could name. `alone` if nothing but qualifiers stand with the name. */
function cropsIn(words: Words, names: Name[]): { crop: string; likeness: number; alone: boolean }[] {
  // In small print, rn closes up into m.
  const text = words.text.replace(/CO[MN](?![A-Z])/, 'CORN');
  const all = lettersOf(text);
  const parts = text.split(/[^A-Z]+/).map(spell);
  const bare = [all, all.replace(QUALIFIERS, ''), all.replace(LEADING_QUALIFIERS, '')].map(spell);
  const ends = Array.from({ length: Math.max(0, all.length - 1) }, (_, length) =>
    length > 3 && length < 12 ? [all.slice(-length), all.slice(0, length)].map(spell) : [],
  );
  return names.flatMap((name) => {
    const { crop, letters } = name;
    const among = (readings: Spelling[]): number =>
      readings.reduce((least, read) => Math.min(least, slips(read, name)), Infinity);
    const alone = among(bare);
    const count = Math.min(alone, among(parts), among(ends[letters.length] ?? []));
    if (
      count === Infinity ||
      (count > 0 && (letters.length < 4 || !(alone === count || COMMON.includes(crop))))
    )
      return [];
    return [{ crop, likeness: 1 - count / letters.length, alone: alone === count }];
  });
}

/** Whether words are a crop's name and nothing else, as "Yellow Corn" is and "Corn Belt Grain" is not. */
export function isCropName(words: Words): boolean {
  return cropsIn(words, USUAL_NAMES).some(({ alone, likeness }) => alone && likeness === 1);
}

/** Crops named on the ticket. `fits` says whether the printed bushels were figured at a crop's pounds, if that can be told. */
export function findCrop(
  page: Page,
  letterhead: readonly Line[],
  hints: FarmHints,
  fits: (crop: string) => boolean | null,
): Finding<string> | null {
  const names = [
    ...(hints.otherCrops ?? []).map(({ name }) => nameOf(name.toLowerCase(), name)),
    ...USUAL_NAMES,
  ];
  const candidates = page.words.flatMap((words) => {
    const inAddress =
      /\d{5}\W*$|^\W*\d{3,} /.test(textOf(words.line.glyphs)) && page.chance(words, 'crop') < 0.5;
    if (letterhead.includes(words.line) || inAddress || words.text.length > 40) return [];
    const [best] = cropsIn(words, names).sort(
      (a, b) => Number(b.alone) - Number(a.alone) || b.likeness - a.likeness,
    );
    if (!best) return [];
    // "US No. 2 Yellow Corn" is several tokens, of which the label takes only the first.
    const labelled = Math.max(
      ...page.words.filter(({ line }) => line === words.line).map((each) => page.chance(each, 'crop')),
    );
    const unlabelled =
      (best.alone ? (words.text.length > 2 ? 0.93 : 0.7) : words.line.glyphs.length > 32 ? 0.02 : 0.5) *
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
  // Of the three great crops, only corn is figured at 56 lb.
  return (
    settle(candidates.filter(({ chance }) => chance > 0.15)) ??
    (fits('corn') ? { value: 'corn', confidence: 0.6, places: [] } : null)
  );
}
