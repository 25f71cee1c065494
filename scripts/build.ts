// Builds what is missing or out of date under dist/: the reader's models, the command line and the web app.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildModels } from '@grain/reader/build';
import { build } from 'esbuild';
import { globSync } from 'tinyglobby';
import manifest from '../package.json' with { type: 'json' };

const ROOT = resolve(import.meta.dirname, '..');
const DIST = join(ROOT, 'dist');
const WEB_SOURCES = [
  'package-lock.json',
  'packages/*/{src,models}/**',
  'apps/mobile/{*.{js,json},{src,assets,public,scripts}/**}',
];

/** Workspaces are inlined, so the package installs with only the root's dependencies. */
async function buildCommandLine(): Promise<void> {
  const outdir = join(DIST, 'cli');
  rmSync(outdir, { recursive: true, force: true });
  await build({
    entryPoints: [join(ROOT, 'apps/server/src/cli/main.ts')],
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    // An inlined CommonJS library still requires Node's own modules.
    banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
  });
  // The reader looks for its models in ../models, here as in its own package.
  cpSync(join(ROOT, 'packages/reader/models'), join(DIST, 'models'), { recursive: true });
}

function fingerprint(patterns: string[]): string {
  const hash = createHash('sha256');
  const files = globSync(patterns, { cwd: ROOT, ignore: ['**/*.test.*', '**/testing/**'] });
  for (const file of files.sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

function buildWeb(): void {
  const [web, stampFile] = [join(DIST, 'web'), join(DIST, 'web.stamp')];
  const stamp = fingerprint(WEB_SOURCES);
  if (existsSync(web) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  console.error('Building the web app. This takes a minute or two.');
  for (const path of [stampFile, web]) rmSync(path, { recursive: true, force: true });
  // Standard output stays clean for `npm pack`, which prints the file's name there.
  execFileSync(process.execPath, ['--import', 'tsx', 'apps/mobile/scripts/build-web.mts', web], {
    cwd: ROOT,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  writeFileSync(stampFile, stamp);
}

buildModels();
await buildCommandLine();
buildWeb();
