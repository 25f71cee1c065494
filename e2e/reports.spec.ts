import type { Page } from '@playwright/test';

import { button, choose, DESK, expect, fill, seen, shown, signIn, tab, test, title } from './support';
import { print } from './support/printing';
import { seedSeason } from './support/season';

test.use({ viewport: DESK });

async function openReport(page: Page, name: string): Promise<void> {
  await tab(page, 'Reports').click();
  await page.getByRole('button', { name }).click();
  await expect(title(page, name)).toBeVisible();
}

function figures(page: Page) {
  return page.getByTestId('key-figure').filter({ visible: true });
}

test("the banker's page for 31 December prints as it stood, and opens onto its tickets", async ({
  page,
  farm,
}) => {
  await seedSeason(farm.owner);
  await farm.owner.patch('/buyers/SOY', { name: '<img src=x> & Sons' });
  await signIn(page, farm.owner);
  await openReport(page, 'Grain position');
  await fill(page, { 'As of': '12/31/2025' });
  await expect(figures(page)).toHaveText([
    'In bins6,112.30 bu',
    'At the elevator0.00 bu',
    'Committed5,027.90 bu',
    'Owed to the farm$18,582.83',
    'Advances$7,416.30',
  ]);

  const printed = await print(page);
  await expect(printed.locator('header')).toContainText('As of Dec 31, 2025');
  await expect(printed.locator('tr', { hasText: 'Contract B-202' })).toContainText(
    '2,472.10Unpriced$7,357.80$58.50$7,416.30',
  );
  await expect(printed.locator('tr', { hasText: 'Contract H-303' })).toContainText('<img src=x> & Sons');
  await expect(printed.locator('img')).toHaveCount(0);

  await figures(page).filter({ hasText: 'Owed to the farm' }).click();
  await expect(shown(page, 'ticket-row')).toHaveText([/#1001.*891\.00/, /#1046.*896\.67/]);
  await shown(page, 'ticket-row').last().click();
  await expect(title(page, 'Ticket 1046')).toBeVisible();
});

test('reports are worked out, printed and exported with no signal', async ({ page, context, farm }) => {
  await seedSeason(farm.owner);
  await signIn(page, farm.owner);
  await openReport(page, 'What buyers really paid');
  const exportFirstTable = async (): Promise<string> => {
    const download = page.waitForEvent('download');
    await button(page, 'Export').first().click();
    await button(page, 'CSV').click();
    return Buffer.concat(await (await (await download).createReadStream()).toArray()).toString();
  };
  // The installed app keeps the export code with the rest. Here there is no service worker, so it is fetched first.
  expect(await exportFirstTable()).toContain('Bluestem Hollow Ethanol');
  await context.setOffline(true);

  await openReport(page, 'Cash received');
  await choose(page, 'Year', '2025');
  await expect(figures(page).first()).toHaveText('Cash received$31,461.05');
  await expect(await print(page)).toContainText('Drying$284.79Discount$37.83Checkoff$90.87');
  expect(await exportFirstTable()).toMatch(/Wheat,5552\.08,37\.83,5514\.25/);

  await openReport(page, 'Bushel tie-out');
  await expect(figures(page)).toHaveText([/0\.00/, /9,850\.00/, /6,550\.37/, /-62\.33/, /3,237\.30/]);
});

test('an employee without finance gets the bushels, and no price on any report', async ({
  farm,
  openDevice,
}) => {
  await seedSeason(farm.owner);
  await farm.owner.patch('/contracts/F-404', { pricePerBu: 7.31917 });
  const field = await farm.owner.post('/fields', {
    name: 'Creek',
    acres: 5,
    landlord: 'Ash Trust',
    landlordSharePct: 50,
  });
  await farm.owner.patch('/tickets/T03', { fieldId: field.id });
  const clerk = await farm.hire({ canFinance: true });
  const page = await openDevice(clerk, { viewport: DESK });
  await openReport(page, 'Grain position');
  await expect(seen(page, '$7.31917')).toBeVisible();
  await farm.owner.patch(`/members/${clerk.userId}`, { canFinance: false });
  await expect(page.getByText('7.31917')).toHaveCount(0);

  const bushels = {
    'Production and yield': '187.1',
    'Landlord’s statement': '467.69',
    'Bushel tie-out': '3,237.30',
    'Grain position': '2,125.00',
  };
  for (const [name, figure] of Object.entries(bushels)) {
    await openReport(page, name);
    await expect(seen(page, figure)).toBeVisible();
    const printed = await print(page);
    await expect(printed).toContainText(figure);
    await expect(printed).not.toContainText(/7\.31917|\$|Unpriced/);
    await expect(page.locator('body')).not.toContainText(/7\.31917|\$/);
  }
  for (const name of ['cash', 'buyers']) {
    await page.goto(`/reports/${name}`);
    await expect(seen(page, "You don't have permission")).toBeVisible();
  }
});
