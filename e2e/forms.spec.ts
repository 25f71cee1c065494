import {
  button,
  DESK,
  expect,
  expectAccessible,
  field,
  fill,
  seen,
  shown,
  tab,
  test,
  title,
} from './support';

test('a form asks before typed text is lost, and points at what is wrong', async ({ ownerPage: page }) => {
  await tab(page, 'Bins').click();
  await button(page, 'Add bin').click();
  await fill(page, { Name: 'Bin 1', Capacity: 'lots' });
  await button(page, 'Save').click();
  await expect(page.getByTestId('field-Capacity').getByRole('alert')).toBeVisible();
  await expect(field(page, 'Capacity')).toBeFocused();

  await page.getByRole('combobox', { name: 'Crop' }).click();
  await expectAccessible(page);
  await page.getByRole('option', { name: 'Wheat' }).click();

  const devtools = await page.context().newCDPSession(page);
  async function browserBack() {
    const { entries, currentIndex } = await devtools.send('Page.getNavigationHistory');
    await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
  }
  for (const leave of [() => button(page, 'Back').click(), browserBack]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Name')).toHaveValue('Bin 1');
    await expect(page).toHaveURL('/bins/new');
  }
  await browserBack();
  await button(page, 'Discard changes').click();
  await expect(seen(page, 'No bins yet')).toBeVisible();
});

test.describe('on a wide screen', () => {
  test.use({ viewport: DESK });

  test('a form is filled and saved by keyboard alone', async ({ farm, ownerPage: page }) => {
    await page.goto('/bins/new');
    await expect(field(page, 'Name')).toBeFocused();
    await page.keyboard.type('Bin 1\n10,000\nsoy');
    await expect(page.getByRole('option', { name: 'Soybeans' })).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Enter');
    await expect
      .poll(() => farm.owner.list('/bins'))
      .toMatchObject([{ name: 'Bin 1', capacityBu: 10_000, crop: 'soybeans' }]);
  });

  test('a date is typed or picked, and stays the same day', async ({ farm, ownerPage: page }) => {
    const bin = await farm.owner.post('/bins', { name: 'Bin 1', capacityBu: 10_000, crop: 'corn' });
    await page.goto(`/bins/${bin.id}/move`);
    await fill(page, { Date: '10/12/26', Bushels: '100' });
    await expect(field(page, 'Date')).toHaveValue('10/12/2026');
    await button(page, 'Open calendar').click();
    await expectAccessible(page);
    await button(page.getByRole('dialog'), '15').click();
    await expect(field(page, 'Date')).toHaveValue('10/15/2026');
    await button(page, 'Save').click();
    await expect.poll(() => farm.owner.list('/movements')).toMatchObject([{ date: '2026-10-15' }]);
  });

  test('the space bar opens a tab, and Back returns the focus to the row that was opened', async ({
    farm,
    ownerPage: page,
  }) => {
    await farm.owner.post('/bins', { name: 'Bin 1', capacityBu: 10_000 });
    await tab(page, 'Bins').press('Space');
    await expect(title(page, 'Bins')).toBeVisible();
    await button(page, /Bin 1/).press('Enter');
    await expect(title(page, 'Bin 1')).toBeVisible();
    await button(page, 'Back').press('Enter');
    await expect(button(page, /Bin 1/)).toBeFocused();
  });

  test('a table sorts and totals, and the sidebar stays on a detail screen', async ({
    farm,
    ownerPage: page,
  }) => {
    await farm.owner.post('/bins', { name: 'Large', capacityBu: 30_000 });
    await farm.owner.post('/bins', { name: 'Small', capacityBu: 4000 });
    await tab(page, 'Bins').click();
    await expect(shown(page, 'totals')).toContainText('34,000');
    await button(page, 'Sort by Capacity').click();
    await expect(button(page, /Large|Small/)).toHaveText([/Small/, /Large/]);
    await expectAccessible(page);

    await button(page, /Small/).click();
    await expect(title(page, 'Small')).toBeVisible();
    await expect(tab(page, 'Bins')).toHaveAttribute('aria-selected', 'true');
    await tab(page, 'Settings').click();
    await expect(title(page, 'Settings')).toBeVisible();
    await expect(page).toHaveURL('/settings');
  });
});
