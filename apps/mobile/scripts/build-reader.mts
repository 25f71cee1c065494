import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { MODEL_NAMES } from '@grain/reader';
import { buildModels } from '@grain/reader/build';
import { build } from 'esbuild';

const LOADER = 'ort-wasm-simd-threaded.mjs';
const FILES = [
  'onnxruntime-web/ort-wasm-simd-threaded.wasm',
  ...MODEL_NAMES.map((name) => `@grain/reader/models/${name}.onnx`),
];

/** The runtime reserves 4 GB of shared memory as it starts, on one thread too, which phones refuse. It gets 1 GB. */
async function loaderForPhones(): Promise<string> {
  const [asked, given] = ['maximum:65536,shared:', 'maximum:16384,shared:'];
  const loader = await readFile(new URL(import.meta.resolve(`onnxruntime-web/${LOADER}`)), 'utf8');
  if (!loader.includes(asked)) throw new Error(`${LOADER} has changed how it reserves memory`);
  return loader.replace(asked, given);
}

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
  await writeFile(path.join(folder, LOADER), await loaderForPhones());
  for (const file of FILES) {
    await copyFile(fileURLToPath(import.meta.resolve(file)), path.join(folder, path.basename(file)));
  }
}
