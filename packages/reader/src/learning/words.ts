import { FORM_LIMITS } from '@grain/ledger';
import { distance } from 'fastest-levenshtein';
import type { Glyph } from '../text/recognise';

/** A stretch of a line: digits with the marks between them, or letters with the spaces between them. */
export interface Run {
  isFigure: boolean;
  glyphs: Glyph[];
  /** Its digits, or its letters in capitals. */
  text: string;
}

/** Pounds misread as 1b are no part of the weight before them. */
const RUN =
  /[1I|]b|\d(?:[.,:/-]?[OCIl]{0,2}\d)*(?:[.,]?O+(?![A-Z]))?|(?:[A-Z]|(?<=[A-Z])\d(?=[A-Z]{2}))(?:[ .&'/-]{0,3}(?:[A-Z]|(?<=[A-Z])\d(?=[A-Z]{2})))*/gi;
/** The recogniser drops most spaces. A step this many times the line's mean one had a space in it. */
const SPACE_STEPS = 1.65;

export function textOf(glyphs: readonly Glyph[]): string {
  return glyphs.map(({ char }) => char).join('');
}

/** A number's digits, without the zeros that pad it. */
export function significant(number: string): string {
  return number.replace(/\D/g, '').replace(/^0+/, '');
}

export function lettersOf(text: string): string {
  return text
    .toUpperCase()
    .replace(/0/g, 'O')
    .replace(/[^A-Z]/g, '');
}

/** The line with a space put back wherever two digits stand apart. */
function spaced(glyphs: readonly Glyph[]): Glyph[] {
  const steps = glyphs.slice(1).map((glyph, at) => glyph.x - glyphs[at]!.x);
  const usual = steps.reduce((sum, step) => sum + step, 0) / steps.length;
  return glyphs.flatMap((glyph, at) => {
    const isApart =
      at > 0 && steps[at - 1]! > SPACE_STEPS * usual && /\d\d/.test(glyphs[at - 1]!.char + glyph.char);
    return isApart ? [{ char: ' ', x: glyph.x - usual, sure: 1 }, glyph] : [glyph];
  });
}

export function runsOf(line: readonly Glyph[]): Run[] {
  const glyphs = spaced(line);
  const text = textOf(glyphs);
  return [...text.matchAll(RUN)].map(({ 0: found, index }) => {
    const isFigure = /^\d(?!b)/i.test(found);
    const digits = found.replace(/[OC]/gi, '0').replace(/[Il]/gi, '1').replace(/\D/g, '');
    return {
      isFigure,
      glyphs: glyphs.slice(index, index + found.length),
      text: isFigure ? digits : lettersOf(found),
    };
  });
}

/**
 * A figure without its unit, where that was misread as digits: lb as 1 or 16, and % as anything.
 * `decimals` is how many it has, so that whatever follows them is no part of it.
 */
export function withoutUnit<Figure extends Run>(run: Figure, decimals: number | 'weight'): Figure {
  const unit =
    decimals === 'weight'
      ? /(?<=^\d{3,5}0)7?1(?:[68]5?)?$/.exec(run.text)
      : decimals > 0 && new RegExp(`(?<=^\\d{1,2}[.,]\\d{${decimals}})\\d+$`).exec(textOf(run.glyphs));
  if (!unit) return run;
  const kept = -unit[0].length;
  return { ...run, text: run.text.slice(0, kept), glyphs: run.glyphs.slice(0, kept) };
}

/** A figure misread as letters, and one that is spelled out. */
const LOOKS_LIKE_FIGURE = /[\dOILSBZ]+[.,][\dOILSBZ]+(?![A-Z])|\b[OILSBZ]{3,}\b/g;
const NUMBER_WORDS =
  /(?:THIR|FOU?R|FIF|SIX|SEVEN|EIGH|NINE|TWEN)(?:TEEN|TY)|ONE|TWO|THREE|FOUR|FIVE|SIX|SEVEN|(?<![WHN]|FR)EIGHT|NINE|TEN|ELEVEN|TWELVE|HUNDRED|THOUSAND/g;

/** The letters that a form may keep of some words: none that could give away a price. */
export function keptOf(words: string): string {
  const letters = lettersOf(words.toUpperCase().replace(LOOKS_LIKE_FIGURE, ''));
  return letters.replace(NUMBER_WORDS, '').slice(0, FORM_LIMITS.letters);
}

export function wordsOf(runs: readonly Run[]): string {
  const worded = runs.filter((run) => !run.isFigure && run.text.length > 1);
  return keptOf(worded.map(({ glyphs }) => textOf(glyphs)).join(' '));
}

/** From 0 to 1. */
export function likeness(a: string, b: string): number {
  return 1 - distance(a, b) / Math.max(1, a.length, b.length);
}
