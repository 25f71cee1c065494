import './testing/phone';

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createClient, type OpenFarm } from '@grain/sync';
import { STORAGE_CONTRACT } from '@grain/sync/storage-contract';
import { createMMKV } from 'react-native-mmkv';

import { Network, nodeFetch, SERVER } from '@/testing/network';

import { createFarm, PASSWORD } from '../../../server/src/testing/client';
import { device } from './device';
import { createKeychain } from './keychain';
import { createPhoneStorage } from './phone-storage';
import { FIXTURES } from './testing/files';
import { expoSecureStore, journal, keychain, reinstall, sqlite, wipeMmkv } from './testing/native-storage';

const mmkv = createMMKV();
const FARM = 'server/people/pat/farm/';

beforeEach(() => {
  jest.restoreAllMocks();
  reinstall();
  keychain.items.clear();
  keychain.isLocked = false;
});

describe.each(['outbox', 'copy'])('a phone’s %s', (part) => {
  test.each(Object.entries(STORAGE_CONTRACT))('%s', (_, holds) =>
    holds(createPhoneStorage(), `${FARM}${part}/`),
  );
});

test('what format 1 left in MMKV is made durable at the first start, and the copy is left to MMKV', async () => {
  const keys = ['format', `${FARM}outbox/1`, `${FARM}photos/own/ticket-1`, `${FARM}copy/head`];
  for (const key of keys) mmkv.set(key, '1');
  expect(await createPhoneStorage().read(keys)).toEqual(['1', '1', '1', '1']);
  wipeMmkv();
  expect(await createPhoneStorage().read(keys)).toEqual(['1', '1', '1', null]);
  expect(sqlite.pragma('synchronous', { simple: true })).toBe(2);
});

test('a power cut that takes MMKV back in time neither loses a command nor brings one back', async () => {
  await createPhoneStorage().write([['new', 'ticket']]);
  mmkv.remove('new');
  mmkv.set('discarded', 'ticket');
  expect(await createPhoneStorage().read(['new', 'discarded'])).toEqual(['ticket', null]);
});

test('a write that the disk refuses half way is not saved, in any part', async () => {
  const storage = createPhoneStorage();
  await storage.write([['a', 'before']]);
  const { runAsync } = journal;
  jest
    .spyOn(journal, 'runAsync')
    .mockImplementationOnce(runAsync)
    .mockRejectedValueOnce(new Error('disk is full'));
  await expect(
    storage.write([
      ['a', 'after'],
      ['b', 'after'],
    ]),
  ).rejects.toThrow('disk is full');
  for (const each of [storage, createPhoneStorage()])
    expect(await each.read(['a', 'b'])).toEqual(['before', null]);
});

test('wiping MMKV at any write, with or without a crash, loses no saved ticket nor its photo', async () => {
  globalThis.fetch = nodeFetch;
  const { owner, farmId } = await createFarm(process.env.TEST_SERVER_URL!);
  const jpeg = new Uint8Array(readFileSync(path.join(FIXTURES, 'clear-corn.jpg')));
  const network = new Network();
  function start() {
    const storage = createPhoneStorage();
    return createClient(
      { ...device, storage, secrets: createKeychain(storage), fetch: network.fetchNow },
      SERVER,
    );
  }
  const open = async () => (await start()).openFarm(farmId, { live: false });
  await (await start()).auth.signIn({ email: owner.email, password: PASSWORD });
  await (await open()).sync();

  const saved: string[] = [];
  async function scanOfflineThenSync(farm: OpenFarm, id: string) {
    network.hasSignal = false;
    await farm.photos.save({ kind: 'ticket', id }, jpeg);
    const changes = { status: 'draft', ticketNo: id } as const;
    expect((await farm.records.submit({ name: 'ticket.save', input: { id, isNew: true, changes } })).ok).toBe(
      true,
    );
    saved.push(id);
    network.hasSignal = true;
    await farm.sync();
  }

  const { set } = mmkv;
  for (const crashes of [false, true]) {
    for (let point = 0, writes = 1; writes > point; point++) {
      const farm = await open();
      writes = 0;
      const spy = jest.spyOn(mmkv, 'set').mockImplementation((key, value) => {
        if (writes++ === point) wipeMmkv();
        if (crashes && writes > point) throw new Error('Killed');
        set(key, value);
      });
      await scanOfflineThenSync(farm, `${crashes}-${point}`).catch((error: Error) =>
        expect(error.message).toBe('Killed'),
      );
      farm.close();
      spy.mockRestore();
    }
  }

  network.hasSignal = true;
  const farm = await open();
  await farm.sync();
  expect(saved.length).toBeGreaterThan(5);
  for (const id of saved) {
    expect(await farm.records.farm.get('tickets', id)).toMatchObject({ ticketNo: id });
    expect((await owner.send('GET', `/tickets/${id}/photo`)).bytes).toHaveLength(jpeg.length);
  }
  expect(sqlite.prepare("SELECT key FROM kept WHERE key LIKE '%/copy/%'").all()).toEqual([]);
});

describe('the keychain', () => {
  const session = JSON.stringify({ token: 'secret', user: { id: 'user-1' } });
  const start = () => createKeychain(createPhoneStorage());

  test('answers on a locked phone and after a wipe of MMKV, but not to the app’s next installation', async () => {
    await start().write('session', session);
    keychain.isLocked = true;
    wipeMmkv();
    expect(await start().read('session')).toBe(session);
    reinstall();
    expect(await start().read('session')).toBeNull();
    expect(keychain.items.size).toBe(0);
  });

  test('keeps the session of format 1, and lets the background use it', async () => {
    await expoSecureStore.setItemAsync('session', session);
    mmkv.set('app/user', '"user-1"');
    expect(await start().read('session')).toBe(session);
    keychain.isLocked = true;
    expect(await start().read('session')).toBe(session);
  });
});
