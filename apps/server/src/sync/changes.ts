import { maySeeAll, project, type Member, type Row, type TableName } from '@grain/ledger';
import { packColumn, shareTicketIds, unpackRows, type Changes, type Column, type Columns } from '@grain/sync';
import { sql } from 'kysely';
import { COLUMNS, fromSqlValue, toSqlValue } from '../db/columns';
import { runCompiled } from '../db/compiled';
import type { Database, Sql } from '../db/database';

/** A farm's versions after `from`, up to and including `to`. */
export interface Span {
  tx: Sql;
  dialect: Database['dialect'];
  farmId: string;
  from: number;
  to: number;
}

const GATHER = { sqlite: 'json_group_array', postgres: 'json_agg' };

/** The database gathers each column into one JSON array, which is three times as fast as handing over rows. */
async function readColumns(
  { tx, dialect, farmId, from, to }: Span,
  table: TableName | 'tombstones',
  names: string[],
): Promise<unknown[][]> {
  const [gathered = {}] = await runCompiled(tx, `pull ${table}`, [farmId, from, to], () => {
    const gather = sql.raw(GATHER[dialect]);
    const columns = names.map((name) => sql`cast(${gather}(${sql.ref(name)}) as text) as ${sql.ref(name)}`);
    return sql<Record<string, string | null>>`select ${sql.join(columns)} from ${sql.table(table)}
      where "farmId" = ${farmId} and version > ${from} and version <= ${to}`;
  });
  return names.map((name) => JSON.parse(gathered[name] ?? '[]') as unknown[]);
}

function mapColumn(column: Column, change: (value: unknown) => unknown): Column {
  return Array.isArray(column) ? column.map(change) : { ...column, values: column.values.map(change) };
}

/** Packs a table's columns as SQL stores them. Each distinct value is decoded once. */
function packed(table: TableName, stored: unknown[][]): Columns {
  const columns = COLUMNS[table].map((field, at): [string, Column] => [
    field.name,
    mapColumn(packColumn(stored[at] ?? []), (value) => fromSqlValue(field, value)),
  ]);
  return { count: stored[0]?.length ?? 0, columns: Object.fromEntries(columns) };
}

async function rowsIn(span: Span, table: TableName, member: Member): Promise<Columns> {
  const names = COLUMNS[table].map(({ name }) => name);
  const whole = packed(table, await readColumns(span, table, names));
  if (maySeeAll(member, table)) return whole;
  const shown = unpackRows<Row>(whole).flatMap((row) => project(table, row, member) ?? []);
  // Packed afresh, or the picks would tell which of the hidden prices are alike.
  return packed(
    table,
    COLUMNS[table].map((field) => shown.map((row) => toSqlValue(field, row[field.name as keyof Row]))),
  );
}

/** The rows of these tables that were last written in the span, as the member may see them, and those deleted in it. */
export async function changesIn(span: Span, tables: TableName[], member: Member): Promise<Changes> {
  const wantsDeleted = span.from > 0 && tables.length > 0;
  const [deletedFrom = [], deletedIds = []] = wantsDeleted
    ? await readColumns(span, 'tombstones', ['table', 'id'])
    : [];
  const changes: Changes = {};
  for (const table of tables) {
    const rows = await rowsIn(span, table, member);
    const deleted = deletedIds.filter((_, at) => deletedFrom[at] === table) as string[];
    if (rows.count > 0) changes[table] = { rows };
    if (deleted.length > 0) changes[table] = { ...changes[table], deleted };
  }
  shareTicketIds(changes);
  return changes;
}
