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
  seen,
  shown,
  tab,
  test,
  title,
} from './support';
import { addTicket, CLEAR_CORN, pickFromLibrary, saveButton, stockFarm, ticketRows } from './support/tickets';

async function addBinSite(owner: Client): Promise<void> {
  await owner.post('/bins', { id: 'one', name: 'Bin 1', capacityBu: 2500 });
  await owner.post('/bins', { id: 'wet', name: 'Wet bin', capacityBu: 1000, driesIntoId: 'one' });
  await owner.post('/fields', { id: 'creek', name: 'Creek' });
}

async function addNew(page: Page, label: string, name: string): Promise<void> {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await field(page, 'Search, or type a new name').fill(name);
  await page.getByRole('option', { name: `Add “${name}”` }).click();
}

test('with no signal, a driver’s next load is one number and two taps, and one that overflows is held', async ({
  farm,
  openDevice,
}) => {
  await addBinSite(farm.owner);
  const page = await openDevice(await farm.hire());
  await page.context().setOffline(true);

  await button(page, 'Load to bin').click();
  await saveButton(page).click();
  await expect(field(page, 'Net weight')).toHaveAccessibleDescription(/Enter the weight/);
  await fill(page, { 'Net weight': '56,000', Moisture: '21' });
  await choose(page, 'Field', 'Creek');
  await choose(page, 'Bin', 'Wet bin');
  await choose(page, 'Crop', 'Corn');
  await addNew(page, 'Truck', 'Red Mack');
  await expect(saveButton(page)).toContainText('929.41 dry bu at 21%, from Creek, into Bin 1');
  await expectAccessible(page);
  await saveButton(page).click();

  for (const isOver of [false, true]) {
    await button(page, 'Load to bin').click();
    await expect(field(page, 'Net weight')).toBeFocused();
    await page.keyboard.type('56000');
    if (isOver) await expect(seen(page, /Bin 1 has room for 641.18 bu/)).toBeVisible();
    await saveButton(page).click();
  }
  await expect(shown(page, 'needs-a-look')).toContainText('Bin 1 needs a count');

  await page.context().setOffline(false);
  await expectSynced(page);
  const load = { bushels: 929.41, binId: 'one', wetBinId: 'wet', fieldId: 'creek', truck: 'Red Mack' };
  expect((await farm.owner.get('/movements')).items).toMatchObject(
    ['held', 'applied', 'applied'].map((status) => ({ ...load, status })),
  );
});

test('the farm’s own scale ticket is scanned into a bin, and is no delivery', async ({
  farm,
  openDevice,
}) => {
  await addBinSite(farm.owner);
  const page = await openDevice(farm.owner);
  await button(page, 'Load to bin').click();
  await button(page, 'Scan our own scale ticket').click();
  await pickFromLibrary(page, [CLEAR_CORN]);
  await expect(field(page, 'Gross')).toHaveValue('43,180', { timeout: 60_000 });
  await choose(page, 'Bin', 'Bin 1');
  // 32,560 lb ÷ 56 × 79.1 ÷ 85
  await expect(saveButton(page)).toContainText('541.07 dry bu at 20.9%');
  await saveButton(page).click();

  await tab(page, 'Tickets').click();
  await expect(ticketRows(page)).toContainText('In a bin');
  await expectSynced(page);
  expect((await farm.owner.get('/bins/one')).currentBu).toBe(541.07);
  expect((await farm.owner.get('/holdings')).items).toEqual([]);
});

test('a farm that only hauls to town is offered no load to a bin', async ({ farm, openDevice }) => {
  await stockFarm(farm.owner);
  const page = await openDevice(farm.owner);
  await expect(seen(page, 'Due next')).toBeVisible();
  await expect(button(page, 'Load to bin')).toHaveCount(0);
});

test('closed books refuse a driver, flag what was done offline, and ask the Owner', async ({
  farm,
  openDevice,
}) => {
  await addBinSite(farm.owner);
  const [office, truck] = [await openDevice(farm.owner), await openDevice(await farm.hire())];
  async function logOldLoad(page: Page): Promise<void> {
    await tab(page, 'Home').click();
    await button(page, 'Load to bin').click();
    await fill(page, { 'Net weight': '28,000', Date: '11/02/2025' });
    await choose(page, 'Bin', 'Bin 1');
    await choose(page, 'Crop', 'Corn');
    await saveButton(page).click();
  }

  await truck.context().setOffline(true);
  await tab(office, 'Settings').click();
  await seen(office, 'Close the books').click();
  await fill(office, { 'Closed through': '12/31/2025' });
  await button(office, 'Close the books').click();
  await expect.poll(async () => (await farm.owner.get('')).closedThrough).toBe('2025-12-31');

  await logOldLoad(truck);
  await truck.context().setOffline(false);
  await expectSynced(truck);
  await logOldLoad(truck);
  await expect(seen(truck, /closed through Dec 31, 2025. Check the date, or ask an Owner/)).toBeVisible();
  await expect(field(truck, 'Net weight')).toHaveValue('28,000');

  await logOldLoad(office);
  await button(office, 'Save anyway').click();
  await seen(office, /A movement in Bin 1 on Nov 2, 2025 is flagged/).click();
  await button(office, /^It is right/).click();
  await expect(seen(office, 'Nothing needs you')).toBeVisible();
  expect((await farm.owner.get('/bins/one')).currentBu).toBe(1000);
});

test('Home’s Drafts are listed whatever was searched for before', async ({ farm, openDevice }) => {
  const { buyerId } = await stockFarm(farm.owner);
  await addTicket(farm.owner, { buyerId, status: 'draft' });
  const page = await openDevice(farm.owner);
  for (const search of ['zzz', 'yyy']) {
    await tab(page, 'Tickets').click();
    await page
      .getByRole('searchbox')
      .or(page.getByLabel(/^Search/))
      .filter({ visible: true })
      .first()
      .fill(search);
    await expect(seen(page, 'No tickets match')).toBeVisible();
    await tab(page, 'Home').click();
    await seen(page, /to review/i).click();
    await expect(ticketRows(page)).toHaveCount(1);
  }
});

test('a Draft whose contract and bin were deleted says so on Save', async ({ farm, openDevice }) => {
  const { buyerId, contractId } = await stockFarm(farm.owner);
  await farm.owner.post('/bins', { id: 'gone', name: 'Old bin', capacityBu: 1000 });
  const id = await addTicket(farm.owner, { buyerId, contractId, binId: 'gone', status: 'draft' });
  const page = await openDevice(farm.owner);
  await page.goto(`/tickets/${id}/review`);
  await expect(saveButton(page)).toContainText('out of Old bin');
  for (const path of ['/bins/gone', `/contracts/${contractId}`]) await farm.owner.send('DELETE', path);
  await expect(saveButton(page)).toContainText('out of a bin not on the list');
  await expect(saveButton(page)).not.toContainText('to ,');
});

test('a misspelt field is merged, and a base moisture changed, in Settings', async ({ farm, openDevice }) => {
  await addBinSite(farm.owner);
  await farm.owner.post('/fields', { id: 'creak', name: 'Creak' });
  await farm.owner.post('/movements', {
    binId: 'one',
    type: 'in',
    crop: 'corn',
    bushels: 5,
    fieldId: 'creak',
  });
  const page = await openDevice(farm.owner);
  await page.goto('/settings/fields');
  await seen(page, 'Creak').click();
  await button(page, 'Merge').click();
  await choose(page, 'Field to keep', 'Creek');
  await button(page, 'Merge fields').click();
  await expect.poll(async () => (await farm.owner.get('/movements')).items[0].fieldId).toBe('creek');

  await page.goto('/settings/crops');
  await expect(title(page, 'Crops')).toBeVisible();
  await shown(page, 'base-moistures').getByText('Corn').click();
  await fill(page, { 'Base moisture': '15.5' });
  await button(page, 'Save').click();
  await expect(shown(page, 'base-moistures')).toContainText('15.5%');
});
