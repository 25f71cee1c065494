import { buffer } from 'node:stream/consumers';
import { exact, type Member, type Row, totalTickets } from '@grain/ledger';
import {
  addBuyer,
  addContract,
  addField,
  addOwner,
  addTicket,
  DRIVER,
  OWNER,
  seasonFarm,
  TestFarm,
  voidTicket,
} from '@grain/ledger/testing';
import { strFromU8, unzipSync } from 'fflate';
import { readXlsx } from 'hucre/xlsx';
import { describe, expect, test } from 'vitest';
import { type ExportTable, type FileFormat, readFile, recordList, writeFile } from '..';
import { importInto } from '../testing/import-into';

async function exported(
  farm: TestFarm,
  table: ExportTable,
  format: FileFormat = 'csv',
  viewer: Member = OWNER,
) {
  const rows = [...farm.rows(table).values()] as Row<ExportTable>[];
  rows.sort((a, b) => a.id.localeCompare(b.id));
  return buffer(writeFile(await recordList(farm, viewer, table, rows), format));
}

const text = async (...args: Parameters<typeof exported>) => strFromU8(await exported(...args));

/** The season, and everything that a spreadsheet is likely to spoil. */
async function awkwardFarm() {
  const farm = await seasonFarm();
  const save = (name: string, id: string, changes: object) =>
    farm.must({ name, input: { id, isNew: true, changes } } as never);
  await farm.must(addBuyer('coop', '=SUM(A1)'));
  await farm.must(addBuyer('totals', 'Total'));
  await farm.must(addBuyer('quoted', '\'+1, "Ltd"; née'));
  await save('crop.save', 'white', { name: 'White corn', standardLbsPerBu: 57.5 });
  await save('field.save', 'creek', { name: '-Creek 80' });
  await farm.must(addContract('odd', { contractNo: '007; "A"', pricePerBu: 452, notes: '@home\nline two' }), {
    confirm: ['unusual_price'],
  });
  await farm.must(
    addTicket('zeros', {
      ticketNo: '00123',
      crop: 'white',
      fieldId: 'creek',
      dockagePct: 0.01,
      cropYear: 2019,
    }),
  );
  await farm.must(
    addTicket('sci', {
      ticketNo: '1E+5',
      buyerId: 'quoted',
      note: 'N/A',
      grossLbs: null,
      tareLbs: null,
      netBushels: 1.25,
    }),
  );
  const allocations = [
    { contractId: 'odd', bushels: 100.5 },
    { unitPrice: 4.125, bushels: 200, soldOn: '2026-11-02' },
    { kind: 'landlord', bushels: 50 },
    { kind: 'storage' },
  ];
  await farm.must(addTicket('split', { allocations }));
  await farm.must(addTicket('opening', { ticketNo: null, isOpeningBalance: true, contractId: 'odd' }));
  for (const id of ['cash-1', 'cash-2']) {
    await farm.must(addContract(id, { contractNo: 'Cash' }), { confirm: ['same_name'] });
    await farm.must(addTicket(`on-${id}`, { contractId: id }));
  }
  await save('ticket.save', 'blank', { status: 'draft' });
  await save('ticket.save', 'junk', { status: 'draft', buyerId: 'totals' });
  await farm.must(voidTicket('junk'));
  return farm;
}

const farm = await awkwardFarm();

test('owners go with their parts and contracts, and a seller is never made up', async () => {
  const shared = new TestFarm();
  for (const command of [
    addBuyer('coop'),
    addOwner('son', 'Sam "Jr"'),
    addField('creek', { landlord: 'Creek Trust', landlordSharePct: 40 }),
    addContract('his', { ownerId: 'son' }),
    addTicket('split', { fieldId: 'creek' }),
    addTicket('whole', { fieldId: 'creek', ignoresShares: true }),
    addTicket('sold', {
      allocations: [
        { contractId: 'his', bushels: 100 },
        { ownerId: 'son', unitPrice: 4 },
      ],
    }),
  ])
    await shared.must(command);
  const copy = new TestFarm();
  const bring = async (kind: 'contracts' | 'tickets') =>
    importInto(copy, kind, await exported(shared, kind, 'csv'));
  expect((await bring('contracts')).problems).toMatchObject([
    { message: expect.stringContaining('Add this owner') },
  ]);
  await copy.must(addOwner('sam', 'Sam "Jr"'));
  for (const kind of ['contracts', 'tickets'] as const) expect((await bring(kind)).problems).toEqual([]);
  const parts = (of: TestFarm) =>
    [...of.rows('deliveries').values()].map(
      ({ ticketId, kind, ownerId, bushels }) =>
        `${ticketId} ${kind} ${ownerId && of.row('owners', ownerId).name} ${bushels}`,
    );
  expect(parts(copy).sort()).toEqual(parts(shared).sort());
});

describe.each(['csv', 'xlsx'] as const)('an export to %s', (format) => {
  const kinds = ['bins', 'contracts', 'tickets'] as const;

  test('adds nothing to its own farm', async () => {
    for (const kind of kinds) {
      expect(await importInto(farm, kind, await exported(farm, kind, format))).toMatchObject({
        rows: farm.rows(kind).size,
        batches: [],
        problems: [],
      });
    }
  });

  test('makes the same records in an empty farm', async () => {
    const copy = new TestFarm();
    for (const kind of kinds)
      expect((await importInto(copy, kind, await exported(farm, kind, format))).problems).toEqual([]);
    for (const kind of kinds) expect(await text(copy, kind)).toEqual(await text(farm, kind));
    expect(copy.row('tickets', 'split').allocations).toEqual(farm.row('tickets', 'split').allocations);
    expect(copy.row('tickets', 'T03')).toMatchObject({ overriddenBy: 'person', scaleBushels: 983.57 });
    expect(copy.row('buyers', copy.row('tickets', 'zeros').buyerId!).name).toBe('=SUM(A1)');
  });
});

test('the pounds and bushels of a file add up to the screen’s totals', async () => {
  await farm.must(addTicket('void-load'));
  await farm.must(voidTicket('void-load'));
  const [headings, ...rows] = (await readFile(await exported(farm, 'tickets', 'xlsx')))[0]!.rows;
  const sum = (title: string) =>
    exact.sumOf(rows, ({ cells }) => Number(cells[headings!.cells.indexOf(title)]));
  expect(totalTickets([...farm.rows('tickets').values()])).toMatchObject({
    netLbs: sum('Net Lbs'),
    netBushels: sum('Net Bushels'),
  });
  expect(sum('Uncounted Bushels')).toBeGreaterThanOrEqual(500);
});

test('an opening balance that made room for its tickets is not cut again when an export is imported', async () => {
  const [own, copy] = [new TestFarm(), new TestFarm()];
  await importInto(
    own,
    'contracts',
    'Contract,Buyer,Crop,Bushels,Period,Delivered\nF1,ADM,Corn,5000,Oct 2026,1000',
  );
  await importInto(own, 'tickets', 'Ticket,Date,Buyer,Crop,Bushels,Contract\n1,10/2/26,ADM,Corn,300,F1');
  const [headings, ...rows] = (await text(own, 'tickets')).trim().split('\r\n');
  await importInto(copy, 'contracts', await exported(own, 'contracts'));
  await importInto(copy, 'tickets', [headings, ...rows.sort()].join('\n'));
  expect([...copy.rows('contracts').values()]).toMatchObject([{ deliveredBu: 1000 }]);
});

test('text stays text: guarded in CSV, and a string cell in XLSX', async () => {
  const csv = await text(farm, 'tickets');
  expect(csv).toContain(`"'=SUM(A1)"`);
  expect(csv).not.toMatch(/(^|,)"?[=+@]/m);
  expect(await text(farm, 'contracts')).toContain(',-0.35,');

  const xlsx = await exported(farm, 'tickets', 'xlsx');
  expect(strFromU8(unzipSync(xlsx)['xl/worksheets/sheet1.xml']!)).not.toContain('<f');
  const cells = (await readFile(xlsx))[0]!.rows.map((row) => row.cells.slice(0, 3));
  expect(cells).toContainEqual(['00123', '2026-10-12', '=SUM(A1)']);
});

test('without finance, no price is written, even from rows that hold one', async () => {
  const prices = /4\.125|9\.865|4\.5225|10\.845|-0\.35|@home|Price/;
  for (const table of ['tickets', 'contracts'] as const) {
    expect(await text(farm, table)).toMatch(prices);
    expect(await text(farm, table, 'csv', DRIVER)).not.toMatch(prices);
  }
  expect((await text(farm, 'payments', 'csv', DRIVER)).trim().split('\n')).toHaveLength(1);
});

test('payments and movements name their sales, tickets and bins', async () => {
  expect(await text(farm, 'payments')).toContain(
    'Spot ticket 1001,Recorded,Check,88107,8686.88,43.65,,,43.65,,,,,,,1001 (885 bu)',
  );
  expect(await text(farm, 'movements')).toContain(
    '2026-01-14,Bin 2,Out,Applied,Corn,2025,952.86,-952.86,,,,20533',
  );
});

test('a long workbook reads back as it was written', async () => {
  const items = Array.from({ length: 600 }, (_, at) => at);
  const awkward = ' <a> & _x0041_\r\x07 🌽';
  const columns = [
    { title: 'Note', value: (at: number) => `${awkward}${at}` },
    { title: 'Date', kind: 'day', value: () => '2026-05-08' },
    ...items.slice(0, 25).map(() => ({ title: 'Blank', value: () => null })),
    { title: 'Paid', kind: 'dollars', value: (at: number) => at / 4 },
  ] as const;
  const bytes = await buffer(writeFile({ name: 'Paid: 2026/27', columns, items }, 'xlsx'));
  const [sheet] = (await readXlsx(bytes, { readStyles: true })).sheets;
  expect(sheet).toMatchObject({ name: 'Paid 2026 27', freezePane: { rows: 1 } });
  expect(sheet!.rows.slice(1).map((row) => [row[0], row[1], row[27]])).toEqual(
    items.map((at) => [`${awkward}${at}`, new Date('2026-05-08'), at / 4]),
  );
  expect(sheet!.cells?.get('1,27')?.style?.numFmt).toBe('$#,##0.00');
});
