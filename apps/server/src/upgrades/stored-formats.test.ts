import { TABLE_NAMES, TABLES } from '@grain/ledger';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { backUp } from '../backups/back-up';
import type { Storage } from '../settings';
import { closing } from '../backups/database-copy';
import { restore } from '../backups/restore';
import { newFile, newStorage } from '../backups/testing/storage';
import { openDatabase } from '../db/open-database';
import { checkTotals, readRecords } from '../sync/testing/simulator/audit';
import { Client, PASSWORD } from '../testing/client';
import { JPEG } from '../testing/planted-farm';
import {
  RELEASED_FORMATS,
  STORED_FARM,
  STORED_OWNER,
  storedFigures,
  storedFormat,
} from './testing/stored-formats';
import { serverFigures, withStoredDatabase } from './testing/stored-server';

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
  const figures = storedFigures(format);

  test('its database opens, with the figures that it had', async () => {
    const { url, services } = await (await withStoredDatabase(format)).serve();
    expect(await serverFigures(services.database)).toEqual(figures.database);
    await expectStoredFarm(url);
  });

  test('its rows become whole rows of today, and their totals add up', async () => {
    const database = await openDatabase(await withStoredDatabase(format));
    const records = await closing(database, ({ read }) => readRecords(read, STORED_FARM.id));
    for (const table of TABLE_NAMES)
      expect(TABLES[table].schema.array().parse(records[table])).toEqual(records[table]);
    checkTotals(records);
  });

  test('its database can be backed up before it is upgraded', async () => {
    const [file, restored] = [await newFile(), await newStorage()];
    // The stored database comes without its photos.
    await backUp(await withStoredDatabase(format), file, Date.now(), { force: true });
    expect(await restore(restored, file, { now: Date.now })).toMatchObject({ format });
    expect(await closing(await openDatabase(restored), serverFigures)).toEqual(figures.database);
  });

  test('its backup restores', async () => {
    const storage = await newStorage();
    const restored = await restore(storage, storedFormat(format).backup, { now: Date.now });
    expect(restored).toMatchObject({ format, farms: 2, photos: 5 });
    const { url, services } = await storage.serve();
    expect(await serverFigures(services.database)).toEqual(figures.backup);
    const owner = await expectStoredFarm(url);
    expect((await owner.send('GET', '/tickets/spot/photo')).bytes).toEqual(JPEG);
  });

  test('it ends with the tables of a new database, so nothing changed without a new format', async () => {
    const schemaOf = async (storage: Storage) =>
      closing(await openDatabase(storage), ({ read }) =>
        sql`select sql from sqlite_schema order by name`.execute(read),
      );
    expect(await schemaOf(await withStoredDatabase(format, { sqlite: true }))).toEqual(
      await schemaOf(await newStorage({ sqlite: true })),
    );
  });
});
