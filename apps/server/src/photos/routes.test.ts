import { mkdirSync, readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { LIMITS } from '../limits';
import { createLog } from '../log';
import { AS_JPEG, JPEG } from '../testing/planted-farm';
import { sharedServer } from '../testing/shared-server';
import { startTestServer } from '../testing/test-server';

const server = await sharedServer();
const PATH = '/tickets/load/photo';
const photoOf = (words: string) => Buffer.concat([JPEG, Buffer.from(words)]);

async function farmWithTicket(on = server) {
  const { owner, farmId } = await on.createFarm();
  await owner.post('/tickets', { id: 'load', status: 'draft' });
  const folder = join(on.services.settings.dataDir, 'farms', farmId, 'tickets');
  mkdirSync(folder, { recursive: true });
  return { owner, farmId, folder };
}

test("a photo is stored under its farm, named on its ticket, and sent again only when it's another", async () => {
  const { owner, farmId, folder } = await farmWithTicket();
  expect((await owner.send('GET', PATH)).body.error.code).toBe('no_photo');
  const etag = (await owner.send('PUT', PATH, JPEG, AS_JPEG)).headers.get('etag')!;
  expect(readFileSync(join(folder, 'load.jpg'))).toEqual(JPEG);
  expect((await owner.get('/tickets/load')).photoKey).toBe(`farms/${farmId}/tickets/load.jpg`);

  const { bytes, headers } = await owner.send('GET', PATH);
  expect([bytes, headers.get('content-type'), headers.get('cache-control')]).toEqual([
    JPEG,
    'image/jpeg',
    'no-store',
  ]);
  expect((await owner.send('GET', PATH, undefined, { 'if-none-match': etag })).status).toBe(304);
  await owner.ok('PUT', PATH, photoOf('retaken'), AS_JPEG);
  expect((await owner.send('GET', PATH, undefined, { 'if-none-match': etag })).bytes).toEqual(
    photoOf('retaken'),
  );
});

test("a settlement's photo is named on each of its payments", async () => {
  const { owner, farmId } = await server.createFarm();
  await owner.post('/buyers', { id: 'coop', name: 'Riverside Co-op' });
  const load = { status: 'reviewed', date: '2026-10-12', buyerId: 'coop', crop: 'corn', netBushels: 1 };
  for (const ticketNo of ['1', '2']) await owner.post('/tickets', { ...load, ticketNo, unitPrice: 4 });
  const lines = (await owner.list('/sales')).map(({ id }) => ({ saleId: id, amount: 4 }));
  await owner.post('/settlements', { id: 'check', date: load.date, method: 'Check', checkTotal: 8, lines });
  await owner.ok('PUT', '/settlements/check/photo', JPEG, AS_JPEG);
  const photoKey = `farms/${farmId}/settlements/check.jpg`;
  expect(await owner.list('/payments')).toMatchObject([{ photoKey }, { photoKey }]);
});

test('every photo that is replaced is kept, even when they race, and a retry adds no copy', async () => {
  const { owner, folder } = await farmWithTicket();
  const photos = ['a', 'b', 'c', 'd'].map(photoOf);
  await Promise.all(photos.map((photo) => owner.ok('PUT', PATH, photo, AS_JPEG)));
  await owner.ok('PUT', PATH, (await owner.send('GET', PATH)).bytes, AS_JPEG);
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter(
    (name) => name.endsWith('.jpg') && !name.startsWith('originals'),
  );
  expect(files.map((name) => readFileSync(join(folder, name))).sort(Buffer.compare)).toEqual(photos);
});

test('what is no JPEG, too large, cut off or for no ticket stores nothing', async () => {
  const { owner, folder } = await farmWithTicket();
  const png = Buffer.from('\x89PNG\r\n', 'latin1');
  for (const body of [png, Buffer.alloc(0), { photo: 'x' }])
    expect((await owner.send('PUT', PATH, body, AS_JPEG)).status).toBe(400);
  expect((await owner.send('PUT', '/tickets/..%2F..%2Fload/photo', JPEG, AS_JPEG)).status).toBe(404);

  const begin = (length: number) => {
    const headers = { ...AS_JPEG, authorization: `Bearer ${owner.token}`, 'content-length': length };
    const upload = request(owner.url + PATH, { method: 'PUT', headers }).on('error', () => {});
    upload.write(JPEG);
    return upload;
  };
  const [cutOff, tooLarge] = [begin(1000), begin(LIMITS.photoBytes + 1)];
  // Refused on its headers, without waiting for the rest.
  const [{ statusCode, headers }] = await once(tooLarge, 'response');
  for (const upload of [cutOff, tooLarge]) upload.destroy();
  expect(statusCode).toBe(413);
  expect(headers.connection).not.toBe('close');

  expect((await owner.get('/tickets/load')).photoKey).toBeNull();
  expect(readdirSync(folder)).toEqual([]);
});

test('the next upload clears away what a killed server half wrote, but not what is being written', async () => {
  const { owner, folder } = await farmWithTicket();
  const incoming = join(folder, '../incoming');
  mkdirSync(incoming);
  for (const name of ['killed.partial', 'busy.partial']) writeFileSync(join(incoming, name), 'half a photo');
  utimesSync(join(incoming, 'killed.partial'), 0, 0);
  await owner.ok('PUT', PATH, JPEG, AS_JPEG);
  expect(readdirSync(incoming)).toEqual(['busy.partial']);
});

test("a deleted ticket's photo does not come back with its id", async () => {
  const { owner } = await farmWithTicket();
  await owner.ok('PUT', PATH, JPEG, AS_JPEG);
  await owner.delete('/tickets/load');
  await owner.post('/tickets', { id: 'load', status: 'draft' });
  expect((await owner.send('GET', PATH)).status).toBe(404);
});

test('a full photo disk is a 507, and the ticket does not claim a photo', async () => {
  const write = () => Promise.reject(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));
  const full = await startTestServer(
    {},
    { photos: { read: async () => undefined, write }, log: createLog('silent') },
  );
  onTestFinished(() => full.close());
  const { owner } = await farmWithTicket(full);
  expect((await owner.send('PUT', PATH, JPEG, AS_JPEG)).status).toBe(507);
  expect((await owner.get('/tickets/load')).photoKey).toBeNull();
});

test('an original is stored once, outlasts every crop, and a ticket with none keeps its earliest picture', async () => {
  const { owner } = await farmWithTicket();
  const original = async (id: string) => (await owner.send('GET', `/tickets/load/originals/${id}`)).bytes;
  await owner.ok('PUT', PATH, photoOf('earliest'), AS_JPEG);
  expect(await original('first')).toEqual(photoOf('earliest'));

  for (const words of ['retaken', 'another']) {
    await owner.ok('PUT', '/tickets/load/originals/second', photoOf(words), AS_JPEG);
    await owner.ok('PUT', PATH, photoOf(`${words}, cropped`), AS_JPEG);
  }
  expect([await original('first'), await original('second')]).toEqual([
    photoOf('earliest'),
    photoOf('retaken'),
  ]);
  expect((await owner.send('GET', '/tickets/load/originals/third')).status).toBe(404);
  expect((await owner.send('PUT', '/tickets/other/originals/first', JPEG, AS_JPEG)).status).toBe(404);
});
