/**
 * Pixels in and out on phones, natively: a JPEG takes Hermes over a second.
 * react-native-nitro-image 0.15.1 misnames the order of a pixel's bytes on both systems, each in its own way.
 */
import type { PixelFormat, Pixels } from '@grain/reader';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';

import { JPEG_QUALITY, type Photo } from './photo';

/** An Android bitmap's bytes are R, G, B, A. The library calls that BGRA, and copies it unchanged both ways. */
const NAME_OF_RGBA = Platform.OS === 'android' ? 'BGRA' : 'RGBA';

/** The photo must come from `openPhoto`, since the decoder ignores EXIF. */
export async function decodeImage({ uri }: Photo): Promise<Pixels> {
  const loaded = await Images.loadFromFileAsync(uri);
  // iOS decodes a JPEG in its "default" byte order, which the library reads backwards. A redrawn image states its order.
  const image = Platform.OS === 'ios' ? await loaded.resizeAsync(loaded.width, loaded.height) : loaded;
  try {
    const { buffer, width, height, pixelFormat } = await image.toRawPixelDataAsync();
    if (pixelFormat === 'unknown') throw new Error("The photo's pixel format is unknown");
    const format: PixelFormat = pixelFormat === NAME_OF_RGBA ? 'RGBA' : pixelFormat;
    return { data: new Uint8Array(buffer), width, height, format };
  } finally {
    for (const native of new Set([loaded, image])) native.dispose();
  }
}

/** Takes the reader's RGBA. */
export async function encodeJpeg({ data, width, height }: Pixels): Promise<Uint8Array> {
  const { buffer } = new Uint8Array(data);
  const image = await Images.loadFromRawPixelDataAsync({ buffer, width, height, pixelFormat: NAME_OF_RGBA });
  try {
    return new Uint8Array((await image.toEncodedImageDataAsync('jpg', 100 * JPEG_QUALITY)).buffer);
  } finally {
    image.dispose();
  }
}
