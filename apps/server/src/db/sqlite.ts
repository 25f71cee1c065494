import BetterSqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type { Database, Sql } from './database';
import { SqliteDriver, type SqlitePool } from './sqlite-driver';

const SNAPSHOTS_AT_ONCE = 16;

function connect(pool: SqlitePool): Sql {
  return new Kysely({
    dialect: {
      createDriver: () => new SqliteDriver(pool),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

/** One connection writes. Readers have their own, so in WAL mode neither waits for the other. */
export function openSqlite(source: string | BetterSqlite.Database): Database {
  const file = typeof source === 'string' ? new BetterSqlite(source) : source;
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  // A save rewrites some 50 pages, mostly the same ones, and a longer log folds them into the file less often.
  file.pragma('wal_autocheckpoint = 4000');
  // Or each insert of many rows journals its pages to a temporary file.
  file.pragma('temp_store = MEMORY');

  const openReader = (): BetterSqlite.Database => {
    const reader = new BetterSqlite(file.name, { readonly: true });
    // Any write empties a reader's cache, so 2 MB each serves as well as the usual 16.
    reader.pragma('cache_size = -2000');
    return reader;
  };
  const writer = connect({ size: 1, open: () => file, begin: 'begin immediate' });
  // A database in memory cannot be opened twice, so there everyone takes turns.
  const readers = (size: number): Sql =>
    file.memory ? writer : connect({ size, open: openReader, begin: 'begin' });
  const snapshots = readers(SNAPSHOTS_AT_ONCE);
  const read = readers(1);

  return {
    dialect: 'sqlite',
    read,
    snapshot: (work) => snapshots.transaction().execute(work),
    write: (work) => writer.transaction().execute(work),
    async close() {
      await Promise.all([read.destroy(), snapshots.destroy()]);
      // The writer goes last: only it can fold the log back into the file.
      await writer.destroy();
      file.close();
    },
  };
}
