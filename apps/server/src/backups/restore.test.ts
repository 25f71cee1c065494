import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { FORMAT } from '@grain/ledger';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sqlitePath } from '../db/open-database';
import { OperatorError } from '../operator-error';
import { appOf, newTicket, stock } from '../sync/testing/crew';
import { jpegOf } from '../sync/testing/jpeg';
import { AS_JPEG, JPEG, plantFarm, signUpCrew } from '../testing/planted-farm';
import { spawnCli } from '../testing/server-process';
import { POSTGRES_URL } from '../testing/test-database';
import { bufferEntry, writeArchive } from './archive';
import { backUp } from './back-up';
import { restore } from './restore';
import { filesUnder, newFile, newStorage, rowsIn, signInTo } from './testing/storage';
import { storedFormat } from '../upgrades/testing/stored-formats';

const now = Date.now;
const BACKUP = storedFormat(1).backup;

async function storageInUse(options?: { sqlite: boolean }) {
  const storage = await newStorage(options);
  const server = await storage.serve();
  const farm = await server.createFarm('In use');
  await farm.owner.post('/tickets', { id: 'mine', status: 'draft' });
  await farm.owner.ok('PUT', '/tickets/mine/photo', JPEG, AS_JPEG);
  return { storage, server, ...farm };
}

test("after a restore to last night, today's tickets and photos come back and a removed member stays out", async () => {
  const [storage, file] = [await newStorage(), await newFile()];
  const before = await storage.serve();
  const { farmId, owner, hire } = await before.createFarm();
  const links = await stock(owner);
  const [driver, leaver] = [await hire(), await hire()];
  const [office, cab] = [await appOf(before.url, farmId, owner), await appOf(before.url, farmId, driver)];
  async function haul(label: string) {
    const id = await cab.do(newTicket(links));
    await cab.photos.save({ kind: 'ticket', id }, jpegOf(label));
    await cab.sync();
    return id;
  }
  const yesterday = await haul('yesterday');
  const backup = await spawnCli(['backup', file], storage.env).exited;
  expect(backup).toMatchObject({ code: 0, stdout: expect.stringContaining('the database and 1 photo') });
  const today = await haul('today');
  await office.do({ name: 'member.remove', input: { id: leaver.userId } });
  await office.sync();
  await before.close();

  // The machine is lost, and a new one takes its address.
  const fresh = await newStorage();
  expect(await spawnCli(['restore', file], fresh.env).exited).toMatchObject({ code: 0, stderr: '' });
  const { url } = await fresh.serve({ PORT: new URL(before.url).port });
  const [rest, gone] = [await signInTo(url, farmId, owner.email), await signInTo(url, farmId, leaver.email)];
  expect((await rest.list('/tickets')).map(({ id }) => id)).toEqual([yesterday]);
  expect((await leaver.send('GET', '/tickets')).status).toBe(401);
  expect((await gone.send('GET', '/tickets')).body.error.code).toBe('suspended');

  await office.signIn().then(office.sync);
  await office.do({ name: 'member.confirm', input: { id: driver.userId } });
  await office.sync();
  await cab.signIn().then(cab.sync);

  expect((await gone.send('GET', '/tickets')).body.error.code).toBe('not_member');
  expect(await rest.get(`/bins/${links.binId}`)).toMatchObject({ currentBu: 7000 });
  for (const [label, id] of Object.entries({ yesterday, today })) {
    expect((await rest.send('GET', `/tickets/${id}/photo`)).bytes).toEqual(Buffer.from(jpegOf(label)));
  }
});

const DIRECTIONS = POSTGRES_URL
  ? [
      ['sqlite', 'postgres'],
      ['postgres', 'sqlite'],
      ['postgres', 'postgres'],
    ]
  : [['sqlite', 'sqlite']];

test.each(DIRECTIONS)('every row and photo goes from %s to %s', async (fromKind, toKind) => {
  const [from, to] = [
    await newStorage({ sqlite: fromKind === 'sqlite' }),
    await newStorage({ sqlite: toKind === 'sqlite' }),
  ];
  const [server, file] = [await from.serve(), await newFile()];
  const { farmId, crew } = await plantFarm(server, await signUpCrew(server));
  for (const label of ['first', 'second']) {
    await crew.owner.ok('PUT', `/farms/${farmId}/tickets/spot/photo`, jpegOf(label), AS_JPEG);
  }
  const photos = filesUnder(join(from.dataDir, 'farms'));
  writeFileSync(join(from.dataDir, 'farms', farmId, 'incoming/1.partial'), 'half a photo');
  // Enough to be copied in several pages.
  const many = Array.from({ length: 2500 }, (_, at) => ({
    farmId,
    recordId: `r${at % 7}`,
    field: `f${at}`,
    version: 2 ** 40,
  }));
  await server.services.database.write((tx) => tx.insertInto('fieldWrites').values(many).execute());

  // The picture, the one that it replaced, and that one again as the ticket's first original.
  expect(await backUp(from, file, now())).toMatchObject({ photos: 3 });
  expect(readdirSync(dirname(file))).toEqual(['farm.tar']);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(await restore(to, file, { now })).toMatchObject({ farms: 1, keptIn: [] });

  const { sessions, invites, farms, members, commits, history, ...untouched } = await rowsIn(from);
  const restored = await rowsIn(to);
  expect(restored).toMatchObject({ ...untouched, sessions: [], invites: [] });
  expect(restored.history).toEqual(expect.arrayContaining(history));
  expect(restored.commits).toEqual(expect.arrayContaining(commits));
  expect([restored.farms.length, restored.members.length]).toEqual([farms.length, members.length]);
  expect([sessions.length, invites.length]).toEqual([6, 1]);
  expect(filesUnder(join(to.dataDir, 'farms'))).toEqual(photos);
});

describe('backup', () => {
  test('takes one moment of a server that is being written to', async () => {
    const { storage, owner } = await storageInUse();
    const [links, file, to] = [await stock(owner), await newFile(), await newStorage()];
    const load = () =>
      owner.post('/tickets', newTicket({ ...links, contractId: null, grossLbs: 32_056 }).input.changes);
    await load();
    let isDone = false;
    const backup = backUp(storage, file, now()).finally(() => (isDone = true));
    while (!isDone) await load();
    await backup;

    await restore(to, file, { now });
    const { tickets, bins } = await rowsIn(to);
    // One ticket is the Draft, and each of the others takes one bushel. Bushels are stored in hundredths.
    expect(JSON.parse(bins[0]).currentBu / 100).toBe(8000 - (tickets.length - 1));
  });

  test('replaces an older backup, but no other file, and never with an empty or a lesser one', async () => {
    const [{ storage }, file] = [await storageInUse(), await newFile()];
    writeFileSync(file, 'Notes on the harvest');
    await expect(backUp(storage, file, now())).rejects.toThrow('is not a backup');
    writeFileSync(file, readFileSync(BACKUP));
    await expect(backUp(await newStorage(), file, now())).rejects.toThrow('There is nothing to back up');
    expect(filesUnder(dirname(file))).toEqual({ 'farm.tar': readFileSync(BACKUP, 'base64') });

    await expect(backUp(storage, file, now())).rejects.toThrow('holds more photos');
    await backUp(storage, file, now(), { force: true });
    await backUp(storage, file, now());
    expect(await restore(await newStorage(), file, { now })).toMatchObject({ photos: 1 });
  });

  test('says why it cannot write', async () => {
    const { storage } = await storageInUse();
    expect(
      await spawnCli(['backup', join(storage.dataDir, 'unmounted/farm.tar')], storage.env).exited,
    ).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Could not back up to .*no such file or directory.*\n$/),
    });
  });
});

describe('restore over data', () => {
  test('must be asked for, and keeps what it replaces', async () => {
    const { storage, server, farmId, owner } = await storageInUse();
    await server.close();
    const [rows, files] = [await rowsIn(storage), filesUnder(storage.dataDir)];
    await expect(restore(storage, BACKUP, { now })).rejects.toThrow('Add --replace');
    expect([await rowsIn(storage), filesUnder(storage.dataDir)]).toEqual([rows, files]);

    const { keptIn } = await restore(storage, BACKUP, { replace: true, now });
    expect((await rowsIn(storage)).farms).toEqual([
      expect.stringContaining('Planted'),
      expect.stringContaining('Prairie View'),
    ]);
    expect(filesUnder(join(storage.dataDir, 'farms', farmId))).toEqual({});
    expect(readFileSync(join(keptIn[0], 'farms', farmId, 'tickets/mine.jpg'))).toEqual(JPEG);

    await restore(storage, join(keptIn[0], 'database.tar'), { replace: true, now });
    const back = await signInTo((await storage.serve()).url, farmId, owner.email);
    expect(await back.list('/tickets')).toMatchObject([{ id: 'mine' }]);
  });

  test('keeps a photo that is newer than the backup', async () => {
    const [{ storage, server, farmId, owner }, file] = [await storageInUse(), await newFile()];
    await backUp(storage, file, now());
    await owner.ok('PUT', '/tickets/mine/photo', jpegOf('newer'), AS_JPEG);
    await server.close();

    await restore(storage, file, { replace: true, now });
    const photos = filesUnder(join(storage.dataDir, 'farms', farmId, 'tickets'));
    expect(photos['mine.jpg']).toBe(JPEG.toString('base64'));
    expect(Object.values(photos)).toContain(Buffer.from(jpegOf('newer')).toString('base64'));
  });

  test.each([0, 4096])('mends a SQLite file that is damaged from byte %i, and keeps it', async (from) => {
    const { storage, server } = await storageInUse({ sqlite: true });
    await server.close();
    const damaged = readFileSync(sqlitePath(storage.dataDir)).fill('x', from);
    writeFileSync(sqlitePath(storage.dataDir), damaged);

    await expect(restore(storage, BACKUP, { now })).rejects.toThrow('Add --replace');
    const { keptIn } = await restore(storage, BACKUP, { replace: true, now });
    expect((await rowsIn(storage)).tickets).toHaveLength(137);
    expect(readFileSync(join(keptIn[0], 'grain.sqlite')).equals(damaged)).toBe(true);
  });

  test('is refused while a server has the SQLite file open', async () => {
    const { storage, owner } = await storageInUse({ sqlite: true });
    expect(await spawnCli(['restore', '--replace', BACKUP], storage.env).exited).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('is in use. Stop the server'),
    });
    await owner.patch('/tickets/mine', { note: 'Still here' });
  });

  test.runIf(POSTGRES_URL)('is all at once for a server that runs on PostgreSQL', async () => {
    const [{ storage, server, farmId, owner }, file] = [await storageInUse(), await newFile()];
    await backUp(storage, file, now());
    const restored = restore(storage, file, { replace: true, now });
    let status = 201;
    while (status === 201) ({ status } = await owner.send('POST', '/tickets', { status: 'draft' }));
    await restored;

    expect(status).toBe(401);
    // One write may have been waiting for the restore to commit.
    const tickets = await (await signInTo(server.url, farmId, owner.email)).list('/tickets');
    expect(tickets.length).toBeLessThanOrEqual(2);
    expect(tickets).toContainEqual(expect.objectContaining({ id: 'mine' }));
  });
});

describe('a bad file', () => {
  async function archiveOf(entries: Record<string, string>) {
    const file = await newFile();
    await writeArchive(
      file,
      Object.entries(entries).map(([name, text]) => bufferEntry(name, Buffer.from(text))),
    );
    return file;
  }
  const label = (format: number) =>
    JSON.stringify({ format, takenAt: '2026-10-12T00:00:00Z', version: '9.0.0' });

  test.each([
    [{ 'backup.json': label(FORMAT + 1), 'new-kind': '' }, 'newer than this server'],
    [{ 'backup.json': '{' }, 'backup.json cannot be read'],
    [{ 'backup.json': label(1) }, 'it holds no database'],
    [{ 'backup.json': label(1), 'farms/../../x.jpg': '' }, 'which no backup does'],
    [{ 'notes.txt': '' }, 'is not a backup'],
  ])('%j is refused', async (entries, message) => {
    const storage = await newStorage();
    await expect(restore(storage, await archiveOf(entries), { now })).rejects.toThrow(message);
    expect(readdirSync(storage.dataDir)).toEqual([]);
  });

  test('cut anywhere, or with any bit of its contents changed, is refused before anything changes', async () => {
    const [{ storage, server }, file] = [await storageInUse(), await newFile()];
    await server.close();
    const [rows, files] = [await rowsIn(storage), filesUnder(storage.dataDir)];
    const good = readFileSync(BACKUP);
    // A tar's padding means nothing, nor does the way that a header spells its own checksum.
    const places = [...good.keys()].filter((at) => good[at] !== 0 && (at % 512 < 148 || at % 512 > 155));
    const place = fc.oneof(
      fc.constantFrom(...places.slice(0, 400), ...places.slice(-900)),
      fc.constantFrom(...places),
    );
    const flipped = fc
      .tuple(place, fc.nat(7))
      .map(([at, bit]) => good.map((byte, i) => (i === at ? byte ^ (1 << bit) : byte)));
    const cut = place.chain((at) => fc.constantFrom(at, at - (at % 512))).map((at) => good.subarray(0, at));

    await fc.assert(
      fc.asyncProperty(fc.oneof(flipped, cut), async (bytes) => {
        writeFileSync(file, bytes);
        await expect(restore(storage, file, { replace: true, now })).rejects.toThrow(OperatorError);
      }),
      { seed: 7, numRuns: 100, endOnFailure: true },
    );
    expect([await rowsIn(storage), filesUnder(storage.dataDir)]).toEqual([rows, files]);
  });
});
