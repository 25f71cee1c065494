import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { PASSWORD } from '../../apps/server/src/testing/client';

type Scope = Page | Locator;

/** Covered screens and tabs not yet opened are in the page too, so text is always looked for among what can be seen. */
export function seen(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true }).first();
}

export function shown(scope: Scope, testId: string): Locator {
  return scope.getByTestId(testId).filter({ visible: true });
}

export function button(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function field(scope: Scope, label: string): Locator {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function tab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true });
}

export function title(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { level: 1, name, exact: true });
}

export function syncStatus(page: Page): Locator {
  return page.getByTestId('sync-status').filter({ visible: true });
}

/** Types into text fields by their labels. */
export async function fill(scope: Scope, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

/** Picks from a Select, on a phone or a wide screen. */
export async function choose(page: Page, label: string, option: string | RegExp): Promise<void> {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await page.getByRole('option', { name: option }).first().click();
}

/** Picks one of a few choices that are all in sight. */
export async function pick(scope: Scope, name: string): Promise<void> {
  await scope.getByRole('radio', { name, exact: true }).click();
}

export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await fill(page, { 'E-mail': email, Password: password });
  await button(page, 'Sign in').click();
}

/** Signs in through the screen, and waits on Home until the farm has downloaded. */
export async function signIn(page: Page, { email }: { email: string }): Promise<void> {
  await page.goto('/sign-in');
  await submitSignIn(page, email);
  await expectSynced(page);
}

/** The status line shows on every tab, and on every screen when wide. */
export async function expectSynced(page: Page): Promise<void> {
  await expect(syncStatus(page)).toContainText('All saved', { timeout: 30_000 });
}

export async function expectAccessible(page: Page): Promise<void> {
  // The other mode opens a page for each run, to join up frames from other origins. The app has none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`))).toEqual(
    [],
  );
}
