import { STORED_SIDE_PX, type Corners, type Pixels } from '../photo';
import { projectionOnto, sizeWithin, type Size } from './geometry';
import { vector, type Grid, type RunModel, type Values } from './models';

/** Three times the long side of the thumbnail in which the paper's edges are sought. */
const SMALL_SIDE_PX = 480;

/** A photo made ready for reading. */
export interface Picture extends Size {
  run: RunModel;
  grey: Values;
  half: Values;
  /** A thumbnail's steps in colour, rightwards and downwards. */
  across: Values;
  down: Values;
}

/** A part of the photo seen flat, at a size of its own. */
export interface View extends Size {
  corners: Corners;
}

/** A band of a view to cut out: its pixel columns run from `left` to `right`, centred on `middleAt`. */
export interface Band {
  left: number;
  right: number;
  height: number;
  middleAt: (x: number) => number;
}

function photoFeeds({
  data,
  width,
  height,
  format,
}: Pixels): Record<'photo' | 'channels', Values<Uint8Array>> {
  return {
    photo: { data, dims: [height, width, format.length] },
    channels: { data: Uint8Array.from('RGB', (colour) => format.indexOf(colour)), dims: [3] },
  };
}

export async function preparePicture(run: RunModel, pixels: Pixels): Promise<Picture> {
  const { width, height } = pixels;
  const shrink = SMALL_SIDE_PX / Math.max(width, height);
  const feeds = { ...photoFeeds(pixels), shrink: vector([shrink, shrink, 1]) };
  return { run, width, height, ...(await run('prepare', feeds)) };
}

function gridOver(view: View, band: Band, { width, height }: Size): Grid {
  const [a, b, c, d, e, f, g, h, i] = projectionOnto(view.corners);
  const tops = new Float32Array(3 * width);
  const drops = new Float32Array(3 * width);
  const drop = band.height / view.height;
  // The runtime's coordinates run from -1 to 1.
  drops.fill((2 * b - h) * drop, 0, width);
  drops.fill((2 * e - h) * drop, width, 2 * width);
  drops.fill(h * drop, 2 * width);
  for (let column = 0; column < width; column++) {
    const along = band.left + ((column + 0.5) / width) * (band.right - band.left);
    const x = along / view.width;
    const y = band.middleAt(along) / view.height - drop / 2;
    const depth = g * x + h * y + i;
    tops[column] = 2 * (a * x + b * y + c) - depth;
    tops[width + column] = 2 * (d * x + e * y + f) - depth;
    tops[2 * width + column] = depth;
  }
  return {
    tops: { data: tops, dims: [3, 1, width] },
    drops: { data: drops, dims: [3, 1, width] },
    rows: { data: new Float32Array(height).map((_, row) => (row + 0.5) / height), dims: [height, 1] },
  };
}

export function wholeOf(view: View): Band {
  return { left: 0, right: view.width, height: view.height, middleAt: () => view.height / 2 };
}

/** Cuts a band out of the photo, in grey, at the given size. */
export async function cut(picture: Picture, view: View, band: Band, size: Size): Promise<Values> {
  const photoRows = (band.height / view.height) * sizeWithin(view.corners, picture).height;
  // Sampling skips pixels when it shrinks by much, and dot-matrix print falls apart.
  const grey = photoRows > 1.6 * size.height ? picture.half : picture.grey;
  return (await picture.run('warp', { grey, ...gridOver(view, band, size) })).warped;
}

export async function straighten(run: RunModel, pixels: Pixels, corners: Corners): Promise<Pixels> {
  const full = sizeWithin(corners, pixels);
  const scale = Math.min(1, STORED_SIDE_PX / Math.max(full.width, full.height));
  const [width, height] = [
    Math.max(1, Math.round(full.width * scale)),
    Math.max(1, Math.round(full.height * scale)),
  ];
  const view = { corners, width, height };
  const result = await run('straighten', { ...photoFeeds(pixels), ...gridOver(view, wholeOf(view), view) });
  return { data: result.pixels.data, width, height, format: 'RGBA' };
}
