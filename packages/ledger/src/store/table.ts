import { z } from 'zod';
import { DECIMALS } from '../values/exact';

const scales = z.registry<{ decimals: number }>();

function decimal(decimals: number): z.ZodNumber {
  return z.number().register(scales, { decimals });
}

/** The kinds of value that a row holds. Storage learns a figure's scale from here. */
export const column = {
  text: z.string(),
  day: z.string(),
  moment: z.string(),
  yesNo: z.boolean(),
  whole: decimal(0),
  pounds: decimal(DECIMALS.pounds),
  bushels: decimal(DECIMALS.bushels),
  dollars: decimal(DECIMALS.dollars),
  percent: decimal(DECIMALS.percent),
  price: decimal(DECIMALS.price),
  hundredths: decimal(2),
};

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
  /** Worked out from other rows. No command writes it, and it has no history. */
  derived?: true;
}

export function defineTable<Schema extends z.ZodObject, IndexName extends string>(
  table: Table<Schema, IndexName>,
): Table<Schema, IndexName> {
  return table;
}

export type Column = { name: string; nullable: boolean } & (
  { kind: 'text' | 'boolean' | 'json' } | { kind: 'decimal'; decimals: number }
);

export function describeColumn(name: string, field: z.core.$ZodType): Column {
  const nullable = field instanceof z.ZodNullable;
  const value = nullable ? field.unwrap() : field;
  const scale = scales.get(value);
  if (scale) return { name, nullable, kind: 'decimal', decimals: scale.decimals };
  if (value instanceof z.ZodBoolean) return { name, nullable, kind: 'boolean' };
  const isText = value instanceof z.ZodString || value instanceof z.ZodEnum;
  return { name, nullable, kind: isText ? 'text' : 'json' };
}
