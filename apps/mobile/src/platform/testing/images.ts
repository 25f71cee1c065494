/** The phone's two image libraries on sharp, with the quirks that their native sources show. */
import { Platform } from 'react-native';
import sharp from 'sharp';

import { cacheFile, pathOf } from './files';

/** Native images that were made and not yet let go. */
export const heldImages = new Set<object>();

function hold<T extends object>(native: T): T & { release(): void; dispose(): void } {
  const release = () => void heldImages.delete(native);
  heldImages.add(native);
  return Object.assign(native, { release, dispose: release });
}

interface Bitmap {
  rgba: Buffer;
  width: number;
  height: number;
}

async function bitmapOf(image: sharp.Sharp): Promise<Bitmap> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { rgba: data, width: info.width, height: info.height };
}

function jpegOf({ rgba, width, height }: Bitmap, quality: number): Promise<Buffer> {
  return sharp(rgba, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .jpeg({ quality })
    .toBuffer();
}

function swapRedAndBlue(pixels: Buffer): Buffer {
  const swapped = Buffer.from(pixels);
  for (let at = 0; at < pixels.length; at += 4) {
    swapped[at] = pixels[at + 2]!;
    swapped[at + 2] = pixels[at]!;
  }
  return swapped;
}

/** It applies EXIF orientation as it loads, and writes none. */
export const expoImageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      const image = sharp(pathOf(uri), { autoOrient: true });
      const context = hold({
        resize(size: { width: number; height: number }) {
          image.resize({ ...size, fit: 'fill' });
          return context;
        },
        async renderAsync() {
          const bitmap = await bitmapOf(image.clone());
          const { width, height } = bitmap;
          const saveAsync = async ({ compress }: { compress: number }) => {
            return {
              uri: cacheFile(await jpegOf(bitmap, 100 * compress), 'ImageManipulator'),
              width,
              height,
            };
          };
          return hold({ width, height, saveAsync });
        },
      });
      return context;
    },
  },
};

function nitroImageOf(bitmap: Bitmap, isRedrawn = false): object {
  const { rgba, width, height } = bitmap;
  return hold({
    width,
    height,
    resizeAsync: async () => nitroImageOf(bitmap, true),
    // Only an image that iOS has redrawn names its bytes rightly. The rest are RGBA under another name.
    async toRawPixelDataAsync() {
      const isTrue = Platform.OS === 'ios' && isRedrawn;
      const pixelFormat = Platform.OS === 'android' || isTrue ? 'BGRA' : 'ABGR';
      return {
        buffer: new Uint8Array(isTrue ? swapRedAndBlue(rgba) : rgba).buffer,
        width,
        height,
        pixelFormat,
      };
    },
    toEncodedImageDataAsync: async (_format: 'jpg', quality: number) =>
      new Uint8Array(await jpegOf(bitmap, quality)),
  });
}

export const nitroImage = {
  Images: {
    // EXIF orientation is ignored.
    loadFromFileAsync: async (uri: string) => nitroImageOf(await bitmapOf(sharp(pathOf(uri)))),
    async loadFromRawPixelDataAsync(raw: {
      buffer: ArrayBuffer;
      width: number;
      height: number;
      pixelFormat: string;
    }) {
      const bytes = Buffer.from(new Uint8Array(raw.buffer));
      const isSwapped = (raw.pixelFormat === 'BGRA') === (Platform.OS === 'ios');
      return nitroImageOf({ ...raw, rgba: isSwapped ? swapRedAndBlue(bytes) : bytes });
    },
  },
};
