import { z } from 'zod';
import { DECIMALS } from './exact';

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
  /** A percent finer than a scale reads, such as a shrink of 1.183. */
  rate: decimal(5),
  hundredths: decimal(2),
};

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
