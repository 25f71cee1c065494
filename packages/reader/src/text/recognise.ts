import { ALPHABET } from './alphabet';
import { clamp } from './geometry';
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
  /** From 0 to 1. A blur joins the dots of dot-matrix print. */
  blur: number;
  /** Its say among the looks. */
  trust: number;
}

/** In the order they are taken. The first is for every line, and the rest for those in doubt. */
export const LOOKS: Look[] = [
  { rows: 32, stretch: 1, room: 0.9, blur: 0.8, trust: 0.8 },
  { rows: 48, stretch: 0.9, room: 1, blur: 1, trust: 1.2 },
  { rows: 48, stretch: 1.1, room: 0.85, blur: 0.3, trust: 1 },
];

const WIDEST_PX = 2400;
const CLASSES = ALPHABET.length;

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
    let sure = 0;
    for (let each = frame; each < end; each++) {
      if (at > 0) sure = Math.max(sure, oddsOf(each, TWINS[at]!));
      else if (odds[each * CLASSES]! < 0.9) {
        const unseen = DIGITS.filter((digit) => digit !== best[each - 1] && digit !== best[each + 1]);
        gaps.push({ after: glyphs.length - 1, doubt: oddsOf(each, unseen) });
      }
    }
    if (at > 0) glyphs.push({ char: ALPHABET[at]!, x: xAt((frame + end) / 2), sure: Math.min(1, sure) });
  }
  for (const { after, doubt } of gaps) {
    for (const glyph of [glyphs[after], glyphs[after + 1]])
      if (glyph) glyph.sure = Math.min(glyph.sure, 1 - doubt);
  }
  return glyphs;
}

export async function recognise(picture: Picture, view: View, strip: Strip, look: Look): Promise<Glyph[]> {
  const height = strip.height * look.room;
  const [left, right] = [strip.left - 0.15 * height, strip.right + 0.15 * height];
  const columns = clamp(
    Math.round((((right - left) / height) * look.rows * look.stretch) / 8) * 8,
    16,
    WIDEST_PX,
  );
  const band = { left, right, height, middleAt: (x: number): number => middleAt(strip, x) };
  const line = await cut(picture, view, band, { width: columns, height: look.rows });
  const taps = [look.blur / 3, 1 - (2 * look.blur) / 3, look.blur / 3];
  const blur = { data: Float32Array.from(taps.flatMap((a) => taps.map((b) => a * b))), dims: [1, 1, 3, 3] };
  const { best, odds } = await picture.run('recognise', { line, blur });
  return decode(best.data, odds.data, (frame) => left + (frame / best.data.length) * (right - left));
}
