import { z } from 'zod';
import { privatelyFlaggable } from '../kernel/flag';
import { defineTable, entered } from '../kernel/table';
import { column } from '../values/column';

export const CONTRACT_TYPES = ['cash', 'forward', 'basis', 'hta'] as const;

const openFields = {
  id: column.text,
  contractNo: column.text,
  buyerId: column.text,
  crop: column.text,
  cropYear: column.whole,
  /** The seller. Null is the farm's own. */
  ownerId: column.text.nullable(),
  type: z.enum(CONTRACT_TYPES),
  bushels: column.bushels,
  startDate: column.day,
  endDate: column.day,
  /** Unknown for a contract entered after its window opened. */
  signedOn: column.day.nullable(),
  deliveredBu: column.bushels,
  status: z.enum(['open', 'filled', 'closed']),
  closedOn: column.day.nullable(),
  /** The contract that this one was split from, when part of it was priced. */
  parentId: column.text.nullable(),
  archived: column.yesNo,
  ...entered,
};

const contractSchema = z.object({
  ...openFields,
  pricePerBu: column.price.nullable(),
  futuresPrice: column.price.nullable(),
  basis: column.price.nullable(),
  feePerBu: column.price.nullable(),
  futuresMonth: column.text.nullable(),
  /** When a contract that began unpriced got its price. */
  pricedOn: column.day.nullable(),
  notes: column.text.nullable(),
  ...privatelyFlaggable,
});

export type Contract = z.output<typeof contractSchema>;

const order = ['endDate', 'entry'] as const;

export const contracts = defineTable({
  schema: contractSchema,
  indexes: {
    byEndDate: { by: [], order },
    byStatus: { by: ['status'], order },
    byBuyer: { by: ['buyerId'], order },
    byFlag: { by: ['flagged'], order: [] },
    byParent: { by: ['parentId'], order: [] },
  },
  open: z.object(openFields).keyof().options,
});
