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
  shown,
  tab,
  test,
  title,
} from './support';

async function addBin(
  owner: Client,
  id: string,
  name: string,
  grain?: { crop: string; bushels: number },
): Promise<void> {
  await owner.post('/bins', { id, name, capacityBu: 10_000 });
  if (grain) await owner.post('/movements', { binId: id, type: 'in', date: '2025-10-01', ...grain });
}

async function openBin(page: Page, name: string): Promise<void> {
  await tab(page, 'Bins').click();
  await shown(page, 'bin-row').filter({ hasText: name }).click();
  await expect(title(page, name)).toBeVisible();
}

test('check 2: a new bin of 10,000 shows 0 bu and 0%, after bad input that loses nothing', async ({
  ownerPage: page,
}) => {
  await expect(button(page, 'Scan a ticket')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add your first bin').click();
  await fill(page, { Name: 'Bin 1', Capacity: 'ten thousand' });
  await button(page, 'Save').click();
  await expect(field(page, 'Capacity')).toHaveAccessibleDescription(/Capacity must be a number/);
  await expect(field(page, 'Name')).toHaveValue('Bin 1');
  await expect(field(page, 'Capacity')).toHaveValue('ten thousand');

  await fill(page, { Capacity: '10,000' });
  await button(page, 'Save').click();
  const row = shown(page, 'bin-row');
  await expect(row).toContainText('Bin 1');
  await expect(row).toContainText('10,000 bu bin');
  await expect(row.getByText('0 bu', { exact: true })).toBeVisible();
  await expect(row.getByText('0% full', { exact: true })).toBeVisible();
});

test('check 3: an In of 8,000 bu of corn shows 8,000 bu, 80% full, crop corn', async ({
  ownerPage: page,
  farm,
}) => {
  await addBin(farm.owner, 'one', 'Bin 1');
  await openBin(page, 'Bin 1');
  await button(page, 'Log movement').click();
  await fill(page, { Bushels: '8,000' });
  await choose(page, 'Crop', 'Corn');
  await page.getByRole('combobox', { name: 'Field' }).click();
  await fill(page, { 'Search, or type a new name': 'Home Quarter' });
  await page.getByRole('option', { name: /Add/ }).click();
  await expect(shown(page, 'move-preview')).toContainText('80% of 10,000');
  await button(page, 'Save').click();

  await expect(shown(page, 'bin-contents')).toContainText(/Corn8,000 bu80% full/);
  await expect(shown(page, 'movement-row')).toContainText('In from Home Quarter');
  await button(page, 'Back').click();
  await expect(shown(page, 'bin-row')).toContainText(/Corn.*8,000 bu80% full/);
  await expectSynced(page);
  expect(await farm.owner.get('/bins/one')).toMatchObject({ currentBu: 8000, crop: 'corn' });
});

test('check 4: an In of 3,000 is blocked with a capacity message, and so is another crop', async ({
  ownerPage: page,
  farm,
}) => {
  await addBin(farm.owner, 'one', 'Bin 1', { crop: 'corn', bushels: 8000 });
  await openBin(page, 'Bin 1');
  await button(page, 'Log movement').click();
  await fill(page, { Bushels: '3,000', Note: 'Last of the north end' });
  await button(page, 'Save').click();
  await expect(field(page, 'Bushels')).toHaveAccessibleDescription(
    /Bin 1 has room for 2,000 bu; its capacity is 10,000 bu/,
  );
  await expect(field(page, 'Note')).toHaveValue('Last of the north end');

  await fill(page, { Bushels: '2,000' });
  await choose(page, 'Crop', 'Soybeans');
  await button(page, 'Save').click();
  await expect(page.getByRole('combobox', { name: 'Crop' })).toHaveAccessibleDescription(
    /holds corn, not soybeans/,
  );

  await choose(page, 'Crop', 'Corn');
  await button(page, 'Save').click();
  await expect(shown(page, 'bin-contents')).toContainText('10,000 bu100% full');
  await expect(shown(page, 'movement-row')).toHaveCount(2);
});

test('a driver transfers grain and voids the transfer, but cannot adjust or edit', async ({
  farm,
  openDevice,
}) => {
  await addBin(farm.owner, 'one', 'Bin 1', { crop: 'corn', bushels: 8000 });
  await addBin(farm.owner, 'two', 'Bin 2');
  const page = await openDevice(await farm.hire());
  await openBin(page, 'Bin 1');
  await expect(button(page, 'Edit')).toHaveCount(0);
  await button(page, 'Log movement').click();
  await pick(page, 'Transfer');
  await expect(page.getByRole('radio', { name: 'Adjust' })).toHaveCount(0);
  await button(page, 'All of it').click();
  await choose(page, 'To bin', 'Bin 2');
  await button(page, 'Save').click();
  await expect(shown(page, 'bin-contents')).toContainText('Empty0 bu');
  await expect.poll(() => farm.owner.get('/bins/two')).toMatchObject({ currentBu: 8000, crop: 'corn' });

  await shown(page, 'movement-row').filter({ hasText: 'Transfer to Bin 2' }).click();
  await button(page, 'Void…').click();
  await button(page, 'Void movement').click();
  await expect(field(page, 'Reason')).toHaveAccessibleDescription(/Say why/);
  await fill(page, { Reason: 'Wrong bin' });
  await button(page, 'Void movement').click();
  await expect(shown(page, 'bin-contents')).toContainText('Corn8,000 bu');
  await expect(shown(page, 'movement-row').first()).toContainText('Void');
  await expect.poll(() => farm.owner.get('/bins/two')).toMatchObject({ currentBu: 0, crop: null });
});

test('a load that outruns the book is held until the Owner counts the bin, which can then be archived', async ({
  ownerPage: page,
  farm: { owner },
}) => {
  await addBin(owner, 'one', 'Bin 1', { crop: 'corn', bushels: 300 });
  const { id: buyerId } = await owner.post('/buyers', { name: 'Riverside Co-op' });
  await owner.post('/tickets', {
    status: 'reviewed',
    ticketNo: '1001',
    date: '2025-10-12',
    buyerId,
    crop: 'corn',
    netBushels: 500,
    binId: 'one',
  });

  await shown(page, 'needs-a-look')
    .getByRole('button', { name: /Bin 1 needs a count/ })
    .click();
  await expect(shown(page, 'movement-row').first()).toContainText('Held');
  await button(page, 'Count this bin').click();
  await button(page, 'Work it out from a tape').click();
  await fill(page, { Diameter: '40', 'Depth at the wall': '30' });
  await expect(page.getByTestId('estimate')).toHaveText('30,295 bu');
  await button(page, 'Use this figure').click();
  await expect(field(page, 'Measured bushels')).toHaveValue('30,295');
  await fill(page, { 'Measured bushels': '1,200', Note: 'Taped' });
  await button(page, 'Save').click();
  // Had the held load come out after the count, this would be 700.
  await expect(shown(page, 'bin-contents')).toContainText('1,200 bu');
  await expect(shown(page, 'bin-contents')).not.toContainText('Needs a count');

  await button(page, 'Log movement').click();
  await pick(page, 'Adjust');
  await pick(page, 'Remove');
  await fill(page, { Bushels: '-200' });
  await button(page, 'Save').click();
  await expect(field(page, 'Bushels')).toHaveAccessibleDescription(/more than 0/);
  await fill(page, { Bushels: '200' });
  await button(page, 'Save').click();
  await expect(shown(page, 'bin-contents')).toContainText('1,000 bu');

  await button(page, 'Log movement').click();
  await pick(page, 'Adjust');
  await pick(page, 'Bin is empty');
  await button(page, 'Save').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog', { name: 'Not deleted' })).toContainText(
    'can be archived but not deleted',
  );
  await button(page, 'OK').click();
  await button(page, 'Archive').click();
  await expect
    .poll(() => owner.get('/bins/one'))
    .toMatchObject({ currentBu: 0, needsCount: false, archived: true });
});
