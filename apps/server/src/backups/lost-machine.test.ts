import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../settings';
import { jpegOf } from '../sync/testing/jpeg';
import { PASSWORD } from '../testing/client';
import { AS_JPEG, plantFarm, signUpCrew } from '../testing/planted-farm';
import { spawnCli } from '../testing/server-process';
import { RCLONE, startBucket } from '../testing/test-bucket';
import { backUp } from './back-up';
import { backUpIfDue } from './backup-schedule';
import { restore, restorePhotos } from './restore';
import { filesUnder, newFile, newStorage, rowsIn, signInTo } from './testing/storage';

const now = Date.now;
const DAY = 86_400_000;

async function farmWithPhotos(more: Record<string, string> = {}) {
  const storage = await newStorage();
  const server = await storage.serve(more);
  const farm = await server.createFarm();
  async function scan(id: string) {
    await farm.owner.post('/tickets', { id, status: 'draft' });
    await farm.owner.ok('PUT', `/tickets/${id}/photo`, jpegOf(id), AS_JPEG);
  }
  for (const id of ['one', 'two']) await scan(id);
  return { storage, server, scan, photos: join(storage.dataDir, 'farms'), ...farm };
}

test.runIf(RCLONE)(
  'a machine is deleted whole, and comes back from the bucket with every record and photo',
  async () => {
    const bucket = await startBucket();
    onTestFinished(bucket.stop);
    const env = { ...bucket.env, BACKUP_STORE: 's3://grain/backups' };
    const lost = await newStorage();
    const server = await lost.serve(env);
    const { farmId, crew } = await plantFarm(server, await signUpCrew(server));
    const retake = (label: string) =>
      crew.owner.ok('PUT', `/farms/${farmId}/tickets/spot/photo`, jpegOf(label), AS_JPEG);
    await retake('first');
    await backUpIfDue(server.services);
    await retake('second');
    await server.services.photos.write(`farms/${farmId}/contracts/signed.pdf`, Buffer.from('%PDF'));
    server.advance(DAY);
    await backUpIfDue(server.services);
    expect(await crew.owner.get(`/farms/${farmId}/backup`)).toMatchObject({
      state: 'good',
      isKeptApart: true,
    });
    await server.close();
    const {
      sessions: _s,
      invites: _i,
      farms: _f,
      members: _m,
      commits: _c,
      history,
      ...records
    } = await rowsIn(lost);
    const photos = filesUnder(join(lost.dataDir, 'farms'));
    rmSync(lost.dataDir, { recursive: true });

    const fresh = await newStorage();
    await expect(fresh.serve(env)).rejects.toThrow('grain-tickets restore latest');
    expect(await spawnCli(['restore', 'latest'], { ...fresh.env, ...env }).exited).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('Restored 1 farm and 4 photos'),
      stderr: '',
    });
    expect(await rowsIn(fresh)).toMatchObject({ ...records, history: expect.arrayContaining(history) });
    expect(filesUnder(join(fresh.dataDir, 'farms'))).toEqual(photos);

    // The same backup also fills a bucket of photos.
    const other = await newStorage();
    const inBucket = { ...env, PHOTO_STORE: 's3://grain/live' };
    await restore(readSettings({ ...other.env, ...inBucket }), 'latest', { now });
    const owner = await signInTo((await other.serve(inBucket)).url, farmId, crew.owner.email);
    expect((await owner.send('GET', '/tickets/spot/photo')).bytes).toEqual(Buffer.from(jpegOf('second')));
  },
);

describe("the daily backup's photos", () => {
  test('are copied once, and again if the copy is lost', async () => {
    const { storage, server, scan } = await farmWithPhotos();
    const write = vi.spyOn(server.services.backupStore, 'write');
    async function copiedNextDay() {
      write.mockClear();
      server.advance(DAY);
      await backUpIfDue(server.services);
      return write.mock.calls.map(([key]) => key).filter((key) => key.startsWith('photos/'));
    }
    expect(await copiedNextDay()).toHaveLength(2);
    expect(await copiedNextDay()).toEqual([]);
    await scan('three');
    const copied = await copiedNextDay();
    expect(copied).toHaveLength(1);
    rmSync(join(storage.dataDir, 'snapshots', copied[0]));
    expect(await copiedNextDay()).toEqual(copied);
  });

  test('stay in it when they go missing from the server, and the Owner is told until they are put back', async () => {
    const { storage, server, owner, photos } = await farmWithPhotos();
    await backUpIfDue(server.services);
    const before = filesUnder(photos);
    rmSync(photos, { recursive: true });
    server.advance(DAY);
    await backUpIfDue(server.services);
    expect(await owner.get('/backup')).toMatchObject({ state: 'failing', problem: 'photos_missing' });

    await restorePhotos(storage, 'latest');
    expect(filesUnder(photos)).toEqual(before);
    server.advance(DAY);
    await backUpIfDue(server.services);
    expect(await owner.get('/backup')).toMatchObject({ state: 'good', problem: null });
  });

  test('are checked, and a damaged one stops the restore unless it is forced', async () => {
    const { storage, server } = await farmWithPhotos();
    await backUpIfDue(server.services);
    const pool = join(storage.dataDir, 'snapshots/photos');
    writeFileSync(join(pool, Object.keys(filesUnder(pool))[0]), 'rot');
    const fresh = { ...(await newStorage()), backupStore: storage.backupStore };
    await expect(restore(fresh, 'latest', { now })).rejects.toThrow("lacks 1 of this backup's photos");
    expect(await restore(fresh, 'latest', { now, force: true })).toMatchObject({ farms: 1, photos: 1 });
  });
});

test('`backup` adds to the daily ones, and `latest` is the last one made, whatever the clock said', async () => {
  const { storage, server, scan } = await farmWithPhotos();
  await backUpIfDue({ ...server.services, now: () => now() + 31 * DAY });
  await scan('three');
  expect((await spawnCli(['backup'], storage.env).exited).stdout).toContain('3 photos, 1 new');
  const fresh = { ...(await newStorage()), backupStore: storage.backupStore };
  expect(await restore(fresh, 'latest', { now })).toMatchObject({ photos: 3 });
});

test('a backup to a file never has no photos, or replaces a fuller one, unasked', async () => {
  const [{ storage, photos, farmId }, file] = [await farmWithPhotos(), await newFile()];
  await backUp(storage, file, now());
  const good = readFileSync(file);
  renameSync(photos, `${photos}-unmounted`);
  await expect(backUp(storage, await newFile(), now())).rejects.toThrow('Tickets have photos');
  renameSync(`${photos}-unmounted`, photos);
  rmSync(join(photos, farmId, 'tickets/one.jpg'));
  await expect(backUp(storage, file, now())).rejects.toThrow('holds more photos');
  expect(readFileSync(file).equals(good)).toBe(true);
  expect(await backUp(storage, file, now(), { force: true })).toMatchObject({ photos: 1 });
});

test('what a killed backup left is cleared by the next, whatever its name', async () => {
  const [{ storage }, file] = [await farmWithPhotos(), await newFile()];
  const folder = join(file, '..');
  const { child, exited } = spawnCli(['backup', join(folder, 'monday.tar')], storage.env);
  await vi.waitUntil(() => readdirSync(folder).length > 0, { timeout: 40_000, interval: 1 });
  child.kill('SIGKILL');
  await exited;
  expect(readdirSync(folder)).toEqual([expect.stringContaining('.partial-')]);
  await backUp(storage, file, now());
  expect(readdirSync(folder)).toEqual(['farm.tar']);
});

describe('a restore lets nobody back in', () => {
  async function removeOwnerAfterBackup() {
    const [{ storage, server, farmId, owner, hire }, file] = [await farmWithPhotos(), await newFile()];
    const partner = await hire();
    await owner.patch(`/members/${partner.userId}`, { role: 'owner' });
    await backUp(storage, file, now());
    // The founder is the one who goes.
    await partner.delete(`/members/${owner.userId}`);
    const account = await signInTo(server.url, farmId, partner.email);
    return { storage, server, file, farmId, gone: owner, partner, token: account.token };
  }

  test('by what was noted beside the backups', async () => {
    const { storage, server, file, farmId, gone, partner, token } = await removeOwnerAfterBackup();
    const change = { password: PASSWORD, newPassword: 'a-newer-password' };
    await server.stranger.ok('POST', '/auth/change-password', change, { authorization: `Bearer ${token}` });
    await server.close();

    const fresh = await newStorage();
    expect(await restore({ ...fresh, backupStore: storage.backupStore }, file, { now })).toMatchObject({
      withoutOwner: [],
    });
    const { url } = await fresh.serve();
    expect((await (await signInTo(url, farmId, gone.email)).send('GET', '/tickets')).status).toBe(403);
    await expect(signInTo(url, farmId, partner.email)).rejects.toThrow('401');
    const back = await signInTo(url, farmId, partner.email, change.newPassword);
    expect(await back.get(`/members/${gone.userId}`)).toMatchObject({
      role: 'employee',
      status: 'suspended',
    });
  });

  test('and with a file alone, whoever restores it says which Owner is still one', async () => {
    const { file, farmId, gone, partner } = await removeOwnerAfterBackup();
    const fresh = await newStorage();
    const { stdout } = await spawnCli(['restore', file], fresh.env).exited;
    expect(stdout).toContain(`grain-tickets make-owner ${farmId} EMAIL`);
    const { url } = await fresh.serve();
    const both = [await signInTo(url, farmId, gone.email), await signInTo(url, farmId, partner.email)];
    const statuses = () => Promise.all(both.map(async (each) => (await each.send('GET', '/tickets')).status));
    expect(await statuses()).toEqual([403, 403]);
    expect(await spawnCli(['make-owner', farmId, partner.email], fresh.env).exited).toMatchObject({
      code: 0,
    });
    expect(await statuses()).toEqual([403, 200]);
  });
});
