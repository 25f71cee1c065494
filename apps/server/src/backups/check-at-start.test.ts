import { closeSync, openSync, readFileSync, rmSync, writeFileSync, writeSync } from 'node:fs';
import { expect, test } from 'vitest';
import { sqlitePath } from '../db/open-database';
import { createLog } from '../log';
import { startTestServer } from '../testing/test-server';
import { backUpIfDue } from './backup-schedule';
import { restore } from './restore';
import { newStorage, signInTo } from './testing/storage';

async function stoppedServer() {
  const storage = await newStorage({ sqlite: true });
  const server = await storage.serve();
  const farm = await server.createFarm();
  await farm.owner.post('/buyers', { name: 'Riverside Co-op' });
  await backUpIfDue(server.services);
  await server.close();
  return {
    storage,
    path: sqlitePath(storage.dataDir),
    name: server.services.backupState.latest!.name,
    ...farm,
  };
}

/** Every page that names the buyer. */
function damage(path: string) {
  const [bytes, file] = [readFileSync(path), openSync(path, 'r+')];
  for (let at = 0; (at = bytes.indexOf('Riverside Co-op', at + 1)) > 0;)
    writeSync(file, Buffer.alloc(4096, 'x'), 0, 4096, at & -4096);
  closeSync(file);
}

test.each([
  ['cut to nothing', (path: string) => writeFileSync(path, '')],
  ['deleted', (path: string) => rmSync(path)],
  ['damaged', damage],
])('a database that was %s stops every start, and the advice mends it', async (_how, harm) => {
  const { storage, path, name, farmId, owner } = await stoppedServer();
  harm(path);
  for (let start = 0; start < 2; start++)
    await expect(storage.serve()).rejects.toThrow(`${name}\nRun: grain-tickets restore latest --replace`);
  await restore(storage, 'latest', { replace: true, now: Date.now });
  expect(
    await (await signInTo((await storage.serve()).url, farmId, owner.email)).list('/buyers'),
  ).toHaveLength(1);
});

test('damage that is met while serving is a 503, at /health too', async () => {
  const { storage, path, farmId, owner } = await stoppedServer();
  const server = await startTestServer(storage.env, { log: createLog('silent') });
  damage(path);
  const answers = [
    await (await signInTo(server.url, farmId, owner.email)).send('GET', '/buyers'),
    await server.stranger.send('GET', '/health'),
  ];
  await server.close();
  for (const { status, body } of answers) expect([status, body.error.code]).toEqual([503, 'damaged']);
});

test('a second server on one SQLite folder is refused, until the first has stopped', async () => {
  const storage = await newStorage({ sqlite: true });
  const first = await storage.serve();
  await expect(storage.serve()).rejects.toThrow('Another server is using');
  await first.close();
  await storage.serve();
});
