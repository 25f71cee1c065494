import { PostgresAdapter, sql, type RawBuilder } from 'kysely';
import type { Sql } from './database';

/** `column in (…)` with one parameter, the list as JSON text, so that one statement serves lists of any length. */
export function isAmong(tx: Sql, column: string, list: string): RawBuilder<boolean> {
  return tx.getExecutor().adapter instanceof PostgresAdapter
    ? sql`${sql.ref(column)} = any(array(select json_array_elements_text(${list})))`
    : sql`${sql.ref(column)} in (select value from json_each(${list}))`;
}
