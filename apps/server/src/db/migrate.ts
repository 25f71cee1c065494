import { FORMAT } from '@grain/ledger';
import { sql } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Database, Sql } from './database';
import { moveHistoryToChecks } from './migrations/check-history';
import { createServerTables } from './migrations/format-1';
import { createRecordTables } from './migrations/record-tables';
import { upgradeRecords } from './migrations/upgrade-records';

export type Migration = (tx: Sql, dialect: Database['dialect']) => Promise<void>;

/**
 * What each format changes in the server's own tables, such as users, receipts and history. A released one is never
 * edited. The tables of a farm's records need nothing here: they follow from the ledger's.
 */
const MIGRATIONS: Record<number, Migration[]> = {
  1: [createServerTables],
  2: [moveHistoryToChecks],
};

const POSTGRES_LOCK = 0x677261696e;

export async function formatOf(tx: Sql): Promise<number> {
  return (await tx.selectFrom('migrations').select('version').execute()).length;
}

export function refuseNewer(name: string, format: number): void {
  if (format <= FORMAT) return;
  throw new OperatorError(
    `${name} is in format ${format}, newer than this server's ${FORMAT}. Upgrade grain-tickets.`,
  );
}

/**
 * Applies what is missing in one transaction, under a lock, so that several processes may start at once.
 * Kysely's migrator gives SQLite neither a transaction nor a lock. Only an empty database takes a `toFormat`.
 */
export async function migrate(database: Database, toFormat: number = FORMAT): Promise<void> {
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
    if (applied >= toFormat) return;
    for (let version = applied + 1; version <= toFormat; version++) {
      for (const migration of MIGRATIONS[version] ?? []) await migration(tx, database.dialect);
      await tx.insertInto('migrations').values({ version }).execute();
    }
    if (applied === 0) await createRecordTables(tx, database.dialect, toFormat);
    else await upgradeRecords(tx, database.dialect, applied);
  });
}
