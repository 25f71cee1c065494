import type { z } from 'zod';
import { column } from '../values/column';

/** Who entered a record, and its place in the farm's order of entry. */
export const entered = { createdBy: column.text, entry: column.whole, updatedAt: column.moment };

/** Rows that agree on every `by` field, in `order` and then by id. Order fields are never null. */
export interface Index<Field extends string = string> {
  by: readonly Field[];
  order: readonly Field[];
}

type FieldOf<Schema extends z.ZodObject> = keyof z.output<Schema> & string;

export interface Table<Schema extends z.ZodObject = z.ZodObject, IndexName extends string = string> {
  schema: Schema;
  indexes: Record<IndexName, Index<FieldOf<Schema>>>;
  /** The allow-list for members without finance: every field, the named ones (the rest read null), or no row. */
  open: 'all' | 'nothing' | readonly FieldOf<Schema>[];
  /** The same, for the items of an open field that holds a list. */
  openInLists?: { [Field in FieldOf<Schema>]?: readonly string[] };
  /** Worked out from other rows or their photos. Nobody types it, and it has no history. */
  derived?: true;
}

export function defineTable<Schema extends z.ZodObject, IndexName extends string>(
  table: Table<Schema, IndexName>,
): Table<Schema, IndexName> {
  return table;
}
