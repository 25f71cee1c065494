import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { openDatabase } from '../db/open-database';
import { openSqlite } from '../db/sqlite';
import { OperatorError } from '../operator-error';
import { syncFolder } from '../files/disk-store';
import type { Storage } from '../settings';
import { copyRows, tablesOf } from './copy-rows';
import {
  closing,
  DamagedDatabase,
  postgresCopier,
  postgresHoldsData,
  sqliteCopier,
  sqliteHoldsData,
  type CopyDatabase,
} from './database-copy';
import { writeBackup } from './write-backup';

export interface Keeping {
  /** Where to keep what is replaced. It throws if that was not asked for. */
  folder(): string;
  now: number;
}

/** The database that a restore goes into. */
export interface Target {
  name: string;
  /** Throws if it cannot be replaced now. */
  holdsData(): Promise<boolean>;
  /** Takes on the contents of a SQLite file, all at once. */
  replaceWith(unpacked: string, keeping: Keeping): Promise<void>;
}

async function keep(copyDatabase: CopyDatabase, { folder, now }: Keeping): Promise<void> {
  const file = join(folder(), 'database.tar');
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  await writeBackup(file, { copyDatabase, now });
}

/** Each connection to a database in WAL mode holds a shared lock for as long as it is open. */
function refuseIfInUse(path: string): void {
  if (!existsSync(path)) return;
  const file = new BetterSqlite(path, { timeout: 0 });
  try {
    file.exec('pragma locking_mode = exclusive; begin exclusive');
  } catch (error) {
    // Any other failure is damage, which is what a restore is for.
    if (error instanceof BetterSqlite.SqliteError && error.code.startsWith('SQLITE_BUSY')) {
      throw new OperatorError(`${path} is in use. Stop the server, then restore.`);
    }
  } finally {
    file.close();
  }
}

/** The file itself is swapped, so this also mends one that no longer opens. */
export function sqliteTarget(path: string): Target {
  const logs = [`${path}-wal`, `${path}-shm`];
  const holdsData = async (): Promise<boolean> => {
    refuseIfInUse(path);
    return sqliteHoldsData(path);
  };
  return {
    name: path,
    holdsData,
    async replaceWith(unpacked, keeping) {
      let isDamaged = false;
      try {
        if (await holdsData()) await keep(sqliteCopier(path), keeping);
      } catch (error) {
        if (!(error instanceof DamagedDatabase)) throw error;
        isDamaged = true;
      }
      refuseIfInUse(path);
      for (const file of isDamaged ? [path, ...logs].filter(existsSync) : []) {
        renameSync(file, join(keeping.folder(), basename(file)));
      }
      for (const log of logs) rmSync(log, { force: true });
      renameSync(unpacked, path);
      await syncFolder(dirname(path));
    },
  };
}

/** One transaction. Servers that are running read the old rows until it commits, and their writes wait for it. */
export function postgresTarget(storage: Storage): Target {
  return {
    name: 'The database at DATABASE_URL',
    holdsData: async () => closing(await openDatabase(storage), ({ read }) => postgresHoldsData(read)),
    replaceWith: (unpacked, keeping) =>
      closing(openSqlite(unpacked), async (source) => {
        const tables = await tablesOf(source.read);
        const names = sql.join(tables.map(({ table }) => sql.table(table)));
        await closing(await openDatabase(storage), (database) =>
          database.write(async (tx) => {
            // A farm's writes start at `farms`, so locking that first cannot deadlock with them.
            await sql`lock table farms, ${names} in exclusive mode`.execute(tx);
            if (await postgresHoldsData(tx)) await keep(postgresCopier(tx), keeping);
            for (const { table } of tables) await tx.deleteFrom(table).execute();
            await copyRows(source.read, tx, tables);
            await sql`analyze ${names}`.execute(tx);
          }),
        );
      }),
  };
}
