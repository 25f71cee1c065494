import { type Command } from '@grain/ledger';
import { YEAR_STEPS } from '@grain/ledger/testing';
import type { Page } from '@playwright/test';

import {
  button,
  choose,
  type Client,
  expect,
  expectAccessible,
  expectSynced,
  fill,
  pick,
  seen,
  shown,
  test,
} from './support';
import { addTicket, saveButton, stockFarm } from './support/tickets';

const PATHS = { buyer: 'buyers', bin: 'bins', contract: 'contracts', ticket: 'tickets' };

/** Enters a step's buyers, bins, contracts and loads by REST, with the ids that the screens gave in place of its own. */
async function enter(owner: Client, commands: Command[], ids: Record<string, string> = {}): Promise<void> {
  for (const { name, input, confirm } of commands) {
    const path = name === 'bin.move' ? 'movements' : PATHS[name.split('.')[0] as keyof typeof PATHS];
    const { changes, ...fields } = JSON.parse(JSON.stringify(input), (_key, value) => ids[value] ?? value);
    if (path) await owner.post(`/${path}`, { ...fields, ...changes, confirm });
  }
}

async function goHome(page: Page): Promise<void> {
  await page.goto('/');
  await expectSynced(page);
}

async function expectLeftToSell(page: Page, ...texts: string[]): Promise<void> {
  await goHome(page);
  for (const text of texts) await expect(shown(page, 'left-to-sell-corn-2026')).toContainText(text);
}

async function addByName(page: Page, label: string, name: string): Promise<void> {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await fill(page, { 'Search, or type a new name': name });
  await page.getByRole('option', { name: new RegExp(`Add.*${name}`) }).click();
}

async function editPlanting(
  page: Page,
  year: number,
  name: string,
  edit: () => Promise<void>,
): Promise<void> {
  await page.goto(`/settings/plantings?year=${year}`);
  await shown(page, 'plantings').getByRole('button', { name }).click();
  await edit();
  await button(page, 'Save planting').click();
  await expect(button(page, 'Save planting')).toBeHidden();
}

async function typeTicket(page: Page, ticketNo: string, values: Record<string, string>): Promise<void> {
  await page.goto('/tickets/new');
  await fill(page, { 'Ticket number': ticketNo, Tare: '30,000', ...values });
  await choose(page, 'Buyer', 'coop');
  await choose(page, 'Crop', 'Corn');
}

test('a shared farm’s year is right on Home after each step, and on its statements', async ({
  farm: { owner },
  ownerPage: page,
}) => {
  test.slow();
  const [may, creek, home, nextYear, landlord] = YEAR_STEPS.map(({ commands }) => commands);
  const markHarvested = (name: string): Promise<void> =>
    editPlanting(page, 2026, name, () => page.getByRole('checkbox', { name: 'Harvested' }).click());
  await enter(owner, may);
  await page.goto('/settings/plantings?year=2026');
  for (const [name, acres, expected] of [
    ['Home', '160', '210'],
    ['Creek', '240', '200'],
  ]) {
    await button(page, 'Add planting').click();
    await addByName(page, 'Field', name);
    await choose(page, 'Crop', 'Corn');
    await fill(page, { Acres: acres, 'Expected yield': expected });
    if (name === 'Creek') {
      await button(page, 'Add a share').click();
      await addByName(page, 'Owner 1', 'Creek Trust');
      await button(page, 'Save owner').click();
      await fill(page, { 'Share 1': '140' });
      await button(page, 'Save planting').click();
      await expect(seen(page, 'Share must be 0–100%')).toBeVisible();
      await fill(page, { 'Share 1': '40' });
      await expectAccessible(page);
    }
    await button(page, 'Save planting').click();
    await expect(shown(page, 'plantings')).toContainText(`${name}, corn${acres} acres`);
  }
  await expectLeftToSell(page, '32,400 bu', '30,000 of 62,400 bu sold · 48% · average $4.80');

  const [creekField, homeField] = await owner.list('/fields');
  const ids = { creek: creekField.id, home: homeField.id, trust: (await owner.list('/owners'))[1].id };
  await button(page, 'Load to bin').click();
  await fill(page, { 'Net weight': '56,000', Moisture: '21', Date: '10/12/2026' });
  await choose(page, 'Field', 'Creek');
  await choose(page, 'Bin', 'Wet bin');
  await choose(page, 'Crop', 'Corn');
  await button(page, /929\.41 dry bu/).click();
  await expectSynced(page);
  await enter(owner, creek.slice(1), ids);
  await markHarvested('Creek');
  await expectLeftToSell(page, '30,367.20 bu', 'In bins44,611.68− Other owners’17,844.48');

  await typeTicket(page, 'H1', { Date: '10/20/2026', Gross: '86,000', 'Net bushels': '930' });
  await choose(page, 'Field', 'Creek');
  await expect(saveButton(page)).toContainText('558.00 bu to forward, 372.00 to Creek Trust, from Creek');
  await choose(page, 'Field', 'Home');
  await button(page, 'Save 930.00 bu to forward, from Home').click();
  await expectSynced(page);
  await enter(owner, home.slice(1), ids);
  await markHarvested('Home');
  await enter(owner, nextYear);
  await expectLeftToSell(page, '24,667.20 bu');

  await typeTicket(page, 'T1', { Date: '12/10/2026', Gross: '83,200' });
  await button(page, 'Field or bin?').click();
  await button(page, /^Bin 1/).click();
  await choose(page, 'Whose grain', 'Creek Trust');
  await button(page, 'Save 950.00 bu to Creek Trust, out of Bin 1').click();
  await expectSynced(page);
  await enter(owner, landlord.slice(1), ids);
  await expectLeftToSell(page, '24,667.20 bu', 'In bins35,111.68− Other owners’8,344.48');

  await page.goto('/settings/plantings?year=2027');
  await button(page, 'Copy 2 plantings from 2026').click();
  await expect(shown(page, 'plantings')).toContainText('40% Creek Trust');
  await editPlanting(page, 2027, 'Creek', async () => {
    await fill(page, { Acres: '200' });
    await button(page, 'Remove share 1').click();
  });
  await expectLeftToSell(page, '24,667.20 bu');
  await expect(shown(page, 'left-to-sell-corn-2027')).toContainText('15,000 of 73,600 bu sold');

  await page.goto('/reports/position');
  await fill(page, { 'As of': '12/31/2026', 'Corn price': '4.35' });
  await expect(shown(page, 'key-figure').first()).toHaveText('Value of grain on hand$150,802.32');
  await expect(shown(page, 'report-section').filter({ hasText: 'Other owners' })).toContainText('8,344.48');
  await page.goto('/reports/production');
  await expect(shown(page, 'report-section').filter({ hasText: 'By field' })).toContainText(
    /185\.9.*44,544\.00/,
  );
  await page.goto('/reports/landlord');
  await expect(shown(page, 'key-figure')).toHaveText(['Corn share17,844.48 bu', 'Corn still due8,344.48 bu']);
  await page.goto('/settings/owners');
  await expect(seen(page, '8,344.48 bu of 2026 corn')).toBeVisible();
});

test('loads with no source count once, and are placed together', async ({
  farm: { owner },
  ownerPage: page,
}) => {
  const { buyerId, binId } = await stockFarm(owner);
  for (const ticketNo of ['1', '2']) await addTicket(owner, { buyerId, ticketNo, date: '2026-03-10' });
  await goHome(page);
  await page.getByRole('button', { name: /Bin not said 1,000 bu/ }).click();
  await button(page, 'Tick all 2').click();
  await pick(page, 'A bin');
  await button(page, 'Place 2 loads').click();
  await expect(seen(page, 'Choose a bin')).toBeVisible();
  await choose(page, 'Bin', 'Bin 1');
  await expectAccessible(page);
  await button(page, 'Place 2 loads').click();
  await expect(seen(page, 'Every load is placed')).toBeVisible();
  await expect.poll(() => owner.get(`/bins/${binId}`)).toMatchObject({ currentBu: 7000 });
  expect((await owner.list('/position')).at(-1)).toMatchObject({ onHandBu: 8000, unplacedBu: 0 });
});
