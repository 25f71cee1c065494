import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { openDatabase, sqlitePath } from '../db/open-database';
import { Client, PASSWORD } from '../testing/client';
import { JPEG } from '../testing/planted-farm';
import type { Storage } from './back-up';
import { closing } from './database-copy';
import { restore } from './restore';
import { newStorage } from './testing/storage';
import { RELEASED_FORMATS, STORED_OWNER, storedFormat } from './testing/stored-formats';

async function withStoredDatabase(format: number) {
  const storage = await newStorage({ sqlite: true });
  writeFileSync(sqlitePath(storage.dataDir), gunzipSync(readFileSync(storedFormat(format).database)));
  return storage;
}

async function expectStoredFarm(url: string) {
  const { token } = await new Client(url).post('/auth/sign-in', { email: STORED_OWNER, password: PASSWORD });
  const [farm] = await new Client(url, token).list('/farms');
  const owner = new Client(`${url}/farms/${farm.id}`, token);

  expect(await owner.list('/tickets')).toHaveLength(4);
  expect(await owner.get('/tickets/stored')).toMatchObject({ note: 'Señor “Wet”' });
  expect(await owner.get('/contracts/basis')).toMatchObject({ basis: -0.43219 });
  expect(await owner.get('/payments/payment')).toMatchObject({ amount: 1234.56 });
  expect(await owner.list('/history?table=bins&recordId=unused')).toHaveLength(2);

  const { currentBu } = await owner.get('/bins/bin');
  await owner.post('/tickets/spot/void', { reason: 'A write still works' });
  await owner.post('/movements', { binId: 'bin', type: 'out', bushels: 100, date: '2026-11-01' });
  expect([currentBu, (await owner.get('/bins/bin')).currentBu]).toEqual([8000 - 10 - 500, 7390]);
  return owner;
}

describe.each(RELEASED_FORMATS)('format %i', (format) => {
  test('its database opens', async () => {
    await expectStoredFarm((await (await withStoredDatabase(format)).serve()).url);
  });

  test('its backup restores', async () => {
    const storage = await newStorage();
    const restored = await restore(storage, storedFormat(format).backup, { now: Date.now });
    expect(restored).toMatchObject({ format, farms: 1, photos: 2 });
    const owner = await expectStoredFarm((await storage.serve()).url);
    expect((await owner.send('GET', '/tickets/spot/photo')).bytes).toEqual(JPEG);
  });

  test('it ends with the tables of a new database, so nothing changed without a new format', async () => {
    const schemaOf = async (storage: Storage) =>
      closing(await openDatabase(storage), ({ read }) =>
        sql`select sql from sqlite_schema order by name`.execute(read),
      );
    expect(await schemaOf(await withStoredDatabase(format))).toEqual(
      await schemaOf(await newStorage({ sqlite: true })),
    );
  });
});
