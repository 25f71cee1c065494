import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  button,
  choose,
  expect,
  expectAccessible,
  expectSynced,
  field,
  fill,
  seen,
  tab,
  test,
  title,
} from './support';
import { launchOptions } from './support/browser';
import {
  addContract,
  BUYER,
  CLEAR_CORN,
  expectOnlyTicket,
  expectReview,
  frameOf,
  photoFile,
  pickFromLibrary,
  printed,
  saveButton,
  scanFromLibrary,
  stockFarm,
  storedPhoto,
  ticketRows,
} from './support/tickets';

// This browser has a camera and refuses it. `openCameraDevice` gives one that allows it.
test.use({
  launchOptions: launchOptions(['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream=deny']),
});

async function expectCheckFive(page: Page): Promise<void> {
  const read = {
    'Ticket number': '9428688',
    Date: '12/21/2025',
    Gross: '43,180',
    Tare: '10,620',
    Moisture: '20.9',
    'Test weight': '58.1',
    'Net bushels': '530.50',
  };
  for (const [label, value] of Object.entries(read)) {
    await expect(field(page, label)).toHaveValue(value);
    await expect(frameOf(page, label)).toContainText('AI');
  }
  await expect(frameOf(page, 'Buyer')).toContainText('AI');
  await expect(field(page, 'Buyer')).toHaveText(BUYER);
  await expect(frameOf(page, 'Crop')).toContainText(/AI.*Corn/);
  await expect(seen(page, '581.43 scale, 530.50 after shrink')).toBeVisible();

  await fill(page, { Gross: '60,000', Tare: '32,000' });
  await expect(field(page, 'Net bushels')).toHaveValue('500.00');
  await expect(frameOf(page, 'Gross')).not.toContainText('AI');
}

async function expectZoom(page: Page): Promise<void> {
  const box = async () => (await page.getByTestId('photo').boundingBox())!;
  await page.getByTestId('photo').scrollIntoViewIfNeeded();
  const whole = await box();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await box()).width).toBeGreaterThan(1.5 * whole.width);
  await button(page, 'Zoom out').click();

  // What is tapped stays under the finger.
  const tapped = whole.x + whole.width / 4;
  await page.mouse.click(tapped, whole.y + whole.height / 2);
  await expect.poll(async () => (await box()).width).toBeGreaterThan(2 * whole.width);
  const close = await box();
  expect(close.x + close.width / 4).toBeCloseTo(tapped, -1);

  await page.getByRole('group', { name: /arrows move the photo/ }).press('ArrowRight');
  await expect.poll(async () => (await box()).x).toBeLessThan(close.x);
  await page.keyboard.press('0');
  await expect(button(page, 'Zoom out')).toBeDisabled();
}

async function shoot(page: Page): Promise<void> {
  await button(page, 'Take photo').click();
  await expect(seen(page, 'Reading ticket…')).toBeVisible();
  await expectReview(page);
}

/** A coarse grey copy, which two crops of one ticket share only if they stand the same way. */
async function thumbnail(jpeg: Buffer): Promise<Buffer> {
  return sharp(jpeg)
    .resize(48, 24, { fit: 'fill' })
    .extract({ left: 2, top: 1, width: 44, height: 22 })
    .greyscale()
    .raw()
    .toBuffer();
}

async function difference(a: Buffer, b: Buffer): Promise<number> {
  const [first, second] = [await thumbnail(a), await thumbnail(b)];
  return first.reduce((sum, grey, at) => sum + Math.abs(grey - second[at]!), 0) / first.length;
}

async function shapeOf(jpeg: Buffer | undefined): Promise<number> {
  const { width, height } = jpeg ? await sharp(jpeg).metadata() : { width: 0, height: 1 };
  return width / height;
}

test('check 5: the camera fills Review, and the next load is saved in three taps', async ({
  farm,
  openCameraDevice,
}) => {
  const { buyerId } = await stockFarm(farm.owner);
  const printedId = await addContract(farm.owner, buyerId, { contractNo: '651219', endDate: '2041-12-31' });
  const page = await openCameraDevice(farm.owner, CLEAR_CORN);

  await button(page, 'Scan a ticket').click();
  // The guide keeps to the picture, which here is wider than it is tall.
  await expect
    .poll(async () => {
      const { width, height } = (await page.getByTestId('frame-guide').boundingBox())!;
      return width / height;
    })
    .toBeGreaterThan(1);
  await shoot(page);
  await expectCheckFive(page);
  await expectAccessible(page);
  await fill(page, { 'Ticket number': '1' });
  await saveButton(page).click();
  await expect(title(page, 'Tickets')).toBeVisible();

  await button(page, 'Scan').click();
  await shoot(page);
  await button(page, 'Save 530.50 bu to 651219, field or bin not said').click();
  await expect(seen(page, '3,969.50 bu left on 651219')).toBeVisible();
  await expect(ticketRows(page)).toHaveText([/9428688.*Reviewed.*530\.50/, /#1.*Reviewed.*500\.00/]);
  await expectSynced(page);
  expect(await farm.owner.get(`/contracts/${printedId}`)).toMatchObject({ deliveredBu: 1030.5 });
});

test('check 5: the library fills Review, and a new buyer is added only by Save', async ({
  farm,
  ownerPage: page,
}) => {
  await scanFromLibrary(page, CLEAR_CORN);
  await expectCheckFive(page);
  await expectOnlyTicket(farm.owner, { status: 'draft', ticketNo: '9428688', buyerId: null });
  expect(await farm.owner.list('/buyers')).toEqual([]);

  await expectZoom(page);

  await saveButton(page).click();
  await expectOnlyTicket(farm.owner, { status: 'reviewed', netBushels: 500, overriddenBy: null });
  expect((await farm.owner.list('/buyers')).map(({ name }) => name)).toEqual([BUYER]);
});

test('check 10: a refused camera explains itself, with settings and the library', async ({
  ownerPage: page,
}) => {
  await button(page, 'Scan a ticket').click();
  await expect(seen(page, 'Camera access is off')).toBeVisible();
  await expect(button(page, 'Pick from library')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open settings').click();
  await expect(seen(page, /set Camera to Allow/)).toBeVisible();
});

test('check 11: a ticket scanned with no signal outlasts the page, then syncs with its photo', async ({
  farm,
  openCameraDevice,
}) => {
  await stockFarm(farm.owner);
  const first = await openCameraDevice(farm.owner, CLEAR_CORN, { serviceWorkers: 'allow' });
  const device = first.context();
  await first.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await device.setOffline(true);
  await first.close();

  const second = await device.newPage();
  await second.goto('/scan');
  await shoot(second);
  await expect(field(second, 'Ticket number')).toHaveValue('9428688');
  await fill(second, { 'Ticket number': '77', Gross: '61,240', Tare: '30,110' });
  await choose(second, 'Source bin', 'Bin 1');
  await saveButton(second).click();
  await expect(ticketRows(second)).toContainText('Pending sync');
  await second.close();

  const page = await device.newPage();
  await page.goto('/tickets');
  await expect(ticketRows(page)).toContainText(/555\.89/);
  await expect(ticketRows(page)).toContainText('Pending sync');
  await ticketRows(page).click();
  await expect(page.getByTestId('photo')).toBeVisible();
  await button(page, 'Back').click();
  expect(await farm.owner.list('/tickets')).toEqual([]);

  await device.setOffline(false);
  await expect(ticketRows(page)).not.toContainText('Pending sync', { timeout: 30_000 });
  const id = await expectOnlyTicket(farm.owner, { status: 'reviewed', ticketNo: '77', grossLbs: 61_240 });
  await expect.poll(async () => shapeOf(await storedPhoto(farm.owner, id))).toBeGreaterThan(1.6);
});

test('a photo taken before the reader could be fetched is read when the signal is back', async ({
  farm,
  ownerPage: page,
}) => {
  await page.context().setOffline(true);
  await button(page, 'Scan a ticket').click();
  await pickFromLibrary(page, [CLEAR_CORN]);
  await expect(seen(page, "Couldn't read ticket — enter manually")).toBeVisible();
  await expect(seen(page, /read again when the signal is back/)).toBeVisible();
  await fill(page, { Moisture: '15' });

  await page.context().setOffline(false);
  await expect(field(page, 'Ticket number')).toHaveValue('9428688', { timeout: 40_000 });
  await expect(field(page, 'Moisture')).toHaveValue('15');
  await expectOnlyTicket(farm.owner, { status: 'draft', grossLbs: 43_180 });
});

test('the line by Save leads to the doubtful field', async ({ farm, ownerPage: page }) => {
  await farm.owner.post('/buyers', { name: 'Cedar Bluff Grain' });
  await scanFromLibrary(page, CLEAR_CORN);
  await button(page, 'Check the buyer').click();
  await expect(field(page, 'Buyer')).toBeFocused();
  await expect(field(page, 'Buyer')).toBeInViewport();
});

test('the glovebox stores photos of every orientation upright, and is reviewed in turn', async ({
  farm,
  ownerPage: page,
}) => {
  test.slow();
  // Each is the ticket laid so that this EXIF orientation stands it up. The last lies sideways and does not say so.
  const lie = [
    [0, false],
    [0, true],
    [180, false],
    [180, true],
    [270, true],
    [270, false],
    [90, true],
    [90, false],
  ] as const;
  const files = await Promise.all(
    lie.map(async ([angle, isMirrored], at) => {
      const mirrored = await sharp(CLEAR_CORN).flop(isMirrored).toBuffer();
      const laid = sharp(mirrored)
        .rotate(angle)
        .withMetadata({ orientation: at + 1 });
      return photoFile(`exif-${at + 1}.jpg`, await laid.toBuffer());
    }),
  );
  files.push(photoFile('sideways.jpg', await sharp(CLEAR_CORN).rotate(90).toBuffer()));
  files.push(photoFile('notes.jpg', Buffer.from('not a photo')));

  await page.goto('/scan');
  await pickFromLibrary(page, files);
  await expect(page.getByRole('progressbar', { name: 'Photos done' })).toBeVisible();
  await expect(title(page, '9 Drafts ready')).toBeVisible({ timeout: 180_000 });
  await expect(seen(page, 'notes.jpg')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Review them one by one').click();
  await expect(seen(page, '8 more Drafts after this')).toBeVisible();
  await fill(page, { 'Ticket number': '1' });
  await button(page, /^Save and review next/).click();
  await expect(seen(page, '7 more Drafts after this')).toBeVisible();
  await expect(frameOf(page, 'Buyer')).toContainText(BUYER);
  await button(page, 'Back').click();
  await tab(page, 'Tickets').click();
  await expectSynced(page);

  const tickets = await farm.owner.list('/tickets');
  expect(tickets.map(({ grossLbs }) => grossLbs)).toEqual(Array(9).fill(43_180));
  const upright = (await storedPhoto(farm.owner, tickets.find(({ ticketNo }) => ticketNo === '1').id))!;
  const upsideDown = await difference(upright, await sharp(upright).rotate(180).toBuffer());
  for (const { id } of tickets) {
    const photo = (await storedPhoto(farm.owner, id))!;
    const { width, height, orientation = 1 } = await sharp(photo).metadata();
    expect([width <= 1600, width > 1.6 * height, orientation]).toEqual([true, true, 1]);
    expect(await difference(upright, photo)).toBeLessThan(upsideDown / 3);
  }
});

test('cancelling a glovebox of 50 keeps the Drafts made so far', async ({ farm, ownerPage: page }) => {
  const jpeg = await readFile(CLEAR_CORN);
  await page.goto('/scan');
  await pickFromLibrary(
    page,
    Array.from({ length: 50 }, (_, at) => photoFile(`${at}.jpg`, jpeg)),
  );
  await expect(page.getByTestId('glovebox-count')).toContainText(/^[1-9] of 50/, { timeout: 40_000 });
  await button(page, 'Cancel').click();

  const made = parseInt((await title(page, /Drafts? ready/).textContent())!);
  await expect(seen(page, `Cancelled, so ${50 - made} photos`)).toBeVisible();
  await button(page, 'Review later').click();
  await expectSynced(page);
  expect(await farm.owner.list('/tickets')).toHaveLength(made);
});

test('a failed read keeps its photo, and trying again leaves one Draft with what was typed', async ({
  farm,
  ownerPage: page,
}) => {
  await page.context().route('**/*.onnx', (route) => route.abort());
  await scanFromLibrary(page, CLEAR_CORN);
  await expect(seen(page, "Couldn't read ticket — enter manually")).toBeVisible();
  await expect(page.getByTestId('photo')).toBeVisible();
  await expect(field(page, 'Date')).toHaveValue('');
  await fill(page, { Moisture: '15' });

  await page.context().unroute('**/*.onnx');
  await button(page, 'Read again').click();
  await expect(field(page, 'Gross')).toHaveValue('43,180', { timeout: 40_000 });
  await expect(field(page, 'Moisture')).toHaveValue('15');
  await button(page, 'Use scale bushels').click();
  await expect(field(page, 'Net bushels')).toHaveValue('581.43');
  await button(page, 'Use the printed 530.50 bu').click();
  await button(page, 'Back').click();
  await expectOnlyTicket(farm.owner, {
    status: 'draft',
    grossLbs: 43_180,
    moisturePct: 15,
    netBushels: 530.5,
  });
});

test('bad files are refused in words and make no Draft, and a blank photo is kept', async ({
  farm,
  ownerPage: page,
}) => {
  const blank = (side: number) =>
    sharp({ create: { width: side, height: side, channels: 3, background: 'white' } });
  const refusals = [
    [photoFile('cut.jpg', (await readFile(CLEAR_CORN)).subarray(0, 300)), /isn't a photo, or it is damaged/],
    [photoFile('phone.heic', Buffer.from('\0\0\0\x18ftypheic')), /HEIC photos can't be opened here/],
    [photoFile('huge.png', await blank(10_000).png({ compressionLevel: 1 }).toBuffer()), /100 megapixels/],
  ] as const;
  await page.goto('/scan');
  for (const [file, message] of refusals) {
    await pickFromLibrary(page, [file]);
    await expect(page.getByRole('alert')).toContainText(message);
  }

  await pickFromLibrary(page, [photoFile('blank.jpg', await blank(900).jpeg().toBuffer())]);
  await expectReview(page);
  await expect(seen(page, "Couldn't read ticket — enter manually")).toBeVisible();
  const id = await expectOnlyTicket(farm.owner, { status: 'draft', grossLbs: null });
  await expect.poll(async () => shapeOf(await storedPhoto(farm.owner, id))).toBe(1);
});

test('Review says what is odd about a ticket before the truck leaves', async ({ ownerPage: page }) => {
  const head = ['RIVERSIDE CO-OP', 'Ticket No: 4471', 'Commodity: Corn'];
  await scanFromLibrary(
    page,
    await printed([...head, 'Date: 05/08/2026', 'Gross: 61,240 lb', 'Tare: 30,110 lb', 'Net: 29,580 lb']),
  );
  await expect(field(page, 'Date')).toHaveValue('05/08/2026');
  await page.reload();
  await expect(seen(page, '61,240 − 30,110 is 31,130 lbs, but the ticket prints 29,580')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Gross, as printed' })).toBeVisible();
  await expect(field(page, 'Net bushels')).toHaveValue('555.89');
  await expectAccessible(page);

  await scanFromLibrary(
    page,
    await printed([...head, 'Gross: 30,000 kg', 'Tare: 10,000 kg', 'Net: 20,000 kg']),
  );
  await expect(seen(page, 'This ticket is in kilograms')).toBeVisible();
  await expect(field(page, 'Gross')).toHaveValue('66,139');
  await expect(field(page, 'Date')).toHaveValue('');
  await expect(frameOf(page, 'Date')).toContainText('Not read');
});

test('a person corrects the crop, from the photo as it was taken', async ({ farm, ownerPage: page }) => {
  await scanFromLibrary(page, CLEAR_CORN);
  await saveButton(page).click();
  await ticketRows(page).click();
  const id = await expectOnlyTicket(farm.owner, { status: 'reviewed' });

  await button(page, 'Crop').click();
  await button(page, 'Whole photo').click();
  await button(page, 'Turn').click();
  const frame = page.getByTestId('crop-frame');
  const { width, height } = (await frame.boundingBox())!;
  // Turned, the photo is 3 wide and 4 tall. These taps bring its lower corners up to 3 by 3.
  for (const x of [24, width - 24]) await frame.click({ position: { x, y: 24 + 0.75 * (height - 48) } });
  await button(page, 'Use this crop').click();
  await button(page, 'Replace it').click();
  await expect(title(page, 'Ticket 9428688')).toBeVisible();
  await expect.poll(async () => shapeOf(await storedPhoto(farm.owner, id))).toBeCloseTo(1, 1);
});

test('Settings tests the reader, which no earlier screen has loaded', async ({ farm, openDevice }) => {
  const page = await openDevice(farm.owner);
  const loaded = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  expect(loaded.filter((address) => address.includes('/reader/'))).toEqual([]);
  expect(page.workers()).toEqual([]);

  await tab(page, 'Settings').click();
  await button(page, /Test the reader/).click();
  await button(page, 'Read the test ticket').click();
  await expect(seen(page, 'It got 8 of 8 fields right.')).toBeVisible({ timeout: 40_000 });
  await expectAccessible(page);
  expect(await farm.owner.list('/tickets')).toEqual([]);
});
