import type { Page } from '@playwright/test';

import { drawnLoad, drawnTicket } from '../packages/reader/src/testing/drawn-ticket';
import { expect, expectSynced, field, fill, test } from './support';
import { expectOnlyTicket, frameOf, photoFile, saveButton, scanFromLibrary } from './support/tickets';

async function scan(page: Page, order: number): Promise<void> {
  await scanFromLibrary(
    page,
    photoFile('ticket.jpg', await drawnTicket(drawnLoad(order), { drop: order / 10 })),
  );
  await expect(field(page, 'Ticket number')).toHaveValue(drawnLoad(order).ticketNo!);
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
  const taught = office.waitForResponse(
    (answer) => answer.request().postData()?.includes('lesson.save') ?? false,
  );
  await saveButton(office).click();
  await expectOnlyTicket(farm.owner, { status: 'reviewed', dockagePct: 1.2 });
  expect((await taught).request().postData()).not.toContain('5725');

  const truck = await openDevice(await farm.hire(), { serviceWorkers: 'allow' });
  await truck.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await expectSynced(truck);
  await truck.context().setOffline(true);
  await scan(truck, 1);
  await expect(field(truck, 'Dockage')).toHaveValue('2.6');
  // One saved ticket may have been saved wrong, so its word is highlighted until a second bears it out.
  await expect(frameOf(truck, 'Dockage')).toContainText('AI · check');
});
