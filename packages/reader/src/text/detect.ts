import type { Corners } from '../photo';
import { findBlobs, type Blob } from './blobs';
import { clamp, mapCorners, median, project, projectionOnto, sizeWithin } from './geometry';
import type { Values } from './models';
import { cut, wholeOf, type Picture, type View } from './picture';
import { heightOf, stripsOf, type Strip } from './strips';

export const USUAL_PIXELS = 230_000;
const MOST_PIXELS = 900_000;
/** The usual line's height: below the first, print is lost; below the second, close rows run together and small labels break up. */
const TINY_PX = 9.5;
const SMALL_PX = 14;
const GOOD_PX = 17;
const BAND_PIXELS = 260_000;
const OVERLAP_PX = 32;
const MOST_TILT = 0.07;
const EDGE_PX = 7;
/** No paper has more lines for the pixels that it needs. A page of a book, read as a ticket, is cut short and refused soon. */
const PIXELS_A_LINE = 575;

/** Lines of print that run level in their view, though perhaps upside down. */
export interface Layout {
  view: View;
  strips: Strip[];
}

function viewOf(picture: Picture, corners: Corners, pixels: number): View {
  const { width, height } = sizeWithin(corners, picture);
  const scale = Math.min(2, Math.sqrt(pixels / (width * height)));
  const fit = (side: number): number => clamp(Math.round((side * scale) / 32), 1, 80) * 32;
  return { corners, width: fit(width), height: fit(height) };
}

/** The detector needs about 150 bytes a pixel, so a large view is shown to it in bands that overlap. */
async function maskOf(picture: Picture, view: View): Promise<Values<Uint8Array>> {
  const { width, height } = view;
  const mask = new Uint8Array(width * height);
  const rows = 32 * Math.ceil(height / 32 / Math.ceil((width * height) / BAND_PIXELS));
  for (let from = 0; from < height; from += rows) {
    const [top, bottom] = [Math.max(0, from - OVERLAP_PX), Math.min(height, from + rows + OVERLAP_PX)];
    const band = { ...wholeOf(view), height: bottom - top, middleAt: () => (top + bottom) / 2 };
    const page = await cut(picture, view, band, { width, height: band.height });
    const { data } = (await picture.run('detect', { page })).mask;
    mask.set(data.subarray((from - top) * width, (from + rows - top) * width), from * width);
  }
  return { data: mask, dims: [1, 1, height, width] };
}

async function blobsIn(picture: Picture, view: View): Promise<Blob[]> {
  return findBlobs(await maskOf(picture, view)).filter((blob) => blob.area >= 8 && blob.thickness >= 1.5);
}

/** Whether a line ends at the view's edge. One that runs along it is more likely the paper's own edge. */
function touchesEdge({ runs, angle }: Blob, view: View): boolean {
  const isLevel = Math.abs(angle) < Math.PI / 4;
  return runs.some(({ left, right, y }) =>
    isLevel ? left < EDGE_PX || right > view.width - EDGE_PX : y < EDGE_PX || y >= view.height - EDGE_PX,
  );
}

/** The direction in which most of the print runs. */
function tiltOf(lines: Blob[]): number {
  const agreeing = (angle: number): Blob[] =>
    lines.filter((line) => Math.cos(2 * (line.angle - angle)) > 0.8);
  const total = (some: Blob[], part: (angle: number) => number): number =>
    some.reduce((sum, line) => sum + line.length * part(2 * line.angle), 0);
  const meanOf = (some: Blob[]): number => Math.atan2(total(some, Math.sin), total(some, Math.cos)) / 2;
  return meanOf(agreeing(meanOf(lines)));
}

/** The tilted rectangle round all the print, as corners on the photo, and its area in the view. */
function around(
  blobs: Pick<Blob, 'x' | 'y' | 'length'>[],
  tilt: number,
  view: View,
): { corners: Corners; area: number } {
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const margin = 0.05 * Math.max(view.width, view.height);
  const along = blobs.flatMap(({ x, y, length }) =>
    [-1, 1].map((end) => x * cos + y * sin + end * (length / 2 + margin)),
  );
  const down = blobs.flatMap(({ x, y }) => [-1, 1].map((end) => y * cos - x * sin + end * margin));
  const [left, right, top, bottom] = [
    Math.min(...along),
    Math.max(...along),
    Math.min(...down),
    Math.max(...down),
  ];
  const toPhoto = projectionOnto(view.corners);
  const box: Corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  const corners = mapCorners(box, ({ x, y }) =>
    project(toPhoto, { x: (x * cos - y * sin) / view.width, y: (x * sin + y * cos) / view.height }),
  );
  return { corners, area: (right - left) * (bottom - top) };
}

/** How many times the pixels would show lines this high well. A line's core is never very thin, so small print is smaller than it seems. */
function zoomFor(height: number): number {
  return (GOOD_PX / height) ** 3;
}

function layoutOf(view: View, blobs: Blob[], pixels: number): Layout {
  return { view, strips: stripsOf(blobs.slice(0, pixels / PIXELS_A_LINE)) };
}

/** Looks with the `pixels` asked for, or with more, up to a limit, if they are `wanted`. */
async function layoutIn(picture: Picture, corners: Corners, pixels: number, wanted: number): Promise<Layout> {
  const view = viewOf(picture, corners, Math.max(pixels, Math.min(wanted, MOST_PIXELS)));
  return layoutOf(view, await blobsIn(picture, view), pixels);
}

/** Finds the lines inside `corners`, and looks again if they prove tilted, sideways or tiny. `runsOff` if the corners cut through print. */
export async function detectLines(
  picture: Picture,
  corners: Corners,
  pixels: number,
): Promise<Layout & { runsOff: boolean }> {
  const view = viewOf(picture, corners, pixels);
  const blobs = await blobsIn(picture, view);
  const lines = blobs.filter((blob) => blob.length > 3 * blob.thickness);
  const runsOff = lines.filter((line) => touchesEdge(line, view)).length >= 2;
  const tilt = tiltOf(lines);
  const height = median(lines.map(({ length, thickness }) => heightOf(length, thickness)));
  if (lines.length === 0 || (Math.abs(tilt) <= MOST_TILT && height >= TINY_PX)) {
    return { ...layoutOf(view, blobs, pixels), runsOff };
  }
  // Another look is needed anyway, so it is taken from near enough to be the last.
  const print = around(blobs, tilt, view);
  const wanted = height < SMALL_PX ? print.area * zoomFor(height) : 0;
  return { ...(await layoutIn(picture, print.corners, pixels, wanted)), runsOff };
}

/** The same lines, found again from closer if their print is small. */
export async function closer(picture: Picture, layout: Layout): Promise<Layout> {
  const { view, strips } = layout;
  const lines = strips.filter(({ left, right, height }) => right - left > 2 * height);
  const height = median(lines.map((line) => line.height));
  if (lines.length === 0 || height >= SMALL_PX || view.width * view.height > 1.5 * USUAL_PIXELS)
    return layout;
  const spots = strips.map(({ left, right, spine }) => ({
    x: (left + right) / 2,
    y: spine[spine.length >> 1]!,
    length: right - left,
  }));
  const print = around(spots, 0, view);
  return layoutIn(picture, print.corners, USUAL_PIXELS, print.area * zoomFor(height));
}
