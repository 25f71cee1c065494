import { unpaidLoads } from '@grain/ledger';
import { addContract, addTicket, farmWithCorn, seasonFarm, type TestFarm } from '@grain/ledger/testing';
import { describe, expect, test } from 'vitest';
import {
  auditCheck,
  findTable,
  likelyBuyer,
  readFile,
  readSettlement,
  SETTLEMENT_FIELDS,
  verdictOf,
} from '..';
import { bytesOf, sample, type Upload } from '../testing/import-into';
import { gridOf, WAYS } from '../testing/saved-as';

const BEFORE_COOP_CHECK = 10;
const BEFORE_SHORT_CHECK = 26;

async function audit(farm: TestFarm, file: Upload, date = '2026-01-23') {
  const sheet = await readSettlement(findTable(await readFile(bytesOf(file)), SETTLEMENT_FIELDS));
  const found = await auditCheck(farm, (await likelyBuyer(farm, sheet.lines))!, sheet, date);
  const input = {
    id: `check-${date}`,
    date,
    method: 'Check',
    checkTotal: sheet.checkTotal,
    lines: found.lines,
  };
  const record = (check = {}) => farm.must({ name: 'settlement.record', input: { ...input, ...check } });
  return { ...found, sheet, verdict: verdictOf(found), record };
}

const SHORT = '1 of 3 agree; ticket 20533 is missing, $4,459.38; ticket 20502 is paid short, $93.60';
const winter = await seasonFarm(BEFORE_SHORT_CHECK);

test("the season's short check is found out, and recording it leaves just that owed", async () => {
  const farm = await seasonFarm(BEFORE_SHORT_CHECK);
  const found = await audit(farm, sample('settlement'));
  expect(found).toMatchObject({
    verdict: SHORT,
    shortDollars: 4552.98,
    differing: [{ ours: { bushels: 956.43 }, theirs: { bushels: 936.43 }, priceDiffers: false }],
    deductions: [{ kind: 'checkoff', amount: 19.02 }],
  });
  await found.record();
  const unpaid = await unpaidLoads(farm, 'ETH');
  expect(unpaid.map(({ ticket, unpaidDollars }) => [ticket.id, unpaidDollars])).toEqual([
    ['T12', 93.6],
    ['T13', 4459.38],
  ]);
  expect(await audit(farm, sample('settlement'))).toMatchObject({
    verdict: 'Every ticket on this sheet is already recorded as paid',
    lines: [],
  });
});

test.each(Object.entries(WAYS))('the same is found with %s', async (_, save) => {
  const { verdict, sheet } = await audit(winter, await save(gridOf(sample('settlement'))));
  expect([verdict, sheet.checkTotal, sheet.problems]).toEqual([SHORT, 8882.99, []]);
});

test('a load hauled after the check was written is not missing from it', async () => {
  expect(await audit(winter, sample('settlement'), '2026-01-13')).toMatchObject({
    missing: [],
    alsoUnpaid: [{ dollars: 4459.38 }],
  });
});

test('a sheet that puts the day first does not make later loads missing', async () => {
  const farm = await seasonFarm(BEFORE_SHORT_CHECK);
  await farm.must(addTicket('600', { buyerId: 'ETH', date: '2026-01-20', unitPrice: 4 }));
  const { missing } = await audit(farm, sample('settlement').replaceAll('2026-01-12', '12/01/2026'));
  expect(missing.map(({ ticket }) => ticket.id)).toEqual(['T13']);
});

test('one check over two sales, a split load and deductions at the foot settles both', async () => {
  const farm = await seasonFarm(BEFORE_COOP_CHECK);
  const rows = ['1001,885,9.865', '1188,935.38,4.5225', '1203,940.81,4.5225', '1240,373.81,4.5225'];
  const foot = ['Total,3135,', 'Drying,,-251.01', 'Checkoff,,(66.15)', 'Check total,,"$18,589.00"'];
  const found = await audit(farm, ['Weigh #,Bushels,Price', ...rows, ...foot].join('\n'), '2025-10-31');
  expect([found.verdict, found.sheet.checkTotal]).toEqual(['4 of 4 agree', 18_589]);
  await found.record();
  expect(['contract:F-101', 'spot:T02:1'].map((id) => farm.row('sales', id).status)).toEqual([
    'paid',
    'paid',
  ]);
});

test('a lower price is named and stays owed, whether the sheet states it or only its dollars', async () => {
  for (const sheet of [
    'Ticket,Bushels,Price\n20481,965.71,4.58',
    'Ticket,Bushels,Net Amt\n20481,965.71,4422.95',
  ]) {
    const { differing, deductions, lines } = await audit(winter, sheet);
    expect(differing).toMatchObject([
      { ours: { price: 4.68 }, theirs: { price: 4.58 }, bushelsDiffer: false, shortDollars: 96.57 },
    ]);
    expect([deductions, lines[0]?.amount]).toEqual([[], 4422.95]);
  }
});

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
  const { agreed, strays } = await audit(farm, ['Ticket,Date,Bushels', ...rows].join('\n'));
  expect(agreed.map(({ ticket, listedAs }) => [ticket.id, listedAs])).toEqual([
    ['T11', null],
    ['T12', '28502'],
  ]);
  expect(strays.map(({ why }) => why)).toEqual(['unsold', 'draft', 'no_ticket']);
});

test('a ticket that the sheet lists twice is overpaid', async () => {
  const { verdict } = await audit(
    winter,
    'Ticket,Bushels\n20481,965.71\n20481,965.71\n20502,956.43\n20533,952.86',
  );
  expect(verdict).toBe('2 of 3 agree; ticket 20481 is overpaid, $4,519.52');
});

describe('after an advance', () => {
  /** Loads 1 and 2 are worth $2,250 each, and were advanced $3,000. Load 3 came later. */
  async function advanced(tickets = ['1', '2']) {
    const farm = await farmWithCorn();
    await farm.must(addContract('c'));
    for (const id of '12') await farm.must(addTicket(id, { contractId: 'c' }));
    await farm.must(addTicket('3', { contractId: 'c', date: '2026-10-30' }));
    const named = tickets.map((ticketId) => ({ ticketId, bushels: 500 }));
    const input = { id: 'advance', saleId: 'contract:c', amount: 3000, tickets: named };
    await farm.must({ name: 'payment.record', input });
    return farm;
  }
  const both = (head: string, row: string, ...foot: string[]) =>
    [`Ticket,Bushels,${head}`, `1,500,${row}`, `2,500,${row}`, ...foot].join('\n');
  const PAID = 'Every ticket on this sheet is already recorded as paid';
  const AT_THE_FOOT = both('Price', '4.50', 'Less advance,,"3,000.00"');

  test.each([
    ['only the rest', both('Amount', '750'), undefined],
    ['the rest of the price', both('Price', '1.50'), undefined],
    ['the whole value', both('Price', '4.50'), undefined],
    ['the advance in a column', both('Gross Amt,Advance,Net Amt', '2250,1500,750'), undefined],
    ['the advance among its deductions', both('Gross Amt,Net Amt', '2250,750'), undefined],
    ['the advance at the foot', AT_THE_FOOT, undefined],
    ['an advance on account', both('Price', '4.50', 'Advance on account,,"3,000.00"'), undefined],
    ['an advance that named no tickets', AT_THE_FOOT, []],
  ])('a last payment that shows %s agrees, and settles those loads once', async (shows, sheet, named) => {
    const farm = await advanced(named);
    const found = await audit(farm, sheet, '2026-10-25');
    expect(found).toMatchObject({ verdict: '2 of 2 agree', deductions: [] });
    expect(found.sheet.checkTotal).toBe(shows === 'the whole value' ? 4500 : 1500);
    await found.record({ checkTotal: 1500 });
    expect(farm.row('sales', 'contract:c')).toMatchObject({ paid: 4500, balance: 2250 });
    expect(await unpaidLoads(farm)).toMatchObject([{ ticket: { id: '3' }, unpaidBu: 500 }]);
    expect((await audit(farm, sheet, '2026-10-26')).verdict).toBe(PAID);
  });

  test('a last payment at a lower price, or that leaves a load off, is short by just that', async () => {
    const farm = await advanced();
    const sheet = 'Ticket,Bushels,Price,Advance\n1,500,4.40,1500';
    const found = await audit(farm, sheet, '2026-10-25');
    expect(found.verdict).toBe('0 of 2 agree; ticket 2 is missing, $750.00; ticket 1 is paid short, $50.00');
    await found.record();
    expect(farm.row('sales', 'contract:c').paid).toBe(3700);
    expect((await audit(farm, sheet, '2026-10-26')).verdict).toBe(PAID);
  });

  test("the advance's own sheet is still already paid", async () => {
    expect((await audit(await advanced(), both('Price', '3.00'), '2026-10-25')).verdict).toBe(PAID);
  });

  test('a check that makes up one underpaid load of several agrees', async () => {
    const farm = await seasonFarm(BEFORE_SHORT_CHECK);
    const first = 'Ticket,Bushels,Price\n20481,965.71,4.58\n20502,956.43,4.68\n20533,952.86,4.68';
    await (await audit(farm, first)).record();
    expect((await audit(farm, first, '2026-01-30')).verdict).toBe(PAID);
    expect((await audit(farm, 'Ticket,Amount\n20481,96.57', '2026-01-30')).verdict).toBe('1 of 1 agrees');
  });
});

test.each([
  ['an Amount before its charges', 'Ticket,Bushels,Price,Amount,Drying\n1,100,4,400,10', 390],
  ['a premium among discounts', 'Ticket,Gross Amt,Discount\n1,400,-10\n2,400,-10\n3,400,5', 1185],
  [
    'a foot that sums itself',
    'Ticket,Bushels,Price\n1,100,4\nMoisture discount,,10\nDamage discount,,5\nTotal discounts,,15',
    385,
  ],
  [
    'a foot with figures that are no charge',
    'Ticket,Bushels,Price\n1,100,4\nAccount:,,4021\nStorage bushels remaining,,500\nDrying rate,,0.04',
    400,
  ],
])('the check is read rightly from a sheet with %s', async (_, file, checkTotal) => {
  const sheet = await readSettlement(findTable(await readFile(bytesOf(file)), SETTLEMENT_FIELDS));
  expect(sheet).toMatchObject({ checkTotal, problems: [] });
});
