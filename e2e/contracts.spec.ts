import type { Page } from '@playwright/test';

import {
  button,
  choose,
  type Client,
  DESK,
  expect,
  expectAccessible,
  expectSynced,
  field,
  fill,
  pick,
  seen,
  shown,
  tab,
  test,
  title,
} from './support';

const TERMS = {
  buyerId: 'coop',
  crop: 'corn',
  bushels: 5000,
  startDate: '2025-10-01',
  endDate: '2025-10-31',
};

/** Contract `id`, overdue, with two loads of 1,000 bu on it. */
async function addContract(owner: Client, id: string, terms: object): Promise<void> {
  await owner.post('/buyers', { id: 'coop', name: 'Riverside Co-op' });
  await owner.post('/contracts', { id, contractNo: id, ...TERMS, ...terms });
  for (const day of [10, 11]) {
    const load = { status: 'reviewed', ticketNo: `${id}${day}`, date: `2025-10-${day}`, netBushels: 1000 };
    await owner.post('/tickets', { ...load, buyerId: 'coop', crop: 'corn', contractId: id });
  }
}

async function openContract(page: Page, contractNo: string): Promise<void> {
  await tab(page, 'Contracts').click();
  await shown(page, 'contract-row').filter({ hasText: contractNo }).click();
  await expect(title(page, contractNo)).toBeVisible();
}

test('the form names each mistake at its field, adds a new buyer, and saves only the prices in sight', async ({
  ownerPage: page,
  farm: { owner },
}) => {
  await tab(page, 'Contracts').click();
  await button(page, 'Add contract').click();
  await page.getByRole('combobox', { name: 'Buyer' }).click();
  await fill(page, { 'Search, or type a new name': 'Prairie Ethanol' });
  await page.getByRole('option', { name: /Add/ }).click();
  await choose(page, 'Crop', 'Corn');
  await fill(page, {
    'Contract number': '007',
    Bushels: 'lots',
    'Price per bushel': '4,50',
    'Delivery starts': '10/01/2026',
  });
  await button(page, 'Save').click();
  await expect(field(page, 'Bushels')).toHaveAccessibleDescription(/must be a number/);
  await expect(field(page, 'Delivery ends')).toHaveAccessibleDescription(/Enter the last day/);
  await expect(field(page, 'Price per bushel')).toHaveValue('4,50');
  expect(await owner.list('/buyers')).toEqual([]);
  await expectAccessible(page);

  await pick(page, 'Basis');
  await fill(page, { Bushels: '5,000', Basis: '-35', 'Delivery ends': '10/31/2026' });
  await choose(page, 'Futures month', /^Dec/);
  await button(page, 'Save').click();
  await expect(seen(page, /-\$0\.35/)).toBeVisible();
  await button(page, 'Go back').click();
  await fill(page, { Basis: '-.35' });
  await button(page, 'Save').click();
  await expect(shown(page, 'contract-row')).toContainText(
    /007 · Prairie Ethanol.*5,000 bu remaining.*Unpriced/s,
  );
  await expectSynced(page);
  const futuresMonth = expect.stringMatching(/^\d{4}-12$/);
  expect(await owner.list('/contracts')).toMatchObject([
    { contractNo: '007', type: 'basis', basis: -0.35, pricePerBu: null, futuresMonth, cropYear: 2026 },
  ]);
  expect(await owner.list('/buyers')).toHaveLength(1);
});

test('an HTA is priced in parts and rolled, stays one contract, and a pricing is undone', async ({
  ownerPage: page,
  farm: { owner },
}) => {
  await addContract(owner, 'H-1', { type: 'hta', futuresPrice: 4.9, feePerBu: 0.05 });
  await expect(shown(page, 'card-outstanding')).toContainText('$0.00Plus 2,000 bu delivered, unpriced');
  await openContract(page, 'H-1');
  await button(page, 'Set the price').click();
  await fill(page, { Basis: '-0.35', 'Bushels to price': '6,000', 'Priced on': '10/20/2025' });
  await expect(page.getByTestId('resulting-price')).toContainText('$4.50');
  await button(page, 'Save price').click();
  await expect(field(page, 'Bushels to price')).toHaveAccessibleDescription(
    /Only 5,000 bu are left to price/,
  );
  await fill(page, { 'Bushels to price': '1,500' });
  await button(page, 'Save price').click();
  await expect(shown(page, 'contract-progress')).toContainText('2,000 of 5,000 bu delivered');
  await expect(shown(page, 'contract-pricings')).toContainText(/1,500 of 5,000 bu.*\$6,750\.00/s);

  await button(page, 'Roll to another month').click();
  await choose(page, 'Roll to', /^Dec/);
  await fill(page, { Spread: '0.14', 'Fee for the roll': '0.02' });
  await button(page, 'Save roll').click();
  await button(page, 'Set the price').click();
  await fill(page, { Basis: '-0.30' });
  await expect(page.getByTestId('resulting-price')).toContainText('$4.67');
  await button(page, 'Save price').click();
  await expect(shown(page, 'contract-pricings')).toContainText(/Average\$4\.619Value\$23,095\.00/);
  await button(page, /^Undo: 3,500 bu priced/).click();
  await button(page, 'Undo it').click();

  await button(page, 'Set the price').click();
  await pick(page, 'A cash price');
  await fill(page, { 'Price per bushel': '$4.60' });
  await button(page, 'Save price').click();
  await expect(shown(page, 'sale-payments')).toContainText('Due$9,050.00');
  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await expect(shown(page, 'card-outstanding')).toHaveText('Outstanding$9,050.00');
  await expect.poll(() => owner.list('/contracts')).toMatchObject([{ pricedBu: 5000, averagePrice: 4.57 }]);
});

test('an edit keeps what someone else changed; closing drops the remainder and keeps the money', async ({
  ownerPage: page,
  farm: { owner },
}) => {
  await addContract(owner, 'F-1', { type: 'forward', pricePerBu: 4.5 });
  await shown(page, 'needs-a-look')
    .getByRole('button', { name: /F-1 is overdue/ })
    .click();
  await button(page, 'Edit').click();
  await fill(page, { Bushels: '6,000' });
  await owner.patch('/contracts/F-1', { pricePerBu: 5 });
  await button(page, 'Save').click();
  await expect(shown(page, 'contract-progress')).toContainText('4,000 bu remaining');
  await expect(shown(page, 'contract-terms')).toContainText('$5.00');

  await button(page, 'Close contract').click();
  await button(page, 'Close it').click();
  await button(page, 'Reopen').click();
  await expect(shown(page, 'contract-progress')).toContainText('Overdue');
  await button(page, 'Close contract').click();
  await button(page, 'Close it').click();
  await button(page, 'Archive').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'card-contracts')).toHaveText('Open contracts0bu remaining');
  await expect(shown(page, 'card-outstanding')).toContainText('$10,000.00');
  await tab(page, 'Contracts').click();
  await expect(seen(page, 'No contracts match')).toBeVisible();
  await choose(page, 'Show', 'Archived');
  await expect(shown(page, 'contract-row')).toContainText('Closed');
});

test('a driver sees bushels and loads, and no price, note, payment or way to edit', async ({
  farm,
  openDevice,
}) => {
  await addContract(farm.owner, 'F-1', { type: 'forward', pricePerBu: 4.5, notes: 'Rolled from May' });
  const page = await openDevice(await farm.hire());
  await expect(shown(page, 'card-contracts')).toContainText('3,000');
  await openContract(page, 'F-1');
  await expect(shown(page, 'contract-progress')).toContainText('about 3 loads left');
  await expect(shown(page, 'ticket-row')).toHaveCount(2);
  await expect(shown(page, 'history')).toContainText('Added by');
  await expect(page.locator('body')).not.toContainText(
    /\$|Rolled|price|Outstanding|Payment|Edit|Add contract|Close contract/i,
  );
  await page.goto('/contracts/F-1/edit');
  await expect(seen(page, "You don't have permission")).toBeVisible();
});

test('at a desk, left to sell shows its arithmetic, and each term opens what is behind it', async ({
  farm: { owner },
  openDevice,
}) => {
  await addContract(owner, 'F-1', { type: 'forward', pricePerBu: 4.5 });
  await owner.post('/contracts', {
    ...TERMS,
    contractNo: 'S-1',
    crop: 'soybeans',
    type: 'cash',
    bushels: 700,
  });
  const { id: binId } = await owner.post('/bins', { name: 'Bin 1', capacityBu: 10_000 });
  await owner.post('/movements', { binId, type: 'in', crop: 'corn', bushels: 8000, date: '2025-10-01' });
  await owner.post('/tickets', {
    status: 'reviewed',
    ticketNo: '9',
    date: '2025-10-12',
    buyerId: 'coop',
    crop: 'corn',
    netBushels: 250.5,
    source: 'field',
  });
  const page = await openDevice(owner, { viewport: DESK });

  const corn = shown(page, 'left-to-sell-corn-2025');
  await expect(corn).toContainText('Corn 20255,250.50 bu');
  await expect(corn).toContainText('In bins8,000+ At elevator250.50− To deliver3,000');
  await expect(shown(page, 'left-to-sell-soybeans-2025')).toContainText('700 bu sold ahead');
  await corn.getByRole('button', { name: /To deliver/ }).click();
  await expect(shown(page, 'totals')).toHaveText('1 contract5,000.002,000.003,000.00');
  await page.goBack();
  await shown(page, 'card-contracts').click();
  await expect(shown(page, 'totals')).toHaveText('2 contracts5,700.002,000.003,700.00');
});
