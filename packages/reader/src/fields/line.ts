import type { Glyph } from '../text/recognise';

export type { Line } from '../text/placed-words';

export function textOf(glyphs: readonly Glyph[]): string {
  return glyphs.map((glyph) => glyph.char).join('');
}

/** A run of characters is as sure as its weakest letter or digit. */
export function sureOf(glyphs: readonly Glyph[]): number {
  return glyphs.reduce((least, { char, sure }) => (/\w/.test(char) ? Math.min(least, sure) : least), 1);
}
