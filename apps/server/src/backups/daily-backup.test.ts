import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sqlitePath } from '../db/open-database';
import { AS_JPEG, JPEG } from '../testing/planted-farm';
import { spawnServer } from '../testing/server-process';
import type { TestServer } from '../testing/test-server';
import { restore } from './restore';
import { backUpIfDue, keepBackingUp } from './backup-schedule';
import { newStorage, signInTo } from './testing/storage';

async function setUp(options?: { sqlite: boolean }) {
  const storage = await newStorage(options);
  const folder = join(storage.dataDir, 'snapshots');
  const serve = (SNAPSHOT_DAYS = '3') => storage.serve({ SNAPSHOT_DAYS });
  const names = () =>
    existsSync(folder)
      ? readdirSync(folder)
          .filter((name) => name.endsWith('.tar'))
          .sort()
      : [];
  return { storage, folder, serve, names, days: () => names().map((name) => name.slice(0, 10)) };
}

async function runOn({ services }: TestServer, ...days: string[]) {
  for (const day of days) await backUpIfDue({ ...services, now: () => new Date(`${day}T12:00`).getTime() });
}

test('a server with no settings takes a snapshot as it starts, and restore takes that file', async () => {
  const { storage, folder, serve, names } = await setUp();
  const first = await serve();
  const { farmId, owner } = await first.createFarm();
  await owner.post('/tickets', { id: 'early', status: 'draft' });
  await owner.ok('PUT', '/tickets/early/photo', JPEG, AS_JPEG);
  await first.close();

  const { child, output, exited, url } = await spawnServer(storage.env);
  onTestFinished(() => void child.kill('SIGKILL'));
  await vi.waitUntil(() => output.stdout.includes('snapshot taken'), 20_000);
  await (await signInTo(url, farmId, owner.email)).post('/tickets', { status: 'draft' });
  // A crash leaves a write-ahead log, which must not be played over the restored file.
  child.kill('SIGKILL');
  await exited;

  await restore(storage, join(folder, names()[0]), { replace: true, now: Date.now });
  const back = await signInTo((await serve()).url, farmId, owner.email);
  expect(await back.list('/tickets')).toMatchObject([{ id: 'early' }]);
  expect((await back.send('GET', '/tickets/early/photo')).bytes).toEqual(JPEG);
});

test('a server that stays up takes one each day', async () => {
  const { serve, days } = await setUp();
  const server = await serve();
  await server.createFarm();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());

  const stop = keepBackingUp(server.services);
  await vi.waitUntil(() => server.logged.join().includes('snapshot taken'), 20_000);
  server.advance(25 * 3_600_000);
  vi.advanceTimersByTime(3 * 3_600_000);
  await vi.waitUntil(() => days().length > 1, 20_000);
  await stop();
  expect(days()).toHaveLength(2);
});

test('the newest days and the first of each month are kept, however long the machine was off', async () => {
  const { serve, days } = await setUp();
  const server = await serve();
  await server.createFarm();
  await runOn(
    server,
    '2026-09-29',
    '2026-09-30',
    '2026-10-01',
    '2026-10-02',
    '2026-10-03',
    '2026-10-04',
    '2028-04-01',
  );
  expect(days()).toEqual(['2026-09-29', '2026-10-01', '2026-10-03', '2026-10-04', '2028-04-01']);
});

test('an empty database takes none, and one started afresh leaves those of the lost one alone', async () => {
  const { folder, serve, names } = await setUp();
  const fresh = await (await newStorage()).serve({ SNAPSHOT_DAYS: '1', BACKUP_STORE: folder });
  const lost = await serve('1');
  await lost.createFarm();
  await runOn(lost, '2026-10-01', '2026-10-02');
  await lost.close();
  const good = names();

  await runOn(fresh, '2026-10-03');
  expect(names()).toEqual(good);
  await fresh.createFarm();
  await runOn(fresh, '2026-10-02', '2026-10-03', '2026-10-04');
  expect(names()).toEqual(expect.arrayContaining(good));
  expect(names()).toHaveLength(4);
  await expect(restore(fresh.services.settings, 'latest', { now: Date.now })).rejects.toThrow(
    'several databases',
  );
});

test('a damaged database is logged, and pushes out no good snapshot', async () => {
  const { storage, serve, days } = await setUp({ sqlite: true });
  const first = await serve('1');
  await (await first.createFarm()).owner.post('/buyers', { name: 'Riverside Co-op' });
  await runOn(first, '2026-10-01', '2026-10-02');
  await first.close();
  const server = await serve('1');
  const bytes = readFileSync(sqlitePath(storage.dataDir));
  const page = bytes.indexOf('Riverside Co-op') & -4096;
  writeFileSync(sqlitePath(storage.dataDir), bytes.fill('x', page, page + 4096));

  await runOn(server, '2026-10-03');
  expect(server.logged.join()).toMatch(/is damaged.*could not take a snapshot/);
  expect(days()).toEqual(['2026-10-01', '2026-10-02']);
});

test('a folder that cannot be written is logged and told to the Owner, and the next try succeeds', async () => {
  const { folder, serve, days } = await setUp();
  const server = await serve();
  const { owner } = await server.createFarm();
  expect(await owner.get('/backup')).toMatchObject({ state: 'waiting', lastGoodAt: null });
  writeFileSync(folder, 'in the way');
  await runOn(server, '2026-10-01');
  expect(server.logged.join()).toContain('could not take a snapshot');
  expect(await owner.get('/backup')).toMatchObject({ state: 'failing', problem: 'unreachable' });
  rmSync(folder);
  await runOn(server, '2026-10-01');
  expect(days()).toEqual(['2026-10-01']);
});

test('the Owner sees when the last one was made, and that it is old after two days', async () => {
  const server = await (await setUp()).serve();
  const { owner } = await server.createFarm();
  await backUpIfDue(server.services);
  const { lastGoodAt, ...status } = await owner.get('/backup');
  expect(status).toEqual({ state: 'good', problem: null, isKeptApart: false });
  server.advance(49 * 3_600_000);
  expect(await owner.get('/backup')).toMatchObject({ state: 'old', lastGoodAt });
});

test('SNAPSHOT_DAYS=0 takes none', async () => {
  const { serve, days } = await setUp();
  const server = await serve('0');
  await server.createFarm();
  await runOn(server, '2026-10-01');
  expect(days()).toEqual([]);
});
