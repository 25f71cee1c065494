import { once } from 'node:events';
import { request, type ClientRequest } from 'node:http';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../db/open-database';
import { FarmTurns } from '../farms/turns';
import { DAILY_BYTES, LIMITS } from '../limits';
import type { Client } from '../testing/client';
import { AS_JPEG, JPEG } from '../testing/planted-farm';
import { sharedServer } from '../testing/shared-server';
import { POSTGRES_URL } from '../testing/test-database';

const server = await sharedServer();
const CSV = Buffer.from('Ticket,Date,Buyer,Crop,Bushels\n1,2026-10-12,Co-op,Corn,900\n');
const PREVIEW = '/imports/tickets?preview=true';

function open(client: Client, method: string, path: string, headers = {}): ClientRequest {
  const sent = request(client.url + path, {
    method,
    headers: { authorization: `Bearer ${client.token}`, ...headers },
  });
  onTestFinished(() => void sent.destroy());
  return sent.on('error', () => {});
}

function lower<Limits extends object>(limits: Limits, to: Partial<Record<keyof Limits, number>>) {
  const before = { ...limits };
  Object.assign(limits, to);
  onTestFinished(() => void Object.assign(limits, before));
}

test('a job whose turn does not come in time is refused and never runs, and other farms do not wait', async () => {
  const turns = new FarmTurns({ atOnce: 1, waitMs: 20 });
  const late = vi.fn(async () => {});
  await turns.take('slow', async () => {
    await expect(turns.take('slow', late)).rejects.toMatchObject({ status: 503, code: 'busy' });
    expect(await turns.take('other', async () => 'done')).toBe('done');
  });
  await turns.take('slow', async () => {});
  expect(late).not.toHaveBeenCalled();
});

test.runIf(POSTGRES_URL)("twelve writes that wait on one farm's lock leave another farm served", async () => {
  const [locked, other] = [await server.createFarm(), await server.createFarm()];
  const elsewhere = await openDatabase(server.services.settings);
  onTestFinished(() => elsewhere.close());
  const turn = vi.spyOn(server.services.turns.writes, 'take');
  const { waiting } = await elsewhere.write(async (tx) => {
    await sql`select 1 from farms where id = ${locked.farmId} for update`.execute(tx);
    const waiting = Array.from({ length: 12 }, () => locked.owner.post('/tickets', { status: 'draft' }));
    await vi.waitUntil(() => turn.mock.calls.length === 12, 8000);
    await other.owner.post('/tickets', { status: 'draft' });
    expect(await locked.owner.list('/tickets')).toEqual([]);
    return { waiting };
  });
  expect(await Promise.all(waiting)).toHaveLength(12);
});

test("a farm's imports take turns before they are read, and one that is dropped passes its turn on", async () => {
  const [{ owner }, other] = [await server.createFarm(), await server.createFarm()];
  const stalled = open(owner, 'POST', PREVIEW, { 'content-length': 60e6, 'content-type': 'text/csv' });
  stalled.write(CSV);
  await other.owner.ok('POST', PREVIEW, CSV);
  let answered = 0;
  const previews = Array.from({ length: 20 }, () => owner.ok('POST', PREVIEW, CSV).then(() => answered++));
  await other.owner.ok('POST', PREVIEW, CSV);
  await owner.post('/tickets', { status: 'draft' });
  expect(answered).toBe(0);
  stalled.destroy();
  await Promise.all(previews);
});

test('a download that is no longer read is cut off, and frees its turn', async () => {
  const { owner } = await server.createFarm();
  await owner.post('/tickets', { id: 'load', status: 'draft' });
  await owner.ok('PUT', '/tickets/load/photo', Buffer.concat([JPEG, Buffer.alloc(14e6)]), AS_JPEG);
  lower(LIMITS, { stalledDownloadMs: 300 });
  const unread = [1, 2, 3].map(() => once(open(owner, 'GET', '/exports/everything.zip').end(), 'response'));
  // The last to arrive has no turn until one of the others is cut off, and any of them may be that one.
  const responses = await Promise.all(unread);
  const reads = responses.map(([response]) => response.toArray());
  await expect(Promise.all(reads)).rejects.toThrow('aborted');
});

test('an account that has sent a day of edits is told to wait, and nobody else is', async () => {
  const { owner, hire } = await server.createFarm();
  const driver = await hire();
  await driver.post('/tickets', { id: 'load', status: 'draft' });
  lower(DAILY_BYTES, { edits: 1000 });
  await driver.patch('/tickets/load', { note: 'x'.repeat(2000) });
  const { status, body } = await driver.send('PATCH', '/tickets/load', { note: 'More' });
  expect([status, body.error.message]).toEqual([429, expect.stringContaining("a day's limit of changes")]);
  await owner.patch('/tickets/load', { note: 'Fine' });
  server.advance(86_400_000);
  await driver.patch('/tickets/load', { note: 'More' });
});

test("an account that has replaced a day's photos may still send new ones", async () => {
  const { owner } = await server.createFarm();
  for (const id of ['old', 'new']) await owner.post('/tickets', { id, status: 'draft' });
  lower(DAILY_BYTES, { replacedPhotos: 1000 });
  const put = async (id: string, fill: string) =>
    (
      await owner.send(
        'PUT',
        `/tickets/${id}/photo`,
        Buffer.concat([JPEG, Buffer.alloc(1000, fill)]),
        AS_JPEG,
      )
    ).status;
  expect([
    await put('old', 'a'),
    await put('old', 'b'),
    await put('old', 'c'),
    await put('new', 'a'),
  ]).toEqual([200, 200, 429, 200]);
});

test('an account creates only so many farms', async () => {
  const person = await server.signUp();
  lower(LIMITS, { farmsPerAccount: 2 });
  const create = async (id: string) => (await person.send('POST', '/farms', { id, name: 'Farm' })).status;
  expect([await create('a'), await create('b'), await create('c'), await create('b')]).toEqual([
    201, 201, 409, 201,
  ]);
});

test('a merge that would change too many records is refused whole, and the other way round goes through', async () => {
  const { owner } = await server.createFarm();
  for (const id of ['large', 'small']) await owner.post('/buyers', { id, name: id });
  const rows = Array.from({ length: 100 }, (_, at) => `${at},2026-10-12,${at ? 'large' : 'small'},Corn,900`);
  await owner.ok(
    'POST',
    '/imports/tickets',
    Buffer.from(['Ticket,Date,Buyer,Crop,Bushels', ...rows].join('\n')),
  );
  lower(LIMITS, { changedRows: 80 });
  const refused = await owner.send('POST', '/buyers/large/merge', { intoId: 'small' });
  expect(refused.body.error.code).toBe('too_many_changes');
  expect(await owner.list('/tickets?buyerId=large')).toHaveLength(99);
  await owner.post('/buyers/small/merge', { intoId: 'large' });
  lower(LIMITS, { changedRows: 1000 });
  await owner.post('/buyers', { id: 'third', name: 'third' });
  await owner.post('/buyers/large/merge', { intoId: 'third' });
  expect(await owner.list('/tickets?buyerId=third')).toHaveLength(100);
});

test('a long list of unpaid loads comes in pages', async () => {
  const { owner } = await server.createFarm();
  const rows = ['1', '2', '3', '4', '5'].map((day) => `${day},2026-10-0${day},Co-op,Corn,900,4.50`);
  await owner.ok(
    'POST',
    '/imports/tickets',
    Buffer.from(['Ticket,Date,Buyer,Crop,Bushels,Price', ...rows].join('\n')),
  );
  lower(LIMITS, { unpaidRows: 2 });
  expect((await owner.get('/unpaid')).items).toHaveLength(2);
  expect((await owner.list('/unpaid')).map(({ ticket }) => ticket.ticketNo).join()).toBe('1,2,3,4,5');
});
