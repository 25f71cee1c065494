/** The units that a file's weights come in, and where a file says which. */
import type { Cell } from '../files/sheet';
import { wordsOf } from './headings';

export const WEIGHT_UNITS = ['lb', 'kg', 'tonnes', 'tons', 'cwt'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type Unit = WeightUnit | 'bu';

const KILOGRAM_LBS = 1 / 0.45359237;

export const UNITS: Record<WeightUnit, { lbs: number; name: string }> = {
  lb: { lbs: 1, name: 'pounds' },
  kg: { lbs: KILOGRAM_LBS, name: 'kilograms' },
  tonnes: { lbs: 1000 * KILOGRAM_LBS, name: 'metric tonnes' },
  tons: { lbs: 2000, name: 'tons of 2,000 lb' },
  cwt: { lbs: 100, name: 'hundredweight' },
};

const SPELLINGS: Record<Unit, string> = {
  bu: 'bushels',
  lb: 'lbs',
  kg: 'kg kgs kilo kilos kilogram kilograms',
  tonnes: 'tonne tonnes metric mt t',
  tons: 'ton tons',
  cwt: 'cwt',
};

const UNIT_OF = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, words]) =>
    words.split(' ').map((word) => [word, unit as Unit] as const),
  ),
);

/** By itself, "MT" heads one buyer's moisture column. */
export function unitOfWord(word: string, words: string[]): Unit | undefined {
  return words.length === 1 && (word === 'mt' || word === 't') ? undefined : UNIT_OF.get(word);
}

export function unitInHeading(heading: Cell): Unit | undefined {
  const words = wordsOf(heading);
  return words.map((word) => unitOfWord(word, words)).find(Boolean);
}

/** A cell that holds nothing but a unit. */
export function unitInCell(cell: Cell): Unit | undefined {
  const words = wordsOf(cell);
  return words.every((word) => UNIT_OF.has(word)) ? UNIT_OF.get(words[0] ?? '') : undefined;
}

/** "36,000 kg" as its figure and its unit. */
export function splitUnit(cell: Cell): [figure: Cell, unit: Unit | undefined] {
  const [, figure, written] =
    (typeof cell === 'string' && /^(.{0,40}\d)[ /]*([a-z .]{1,14})$/i.exec(cell)) || [];
  const unit = written ? unitInCell(written) : undefined;
  return figure && unit ? [figure, unit] : [cell, undefined];
}

export function isMetric(unit: Unit | undefined): boolean {
  return unit === 'kg' || unit === 'tonnes';
}
