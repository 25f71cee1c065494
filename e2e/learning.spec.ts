import type { Page } from '@playwright/test';

import { drawnLoad, drawnTicket, SPROUTS } from '../packages/reader/src/testing/drawn-ticket';
import { button, expect, expectSynced, field, fill, test } from './support';
import { expectOnlyTicket, frameOf, photoFile, saveButton, scanFromLibrary } from './support/tickets';

async function scan(page: Page, order: number): Promise<void> {
  await scanFromLibrary(
    page,
    photoFile('ticket.jpg', await drawnTicket(drawnLoad(order), { drop: order / 10 })),
  );
  await expect(field(page, 'Ticket number')).toHaveValue(drawnLoad(order).ticketNo!);
}

/** Answers the lesson, as it was sent. */
async function saveAndTeach(page: Page): Promise<string> {
  const taught = page.waitForResponse(
    (answer) => answer.request().postData()?.includes('lesson.save') ?? false,
    { timeout: 60_000 },
  );
  await saveButton(page).click();
  return (await taught).request().postData()!;
}

test('a ticket saved on one device teaches another to read that buyer’s form, with no signal', async ({
  farm,
  ownerPage: office,
  openDevice,
}) => {
  await farm.owner.post('/buyers', { name: 'Alder Fork Grain' });
  await scan(office, 0);
  await expect(field(office, 'Dockage')).toHaveValue('');
  await fill(office, { Dockage: '1.2' });
  const lesson = await saveAndTeach(office);
  await expectOnlyTicket(farm.owner, { status: 'reviewed', dockagePct: 1.2 });
  expect(lesson).not.toContain('5725');

  const truck = await openDevice(await farm.hire(), { serviceWorkers: 'allow' });
  await truck.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await expectSynced(truck);
  await truck.context().setOffline(true);
  await scan(truck, 1);
  await expect(field(truck, 'Dockage')).toHaveValue('2.6');
  // One saved ticket may have been saved wrong, so its word is highlighted until a second bears it out.
  await expect(frameOf(truck, 'Dockage')).toContainText('AI · check');
});

test('a wrong figure that was saved is never taught as sure, and is unlearned when it is corrected', async ({
  farm,
  ownerPage: page,
}) => {
  await farm.owner.post('/buyers', { name: 'Alder Fork Grain' });
  await scan(page, 0);
  await fill(page, { Dockage: String(SPROUTS) });
  await saveAndTeach(page);
  const id = await expectOnlyTicket(farm.owner, { dockagePct: SPROUTS });
  await scan(page, 1);
  await expect(frameOf(page, 'Dockage')).toContainText('AI · check');

  await page.goto(`/tickets/${id}`);
  await button(page, 'Edit').click();
  await fill(page, { Dockage: '1.2' });
  await saveAndTeach(page);
  // 52,780 lbs is 942.50 bu, less 3.125% for water.
  expect(await farm.owner.get(`/tickets/${id}`)).toMatchObject({ dockagePct: 1.2, netBushels: 913.05 });
  await scan(page, 2);
  await expect(field(page, 'Dockage')).toHaveValue('1.7');
});
