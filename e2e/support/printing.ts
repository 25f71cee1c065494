import { expect, type Locator, type Page } from '@playwright/test';

import { button } from './actions';

/** Presses Print and answers the page that was sent. `page.pdf()` then gives it as paper. */
export async function print(page: Page): Promise<Locator> {
  await page.evaluate(() => {
    // A browser with no screen would wait for good on its dialog.
    window.print = () => document.getElementById('page-to-print')?.setAttribute('data-printed', '');
  });
  await button(page, 'Print or save PDF').click();
  const printed = page.locator('[data-printed]');
  await expect(printed).toBeAttached();
  return printed;
}
