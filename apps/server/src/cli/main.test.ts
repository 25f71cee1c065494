import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PACKAGE } from '../package-info';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { Client, PASSWORD, signUp } from '../testing/client';
import { spawnCli, spawnServer } from '../testing/server-process';
import { createTestStorage, POSTGRES_URL } from '../testing/test-database';
import { startTestServer } from '../testing/test-server';

async function storage(options?: { sqlite: boolean }) {
  const { env, remove } = await createTestStorage(options);
  onTestFinished(remove);
  return env;
}

test('--version and --help answer', async () => {
  const [version, help] = await Promise.all([spawnCli(['--version']).exited, spawnCli(['--help']).exited]);
  expect(version.stdout).toBe(`${PACKAGE.version}\n`);
  for (const word of ['serve', 'reset-password', 'DATABASE_URL']) expect(help.stdout).toContain(word);
});

test('servers start together on an empty database, log JSON, and finish their requests before they stop', async () => {
  const env = await storage();
  const [first, second = first] = await Promise.all([
    spawnServer(env),
    ...(POSTGRES_URL ? [spawnServer(env)] : []),
  ]);
  onTestFinished(() => [first, second].forEach(({ child }) => child.kill('SIGKILL')));
  const { token } = await signUp(first.url);

  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${second.url}/farms`, { method: 'POST', headers });
  await once(slow, 'continue');
  second.child.kill('SIGTERM');
  await vi.waitUntil(() => second.output.stdout.includes('stopping'), 10_000);
  slow.end(JSON.stringify({ name: 'Saved at the last moment' }));
  expect((await once(slow, 'response'))[0].resume().statusCode).toBe(201);

  const { code, stdout } = await second.exited;
  expect(code).toBe(0);
  const messages = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).msg);
  expect(messages.slice(-3)).toEqual(['stopping', 'request', 'stopped']);
  const next = await startTestServer(env);
  onTestFinished(() => next.close());
  expect((await new Client(next.url, token).get('/farms')).items).toHaveLength(1);
});

test('reset-password works beside a running server, and names an unknown account', async () => {
  const env = await storage();
  const server = await startTestServer(env);
  onTestFinished(() => server.close());
  const person = await server.signUp('pat@example.com');
  const signIn = async (password: string) =>
    (await server.stranger.send('POST', '/auth/sign-in', { email: person.email, password })).status;

  const [reset, unknown] = await Promise.all(
    ['Pat@Example.com', 'nobody@example.com'].map((email) => spawnCli(['reset-password', email], env).exited),
  );
  expect(await signIn(reset.stdout.trim())).toBe(200);
  expect(await signIn(PASSWORD)).toBe(401);
  expect((await person.send('GET', '/farms')).status).toBe(401);
  expect(unknown).toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/^There is no account .*\n$/),
  });
});

test('with no settings it serves only this machine, on port 8080', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    dataDir: join(process.cwd(), 'data'),
    databaseUrl: undefined,
    trustProxy: [],
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ DATABASE_URL: 'mysql://farm' }, 'DATABASE_URL must start with postgres://'],
  [{ PUBLIC_URL: 'grain.example.com' }, 'PUBLIC_URL must be like'],
  [{ AI_EXTRACTION_ENABLED: 'maybe' }, 'AI_EXTRACTION_ENABLED must be true or false'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list addresses'],
])('%j is refused with its name', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test('a start that fails says why', async () => {
  const env = await storage({ sqlite: true });
  const start = (more: object) =>
    startServer(readSettings({ ...env, PORT: '0', LOG_LEVEL: 'silent', ...more }));
  const running = await start({});
  const { port } = new URL(running.url);
  await expect(start({ ...(await storage()), PORT: port })).rejects.toThrow(`Port ${port} is in use`);
  await running.close();

  await expect(start({ DATABASE_URL: `postgres://farm:secret@127.0.0.1:${port}/grain` })).rejects.toThrow(
    `Cannot open the database at DATABASE_URL: connect ECONNREFUSED 127.0.0.1:${port}`,
  );
  const file = join(env.DATA_DIR, 'grain.sqlite');
  await expect(start({ DATA_DIR: file })).rejects.toThrow(`Cannot use ${file} as DATA_DIR`);
  writeFileSync(file, 'This is not a database, whatever its name says.'.repeat(20));
  await expect(start({})).rejects.toThrow(`${file} is damaged: file is not a database`);
});
