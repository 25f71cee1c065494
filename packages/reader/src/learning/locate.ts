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

const NO_SHIFT: Shift = { across: 0, down: 0 };

export function shifted(span: Span, { across, down }: Shift): Span {
  const { left, right, y, height } = span;
  return { left: left + across * height, right: right + across * height, y: y + down * height, height };
}

/**
 * What was printed with a value moved with it. Of the shifts that would put a neighbouring figure on some strip,
 * the best puts most of them on one. In a column, a shift of a whole row too many loses the figure at its end.
 */
function shiftAt(
  span: Span,
  marks: readonly Mark[],
  strips: readonly Strip[],
  labels: ReadonlySet<Strip>,
): Shift {
  const nearest = marks
    .map((mark) => ({
      mark,
      away: Math.hypot(Math.max(0, -overlap(mark, span)) / 2, mark.y - span.y) / span.height,
    }))
    .filter(({ mark, away }) => !mark.words || away < 2.5)
    .sort((a, b) => a.away - b.away)
    .slice(0, NEIGHBOURS);
  const neighbours = nearest.flatMap(({ mark, away }) => {
    const rows = (strip: Strip): number => Math.abs(strip.spine[0]! - mark.y);
    const near = strips.filter(
      (strip) => overlap(strip, mark) > -span.height && rows(strip) < 6 * span.height,
    );
    // Where the detector ran close rows together, a figure may be anywhere in the blot.
    const blots = near.filter((strip) => strip.height > 1.6 * mark.height);
    if (blots.some((blot) => overlap(blot, mark) > 0 && rows(blot) < 0.55 * blot.height)) return [];
    const misses = near
      .filter((strip) => !blots.includes(strip) && (mark.words || !labels.has(strip)))
      .map((strip) => missOf({ ...mark, height: span.height }, strip))
      .filter(({ across, down }) => Math.hypot(across, down) < FARTHEST_SHIFT);
    return [{ misses, weight: (mark.words && away > 0.4 ? 0.4 : 1) / (1 + (away / NEIGHBOURHOOD) ** 2) }];
  });
  const supportOf = (shift: Shift): number => {
    let support = 0;
    for (const { weight, misses } of neighbours) {
      let fit = 0;
      for (const { across, down, isWhole } of misses) {
        const off = ((across - shift.across) / 0.7) ** 2 + ((down - shift.down) / 0.3) ** 2;
        if (off < 9) fit = Math.max(fit, (isWhole ? 1 : 0.5) * Math.exp(-off));
      }
      support += weight * fit;
    }
    return support / (1 + 0.1 * Math.hypot(shift.across, shift.down)) - 0.3 * Math.abs(shift.down);
  };
  let best = { shift: NO_SHIFT, support: supportOf(NO_SHIFT) + 0.3 };
  for (const shift of neighbours.flatMap(({ misses }) => misses)) {
    const support = supportOf(shift);
    if (support > best.support) best = { shift, support };
  }
  return best.shift;
}

/** The strips that are the form's own words, and so no figure. */
function labelsAmong(strips: readonly Strip[], marks: readonly Mark[]): Set<Strip> {
  const isAt = (mark: Mark, strip: Strip): boolean => {
    const { across, down, isWhole } = missOf(mark, strip);
    return isWhole && Math.abs(down) < 0.35 && Math.abs(across) < 0.7;
  };
  return new Set(
    strips.filter((strip) =>
      marks.some((mark) => mark.words && overlap(mark, strip) > 0 && isAt(mark, strip)),
    ),
  );
}

export function isSameSpot(a: Span, b: Span): boolean {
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

/** Whether a spot rests on more than one ticket's word. */
export function isProven(spot: Spot): boolean {
  return spot.lessons.length > 1 || isAgreed(spot);
}

/** Each field's spots, with the one that most tickets vouch for first. */
export function locate(overlays: readonly Overlay[], strips: readonly Strip[]): Map<FieldName, Spot[]> {
  const found = new Map<FieldName, { spans: Span[]; lessons: Spot['lessons'] }[]>();
  for (const overlay of overlays) {
    const { alignment, taught } = overlay;
    const marks = taught.form.marks.map((mark) => ({ ...alignment.place(mark), words: mark.words }));
    const labels = labelsAmong(strips, marks);
    for (const place of taught.form.places) {
      const expected = alignment.place(place);
      const isOfTheForm = place.field === 'buyer' || (place.field === 'crop' && taught.form.listsCrops);
      const shift = isOfTheForm ? NO_SHIFT : shiftAt(expected, marks, strips, labels);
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
