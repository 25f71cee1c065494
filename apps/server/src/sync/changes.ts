import { project, type Column as Field, type Member, type Row, type TableName } from '@grain/ledger';
import { cellsOf, packColumn, shareTicketIds, type Changes, type Column, type Columns } from '@grain/sync';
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

/** The projection hands back the very value that it was given only where it hides nothing of the field. */
function seesWhole(member: Member, table: TableName, field: Field): boolean {
  const probe: unknown = [];
  return project(table, { [field.name]: probe } as Partial<Row>, member)?.[field.name as keyof Row] === probe;
}

/** Packs a column as this member may see it. Each distinct value is projected once. */
function projected(member: Member, table: TableName, field: Field, cells: unknown[]): Column {
  const name = field.name as keyof Row;
  const shown = mapColumn(packColumn(cells), (stored) => {
    const row = project(table, { [name]: fromSqlValue(field, stored) } as Partial<Row>, member);
    return toSqlValue(field, row?.[name] ?? null);
  });
  // Packed again, or the picks would tell which of the hidden prices are alike.
  return packColumn(cellsOf(shown, cells.length));
}

async function rowsIn(span: Span, table: TableName, member: Member): Promise<Columns> {
  const fields = COLUMNS[table];
  const stored = await readColumns(
    span,
    table,
    fields.map(({ name }) => name),
  );
  const columns = fields.map((field, at): [string, Column] => {
    const cells = stored[at] ?? [];
    const packed = seesWhole(member, table, field)
      ? packColumn(cells)
      : projected(member, table, field, cells);
    return [field.name, mapColumn(packed, (value) => fromSqlValue(field, value))];
  });
  return { count: stored[0]?.length ?? 0, columns: Object.fromEntries(columns) };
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
