import type { Corners, Point } from '../photo';

export interface Size {
  width: number;
  height: number;
}

/** A perspective map: three rows of three. */
export type Projection = readonly [number, number, number, number, number, number, number, number, number];

/** The map from the unit square onto four corners (Heckbert, 1989). */
export function projectionOnto([p0, p1, p2, p3]: Corners): Projection {
  const [sumX, sumY] = [p0.x - p1.x + p2.x - p3.x, p0.y - p1.y + p2.y - p3.y];
  const [rightX, rightY, bottomX, bottomY] = [p1.x - p2.x, p1.y - p2.y, p3.x - p2.x, p3.y - p2.y];
  const area = rightX * bottomY - bottomX * rightY;
  const g = (sumX * bottomY - bottomX * sumY) / area;
  const h = (rightX * sumY - sumX * rightY) / area;
  return [
    p1.x - p0.x + g * p1.x,
    p3.x - p0.x + h * p3.x,
    p0.x,
    p1.y - p0.y + g * p1.y,
    p3.y - p0.y + h * p3.y,
    p0.y,
    g,
    h,
    1,
  ];
}

export function inverse([a, b, c, d, e, f, g, h, i]: Projection): Projection {
  return [
    e * i - f * h,
    c * h - b * i,
    b * f - c * e,
    f * g - d * i,
    a * i - c * g,
    c * d - a * f,
    d * h - e * g,
    b * g - a * h,
    a * e - b * d,
  ];
}

export function project([a, b, c, d, e, f, g, h, i]: Projection, { x, y }: Point): Point {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}

export function mapCorners([p0, p1, p2, p3]: Corners, move: (point: Point) => Point): Corners {
  return [move(p0), move(p1), move(p2), move(p3)];
}

/** The same corners, starting from the one that is top left after turning clockwise. */
export function turned(corners: Corners, quarterTurns: number): Corners {
  const at = (index: number): Point => corners[(index + 4 - quarterTurns) % 4]!;
  return [at(0), at(1), at(2), at(3)];
}

/** The mean lengths of opposite sides, in pixels of the photo. */
export function sizeWithin([p0, p1, p2, p3]: Corners, photo: Size): Size {
  const length = (from: Point, to: Point): number =>
    Math.hypot((to.x - from.x) * photo.width, (to.y - from.y) * photo.height);
  return { width: (length(p0, p1) + length(p3, p2)) / 2, height: (length(p0, p3) + length(p1, p2)) / 2 };
}

/** Whether the corners go clockwise round a shape with no dent or twist. */
export function isConvex(corners: Corners): boolean {
  return corners.every((from, index) => {
    const [via, to] = [corners[(index + 1) % 4]!, corners[(index + 2) % 4]!];
    return (via.x - from.x) * (to.y - via.y) > (via.y - from.y) * (to.x - via.x);
  });
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;
}
