/** Lays a learned form over a new photo of it, which is bent and seen from another side. */
import type { Point } from '../photo';
import { middleAt, type Strip } from '../text/strips';
import { middleOf, overlap, type Mark, type Span } from './memory';

/** One point of the form, and where it is on the page. */
interface Tie {
  from: Point;
  to: Point;
}

/** A mark that is known by its words to be this strip. */
export interface Seed {
  mark: Mark;
  strip: Strip;
}

/** In thousandths of the form's width: how far a tie's pull reaches, and how stiff the paper is. */
const REACH = 220;
const STIFFNESS = 45;

export class Alignment {
  readonly ties: Tie[] = [];

  constructor(private scale: number) {}

  tie(mark: Mark, strip: Strip, x: number): void {
    this.ties.push({ from: { x: middleOf(mark), y: mark.y }, to: { x, y: middleAt(strip, x) } });
  }

  /** Where a span of the form lies on the page: by an affine map that is fitted afresh to the ties around it. */
  place(span: Span): Span {
    const at = { x: middleOf(span), y: span.y };
    const weights = this.ties.map(
      ({ from }) => 1 / (1 + ((from.x - at.x) ** 2 + (from.y - at.y) ** 2) / REACH ** 2) ** 2,
    );
    const total = weights.reduce((sum, weight) => sum + weight, 0);
    const mean = (value: (tie: Tie) => number): number =>
      this.ties.reduce((sum, tie, index) => sum + weights[index]! * value(tie), 0) / total;
    const [x, y] = [mean(({ from }) => from.x), mean(({ from }) => from.y)];
    const stiffness = STIFFNESS ** 2 / this.ties.length;
    const xx = mean(({ from }) => (from.x - x) ** 2) + stiffness;
    const yy = mean(({ from }) => (from.y - y) ** 2) + stiffness;
    const xy = mean(({ from }) => (from.x - x) * (from.y - y));
    const fit = (axis: 'x' | 'y'): { middle: number; alongX: number; alongY: number } => {
      const centre = mean(({ to }) => to[axis]);
      const spread = (along: 'x' | 'y', about: number): number =>
        mean(({ from, to }) => (from[along] - about) * (to[axis] - centre)) +
        (along === axis ? stiffness * this.scale : 0);
      const [withX, withY] = [spread('x', x), spread('y', y)];
      const alongX = (withX * yy - withY * xy) / (xx * yy - xy ** 2);
      const alongY = (withY * xx - withX * xy) / (xx * yy - xy ** 2);
      return { middle: centre + alongX * (at.x - x) + alongY * (at.y - y), alongX, alongY };
    };
    const [across, down] = [fit('x'), fit('y')];
    const half = (across.alongX * (span.right - span.left)) / 2;
    return {
      left: across.middle - half,
      right: across.middle + half,
      y: down.middle,
      height: span.height * down.alongY,
    };
  }
}

/** How far a strip is from where a span was expected, in heights of the print. A line's end may vary with its text. */
export function missOf(span: Span, strip: Strip): { across: number; down: number; isWhole: boolean } {
  const [left, right] = [(strip.left - span.left) / span.height, (strip.right - span.right) / span.height];
  const isWhole = Math.abs(left - right) < 1;
  return {
    across: isWhole ? (left + right) / 2 : Math.abs(left) < Math.abs(right) ? left : right,
    down:
      (middleAt(strip, Math.min(strip.right, Math.max(strip.left, middleOf(span)))) - span.y) / span.height,
    isWhole,
  };
}

function tieIfFound(alignment: Alignment, mark: Mark, strips: readonly Strip[]): boolean {
  const span = alignment.place(mark);
  const [best] = strips
    .filter((strip) => overlap(strip, span) > 0 && strip.height < 1.7 * span.height)
    .map((strip) => ({ strip, ...missOf(span, strip) }))
    .filter(({ across, down, isWhole }) => Math.abs(down) < 0.5 && Math.abs(across) < (isWhole ? 1 : 0.5))
    .sort((a, b) => Math.abs(a.down) - Math.abs(b.down));
  if (best) alignment.tie(mark, best.strip, middleOf(span) + best.across * span.height);
  return best !== undefined;
}

/** Grows outwards from the seeds, tying each worded mark to the strip that lies where it should. `share` of them were found. */
export function align(
  marks: readonly Mark[],
  seeds: readonly Seed[],
  strips: readonly Strip[],
): { alignment: Alignment; share: number } {
  const widths = (spans: { left: number; right: number }[]): number =>
    spans.reduce((sum, { left, right }) => sum + right - left, 0);
  const alignment = new Alignment(
    widths(seeds.map(({ strip }) => strip)) / widths(seeds.map(({ mark }) => mark)),
  );
  for (const { mark, strip } of seeds) alignment.tie(mark, strip, (strip.left + strip.right) / 2);
  const fromSeeds = (mark: Mark): number =>
    Math.min(...seeds.map((seed) => Math.hypot(middleOf(seed.mark) - middleOf(mark), seed.mark.y - mark.y)));
  const worded = marks.filter((mark) => mark.words && seeds.every((seed) => seed.mark !== mark));
  let waiting = worded.sort((a, b) => fromSeeds(a) - fromSeeds(b));
  // What was missed from afar may be found once its neighbours are tied.
  for (let pass = 0; pass < 2; pass++)
    waiting = waiting.filter((mark) => !tieIfFound(alignment, mark, strips));
  return { alignment, share: 1 - waiting.length / (worded.length + seeds.length) };
}
