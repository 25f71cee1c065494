import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { EARLIER_FORMATS, FORMAT, exact } from '@grain/ledger';
import { PACKAGE } from '../../package-info';
import { Phone } from '../../sync/testing/phone';
import type { Figures } from './figures';
import type * as release from './release';

export const STORED_OWNER = 'owner@example.com';

/** The farm of `story.ts`. Its devices know the server by this address. */
export const STORED_FARM = { id: 'story', url: 'http://farm.test' };

export const HOLDERS = ['office', 'driver'] as const;
export type Holder = (typeof HOLDERS)[number];

export const emailOf = (holder: Holder) => `${holder}@example.com`;

export type Release = typeof release;

export interface StoredDevice {
  values: [string, string][];
  secrets: [string, string][];
  /** In base 64. */
  files: [string, string][];
}

/** What that release reported. `synced` is its server once both devices have sent everything. */
export type StoredFigures = Record<'backup' | 'database' | Holder | 'synced', Figures> & { takenAt: number };

/** What a release in that format left behind. */
export function storedFormat(format: number) {
  const folder = join(PACKAGE.root, 'apps/server/fixtures', `format-${format}`);
  return {
    folder,
    database: join(folder, 'grain.sqlite.gz'),
    backup: join(folder, 'backup.tar'),
    devices: join(folder, 'devices.json.gz'),
    browser: join(folder, 'browser.json.gz'),
    figures: join(folder, 'figures.json'),
    release: join(folder, 'release.mjs.gz'),
  };
}

/** Today's format counts from the day that its fixtures are written. */
export const RELEASED_FORMATS = [
  ...EARLIER_FORMATS,
  ...(existsSync(storedFormat(FORMAT).folder) ? [FORMAT] : []),
];

export const unzipped = (file: string) => gunzipSync(readFileSync(file));

/** What format 1 had wrong in the story, worked out by hand: each is added to the figure that it reported. */
const ADVANCE_FOLLOWS_ITS_LOADS = { 'money: outstanding': -3500, 'money: advancesOnUnpriced': -3500 };
// 600 bu hauled after the HTA's second pricing were left unpriced, though it had room for them at $4.57.
const PRICING_FILLS_FIRST = {
  'contract hta: amount due': 2742,
  'money: outstanding': 2742,
  'money: unpricedDeliveredBu': -600,
};

export function storedFigures(format: number): StoredFigures {
  const stored = JSON.parse(readFileSync(storedFormat(format).figures, 'utf8'));
  const mend = (figures: Record<string, number>, wrongBy: Record<string, number>) => {
    for (const [name, by] of Object.entries(wrongBy)) figures[name] = exact.add(figures[name]!, by);
  };
  if (format === 1) {
    for (const holder of ['backup', 'database', 'office', 'synced'])
      mend(stored[holder], ADVANCE_FOLLOWS_ITS_LOADS);
    mend(stored.synced, PRICING_FILLS_FIRST);
  }
  return stored;
}

/** A phone with no signal, as that release left it. */
export function storedPhone(format: number, holder: Holder) {
  const { values, secrets, files }: StoredDevice = JSON.parse(String(unzipped(storedFormat(format).devices)))[
    holder
  ];
  const phone = Object.assign(new Phone(STORED_FARM.url), { online: false });
  for (const [key, value] of values) phone.values.set(key, value);
  for (const [key, value] of secrets) phone.secrets.set(key, value);
  for (const [path, bytes] of files) phone.files.set(path, new Uint8Array(Buffer.from(bytes, 'base64')));
  return phone;
}

/** That release's own code. It is unpacked under node_modules, where it finds its libraries. */
export async function loadRelease(format: number): Promise<Release> {
  const folder = join(PACKAGE.root, 'node_modules/.cache/releases');
  const [file, draft] = [join(folder, `format-${format}.mjs`), join(folder, crypto.randomUUID())];
  mkdirSync(folder, { recursive: true });
  // Several test files do this at once.
  writeFileSync(draft, unzipped(storedFormat(format).release));
  renameSync(draft, file);
  return import(file);
}
