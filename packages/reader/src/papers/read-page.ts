import { sureOf, textOf } from '../fields/line';
import type { Corners } from '../photo';
import { layOut } from '../read-picture';
import type { Picture, View } from '../text/picture';
import type { Line, PlacedWords } from '../text/placed-words';
import { type Glyph, type Look, LOOKS, recognise } from '../text/recognise';
import { Sheet } from '../text/sheet';
import { middleAt, type Strip } from '../text/strips';
import { standUpright } from '../text/upright';

/** Enough for the small type of a whole page. */
const PAGE_PIXELS = 1_000_000;
const CLEAR = 0.9;
/** In heights of the line: how long a line of prose is, and how much of it is read at once. */
const PROSE = 25;
const PIECE = 9;
const LETTERHEAD_LINES = 4;
const NUMBERED_CLAUSE = /^\d{1,2}\. ?[a-z]/i;
/** A long line is found too tall for its type, and its letters run together unless it is stretched. */
const WIDE: Look = { ...LOOKS[0]!, rows: 32, stretch: 1.35 };

function isProse({ left, right, height }: Strip): boolean {
  return right - left > PROSE * height;
}

/**
 * The recogniser drops letters from a long line, so prose is read in pieces, each from the last space of the one before.
 * Legal clauses are the slowest print on a contract and hold none of its terms, so they are left at their first piece.
 */
async function readProse(picture: Picture, view: View, strip: Strip): Promise<Line[]> {
  const glyphs: Glyph[] = [];
  for (let left = strip.left; left < strip.right;) {
    const right = Math.min(strip.right, left + PIECE * strip.height);
    const spine = [left, (left + right) / 2, right].map((x) => middleAt(strip, x));
    const piece = await recognise(picture, view, { ...strip, left, right, spine }, WIDE);
    if (glyphs.length === 0 && NUMBERED_CLAUSE.test(textOf(piece))) return [];
    const space = piece.findLast(({ char, x }) => char === ' ' && x > (left + right) / 2);
    left = right < strip.right && space ? space.x : right;
    glyphs.push(...piece.filter(({ x }) => x <= left || left === right));
  }
  return [{ strip, glyphs }];
}

/** A photographed page's print, stood upright. */
export interface ReadPage extends PlacedWords {
  /** `straighten(photo, corners, 0)` gives the upright page that a doubt's box is on. */
  corners: Corners;
}

export async function readPage(picture: Picture): Promise<ReadPage> {
  const { layout } = await layOut(picture, undefined, PAGE_PIXELS);
  const sheet = await standUpright(new Sheet(picture, layout));
  const short = sheet.strips.filter((strip) => !isProse(strip));
  await sheet.lookAt(short.filter((strip) => sheet.looksAt(strip) === 0));
  // A second look costs three times the first, so it goes only to the letterhead and to unclear digits.
  const digitsOf = (strip: Strip): Glyph[] => sheet.glyphsOf(strip).filter(({ char }) => /\d/.test(char));
  await sheet.lookAt(short.filter((strip, at) => at < LETTERHEAD_LINES || sureOf(digitsOf(strip)) < CLEAR));

  const lines = sheet.lines.filter(({ strip }) => !isProse(strip));
  for (const strip of sheet.strips.filter(isProse))
    lines.push(...(await readProse(picture, sheet.view, strip)));
  const { width, height, corners } = sheet.view;
  return { width, height, corners, lines: lines.sort((a, b) => a.strip.spine[0]! - b.strip.spine[0]!) };
}
