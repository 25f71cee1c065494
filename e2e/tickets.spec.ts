import type { Page } from '@playwright/test';

import {
  button,
  choose,
  DESK,
  expect,
  expectAccessible,
  expectSynced,
  field,
  fill,
  seen,
  shown,
  signIn,
  tab,
  test,
  title,
} from './support';
import {
  addContract,
  addTicket,
  BUYER,
  CLEAR_CORN,
  expectOnlyTicket,
  frameOf,
  pickFromLibrary,
  saveButton,
  stockFarm,
  storedPhoto,
  ticketRows,
} from './support/tickets';

async function startTicket(page: Page, values: Record<string, string> = {}): Promise<void> {
  await tab(page, 'Tickets').click();
  await button(page, 'New ticket').click();
  await choose(page, 'Buyer', BUYER);
  await choose(page, 'Crop', 'Corn');
  await fill(page, { 'Ticket number': '1001', Gross: '60,000', Tare: '32,000', ...values });
}

async function expectTotals(page: Page, remaining: string, inBin: string): Promise<void> {
  await tab(page, 'Contracts').click();
  await expect(button(page, /F-101/)).toContainText(`${remaining} bu remaining`);
  await tab(page, 'Bins').click();
  await expect(button(page, /Bin 1/)).toContainText(`${inBin} bu`);
}

test('on a short screen Save stays in sight, and the lesser buttons follow the fields', async ({
  ownerPage: page,
}) => {
  await page.goto('/tickets/new');
  await expect(button(page, 'Save and add another')).toBeInViewport();
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(button(page, 'Save and add another')).not.toBeInViewport();
  await expect(saveButton(page)).toBeInViewport();
  await button(page, 'Save and add another').click();
  await expect(frameOf(page, 'Ticket number')).toContainText('Enter the ticket number');
});

test('checks 6 and 7: a ticket draws down its contract and bin, and voiding it restores them', async ({
  farm,
  ownerPage: page,
}) => {
  const { contractId, binId } = await stockFarm(farm.owner);
  await startTicket(page);
  await button(page, 'Field or bin?').click();
  await button(page, /^Bin 1/).click();
  await button(page, 'Save 500.00 bu to F-101, out of Bin 1').click();
  await expect(seen(page, '7,500 bu left in Bin 1')).toBeVisible();
  await expect(ticketRows(page)).toContainText('Reviewed');
  await expectTotals(page, '4,500', '7,500');

  await tab(page, 'Tickets').click();
  await ticketRows(page).click();
  await expect(page.getByTestId('effects')).toContainText(/Contract F-101.*500\.00.*Out of Bin 1.*500\.00/);
  await expectAccessible(page);
  await button(page, 'Void').click();
  await button(page, 'Void ticket').click();
  await expect(frameOf(page, 'Reason')).toContainText('Say why');
  await button(page, 'Entered twice').click();
  await button(page, 'Void ticket').click();
  await expect(seen(page, 'Void: it counts toward nothing')).toBeVisible();
  await button(page, 'Back').click();
  await expectTotals(page, '5,000', '8,000');

  await expectSynced(page);
  expect(await farm.owner.get(`/contracts/${contractId}`)).toMatchObject({ deliveredBu: 0 });
  expect(await farm.owner.get(`/bins/${binId}`)).toMatchObject({ currentBu: 8000 });
});

test('a truck typed on the form is on the ticket’s page, and a correction is in its history', async ({
  farm,
  ownerPage: page,
}) => {
  await stockFarm(farm.owner);
  await startTicket(page, { Truck: 'Red Mack' });
  await saveButton(page).click();
  await expect(ticketRows(page)).toContainText('Reviewed');
  await expectSynced(page);
  await ticketRows(page).click();
  await expect(seen(page, 'Red Mack')).toBeVisible();
  const [{ id }] = await farm.owner.list('/tickets');
  await farm.owner.patch(`/tickets/${id}`, { truck: 'Blue Pete' });
  await expect(shown(page, 'history')).toContainText('Truck: Blue Pete (was Red Mack)');
});

test('check 12: the same number from the same buyer warns, and offers both ways on', async ({
  farm,
  ownerPage: page,
}) => {
  const { buyerId } = await stockFarm(farm.owner);
  await addTicket(farm.owner, { buyerId });
  await startTicket(page);
  await saveButton(page).click();
  await expect(seen(page, `Ticket 1001 from ${BUYER} is already saved.`)).toBeVisible();
  await button(page, 'Open existing').click();
  await expect(title(page, 'Ticket 1001')).toBeVisible();

  await button(page, 'Back').click();
  await expect(field(page, 'Gross')).toHaveValue('60,000');
  await saveButton(page).click();
  await button(page, 'Save anyway').click();
  await expect(ticketRows(page)).toHaveCount(2);
});

test('a driver splits a contract’s last load and gives the landlord a share, with no price in sight', async ({
  farm,
  openDevice,
}) => {
  const { buyerId, contractId } = await stockFarm(farm.owner);
  const nextId = await addContract(farm.owner, buyerId, { contractNo: 'F-102', endDate: '2041-06-30' });
  await farm.owner.post('/fields', { name: 'Home 80', landlord: 'Mrs. Olsen', landlordSharePct: 25 });
  await addTicket(farm.owner, {
    buyerId,
    contractId,
    ticketNo: '1',
    netBushels: 4626.19,
    confirm: ['unlikely_figure'],
  });
  const page = await openDevice(await farm.hire());

  await startTicket(page, { Gross: '81,660', Tare: '28,000' });
  await expect(seen(page, '373.81 fills F-101; put the other 584.40 on…')).toBeVisible();
  await button(page, 'Spot sale').click();
  await expect(field(page, 'Bushels 1')).toHaveValue('373.81');
  await expect(page.locator('body')).not.toContainText(/\$|4\.68|price$/);
  await button(page, 'Remove part 2').click();

  await choose(page, 'Field', 'Home 80');
  await expect(saveButton(page)).toContainText('239.55 to Mrs. Olsen');
  await saveButton(page).click();
  await expect(page.getByRole('dialog')).toContainText('373.81 fills F-101; put the other 344.85 on…');
  await button(page.getByRole('dialog'), 'Contract F-102').click();
  await expectSynced(page);
  await expect.poll(() => farm.owner.get(`/contracts/${nextId}`)).toMatchObject({ deliveredBu: 344.85 });
  expect(await farm.owner.get(`/contracts/${contractId}`)).toMatchObject({
    deliveredBu: 5000,
    status: 'filled',
  });
});

test('a draw that does not fit is held in plain sight, and the next load defaults to that bin', async ({
  farm,
  ownerPage: page,
}) => {
  await stockFarm(farm.owner);
  const { id: binId } = await farm.owner.post('/bins', { name: 'Hopper', capacityBu: 1000 });
  await farm.owner.post('/movements', { binId, type: 'in', crop: 'corn', bushels: 200, date: '2025-10-01' });
  await startTicket(page);
  await choose(page, 'Source bin', 'Hopper');
  await saveButton(page).click();
  await expect(seen(page, /Hopper has only 200 bu/)).toBeVisible();
  await page.reload();
  await expect(seen(page, 'Hopper needs a count')).toBeVisible();
  await ticketRows(page).click();
  await expect(page.getByTestId('effects')).toContainText(/4,500 bu left.*Out of Hopper.*Held/);

  await button(page, 'Back').click();
  await startTicket(page, { 'Ticket number': '1002' });
  await expect(saveButton(page)).toContainText('out of Hopper');
});

test('mistakes are shown at their fields, and leaving keeps what was typed as a Draft', async ({
  farm,
  ownerPage: page,
}) => {
  await stockFarm(farm.owner);
  await startTicket(page, { 'Ticket number': '', Tare: '70,000', Moisture: '41', Dockage: '21' });
  await saveButton(page).click();
  await expect(frameOf(page, 'Ticket number')).toContainText('Enter the ticket number');
  await expect(frameOf(page, 'Tare')).toContainText('Gross must be more than tare');
  await expect(frameOf(page, 'Moisture')).toContainText('0–40%');
  await expect(frameOf(page, 'Dockage')).toContainText('0–20%');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await fill(page, { Tare: '32,000', Moisture: '15,5', Dockage: '', 'Net bushels': '480' });
  await expect(seen(page, '500.00 scale, 480.00 after shrink')).toBeVisible();
  await fill(page, { Gross: '61,240' });
  await expect(seen(page, /changed after this figure was typed/)).toBeVisible();
  await button(page, 'Back').click();
  await expectOnlyTicket(farm.owner, {
    status: 'draft',
    grossLbs: 61_240,
    moisturePct: 15.5,
    netBushels: 480,
    contractId: null,
  });

  await ticketRows(page).click();
  await button(page, 'Use scale bushels').click();
  await expect(field(page, 'Net bushels')).toHaveValue('522.14');
});

test('an edit leaves another person’s alone, a photo can follow, and the Owner can delete', async ({
  farm,
  ownerPage: page,
}) => {
  const { buyerId, contractId } = await stockFarm(farm.owner);
  const id = await addTicket(farm.owner, { buyerId, contractId });
  await page.goto(`/tickets/${id}`);
  await button(page, 'Edit').click();
  await fill(page, { Tare: '29,200' });
  await page.context().setOffline(true);
  await farm.owner.patch(`/tickets/${id}`, { moisturePct: 17 });
  await saveButton(page).click();
  await expect(title(page, 'Ticket 1001')).toBeVisible();
  await page.context().setOffline(false);
  await expectOnlyTicket(farm.owner, { netBushels: 550, moisturePct: 17, contractId });

  await button(page, 'Add a photo').click();
  await pickFromLibrary(page, [CLEAR_CORN]);
  await expect(page.getByTestId('photo')).toBeVisible({ timeout: 40_000 });
  await expect.poll(() => storedPhoto(farm.owner, id)).toBeDefined();
  await expectOnlyTicket(farm.owner, { ticketNo: '1001', grossLbs: 60_000 });

  await button(page, 'Delete').click();
  await button(page, 'Delete ticket').click();
  await expect.poll(() => farm.owner.list('/tickets')).toEqual([]);
});

test('at 21:00 in Chicago a new ticket is dated that day, and is found under it', async ({ farm, page }) => {
  await stockFarm(farm.owner);
  await page.clock.setSystemTime(new Date('2026-10-12T21:00:00-05:00'));
  await signIn(page, farm.owner);
  await startTicket(page);
  await expect(field(page, 'Date')).toHaveValue('10/12/2026');
  await saveButton(page).click();
  await expectOnlyTicket(farm.owner, { date: '2026-10-12', cropYear: 2026 });

  await button(page, 'Filter').click();
  await fill(page, { From: '10/12/2026', To: '10/12/2026' });
  await button(page, 'Show tickets').click();
  await expect(ticketRows(page)).toContainText('Oct 12, 2026');
  await page.goto('/tickets?from=2026-10-13');
  await expect(seen(page, 'No tickets match')).toBeVisible();
  await button(page, /^From Oct 13, 2026/).click();
  await ticketRows(page).click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Date')).toHaveValue('10/12/2026');
});

test.describe('at a desk', () => {
  test.use({ viewport: DESK });

  test('a ticket is entered by keyboard alone', async ({ farm, ownerPage: page }) => {
    const { buyerId, binId } = await stockFarm(farm.owner);
    // The keys do not wait for the buyer and the bin to reach this device.
    await expect(shown(page, 'card-contracts')).toContainText('5,000');
    await page.goto('/tickets/new');
    await expect(field(page, 'Ticket number')).toBeFocused();
    const printed = ['00123', '', 'ced', 'co', '61240', '30110', '', '16.2', '55.8', '.5', ''];
    for (const text of [...printed, 'spot', '4,50', 'bin 1', '', '', '', '', '']) {
      await page.keyboard.type(text);
      await page.keyboard.press('Enter');
    }
    await expect(title(page, 'Tickets')).toBeVisible();
    await expectOnlyTicket(farm.owner, {
      ticketNo: '00123',
      buyerId,
      binId,
      netBushels: 555.89,
      dockagePct: 0.5,
      unitPrice: 4.5,
    });
  });

  test('the table filters, searches, sorts and totals every ticket, not only those drawn', async ({
    farm,
    ownerPage: page,
  }) => {
    const { buyerId } = await stockFarm(farm.owner);
    const { id: otherId } = await farm.owner.post('/buyers', { name: 'River Feed' });
    await addTicket(farm.owner, {
      buyerId: otherId,
      ticketNo: '7',
      crop: 'wheat',
      date: '2026-07-01',
      grossLbs: 92_000,
      moisturePct: 12,
    });
    for (let at = 0; at < 45; at++)
      await addTicket(farm.owner, { buyerId, ticketNo: `20${at}`, moisturePct: 16 });
    const rows = page.getByRole('button', { name: /Reviewed/ });
    const totals = shown(page, 'totals');

    await page.goto('/tickets');
    await expect(totals).toContainText(/46 loads.*15\.8%.*23,500\.00/);
    await button(page, 'Sort by Bushels').click();
    await button(page, /Sort by Bushels, now ascending/).click();
    await expect(rows.first()).toContainText('River Feed');

    await choose(page, 'Crop', 'Wheat');
    await expect(totals).toContainText(/1 load.*1,000\.00/);
    await button(page, 'Clear filters').click();
    await page.getByRole('searchbox').fill('cedar 204');
    await expect(rows).toHaveCount(6);
    await page.goto(`/tickets?buyerId=${otherId}&status=reviewed`);
    await expect(rows).toHaveText([/River Feed/]);
  });
});
