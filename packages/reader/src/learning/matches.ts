/** Where on a page a saved value may be printed. */
import { distance } from 'fastest-levenshtein';
import { spell } from '../fields/spelling';
import type { FarmHints } from '../reading';
import type { Line } from '../text/placed-words';
import type { Glyph } from '../text/recognise';
import { middleAt, type Strip } from '../text/strips';
import { CODE_LETTERS, cropNames } from './crop-name';
import { DATE_PATTERNS, spellDay } from './days';
import type { Place, Span } from './memory';
import { spanOf } from './paper';
import {
  keptOf,
  lettersOf,
  likeness,
  runsOf,
  significant,
  textOf,
  withoutUnit,
  wordsOf,
  type Run,
} from './words';

export interface PlacedRun extends Run {
  strip: Strip;
  span: Span;
}

export interface Match extends Pick<Place, 'decimals' | 'datePattern' | 'label'> {
  span: Span;
  /** By how many characters the print differs from the value. Fractions rank matches that are otherwise alike. */
  slips: number;
  /** Every character was read clearly, so a slip is more likely another value than a misreading. */
  isClear?: boolean;
  /** It is the value, but for zeros that were read as eights. */
  hasSlashedZero?: boolean;
}

const CLEAR = 0.97;

/** `lost` characters were not read, and may lie at either end. */
function spanOver(glyphs: readonly Glyph[], strip: Strip, lost: number = 0): Span {
  const reach = (0.3 + 0.5 * Math.max(0, lost)) * strip.height;
  const [left, right] = [glyphs[0]!.x - reach, glyphs.at(-1)!.x + reach];
  return { left, right, y: middleAt(strip, (left + right) / 2), height: strip.height };
}

export function placedRuns(lines: readonly Line[]): PlacedRun[] {
  return lines.flatMap(({ strip, glyphs }) =>
    runsOf(glyphs).map((run) => ({ ...run, strip, span: spanOver(run.glyphs, strip) })),
  );
}

function matchOf(glyphs: readonly Glyph[], strip: Strip, read: string, wanted: string): Match {
  const span = spanOver(glyphs, strip, wanted.length - read.length);
  const isSlashed =
    read !== wanted && wanted.length > 3 && new RegExp(`^${wanted.replace(/0/g, '[08]')}$`).test(read);
  if (isSlashed) return { span, slips: 0.1 * distance(read, wanted), hasSlashedZero: true };
  const isClear = read.length === wanted.length && glyphs.every(({ sure }) => sure >= CLEAR);
  return { span, slips: distance(read, wanted), isClear };
}

export function serialMatches(figures: readonly PlacedRun[], serial: string): Match[] {
  return figures.map(({ glyphs, strip, text }) =>
    matchOf(glyphs, strip, significant(text), significant(serial)),
  );
}

export function figureMatches(
  figures: readonly PlacedRun[],
  value: number,
  allowedDecimals: number[],
  isWeight: boolean,
): Match[] {
  return allowedDecimals.flatMap((decimals) => {
    const digits = Number(`${value}e${decimals}`);
    if (!Number.isInteger(digits)) return [];
    const wanted = String(digits).padStart(Math.max(0, decimals) + 1, '0');
    return figures.map((whole) => {
      const { glyphs, text, strip } = withoutUnit(whole, isWeight ? 'weight' : decimals);
      const match = matchOf(glyphs, strip, text, wanted);
      const printedDecimals = /[.,](\d{1,2})$/.exec(textOf(glyphs))?.[1]?.length ?? 0;
      const pointLost = decimals >= 0 && printedDecimals !== decimals ? 0.4 : 0;
      // A whole number that equals a grade is more likely a count or a code, and 2.5 is not the start of 2.58.
      const isOdd = (decimals === 0 && value < 100) || (!isWeight && text !== whole.text);
      return { ...match, decimals, slips: match.slips + Math.max(pointLost, isOdd ? 0.3 : 0) };
    });
  });
}

/** Each run of `count` letters and digits in a line. */
function stretchesOf(glyphs: readonly Glyph[], count: number): Glyph[][] {
  const ink = glyphs.filter(({ char }) => /[a-z\d]/i.test(char));
  return ink.slice(0, Math.max(0, ink.length - count + 1)).map((_, at) => ink.slice(at, at + count));
}

function fewestSlips<Found extends { slips: number }>(found: Found[]): Found[] {
  return found.sort((a, b) => a.slips - b.slips).slice(0, 1);
}

export function dateMatches(lines: readonly Line[], day: string): Match[] {
  const plain = (text: string): string =>
    text.toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1').replace(/\//g, '');
  const spellings = DATE_PATTERNS.flatMap((datePattern) =>
    spellDay(day, datePattern).map((spelled) => ({ datePattern, wanted: plain(spelled) })),
  );
  const withDigits = lines.filter(({ glyphs }) => /\d.*\d.*\d/.test(textOf(glyphs)));
  return withDigits.flatMap(({ strip, glyphs }) =>
    fewestSlips(
      spellings.flatMap(({ datePattern, wanted }) =>
        stretchesOf(glyphs, wanted.length).map((found) => {
          const match = matchOf(found, strip, plain(textOf(found)), wanted);
          const hasStrokes = glyphs.indexOf(found.at(-1)!) - glyphs.indexOf(found[0]!) >= wanted.length;
          const isMereNumber = !hasStrokes && !datePattern.includes('MMM');
          // 10/21/20 is also the start of 10/21/2020, so the longer wins a tie.
          const shortness = (8 - Math.min(8, wanted.length)) / 10;
          return { ...match, datePattern, slips: match.slips + Number(isMereNumber) + shortness };
        }),
      ),
    ),
  );
}

/** Each line, by how unlike the buyer's name it is. A name set on two lines is known by its first. */
export function letterheadMatches(lines: readonly Line[], buyer: string): Match[] {
  const name = spell(keptOf(buyer)).shape;
  return lines.flatMap(({ strip, glyphs }) => {
    const [span, words] = [spanOf(strip), wordsOf(runsOf(glyphs))];
    const { shape } = spell(words);
    const asStart = shape.length >= 8 ? 0.9 * likeness(shape, name.slice(0, shape.length)) : 0;
    const unlike = 1 - Math.max(likeness(shape, name), asStart);
    return words.length < 3
      ? []
      : [{ span, label: { ...span, words }, slips: 5 * unlike - strip.height / 1e4 }];
  });
}

/** The crop that each run of words names. A code must be a word by itself, and a long name may have a letter misread. */
interface CropMatch extends Match {
  crop: string;
  /** More letters follow it, as in Corning and Wheaton, or where a space was lost. */
  runsOn: boolean;
}

export function cropMatches(runs: readonly PlacedRun[], hints: FarmHints): CropMatch[] {
  return runs
    .filter(({ isFigure }) => !isFigure)
    .flatMap(({ glyphs, strip, text }) => {
      const words = textOf(glyphs).toUpperCase().split(/\W/);
      const names = cropNames(hints).filter(
        ({ letters }) => letters.length > CODE_LETTERS || words.includes(letters),
      );
      const found = names.flatMap(({ crop, letters }) =>
        stretchesOf(glyphs, letters.length).flatMap((stretch) => {
          const read = lettersOf(textOf(stretch));
          const isAlone = text.length <= letters.length + 2;
          const slips = isAlone ? distance(spell(read).shape, spell(letters).shape) : distance(read, letters);
          if (slips > Number(letters.length > 4)) return [];
          const span = spanOver(stretch, strip);
          // A crop in a long line is more likely part of a name or an address.
          const rank = slips / 2 + (text.length > 30 ? 0.4 : 0) - letters.length / 100;
          const runsOn = /^[a-z]{2}/i.test(textOf(glyphs.slice(glyphs.indexOf(stretch.at(-1)!) + 1)));
          return [{ crop, span, label: { ...span, words: letters }, slips: rank, runsOn }];
        }),
      );
      return fewestSlips(found);
    });
}
