import { LOOKS, type Glyph } from '../text/recognise';
import { likeliest, type Option } from './choice';
import type { Spot } from './locate';
import { overlap, type Place, type Span } from './memory';
import type { Paper, Seen } from './paper';
import { Print } from './print';
import { runsOf, significant, withoutUnit } from './words';

/** The odds that one look is no guide at all. */
const BAD_LOOK = 1e-5;
/** The same, for a look that found fewer digits than another. The recogniser loses far more than it invents. */
const CUT_SHORT = 0.05;
/** Looks at one photo share its flaws, so several that agree are less than that many proofs. */
const SHARED = 0.45;
const DIGITS = [...'0123456789'];

function oneSlipFrom(digits: string): string[] {
  return [...digits, ''].flatMap((_, at) => {
    const [before, from, after] = [digits.slice(0, at), digits.slice(at), digits.slice(at + 1)];
    return [before + after, ...DIGITS.flatMap((digit) => [before + digit + after, before + digit + from])];
  });
}

/** Everything that was seen of one field, over one or more looks. */
export class Clue {
  readonly seen: Seen[] = [];
  /** The digits as each look read them. */
  readonly readings: string[] = [];
  private isOnPrint = false;
  private readonly prints: Print[] = [];
  private readonly plan: { span: Span; look: number }[];

  /** `repeats` are other spots where the form prints the same value. */
  constructor(
    readonly spot: Spot,
    repeats: readonly Spot[] = [],
  ) {
    const [first, second, ...rest] = LOOKS.map((_, look) => ({ span: spot.span, look }));
    this.plan = [first!, ...repeats.slice(0, 1).map(({ span }) => ({ span, look: 0 })), second!, ...rest];
  }

  get places(): Place[] {
    return this.spot.lessons.map(({ place }) => place);
  }

  /** Where lessons differ, the most: the others lost a last digit. */
  get decimals(): number {
    return Math.max(...this.places.map(({ decimals = 0 }) => decimals));
  }

  private get hasSlashedZeros(): boolean {
    return this.spot.lessons.some(({ overlay }) =>
      overlay.taught.form.places.some((place) => place.hasSlashedZero),
    );
  }

  /** Whether some look read these digits. */
  wasRead(digits: string): boolean {
    const wanted = significant(digits);
    const pattern = new RegExp(this.hasSlashedZeros ? wanted.replace(/0/g, '[08]') : wanted);
    return this.readings.some((reading) => pattern.test(reading));
  }

  get hasLookLeft(): boolean {
    return this.seen.length < this.plan.length;
  }

  /** Whether the detector found print, or any look a letter or a digit, where the value belongs. */
  get hasInk(): boolean {
    return (
      this.isOnPrint ||
      this.seen.some(({ glyphs }) =>
        glyphs.some((glyph) => /[a-z\d]/i.test(glyph.char) && isInside(glyph, this.spot.span)),
      )
    );
  }

  async look(paper: Paper): Promise<void> {
    const { span, look } = this.plan[this.seen.length]!;
    const seen = await paper.see(span, look);
    this.seen.push(seen);
    this.isOnPrint ||= paper
      .stripsAt(span)
      .some((strip) => overlap(strip, span) > 0.7 * (span.right - span.left));
    const { field } = this.places[0]!;
    const figures = runsOf(seen.glyphs)
      .filter(({ isFigure }) => isFigure)
      .map((run) => withoutUnit(run, field.endsWith('Lbs') ? 'weight' : this.decimals))
      .filter(
        ({ glyphs }) =>
          glyphs.filter((glyph) => isInside(glyph, span)).length >= Math.min(2, 0.6 * glyphs.length),
      );
    // A clock time often follows a date with no space between.
    const glyphs = figures
      .flatMap((run) => run.glyphs)
      .filter(
        (glyph) =>
          field !== 'date' ||
          (glyph.x > span.left - 0.2 * span.height && glyph.x < span.right - 0.8 * span.height),
      );
    if (glyphs.length === 0) return;
    const [edge, reach] = [0.15 * span.height, (field === 'date' ? 4 : 1) * span.height];
    const { hasSlashedZeros } = this;
    this.prints.push(
      new Print(seen.frames, {
        left: glyphs[0]!.x - edge,
        right: glyphs.at(-1)!.x + edge,
        reach,
        hasSlashedZeros,
      }),
    );
    this.readings.push(figures.map(({ text }) => text).join(''));
  }

  /** The chance, by all the looks, that this text is what is printed. */
  oddsOf(text: string): number {
    if (this.prints.length <= 1) return this.prints[0]?.oddsOf(text) ?? 0;
    const longest = Math.max(...this.readings.map((digits) => digits.length));
    const odds = this.prints.map(
      (print, at) => print.oddsOf(text) + (this.readings[at]!.length < longest ? CUT_SHORT : BAD_LOOK),
    );
    const together = odds.reduce((product, each) => product * each) ** (1 / odds.length ** SHARED);
    // A slashed zero is an 8 to every look, so more of them hardly lessen its chance.
    return Math.max(together, Math.min(...odds) / 4);
  }

  /** The likeliest strings of digits: those that were read or are `supposed`, and those a slip or two away. */
  options(prior: (digits: string) => number, supposed: readonly string[] = []): Option<string>[] {
    const options = new Map<string, Option<string>>();
    const consider = (all: string[]): void => {
      for (const value of all) {
        const odds = value && !options.has(value) ? prior(value) : 0;
        if (odds > 0) options.set(value, { value, prior: odds, seen: this.oddsOf(value) });
      }
    };
    const readings = [...new Set(this.readings)].filter((digits) => digits.length < 16);
    consider([...readings, ...supposed, ...readings.flatMap(oneSlipFrom)]);
    const [best] = likeliest([...options.values()], 1);
    if (best && !readings.includes(best.value)) consider(oneSlipFrom(best.value));
    return likeliest([...options.values()], 12).filter(({ seen }) => seen > 0);
  }
}

function isInside({ x }: Glyph, { left, right }: Span): boolean {
  return x > left && x < right;
}
