import { sql } from 'kysely';
import { runCompiled } from './compiled';
import type { Sql } from './database';
import type { Schema, SqlValue } from './schema';

// A few fixed sizes, so that each statement is built and prepared only once.
const BATCH_SIZES = [64, 16, 4, 1];

export interface Insert {
  table: keyof Schema;
  columns: readonly string[];
  /** Given a table's key, a row that is already there is overwritten. */
  replaceOn?: readonly string[];
}

/** Inserts many rows in few statements. Each row holds its values in the order of `columns`. */
export async function insertRows(
  tx: Sql,
  { table, columns, replaceOn }: Insert,
  rows: SqlValue[][],
): Promise<void> {
  const list = (names: readonly string[]): unknown => sql.join(names.map((name) => sql.ref(name)));
  let done = 0;
  for (const size of BATCH_SIZES) {
    for (; rows.length - done >= size; done += size) {
      const batch = rows.slice(done, done + size);
      const shape = `insert ${table} ${columns.join()} ${size} ${replaceOn?.join()}`;
      await runCompiled(tx, shape, ([] as SqlValue[]).concat(...batch), () => {
        const values = sql.join(batch.map((row) => sql`(${sql.join(row)})`));
        const updates = columns
          .filter((name) => !replaceOn?.includes(name))
          .map((name) => sql`${sql.ref(name)} = excluded.${sql.ref(name)}`);
        const rest = replaceOn
          ? sql`on conflict (${list(replaceOn)}) do update set ${sql.join(updates)}`
          : sql``;
        return sql`insert into ${sql.table(table)} (${list(columns)}) values ${values} ${rest}`;
      });
    }
  }
}
