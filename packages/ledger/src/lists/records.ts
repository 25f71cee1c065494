import { z } from 'zod';
import { flaggable } from '../kernel/flag';
import { defineTable } from '../kernel/table';
import { column } from '../values/column';

const named = {
  id: column.text,
  name: column.text,
  nameKey: column.text,
  /** Set on a second spelling or a merged item. It names the item to use, which is never an alias itself. */
  aliasOf: column.text.nullable(),
  archived: column.yesNo,
  ...flaggable,
};

const indexes = {
  byName: { by: ['nameKey'], order: [] },
  byAlias: { by: ['aliasOf'], order: ['nameKey'] },
} as const;

const buyerSchema = z.object({ ...named, location: column.text.nullable() });

/** A crop other than corn, soybeans and wheat, which need no row. */
const otherCropSchema = z.object({ ...named, standardLbsPerBu: column.hundredths });

/** Its acres, landlord and share are what a new planting starts from. Each crop year keeps its own. */
const fieldSchema = z.object({
  ...named,
  acres: column.hundredths.nullable(),
  insuranceUnit: column.text.nullable(),
  landlord: column.text.nullable(),
  landlordSharePct: column.percent.nullable(),
});

/** Ours is the farmer or their LLC. A landlord or a son is not. */
const ownerSchema = z.object({ ...named, isOurs: column.yesNo });

export type Owner = z.output<typeof ownerSchema>;
export type Buyer = z.output<typeof buyerSchema>;
export type OtherCrop = z.output<typeof otherCropSchema>;
export type Field = z.output<typeof fieldSchema>;

export const buyers = defineTable({ schema: buyerSchema, indexes, open: 'all' });
export const crops = defineTable({ schema: otherCropSchema, indexes, open: 'all' });
export const fields = defineTable({ schema: fieldSchema, indexes, open: 'all' });
export const owners = defineTable({ schema: ownerSchema, indexes, open: 'all' });
