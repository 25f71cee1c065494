import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { MODEL_NAMES } from '@grain/reader';
import { buildModels } from '@grain/reader/build';
import { build } from 'esbuild';

const FILES = [
  'onnxruntime-web/ort-wasm-simd-threaded.mjs',
  'onnxruntime-web/ort-wasm-simd-threaded.wasm',
  ...MODEL_NAMES.map((name) => `@grain/reader/models/${name}.onnx`),
];

/** Puts the reader's worker in `reader/`, with all that it loads beside it. Metro rejects the runtime's dynamic import. */
export async function buildReader(out: string): Promise<void> {
  const folder = path.join(out, 'reader');
  await mkdir(folder);
  buildModels();
  await build({
    entryPoints: [path.join(import.meta.dirname, '../src/platform/reader-worker.ts')],
    outfile: path.join(folder, 'worker.js'),
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
    conditions: ['onnxruntime-web-use-extern-wasm'],
  });
  for (const file of FILES) {
    await copyFile(fileURLToPath(import.meta.resolve(file)), path.join(folder, path.basename(file)));
  }
}
