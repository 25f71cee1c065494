import { readdirSync } from 'node:fs';
import { describeChanges, MAX_COMMANDS_PER_VERSION, MemoryFarm } from '@grain/ledger';
import { readFile, SHEET_LIMITS } from '@grain/sheets';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import type { Client } from '../testing/client';
import { JPEG, PLANTED, plantFarm, signUpCrew } from '../testing/planted-farm';
import { sharedServer } from '../testing/shared-server';
import { PAGE_ROWS } from './list-pages';

const server = await sharedServer();
const crew = await signUpCrew(server);
const { farmId } = await plantFarm(server, crew);
const [office, driver] = [crew.owner, crew.employee].map((person) => person.under(`/farms/${farmId}`));

const HEAD = 'Ticket,Date,Buyer,Crop,Bushels';
const upload = (person: Client, path: string, file: string | Buffer, type = 'text/csv') =>
  person.send('POST', `/imports/${path}`, Buffer.from(file), { 'content-type': type });

test('a preview saves nothing, an import saves, and a second adds nothing', async () => {
  const { owner } = await server.createFarm();
  const file = `${HEAD}\n1,5/8/26,ADM,Corn,500\n2,,ADM,Corn,400\n3,5/8/26,ADM,Corn,lots`;
  const { body } = await upload(owner, 'tickets?preview=true', file);
  expect(body).toMatchObject({
    rows: 3,
    added: 2,
    problems: [{ row: 3 }, { row: 4, value: 'lots' }],
    columns: { ticketNo: 'Ticket' },
  });
  expect([await owner.list('/tickets'), await owner.list('/buyers')]).toEqual([[], []]);

  expect((await upload(owner, 'tickets', file)).body).toEqual({ ...body, id: expect.any(String) });
  for (const type of [
    'application/octet-stream',
    'application/vnd.ms-excel',
    'application/x-www-form-urlencoded',
    'text/plain',
  ]) {
    expect((await upload(owner, 'tickets', file, type)).body).toMatchObject({ added: 0, alreadyThere: 2 });
  }
  expect(await owner.list('/tickets')).toMatchObject([
    { status: 'draft' },
    { status: 'reviewed', date: '2026-05-08' },
  ]);
});

test('a corrected file updates its rows, and each import is undone in turn', async () => {
  const { owner } = await server.createFarm();
  const rows = Array.from({ length: 600 }, (_, at) => `${at + 2},5/8/26,ADM,Corn,10`);
  await upload(owner, 'tickets?fileName=May.csv', [HEAD, '1,5/8/26,ADM,Corn,500', ...rows].join('\n'));
  const { body } = await upload(owner, 'tickets', `${HEAD}\n1,5/8/26,ADM,Corn,510`);
  expect(body).toMatchObject({ added: 0, updated: 1, totals: [{ before: 6500, after: 6510 }] });
  const { items } = await owner.get('/imports');
  expect(items).toMatchObject([
    { id: body.id, updated: 1 },
    { fileName: 'May.csv', added: 601 },
  ]);

  expect(await owner.post(`/imports/${body.id}/undo?preview=true`)).toMatchObject({
    undone: 1,
    totals: [{ after: 6500 }],
  });
  for (const { id } of items) expect((await owner.post(`/imports/${id}/undo`)).kept).toEqual([]);
  for (const list of ['/tickets', '/holdings', '/buyers']) expect(await owner.list(list)).toEqual([]);
  expect((await owner.send('POST', `/imports/${body.id}/undo`)).status).toBe(404);
});

test('the address corrects columns and settles doubts', async () => {
  const { owner } = await server.createFarm();
  await upload(
    owner,
    'tickets?column=ticketNo:Slip&column=netBushels:Size&dates=day-first&buyer=ADM&crop=YC',
    'Slip,Date,Size\n7,5/8/26,500',
  );
  expect(await owner.list('/tickets')).toMatchObject([
    { status: 'reviewed', ticketNo: '7', date: '2026-08-05', netBushels: 500 },
  ]);
});

test('a long file, sent twice at once, goes in once and a version at a time', async () => {
  const { owner, farmId } = await server.createFarm();
  const file = [HEAD, ...Array.from({ length: 600 }, (_, at) => `${at + 1},5/8/26,ADM,Corn,10`)].join('\n');
  const answers = await Promise.all([upload(owner, 'tickets', file), upload(owner, 'tickets', file)]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);
  expect(await owner.list('/holdings')).toMatchObject([{ bushels: 6000 }]);
  const saved = await server.services.database.read
    .selectFrom('tickets')
    .select('version')
    .where('farmId', '=', farmId)
    .execute();
  expect(saved.filter(({ version }) => version === saved[0].version).length).toBeLessThanOrEqual(
    MAX_COMMANDS_PER_VERSION,
  );
});

test('a long list comes out whole and oldest first, and leaves no file behind', async () => {
  const { owner } = await server.createFarm();
  const numbers = Array.from({ length: PAGE_ROWS + 20 }, (_, at) => String(at + 1));
  await upload(owner, 'tickets', [HEAD, ...numbers.map((no) => `${no},5/8/26,ADM,Corn,10`)].join('\n'));
  const [sheet] = await readFile((await owner.send('GET', '/exports/tickets.xlsx')).bytes);
  expect(sheet.rows.slice(1).map(({ cells }) => cells[0])).toEqual(numbers);
  expect(readdirSync(server.services.settings.dataDir).join()).not.toContain('export');
});

test('a file that cannot be read is a 400, and one past the limit a 413', async () => {
  expect(await upload(office, 'tickets', 'a,b\n1,2')).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('“a”, “b”') } },
  });
  expect((await upload(office, 'tickets', '')).status).toBe(400);
  expect((await upload(office, 'tickets', HEAD + '\n1,,,,5'.repeat(SHEET_LIMITS.rows * 2))).status).toBe(413);
});

test.each(['csv', 'xlsx'])(
  'what is exported as %s comes out the same from a farm that imports it',
  async (format) => {
    const { owner } = await server.createFarm();
    const kinds = ['contracts', 'tickets'];
    await upload(owner, 'bins', (await office.send('GET', `/exports/bins.${format}`)).bytes);
    for (const kind of kinds)
      await upload(owner, kind, (await office.send('GET', `/exports/${kind}.${format}`)).bytes);
    for (const path of kinds.map((kind) => `/exports/${kind}.csv`)) {
      expect((await owner.send('GET', path)).text).toEqual((await office.send('GET', path)).text);
    }
  },
);

test('an export is filtered as its list is', async () => {
  const { text, headers } = await driver.send('GET', '/exports/tickets.csv?status=draft');
  expect(text.trim().split('\r\n').slice(1)).toEqual([expect.stringMatching(/Draft.*,draft$/)]);
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
});

test.each(['tickets', 'contracts'])(
  "a planted price is in the office's workbook of %s, and not in a driver's",
  async (table) => {
    async function plantedFor(person: Client) {
      const cells = JSON.stringify(
        await readFile((await person.send('GET', `/exports/${table}.xlsx`)).bytes),
      );
      return PLANTED.filter((secret) => cells.includes(secret));
    }
    expect(await plantedFor(office)).not.toEqual([]);
    expect(await plantedFor(driver)).toEqual([]);
  },
);

test('everything is every list, every record, the history and every photo that has arrived', async () => {
  const large = Buffer.concat([JPEG, Buffer.alloc(500_000, 7)]);
  await office.ok('PUT', '/tickets/paid/photo', large);
  await office.ok('PUT', '/settlements/check/photo', JPEG);
  const files = unzipSync((await office.send('GET', '/exports/everything.zip')).bytes);

  expect(Object.keys(files).filter((name) => name.startsWith('photos/'))).toEqual([
    'photos/tickets/paid.jpg',
    'photos/settlements/check.jpg',
  ]);
  expect(large.equals(files['photos/tickets/paid.jpg'])).toBe(true);
  expect((await office.send('GET', '/exports/payments.csv')).bytes.equals(files['lists/payments.csv'])).toBe(
    true,
  );
  const records = (table: string) =>
    strFromU8(files[`records/${table}.jsonl`])
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  expect([records('tickets').length, records('members').length]).toEqual([5, 5]);
  expect(records('history')).toEqual(await office.list('/history'));
});

test('a ticket’s truck is imported, corrected, told in its history and exported', async () => {
  const { owner } = await server.createFarm();
  await upload(owner, 'tickets', `${HEAD},Vehicle #\n1,5/8/26,ADM,Corn,500,007`);
  const [ticket] = await owner.list('/tickets');
  expect(ticket.truck).toBe('007');
  await owner.send('PATCH', `/tickets/${ticket.id}`, { truck: 'Red Mack' });
  const [edit] = await owner.list(`/history?recordId=${ticket.id}`);
  expect(await describeChanges(new MemoryFarm(), edit.before, edit.after)).toEqual([
    { label: 'Truck', from: '007', to: 'Red Mack' },
  ]);
  const { bytes } = await owner.send('GET', '/exports/tickets.csv');
  expect(strFromU8(bytes)).toMatch(/,Field,Truck,.*,Red Mack,/s);
});
