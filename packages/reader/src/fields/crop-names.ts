import { CROP_QUALIFIERS, CROP_SPELLINGS, STANDARD_LBS_PER_BU, USUAL_LBS_PER_BU } from '@grain/ledger';
import type { FarmHints } from '../reading';
import { lettersOf, slips, spell, type Spelling } from './spelling';

/** With the ways in which YELLOW and RED are misread, and the classes that stand before WHEAT. Longest first. */
const QUALIFIER = ['YELLO[WNHM]?', 'RE[DO]', 'HRW', 'SRW', 'HRS', 'ORGANIC', 'MILLING', 'CANADA']
  .concat(CROP_QUALIFIERS.map(lettersOf).sort((a, b) => b.length - a.length))
  .join('|');
const QUALIFIERS = new RegExp(`^(?:${QUALIFIER})+|(?:${QUALIFIER})+$`, 'g');
const LEADING_QUALIFIERS = new RegExp(`^(?:${QUALIFIER})+`);
const COMMON = Object.keys(STANDARD_LBS_PER_BU);

interface Name extends Spelling {
  crop: string;
}

function nameOf(crop: string, printed: string): Name {
  return { crop, ...spell(lettersOf(printed)) };
}

const USUAL_NAMES = Object.entries(CROP_SPELLINGS).flatMap(([crop, others]) =>
  [crop, ...others].map((name) => nameOf(crop, name)),
);

export function lbsPerBushel(crop: string, hints: FarmHints): number | null {
  const own = hints.otherCrops?.find(({ name }) => name.toLowerCase() === crop);
  const known: Record<string, number> = { ...USUAL_LBS_PER_BU, ...STANDARD_LBS_PER_BU };
  return own?.lbsPerBu ?? known[crop] ?? null;
}

interface Named {
  crop: string;
  likeness: number;
  /** Nothing but qualifiers stand with the name, as in "Yellow Corn" and not in "Corn Belt Grain". */
  alone: boolean;
}

function cropsIn(printed: string, names: Name[]): Named[] {
  // In small print, rn closes up into m. No other word of four letters follows YELLOW, and there is no rice in a price.
  const text = printed
    .replace(/CO[MN](?![A-Z])|(?<=YELLOW ?)(C[A-Z]RN|CO[A-Z]N)/, 'CORN')
    .replace('PRICE', '');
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

/** The crop that some upper-case words most likely name. */
export function cropNamed(printed: string, { otherCrops = [] }: FarmHints = {}): Named | undefined {
  const names = [...otherCrops.map(({ name }) => nameOf(name.toLowerCase(), name)), ...USUAL_NAMES];
  const isWhole = ({ crop }: Named): number => Number(lettersOf(crop) === lettersOf(printed));
  const found = printed.length > 40 ? [] : cropsIn(printed, names);
  return found.sort(
    (a, b) => Number(b.alone) - Number(a.alone) || b.likeness - a.likeness || isWhole(b) - isWhole(a),
  )[0];
}
