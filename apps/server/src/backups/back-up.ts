import { existsSync, statSync } from 'node:fs';
import { sqlitePath } from '../db/open-database';
import { openPostgres } from '../db/postgres';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { startsAsBackup, type Contents } from './contents';
import {
  closing,
  postgresCopier,
  sqliteCopier,
  sqliteHoldsData,
  postgresHoldsData,
  type CopyDatabase,
} from './database-copy';
import { writeBackup } from './write-backup';

export type Storage = Pick<Settings, 'dataDir' | 'databaseUrl'>;

async function mayReplace(file: string): Promise<boolean> {
  const old = statSync(file, { throwIfNoEntry: false });
  return !old || (old.isFile() && (old.size === 0 || (await startsAsBackup(file))));
}

function copierOf({ dataDir, databaseUrl }: Storage): CopyDatabase {
  // With the wrong settings, a nightly job would otherwise replace a good backup with an empty one.
  const nothingIn = (place: string): Error =>
    new OperatorError(
      `There is nothing to back up in ${place}. Give this command the same settings as the server.`,
    );
  return async (to) => {
    if (!databaseUrl) {
      if (!sqliteHoldsData(sqlitePath(dataDir))) throw nothingIn(dataDir);
      return sqliteCopier(sqlitePath(dataDir))(to);
    }
    if (!existsSync(dataDir)) throw nothingIn(dataDir);
    return closing(openPostgres(databaseUrl), (database) =>
      database.snapshot(async (tx) => {
        if (!(await postgresHoldsData(tx))) throw nothingIn('the database at DATABASE_URL');
        return postgresCopier(tx)(to);
      }),
    );
  };
}

/** Writes the database and the photos to one file. It changes neither, and the server may be running. */
export async function backUp(storage: Storage, file: string, now: number): Promise<Contents> {
  if (!(await mayReplace(file))) {
    throw new OperatorError(`${file} is already there and is not a backup. Choose another name.`);
  }
  return writeBackup(file, { copyDatabase: copierOf(storage), photosIn: storage.dataDir, now });
}
