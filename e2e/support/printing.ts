import { expect, type Locator, type Page } from '@playwright/test';

import { button } from './actions';

/** Presses Print and answers the page that was sent. A browser with no screen opens no dialog, but says that it would. */
export async function print(page: Page): Promise<Locator> {
  await page.evaluate(() => {
    const mark = () => document.getElementById('page-to-print')?.setAttribute('data-printed', '');
    addEventListener('beforeprint', mark, { once: true });
  });
  await button(page, 'Print or save PDF').click();
  const printed = page.locator('[data-printed]');
  await expect(printed).toBeAttached();
  return printed;
}
