import { appendFile, cp, rm } from 'node:fs/promises';
import path from 'node:path';

import {
  button,
  createFarm,
  expect,
  expectSynced,
  field,
  fill,
  seen,
  signIn,
  startServer,
  tab,
  test,
} from './support';
import { WEB_DIR } from './support/browser';

test('a new version waits for the person, and never reloads a form', async ({ openDevice }, testInfo) => {
  const webDir = testInfo.outputPath('web');
  await cp(WEB_DIR, webDir, { recursive: true, filter: (file) => !/sw\.js\.(br|gz)$/.test(file) });
  const server = await startServer({ WEB_DIR: webDir });
  try {
    const page = await openDevice(undefined, { serviceWorkers: 'allow', baseURL: server.url });
    await signIn(page, (await createFarm(server.url)).owner);
    await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
    const devtools = await page.context().newCDPSession(page);
    expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);

    await button(page, 'Add your first bin').click();
    await fill(page, { Name: 'Bin 1', Capacity: '10000' });
    await appendFile(path.join(webDir, 'sw.js'), '\n// the next version');
    await page.evaluate(async () => (await navigator.serviceWorker.ready).update().then(() => undefined));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null))
      .toBe(true);
    await expect(field(page, 'Name')).toHaveValue('Bin 1');
    await button(page, 'Save').click();

    await tab(page, 'Bins').click();
    // Another tab may take the update, and this version's files with it. So the rest is loaded before it is asked for.
    await page.waitForFunction(() =>
      performance.getEntriesByType('resource').some(({ name }) => /\/index-\w+\.js/.test(name)),
    );
    await Promise.all([page.waitForEvent('load'), button(page, 'Update now').click()]);
    await expectSynced(page);
    await expect(seen(page, 'Bin 1')).toBeVisible();
    await expect(button(page, 'Update now')).toHaveCount(0);
  } finally {
    await server.stop();
    await rm(webDir, { recursive: true });
  }
});

test('a crash is reported to the farm’s own server, without its message', async ({ ownerPage: page }) => {
  const report = page.waitForResponse(/\/events$/);
  await page.evaluate(() =>
    dispatchEvent(new ErrorEvent('error', { error: new RangeError('ticket 20533 at $4.6825') })),
  );
  const answer = await report;
  expect(answer.ok()).toBe(true);
  expect(answer.request().postDataJSON()).toMatchObject({ events: [{ name: 'crash', kind: 'RangeError' }] });
  expect(answer.request().postData()).not.toMatch(/20533|4\.6825/);
});
