// Installs the package from a tarball and from a git URL, outside the checkout, and uses each with no settings.
// The git install sees only what is committed.
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import manifest from '../package.json' with { type: 'json' };

const ROOT = resolve(import.meta.dirname, '..');
const PHOTO = join(ROOT, 'packages/reader/fixtures/clear-corn.jpg');
const MAY_BE_PACKED =
  /^(dist\/(cli|models|web)\/|LICENSES\/|(package\.json|README\.md|LICENSE|THIRD-PARTY-NOTICES\.md)$)/;
const NEVER_PACKED = /(^|\/)\.|\.(map|tsx?|sqlite|pem|key)$/;

// `npm run` lends its scripts the checkout's tools, which a user would not have.
const PATH = process.env
  .PATH!.split(delimiter)
  .filter((folder) => !folder.includes('node_modules'))
  .join(delimiter);
const NO_SETTINGS = { PATH };

async function run(
  cwd: string,
  command: string,
  args: string[],
  env: NodeJS.ProcessEnv = NO_SETTINGS,
): Promise<string> {
  return (await promisify(execFile)(command, args, { cwd, env, maxBuffer: 2 ** 26, timeout: 900_000 }))
    .stdout;
}

function npm(cwd: string, ...args: string[]): Promise<string> {
  return run(cwd, 'npm', [...args, '--loglevel=error'], { ...process.env, PATH });
}

function checkFiles(home: string): void {
  for (const file of globSync('**', { cwd: home, dot: true, ignore: ['node_modules'] })) {
    assert.match(file, MAY_BE_PACKED);
    assert.doesNotMatch(file, NEVER_PACKED);
    const bytes = readFileSync(join(home, file));
    assert.ok(
      ![`${ROOT}/apps`, `${ROOT}/packages`].some((path) => bytes.includes(path)),
      `${file} names the checkout`,
    );
  }
  assert.ok(existsSync(join(home, 'THIRD-PARTY-NOTICES.md')), 'The notices are missing');
}

async function checkServer(url: string): Promise<void> {
  async function get(path: string, init?: RequestInit): Promise<Response> {
    const answer = await fetch(new URL(path, url), init);
    assert.ok(answer.ok, `${path} answered ${answer.status}`);
    return answer;
  }
  assert.match(await (await get('/health')).text(), /"ok":true/);
  const script = /<script src="([^"]+)"/.exec(await (await get('/')).text())?.[1];
  assert.ok(script, 'The page names no script');
  assert.match((await get(script, { method: 'HEAD' })).headers.get('content-type')!, /javascript/);

  // The app works offline only if every file that its worker stores is there, fonts and models included.
  const stored = [...(await (await get('/sw.js')).text()).matchAll(/url:"([^"]+)"/g)].map(
    ([, path]) => path!,
  );
  assert.ok(['.ttf', '.onnx', '.wasm'].every((kind) => stored.some((path) => path.endsWith(kind))));
  for (const path of stored) await get(path, { method: 'HEAD' });
  assert.match(await (await get('/licences.txt')).text(), /SIL OPEN FONT LICENSE/);

  const body = JSON.stringify({ email: 'owner@example.com', password: 'a long enough password' });
  const signedUp = await get('/auth/sign-up', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  assert.match(await signedUp.text(), /"token":/);
}

async function whileServing(
  folder: string,
  bin: string,
  work: (url: string) => Promise<void>,
): Promise<void> {
  const env = { ...NO_SETTINGS, PORT: '0' };
  const server = spawn(bin, ['serve'], {
    cwd: folder,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 180_000,
  });
  const exited = once(server, 'exit');
  try {
    let url: string | undefined;
    for await (const line of createInterface(server.stdout)) {
      const entry = JSON.parse(line) as { msg: string; url: string };
      if (entry.msg !== 'started') continue;
      url = entry.url;
      break;
    }
    server.stdout.resume();
    assert.ok(url, 'The server did not start');
    await work(url);
  } finally {
    server.kill('SIGTERM');
  }
  assert.deepEqual(await exited, [0, null], 'The server did not stop cleanly');
}

async function checkInstall(folder: string, source: string): Promise<void> {
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--no-audit', '--no-fund', '--prefer-offline', source);
  checkFiles(join(folder, 'node_modules', manifest.name));

  const bin = join(folder, 'node_modules/.bin', manifest.name);
  const cli = (...args: string[]): Promise<string> => run(folder, bin, args);
  assert.equal(await cli('--version'), `${manifest.version}\n`);
  assert.match(await cli('--help'), /serve[^]*read[^]*backup[^]*restore/);
  await whileServing(folder, bin, async (url) => {
    await checkServer(url);
    await cli('backup', 'farm.tar');
  });
  assert.match(await cli('restore', '--replace', 'farm.tar'), /^Restored/);
  const reading = await cli('read', PHOTO);
  for (const printed of ['9428688', '43180', '10620'])
    assert.ok(reading.includes(printed), `${printed} is not in ${reading}`);
  console.log(`${source} installs and works (at ${Math.round(process.uptime())} s).`);
}

async function pack(folder: string): Promise<string> {
  await npm(ROOT, 'pack', '--pack-destination', folder);
  return join(folder, `${manifest.name}-${manifest.version}.tgz`);
}

const work = mkdtempSync(join(tmpdir(), 'grain-installs-'));
const results = await Promise.allSettled([
  pack(work).then((tarball) => checkInstall(join(work, 'from-tarball'), tarball)),
  checkInstall(join(work, 'from-git'), `git+${pathToFileURL(ROOT).href}`),
]);
rmSync(work, { recursive: true, force: true });
for (const result of results) {
  if (result.status === 'fulfilled') continue;
  console.error(result.reason);
  process.exitCode = 1;
}
