/** Finds each learned place on the page. A printer never hits a pre-printed form in quite the same spot. */
import type { FieldName } from '../reading';
import type { Strip } from '../text/strips';
import { missOf } from './align';
import type { Overlay } from './know-form';
import { overlap, type Mark, type Place, type Span } from './memory';

/** In heights of the print. */
const FARTHEST_SHIFT = 3.5;
const NEIGHBOURHOOD = 8;
const NEIGHBOURS = 14;

/** Where one or more saved tickets had a field. */
export interface Spot {
  span: Span;
  /** What each of those tickets says of it. */
  lessons: { overlay: Overlay; place: Place; shift: Shift }[];
}

/** In heights of the print. */
interface Shift {
  across: number;
  down: number;
}

export function shifted(span: Span, { across, down }: Shift): Span {
  const { left, right, y, height } = span;
  return { left: left + across * height, right: right + across * height, y: y + down * height, height };
}

/**
 * What was printed with a value moved with it. Of the shifts that would put a neighbouring figure on some strip,
 * the best puts most of them on one. In a column, a shift of a whole row too many loses the figure at its end.
 */
function shiftAt(span: Span, marks: readonly Mark[], strips: readonly Strip[]): Shift {
  const away = (mark: Span): number =>
    Math.hypot(Math.max(0, -overlap(mark, span)) / 2, mark.y - span.y) / span.height;
  const isLabel = (strip: Strip, other: Mark): boolean =>
    marks.some((mark) => {
      if (!mark.words || mark === other || overlap(mark, strip) < 0) return false;
      const { across, down, isWhole } = missOf(mark, strip);
      return isWhole && Math.abs(down) < 0.35 && Math.abs(across) < 0.7;
    });
  const neighbours = marks
    .filter((mark) => !mark.words || away(mark) < 2.5)
    .sort((a, b) => away(a) - away(b))
    .slice(0, NEIGHBOURS)
    .map((mark) => {
      const near = strips.filter(
        (strip) =>
          overlap(strip, mark) > -span.height && Math.abs(strip.spine[0]! - mark.y) < 6 * span.height,
      );
      const isRunTogether = (strip: Strip): boolean => strip.height > 1.6 * mark.height;
      return {
        weight: (mark.words && away(mark) > 0.4 ? 0.4 : 1) / (1 + (away(mark) / NEIGHBOURHOOD) ** 2),
        // Where the detector ran close rows together, a figure may be anywhere in the blot.
        isBlotted: near.some(
          (strip) =>
            isRunTogether(strip) &&
            overlap(strip, mark) > 0 &&
            Math.abs(strip.spine[0]! - mark.y) < 0.55 * strip.height,
        ),
        misses: near
          .filter((strip) => !isRunTogether(strip) && (mark.words || !isLabel(strip, mark)))
          .map((strip) => missOf({ ...mark, height: span.height }, strip))
          .filter(({ across, down }) => Math.hypot(across, down) < FARTHEST_SHIFT),
      };
    })
    .filter(({ isBlotted }) => !isBlotted);
  const support = (shift: Shift): number =>
    neighbours.reduce((sum, { weight, misses }) => {
      const fits = misses.map(
        ({ across, down, isWhole }) =>
          (isWhole ? 1 : 0.5) *
          Math.exp(-(((across - shift.across) / 0.7) ** 2) - ((down - shift.down) / 0.3) ** 2),
      );
      return sum + weight * Math.max(0, ...fits);
    }, 0) /
    (1 + 0.1 * Math.hypot(shift.across, shift.down));
  const none = { across: 0, down: 0 };
  let best = { shift: none, support: support(none) + 0.3 };
  for (const shift of neighbours.flatMap(({ misses }) => misses)) {
    const each = support(shift) - 0.3 * Math.abs(shift.down);
    if (each > best.support) best = { shift, support: each };
  }
  return best.shift;
}

function isSameSpot(a: Span, b: Span): boolean {
  return (
    Math.abs(a.y - b.y) < 0.55 * a.height &&
    overlap(a, b) > 0.3 * Math.min(a.right - a.left, b.right - b.left)
  );
}

function around(spans: Span[]): Span {
  const mean = (value: (span: Span) => number): number =>
    spans.reduce((sum, span) => sum + value(span), 0) / spans.length;
  const [left, right] = [
    Math.min(...spans.map((span) => span.left)),
    Math.max(...spans.map((span) => span.right)),
  ];
  return { left, right, y: mean(({ y }) => y), height: mean(({ height }) => height) };
}

export function isAgreed({ lessons }: Spot): boolean {
  return lessons.some(({ place }) => place.isAgreed);
}

/** Each field's spots, with the one that most tickets vouch for first. */
export function locate(overlays: readonly Overlay[], strips: readonly Strip[]): Map<FieldName, Spot[]> {
  const found = new Map<FieldName, { spans: Span[]; lessons: Spot['lessons'] }[]>();
  for (const overlay of overlays) {
    const { alignment, taught } = overlay;
    const marks = taught.form.marks.map((mark) => ({ ...alignment.place(mark), words: mark.words }));
    for (const place of taught.form.places) {
      const expected = alignment.place(place);
      const shift = place.field === 'buyer' ? { across: 0, down: 0 } : shiftAt(expected, marks, strips);
      const span = shifted(expected, shift);
      const spots = found.get(place.field) ?? [];
      const same = spots.find(({ spans }) => isSameSpot(spans[0]!, span));
      same?.spans.push(span);
      same?.lessons.push({ overlay, place, shift });
      found.set(
        place.field,
        same ? spots : [...spots, { spans: [span], lessons: [{ overlay, place, shift }] }],
      );
    }
  }
  const backing = (spot: Spot): number => spot.lessons.length + 0.5 * Number(isAgreed(spot));
  return new Map(
    [...found].map(([field, spots]) => [
      field,
      spots
        .map(({ spans, lessons }) => ({ span: around(spans), lessons }))
        .sort((a, b) => backing(b) - backing(a)),
    ]),
  );
}
