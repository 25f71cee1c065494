import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newFile, newStorage } from '../backups/testing/storage';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { AS_JPEG, JPEG } from '../testing/planted-farm';
import { RCLONE, startBucket } from '../testing/test-bucket';
import { startTestServer } from '../testing/test-server';
import type { FileStore } from './file-store';
import { openStore } from './open-store';

async function bucketSettings() {
  const bucket = await startBucket();
  onTestFinished(bucket.stop);
  return { ...bucket, env: { ...bucket.env, PHOTO_STORE: 's3://grain/our photos/' } };
}

async function listed(store: FileStore, folder: string) {
  const files = [];
  for await (const file of store.list(folder)) files.push(file);
  return files.sort((a, b) => a.key.localeCompare(b.key));
}

describe.each([
  ['a folder', true, async () => (await newStorage({ sqlite: true })).env],
  ['a bucket', RCLONE, async () => (await bucketSettings()).env],
])('%s', (_name, isAtHand, settings) => {
  const newStore = async () => openStore(readSettings(await settings()).photoStore);

  test.runIf(isAtHand)('keeps, lists, replaces and removes files', async () => {
    const store = await newStore();
    const key = 'farms/a/tickets/x:1.jpg';
    expect([await store.read(key), await listed(store, 'farms')]).toEqual([undefined, []]);
    for (const each of [key, 'farms/a/papers/2.pdf', 'farms/ab/tickets/3.jpg']) await store.write(each, JPEG);
    const [paper, photo, ...others] = await listed(store, 'farms/a');
    expect([paper.key, photo.key, photo.size, others]).toEqual([
      'farms/a/papers/2.pdf',
      key,
      JPEG.length,
      [],
    ]);

    const sameSize = randomBytes(JPEG.length);
    await store.write(key, sameSize);
    expect(await store.read(key)).toEqual(sameSize);
    expect(await listed(store, 'farms/a')).toEqual([
      paper,
      expect.not.objectContaining({ stamp: photo.stamp }),
    ]);
    await store.remove(key);
    expect(await listed(store, 'farms/a')).toEqual([paper]);
  });

  test.runIf(isAtHand)('takes a large file, and gives it back', async () => {
    const [store, from, to, bytes] = [await newStore(), await newFile(), await newFile(), randomBytes(11e6)];
    writeFileSync(from, bytes);
    await store.upload('daily/large.tar', from);
    await store.download('daily/large.tar', to);
    expect(readFileSync(to).equals(bytes)).toBe(true);
  });
});

test.runIf(RCLONE)(
  'photos go to the bucket, and while it is down none is claimed or called missing',
  async () => {
    const bucket = await bucketSettings();
    const server = await startTestServer(bucket.env, { log: createLog('silent') });
    onTestFinished(() => server.close());
    const { owner } = await server.createFarm();
    for (const id of ['sent', 'late']) await owner.post('/tickets', { id, status: 'draft' });
    await owner.ok('PUT', '/tickets/sent/photo', JPEG, AS_JPEG);
    expect((await owner.send('GET', '/tickets/sent/photo')).bytes).toEqual(JPEG);
    expect(existsSync(join(server.services.settings.dataDir, 'farms'))).toBe(false);

    await bucket.stop();
    expect((await owner.send('PUT', '/tickets/late/photo', JPEG, AS_JPEG)).status).toBe(503);
    expect((await owner.send('GET', '/tickets/sent/photo')).status).toBe(503);
    expect((await owner.get('/tickets/late')).photoKey).toBeNull();
  },
);

test('a photo folder that cannot be written is a 503', async () => {
  const server = await startTestServer({}, { log: createLog('silent') });
  onTestFinished(() => server.close());
  const { owner } = await server.createFarm();
  await owner.post('/tickets', { id: 'load', status: 'draft' });
  // Permissions would not stop a test that runs as root.
  writeFileSync(join(server.services.settings.dataDir, 'farms'), 'in the way');
  expect((await owner.send('PUT', '/tickets/load/photo', JPEG, AS_JPEG)).status).toBe(503);
});

test("a bucket needs its address and keys among the server's own settings", () => {
  const others = { AWS_ACCESS_KEY_ID: 'a', AWS_SECRET_ACCESS_KEY: 'b' };
  expect(() => readSettings({ PHOTO_STORE: 's3://grain', ...others })).toThrow(
    'A bucket needs S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
  );
  expect(() => readSettings({ PHOTO_STORE: 'https://s3.example.com/grain' })).toThrow('PHOTO_STORE must be');
});
