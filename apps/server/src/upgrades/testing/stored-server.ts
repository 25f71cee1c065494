import { writeFileSync } from 'node:fs';
import { copyRows, tablesOf } from '../../backups/copy-rows';
import { closing } from '../../backups/database-copy';
import { newStorage } from '../../backups/testing/storage';
import type { Database } from '../../db/database';
import { sqlitePath } from '../../db/open-database';
import { openPostgres } from '../../db/postgres';
import { SqlFarm } from '../../db/sql-farm';
import { openSqlite } from '../../db/sqlite';
import { figuresOf } from './figures';
import { loadRelease, STORED_FARM, storedFormat, unzipped } from './stored-formats';

/** Storage as that release left it. On PostgreSQL, that release makes the tables. */
export async function withStoredDatabase(format: number, options?: { sqlite: boolean }) {
  const storage = await newStorage(options);
  const file = sqlitePath(storage.dataDir);
  writeFileSync(file, unzipped(storedFormat(format).database));
  if (storage.databaseUrl) {
    await closing(openPostgres(storage.databaseUrl), async (postgres) => {
      await (await loadRelease(format)).migrate(postgres);
      await closing(openSqlite(file), ({ read }) =>
        postgres.write(async (tx) => copyRows(read, tx, await tablesOf(read))),
      );
    });
  }
  return storage;
}

export function serverFigures(database: Database) {
  return figuresOf(new SqlFarm(database.read, STORED_FARM.id), { role: 'owner', canFinance: true });
}
