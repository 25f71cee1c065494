import { expect, type FrameLocator, type Page } from '@playwright/test';

import { button } from './actions';

/** Presses Print and answers the page that was sent. A browser with no screen opens no dialog, but says that it would. */
export async function print(page: Page): Promise<FrameLocator> {
  await page.evaluate(() => {
    const watch = ({ target }: Event): void => {
      if (!(target instanceof HTMLIFrameElement)) return;
      target.contentWindow?.addEventListener('beforeprint', () => target.setAttribute('data-printed', ''));
    };
    document.addEventListener('load', watch, { capture: true });
  });
  await button(page, 'Print or save PDF').click();
  await expect(page.locator('iframe[data-printed]')).toBeAttached();
  return page.frameLocator('iframe[data-printed]');
}
