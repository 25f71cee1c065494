import type { Size } from './geometry';
import type { Glyph } from './recognise';
import type { Strip } from './strips';

/** A run of print with no wide gap in it, such as a label or a table's cell. */
export interface Line {
  strip: Strip;
  glyphs: Glyph[];
}

/**
 * An upright page of print, whether it came from a photo, a PDF or pasted text. Plain data, in any one
 * unit of length, with y running down.
 */
export interface PlacedWords extends Size {
  /** From the top. */
  lines: Line[];
}

/** Text whose letters are certain, as in a PDF. `y` is its middle. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  y: number;
  height: number;
}

const [PITCH, HEIGHT, LEADING] = [10, 20, 26];
const TAB_STOP = 8;

export function placeRuns(runs: readonly TextRun[], { width, height }: Size): PlacedWords {
  const lines = runs
    .filter(({ text }) => text.trim() !== '')
    .sort((a, b) => a.y - b.y)
    .map(({ text, left, right, y, height: rows }) => {
      const chars = [...text];
      const pitch = (right - left) / chars.length;
      const glyphs = chars.map((char, at) => ({ char, x: left + (at + 0.5) * pitch, sure: 1 }));
      return { strip: { left, right, height: rows, spine: [y, y] }, glyphs };
    });
  return { width, height, lines };
}

/** Pasted text, as if typed in a fixed-width font. A tab or two spaces start a new line of print. */
export function placeText(text: string): PlacedWords {
  const rows = text.split(/\r?\n/).map((row) => {
    const toNextStop = (before: string, cell: string): string =>
      before.padEnd(TAB_STOP * Math.ceil((before.length + 2) / TAB_STOP)) + cell;
    return row.split('\t').reduce(toNextStop);
  });
  const runs = rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: run, index }) => ({
      text: run,
      left: index * PITCH,
      right: (index + run.length) * PITCH,
      y: (rowIndex + 0.5) * LEADING,
      height: HEIGHT,
    })),
  );
  const columns = rows.reduce((most, row) => Math.max(most, row.length), 0);
  return placeRuns(runs, { width: columns * PITCH, height: rows.length * LEADING });
}
