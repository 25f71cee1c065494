import { copyFile } from 'node:fs/promises';

import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';

import { type Client, createFarm, type TestFarm } from '../../apps/server/src/testing/client';
import { signIn } from './actions';
import { launchOptions } from './browser';
import { type Server, startServer } from './server';

interface Fixtures {
  /** A new farm, "North Field", with REST clients for seeding: `farm.owner.post('/bins', …)`, `farm.hire()`. */
  farm: TestFarm;
  /** `page`, signed in as the farm's Owner, on Home. */
  ownerPage: Page;
  /** Another device, with storage of its own, signed in if a person is given. */
  openDevice(person?: Client, options?: BrowserContextOptions): Promise<Page>;
  /** A signed-in device in a browser whose camera sees this JPEG. */
  openCameraDevice(person: Client, jpeg: string, options?: BrowserContextOptions): Promise<Page>;
  /** Fails the test if a page throws, or asks another host for anything. */
  watch(context: BrowserContext): void;
}

export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  farm: async ({ server }, provide) => provide(await createFarm(server.url)),

  // eslint-disable-next-line no-empty-pattern -- as above
  async watch({}, provide) {
    const faults: string[] = [];
    await provide((context) => {
      context.on('weberror', (thrown) => faults.push(thrown.error().stack ?? thrown.error().message));
      context.on('request', (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1[:/]|localhost[:/])/.test(request.url()))
          faults.push(`Fetched ${request.url()}`);
      });
    });
    expect(faults).toEqual([]);
  },

  async context({ context, watch }, provide) {
    watch(context);
    await provide(context);
  },

  async ownerPage({ page, farm }, provide) {
    await signIn(page, farm.owner);
    await provide(page);
  },

  async openDevice({ browser, watch }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (person, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      if (person) await signIn(page, person);
      return page;
    });
    for (const context of contexts) await context.close();
  },

  async openCameraDevice({ playwright, watch }, provide, testInfo) {
    const browsers: { close(): Promise<void> }[] = [];
    await provide(async (person, jpeg, options) => {
      // Chromium goes by the name, and one JPEG is a film of one frame.
      const film = testInfo.outputPath(`camera-${browsers.length}.mjpeg`);
      await copyFile(jpeg, film);
      const browser = await playwright.chromium.launch(
        launchOptions([
          '--use-fake-device-for-media-stream',
          '--use-fake-ui-for-media-stream',
          `--use-file-for-fake-video-capture=${film}`,
        ]),
      );
      browsers.push(browser);
      const context = await browser.newContext(options);
      watch(context);
      const page = await context.newPage();
      await signIn(page, person);
      return page;
    });
    for (const browser of browsers) await browser.close();
  },
});
