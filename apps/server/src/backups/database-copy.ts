// Whatever the server runs on, a backup holds its database as one SQLite file.
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import BetterSqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Database, Sql } from '../db/database';
import { formatOf, migrate, refuseNewer } from '../db/migrate';
import { databaseName, openAsItIs, sqlitePath } from '../db/open-database';
import { openSqlite } from '../db/sqlite';
import { OperatorError } from '../operator-error';
import type { Storage } from '../settings';
import { copyRows, tablesOf } from './copy-rows';

/** Writes one moment of a database to a new SQLite file, and answers its format. */
export type CopyDatabase = (to: string) => Promise<number>;

export class DamagedDatabase extends OperatorError {}

export async function closing<T>(database: Database, work: (database: Database) => Promise<T>): Promise<T> {
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** Everything stored belongs to an account. A file that cannot be read may still hold something. */
export function sqliteHoldsData(path: string): boolean {
  if (!statSync(path, { throwIfNoEntry: false })?.size) return false;
  const file = new BetterSqlite(path);
  try {
    return file.prepare('select 1 from users limit 1').get() !== undefined;
  } catch {
    return true;
  } finally {
    file.close();
  }
}

export async function postgresHoldsData(tx: Sql): Promise<boolean> {
  const { rows } = await sql`select 1 where to_regclass('users') is not null`.execute(tx);
  return rows.length > 0 && (await tx.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

/**
 * SQLite holds its thread while it checks a file or syncs one to disk, so this runs on another than the server's.
 * It is text because a file of its own would have one name in the source and another in the bundle.
 */
const COPY_AND_CHECK = `
  const { parentPort, workerData: { library, path, to } } = require('node:worker_threads');
  const Sqlite = require(library);
  async function copyAndCheck() {
    const source = new Sqlite(path, { readonly: true });
    // An open read holds the moment. Without it, each write by the server would start the copy again.
    source.exec('begin; select count(*) from sqlite_schema');
    await source.backup(to).finally(() => source.close());
    const copy = new Sqlite(to);
    const verdict = copy.pragma('quick_check(1)', { simple: true });
    copy.close();
    return verdict === 'ok' ? undefined : { code: 'SQLITE_CORRUPT', message: verdict.replaceAll('\\n', ' ') };
  }
  copyAndCheck().catch(({ code, message }) => ({ code, message })).then((fault) => parentPort.postMessage(fault));
`;

async function copyAndCheck(path: string, to: string): Promise<void> {
  const library = createRequire(import.meta.url).resolve('better-sqlite3');
  const worker = new Worker(COPY_AND_CHECK, { eval: true, execArgv: [], workerData: { library, path, to } });
  let fault: { code?: string; message: string } | undefined;
  worker.once('message', (found: typeof fault) => (fault = found));
  // By then its files are closed, whatever went wrong.
  await once(worker, 'exit');
  if (fault) throw new BetterSqlite.SqliteError(fault.message, fault.code ?? '');
}

export function sqliteCopier(path: string): CopyDatabase {
  return async (to) => {
    try {
      await copyAndCheck(path, to);
      return await closing(openSqlite(to), (copy) => copy.write(formatOf));
    } catch (error) {
      const isDamage = error instanceof BetterSqlite.SqliteError && /CORRUPT|NOTADB|_ERROR$/.test(error.code);
      throw isDamage ? new DamagedDatabase(`The database ${path} is damaged: ${error.message}`) : error;
    }
  };
}

/** `tx` must see one moment: a snapshot, or a transaction that has locked every table. */
export function postgresCopier(tx: Sql): CopyDatabase {
  return async (to) => {
    const format = await formatOf(tx);
    refuseNewer('The database', format);
    const file = new BetterSqlite(to);
    await closing(openSqlite(file), async (copy) => {
      // Folding a log into the file, or waiting for the disk, would hold the server's thread. This copy needs neither.
      for (const setting of ['journal_mode = MEMORY', 'synchronous = OFF']) file.pragma(setting);
      await migrate(copy, format);
      await copy.write(async (into) => copyRows(tx, into, await tablesOf(into)));
    });
    return format;
  };
}

export async function holdsData(storage: Storage): Promise<boolean> {
  return storage.databaseUrl
    ? closing(openAsItIs(storage), ({ read }) => postgresHoldsData(read))
    : sqliteHoldsData(sqlitePath(storage.dataDir));
}

export async function refuseIfEmpty(storage: Storage): Promise<void> {
  if (await holdsData(storage)) return;
  throw new OperatorError(
    `There is nothing to back up in ${databaseName(storage)}. Give this command the same settings as the server.`,
  );
}

/** Copies on connections of its own, which have none of the server's time limits. */
export function copierOf(storage: Storage): CopyDatabase {
  return async (to) => {
    await refuseIfEmpty(storage);
    if (!storage.databaseUrl) return sqliteCopier(sqlitePath(storage.dataDir))(to);
    return closing(openAsItIs(storage), (database) => database.snapshot((tx) => postgresCopier(tx)(to)));
  };
}
