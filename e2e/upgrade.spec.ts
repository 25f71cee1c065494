import { rm } from 'node:fs/promises';

import { EARLIER_FORMATS } from '@grain/ledger';

import { Client } from '../apps/server/src/testing/client';
import { emailOf, loadRelease, STORED_FARM } from '../apps/server/src/upgrades/testing/stored-formats';
import {
  button,
  expect,
  expectSynced,
  field,
  PASSWORD,
  seen,
  startServer,
  syncStatus,
  tab,
  test,
} from './support';
import { WEB_DIR } from './support/browser';
import { storedBrowser, storedBrowserPhotos, storedDataDir } from './support/stored-browser';
import { printed, scanFromLibrary, storedPhoto, ticketRows } from './support/tickets';

for (const format of EARLIER_FORMATS) {
  test(`a browser of format ${format} is upgraded with no signal, waits for its server, and loses nothing`, async ({
    openDevice,
  }) => {
    const DATA_DIR = await storedDataDir(format);
    const release = await loadRelease(format);
    // The earlier release's server, handing out today's app.
    const old = await release.startServer(
      release.readSettings({ DATA_DIR, WEB_DIR, PORT: '0', LOG_LEVEL: 'warn' }),
    );
    const { url } = old;
    let stop = () => old.close();
    try {
      const page = await openDevice(undefined, { baseURL: url, storageState: storedBrowser(format, url) });
      await page.route(/\/(farms|auth|flags|events)\b/, (request) => request.abort('internetdisconnected'));

      await page.goto('/');
      await expect(syncStatus(page)).toContainText('Offline, 5 changes and 2 photos waiting');
      await tab(page, 'Bins').click();
      await expect(button(page, /Bin 1/).first()).toContainText('33,195');
      await tab(page, 'Tickets').click();
      await ticketRows(page).filter({ hasText: '5150' }).click();
      await expect(field(page, 'Gross')).toHaveValue('80,000');
      await expect(page.getByTestId('photo').filter({ visible: true })).toBeVisible();
      await scanFromLibrary(page, await printed(['Ticket No. 5151', 'Gross 81,000', 'Tare 30,000']));

      await page.unrouteAll();
      await page.goto('/');
      await expect(syncStatus(page)).toContainText(
        /The server needs an update, \d+ changes and 3 photos waiting/,
      );
      await syncStatus(page).click();
      await expect(seen(page, /The server must be updated/)).toBeVisible();

      await page.goto('about:blank');
      await stop();
      ({ stop } = await startServer({ DATA_DIR, PORT: new URL(url).port }));
      await page.goto('/');
      await expectSynced(page);

      const { token } = await new Client(url).post('/auth/sign-in', {
        email: emailOf('office'),
        password: PASSWORD,
      });
      const owner = new Client(`${url}/farms/${STORED_FARM.id}`, token);
      const numbered = async (ticketNo: string) => owner.list(`/tickets?search=${ticketNo}`);
      const [drafts, loads] = [await numbered('5150'), await numbered('9428688')];
      expect(drafts).toMatchObject([{ status: 'draft', grossLbs: 80_000 }]);
      expect(loads).toMatchObject([{ status: 'reviewed', buyerId: 'coop', netBushels: 530.5 }]);
      expect(await numbered('5151')).toHaveLength(1);
      const photos = await Promise.all([...drafts, ...loads].map(({ id }) => storedPhoto(owner, id)));
      expect(photos).toEqual(storedBrowserPhotos(format));
    } finally {
      await stop();
      await rm(DATA_DIR, { recursive: true });
    }
  });
}
