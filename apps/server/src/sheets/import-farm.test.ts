import { TABLE_NAMES } from '@grain/ledger';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import type { Client } from '../testing/client';
import { JPEG, plantFarm, signUpCrew } from '../testing/planted-farm';
import { sharedServer } from '../testing/shared-server';

const server = await sharedServer();
const crew = await signUpCrew(server);
const { farmId: oldId } = await plantFarm(server, crew);
const old = crew.owner.under(`/farms/${oldId}`);
await old.ok('PUT', '/tickets/paid/photo', JPEG);
await old.ok('PUT', '/settlements/check/photo', Buffer.concat([JPEG, Buffer.alloc(200_000, 7)]));
const loads = Array.from({ length: 520 }, (_, at) => `${9000 + at},10/12/26,ADM,Oats,10,3.25`);
await old.ok(
  'POST',
  '/imports/tickets',
  Buffer.from(['Ticket,Date,Buyer,Crop,Bushels,Price', ...loads].join('\n')),
);

const download = async (farm: Client) => (await farm.send('GET', '/exports/everything.zip')).bytes;
const upload = (farm: Client, zip: Uint8Array) =>
  farm.send('POST', '/imports/everything', Buffer.from(zip), { 'content-type': 'application/zip' });
const zip = await download(old);

function edited(name: string, edit: (text: string) => string) {
  const files = unzipSync(zip);
  return zipSync({ ...files, [name]: strToU8(edit(strFromU8(files[name]))) });
}

/** Every file of a download. The team is another, and so are the versions that the history was saved in. */
function contentsOf(bytes: Uint8Array) {
  const { 'records/members.jsonl': _team, ...files } = unzipSync(bytes);
  const recordsIn = (text: string) =>
    (text.match(/.+/g) ?? [])
      .map((line) => ({ ...JSON.parse(line), version: 0, position: 0 }))
      .filter(({ table }) => table !== 'members');
  return Object.entries(files).map(([name, file]) => [
    name,
    name.endsWith('.jsonl') ? recordsIn(strFromU8(file)) : strFromU8(file, true),
  ]);
}

test('the new farm has the same rows, photos and history, and gives the same answer to every question', async () => {
  const { owner, farmId } = await server.createFarm();
  expect(await upload(owner, zip)).toMatchObject({
    status: 200,
    body: { photos: 2, records: { tickets: expect.any(Number) } },
  });

  expect(Object.keys(unzipSync(zip))).toEqual(
    expect.arrayContaining(TABLE_NAMES.map((table) => `records/${table}.jsonl`)),
  );
  expect(contentsOf(await download(owner))).toEqual(contentsOf(zip));

  const questions = server.app.routeTable
    .flatMap(({ method, url }) => (method === 'GET' && /^\/farms\/:farmId(\/[^:]+)$/.exec(url)?.[1]) || [])
    .filter((path) => !/members|invite|sync|pull|history|exports|backup/.test(path));
  expect(questions).toEqual(expect.arrayContaining(['/home', '/owed', '/unpaid', '/checks']));
  for (const path of questions) {
    const [was, is] = [await old.send('GET', path), await owner.send('GET', path)];
    expect(JSON.parse(is.text.replaceAll(farmId, oldId)), path).toEqual(was.body);
  }
});

test('nobody of the old team is let in, and what is entered next comes last', async () => {
  const { owner, farmId } = await server.createFarm();
  await upload(owner, zip);
  expect((await crew.owner.send('GET', `/farms/${farmId}/tickets`)).status).toBe(403);
  const added = await owner.post('/tickets', { status: 'draft' });
  const entries = strFromU8(unzipSync(zip)['records/tickets.jsonl'])
    .match(/(?<="entry":)\d+/g)!
    .map(Number);
  expect((await owner.get(`/tickets/${added.id}`)).entry).toBeGreaterThan(Math.max(...entries));
});

test('a farm that has records is refused, but an import that stopped carries on', async () => {
  expect((await upload(old, zip)).status).toBe(409);
  const { owner } = await server.createFarm();
  const { database } = server.services;
  const write = database.write.bind(database);
  let writes = 0;
  const failing = vi
    .spyOn(database, 'write')
    .mockImplementation((work) => (++writes === 8 ? Promise.reject(new Error('Disk full')) : write(work)));
  expect((await upload(owner, zip)).status).toBe(500);
  failing.mockRestore();
  expect((await upload(owner, zip)).status).toBe(200);
  expect((await owner.get('/home')).money).toEqual((await old.get('/home')).money);
});

test.each([
  ['cut short', zip.subarray(0, zip.length / 2), 'not a whole ZIP'],
  ['from a newer release', edited('farm.json', () => '{"format":99}'), 'newer release'],
  [
    'with a line that is no record',
    edited('records/checks.jsonl', (text) => `${text}{"id":"x"}\n`),
    'records/checks.jsonl',
  ],
  [
    'with a photo in another folder',
    edited('records/tickets.jsonl', (text) => text.replace('"tickets/paid', '"tickets/../../paid')),
    'damaged',
  ],
])('a ZIP %s saves nothing', async (_, spoiled, cause) => {
  const { owner } = await server.createFarm();
  expect(await upload(owner, spoiled)).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining(cause) } },
  });
  expect(await owner.list('/buyers')).toEqual([]);
});
