import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { sharedServer } from '../testing/shared-server';
import { startTestServer } from '../testing/test-server';

const BUNDLE = '_expo/entry-0123456789abcdef0123456789abcdef.js';
const folder = mkdtempSync(join(tmpdir(), 'grain-web-'));
afterAll(() => rmSync(folder, { recursive: true }));
mkdirSync(join(folder, 'web/_expo'), { recursive: true });
for (const [name, content] of Object.entries({
  'beside.txt': 'private',
  'web/.env.local': 'private',
  'web/index.html': '<title>App</title>',
  'web/sw.js': 'worker',
  'web/reader.wasm': 'wasm',
  [`web/${BUNDLE}`]: 'plain',
  [`web/${BUNDLE}.br`]: brotliCompressSync('compressed ahead'),
})) {
  writeFileSync(join(folder, name), content);
}

const { stranger } = await sharedServer({ WEB_DIR: join(folder, 'web') });
const get = (path: string, headers?: Record<string, string>) =>
  stranger.send('GET', path, undefined, headers);

test.each(['/', '/tickets/abc', '/reset?token=a.b', '/contracts/c-1/edit'])(
  '%s opens the app',
  async (path) => {
    const { status, text, headers } = await get(path);
    expect([status, text, headers.get('cache-control')]).toEqual([200, '<title>App</title>', 'no-cache']);
  },
);

test.each([
  ['GET', '/_expo/gone.js', '*/*'],
  ['GET', '/farms/abc/nothing', 'text/html'],
  ['GET', '/nothing', 'application/json'],
  ['POST', '/tickets', '*/*'],
])('%s %s is an error, not the app', async (method, path, accept) => {
  const { status, body } = await stranger.send(method, path, undefined, { accept });
  expect([status, body.error.code]).toEqual([404, 'not_found']);
});

test.each(['/..%2fbeside.txt', '/%2e%2e%2fbeside.txt', '/.env.local'])('%s is not served', async (path) => {
  const { status, text } = await get(path);
  expect([400, 404]).toContain(status);
  expect(text).not.toContain('private');
});

test('a hashed file is cached for good and sent compressed; others are asked for again', async () => {
  const bundle = await get(`/${BUNDLE}`, { 'accept-encoding': 'br' });
  expect([bundle.text, bundle.headers.get('cache-control')]).toEqual([
    'compressed ahead',
    'public, max-age=31536000, immutable',
  ]);
  expect((await get(`/${BUNDLE}`, { 'accept-encoding': 'identity' })).text).toBe('plain');

  const { headers } = await get('/sw.js');
  expect(headers.get('cache-control')).toBe('no-cache');
  const again = await get('/sw.js', { 'if-none-match': headers.get('etag')!, 'cache-control': 'max-age=0' });
  expect(again.status).toBe(304);
  expect((await get('/reader.wasm')).headers.get('content-type')).toBe('application/wasm');
});

test('pages are isolated for threads, load nothing from elsewhere, and work over plain HTTP', async () => {
  const { headers } = await get('/');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-embedder-policy': 'require-corp',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
  expect(headers.get('content-security-policy')).toContain(
    "default-src 'self';script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(headers.get('content-security-policy')).not.toMatch(/upgrade-insecure|https?:|\*/);
  expect(headers.has('strict-transport-security')).toBe(false);
});

test('with no web build the API still runs, and says what is missing', async () => {
  const bare = await startTestServer({
    WEB_DIR: join(folder, 'absent'),
    PUBLIC_URL: 'https://grain.example.com',
  });
  onTestFinished(() => bare.close());
  expect((await bare.stranger.send('GET', '/')).body.error.code).toBe('no_web_app');
  expect((await bare.stranger.send('GET', '/health')).headers.has('strict-transport-security')).toBe(true);
});
