/** Layouts that elevators, carts and farms really write. */
import { readFileSync } from 'node:fs';
import { TestFarm } from '@grain/ledger/testing';
import { writeOds } from 'hucre/ods';
import { describe, expect, test } from 'vitest';
import { findImportTable, type Sheet } from '..';
import { importInto, preview, resultOf } from '../testing/import-into';

const file = (name: string) => readFileSync(new URL(`../testing/samples/${name}`, import.meta.url));
const load = (headings: string, cells: string, crop = 'Corn') =>
  `Ticket,Date,Buyer,Crop,${headings}\n7001,10/12/2026,Co-op,${crop},${cells}`;
const LOAD = { ticketNo: '7001', status: 'reviewed', date: '2026-10-12', crop: 'Corn', netBushels: 958 };

test.each([
  ['Gross Wt,Tare Wt,Gross Bu,Shrink Bu,Net', '84000,28000,1000.00,42.00,958.00'],
  ['Gross,Tare,Gross Bu,Pay Bu', '84000,28000,1000,958'],
  ['Gross,Tare,Bushels,Moisture,Dry Bushels', '84000,28000,1000.00,18.0,958.00'],
  ['Gross,Tare,Net Bu,Final Qty', '84000,28000,1000,958'],
  ['net_weight,gross_amount,shrink_amount,net_amount', '56000,1000.00,42.00,958.00'],
  ['Gross,Tare,Net Bu,Net Amount,Net Share', '84000,28000,958,4311.00,638.67'],
  ['Gross Bu,Shrink Bu', '1000,42'],
  ['Gross Bu,Net', '1000,958'],
  ['Net Bu,Shrink Bu', '958,42'],
  ['Wet Weight (lb),Dry Weight (lb),Wet Bu', '56000,53648,1000'],
  ['Gross,Tare,Scale,Net', '84000,28000,56000,53648'],
  ['Gross,Tare,Net Weight', '84000,28000,958.00'],
  ['Gross,Net', '1000.00,958.00'],
  ['$/Bu,Dry Bu,Gross $', '$4.52,958,4330.16'],
  ['Per Bu,Bushels,Gross', '4.52,958,"$4,330.16"'],
  ['Net Bu,Notes', '958,"From the "low" end, wet\0"'],
])('the bushels paid on are found under %s', async (headings, cells) => {
  const { tickets, problems } = await resultOf('tickets', load(headings, cells));
  expect([problems, tickets]).toMatchObject([[], [LOAD]]);
  expect(tickets[0]?.grossLbs ?? 84_000).toBe(84_000);
});

test('a price and a test weight that are headed by their units', async () => {
  const { tickets } = await resultOf(
    'tickets',
    load('Gross,Tare,Lbs/Bu,$/Bu', '80000,27000,58.5,$4.52', 'Yellow Corn'),
  );
  expect(tickets).toMatchObject([{ crop: 'Corn', netBushels: 946.43, testWeight: 58.5, unitPrice: 4.52 }]);
});

test.each<[string, string | Uint8Array | Promise<Uint8Array>]>([
  ['backslashes in a workbook', file('backslashes.xlsx')],
  ['a control character', load('Net Bu', '958').replace('7001', '\x1f7001')],
  [
    'a space before each quote',
    '"Ticket", "Date", "Crop", "Gross", "Tare", "Net Bu"\n"7001", "10/12/2026", "Corn", "84,000", "28,000", "958"',
  ],
  [
    'times under a weight’s heading',
    'Ticket,Crop,Weigh In,Weigh Out,Net Bu\n7001,Corn,2026-10-12T14:05:00-05:00,14:15,958',
  ],
  [
    'two rows of headings and a location’s code',
    'TICKET,TICKET,SHIPMENT,COMMODITY,GRADE,GRADE,GROSS,TARE,GROSS,NET\nLOCATION,NUMBER,DATE,DESCRIPTION,1,2,WEIGHT,WEIGHT,QUANTITY,QUANTITY\n020,7001,46307,#2 Yellow Corn,18,56.5,84000,28000,1000.00,958.00',
  ],
  [
    'a web page',
    `<html><table><tr><th>${load('Net Bu', '958').replaceAll(',', '<td>').replace('\n', '<tr><td>')}</table></html>`,
  ],
  [
    'LibreOffice’s format',
    writeOds({
      sheets: [
        {
          name: 'A',
          rows: [
            ['Ticket', null, null, 'Date', 'Crop', 'Net Bu'],
            [7001, null, null, new Date('2026-10-12'), 'Corn', 958],
          ],
        },
      ],
    }),
  ],
])('a load is read through %s', async (_, upload) => {
  const { tickets, problems } = await resultOf('tickets', await upload, { buyer: 'Prairie Co-op' });
  expect([problems, tickets]).toMatchObject([[], [{ ...LOAD, buyer: expect.stringContaining('Co-op') }]]);
});

test('cells that are merged downward fill their rows', async () => {
  const { tickets } = await resultOf('tickets', file('merged-down.xlsx'));
  expect(tickets).toMatchObject([{ status: 'reviewed' }, { status: 'reviewed' }]);
});

test('a line above some rows gives their buyer or crop', async () => {
  const { tickets } = await resultOf(
    'tickets',
    'Elevator: ADM\nTicket,Date,Net Bu,Note\nCommodity: CN,,,checked\n1,10/1/26,900\nCommodity:,SOYBNS\n2,10/2/26,900\nWHEAT\n3,10/3/26,900',
  );
  expect(tickets.map(({ buyer, crop }) => `${buyer} ${crop}`)).toEqual([
    'ADM Corn',
    'ADM Soybeans',
    'ADM Wheat',
  ]);
});

describe('metric', () => {
  const wheat = (headings: string, cells: string) => load(headings, cells, 'Wheat');

  test.each([
    ['a heading', wheat('Gross (kg),Tare (kg)', '41500,14200')],
    [
      'a column of units',
      wheat('crop_weight_uom,gross_weight,tare_weight,net_weight', 'kgs,41500,14200,27300'),
    ],
    ['a cell', wheat('Gross,Tare', '"41,500 kg","14,200 kg"')],
    ['the title', `All weights in kg\n${wheat('Gross,Tare', '41500,14200')}`],
    ['a row of units', wheat('Gross,Tare\n,,,,kg,kg', '41500,14200')],
    ['tonnes with a decimal comma', wheat('Gross (t),Tare (t)', '"41,500","14,200"')],
    ['a heading in tonnes', wheat('Net MT', '27.300')],
    ['a quantity’s unit', wheat('Quantity,UOM', '27.3,MT')],
  ])('in %s is converted, and the preview says so', async (_, upload) => {
    const { bushels, notes, problems } = await preview(new TestFarm(), 'tickets', upload);
    expect([bushels, problems, notes[0]]).toEqual([
      1003.1,
      [],
      expect.stringMatching(/(kilograms|tonnes) are converted/),
    ]);
  });

  test('a Canadian receipt is paid after dockage, by the tonne', async () => {
    const headings = 'Gross Weight,Vehicle Weight,Weight Unloaded,Dockage %,Net Weight,Price per Net Tonne';
    const { tickets } = await resultOf('tickets', wheat(headings, '41.500,14.200,27.300,1.5,26.891,285.00'));
    expect(tickets).toMatchObject([{ netLbs: 60_186, netBushels: 988.08, unitPrice: 7.75643 }]);
  });

  test.each([
    ['kg', wheat('Gross,Tare,Bushels', '41500,14200,1003.1')],
    ['tonnes', wheat('Gross,Tare', '41.5,14.2')],
  ] as const)('weights that cannot be pounds wait to be called %s', async (weights, upload) => {
    expect((await preview(new TestFarm(), 'tickets', upload)).problems[0]).toMatchObject({
      outcome: 'skipped',
      settledBy: 'weights',
    });
    expect((await resultOf('tickets', upload, { weights })).tickets).toMatchObject([{ netLbs: 60_186 }]);
  });
});

test.each([
  ['10/01/2026 - 10/31/2026', '2026-10-01', '2026-10-31'],
  ['10/1-10/15/26', '2026-10-01', '2026-10-15'],
  ['2026-10-01 to 2026-10-15', '2026-10-01', '2026-10-15'],
  ['Oct 1-15, 2026', '2026-10-01', '2026-10-15'],
  ['Oct 15 - Nov 15, 2026', '2026-10-15', '2026-11-15'],
  ['Mar 2027', '2027-03-01', '2027-03-31'],
  ['2027-02-01', '2027-02-01', '2027-02-28'],
  ['Oct/Nov 26', '2026-10-01', '2026-11-30'],
  ['Dec-Jan 2027', '2026-12-01', '2027-01-31'],
  ['Dec 26 - Jan 27', '2026-12-01', '2027-01-31'],
  ['LH Oct 2026', '2026-10-16', '2026-10-31'],
])('a delivery period of %s', async (period, startDate, endDate) => {
  const { contracts } = await resultOf(
    'contracts',
    `Contract,Buyer,Crop,Bushels,Delivery Period\nF1,ADM,Corn,5000,"${period}"`,
  );
  expect(contracts).toMatchObject([{ startDate, endDate }]);
});

test('a bin monitor’s contents are the bin’s', async () => {
  const farm = new TestFarm();
  await importInto(
    farm,
    'bins',
    'location,bin_name,capacity,crop,current_content\nHome,North Bin,10000,Corn,4200',
  );
  expect([...farm.rows('bins').values()]).toMatchObject([{ name: 'North Bin', currentBu: 4200 }]);
});

test('the table is found behind 29 tabs of 200 columns that only look like headings', () => {
  const rowsOf = (count: number, cells: string[]) =>
    Array.from({ length: count }, (_, at) => ({ number: at + 1, cells, width: cells.length }));
  const decoys = rowsOf(240, Array<string>(200).fill('Net'));
  const tabs: Sheet[] = Array.from({ length: 29 }, (_, at) => ({ name: `Tab ${at}`, rows: decoys }));
  tabs.push({ name: 'Loads', rows: rowsOf(2, ['Ticket', 'Date', 'Bushels']) });
  expect(findImportTable(tabs, 'tickets').tab).toBe('Loads');
});
