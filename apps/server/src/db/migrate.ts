import { sql } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Database, Sql } from './database';
import { createTables } from './migrations/001-create-tables';

export type Migration = (tx: Sql, dialect: Database['dialect']) => Promise<void>;

/** In order. A released migration is never edited: add the next one. */
const MIGRATIONS: Migration[] = [createTables];

export const FORMAT_VERSION: number = MIGRATIONS.length;

const POSTGRES_LOCK = 0x677261696e;

export async function formatOf(tx: Sql): Promise<number> {
  return (await tx.selectFrom('migrations').select('version').execute()).length;
}

export function refuseNewer(name: string, format: number): void {
  if (format <= FORMAT_VERSION) return;
  throw new OperatorError(
    `${name} is in format ${format}, newer than this server's ${FORMAT_VERSION}. Upgrade grain-tickets.`,
  );
}

/**
 * Applies what is missing in one transaction, under a lock, so that several processes may start at once.
 * Kysely's migrator gives SQLite neither a transaction nor a lock.
 */
export async function migrate(database: Database, toFormat: number = FORMAT_VERSION): Promise<void> {
  await database.write(async (tx) => {
    if (database.dialect === 'postgres')
      await sql`select pg_advisory_xact_lock(${POSTGRES_LOCK})`.execute(tx);
    await tx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('version', 'integer', (column) => column.primaryKey())
      .execute();

    const applied = await formatOf(tx);
    refuseNewer('The database', applied);
    for (const [index, migration] of MIGRATIONS.slice(0, toFormat).entries()) {
      if (index < applied) continue;
      await migration(tx, database.dialect);
      await tx
        .insertInto('migrations')
        .values({ version: index + 1 })
        .execute();
    }
  });
}
