import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { type Client, createFarm } from '../apps/server/src/testing/client';
import {
  button,
  choose,
  DESK,
  expect,
  expectAccessible,
  fill,
  pick,
  seen,
  shown,
  tab,
  test,
} from './support';

const BOOK = `North Field 2026;;;;;
Crop;Date;Elevator;Slip;Bushels;Moisture
YC;10/12/26;Riverside Co-op;00123;555,89;16,2

Beans;10/13/26;Riverside Co-op;4480;885,5;12
Corn;;Riverside Co-op;4490;900;15
Corn;10/14/26;Riverside Co-op;4495;910;55
Total;;;;3251,39;
`;

async function chooseFile(page: Page, name: string, file: string | Buffer, label = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(file) });
}

async function downloadBy(page: Page, label: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function haul(owner: Client, loads: [ticketNo: string, date: string, netBushels: number][]) {
  const { id: buyerId } = await owner.post('/buyers', { name: 'Bluestem Hollow Ethanol' });
  const corn = { buyerId, crop: 'corn' };
  const terms = { contractNo: 'F-404', type: 'forward', bushels: 50_000, pricePerBu: 4.68 };
  const { id: contractId } = await owner.post('/contracts', {
    ...corn,
    ...terms,
    startDate: '2026-01-01',
    endDate: '2026-03-31',
  });
  for (const [ticketNo, date, netBushels] of loads) {
    await owner.post('/tickets', { ...corn, contractId, status: 'reviewed', ticketNo, date, netBushels });
  }
}

test('a farm’s own book is previewed, corrected and imported once', async ({ ownerPage: page, farm }) => {
  await page.goto('/import');
  await chooseFile(page, 'book.csv', BOOK);
  await expect(shown(page, 'import-summary')).toContainText('3 Drafts to finish');

  await button(page, 'Change columns').click();
  await choose(page, 'Ticket number', /Slip/);
  await button(page, 'Hide columns').click();
  await expect(shown(page, 'import-summary')).toContainText('2 complete');
  await expect(shown(page, 'problems')).toContainText(
    /Row 7.*Moisture “55”: Moisture must be 0–40%.*Row 6.*Enter the date/,
  );
  await expectAccessible(page);
  expect(await farm.owner.list('/tickets')).toEqual([]);

  await button(page, 'Import 3 tickets').click();
  await expect(seen(page, '3 tickets added')).toBeVisible();
  await button(page, 'Import another file').click();
  await chooseFile(page, 'book.csv', BOOK.replace('Slip', 'Ticket'));
  await expect(shown(page, 'import-summary')).toContainText('3 already in the farm');
  await expect(button(page, 'Nothing new to import')).toBeDisabled();

  await expect
    .poll(() => farm.owner.list('/tickets'))
    .toMatchObject([
      { ticketNo: '4490', status: 'draft' },
      { ticketNo: '4480', status: 'reviewed', crop: 'soybeans', netBushels: 885.5 },
      { ticketNo: '00123', status: 'reviewed', date: '2026-10-12', netBushels: 555.89, moisturePct: 16.2 },
    ]);
});

test('a corrected file updates its row, and that is undone', async ({ ownerPage: page, farm }) => {
  const book = (kg: number) =>
    `Ticket,Date,Buyer,Crop,Gross (kg),Tare (kg),Price\n7001,10/12/26,ADM,Wheat,${kg},14200,6.00`;
  await page.goto('/import');
  await chooseFile(page, 'loads.csv', book(41_500));
  await expect(shown(page, 'import-summary')).toContainText('kilograms are converted');
  await expect(shown(page, 'import-totals')).toContainText(/Owed to the farm.*\$6,018\.60/);
  await button(page, 'Import 1 ticket').click();
  await button(page, 'Import another file').click();
  await chooseFile(page, 'corrected.csv', book(40_100));
  await expect(shown(page, 'import-updates')).toContainText('from 1,003.1');
  await expectAccessible(page);
  await button(page, 'Update 1 ticket').click();
  await expect.poll(() => farm.owner.list('/tickets')).toMatchObject([{ netBushels: 951.65 }]);

  await button(page, 'Undo').first().click();
  await button(page, 'Undo the import').click();
  await expect.poll(() => farm.owner.list('/tickets')).toMatchObject([{ netBushels: 1003.1 }]);
});

test('a new farm is filled from the ZIP of another', async ({ ownerPage: page, server, farm }) => {
  const old = await createFarm(server.url);
  await old.owner.ok(
    'POST',
    '/imports/tickets',
    Buffer.from('Ticket,Date,Buyer,Crop,Bushels\n1,5/8/26,ADM,Corn,500'),
  );
  const { bytes } = await old.owner.send('GET', '/exports/everything.zip');
  await page.goto('/import');
  await chooseFile(page, 'everything.zip', bytes, 'Choose the ZIP');
  await expect(seen(page, 'The farm is here')).toBeVisible();
  await expect(shown(page, 'past-imports')).toContainText('1 ticket added');
  const [ticket] = await old.owner.list('/tickets');
  expect(await farm.owner.list('/tickets')).toEqual([{ ...ticket, farmId: farm.farmId }]);
});

test('a file that can be read two ways asks, and one that is no spreadsheet says so', async ({
  ownerPage: page,
}) => {
  await page.goto('/import');
  await chooseFile(page, 'sheet.pdf', '%PDF-1.7');
  await expect(seen(page, /not a CSV or Excel file/)).toBeVisible();

  await chooseFile(page, 'book.csv', 'Ticket,Date,Buyer,Crop,Bushels\n1,05.08.2026,ADM,Corn,500');
  await expect(shown(page, 'problems')).toContainText('could be either of two dates');
  await pick(page, '5 August');
  await expect(seen(page, /Aug 5, 2026/)).toBeVisible();
});

test.describe('at a desk', () => {
  test.use({ viewport: DESK, serviceWorkers: 'allow' });

  test('the filtered list is exported with no signal, and imports again as it is', async ({
    ownerPage: page,
    farm,
    context,
  }) => {
    await haul(farm.owner, [
      ['00123', '2026-01-12', 965.71],
      ['777', '2026-01-13', 900],
    ]);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.goto('/tickets?search=123');
    await expect(seen(page, '00123')).toBeVisible();
    await context.setOffline(true);

    await button(page, 'Export').click();
    const csv = await downloadBy(page, 'CSV');
    expect(csv.name).toMatch(/^north-field-tickets-[\d-]+\.csv$/);
    expect(csv.bytes.toString().trim().split('\r\n').slice(1)).toEqual([
      expect.stringMatching(/^00123,2026-01-12,Bluestem Hollow Ethanol,Corn,2025,Reviewed,.*965\.71/),
    ]);
    await button(page, 'Export').click();
    const xlsx = await downloadBy(page, 'Excel (.xlsx)');

    await page.goto('/import');
    await chooseFile(page, xlsx.name, xlsx.bytes);
    await expect(shown(page, 'import-summary')).toContainText('1 already in the farm');
  });

  test('the Owner downloads everything', async ({ ownerPage: page, farm }) => {
    await haul(farm.owner, [['20481', '2026-01-12', 965.71]]);
    await tab(page, 'Settings').click();
    await button(page, /^Download everything/).click();
    const files = unzipSync((await downloadBy(page, 'Download everything')).bytes);
    expect(strFromU8(files['lists/tickets.csv']!)).toContain('20481');
  });
});

test('the audit names the missing load, and one tap records the check', async ({ farm, openDevice }) => {
  const paid = Array.from({ length: 30 }, (_, at): [string, string, number] => [
    `${20_400 + at}`,
    '2026-01-12',
    900 + at,
  ]);
  await haul(farm.owner, [...paid, ['20533', '2026-01-12', 952.86]]);
  const page = await openDevice(farm.owner);
  await tab(page, 'Payments').click();
  await button(page, 'Enter a check').click();
  await pick(page, 'Read its sheet');
  await button(page, 'Paste rows').click();
  const rows = paid.map(([ticketNo, , bushels]) => `${ticketNo}\t1/12/26\t${bushels}\t4.68\t9.00`);
  await fill(page, {
    'Rows from the sheet': ['Receipt #\tDlvy Date\tBushels\tPrice\tCheckoff', ...rows].join('\n'),
  });
  await button(page, 'Audit these rows').click();

  await expect(seen(page, '30 of 31 agree; ticket 20533 is missing, $4,459.38')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Record the check').click();
  await expect(page).toHaveURL(/payments\/unpaid/);
  await expect
    .poll(() => farm.owner.list('/sales'))
    .toMatchObject([{ paid: 128_125.8, deductions: 270, balance: 4459.38 }]);
});
