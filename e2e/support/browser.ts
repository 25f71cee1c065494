import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

export const WEB_DIR = path.resolve(process.env.WEB_DIR ?? path.join(import.meta.dirname, '../../dist/web'));

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM names the browser. Otherwise it is looked for on PATH, and last among Playwright's own downloads. */
function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM ??
    NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync)
  );
}

export function launchOptions(extraArgs: string[] = []): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic', ...extraArgs] };
}
