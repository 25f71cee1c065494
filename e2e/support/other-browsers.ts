// Playwright drives only its own builds of WebKit and Firefox, so Debian's are driven through WebDriver.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';

import { expect } from '@playwright/test';
import { Builder, type WebDriver } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';

export type Engine = 'WebKit' | 'Firefox';

export interface OtherBrowser {
  driver: WebDriver;
  /** Ends the app and all that it holds in memory. What it stored stays. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

function firefox(profile: string): object {
  const prefs = {
    // Its own services are then out of reach.
    'network.dns.disabled': true,
    'dom.storageManager.prompt.testing': true,
    'dom.storageManager.prompt.testing.allow': true,
  };
  return {
    browserName: 'firefox',
    'moz:firefoxOptions': { args: ['-headless', '-profile', profile], prefs },
  };
}

/** `home` is an empty folder for whatever the browser stores. */
export async function openOtherBrowser(engine: Engine, home: string): Promise<OtherBrowser> {
  mkdirSync(home, { recursive: true });
  const port = await findFreePort('127.0.0.1');
  const [command, ...args] =
    engine === 'WebKit' ? ['xvfb-run', '-a', 'WebKitWebDriver'] : [process.env.GECKODRIVER ?? 'geckodriver'];
  // In a process group of its own, so that the browser and the display end with it.
  const service = spawn(command!, [...args, `--port=${port}`], {
    // With no graphics card, compositing a spinner takes WebKit more of the processor than reading the ticket.
    env: { PATH: process.env.PATH, HOME: home, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
    stdio: 'ignore',
    detached: true,
  });
  await once(service, 'spawn');
  const stopService = (): void => void process.kill(-service.pid!);
  const url = `http://127.0.0.1:${port}`;
  const capabilities = engine === 'WebKit' ? { browserName: 'MiniBrowser' } : firefox(home);
  const start = async (): Promise<WebDriver> =>
    new Builder().usingServer(url).withCapabilities(capabilities).build();

  try {
    await expect(() => fetch(`${url}/status`)).toPass({ timeout: 30_000 });
    const browser: OtherBrowser = {
      driver: await start(),
      async restart() {
        // WebKit keeps a driven browser's storage in memory, so only its page can be ended.
        if (engine === 'WebKit') {
          const ended = await browser.driver.getWindowHandle();
          await browser.driver.switchTo().newWindow('window');
          const fresh = await browser.driver.getWindowHandle();
          await browser.driver.switchTo().window(ended);
          await browser.driver.close();
          return browser.driver.switchTo().window(fresh);
        }
        await browser.driver.quit();
        browser.driver = await start();
      },
      close: () => browser.driver.quit().finally(stopService),
    };
    return browser;
  } catch (error) {
    stopService();
    throw error;
  }
}
