import { z } from 'zod';
import { flaggable } from '../kernel/flag';
import { defineTable } from '../kernel/table';
import { column } from '../values/column';

const shareSchema = z.object({ ownerId: column.text, pct: column.percent });

/** One owner's part of a planting's crop. What the shares leave is the farm's own. */
export type Share = z.output<typeof shareSchema>;

/** One crop on one field in one crop year. */
const plantingSchema = z.object({
  id: column.text,
  fieldId: column.text,
  cropYear: column.whole,
  crop: column.text,
  acres: column.hundredths.nullable(),
  /** Bushels an acre. */
  expectedYield: column.hundredths.nullable(),
  shares: z.array(shareSchema),
  harvested: column.yesNo,
  ...flaggable,
});

export type Planting = z.output<typeof plantingSchema>;
export type PlantingKey = Pick<Planting, 'fieldId' | 'cropYear' | 'crop'>;

export const plantings = defineTable({
  schema: plantingSchema,
  indexes: {
    byYear: { by: [], order: ['cropYear'] },
    byField: { by: ['fieldId'], order: ['cropYear'] },
  },
  open: 'all',
});

/** The id names what it is, so two people who each add a planting with no signal arrive at the same one. */
export function plantingId({ fieldId, cropYear, crop }: PlantingKey): string {
  return `${fieldId}:${cropYear}:${crop}`;
}
