import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { DEMO_EMAILS, DEMO_PASSWORD } from '../apps/server/src/demo/demo-farm';
import { DESK, expect, expectAccessible, expectSynced, PHONE, submitSignIn, test } from './support';
import { startDemo } from './support/server';

const APP = path.join(import.meta.dirname, '../apps/mobile/src/app');

/** What the demo farm has for a route's parameter. */
const SAMPLES: Record<string, string[]> = {
  '/bins/[id]': ['wet'],
  '/contracts/[id]': ['B-2207'],
  '/payments/[id]': ['advance'],
  '/payments/sales/[id]': ['contract:F-1042'],
  '/reports/[name]': ['position', 'cash', 'production', 'landlord', 'buyers', 'tie-out'],
  '/settings/terms/[id]': ['terminal-corn'],
  '/tickets/[id]': ['load-42'],
};

const MISSING = /^No such |\w not found$|stopped working/;

const SIGNED_OUT = ['/sign-in', '/sign-up', '/reset'];

/** Every screen's address, from the route files, so that a new screen is checked without being listed. */
const ADDRESSES = readdirSync(APP, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replaceAll(path.sep, '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .flatMap((route) => {
    const [upToParameter] = /^.*\]/.exec(route) ?? [];
    if (!upToParameter) return route.replace('+', '');
    const samples = SAMPLES[upToParameter];
    if (!samples) throw new Error(`Give ${upToParameter} a sample from the demo farm`);
    return samples.map((sample) => route.replace(/\[\w+\]/, sample));
  });

/** A browser draws text that stands outside a <Text>, and a phone does not. */
function strayText(): string[] {
  return [...document.querySelectorAll('#root div')]
    .filter((element) => !element.closest('[dir]:not(html)'))
    .filter(({ childNodes }) => [...childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE))
    .map(({ textContent }) => (textContent ?? '').slice(0, 80));
}

/** Parts of a screen are drawn after its title. */
function whenStill(): Promise<void> {
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, 150);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, 150);
    }).observe(document.body, { childList: true, subtree: true });
  });
}

/** As the browser's Forward does, which saves starting the app for each screen. */
async function open(page: Page, address: string): Promise<void> {
  const left = await page.getByRole('heading', { level: 1 }).elementHandle();
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  await left?.waitForElementState('hidden');
}

async function check(page: Page, address: string): Promise<void> {
  if (new URL(page.url()).pathname !== address) await open(page, address);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await page.evaluate(whenStill);
  await expect(page.getByRole('progressbar', { name: /^(Loading|Getting)/ })).toHaveCount(0);
  // A redirect or a missing record would pass without the screen having been seen.
  expect(decodeURIComponent(new URL(page.url()).pathname)).toBe(address);
  await expect(page.getByText(MISSING)).toHaveCount(0);
  await expectAccessible(page);
  expect(await page.evaluate(strayText)).toEqual([]);
}

let demo: Awaited<ReturnType<typeof startDemo>>;
test.beforeAll(async () => {
  demo = await startDemo();
});
test.afterAll(() => demo.stop());

for (const [look, options] of [
  ['on a phone, in the light', { viewport: PHONE, colorScheme: 'light' }],
  ['at a desk, in the dark', { viewport: DESK, colorScheme: 'dark' }],
] as const) {
  test(`no screen has a serious fault ${look}`, async ({ browser, watch }) => {
    test.slow();
    const context = await browser.newContext({ ...options, baseURL: demo.url });
    watch(context);
    const page = await context.newPage();
    const walk = async (addresses: string[]): Promise<void> => {
      for (const address of addresses) await test.step(address, () => check(page, address));
    };

    await page.goto('/sign-in');
    await walk(SIGNED_OUT);
    await page.goto('/sign-in');
    await submitSignIn(page, DEMO_EMAILS.owner, DEMO_PASSWORD);
    await expectSynced(page);
    await walk(ADDRESSES.filter((address) => !SIGNED_OUT.includes(address)));
    await context.close();
  });
}
