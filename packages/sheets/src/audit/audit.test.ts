import { unpaidLoads } from '@grain/ledger';
import { addTicket, seasonFarm, type TestFarm } from '@grain/ledger/testing';
import { expect, test } from 'vitest';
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
  const input = { id: 'check', date, method: 'Check', checkTotal: sheet.checkTotal, lines: found.lines };
  const record = () => farm.must({ name: 'settlement.record', input });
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
