import {
  FORMAT,
  stepsFrom,
  StoredTables,
  TABLE_NAMES,
  upgradeRows,
  type Change,
  type Column,
  type StoredRow,
} from '@grain/ledger';
import { sql } from 'kysely';
import { saveCommit } from '../../farms/save-commit';
import { COLUMNS, fromSqlValue, toSql } from '../columns';
import type { Database, Sql } from '../database';
import { insertRows } from '../insert-rows';
import type { RecordRow } from '../schema';
import { columnsInFormat, createRecordTables } from './record-tables';

/** A device's page ends with a commit, so new rows are spread over several. */
const NEW_ROWS_A_COMMIT = 4_000;

const setAside = (table: string): unknown => sql.table(`old_${table}`);

interface OldFarm {
  tables: StoredTables;
  /** The version that last wrote each row, by table and id. */
  versions: Map<string, Map<string, number>>;
}

async function readOldFarm(tx: Sql, farmId: string, layout: Record<string, Column[]>): Promise<OldFarm> {
  const farm: OldFarm = { tables: new StoredTables(), versions: new Map() };
  for (const [table, columns] of Object.entries(layout)) {
    const query = sql<RecordRow>`select * from ${setAside(table)} where "farmId" = ${farmId}`;
    const { rows } = await query.execute(tx);
    const decode = (stored: RecordRow): StoredRow =>
      Object.fromEntries(columns.map((it) => [it.name, fromSqlValue(it, stored[it.name])])) as StoredRow;
    farm.tables.set(table, rows.map(decode));
    farm.versions.set(table, new Map(rows.map(({ id, version }) => [id, version])));
  }
  return farm;
}

/** A pull finds rows by the commit that wrote them. So old rows keep their version, and new ones get commits. */
async function upgradeFarm(
  tx: Sql,
  { id: farmId, version }: { id: string; version: number },
  format: number,
): Promise<void> {
  const { tables, versions } = await readOldFarm(tx, farmId, columnsInFormat(format));
  const farm = await upgradeRows(tables, stepsFrom(format));

  const added: Change[] = [];
  for (const table of TABLE_NAMES) {
    const kept = [];
    for (const row of farm.rows(table).values()) {
      const writtenAt = versions.get(table)?.get(row.id);
      if (writtenAt === undefined) added.push({ table, id: row.id, before: undefined, after: row } as Change);
      else kept.push([farmId, writtenAt, ...toSql(table, row)]);
    }
    const columns = ['farmId', 'version', ...COLUMNS[table].map(({ name }) => name)];
    await insertRows(tx, { table, columns }, kept);
  }

  for (let at = 0; at < added.length; at += NEW_ROWS_A_COMMIT) {
    const changes = added.slice(at, at + NEW_ROWS_A_COMMIT);
    await saveCommit({ tx, farmId, version: ++version }, { changes, history: [] });
  }
  await tx.updateTable('farms').set({ version }).where('id', '=', farmId).execute();
}

/** Makes the record tables anew, and takes each farm's rows through the ledger's upgrade steps into them. */
export async function upgradeRecords(tx: Sql, dialect: Database['dialect'], format: number): Promise<void> {
  // A table comes after those that it points into, so it goes before them.
  const oldTables = Object.keys(columnsInFormat(format)).reverse();
  for (const table of oldTables) {
    await sql`create table ${setAside(table)} as select * from ${sql.table(table)}`.execute(tx);
    await sql`create index ${sql.id(`old_${table}_byFarm`)} on ${setAside(table)} ("farmId")`.execute(tx);
    await sql`drop table ${sql.table(table)}`.execute(tx);
  }
  await createRecordTables(tx, dialect, FORMAT);
  for (const farm of await tx.selectFrom('farms').select(['id', 'version']).execute()) {
    await upgradeFarm(tx, farm, format);
  }
  for (const table of oldTables) await sql`drop table ${setAside(table)}`.execute(tx);
  // PostgreSQL plans badly on tables that it has no figures for.
  if (dialect === 'postgres')
    await sql`analyze ${sql.join(TABLE_NAMES.map((name) => sql.table(name)))}`.execute(tx);
}
