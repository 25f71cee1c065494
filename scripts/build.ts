// Builds what is missing or out of date under dist/: the reader's models, the command line and the web app.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildModels } from '@grain/reader/build';
import { globSync } from 'tinyglobby';
import { buildCommandLine } from './build-command-line';
import { licencesOfPackages } from './licences';

const ROOT = resolve(import.meta.dirname, '..');
const DIST = join(ROOT, 'dist');
/** No slash may stand inside braces: tinyglobby then skips those folders without a word. */
const WEB_SOURCES = [
  '{package-lock.json,THIRD-PARTY-NOTICES.md}',
  'packages/*/{src,models}/**',
  'apps/mobile/*.{js,json}',
  'apps/mobile/{src,assets,public,scripts}/**',
];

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
  // It goes with the web app, so that whoever is served the code can get its licences too.
  writeFileSync(join(web, 'licences.txt'), licencesOfPackages(ROOT));
  writeFileSync(stampFile, stamp);
}

buildModels();
await buildCommandLine(DIST);
buildWeb();
