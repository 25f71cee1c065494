import type { z } from 'zod';
import type { Index } from './table';

/** The farm's tables by name. The catalog fills this in, so the kernel is fully typed and imports none of them. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

export type TableName = keyof Tables;
export type Rows = { [T in TableName]: z.output<Tables[T]['schema']> };
export type Row<T extends TableName = TableName> = Rows[T];
export type IndexName<T extends TableName> = keyof Tables[T]['indexes'] & string;

export function indexIn(tables: Tables, table: TableName, name: string): Index {
  const index = (tables[table].indexes as Record<string, Index>)[name];
  if (!index) throw new Error(`${table} has no index ${name}`);
  return index;
}
