/** The order of a pixel's bytes. A and X are ignored. */
export type PixelFormat =
  'RGB' | 'BGR' | 'RGBA' | 'BGRA' | 'ARGB' | 'ABGR' | 'RGBX' | 'BGRX' | 'XRGB' | 'XBGR';

/** A decoded photo, its EXIF orientation applied, its rows packed with no padding. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
  format: PixelFormat;
}

export interface Point {
  x: number;
  y: number;
}

/** Top left, top right, bottom right, bottom left as the photo lies, in fractions of its width and height. */
export type Corners = readonly [Point, Point, Point, Point];

/** In fractions of a photo's width and height. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type QuarterTurns = 0 | 1 | 2 | 3;

export const WHOLE_PHOTO: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** The long side of a stored photo. */
export const STORED_SIDE_PX = 1600;

/** The most that reading can use. Shrink a larger photo to this long side while decoding it. */
export const READ_SIDE_PX = 2400;

export interface PhotoCropper<Photo> {
  /** The paper's corners, or `WHOLE_PHOTO` when it has no clear edge. */
  findCorners(photo: Photo): Promise<Corners>;
  /** The part inside `corners`, flattened and turned clockwise: opaque RGBA of at most `STORED_SIDE_PX`. */
  straighten(photo: Photo, corners: Corners, quarterTurns: QuarterTurns): Promise<Pixels>;
}
