import type { Corners, Point } from '@grain/reader';

/** Of the photo. Less than this is a slip of the thumb. */
const LEAST_AREA = 0.02;

export function nearestCorner(corners: Corners, { x, y }: Point): number {
  const distances = corners.map((corner) => Math.hypot(corner.x - x, corner.y - y));
  return distances.indexOf(Math.min(...distances));
}

/** The corners with one moved, kept inside the photo. A move that would fold or collapse the shape is not made. */
export function moveCorner(corners: Corners, index: number, to: Point): Corners {
  const inside = (value: number): number => Math.min(1, Math.max(0, value));
  const moved = corners.map((corner, at) => (at === index ? { x: inside(to.x), y: inside(to.y) } : corner));
  const [a, b, c, d] = moved as unknown as Corners;
  const turn = (p: Point, q: Point, r: Point): number =>
    (q.x - p.x) * (r.y - q.y) - (q.y - p.y) * (r.x - q.x);
  const isSound = Math.min(turn(a, b, c), turn(b, c, d), turn(c, d, a), turn(d, a, b)) >= LEAST_AREA;
  return isSound ? [a, b, c, d] : corners;
}
