import type { Blob } from './blobs';
import { clamp, type Size } from './geometry';

/** Where one line of print lies in a view. */
export interface Strip {
  left: number;
  right: number;
  /** A little more than the height of a capital. */
  height: number;
  /** The line's middle at even steps from left to right. It bends with the paper. */
  spine: number[];
}

export function middleAt({ left, right, spine }: Strip, x: number): number {
  const steps = ((x - left) / (right - left)) * (spine.length - 1);
  const step = clamp(Math.floor(steps), 0, spine.length - 2);
  return spine[step]! + (steps - step) * (spine[step + 1]! - spine[step]!);
}

/** The detector marks a line's core, shrunk by this share of area ÷ perimeter on every side. */
const GROWTH = 1.5;

/** The height of the line whose core has these sides. */
export function heightOf(length: number, thickness: number): number {
  return thickness + (GROWTH * length * thickness) / (length + thickness);
}

function stripOf(blob: Pick<Blob, 'runs' | 'area' | 'y'>): Strip {
  const left = Math.min(...blob.runs.map((run) => run.left));
  const right = Math.max(...blob.runs.map((run) => run.right));
  const thickness = blob.area / (right - left);
  const height = heightOf(right - left, thickness);
  const margin = (height - thickness) / 2;

  // The middle of each piece of a few characters. A short line is too round to show its slope.
  const pieces = Math.max(1, Math.floor((right - left) / (2 * height)));
  const pieceWidth = (right - left) / pieces;
  const areas = new Array<number>(pieces).fill(0);
  const sums = new Array<number>(pieces).fill(0);
  for (const run of blob.runs) {
    for (let piece = Math.floor((run.left - left) / pieceWidth); piece < pieces; piece++) {
      const overlap =
        Math.min(run.right, left + (piece + 1) * pieceWidth) - Math.max(run.left, left + piece * pieceWidth);
      if (overlap < 0) break;
      areas[piece]! += overlap;
      sums[piece]! += overlap * (run.y + 0.5);
    }
  }
  const ends = { left: left - margin, right: right + margin, height };
  if (pieces === 1) return { ...ends, spine: [blob.y, blob.y] };
  const middles = sums.map((sum, piece) => sum / areas[piece]!);
  const core = { left: left + pieceWidth / 2, right: right - pieceWidth / 2, height, spine: middles };
  const spine = middles.map((_, step) =>
    middleAt(core, ends.left + (step / (pieces - 1)) * (ends.right - ends.left)),
  );
  return { ...ends, spine };
}

function runsInto(first: Strip, second: Strip): boolean {
  const [lower, higher] = [Math.min(first.height, second.height), Math.max(first.height, second.height)];
  const step = Math.abs(first.spine.at(-1)! - second.spine[0]!);
  return (
    second.left < first.right &&
    second.left > first.right - higher &&
    second.right > first.right &&
    lower > 0.7 * higher &&
    step < 0.25 * lower
  );
}

/** A strip for each blob, or for several that the detector broke a line into. */
export function stripsOf(blobs: readonly Blob[]): Strip[] {
  const pieces = blobs
    .map((blob) => ({ blob, strip: stripOf(blob) }))
    .sort((a, b) => a.strip.left - b.strip.left);
  const lines: (typeof pieces)[] = [];
  for (const piece of pieces) {
    const line = lines.find((each) => runsInto(each.at(-1)!.strip, piece.strip));
    if (line) line.push(piece);
    else lines.push([piece]);
  }
  return lines.map((line) => {
    if (line.length === 1) return line[0]!.strip;
    const parts = line.map(({ blob }) => blob);
    const area = parts.reduce((sum, part) => sum + part.area, 0);
    const whole = stripOf({ runs: parts.flatMap((part) => part.runs), area, y: parts[0]!.y });
    return { ...whole, height: Math.max(...line.map(({ strip }) => strip.height)) };
  });
}

/** A strip that was taken for one row, as `count` rows. Its margins were grown for print that tall, and are cut back. */
export function rowsOf({ left, right, height, spine }: Strip, count: number): Strip[] {
  const pitch = (0.8 * height) / count;
  const ends = { left: left + 0.1 * height, right: right - 0.1 * height, height: 1.25 * pitch };
  return Array.from({ length: count }, (_, row) => ({
    ...ends,
    spine: spine.map((y) => y + (row - (count - 1) / 2) * pitch),
  }));
}

export function upsideDown({ left, right, height, spine }: Strip, view: Size): Strip {
  return {
    left: view.width - right,
    right: view.width - left,
    height,
    spine: spine.map((y) => view.height - y).reverse(),
  };
}
