import type { Box } from '../photo';
import type { Size } from '../text/geometry';
import type { Line, PlacedWords } from '../text/placed-words';
import type { Glyph } from '../text/recognise';
import { middleAt } from '../text/strips';

/** Print with no space in it. */
export interface Word {
  text: string;
  left: number;
  right: number;
  y: number;
  height: number;
  /** From 0 to 1, as its weakest letter or digit. Text that was never a picture is 1. */
  sure: number;
  /** Counted from 0. */
  page: number;
  /** Where it is on its page. The lengths above are moved about to line rows and pages up, and this is not. */
  box: Box;
}

/** In widths of a digit, from one's middle to the next's. The recogniser both drops spaces and makes them up. */
const SURELY_APART = 1.85;
const SURELY_TOGETHER = 1.5;
/** As a part of the height of a line found in a picture. */
const NARROWEST_DIGIT = 0.4;
/** "P U R C H A S E" */
const SPACED_OUT = /^([A-Z] +){3,}[A-Z]$/;
/** Dots or dashes that lead the eye from a label to its figure, or rule a line. */
const LEADER = /([.\-_=*~])\1{2,}|(?:\. ){3,}\.?|\|/g;

function withoutLeaders(glyphs: Glyph[]): Glyph[] {
  const text = glyphs.map(({ char }) => char[0]).join('');
  const blanked = text.replace(LEADER, (leader) => ' '.repeat(leader.length));
  return glyphs.map((glyph, at) => (blanked[at] === text[at] ? glyph : { ...glyph, char: ' ' }));
}

/** The recogniser places characters coarsely, so their steps are averaged. A step of a line's height is a gap. */
function pitchOf({ strip, glyphs }: Line, isPicture: boolean): number {
  if (!isPicture) return (strip.right - strip.left) / glyphs.length;
  const steps = glyphs.slice(1).flatMap((glyph, at) => {
    const [before, step] = [glyphs[at]!, glyph.x - glyphs[at]!.x];
    return /\w\w/.test(before.char + glyph.char) && step < 0.8 * strip.height ? [step] : [];
  });
  const mean = steps.reduce((sum, step) => sum + step, 0) / steps.length;
  return Math.max(NARROWEST_DIGIT * strip.height, steps.length > 2 ? mean : 0);
}

function lettersSoFar(runs: Glyph[][]): string {
  return (runs.at(-1) ?? []).map(({ char }) => char).join('');
}

function runsOf(glyphs: Glyph[], pitch: number, isPicture: boolean): Glyph[][] {
  const isSpacedOut = SPACED_OUT.test(glyphs.map(({ char }) => char).join(''));
  const runs: Glyph[][] = [];
  let spaces = 0;
  for (const glyph of glyphs) {
    if (glyph.char.trim() === '') {
      spaces++;
      continue;
    }
    const last = runs.at(-1)?.at(-1);
    const pair = `${last?.char}${glyph.char}`;
    const step = (glyph.x - (last?.x ?? 0)) / pitch;
    let isApart = spaces > (isSpacedOut ? 1 : 0);
    if (isPicture && /^[\d.,/]{2}$/.test(pair) && step < SURELY_TOGETHER) isApart = false;
    if (isPicture && /\d/.test(pair) && step > SURELY_APART) isApart = true;
    // A space is often lost between a label and its number: "Contract453441".
    if (isPicture && /[\d$]/.test(glyph.char) && /[a-z]{3}[#:]?$/.test(lettersSoFar(runs))) isApart = true;
    if (!last || isApart) runs.push([glyph]);
    else runs.at(-1)!.push(glyph);
    spaces = 0;
  }
  return runs;
}

export function isPictured({ lines }: PlacedWords): boolean {
  return lines.some(({ glyphs }) => glyphs.some(({ sure }) => sure < 1));
}

export function wordsOf(line: Line, page: number, size: Size, isPicture: boolean): Word[] {
  const { strip, glyphs } = line;
  const pitch = pitchOf(line, isPicture);
  return runsOf(withoutLeaders(glyphs), pitch, isPicture).map((run) => {
    const [left, right] = [run[0]!.x - pitch / 2, run.at(-1)!.x + pitch / 2];
    const [y, height] = [middleAt(strip, (left + right) / 2), strip.height];
    const box = {
      x: left / size.width,
      y: (y - height / 2) / size.height,
      width: (right - left) / size.width,
      height: height / size.height,
    };
    const sure = Math.min(1, ...run.filter(({ char }) => /\w/.test(char)).map((glyph) => glyph.sure));
    return { text: run.map(({ char }) => char).join(''), left, right, y, height, sure, page, box };
  });
}

export function middleOf({ left, right }: Pick<Word, 'left' | 'right'>): number {
  return (left + right) / 2;
}

/** How far two spans overlap. Below zero, it is the gap between them. */
export function overlap(a: Pick<Word, 'left' | 'right'>, b: Pick<Word, 'left' | 'right'>): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

export function textOf(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(' ');
}

/** Words in a row, as one. */
export function joined(words: readonly Word[], between: string = ' '): Word {
  const [first, last] = [words[0]!, words.at(-1)!];
  return {
    ...first,
    text: words.map(({ text }) => text).join(between),
    right: last.right,
    sure: Math.min(...words.map(({ sure }) => sure)),
    box: { ...first.box, width: last.box.x + last.box.width - first.box.x },
  };
}

/** Neighbours that are no further apart than a space: a label, a name or a sentence. */
export function phrasesOf(words: readonly Word[]): Word[][] {
  const phrases: Word[][] = [];
  for (const word of words) {
    const last = phrases.at(-1)?.at(-1);
    // The detector may cut a name in two, and a picture's words are found a little narrow.
    const space = last && word.sure < 1 && !/\d/.test(last.text + word.text) ? 1.1 : 0.85;
    if (last && word.left - last.right < space * Math.min(word.height, last.height))
      phrases.at(-1)!.push(word);
    else phrases.push([word]);
  }
  return phrases;
}

/** In lower case with only letters, digits, # and %, since the recogniser is careless of spaces and stops. */
export function compact(text: string): string {
  return text.toLowerCase().replace(/[^a-z\d#%]/g, '');
}

export function commonest<T>(values: readonly T[]): T | undefined {
  const counts = new Map<T, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}
