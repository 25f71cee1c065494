import path from 'node:path';

import sharp from 'sharp';

import { drawnLoad, drawnTicket } from '../packages/reader/src/testing/drawn-ticket';
import {
  button,
  choose,
  expect,
  expectAccessible,
  expectSynced,
  field,
  fill,
  seen,
  shown,
  test,
  title,
} from './support';
import {
  addContract,
  CLEAR_CORN,
  expectOnlyTicket,
  frameOf,
  photoFile,
  pickFromLibrary,
  printed,
  saveButton,
  scanFromLibrary,
  stockFarm,
  ticketRows,
} from './support/tickets';

const photo = (name: string) => path.join(import.meta.dirname, 'photos', `${name}.jpg`);

/** A Draft as a clear scan leaves it: 500 bu of corn. */
async function addDraft(owner, ticketNo: string, different = {}) {
  const { id } = await owner.post('/tickets', { status: 'draft', hasPhoto: true });
  const load = { date: '2026-10-12', buyer: 'Cedar Bluff Grain Terminal', crop: 'corn', moisturePct: 15 };
  const reading = { ticketNo, ...load, grossLbs: 60_000, tareLbs: 32_000, ...different };
  await owner.post(`/tickets/${id}/read`, { reading });
  return id;
}

test('a driver scans a crowded, pre-printed, overstamped ticket, and the right load is saved', async ({
  farm,
  openDevice,
}) => {
  const { id: buyerId } = await farm.owner.post('/buyers', { name: 'Tamarack Fork Grain Inc' });
  const contractId = await addContract(farm.owner, buyerId, { contractNo: '441237', crop: 'soybeans' });
  const { id: fieldId } = await farm.owner.post('/fields', { name: 'East Qtr' });
  const page = await openDevice(await farm.hire());
  await scanFromLibrary(page, photo('overstamped'));
  await expect(field(page, 'Gross')).toHaveValue('79,580');

  // The driver looks only at what is highlighted, so a field that is wrong and unmarked fails this test.
  if (await shown(page, 'doubtful-fields').getByTestId('field-Crop').isVisible())
    await choose(page, 'Crop', 'Soybeans');
  await choose(page, 'Field', 'East Qtr');
  await expectAccessible(page);
  await button(page, /^Save 824\.67 bu to 441237/).click();
  await expectOnlyTicket(farm.owner, {
    ...{
      status: 'reviewed',
      ticketNo: '89497',
      date: '2026-09-17',
      buyerId,
      crop: 'soybeans',
      contractId,
      fieldId,
    },
    ...{
      grossLbs: 79_580,
      tareLbs: 30_100,
      moisturePct: 11.5,
      testWeight: 55.9,
      dockagePct: null,
      netBushels: 824.67,
    },
  });
});

test('blurred bushels are right or highlighted, and typing the weights under glare keeps the printed ones', async ({
  ownerPage: page,
}) => {
  await scanFromLibrary(page, photo('blurred-bushels'));
  await expect(field(page, 'Gross')).toHaveValue('58,300');
  if ((await field(page, 'Net bushels').inputValue()) !== '737.97') {
    await expect(shown(page, 'doubtful-fields')).toContainText('Net bushels');
  }

  await scanFromLibrary(page, photo('glare-on-weights'));
  await fill(page, { Gross: '38,700', Tare: '9,560' });
  await expect(field(page, 'Net bushels')).toHaveValue('507.98');
  await fill(page, { Gross: '38,720' });
  await expect(field(page, 'Net bushels')).toHaveValue('520.71');
  await expect(shown(page, 'doubts')).toContainText('the ticket prints 507.98 bu');
  await expect(shown(page, 'doubts')).toBeInViewport();
  await button(page, 'Use the printed 507.98 bu').click();
  await expect(field(page, 'Net bushels')).toHaveValue('507.98');
});

test('doubts and the driver’s choices come first, a doubt ends when retyped or confirmed, and a slip is asked about', async ({
  farm,
  ownerPage: page,
}) => {
  await stockFarm(farm.owner);
  const id = await addDraft(farm.owner, '1', { confidence: { moisturePct: 0.5 } });
  await page.goto(`/tickets/${id}/review`);
  await expect(field(page, 'Moisture')).toBeInViewport();
  const top = async (label) => (await field(page, label).boundingBox())!.y;
  expect(await top('Field')).toBeLessThan(await top('Ticket number'));
  await expect(frameOf(page, 'Ticket number')).toContainText('AI');
  await button(page, 'It’s right: moisture').click();
  await expect(shown(page, 'doubts')).toBeHidden();

  await page.reload();
  await expect(frameOf(page, 'Moisture')).toContainText('AI · check');
  await field(page, 'Moisture').selectText();
  await page.keyboard.type('15');
  await expect(shown(page, 'doubts')).toBeHidden();

  await fill(page, { Gross: '612400' });
  await saveButton(page).click();
  await button(page, /^Leave it all on/).click();
  await expect(seen(page, 'A gross of 612,400 lbs is more than any truck weighs.')).toBeVisible();
});

test('a double tap saves one Draft, and the twin of a saved one is discarded in a tap', async ({
  farm,
  ownerPage: page,
}) => {
  await stockFarm(farm.owner);
  const [first] = [
    await addDraft(farm.owner, '1'),
    await addDraft(farm.owner, '2'),
    await addDraft(farm.owner, '1'),
  ];
  await page.goto(`/tickets/${first}/review?then=next`);
  await expect(seen(page, '2 more Drafts after this')).toBeVisible();
  // The second tap is made in the page, in the frame that shows the next Draft, since this process may be slower.
  const secondTap = page.waitForFunction(() => {
    if (!document.body.innerText.includes('1 more Draft after this')) return false;
    const buttons = [...document.querySelectorAll('button')];
    buttons.findLast(({ textContent }) => textContent.startsWith('Save and review next'))!.click();
    return true;
  });
  await button(page, /^Save and review next/).click();
  await secondTap;
  await expect(field(page, 'Ticket number')).toHaveValue('2');

  await button(page, 'Skip for now').click();
  await button(page, 'Discard this copy').click();
  await expect
    .poll(async () =>
      (await farm.owner.list('/tickets')).map(({ ticketNo, status }) => `${ticketNo} ${status}`).sort(),
    )
    .toEqual(['1 reviewed', '1 void', '2 draft']);
});

test('Drafts that check out are saved together, and the rest wait with their reasons', async ({
  farm,
  ownerPage: page,
}) => {
  const { binId, contractId } = await stockFarm(farm.owner);
  for (const number of ['1', '2', '3', '2']) await addDraft(farm.owner, number);
  await addDraft(farm.owner, '4', { confidence: { tareLbs: 0.5 } });
  await page.goto('/tickets');
  await button(page, 'Save Drafts together').click();
  await expect(seen(page, 'Check the tare')).toBeVisible();
  await expect(seen(page, /Ticket 2 from .* is already saved/)).toBeVisible();
  await page.getByRole('checkbox', { name: /Ticket 3/ }).click();
  await choose(page, 'Source bin', /Bin 1/);
  await expect(page.getByRole('checkbox', { name: /Ticket 1/ })).toContainText(
    'to contract F-101, out of Bin 1',
  );
  await expectAccessible(page);

  await button(page, /^Save 2 tickets/).click();
  await expect.poll(() => farm.owner.get(`/contracts/${contractId}`)).toMatchObject({ deliveredBu: 1000 });
  expect(await farm.owner.get(`/bins/${binId}`)).toMatchObject({ currentBu: 7000 });
  expect(await farm.owner.list('/tickets?status=draft')).toHaveLength(3);
});

test('a retake leaves nothing of the first reading, a saved photo is replaced only on a yes, and every original is kept', async ({
  farm,
  ownerPage: page,
}) => {
  await scanFromLibrary(page, CLEAR_CORN);
  await fill(page, { Note: 'Second trip' });
  await button(page, 'Retake').click();
  const lines = [
    'RIVERSIDE CO-OP',
    'Ticket No: 4471',
    'Date: 05/08/2026',
    'Commodity: Corn',
    'Gross: 60,000 lb',
    'Tare: 32,000 lb',
    'Net: 28,000 lb',
  ];
  await pickFromLibrary(page, [await printed(lines)]);
  await expect(field(page, 'Ticket number')).toHaveValue('4471', { timeout: 40_000 });
  await saveButton(page).click();
  const id = await expectOnlyTicket(farm.owner, {
    status: 'reviewed',
    moisturePct: null,
    netBushels: 500,
    note: 'Second trip',
  });

  await ticketRows(page).click();
  await button(page, 'Retake').click();
  await button(page, 'Replace it').click();
  const blank = sharp({ create: { width: 900, height: 900, channels: 3, background: 'white' } });
  await pickFromLibrary(page, [photoFile('blank.jpg', await blank.jpeg().toBuffer())]);
  await expect(title(page, 'Ticket 4471')).toBeVisible({ timeout: 40_000 });

  await button(page, 'See the photos as taken').click();
  await expect(shown(page, 'photo')).toHaveCount(3);
  await button(page, 'Use this photo').first().click();
  await button(page, 'Replace it').click();
  await expectOnlyTicket(farm.owner, {
    photoChanges: ['retaken', 'retaken', 'restored'].map((how) => ({ how })),
  });
  await button(page, 'Back').click();
  await expectSynced(page);
  const { width, height } = await sharp(
    (await farm.owner.send('GET', `/tickets/${id}/originals/first`)).bytes,
  ).metadata();
  expect(width / height).toBeCloseTo(4 / 3, 1);
});

test('a retake of another ticket is pointed out, on a Draft and on a saved ticket', async ({
  farm,
  ownerPage: page,
}) => {
  const drawn = async (order) => photoFile('ticket.jpg', await drawnTicket(drawnLoad(order)));
  await scanFromLibrary(page, await drawn(1));
  await expect(field(page, 'Moisture')).toHaveValue('18.3');
  await fill(page, { Moisture: '18.8' });
  await button(page, 'Retake').click();
  await pickFromLibrary(page, [await drawn(2)]);
  await expect(field(page, 'Ticket number')).toHaveValue('48262', { timeout: 40_000 });
  await expect(frameOf(page, 'Moisture')).toContainText('Not as printed');
  await fill(page, { Moisture: '16.9' });
  await saveButton(page).click();
  await expectOnlyTicket(farm.owner, { status: 'reviewed', moisturePct: 16.9, netBushels: 964.74 });

  await ticketRows(page).click();
  await button(page, 'Retake').click();
  await button(page, 'Replace it').click();
  await pickFromLibrary(page, [await drawn(3)]);
  await expect(seen(page, 'It reads as ticket 48295, with other weights.')).toBeVisible({ timeout: 40_000 });
});
