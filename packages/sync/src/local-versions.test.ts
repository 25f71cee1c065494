import { addTicket, DRIVER, farmWithCorn, OWNER } from '@grain/ledger/testing';
import { describe, expect, it, vi } from 'vitest';
import { createLocalPhotoStore, createMemoryAuth, createMemoryRecordStore } from './index';
import { testDevice } from './testing/test-device';

const { device, files } = testDevice();
const { clock } = device;

describe('the in-memory RecordStore', () => {
  it('follows the same rules, and saves nothing on a preview', async () => {
    const store = createMemoryRecordStore({ member: DRIVER, clock, farm: await farmWithCorn() });
    const onChange = vi.fn();
    store.subscribe(onChange);
    const load = addTicket('1001', { binId: 'bin' });

    expect(await (await store.preview(load)).farm.get('bins', 'bin')).toMatchObject({ currentBu: 7500 });
    expect(await store.farm.get('bins', 'bin')).toMatchObject({ currentBu: 8000 });
    expect(await store.submit(load)).toMatchObject({ ok: true });
    expect(await store.submit(addTicket('01001'))).toMatchObject({ refusal: { code: 'duplicate' } });
    expect(await store.submit(addTicket('1002', { unitPrice: 4 }))).toMatchObject({
      refusal: { kind: 'forbidden' },
    });
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('stops an import between batches when asked', async () => {
    const store = createMemoryRecordStore({ member: OWNER, clock, farm: await farmWithCorn() });
    const stop = new AbortController();
    const commands = Array.from({ length: 600 }, (_, at) => addTicket(`t${at}`));
    const outcomes = await store.submitAll(commands, { signal: stop.signal, onProgress: () => stop.abort() });
    expect(outcomes.length).toBeLessThan(600);
    expect(await store.farm.range('tickets', { index: 'byDate' })).toHaveLength(outcomes.length);
  });
});

it('the in-memory AuthService keeps accounts, whatever the case of the address', async () => {
  const auth = createMemoryAuth(device.newId);
  const onChange = vi.fn();
  auth.onSessionChange(onChange);
  const session = await auth.signUp({ email: 'Pat@example.com', password: 'one' });
  await auth.signOut();
  await expect(auth.signUp({ email: 'pat@example.com', password: 'two' })).rejects.toMatchObject({
    status: 409,
  });
  await expect(auth.signIn({ email: 'pat@example.com', password: 'two' })).rejects.toMatchObject({
    status: 401,
  });
  await auth.signIn({ email: 'PAT@example.com', password: 'one' });
  expect(onChange.mock.calls.map(([changed]) => changed)).toEqual([session, null, session]);
});

it("the local PhotoStore keeps files under its farm's folder, whatever the id", async () => {
  const photos = createLocalPhotoStore(device.files, 'farm');
  const subject = { kind: 'ticket', id: '../t1' } as const;
  await photos.save(subject, Uint8Array.of(1));
  expect([...files.keys()]).toEqual([expect.stringMatching(/^farms\/farm\/tickets\/\w+\.jpg$/)]);
  expect(await photos.load(subject)).toEqual(Uint8Array.of(1));
  await photos.discard(subject);
  expect(await photos.load(subject)).toBeNull();
});
