import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './support/browser';

export default defineConfig({
  testDir: '.',
  outputDir: process.env.E2E_RESULTS ?? '../test-results',
  globalSetup: './support/check-build.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: launchOptions(),
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    // The worker stores the reader's model, which only the tests of a start with no signal need.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
