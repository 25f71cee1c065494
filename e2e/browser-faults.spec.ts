/** What browsers do to the app: closing its database, refusing it room, and printing. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

import { PASSWORD } from '../apps/server/src/testing/client';
import { STORAGE_CONTRACT } from '../packages/sync/src/testing/storage-contract';
import { button, expect, expectSynced, fill, seen, signIn, tab, test } from './support';
import { print } from './support/printing';

async function addBin(page: Page, name: string) {
  await tab(page, 'Bins').click();
  await button(page, 'Add bin').click();
  await fill(page, { Name: name, Capacity: '10000' });
  await button(page, 'Save').click();
  await expect(seen(page, name)).toBeVisible();
}

test('IndexedDB keeps the contract of every storage', async ({ page }) => {
  const contents = `
    import { storage } from './apps/mobile/src/platform/storage.web';
    import { STORAGE_CONTRACT } from './packages/sync/src/testing/storage-contract';
    window.holds = (name) => STORAGE_CONTRACT[name](storage, name + '/');`;
  const stdin = { contents, resolveDir: path.join(import.meta.dirname, '..') };
  await page.addInitScript(buildSync({ stdin, bundle: true, write: false }).outputFiles[0]!.text);
  await page.goto('/licences.txt');
  for (const name of Object.keys(STORAGE_CONTRACT))
    await test.step(name, () => page.evaluate(`holds(${JSON.stringify(name)})`));
});

test('saving goes on after the browser closes the database, or puts the page away', async ({
  page,
  farm,
}) => {
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...args) {
      Reflect.set(window, 'database', this);
      return transaction.apply(this, args);
    };
  });
  await signIn(page, farm.owner);
  await page.evaluate('database.close()');
  await addBin(page, 'East');
  await page.evaluate(() => ['pagehide', 'pageshow'].forEach((type) => dispatchEvent(new Event(type))));
  await addBin(page, 'West');
  await expectSynced(page);
  expect(await farm.owner.list('/bins')).toHaveLength(2);
});

test('a browser that will open no database says so', async ({ page }) => {
  await page.addInitScript(() => {
    IDBFactory.prototype.open = () => {
      throw new DOMException('The operation is insecure.', 'SecurityError');
    };
  });
  await page.goto('/');
  await expect(seen(page, 'This device’s storage cannot be opened')).toBeVisible();
});

test('a refusal to keep storage is shown while work waits, and the browser is asked again', async ({
  page,
  farm,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => 'agrees' in window));
  await signIn(page, farm.owner);
  const warning = seen(page, /This browser may clear unsent work/);
  await page.context().setOffline(true);
  await addBin(page, 'East');
  await expect(warning).toBeVisible();
  await page.context().setOffline(false);
  await expectSynced(page);

  await page.evaluate('window.agrees = true');
  await page.context().setOffline(true);
  await addBin(page, 'West');
  await expect(warning).toHaveCount(0);
});

test('a reader that is refused its threads starts on one, and the device says that it is ready', async ({
  openDevice,
  farm,
}) => {
  const page = await openDevice(undefined, { serviceWorkers: 'allow' });
  await page.addInitScript(() => {
    navigator.storage.persist = async () => true;
    window.Worker = class extends Worker {
      constructor(url: string | URL, options?: WorkerOptions) {
        super(options?.name === 'one thread' ? url : '/reader/refused.js', options);
      }
    };
  });
  await signIn(page, farm.owner);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await page.context().setOffline(true);
  await page.goto('/settings/reader');
  await expect(seen(page, 'Ready with no signal')).toBeVisible({ timeout: 60_000 });
});

test('with nothing stored the device is not ready, and over plain HTTP the camera names HTTPS', async ({
  page,
  farm,
}) => {
  await page.addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false }));
  await signIn(page, farm.owner);
  await page.goto('/settings/reader');
  await expect(page.getByText('Not yet', { exact: true })).toHaveCount(3);
  await page.goto('/scan');
  await expect(seen(page, 'The camera needs HTTPS')).toBeVisible();
});

test('a toast stands clear of the notch', async ({ ownerPage: page }) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59 } });
  await page.goto('/settings');
  await button(page, 'Change password').click();
  await fill(page, { 'Current password': PASSWORD, 'New password': 'another long password' });
  await page.keyboard.press('Enter');
  await expect
    .poll(async () => (await page.locator('[data-sonner-toast]').boundingBox())?.y)
    .toBeGreaterThanOrEqual(59);
});

test('the top page prints as the report alone, and is the app again at the next tap', async ({
  ownerPage: page,
}) => {
  await page.goto('/reports/position');
  const printed = await print(page);
  await expect(printed).toBeHidden();
  const paper = execFileSync('pdftotext', ['-', '-'], { input: await page.pdf(), encoding: 'utf8' });
  expect(paper).toContain('North Field · Grain position');
  expect(paper).toContain('Page 1 of 1');
  expect(paper).not.toContain('Print or save');
  await button(page, 'Back').click();
  await expect(printed).toHaveCount(0);
});
