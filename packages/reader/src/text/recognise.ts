import { ALPHABET } from './alphabet';
import { clamp } from './geometry';
import { vector } from './models';
import { cut, type Picture, type View } from './picture';
import { middleAt, type Strip } from './strips';

export interface Glyph {
  char: string;
  /** Its middle, in the view. */
  x: number;
  /** From 0 to 1: that this character is here, and none was missed beside it. */
  sure: number;
}

/** One way of showing a line to the recogniser. Different looks make different mistakes. */
export interface Look {
  rows: number;
  /** Below 1, the line is squeezed, which is quicker. */
  stretch: number;
  /** How much of the paper above and below is shown, as a multiple of the strip's height. */
  room: number;
  /** A blur, which joins the dots of dot-matrix print. */
  taps: number[];
  /** The levels that paper and ink are stretched to. Small print out of focus reads best when it is left faint. */
  white: number;
  black: number;
  /** Its say among the looks. */
  trust: number;
}

/** In the order they are taken. The first is for every line, and the rest for those in doubt. */
export const LOOKS: Look[] = [
  {
    rows: 28,
    stretch: 1.08,
    room: 0.85,
    taps: [0, 0.27, 0.46, 0.27, 0],
    white: 0.8,
    black: -0.8,
    trust: 0.8,
  },
  {
    rows: 48,
    stretch: 0.85,
    room: 1.05,
    taps: [0.08, 0.26, 0.32, 0.26, 0.08],
    white: 0.4,
    black: -0.6,
    trust: 1.2,
  },
  { rows: 48, stretch: 1.15, room: 1.3, taps: [0, 0.2, 0.6, 0.2, 0], white: 0.2, black: -0.25, trust: 1 },
];

const WIDEST_PX = 2400;
/** In heights of the line, from the middle of its last character. */
const UNREAD_END = 0.85;
const CLASSES = ALPHABET.length;
const SPACE = ALPHABET.indexOf(' ');
const FAINT_SPACE = 0.06;

/** The classes that a ticket's rules take for the same character, so doubt between them is no doubt. */
const TWINS = ALPHABET.map((char) => {
  const family =
    ['0Oo', '1Iil|', '.,'].find((chars) => char && chars.includes(char)) ??
    char.toUpperCase() + char.toLowerCase();
  return [...new Set(family)].map((twin) => ALPHABET.indexOf(twin));
});
const DIGITS = [...'0123456789'].map((digit) => ALPHABET.indexOf(digit));

/** Connectionist temporal classification: a character is a run of frames of one class. */
export function decode(best: Uint8Array, odds: Float32Array, xAt: (frame: number) => number): Glyph[] {
  const glyphs: Glyph[] = [];
  const oddsOf = (frame: number, classes: number[]): number =>
    classes.reduce((sum, at) => sum + odds[frame * CLASSES + at]!, 0);
  const gaps: { after: number; doubt: number }[] = [];
  for (let frame = 0, end = 0; frame < best.length; frame = end) {
    const at = best[frame]!;
    while (best[end] === at) end++;
    let [sure, space] = [0, 0];
    for (let each = frame; each < end; each++) {
      space = Math.max(space, odds[each * CLASSES + SPACE]!);
      if (at > 0) sure = Math.max(sure, oddsOf(each, TWINS[at]!));
      else if (odds[each * CLASSES]! < 0.9) {
        const unseen = DIGITS.filter((digit) => digit !== best[each - 1] && digit !== best[each + 1]);
        gaps.push({ after: glyphs.length - 1, doubt: oddsOf(each, unseen) });
      }
    }
    if (at > 0) glyphs.push({ char: ALPHABET[at]!, x: xAt((frame + end) / 2), sure: Math.min(1, sure) });
    // The model was raised on Chinese, which has no spaces, and a slight wish for one is enough.
    else if (
      space > FAINT_SPACE &&
      /^[a-z]{2}$/i.test(ALPHABET[best[frame - 1] ?? 0]! + ALPHABET[best[end] ?? 0]!)
    ) {
      glyphs.push({ char: ' ', x: xAt((frame + end) / 2), sure: space });
    }
  }
  for (const { after, doubt } of gaps) {
    for (const glyph of [glyphs[after], glyphs[after + 1]])
      if (glyph) glyph.sure = Math.min(glyph.sure, 1 - doubt);
  }
  return glyphs;
}

/** The recogniser's answer for a line: for each step along it, the odds of each class and the best of them. */
export interface Frames {
  best: Uint8Array;
  odds: Float32Array;
  xAt: (frame: number) => number;
}

export async function framesOf(picture: Picture, view: View, strip: Strip, look: Look): Promise<Frames> {
  const height = strip.height * look.room;
  const [left, right] = [strip.left - 0.15 * height, strip.right + 0.15 * height];
  const columns = clamp(
    Math.round((((right - left) / height) * look.rows * look.stretch) / 8) * 8,
    16,
    WIDEST_PX,
  );
  const band = { left, right, height, middleAt: (x: number): number => middleAt(strip, x) };
  const line = await cut(picture, view, band, { width: columns, height: look.rows });
  const [taps, white, black] = [vector(look.taps), vector([look.white]), vector([look.black])];
  const { best, odds } = await picture.run('recognise', { line, taps, white, black });
  const xAt = (frame: number): number => left + (frame / best.data.length) * (right - left);
  return { best: best.data, odds: odds.data, xAt };
}

export async function recognise(picture: Picture, view: View, strip: Strip, look: Look): Promise<Glyph[]> {
  const { best, odds, xAt } = await framesOf(picture, view, strip, look);
  const glyphs = decode(best, odds, xAt);
  // The model sometimes gives up before the end of a line, and is sure of what it did read.
  const last = glyphs.at(-1);
  if (last && strip.right - last.x > UNREAD_END * strip.height) {
    for (const glyph of glyphs.slice(-2)) glyph.sure = Math.min(glyph.sure, 0.8);
  }
  return glyphs;
}
