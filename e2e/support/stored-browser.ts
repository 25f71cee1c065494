/** A browser as a release left it: the driver of the stored farm, with scans that were never sent. */
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { BrowserContextOptions } from '@playwright/test';
import BetterSqlite from 'better-sqlite3';

import { sqlitePath } from '../../apps/server/src/db/open-database';
import { storedFormat, unzipped } from '../../apps/server/src/upgrades/testing/stored-formats';

/** A new DATA_DIR with that release's database. Its sessions never run out. */
export async function storedDataDir(format: number): Promise<string> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'grain-e2e-'));
  await writeFile(sqlitePath(dataDir), unzipped(storedFormat(format).database));
  const file = new BetterSqlite(sqlitePath(dataDir));
  file.prepare('update sessions set expiresAt = ?').run(Number.MAX_SAFE_INTEGER);
  file.close();
  return dataDir;
}

/** Its storage, moved to a server on another port. Keys hold the address with its colon as `_3a_`. */
export function storedBrowser(format: number, serverUrl: string): BrowserContextOptions['storageState'] {
  const text = String(unzipped(storedFormat(format).browser));
  const oldPort = new URL(JSON.parse(text).origins[0].origin).port;
  const atOldPort = new RegExp(`(?<=1:|1_3a_)${oldPort}`, 'g');
  return JSON.parse(text.replace(atOldPort, new URL(serverUrl).port));
}

/** Its photos, oldest first. Playwright keeps a typed array in base 64, as `ta.b`. */
export function storedBrowserPhotos(format: number): Buffer[] {
  const found = String(unzipped(storedFormat(format).browser)).matchAll(/"ta":\{"b":"([^"]+)"/g);
  return [...found].map(([, bytes]) => Buffer.from(bytes!, 'base64'));
}
