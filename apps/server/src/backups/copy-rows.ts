import { sql } from 'kysely';
import type { Sql } from '../db/database';
import { insertRows } from '../db/insert-rows';
import type { Schema, SqlValue } from '../db/schema';

const PAGE_ROWS = 1024;

export interface TableShape {
  table: keyof Schema;
  columns: string[];
  key: string[];
}

/** Asks a SQLite database for its tables, so that no list of them can fall behind the migrations. */
export async function tablesOf(sqlite: Sql): Promise<TableShape[]> {
  const { rows } = await sql<{ table: keyof Schema; name: string; pk: number }>`
    select tables.name as "table", columns.name, columns.pk
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and tables.name not like 'sqlite%' and tables.name <> 'migrations'
    order by tables.name, columns.pk`.execute(sqlite);
  return [...new Set(rows.map(({ table }) => table))].map((table) => {
    const own = rows.filter((column) => column.table === table);
    return {
      table,
      columns: own.map(({ name }) => name),
      key: own.filter(({ pk }) => pk > 0).map(({ name }) => name),
    };
  });
}

/** Copies between two databases of one format, a page at a time. Foreign keys wait for the commit, so any order does. */
export async function copyRows(from: Sql, to: Sql, tables: TableShape[]): Promise<void> {
  for (const { table, columns, key } of tables) {
    const order = sql.join(key.map((name) => sql.ref(name)));
    let rest = sql``;
    for (;;) {
      const { rows } = await sql<Record<string, SqlValue>>`
        select * from ${sql.table(table)} ${rest} order by ${order} limit ${sql.lit(PAGE_ROWS)}`.execute(
        from,
      );
      await insertRows(
        to,
        { table, columns },
        rows.map((row) => columns.map((name) => row[name]!)),
      );
      const last = rows[PAGE_ROWS - 1];
      if (!last) break;
      rest = sql`where (${order}) > (${sql.join(key.map((name) => last[name]))})`;
    }
  }
}
