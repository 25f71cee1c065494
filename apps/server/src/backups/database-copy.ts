// Whatever the server runs on, a backup holds its database as one SQLite file.
import { statSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import BetterSqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Database, Sql } from '../db/database';
import { formatOf, migrate, refuseNewer } from '../db/migrate';
import { openSqlite } from '../db/sqlite';
import { OperatorError } from '../operator-error';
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

/** A table at a time, since the server answers nobody while SQLite works. */
async function faultIn(file: BetterSqlite.Database): Promise<string | undefined> {
  const check = file.prepare<[string], string>('select * from pragma_quick_check(?)').pluck();
  const tables = file.prepare<[], string>("select name from sqlite_schema where type = 'table'").pluck();
  for (const table of tables.all()) {
    const verdict = check.get(table);
    if (verdict !== 'ok') return verdict?.replaceAll('\n', ' ');
    await setImmediate();
  }
  return undefined;
}

async function copyPages(path: string, to: string): Promise<void> {
  const source = new BetterSqlite(path, { readonly: true });
  try {
    // An open read holds the moment. Without it, each write by the server would start the copy again.
    source.exec('begin; select count(*) from sqlite_schema');
    await source.backup(to);
  } finally {
    source.close();
  }
}

export function sqliteCopier(path: string): CopyDatabase {
  const damaged = (fault: string): Error => new DamagedDatabase(`The database ${path} is damaged: ${fault}`);
  return async (to) => {
    try {
      await copyPages(path, to);
      const file = new BetterSqlite(to);
      return await closing(openSqlite(file), async (copy) => {
        const fault = await faultIn(file);
        if (fault) throw damaged(fault);
        return copy.write(formatOf);
      });
    } catch (error) {
      const isDamage = error instanceof BetterSqlite.SqliteError && /CORRUPT|NOTADB|_ERROR$/.test(error.code);
      throw isDamage ? damaged(error.message) : error;
    }
  };
}

/** `tx` must see one moment: a snapshot, or a transaction that has locked every table. */
export function postgresCopier(tx: Sql): CopyDatabase {
  return async (to) => {
    const format = await formatOf(tx);
    refuseNewer('The database', format);
    await closing(openSqlite(to), async (copy) => {
      await migrate(copy, format);
      await copy.write(async (into) => copyRows(tx, into, await tablesOf(into)));
    });
    return format;
  };
}
