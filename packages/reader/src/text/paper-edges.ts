import { WHOLE_PHOTO, type Corners, type Point } from '../photo';
import { clamp, isConvex, mapCorners } from './geometry';
import type { Values } from './models';
import type { Picture } from './picture';

/** A step in log colour: the least that counts as an edge, and what counts as a full one. */
const FAINT = 0.05;
const STRONG = 0.22;
const SLOPES = Float32Array.from({ length: 41 }, (_, step) => (step - 20) * 0.03);
const SIDES_TRIED = 4;
const LEAST_VOTES = 6;
/** The share of a side's length that must be seen. */
const LEAST_SEEN = 0.55;
/** Bent paper bulges past its straight sides. In thumbnail pixels. */
const MARGIN = 1;

/** An edge map read along and off one axis, so that upright and level sides share their code. */
interface Steps {
  length: number;
  depth: number;
  at: (along: number, off: number) => number;
}

/** The line `off = start + slope × along`. `seen[n]` sums its evidence up to n; the photo's own border has none. */
interface Side {
  start: number;
  slope: number;
  seen: Float32Array | null;
}

function steps({ data, dims }: Values, level: boolean, sign: number): Steps {
  const [height, width] = dims.slice(2) as [number, number];
  return level
    ? { length: width, depth: height, at: (x, y) => sign * (data[y * width + x] ?? 0) }
    : { length: height, depth: width, at: (y, x) => (x < 0 || x >= width ? 0 : sign * data[y * width + x]!) };
}

function evidence(step: number): number {
  return clamp((step - FAINT) / (STRONG - FAINT), 0, 1) ** 0.5;
}

function sideAlong({ length, at }: Steps, start: number, slope: number): Side {
  const seen = new Float32Array(length + 1);
  for (let along = 0; along < length; along++) {
    const off = Math.round(start + slope * along);
    const step = Math.max(
      at(along, off - 1),
      at(along, off),
      at(along, off + 1),
      0.5 * at(along, off - 2),
      0.5 * at(along, off + 2),
    );
    seen[along + 1] = seen[along]! + evidence(step);
  }
  return { start, slope, seen };
}

/** The cell with the most votes, counting its neighbours' too, since paper bends. 0 if none has enough. */
function peakOf(votes: Float32Array): number {
  let peak = 0;
  let most = LEAST_VOTES;
  for (let cell = 1; cell < votes.length - 1; cell++) {
    const total = votes[cell]! + 0.7 * (votes[cell - 1]! + votes[cell + 1]!);
    if (total <= most) continue;
    peak = cell;
    most = total;
  }
  return peak;
}

/** The straightest edges, by a Hough transform. Each line found takes its points out of the vote. */
function likelySides(map: Steps): Side[] {
  const { length, depth, at } = map;
  const span = depth + 2 * length;
  const votes = new Float32Array(SLOPES.length * span);
  const vote = (along: number, off: number, weight: number): void => {
    for (let row = 0; row < SLOPES.length; row++)
      votes[row * span + ((off + length + 0.5 - SLOPES[row]! * along) | 0)]! += weight;
  };
  let points: [along: number, off: number, weight: number][] = [];
  for (let along = 0; along < length; along += 2) {
    for (let off = 1; off < depth - 1; off++) {
      const step = at(along, off);
      if (step > FAINT && step >= at(along, off - 1) && step > at(along, off + 1))
        points.push([along, off, evidence(step)]);
    }
  }
  for (const [along, off, weight] of points) vote(along, off, weight);
  const sides: Side[] = [];
  while (sides.length < SIDES_TRIED) {
    const peak = peakOf(votes);
    if (peak === 0) break;
    const [start, slope] = [(peak % span) - length, SLOPES[Math.floor(peak / span)]!];
    sides.push(sideAlong(map, start, slope));
    points = points.filter(([along, off, weight]) => {
      const taken = Math.abs(start + slope * along - off) <= 2;
      if (taken) vote(along, off, -weight);
      return !taken;
    });
  }
  return sides;
}

function meeting(level: Side, upright: Side): Point {
  const x = (upright.start + upright.slope * level.start) / (1 - upright.slope * level.slope);
  return { x, y: level.start + level.slope * x };
}

function cornersOf([top, right, bottom, left]: readonly [Side, Side, Side, Side]): Corners {
  return [meeting(top, left), meeting(top, right), meeting(bottom, right), meeting(bottom, left)];
}

/** The length seen, less what is missing: the paper's outline beats a fold or a shadow, which enclose less or run past it. */
function worth({ seen }: Side, from: number, to: number): number {
  if (!seen) return 0;
  const upTo = (along: number): number => seen[clamp(Math.round(along), 0, seen.length - 1)]!;
  const [found, length] = [upTo(to) - upTo(from), to - from];
  return length < 16 || found < LEAST_SEEN * length ? -Infinity : found - 0.4 * length;
}

function bestOutline({ across, down }: Picture, sign: number): [Side, Side, Side, Side] | null {
  const [height, width] = down.dims.slice(2) as [number, number];
  const sides = (map: Steps, border: number): Side[] => [
    ...likelySides(map),
    { start: border, slope: 0, seen: null },
  ];
  const tops = sides(steps(down, true, sign), -0.5);
  const bottoms = sides(steps(down, true, -sign), height - 0.5);
  const lefts = sides(steps(across, false, sign), -0.5);
  const rights = sides(steps(across, false, -sign), width - 0.5);
  let best: [Side, Side, Side, Side] | null = null;
  let most = 0;
  for (const top of tops)
    for (const right of rights)
      for (const bottom of bottoms)
        for (const left of lefts) {
          const outline: [Side, Side, Side, Side] = [top, right, bottom, left];
          if (outline.filter((side) => side.seen).length < 3) continue;
          const corners = cornersOf(outline);
          const [p0, p1, p2, p3] = corners;
          const total =
            worth(top, p0.x, p1.x) +
            worth(right, p1.y, p2.y) +
            worth(bottom, p3.x, p2.x) +
            worth(left, p0.y, p3.y);
          const area = ((p2.x - p0.x) * (p3.y - p1.y) - (p2.y - p0.y) * (p3.x - p1.x)) / 2;
          if (total > most && area > 0.08 * width * height && isConvex(corners))
            [best, most] = [outline, total];
        }
  return best;
}

/** The corners of a sheet lighter than its ground, or else darker. The whole photo if there is neither. */
export function findPaper(picture: Picture): Corners {
  const outline = bestOutline(picture, 1) ?? bestOutline(picture, -1);
  if (!outline) return WHOLE_PHOTO;
  const [height, width] = picture.down.dims.slice(2) as [number, number];
  const moved = (side: Side, by: number): Side => ({ ...side, start: side.start + by });
  const [top, right, bottom, left] = outline;
  const corners = cornersOf([
    moved(top, -MARGIN),
    moved(right, MARGIN),
    moved(bottom, MARGIN),
    moved(left, -MARGIN),
  ]);
  return mapCorners(corners, ({ x, y }) => ({
    x: clamp((x + 0.5) / width, 0, 1),
    y: clamp((y + 0.5) / height, 0, 1),
  }));
}
