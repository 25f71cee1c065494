import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { READ_SIDE_PX, type Pixels } from './photo';
import type { ReaderPlatform, Runtime } from './platform';

/** Where the build leaves the models in a checkout. */
export const MODELS_DIR = fileURLToPath(new URL('../models', import.meta.url));

/** A file's path, or its bytes. */
export type NodePhoto = string | Uint8Array;

export async function decodeImage(photo: NodePhoto): Promise<Pixels> {
  const { data, info } = await sharp(photo, { autoOrient: true, failOn: 'truncated' })
    .resize(READ_SIDE_PX, READ_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, format: 'RGB' };
}

export function nodePlatform(
  options: { modelsDir?: string; threads?: number } = {},
): ReaderPlatform<NodePhoto> {
  const { modelsDir = MODELS_DIR, threads } = options;
  if (threads) sharp.concurrency(threads);
  // No photo is decoded twice, so a cache would only hold memory.
  sharp.cache(false);
  return {
    runtime: async () => createRequire(import.meta.url)('onnxruntime-node') as Runtime,
    loadModel: async (name) => join(modelsDir, `${name}.onnx`),
    decodeImage,
    threads,
  };
}
