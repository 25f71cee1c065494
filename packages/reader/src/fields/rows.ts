import { asGrade, asWeight } from './figures';
import { bestOf, total } from './finding';
import type { Line } from './line';
import type { Figure, Label, Place } from './tokens';

export function middle({ left, right }: Place): number {
  return (left + right) / 2;
}

/** Whether a figure is plainly of the kind that a label wants. Such pairs show how a form is registered. */
function plainlySuits({ kind }: Label, figure: Figure): boolean {
  if (kind === 'date') return figure.form === 'date';
  if (kind === 'gross' || kind === 'tare' || kind === 'net')
    return asWeight(figure)?.fit === 1 && figure.text.length > 4;
  if (kind === 'ticketNo' || kind === 'contractNo' || kind === 'otherNumber')
    return /^\d{3,}$/.test(figure.text);
  if (kind === 'grossBushels' || kind === 'netBushels') return /\d{3}\.\d\d$/.test(figure.text);
  const value = asGrade(
    figure,
    kind === 'moisture' || kind === 'testWeight' ? kind : 'foreignMaterial',
  )?.value;
  if (kind === 'moisture' || kind === 'testWeight') return (value ?? 0) > 8;
  return (
    (kind === 'dockage' || kind === 'foreignMaterial' || kind === 'otherGrade') &&
    value !== undefined &&
    value < 8
  );
}

const SLIPS = Array.from({ length: 17 }, (_, step) => (step - 8) / 10);

/** How the paper's rows run: they bend with the paper, and a printer may put its figures above or below the form's words. */
export class Rows {
  /** How far values sit below their labels, in heights of print. */
  readonly slip: number;
  private readonly pieces: { x: number; y: number; slope: number; step: number }[];
  private readonly slopes = new Map<Place, number>();

  constructor(lines: readonly Line[], labels: readonly Label[], figures: readonly Figure[]) {
    this.pieces = lines.flatMap(({ strip: { left, right, spine } }) => {
      const step = (right - left) / (spine.length - 1);
      // A short line's spine is level for want of knowing better.
      if (spine[0] === spine[1]) return [];
      return spine
        .slice(1)
        .map((y, at) => ({ x: left + (at + 0.5) * step, y, slope: (y - spine[at]!) / step, step }));
    });
    this.slip = this.commonSlip(labels, figures);
  }

  /** How many heights of print `to` lies below the row of `from`. */
  below(from: Place, to: Place): number {
    const drop = ((middle(to) - middle(from)) * (this.slopeAt(from) + this.slopeAt(to))) / 2;
    return (to.y - from.y - drop) / ((from.height + to.height) / 2);
  }

  /** Judged by the print near by. */
  private slopeAt(place: Place): number {
    const known = this.slopes.get(place);
    if (known !== undefined) return known;
    const [x, reach] = [middle(place), 6 * place.height];
    let [sum, weights] = [0, 0.1 * reach];
    for (const piece of this.pieces) {
      const weight = piece.step / (1 + ((piece.x - x) ** 2 + (piece.y - place.y) ** 2 / 4) / reach ** 2) ** 2;
      sum += weight * piece.slope;
      weights += weight;
    }
    this.slopes.set(place, sum / weights);
    return sum / weights;
  }

  /** The slip that puts the most labels level with a suitable figure. It takes three to believe in one. */
  private commonSlip(labels: readonly Label[], figures: readonly Figure[]): number {
    // A value under its own heading is a row below the next one's, and that is no slip.
    const isHeaded = ({ left, right, y, height }: Figure): boolean =>
      labels.some(
        (label) =>
          label.left < right &&
          left < label.right &&
          y - label.y > 0.4 * height &&
          y - label.y < 1.4 * height,
      );
    const unheaded = figures.filter((figure) => !isHeaded(figure));
    const offsets = labels.map((label) =>
      unheaded
        .filter(
          (figure) =>
            Math.abs(figure.y - label.y) < 3 * label.height && figure.left > label.right - label.height,
        )
        .filter((figure) => figure.left - label.right < 14 * label.height && plainlySuits(label, figure))
        .map((figure) => this.below(label, figure)),
    );
    const level = (slip: number): number =>
      total(offsets, (some) =>
        Math.max(0, ...some.map((offset) => Math.exp(-(((offset - slip) / 0.25) ** 2) / 2))),
      );
    const least = Math.max(2, level(0) + 0.7);
    return bestOf(SLIPS, (slip) => level(slip) - 0.5 * Math.abs(slip) - least) ?? 0;
  }
}
