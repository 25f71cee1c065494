import { By, Key, type WebElement } from 'selenium-webdriver';

import { expect, PASSWORD, test } from './support';
import { openOtherBrowser, type OtherBrowser } from './support/other-browsers';
import { openSignal } from './support/signal';
import { CLEAR_CORN, expectOnlyTicket, stockFarm, storedPhoto } from './support/tickets';

const PATIENCE = { timeout: 45_000 };

function actionsIn(browser: OtherBrowser) {
  /** Covered screens are in the page too. */
  async function visible(locator: By): Promise<WebElement> {
    for (const element of await browser.driver.findElements(locator))
      if (await element.isDisplayed()) return element;
    throw new Error(`Nothing visible is ${locator}`);
  }
  const run = <T>(script: string) => browser.driver.executeScript<T>(script);
  const until = (step: () => Promise<unknown>) => expect(step).toPass(PATIENCE);
  const field = (label: string) => visible(By.css(`input[aria-label="${label}"]`));
  return {
    run,
    type: (label: string, ...keys: string[]) => until(async () => (await field(label)).sendKeys(...keys)),
    press: (name: string) =>
      until(async () =>
        (
          await visible(
            By.xpath(`//*[@role="button" or @role="tab"][@aria-label="${name}" or .//*[text()="${name}"]]`),
          )
        ).click(),
      ),
    expectValue: (label: string, value: string) =>
      until(async () => expect(await (await field(label)).getAttribute('value')).toBe(value)),
    expectText: (text: string | RegExp) =>
      expect.poll(() => run('return document.body.innerText'), PATIENCE).toMatch(text),
  };
}

for (const engine of ['WebKit', 'Firefox'] as const) {
  test(`${engine}: a driver signs in, scans with no signal, restarts, and the ticket is sent`, async ({
    farm,
    server,
  }, testInfo) => {
    test.slow();
    await stockFarm(farm.owner);
    const { email } = await farm.hire();
    const browser = await openOtherBrowser(engine, testInfo.outputPath('home'));
    const signal = await openSignal(server.url);
    const open = (path: string) => browser.driver.get(signal.url + path);
    const { run, type, press, expectValue, expectText } = actionsIn(browser);
    try {
      await open('/sign-in');
      await type('E-mail', email);
      await type('Password', PASSWORD, Key.ENTER);
      await expectText('All saved');
      await expect.poll(() => run('return navigator.serviceWorker.controller !== null'), PATIENCE).toBe(true);

      signal.set(false);
      await open('/settings/reader');
      // A driven WebKit never promises to keep its storage.
      await expectText(engine === 'WebKit' ? /Tickets are read\s+Ready/ : 'Ready with no signal');
      await press('Tickets');
      await press('Scan');
      // WebDriver fills a file input itself, and cannot answer the system's dialog.
      await run('HTMLInputElement.prototype.click = () => {}');
      await press('Pick from library');
      await browser.driver.findElement(By.css('input[type=file]')).sendKeys(CLEAR_CORN);
      await expectValue('Ticket number', '9428688');
      await expectValue('Net bushels', '530.50');
      await press('Save');
      await expect.poll(() => run('return location.pathname'), PATIENCE).not.toContain('review');

      await browser.restart();
      await open('/tickets');
      await expectText('9428688');
      await expectText('1 photo waiting');
      expect(await farm.owner.list('/tickets')).toEqual([]);

      signal.set(true);
      await expectText('All saved');
      const read = { status: 'reviewed', ticketNo: '9428688', grossLbs: 43_180, netBushels: 530.5 };
      expect(await storedPhoto(farm.owner, await expectOnlyTicket(farm.owner, read))).toBeDefined();
    } finally {
      signal.close();
      await browser.close();
    }
  });
}
