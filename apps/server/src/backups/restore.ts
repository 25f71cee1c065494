import { existsSync } from 'node:fs';
import { mkdir, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { sqlitePath } from '../db/open-database';
import { openSqlite } from '../db/sqlite';
import { OperatorError } from '../operator-error';
import { afterRestore } from '../sync/after-restore';
import type { Storage } from './back-up';
import { PHOTOS_FOLDER, type Contents } from './contents';
import { closing } from './database-copy';
import { refuseOtherFiles, unpackDatabase, unpackPhotos } from './read-backup';
import { postgresTarget, sqliteTarget } from './restore-targets';
import { withWorkFolder } from './work-folder';

export interface RestoreOptions {
  replace?: boolean;
  now: () => number;
}

export interface Restored extends Contents {
  farms: number;
  /** The folder that holds what was replaced, if anything was. */
  keptIn: string | undefined;
}

/** Whoever next founded a farm with such an id would otherwise be served its photos. */
async function moveLostFarms(dataDir: string, farmIds: Set<string>, keptIn: string): Promise<void> {
  const [from, to] = [join(dataDir, PHOTOS_FOLDER), join(keptIn, PHOTOS_FOLDER)];
  for (const farmId of existsSync(from) ? await readdir(from) : []) {
    if (farmIds.has(farmId)) continue;
    await mkdir(to, { recursive: true, mode: 0o700 });
    await rename(join(from, farmId), join(to, farmId));
  }
}

/** Restores a backup or a snapshot. Nothing changes until all of it has been checked, and the database changes last. */
export async function restore(
  storage: Storage,
  file: string,
  { replace, now }: RestoreOptions,
): Promise<Restored> {
  const { dataDir, databaseUrl } = storage;
  const target = databaseUrl ? postgresTarget(storage) : sqliteTarget(sqlitePath(dataDir));
  const keptIn = join(dataDir, 'before-restore', new Date(now()).toISOString().replaceAll(':', ''));
  const mayReplace = (): string => {
    if (replace) return keptIn;
    throw new OperatorError(
      `${target.name} already holds data. Add --replace to restore over it; what is there now will be kept.`,
    );
  };

  await refuseOtherFiles(file);
  if (await target.holdsData()) mayReplace();
  await mkdir(dataDir, { recursive: true, mode: 0o700 });

  return withWorkFolder(join(dataDir, 'restore'), async (folder) => {
    const unpacked = join(folder, 'grain.sqlite');
    const contents = await unpackDatabase(file, unpacked);
    await unpackPhotos(file, dataDir);
    const farms = await closing(openSqlite(unpacked), (database) =>
      database.write(async (tx) => {
        await afterRestore(tx, now());
        return tx.selectFrom('farms').select('id').execute();
      }),
    );
    await target.replaceWith(unpacked, { folder: mayReplace, now: now() });
    await moveLostFarms(dataDir, new Set(farms.map(({ id }) => id)), keptIn);
    return { ...contents, farms: farms.length, keptIn: existsSync(keptIn) ? keptIn : undefined };
  });
}
