import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Sql } from './database';

export function openPostgres(url: string): Database {
  const types = new pg.TypeOverrides();
  // Scaled amounts, versions and times all stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString: url, types, max: 10, connectionTimeoutMillis: 10_000 });

  // A lost connection fails its query and is replaced. Unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const db: Sql = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    dialect: 'postgres',
    read: db,
    snapshot: (work) =>
      db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    // Each statement must see what the last holder of the farm's lock committed.
    write: (work) => db.transaction().setIsolationLevel('read committed').execute(work),
    close: () => db.destroy(),
  };
}
