/** Scores a supposed text against the recogniser's odds, so that what the farm knows can choose among readings. */
import { ALPHABET } from '../text/alphabet';
import type { Frames } from '../text/recognise';

/** What each digit is most often taken for: other digits, then letters and strokes. */
const MISREAD_AS = ['869', '74', '73', '859', '19', '63', '058', '12', '0369', '083'];
const LOOKS_LIKE = ['OoDQCUB@', 'Ili|!/[]()', 'Zz', '', 'A', 'Ss', 'Gb', 'T', 'B', 'gq'];
const LIKE_LETTERS = ['HMNW', 'DOQ', 'CG', 'IL', 'UVY'];

/** The odds that the recogniser, however sure it seems, made each kind of slip. */
const SLIP = {
  lookAlike: 0.3,
  likeLetter: 0.1,
  likeDigit: 2e-3,
  other: 2e-4,
  inkIsNothing: 1.5e-3,
  letterIsNothing: 0.03,
  letterIsLost: 0.01,
};

const NOTHING = '';
/** Stands for any mark between a date's parts. */
const STROKE = '/';
const SLASHED_ZERO = 'Ø';

function oddsOfSlip(printed: string, read: string): number {
  if (printed === SLASHED_ZERO) return read === '8' ? SLIP.lookAlike : oddsOfSlip('0', read);
  const isInk = /[a-z\d]/i.test(read);
  if (printed === NOTHING) return !isInk ? 1 : /\d/.test(read) ? SLIP.inkIsNothing : SLIP.letterIsNothing;
  if (printed === STROKE) return isInk ? (/[17IlV]/.test(read) ? 0.03 : SLIP.other) : read ? 1 : 0.2;
  if (read.toUpperCase() === printed) return 1;
  const digit = /\d/.test(printed) ? Number(printed) : undefined;
  if (read && digit !== undefined && LOOKS_LIKE[digit]!.includes(read)) return SLIP.lookAlike;
  if (/\d/.test(read) && LOOKS_LIKE[Number(read)]!.toUpperCase().includes(printed)) return SLIP.lookAlike;
  if (
    LIKE_LETTERS.some((letters) => read && letters.includes(printed) && letters.includes(read.toUpperCase()))
  )
    return SLIP.likeLetter;
  if (!isInk) return digit === undefined ? SLIP.letterIsLost : SLIP.other / 4;
  if (digit === undefined || !/\d/.test(read)) return SLIP.likeDigit;
  return MISREAD_AS[digit]!.includes(read) ? SLIP.likeDigit : SLIP.other;
}

const slipTables = new Map<string, Float32Array>();

function slipsOf(printed: string): Float32Array {
  if (!slipTables.has(printed)) {
    slipTables.set(
      printed,
      Float32Array.from(ALPHABET, (read) => oddsOfSlip(printed, read)),
    );
  }
  return slipTables.get(printed)!;
}

/** Each frame's classes that have any chance. The recogniser overstates its case, and the power tempers that. */
function likelyClasses({ odds }: Frames, frame: number): { at: number; odds: number }[] {
  const likely: { at: number; odds: number }[] = [];
  for (let at = 0; at < ALPHABET.length; at++) {
    const each = odds[frame * ALPHABET.length + at]!;
    if (each > 2e-4) likely.push({ at, odds: each ** 0.9 });
  }
  const total = likely.reduce((sum, each) => sum + each.odds, 0);
  return likely.map(({ at, odds: each }) => ({ at, odds: each / total }));
}

/** One look at one value. Its text must account for all the ink in its `own` part of the line, and may reach a little past. */
export class Print {
  private readonly frames: { classes: ReturnType<typeof likelyClasses>; isOwn: boolean }[] = [];
  private readonly columns = new Map<string, number[]>();
  private readonly scores = new Map<string, number>();

  /** With no `own` part, a text may be anywhere in the line. */
  constructor(
    frames: Frames,
    private readonly own?: { left: number; right: number; reach: number; hasSlashedZeros: boolean },
  ) {
    for (let frame = 0; frame < frames.best.length; frame++) {
      const x = frames.xAt(frame + 0.5);
      if (own && (x < own.left - own.reach || x > own.right + own.reach)) continue;
      const isOwn = !!own && x >= own.left && x <= own.right;
      this.frames.push({ classes: likelyClasses(frames, frame), isOwn });
    }
  }

  /** The chance, from 0 to 1, of capitals, digits and strokes. Other marks are passed over: 15.2 is "152". */
  oddsOf(text: string): number {
    if (!this.scores.has(text)) this.scores.set(text, this.bestPath(text));
    return this.scores.get(text)!;
  }

  private column(printed: string): number[] {
    if (!this.columns.has(printed)) {
      const slips = slipsOf(printed === '0' && this.own?.hasSlashedZeros ? SLASHED_ZERO : printed);
      this.columns.set(
        printed,
        this.frames.map(({ classes }) => classes.reduce((sum, { at, odds }) => sum + odds * slips[at]!, 0)),
      );
    }
    return this.columns.get(printed)!;
  }

  /** Connectionist temporal classification: even states are the gaps, and odd ones the characters. */
  private bestPath(text: string): number {
    const gap = this.column(NOTHING);
    const characters = [...text].map((char) => this.column(char));
    const last = 2 * text.length;
    const paths = new Float64Array(last + 1);
    paths[0] = 1;
    this.frames.forEach(({ isOwn }, frame) => {
      for (let state = last; state >= 0; state--) {
        const [stayed, stepped] = [paths[state]!, state > 0 ? paths[state - 1]! : 0];
        if (state % 2 === 0) {
          const isOutside = !isOwn && (state === 0 || state === last);
          paths[state] = Math.max(stayed, stepped) * (isOutside ? 1 : gap[frame]!);
          continue;
        }
        const at = state >> 1;
        const skipped = at > 0 && text[at] !== text[at - 1] ? paths[state - 2]! : 0;
        const here = characters[at]![frame]!;
        // A character that has begun may linger in this frame or not, and both ways count.
        paths[state] = Math.max(
          stayed * Math.min(1, here + Number(here > 0.05) * gap[frame]!),
          Math.max(stepped, skipped) * here,
        );
      }
    });
    return Math.max(paths[last]!, paths[last - 1] ?? 0);
  }
}
