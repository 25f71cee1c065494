// Builds the installable web app: npm run build:web -w @grain/mobile -- OUTDIR
import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { buildReader } from './build-reader.mjs';

const APP = path.resolve(import.meta.dirname, '..');
const COMPRESSIBLE = /\.(m?js|css|html|wasm|ttf|webmanifest)$/;

function exportApp(out: string): void {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', out], {
    cwd: APP,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** The worker holds every file of the build, the reader's models included, so that scanning needs no signal. */
async function writeServiceWorker(out: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(out, 'sw.js'),
    globDirectory: out,
    globPatterns: ['**/*'],
    // Metro keeps fonts and models under assets/…/node_modules, which is left out by default.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 50 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(auth|farms|health|flags|openapi\.json|licences\.txt)\b/],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotli));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

const target = path.resolve(process.argv[2] ?? path.join(APP, 'dist'));
// Expo empties its output folder, so it is never given one that a person named.
const out = await mkdtemp(path.join(tmpdir(), 'grain-web-'));
try {
  exportApp(out);
  await buildReader(out);
  await writeServiceWorker(out);
  const files = (await readdir(out, { recursive: true })).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => precompress(path.join(out, file))));
  await cp(out, target, { recursive: true });
} finally {
  await rm(out, { recursive: true, force: true });
}
