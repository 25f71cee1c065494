import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import type { Database } from './database';
import { migrate } from './migrate';
import { openPostgres, type TimeLimits } from './postgres';
import { openSqlite } from './sqlite';

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'grain.sqlite');
}

type Location = Pick<Settings, 'dataDir' | 'databaseUrl'>;

/** For messages. The address is left out, since it holds a password. */
export function databaseName({ dataDir, databaseUrl }: Location): string {
  return databaseUrl ? 'the database at DATABASE_URL' : sqlitePath(dataDir);
}

export function makeDataDir(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  } catch (cause) {
    throw new OperatorError(`Cannot use ${dataDir} as DATA_DIR: ${reasonOf(cause)}`, { cause });
  }
}

/** Without migrating it, which a backup taken before an upgrade must not do. */
export function openAsItIs({ dataDir, databaseUrl }: Location): Database {
  return databaseUrl ? openPostgres(databaseUrl) : openSqlite(sqlitePath(dataDir));
}

/** Opens the database that the settings name, and brings it up to date. */
export async function openDatabase(location: Location, limits?: TimeLimits): Promise<Database> {
  const { dataDir, databaseUrl } = location;
  let database: Database | undefined;
  makeDataDir(dataDir);
  try {
    database = openAsItIs(location);
    await migrate(database);
    if (!databaseUrl || !limits) return database;
    await database.close();
    return openPostgres(databaseUrl, limits);
  } catch (cause) {
    await database?.close();
    if (cause instanceof OperatorError) throw cause;
    throw new OperatorError(`Cannot open ${databaseName(location)}: ${reasonOf(cause)}`, { cause });
  }
}

export function reasonOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}
