import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PACKAGE } from '../package-info';
import { Client, signUp } from '../testing/client';
import { startTestServer } from '../testing/test-server';

const CADDYFILE = join(PACKAGE.root, 'deploy/Caddyfile');
const HAS_CADDY = spawnSync('caddy', ['version']).status === 0;

async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

test.runIf(HAS_CADDY)('behind the Caddyfile, sign-up closes by itself', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { dataDir: HOME } = server.services.settings;
  const url = `http://127.0.0.1:${await freePort()}`;
  // On plain HTTP and loopback, so that it asks nobody for a certificate.
  const site = readFileSync(CADDYFILE, 'utf8')
    .replace('grain.example.com {', `${url} {\nbind 127.0.0.1`)
    .replaceAll('127.0.0.1:8080', new URL(server.url).host);
  writeFileSync(join(HOME, 'Caddyfile'), `{\nadmin off\nauto_https off\n}\n${site}`);
  const caddy = spawn('caddy', ['run'], {
    cwd: HOME,
    env: { HOME, PATH: process.env.PATH },
    stdio: 'ignore',
  });
  const exited = once(caddy, 'close');
  onTestFinished(async () => void (caddy.kill('SIGKILL'), await exited));
  await vi.waitFor(() => new Client(url).get('/health'), 20_000);

  await signUp(url);
  await expect(signUp(url)).rejects.toThrow('invite_required');
});

test.runIf(HAS_CADDY)('no failed request, such as a cut upload, makes Caddy take the server for down', () => {
  const config = String(execFileSync('caddy', ['adapt', '--config', CADDYFILE], { stdio: 'pipe' }));
  expect(config).toContain('reverse_proxy');
  expect(config).not.toContain('"passive"');
});
