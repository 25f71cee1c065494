// The second half of `npm run store-format`: what this release's web app leaves in Chromium.
import { rm, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';

import { FORMAT } from '@grain/ledger';
import { chromium, expect } from '@playwright/test';

import { emailOf, storedFormat, storedPhone } from '../../apps/server/src/upgrades/testing/stored-formats';
import { choose, signIn, syncStatus } from './actions';
import { launchOptions, PHONE } from './browser';
import { startServer } from './server';
import { storedDataDir } from './stored-browser';
import { CLEAR_CORN, printed, saveButton, scanFromLibrary } from './tickets';

const DATA_DIR = await storedDataDir(FORMAT);
const server = await startServer({ DATA_DIR });
const browser = await chromium.launch(launchOptions());
try {
  const page = await browser.newPage({ baseURL: server.url, viewport: PHONE, serviceWorkers: 'block' });
  const granted = page.waitForResponse('**/auth/sign-in').then((answer) => answer.json());
  await signIn(page, { email: emailOf('driver') });
  await page.route('**/farms/**', (request) => request.abort());

  await scanFromLibrary(page, await printed(['Ticket No. 5150', 'Gross 80,000', 'Tare 30,000']));
  await scanFromLibrary(page, CLEAR_CORN);
  await choose(page, 'Buyer', /Riverside Co-op/);
  await saveButton(page).click();
  await page.waitForURL((url) => !/scan|review/.test(url.pathname));
  await page.goto('/');
  await expect(syncStatus(page)).toContainText('2 photos waiting');

  // The stored database knows only the session of the driver's phone.
  const [phoneSession] = storedPhone(FORMAT, 'driver').secrets.values();
  const state = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  const withKnownSession = state.replaceAll((await granted).token, JSON.parse(phoneSession!).token);
  await writeFile(storedFormat(FORMAT).browser, gzipSync(withKnownSession));
} finally {
  await browser.close();
  await server.stop();
  await rm(DATA_DIR, { recursive: true });
}
