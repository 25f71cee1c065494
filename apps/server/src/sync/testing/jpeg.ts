import sharp from 'sharp';

const GREY = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

/** A real JPEG that carries a label in a comment, so that tests can tell photos apart. */
export function jpegOf(label: string): Uint8Array {
  const comment = [0xff, 0xfe, 0, label.length + 2, ...Buffer.from(label)];
  return Uint8Array.from([...GREY.subarray(0, 2), ...comment, ...GREY.subarray(2)]);
}
