/** Browser only. The page and the reader's worker both draw photos with it. */
import { JPEG_QUALITY, type Photo, shrunkTo } from './photo';

export function blankCanvas(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no canvas to draw on');
  return context;
}

/** The browser decodes, turns and shrinks the photo off this thread. */
export async function drawPhoto(photo: Photo, side: number): Promise<OffscreenCanvasRenderingContext2D> {
  const { width, height } = shrunkTo(side, photo);
  const file = await (await fetch(photo.uri)).blob();
  const bitmap = await createImageBitmap(file, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  const context = blankCanvas(width, height);
  // A transparent PNG would otherwise come out black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}

export async function jpegOf({ canvas }: OffscreenCanvasRenderingContext2D): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}
