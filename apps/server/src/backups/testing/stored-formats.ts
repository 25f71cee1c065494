import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { EARLIER_FORMATS, FORMAT } from '@grain/ledger';
import { PACKAGE } from '../../package-info';

export const STORED_OWNER = 'owner@example.com';

/** What a release in that format left behind: its database file, and a backup. */
export function storedFormat(format: number) {
  const folder = join(PACKAGE.root, 'apps/server/fixtures', `format-${format}`);
  return { folder, database: join(folder, 'grain.sqlite.gz'), backup: join(folder, 'backup.tar') };
}

/** Today's format counts from the day that its fixtures are written. */
export const RELEASED_FORMATS = [
  ...EARLIER_FORMATS,
  ...(existsSync(storedFormat(FORMAT).folder) ? [FORMAT] : []),
];
