import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sqlitePath } from '../db/open-database';
import { openSqlite } from '../db/sqlite';
import type { FileStore } from '../files/file-store';
import { openStore } from '../files/open-store';
import { OperatorError } from '../operator-error';
import type { Storage } from '../settings';
import { afterRestore } from '../sync/after-restore';
import type { Contents } from './contents';
import { closing } from './database-copy';
import { findBackup, type FoundBackup } from './find-backup';
import { applyLosses, lossesSince, type FarmWithoutOwner } from './lost-access';
import { unpackDatabase } from './read-backup';
import { fetchPhotos, setAsideLostFarms, unpackPhotos, type PhotoTarget } from './restore-photos';
import { postgresTarget, sqliteTarget } from './restore-targets';
import { withWorkFolder } from './work-folder';

export interface RestoreOptions {
  replace?: boolean;
  /** Go on though photos of a daily backup cannot be found. */
  force?: boolean;
  now: () => number;
}

export interface Restored extends Contents {
  farms: number;
  withoutOwner: FarmWithoutOwner[];
  /** The folders that hold what was replaced. */
  keptIn: string[];
}

/** Checks the backup, unpacks its database beside the real one, puts its photos back, and hands the former to `use`. */
async function unpack<T>(
  { dataDir }: Storage,
  backup: FoundBackup,
  { force, ...target }: PhotoTarget & Pick<RestoreOptions, 'force'>,
  use: (contents: Contents, database: string) => Promise<T>,
): Promise<T> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return withWorkFolder(join(dataDir, 'restore'), async (folder) => {
    const [file, database] = [await backup.fetch(folder), join(folder, 'grain.sqlite')];
    const { photoList, ...contents } = await unpackDatabase(file, database);
    if (!photoList) await unpackPhotos(file, target);
    const lost = await fetchPhotos(photoList ?? [], backup.pool, target);
    if (lost.length > 0 && !force) {
      throw new OperatorError(
        `${backup.pool.name} lacks ${lost.length} of this backup's photos, or has them damaged, such as ${lost[0]}. ` +
          'The database was not changed. Add --force to restore without them.',
      );
    }
    return use({ ...contents, photos: contents.photos - lost.length }, database);
  });
}

/** Adds the backup's photos that are missing, and changes nothing else. The server may be running. */
export async function restorePhotos(storage: Storage, wanted: string, force?: boolean): Promise<Contents> {
  const backup = await findBackup(wanted, await openStore(storage.backupStore));
  const store = await openStore(storage.photoStore);
  return unpack(storage, backup, { store, onlyMissing: true, force }, async (contents) => contents);
}

/** Nothing changes until the whole file has been checked, and the database changes last. */
export async function restore(
  storage: Storage,
  wanted: string,
  { replace, force, now }: RestoreOptions,
): Promise<Restored> {
  const { dataDir, databaseUrl } = storage;
  const target = databaseUrl ? postgresTarget(storage) : sqliteTarget(sqlitePath(dataDir));
  const keptAs = `before-restore/${new Date(now()).toISOString().replaceAll(':', '')}`;
  const keptIn = join(dataDir, keptAs);
  const mayReplace = (): string => {
    if (replace) return keptIn;
    throw new OperatorError(
      `${target.name} already holds data. Add --replace to restore over it; what is there now will be kept.`,
    );
  };

  const [daily, store] = [await openStore(storage.backupStore), await openStore(storage.photoStore)];
  const backup = await findBackup(wanted, daily);
  const noted: FileStore[] = backup.pool.name === daily.name ? [daily] : [daily, backup.pool];
  if (await target.holdsData()) mayReplace();

  return unpack(storage, backup, { store, onlyMissing: false, force }, async (contents, unpacked) => {
    const losses = await lossesSince(noted, contents.takenAt);
    const { ownerOf, withoutOwner } = await closing(openSqlite(unpacked), (database) =>
      database.write(async (tx) => {
        const trust = await applyLosses(tx, losses);
        await afterRestore(tx, now(), trust);
        return trust;
      }),
    );
    await target.replaceWith(unpacked, { folder: mayReplace, now: now() });

    const farmIds = [...ownerOf.keys(), ...withoutOwner.map(({ id }) => id)];
    const kept = new Set(existsSync(keptIn) ? [keptIn] : []);
    if ((await setAsideLostFarms(store, farmIds, keptAs)) > 0) kept.add(`${store.name}/${keptAs}`);
    return { ...contents, farms: farmIds.length, withoutOwner, keptIn: [...kept] };
  });
}
