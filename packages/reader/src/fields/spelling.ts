import { distance } from 'fastest-levenshtein';

const LOOK_ALIKES: Record<string, string> = {
  G: 'C',
  H: 'N',
  M: 'N',
  W: 'N',
  D: 'O',
  Q: 'O',
  L: 'I',
  V: 'U',
  Y: 'U',
  X: 'K',
};

/** A spelling made ready for loose comparison. */
export interface Spelling {
  letters: string;
  /** With the letters that worn print confuses made one. */
  shape: string;
  /** One bit for each letter of the shape, to rule most pairs out at once. */
  bits: number;
}

export function lettersOf(text: string): string {
  return text.toUpperCase().replace(/[^A-Z]/g, '');
}

export function spell(letters: string): Spelling {
  const shape = letters.replace(/[GHMWDQLVY]/g, (letter) => LOOK_ALIKES[letter]!);
  let bits = 0;
  for (let at = 0; at < shape.length; at++) bits |= 1 << (shape.charCodeAt(at) - 65);
  return { letters, shape, bits };
}

/** How many letters of a word this long may be wrong. */
function slack(length: number): number {
  return length < 5 ? 0 : length < 9 ? 1 : length < 14 ? 2 : 3;
}

function hasMoreBits(bits: number, than: number): boolean {
  for (let count = 0; count < than; count++) bits &= bits - 1;
  return bits !== 0;
}

/** Slips between what was read and a known word: a look-alike letter is half of one. Infinity if they are too many. */
export function slips(read: Spelling, known: Spelling): number {
  const allowed = slack(known.letters.length);
  if (Math.abs(read.letters.length - known.letters.length) > allowed) return Infinity;
  if (hasMoreBits(known.bits & ~read.bits, allowed)) return Infinity;
  if (read.letters === known.letters) return 0;
  if (known.letters.length < 3) return Infinity;
  const total = (distance(read.shape, known.shape) + distance(read.letters, known.letters)) / 2;
  return total <= allowed + 0.5 ? total : Infinity;
}
