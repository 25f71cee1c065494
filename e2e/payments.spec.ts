import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import {
  button,
  choose,
  type Client,
  expect,
  expectAccessible,
  expectSynced,
  field,
  fill,
  pick,
  seen,
  shown,
  signIn,
  tab,
  test,
  title,
} from './support';
import { print } from './support/printing';
import { seedSeason } from './support/season';

const PHOTO = path.join(import.meta.dirname, '../packages/reader/fixtures/clear-corn.jpg');

/** Answers a way to haul 500 bu of corn to a new buyer. */
async function hauler(owner: Client) {
  const { id: buyerId } = await owner.post('/buyers', { name: 'Riverside Co-op' });
  const load = {
    status: 'reviewed',
    date: '2025-10-12',
    buyerId,
    crop: 'corn',
    grossLbs: 60_000,
    tareLbs: 32_000,
  };
  return {
    buyerId,
    haul: (ticketNo: string, more = {}) => owner.post('/tickets', { ...load, ticketNo, ...more }),
  };
}

function row(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first();
}

test('check 8: $2,000 and $50 of deductions leave $200 of a $2,250 sale', async ({ page, farm }) => {
  await (await hauler(farm.owner)).haul('1001', { unitPrice: 4.5 });
  await signIn(page, farm.owner);
  await tab(page, 'Payments').click();
  await expect(shown(page, 'outstanding')).toHaveText('$2,250.00');

  await button(page, 'Enter a check').click();
  await fill(page, { Amount: '2,000', Deductions: 'fifty', Reference: '5512' });
  await button(page, 'Save payment').click();
  await expect(seen(page, 'A deduction must be a number')).toBeVisible();
  await fill(page, { Deductions: '$50' });
  await expect(shown(page, 'balance-after')).toHaveText('$200.00');
  await expectAccessible(page);
  const event = page.waitForRequest((request) => request.postData()?.includes('payment_recorded') ?? false);
  await button(page, 'Save payment').click();

  await expect(shown(page, 'outstanding')).toHaveText('$200.00');
  await expect(shown(page, 'sale-row')).toContainText(
    /Due\$2,250\.00Paid\$2,000\.00Deductions\$50\.00Balance\$200\.00/,
  );
  await expectSynced(page);
  expect(await farm.owner.list('/sales')).toMatchObject([{ balance: 200 }]);
  expect((await event).postData()).not.toContain('2000');
});

test('an overpayment is asked about, and can be corrected or voided with a reason', async ({
  page,
  farm,
}) => {
  await (await hauler(farm.owner)).haul('1001', { allocations: [{ kind: 'spot' }] });
  await signIn(page, farm.owner);
  await tab(page, 'Payments').click();
  await shown(page, 'sale-row').click();
  await expect(shown(page, 'balance')).toHaveText('Unpriced');
  await button(page, 'Set price').click();
  await fill(page, { Price: '4,50' });
  await button(page, 'Save price').click();
  await expect(shown(page, 'balance')).toHaveText('$2,250.00');

  await button(page, 'Record payment').click();
  await fill(page, { Amount: '2520' });
  await button(page, 'Save payment').click();
  await expect(seen(page, 'will be overpaid by $270.00')).toBeVisible();
  await button(page, 'Save anyway').click();
  await expect(shown(page, 'balance')).toHaveText('-$270.00');

  await shown(page, 'payment-row').click();
  await button(page, 'Correct').click();
  await fill(page, { 'Check total': '2250' });
  await button(page, 'Save check').click();
  await expect(seen(page, 'Say why, in a few words')).toBeVisible();
  await fill(page, { Reason: 'Digits swapped' });
  await button(page, 'Save check').click();
  await expect(seen(page, 'Digits swapped')).toBeVisible();
  await expect.poll(() => farm.owner.list('/sales')).toMatchObject([{ balance: 0 }]);

  await button(page, 'Void').click();
  await fill(page, { Reason: 'Bounced' });
  await button(page, 'Void check').click();
  await expect(button(page, 'Correct')).toBeHidden();
  await expect.poll(() => farm.owner.list('/sales')).toMatchObject([{ balance: 2250 }]);
});

test('a contract with no load yet takes an advance', async ({ page, farm }) => {
  const { buyerId } = await hauler(farm.owner);
  const window = { startDate: '2025-10-01', endDate: '2025-12-31' };
  await farm.owner.post('/contracts', {
    contractNo: 'B-7',
    buyerId,
    crop: 'corn',
    type: 'basis',
    bushels: 5000,
    basis: -0.35,
    ...window,
  });
  await signIn(page, farm.owner);
  await tab(page, 'Payments').click();
  await button(page, 'Enter a check').click();
  await choose(page, 'Sale', /Contract B-7/);
  await fill(page, { Amount: '3000' });
  await button(page, 'Save payment').click();
  await expect(seen(page, 'so the payment is an advance.')).toBeVisible();
  await button(page, 'Save anyway').click();
  await expect(shown(page, 'sale-row')).toContainText('DueUnpricedAdvanced$3,000.00');
  await expect(shown(page, 'outstanding')).toHaveText('$0.00');
});

test("the season's short-paid check names the light ticket and the missing one", async ({ page, farm }) => {
  await seedSeason(farm.owner, 26);
  await farm.owner.ok('PUT', '/tickets/T13/photo', await readFile(PHOTO), { 'content-type': 'image/jpeg' });
  await signIn(page, farm.owner);
  await tab(page, 'Payments').click();
  await button(page, 'Enter a check').click();
  await pick(page, 'Tick its loads');
  await choose(page, 'Buyer', 'Bluestem Hollow Ethanol');
  await pick(page, 'ACH');
  await fill(page, { 'Check total': '8,883.00', Date: '01/23/2026', Reference: 'A-30977' });
  await button(page, 'Tick all').click();
  await fill(page, { Deductions: '19.02' });
  await choose(page, 'Kind', 'Checkoff');
  await expect(shown(page, 'difference')).toContainText('$4,552.98 short');
  await page.getByRole('checkbox', { name: /Ticket 20533/ }).click();
  await expect(shown(page, 'difference')).toContainText('$93.60 short');
  await field(page, 'Bushels paid on ticket 20502').fill('936.43');
  await expect(shown(page, 'difference')).toContainText('Check agrees');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a photo of the sheet').click();
  await (await chooser).setFiles(PHOTO);
  await expect(shown(page, 'photo')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save check').click();

  await expect(title(page, 'Delivered, not paid')).toBeVisible();
  await expect(page.getByTestId('owed-row')).toHaveText([
    /Ticket 20502\$93\.60.*Short in bushels: 20\.00 bu/,
    /Ticket 20533\$4,459\.38.*Not on any check: 952\.86 bu/,
  ]);
  await expect(shown(page, 'unpaid-total')).toHaveText('$4,552.98');

  await button(page, 'Page for the buyer').click();
  const printed = await print(page);
  const missed = printed.locator('section', { hasText: 'Ticket 20533' });
  await expect(missed).toContainText(/80,460 lbs.*27,100 lbs.*53,360 lbs.*952\.86 bu.*\$4\.68.*\$4,459\.38/);
  expect(await missed.locator('img').evaluate((img: HTMLImageElement) => img.naturalWidth)).toBeGreaterThan(
    0,
  );

  const check = async () =>
    (await farm.owner.list('/checks')).find(({ reference }) => reference === 'A-30977');
  await expect
    .poll(check)
    .toMatchObject({ amount: 8883, deductionLines: [{ kind: 'checkoff', amount: 19.02 }] });
  const sheet = `/settlements/${(await check()).id}/photo`;
  await expect.poll(async () => (await farm.owner.send('GET', sheet)).status).toBe(200);
  expect((await (await farm.hire()).send('GET', sheet)).status).toBe(403);
});

test('selling stored grain is one sale, which is repriced and undone as one', async ({ page, farm }) => {
  const { haul } = await hauler(farm.owner);
  await haul('newer', { date: '2025-10-14' });
  await haul('older');
  await signIn(page, farm.owner);
  await tab(page, 'Payments').click();
  await row(page, /At the elevator/).click();
  await row(page, /^Sell bushels/).click();
  await fill(page, { Bushels: '1,200', Price: '4.40' });
  await row(page, /^Sell 1,200 bushels/).click();
  await expect(seen(page, 'had only 1,000 bu of yours unsold')).toBeVisible();
  await fill(page, { Bushels: '600' });
  await row(page, /^Sell 600 bushels/).click();
  await expect(shown(page, 'holding')).toContainText('400 bu');

  await button(page, 'Back').click();
  await expect(shown(page, 'outstanding')).toHaveText('$2,640.00');
  await shown(page, 'sale-row').click();
  await button(page, 'Change or undo').click();
  await fill(page, { Price: '4.45' });
  await button(page, 'Save').click();
  await expect(shown(page, 'balance')).toHaveText('$2,670.00');
  await button(page, 'Change or undo').click();
  await button(page, 'Undo this sale').click();
  await button(page, 'Undo the sale').click();
  await expect(shown(page, 'outstanding')).toHaveText('$0.00');
  await expect.poll(() => farm.owner.list('/holdings')).toMatchObject([{ bushels: 1000 }]);
});

test('a low price, a high charge and a stray ticket are each named, corrected and written off', async ({
  page,
  farm,
}) => {
  const { buyerId, haul } = await hauler(farm.owner);
  const terms = {
    contractNo: 'F-1',
    buyerId,
    crop: 'corn',
    type: 'forward',
    bushels: 5000,
    pricePerBu: 4.68,
  };
  const { id: contractId } = await farm.owner.post('/contracts', {
    ...terms,
    startDate: '2025-10-01',
    endDate: '2025-12-31',
  });
  for (const ticketNo of ['101', '102', '103']) await haul(ticketNo, { contractId });
  await signIn(page, farm.owner);
  await page.goto(`/payments/check?buyerId=${buyerId}`);
  for (const name of [/Ticket 101/, /Ticket 102/]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Price or deductions on ticket 101').click();
  await button(page, 'Price or deductions on ticket 102').click();
  await button(page, 'Add a deduction on ticket 102').click();
  await button(page, 'Add a line').click();
  // $2,090 + $2,340 − $150 + $2,340
  await fill(page, {
    ...{ 'Check total': '6,620', Reference: '5501', 'Price paid on ticket 101': '4.18' },
    ...{ 'Deductions on ticket 102': '150', 'Charged too much on ticket 102': '50' },
    ...{ Dollars: '2,340', 'The sheet calls it': 'Ticket 999' },
  });
  await expect(shown(page, 'difference')).toContainText('Check agrees');
  await expectAccessible(page);
  await button(page, 'Save check').click();

  await expect(shown(page, 'owed-row')).toHaveText([
    /Ticket 101\$250\.00.*paid \$4\.18, not \$4\.68/,
    /Ticket 102\$50\.00.*Charged too much/,
    /Ticket 103\$2,340\.00.*Not on any check/,
  ]);
  await expect(shown(page, 'unpaid-total')).toHaveText('$2,640.00');
  await button(page, 'Page for the buyer').click();
  await expect(await print(page)).toContainText(/\$2,640\.00.*Short in price.*Charged too much.*Ticket 999/s);

  await expect.poll(() => farm.owner.list('/checks')).toHaveLength(1);
  const [check] = await farm.owner.list('/checks');
  await page.goto(`/payments/${check.id}/correct`);
  await button(page, 'Remove').click();
  await page.getByRole('checkbox', { name: /Ticket 103/ }).click();
  await fill(page, { Reason: '999 was our 103' });
  await expect(shown(page, 'difference')).toContainText('Check agrees');
  await button(page, 'Save check').click();
  await expect.poll(() => farm.owner.get('/owed')).toMatchObject({ outstanding: 300, unmatched: [] });

  await page.goto(`/payments/sales/contract:${contractId}`);
  await button(page, 'Write off').click();
  await choose(page, 'What', 'Ticket 102');
  await fill(page, { Reason: 'Their drying was right' });
  await button(page, 'Write off $50.00').click();
  await expect(shown(page, 'balance')).toHaveText('$250.00');
});
