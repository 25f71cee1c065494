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
  archived: column.yesNo,
  ...entered,
};

/** Some of a contract's bushels get their price, or move to another futures month. A blank half is the contract's. */
const pricingSchema = z.object({
  id: column.text,
  kind: z.enum(['price', 'roll']),
  date: column.day,
  bushels: column.bushels,
  /** The month that the bushels were on. */
  futuresMonth: column.text.nullable(),
  pricePerBu: column.price.nullable(),
  futuresPrice: column.price.nullable(),
  basis: column.price.nullable(),
  /** A pricing's takes the place of the contract's. A roll's adds to it. */
  feePerBu: column.price.nullable(),
  toMonth: column.text.nullable(),
  spread: column.price.nullable(),
  priceBy: column.day.nullable(),
  undone: column.yesNo,
});

export type Pricing = z.output<typeof pricingSchema>;

export const BLANK_PRICING: Omit<Pricing, 'id' | 'date' | 'bushels'> = {
  kind: 'price',
  futuresMonth: null,
  pricePerBu: null,
  futuresPrice: null,
  basis: null,
  feePerBu: null,
  toMonth: null,
  spread: null,
  priceBy: null,
  undone: false,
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
  /** As they were entered. Its own terms, above, hold for whatever bushels these leave. */
  pricings: z.array(pricingSchema).nullable(),
  /** The buyer's last day for pricing it. */
  priceBy: column.day.nullable(),
  payOn: column.day.nullable(),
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
  },
  open: z.object(openFields).keyof().options,
});
