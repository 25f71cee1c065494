/** What the phone's and the browser's photo adapters share. */
import type { BundledReader, Corners, QuarterTurns } from '@grain/reader';

/** A file from the camera or the library, not yet looked at. Its size is given where the picker knows it. */
export interface PickedPhoto {
  uri: string;
  name?: string | null;
  width?: number;
  height?: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A picture that opens. Its size is as it is seen, with any EXIF orientation applied. */
export interface Photo extends Size {
  uri: string;
}

/** The reader as screens use it: what it straightens comes back as the JPEG to store. */
export interface PhotoReader extends Pick<BundledReader<Photo>, 'warmUp' | 'read' | 'learn' | 'readPage'> {
  crop(photo: Photo, corners: Corners, quarterTurns: QuarterTurns): Promise<Uint8Array>;
}

export const JPEG_QUALITY = 0.8;
export const MOST_PHOTOS = 200;

/** Above any phone's usual photo, and below what runs one out of memory. */
const MOST_MEGAPIXELS = 64;

/** Its message says what to do instead. */
export class BadPhoto extends Error {
  override readonly name = 'BadPhoto';
}

export function unopenable({ name }: PickedPhoto): BadPhoto {
  return new BadPhoto(
    /\.hei[cf]$/i.test(name ?? '')
      ? "HEIC photos can't be opened here. Save it as a JPEG, or pick it on the phone that took it."
      : "That file isn't a photo, or it is damaged. Pick a JPEG or PNG, or take the photo again.",
  );
}

export function refuseIfHuge({ width = 0, height = 0 }: Partial<Size>): void {
  const megapixels = Math.round((width * height) / 1e6);
  if (megapixels <= MOST_MEGAPIXELS) return;
  throw new BadPhoto(
    `That photo is ${megapixels} megapixels, and the limit is ${MOST_MEGAPIXELS}. Take it again at the camera's usual size.`,
  );
}

/** The size with its long side at most `side`. A small picture is never enlarged. */
export function shrunkTo(side: number, { width, height }: Size): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
