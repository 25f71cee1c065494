import type { Values } from './models';

/** The marked pixels of one row, from `left` up to but not including `right`. */
export interface Run {
  y: number;
  left: number;
  right: number;
}

/** A connected part of the detector's mask. */
export interface Blob {
  runs: Run[];
  area: number;
  x: number;
  y: number;
  /** Of the long axis, in radians from level, clockwise. */
  angle: number;
  /** The sides of the rectangle with the same spread. */
  length: number;
  thickness: number;
}

function measure(runs: Run[]): Blob {
  let [area, sumX, sumY, xx, xy, yy] = [0, 0, 0, 0, 0, 0];
  for (const run of runs) {
    const [count, x, y] = [run.right - run.left, (run.left + run.right) / 2, run.y + 0.5];
    area += count;
    sumX += count * x;
    sumY += count * y;
    xx += count * (x * x + (count * count) / 12);
    xy += count * x * y;
    yy += count * (y * y + 1 / 12);
  }
  const [x, y] = [sumX / area, sumY / area];
  const [wide, slant, tall] = [xx / area - x * x, xy / area - x * y, yy / area - y * y];
  const length = Math.sqrt(6 * (wide + tall + Math.hypot(wide - tall, 2 * slant)));
  return {
    runs,
    area,
    x,
    y,
    angle: Math.atan2(2 * slant, wide - tall) / 2,
    length,
    thickness: area / length,
  };
}

/** Works on runs found by the engine's own `indexOf`, so JavaScript never visits a pixel. */
export function findBlobs({ data, dims }: Values<Uint8Array>): Blob[] {
  const width = dims[3]!;
  const runs: Run[] = [];
  const parents: number[] = [];
  const rootOf = (index: number): number => {
    while (parents[index] !== index) index = parents[index] = parents[parents[index]!]!;
    return index;
  };
  let above = 0;
  for (let start = data.indexOf(1); start >= 0;) {
    const y = Math.floor(start / width);
    const gap = data.indexOf(0, start);
    const end = Math.min(gap < 0 ? data.length : gap, (y + 1) * width);
    const run = { y, left: start - y * width, right: end - y * width };
    const index = runs.push(run) - 1;
    parents.push(index);
    while (runs[above]!.y < y - 1 || (runs[above]!.y < y && runs[above]!.right <= run.left)) above++;
    for (let other = above; runs[other]!.y < y && runs[other]!.left < run.right; other++) {
      parents[rootOf(other)] = rootOf(index);
    }
    start = data.indexOf(1, end);
  }
  const groups = new Map<number, Run[]>();
  runs.forEach((run, index) => {
    const root = rootOf(index);
    if (groups.has(root)) groups.get(root)!.push(run);
    else groups.set(root, [run]);
  });
  return [...groups.values()].map(measure);
}
