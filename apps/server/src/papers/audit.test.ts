import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { auditCheck, likelyBuyer, owedLines, unpaidLoads, verdictOf } from '@grain/ledger';
import { addContract, addTerms, addTicket, farmWithCorn, seasonFarm } from '@grain/ledger/testing';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { gridOf, WAYS } from '../../../../packages/sheets/src/testing/saved-as';
import { ApiError } from '../http/api-error';
import { readUpload } from './read-upload';

const FIXTURES = join(import.meta.dirname, '../../fixtures/audits');
const fixture = (start) =>
  readFileSync(
    join(
      FIXTURES,
      readdirSync(FIXTURES).find((name) => name.startsWith(start))!,
    ),
    'utf8',
  );
const BEFORE_COOP_CHECK = 10;
const BEFORE_SHORT_CHECK = 26;

async function audit(farm, file, date = '2026-01-23') {
  const sheet = await readUpload(Buffer.from(file));
  const buyerId = await likelyBuyer(farm, sheet);
  const found = await auditCheck(farm, sheet, { buyerId, date });
  const input = {
    id: `check-${date}`,
    buyerId,
    date,
    method: 'Check',
    amount: found.checkTotal,
    ...found.check,
  };
  const record = (check = {}, confirm = []) =>
    farm.must({ name: 'check.record', input: { ...input, ...check }, confirm });
  const having = (kind) => found.rows.filter(({ finding }) => finding === kind);
  return { ...found, sheet, verdict: verdictOf(found), record, having };
}

const SHORT = '1 of 3 agree; ticket 20533 is missing, $4,459.38; ticket 20502 is paid short, $93.60';
const winter = await seasonFarm(BEFORE_SHORT_CHECK);

test("the season's short check is found out, and recording it leaves just that owed", async () => {
  const farm = await seasonFarm(BEFORE_SHORT_CHECK);
  const found = await audit(farm, fixture('short-check'));
  expect(found).toMatchObject({
    verdict: SHORT,
    shortBy: 4552.98,
    deductions: [{ kind: 'checkoff', amount: 19.02 }],
  });
  expect(found.having('differs')[0].reasons).toEqual(['Paid on 936.43 bu: 20.00 bu short']);
  await found.record();
  const unpaid = await unpaidLoads(farm, 'ETH');
  expect(unpaid.map(({ ticket, owed }) => [ticket.id, owed])).toEqual([
    ['T12', 93.6],
    ['T13', 4459.38],
  ]);
  const again = await audit(farm, fixture('short-check'));
  expect(again.agrees).toBe(false);
  expect(again.rows[0].reasons).toEqual(['An earlier check paid $4,519.52 on this ticket']);
});

test.each(Object.entries(WAYS))('the same is found with %s', async (_, save) => {
  const found = await audit(winter, await save(gridOf(fixture('short-check'))));
  expect([found.verdict, found.checkTotal]).toEqual([SHORT, 8882.99]);
});

test('a spoiled sheet is refused, or every unpaid ticket is accounted for', async () => {
  const awkward = fc.constantFrom(
    '',
    '-',
    '0',
    '1e9',
    '12/45/26',
    'n/a',
    '(5)',
    '=1+1',
    'Total',
    '9'.repeat(30),
    '.',
  );
  const edits = fc.array(fc.tuple(fc.nat(2), fc.nat(9), awkward), { minLength: 1, maxLength: 6 });
  const holds = async (changes) => {
    const grid = gridOf(fixture('short-check'));
    for (const [row, column, text] of changes) grid[row][column] = text;
    const sheet = await readUpload(Buffer.from(grid.join('\n'))).catch((error) => {
      if (!(error instanceof ApiError)) throw error;
    });
    if (!sheet) return;
    const { rows, alsoUnpaid } = await auditCheck(winter, sheet, { buyerId: 'ETH', date: '2026-01-23' });
    expect([...rows, ...alsoUnpaid].flatMap(({ ticket }) => ticket?.id ?? []).sort()).toEqual([
      'T11',
      'T12',
      'T13',
    ]);
  };
  await fc.assert(fc.asyncProperty(edits, holds), { seed: 1, numRuns: 150 });
});

test('a load hauled after the check was written is not missing from it', async () => {
  const found = await audit(winter, fixture('short-check'), '2026-01-13');
  expect([found.having('missing'), found.alsoUnpaid]).toMatchObject([[], [{ dollars: 4459.38 }]]);
});

test('a sheet that puts the day first does not make later loads missing', async () => {
  const farm = await seasonFarm(BEFORE_SHORT_CHECK);
  await farm.must(addTicket('600', { buyerId: 'ETH', date: '2026-01-20', unitPrice: 4 }));
  const found = await audit(farm, fixture('short-check').replaceAll('2026-01-12', '12/01/2026'));
  expect(found.having('missing').map(({ ticket }) => ticket.id)).toEqual(['T13']);
});

test('one check over two sales, a split load and deductions at the foot settles both', async () => {
  const farm = await seasonFarm(BEFORE_COOP_CHECK);
  const rows = ['1001,885,9.865', '1188,935.38,4.5225', '1203,940.81,4.5225', '1240,373.81,4.5225'];
  const foot = ['Total,3135,', 'Drying,,-251.01', 'Checkoff,,(66.15)', 'Check total,,"$18,589.00"'];
  const found = await audit(farm, ['Weigh #,Bushels,Price', ...rows, ...foot].join('\n'), '2025-10-31');
  expect([found.verdict, found.checkTotal]).toEqual(['4 of 4 agree', 18_589]);
  await found.record();
  expect(['contract:F-101', 'spot:T02:1'].map((id) => farm.row('sales', id).status)).toEqual([
    'paid',
    'paid',
  ]);
});

test.each(['Ticket,Bushels,Price\n20481,965.71,4.58', 'Ticket,Bushels,Net Amt\n20481,965.71,4422.95'])(
  'a lower price is named, from %j',
  async (sheet) => {
    const { having, deductions } = await audit(winter, sheet);
    expect(having('differs')).toMatchObject([{ dollars: 96.57, reasons: ['Paid at $4.58, not $4.68'] }]);
    expect(deductions).toEqual([]);
  },
);

test('rows that pay nothing owed each say why, and a misread number is matched by day and size', async () => {
  const farm = await seasonFarm(BEFORE_SHORT_CHECK);
  await farm.must(addTicket('500', { buyerId: 'ETH' }));
  await farm.must(addTicket('501', { buyerId: 'ETH', status: 'draft' }));
  const rows = [
    'BI 020481,1/12/26,965.71',
    '28502,1/12/26,956.43',
    '500,1/12/26,500',
    '501,1/12/26,500',
    '999,1/12/26,700',
  ];
  const { having } = await audit(farm, ['Ticket,Date,Bushels', ...rows].join('\n'));
  expect(having('agrees').map(({ ticket, reasons }) => [ticket.id, reasons])).toEqual([
    ['T11', []],
    ['T12', ['The sheet numbers it 28502']],
  ]);
  expect(having('unmatched').map(({ reasons }) => reasons[0])).toEqual(
    [/not sold/, /still a Draft/, /no ticket with this number/].map((why) => expect.stringMatching(why)),
  );
});

test('a ticket that the sheet lists twice is overpaid', async () => {
  const { verdict } = await audit(
    winter,
    'Ticket,Bushels\n20481,965.71\n20481,965.71\n20502,956.43\n20533,952.86',
  );
  expect(verdict).toBe('2 of 3 agree; ticket 20481 is overpaid, $4,519.52');
});

describe('sheets as buyers write them', async () => {
  const farm = await farmWithCorn();
  await farm.must(
    addTicket('7001', {
      date: '2026-10-12',
      netBushels: 958,
      unitPrice: 4.5,
      grossLbs: 84_000,
      tareLbs: 28_000,
    }),
  );
  await farm.must(
    addTicket('7002', {
      date: '2026-10-13',
      netBushels: 874.8,
      unitPrice: 4.5,
      grossLbs: 78_400,
      tareLbs: 28_000,
    }),
  );
  const drying = [{ kind: 'drying', amount: 240 }];

  test.each([
    ['01', { agrees: false, shortBy: 1000, deductions: [] }],
    ['02', { agrees: false, shortBy: 183.28 }],
    ['03', { agrees: true, checkTotal: 8007.6, deductions: drying }],
    [
      '04',
      {
        agrees: true,
        checkTotal: 7945.11,
        deductions: [
          { kind: 'discount', amount: 259.16 },
          { kind: 'checkoff', amount: 18.33 },
          { kind: 'fee', amount: 25 },
        ],
      },
    ],
    ['05', { agrees: true, checkTotal: 8204.27 }],
    ['06', { agrees: true, checkTotal: 7951.78 }],
    ['07', { agrees: true, deductions: [] }],
    ['08', { agrees: true, checkTotal: 8007.6, deductions: drying }],
    ['09', { agrees: false, shortBy: 90 }],
    ['10', { agrees: true, deductions: [] }],
    ['11', { agrees: true, checkTotal: null }],
    ['12', { agrees: true, checkTotal: 8228.44, deductions: [{ kind: 'discount', amount: 19.16 }] }],
    ['13', { agrees: true, deductions: [] }],
    ['14', { agrees: true, checkTotal: 8007.6, deductions: drying }],
    ['15', { agrees: true, checkTotal: 8007.6, sheet: { reference: '5041', date: '2026-11-02' } }],
    ['16', { agrees: false, checkTotal: 43_629.8, sheet: { rows: Array(11).fill({ price: 4.62 }) } }],
  ])('%s', async (number, expected) => {
    expect(await audit(farm, fixture(number), '2026-11-02')).toMatchObject(expected);
  });

  test('the foot is read when its labels come after its figures', async () => {
    const turned = gridOf(fixture('03')).map((row) => row.reverse().join());
    expect(await audit(farm, turned.join('\n'), '2026-11-02')).toMatchObject({
      agrees: true,
      checkTotal: 8007.6,
      deductions: drying,
    });
  });

  test('a check below its own lines never agrees', async () => {
    const found = await audit(farm, fixture('03').replace('8007.60', '7007.60'), '2026-11-02');
    expect(found).toMatchObject({
      agrees: false,
      shortBy: 1000,
      verdict: 'The check is $1,000.00 short; 2 of 2 loads agree',
    });
  });

  test.each([
    ['an Amount before its charges', 'Ticket,Bushels,Price,Amount,Drying\n7001,958,4.5,4311,10', 4301],
    ['a premium among discounts', 'Ticket,Gross Amt,Discount\n101,400,-10\n102,400,-10\n103,400,5', 1185],
    [
      'a foot that sums itself',
      'Ticket,Bushels,Price\n101,100,4\nMoisture discount,,10\nDamage discount,,5\nTotal discounts,,15',
      385,
    ],
    [
      'figures that are no charge',
      'Ticket,Bushels,Price\n101,100,4\nAccount:,,4021\nStorage bushels remaining,,500\nDrying rate,,0.04',
      400,
    ],
  ])('the check is read rightly from a sheet with %s', async (_, file, checkTotal) => {
    expect(await audit(farm, file)).toMatchObject({ checkTotal });
  });
});

describe("against the buyer's terms", () => {
  const WET = { grossLbs: 84_000, tareLbs: 28_000, moisturePct: 20, unitPrice: 4.62 };
  async function wetLoad(netBushels) {
    const farm = await farmWithCorn();
    await farm.must(addTerms('t'));
    await farm.must(addTicket('20501', { ...WET, netBushels }));
    return farm;
  }

  test.each([
    ['on the row', 'Ticket,Bushels,Price,Drying,Checkoff\n20501,930,4.62,300,9.30'],
    ['at the foot', 'Ticket,Bushels,Price\n20501,930,4.62\nDrying,,300\nCheckoff,,9.30'],
  ])('drying beyond the terms %s is named, and stays owed', async (_, sheet) => {
    const farm = await wetLoad(930);
    const found = await audit(farm, sheet, '2026-11-02');
    expect(found).toMatchObject({ agrees: false, shortBy: 100, checkTotal: 3987.3 });
    await found.record();
    expect(await owedLines(farm)).toMatchObject([{ kind: 'overcharged', dollars: 100 }]);
    expect((await audit(await wetLoad(930), sheet.replace('300', '200'), '2026-11-02')).agrees).toBe(true);
  });

  test('a load that was shrunk too hard does not agree, though the sheet matches its ticket', async () => {
    const found = await audit(
      await wetLoad(880),
      'Ticket,Bushels,Price,Drying\n20501,880,4.62,200',
      '2026-11-02',
    );
    expect(found).toMatchObject({ agrees: false, shortBy: 231 });
  });
});

test.each(['101', '110'])('load %s is missed when ten stored loads were sold as one lot', async (omitted) => {
  const farm = await farmWithCorn();
  const numbers = Array.from({ length: 10 }, (_, at) => String(101 + at));
  for (const [at, number] of numbers.entries())
    await farm.must(addTicket(number, { date: `2026-10-${10 + at}` }));
  const { buyerId } = farm.row('tickets', '101');
  await farm.must({
    name: 'stored.sell',
    input: { id: 'lot', buyerId, crop: 'corn', bushels: 5000, unitPrice: 4, date: '2026-11-01' },
  });
  const rows = numbers.filter((number) => number !== omitted).map((number) => `${number},500,4`);
  const { verdict } = await audit(farm, ['Ticket,Bushels,Price', ...rows].join('\n'), '2026-11-02');
  expect(verdict).toBe(`9 of 10 agree; ticket ${omitted} is missing, $2,000.00`);
});

describe('after an advance', () => {
  /** Loads 1 and 2 are worth $2,250 each, and were advanced $3,000. Load 3 came later. */
  async function advanced(tickets = ['1', '2']) {
    const farm = await farmWithCorn();
    await farm.must(addContract('c'));
    for (const id of '12') await farm.must(addTicket(id, { contractId: 'c' }));
    await farm.must(addTicket('3', { contractId: 'c', date: '2026-10-30' }));
    const named = tickets.map((ticketId) => ({ ticketId, bushels: 500 }));
    await farm.must({
      name: 'payment.record',
      input: { id: 'advance', saleId: 'contract:c', amount: 3000, tickets: named },
    });
    return farm;
  }
  const both = (head, row, ...foot) =>
    [`Ticket,Bushels,${head}`, `1,500,${row}`, `2,500,${row}`, ...foot].join('\n');
  const AT_THE_FOOT = both('Price', '4.50', 'Less advance,,"3,000.00"');

  test.each([
    ['only the rest', both('Amount', '750'), undefined],
    ['the rest of the price', both('Price', '1.50'), undefined],
    ['the whole value, and a check for the rest', both('Price', '4.50', 'Check total,,1500'), undefined],
    ['the advance in a column', both('Gross Amt,Advance,Net Amt', '2250,1500,750'), undefined],
    ['the advance among its deductions', both('Gross Amt,Net Amt', '2250,750'), undefined],
    ['the advance at the foot', AT_THE_FOOT, undefined],
    ['an advance on account', both('Price', '4.50', 'Advance on account,,"3,000.00"'), undefined],
    ['an advance that named no tickets', AT_THE_FOOT, []],
  ])('a last payment that shows %s agrees, and settles those loads once', async (_, sheet, named) => {
    const farm = await advanced(named);
    const found = await audit(farm, sheet, '2026-10-25');
    expect(found).toMatchObject({ verdict: '2 of 2 agree', deductions: [], checkTotal: 1500 });
    await found.record();
    expect(farm.row('sales', 'contract:c')).toMatchObject({ paid: 4500, balance: 2250 });
    expect(await unpaidLoads(farm)).toMatchObject([{ ticket: { id: '3' }, unpaidBu: 500 }]);
    expect((await audit(farm, sheet, '2026-10-26')).agrees).toBe(false);
  });

  test('a last payment at a lower price, or that leaves a load off, is short by just that', async () => {
    const farm = await advanced();
    const found = await audit(farm, 'Ticket,Bushels,Price,Advance\n1,500,4.40,1500', '2026-10-25');
    expect(found.verdict).toBe('0 of 2 agree; ticket 2 is missing, $750.00; ticket 1 is paid short, $50.00');
    await found.record();
    expect(farm.row('sales', 'contract:c').paid).toBe(3700);
  });

  test('an advance that the farm has no record of is a finding', async () => {
    const found = await audit(
      winter,
      'Ticket,Bushels,Price\n20481,965.71,4.68\nLess advance,,1000',
      '2026-01-11',
    );
    expect(found.onCheck).toMatchObject([{ dollars: 1000, message: expect.stringContaining('no record') }]);
  });

  test('a check that makes up one underpaid load of several agrees', async () => {
    const farm = await seasonFarm(BEFORE_SHORT_CHECK);
    await (
      await audit(farm, 'Ticket,Bushels,Price\n20481,965.71,4.58\n20502,956.43,4.68\n20533,952.86,4.68')
    ).record();
    expect((await audit(farm, 'Ticket,Amount\n20481,96.57', '2026-01-30')).verdict).toBe('1 of 1 agrees');
  });
});
