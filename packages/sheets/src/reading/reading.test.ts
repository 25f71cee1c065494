import { describe, expect, test } from 'vitest';
import { findTable, IMPORTS, readText, rematch } from '..';
import { resultOf, sample } from '../testing/import-into';
import { gridOf, WAYS, workbook } from '../testing/saved-as';
import { readDay, readMonth } from './days';

describe.each(['tickets', 'contracts'] as const)('%s', async (kind) => {
  const clean = await resultOf(kind, sample(kind));

  test('the clean file is read as written', () => {
    expect(clean.problems).toEqual([]);
    expect(clean[kind]).toMatchObject(
      kind === 'tickets'
        ? [
            {
              ticketNo: 'A7731',
              date: '2026-05-08',
              buyer: 'Peña’s Élevateur',
              crop: 'Soybeans',
              netBushels: 885,
              unitPrice: 10.4,
            },
            {
              ticketNo: '00123',
              netLbs: 31_130,
              moisturePct: 16.2,
              dockagePct: 0.5,
              netBushels: 555.89,
              overriddenBy: null,
            },
            {
              netBushels: 935.38,
              overriddenBy: 'person',
              unitPrice: 4.5225,
              note: 'Wet, from the "low" end',
            },
            { buyer: 'Total Grain Marketing', status: 'reviewed', netLbs: null, netBushels: 1204.5 },
            { crop: 'Oats', standardLbsPerBu: 32, netBushels: 1000 },
          ]
        : [
            { contractNo: '000417', type: 'forward', pricePerBu: 4.5225, deliveredBu: 1876.19 },
            {
              contractNo: 'S-9',
              buyer: 'Peña’s Élevateur',
              bushels: 12_000,
              startDate: '2026-11-02',
              deliveredBu: 0,
            },
            { contractNo: 'B-202', type: 'basis', pricePerBu: null, basis: -0.35, futuresMonth: '2027-03' },
          ],
    );
  });

  test.each(Object.entries(WAYS))('give the same result with %s', async (_, save) => {
    expect(await resultOf(kind, await save(gridOf(sample(kind))))).toEqual(clean);
  });
});

const { tickets, contracts } = IMPORTS;

test.each([
  [
    "a farm's workbook",
    tickets.fields,
    'Crop,Person,Date,Location,Through,Ticket Number,Bushels',
    { crop: 'Crop', date: 'Date', buyer: 'Location', ticketNo: 'Ticket Number', netBushels: 'Bushels' },
  ],
  [
    'a proof of yield',
    tickets.fields,
    'Ticket#,Date,Crop Year,Gross,Tare,Scale,Dock,Net,Net Units,Discount$\nBI 110366,10/1/26,2026,80000,27000,53000,742,52258,933.18,12.5',
    {
      ticketNo: 'Ticket#',
      date: 'Date',
      cropYear: 'Crop Year',
      grossLbs: 'Gross',
      tareLbs: 'Tare',
      netLbs: 'Scale',
      netBushels: 'Net Units',
    },
  ],
  [
    "a farm program's loads",
    tickets.fields,
    'Timestamp,Crop,Load ID,From,To,Contract,To Ticket #,From Gross,From Tare,From Moisture,From Dockage',
    {
      ...{
        date: 'Timestamp',
        crop: 'Crop',
        source: 'From',
        buyer: 'To',
        contractNo: 'Contract',
        ticketNo: 'To Ticket #',
      },
      ...{
        grossLbs: 'From Gross',
        tareLbs: 'From Tare',
        moisturePct: 'From Moisture',
        dockagePct: 'From Dockage',
      },
    },
  ],
  [
    "the API's own names",
    tickets.fields,
    'id,ticketNo,grossLbs,tareLbs,netBushels,moisturePct,testWeight',
    Object.fromEntries(
      'ticketNo grossLbs tareLbs netBushels moisturePct testWeight'.split(' ').map((name) => [name, name]),
    ),
  ],
  [
    'headings that only look right',
    tickets.fields,
    'Elevator Ticket No.,Payment Date,Shrink Bu,Customer,Net Wt. (lb),Avg Moisture %',
    {
      ticketNo: 'Elevator Ticket No.',
      shrinkBu: 'Shrink Bu',
      netLbs: 'Net Wt. (lb)',
      moisturePct: 'Avg Moisture %',
    },
  ],
  [
    "a farm's contracts",
    contracts.fields,
    'Elevator/Buyer,Contract #,Crop,Bushels,Price ($/bu),Window Start,Window End',
    {
      ...{ buyer: 'Elevator/Buyer', contractNo: 'Contract #', crop: 'Crop', bushels: 'Bushels' },
      ...{ pricePerBu: 'Price ($/bu)', startDate: 'Window Start', endDate: 'Window End' },
    },
  ],
])('the columns of %s are known', async (_, fields, text, expected) => {
  const { matches, headings } = findTable([await readText(text)], fields);
  expect(Object.fromEntries(Object.entries(matches).map(([field, at]) => [field, headings[at!]]))).toEqual(
    expected,
  );
});

test('rows with no headings keep their first row, and have columns to match by hand', async () => {
  const { headings, rows } = findTable(
    [await readText('20481\t1/12/26\t965.71\n20502\t1/12/26\t936.43\tx')],
    tickets.fields,
  );
  expect([headings, rows.length]).toEqual([['Column 1', 'Column 2', 'Column 3'], 2]);
});

test('a match can be corrected, and a column then holds only its new field', async () => {
  const table = findTable([await readText('Ticket,Location,Through,Bushels')], tickets.fields);
  expect(rematch(table, { buyer: 'through', note: 'Ticket', netBushels: '' }).matches).toEqual({
    buyer: 2,
    note: 0,
  });
  expect(() => rematch(table, { buyer: 'Who' })).toThrow('No column is headed “Who”');
});

test.each([
  '8-May-26',
  '8th May 2026',
  'may 8 26',
  '20260508',
  '2026/5/8',
  '05-08-2026',
  'Fri 5/8/2026 1:39:02 pm CDT',
  46150.9,
])('%s is 8 May 2026', (cell) => expect(readDay(cell)).toBe('2026-05-08'));

test.each(['2/30/26', '13/13/2026', '12-Oct', 'Maybe 8 2026', '26-10-12', 12])(
  '%s is not taken for a date',
  (cell) => expect(readDay(cell)).toHaveProperty('cause'),
);

test.each(['2026-12', 'Dec 26', 'December 2026', '12/2026', 'CZ26', 'ZCZ26', '2026-12-01'])(
  '%s is December 2026',
  (cell) => expect(readMonth(cell)).toBe('2026-12'),
);

describe('what can be read two ways', () => {
  const loads = (columns: string, ...rows: string[]) =>
    [`Ticket;Buyer;Crop;${columns}`, ...rows.map((row, at) => `${at + 1};ADM;Corn;${row}`)].join('\n');

  test('one day-first date casts doubt on the others, until the order is chosen', async () => {
    const file = loads('Date;Bushels', '25/10/2026;500', '5/10/2026;500');
    expect((await resultOf('tickets', file)).problems).toEqual([
      expect.stringMatching(
        /^3 skipped: Date “5\/10\/2026” could be either of two dates, since “25\/10\/2026”/,
      ),
    ]);
    const { tickets } = await resultOf('tickets', file, { dates: 'day-first' });
    expect(tickets.map(({ date }) => date)).toEqual(['2026-10-05', '2026-10-25']);
  });

  test('a day-first date among month-first ones is the odd one out', async () => {
    const { problems, tickets } = await resultOf(
      'tickets',
      loads('Date;Bushels', '10/25/26;1', '25/10/26;2', '5/8/26;3'),
    );
    expect(problems).toEqual([expect.stringContaining('3 skipped: Date “25/10/26” has the day first')]);
    expect(tickets.map(({ date }) => date)).toEqual(['2026-05-08', '2026-10-25']);
  });

  test('1.250 bushels is asked about, unless the file or a person settles it', async () => {
    const file = loads('Date;Bushels', '5/8/26;1.250');
    expect((await resultOf('tickets', file)).problems[0]).toContain(
      'Bushels “1.250” could be 1250 or about 1',
    );
    expect((await resultOf('tickets', file, { decimals: 'comma' })).tickets[0]?.netBushels).toBe(1250);
    const withClue = loads('Date;Bushels;Moisture', '5/8/26;1.250;15,5');
    expect((await resultOf('tickets', withClue)).tickets[0]?.netBushels).toBe(1250);
  });

  test('61,240 lb beside a price of 4,50 is read as a form reads them', async () => {
    const { tickets } = await resultOf(
      'tickets',
      loads('Date;Gross;Tare;Price', '5/8/26;61,240;30,110;4,50'),
    );
    expect(tickets).toMatchObject([{ grossLbs: 61_240, unitPrice: 4.5 }]);
  });

  test('a price in cents and a number that Excel mangled are named', async () => {
    const { problems } = await resultOf(
      'tickets',
      'Ticket,Date,Buyer,Crop,Bu,Price\n1,5/8/26,A,Corn,5,452\n1.23E+11,5/8/26,A,Corn,5,',
    );
    expect(problems).toEqual([
      expect.stringContaining('Did you mean $4.52?'),
      expect.stringContaining('lost its digits'),
    ]);
  });

  test('a row shifted by a stray comma is not guessed at', async () => {
    const { problems } = await resultOf(
      'tickets',
      'Ticket,Date,Buyer,Crop,Gross,Tare\n1,5/8/26,ADM,Corn,61,240,30,110',
    );
    expect(problems).toEqual([expect.stringContaining('2 skipped: This row has 8 values under 6 headings')]);
  });

  test("Excel's percent cells and unrounded formulas are read as they show", async () => {
    const head = ['Ticket', 'Date', 'Buyer', 'Crop', 'Bushels', 'Moisture', 'Dockage'];
    const file = await workbook({
      name: 'A',
      rows: [head, [1, '5/8/26', 'ADM', 'Corn', 31_130 / 56, 0.162, 0.005]],
    });
    expect((await resultOf('tickets', file)).tickets).toMatchObject([
      { netBushels: 555.89, moisturePct: 16.2, dockagePct: 0.5 },
    ]);
  });
});
