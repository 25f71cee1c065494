import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { backUp } from '../backups/back-up';
import { dailyBackupsIn, markOf, takeDailyBackup } from '../backups/daily-backup';
import { closing, holdsData, refuseIfEmpty } from '../backups/database-copy';
import { restore, restorePhotos } from '../backups/restore';
import { makeDataDir, openAsItIs, reasonOf } from '../db/open-database';
import { openStore } from '../files/open-store';
import { OperatorError } from '../operator-error';
import { readSettings, type Settings } from '../settings';
import { stopSignal } from './stop-signal';

function count(howMany: number, noun: string): string {
  return `${howMany.toLocaleString('en-US')} ${noun}${howMany === 1 ? '' : 's'}`;
}

/** A disk's or a database's error becomes a sentence. Ctrl-C exits in the way that removes unfinished files. */
async function attempt(job: string, work: (settings: Settings) => Promise<void>): Promise<void> {
  void stopSignal().then(() => process.exit(130));
  try {
    await work(readSettings(process.env));
  } catch (cause) {
    throw cause instanceof OperatorError
      ? cause
      : new OperatorError(`Could not ${job}: ${reasonOf(cause)}`, { cause });
  }
}

export function backupTo(file: string, options: { force?: boolean }): Promise<void> {
  return attempt(`back up to ${file}`, async (settings) => {
    const { photos } = await backUp(settings, resolve(file), Date.now(), options);
    const megabytes = (statSync(file).size / 1e6).toFixed(1);
    console.log(`Wrote ${file}: the database and ${count(photos, 'photo')}, ${megabytes} MB.`);
  });
}

export function backupNow({ skipEmpty }: { skipEmpty?: boolean }): Promise<void> {
  return attempt('back up', async (settings) => {
    if (skipEmpty && !(await holdsData(settings))) return console.log('There is nothing to back up yet.');
    const backupStore = await openStore(settings.backupStore);
    await refuseIfEmpty(settings);
    makeDataDir(settings.dataDir);
    const { name, photos, copiedPhotos, missingPhotos } = await closing(
      openAsItIs(settings),
      async (database) =>
        takeDailyBackup({ settings, database, backupStore, now: Date.now }, (await markOf(database.read))!),
    );
    console.log(
      `Wrote ${backupStore.name}/${name}: the database and ${count(photos, 'photo')}, ${copiedPhotos} new.`,
    );
    if (missingPhotos === 0) return;
    throw new OperatorError(
      `Missing from the server: ${count(missingPhotos, 'photo')}. Run "grain-tickets restore latest --photos-only".`,
    );
  });
}

export function listBackups(): Promise<void> {
  return attempt('list the backups', async (settings) => {
    const store = await openStore(settings.backupStore);
    const names = await dailyBackupsIn(store);
    console.error(`${count(names.length, 'daily backup')} in ${store.name}`);
    for (const name of names) console.log(name);
  });
}

export function restoreFrom(
  wanted: string,
  { replace, force, photosOnly }: { replace?: boolean; force?: boolean; photosOnly?: boolean },
): Promise<void> {
  return attempt(`restore ${wanted}`, async (settings) => {
    if (photosOnly) {
      const { photos, takenAt } = await restorePhotos(settings, wanted, force);
      return console.log(`The server has the ${count(photos, 'photo')} of ${takenAt}.`);
    }
    const restored = await restore(settings, wanted, { replace, force, now: Date.now });
    const { farms, photos, takenAt, keptIn, withoutOwner } = restored;
    console.log(`Restored ${count(farms, 'farm')} and ${count(photos, 'photo')}, as of ${takenAt}.`);
    for (const folder of keptIn) console.log(`What was replaced is kept in ${folder}`);
    console.log(
      'Everyone signs in again, and an Owner confirms each employee under Team. Devices then send their newer work.',
    );
    for (const { id, name, owners } of withoutOwner) {
      console.log(`\nNobody can open ${name} yet: its Owners (${owners.join(', ')}) may have changed since.`);
      console.log(`Name one who is an Owner today: grain-tickets make-owner ${id} EMAIL`);
    }
  });
}
