import { z } from 'zod';
import { PART_KINDS } from '../deliveries/records';
import { flaggable } from '../kernel/flag';
import { defineTable, entered } from '../kernel/table';
import { column } from '../values/column';

const partSchema = z.object({
  id: column.text,
  kind: z.enum(PART_KINDS),
  /** Null on the last part, which is the remainder: so the parts always sum to the ticket. */
  bushels: column.bushels.nullable(),
  contractId: column.text.nullable(),
  unitPrice: column.price.nullable(),
  /** Set when grain that sat at the elevator was sold later. */
  soldOn: column.day.nullable(),
});

/** Where some of a ticket's bushels went. */
export type Part = z.output<typeof partSchema>;

const fraction = z.number().min(-1).max(2);
/** A strip of the stored photo, in fractions of its width and height. */
export const boxSchema = z.object({ x: fraction, y: fraction, width: fraction, height: fraction });

const aiFieldSchema = z.object({
  /** Null, on a Draft, for what is printed but was not read. */
  value: z.union([z.string(), z.number()]).nullable(),
  confidence: z.number(),
  isChecked: z.literal(true).optional(),
  box: boxSchema.optional(),
});

export type AiField = z.output<typeof aiFieldSchema>;

const openFields = {
  id: column.text,
  status: z.enum(['draft', 'reviewed', 'void']),
  ticketNo: column.text.nullable(),
  date: column.day.nullable(),
  buyerId: column.text.nullable(),
  crop: column.text.nullable(),
  cropYear: column.whole.nullable(),
  grossLbs: column.pounds.nullable(),
  tareLbs: column.pounds.nullable(),
  netLbs: column.pounds.nullable(),
  moisturePct: column.percent.nullable(),
  testWeight: column.hundredths.nullable(),
  dockagePct: column.percent.nullable(),
  foreignMaterialPct: column.percent.nullable(),
  /** Kept with the ticket, so that changing a crop's figure later leaves old loads alone. */
  standardLbsPerBu: column.hundredths.nullable(),
  scaleBushels: column.bushels.nullable(),
  netBushels: column.bushels.nullable(),
  /** Who put a printed figure in place of the scale bushels. */
  overriddenBy: z.enum(['reader', 'person']).nullable(),
  binId: column.text.nullable(),
  fieldId: column.text.nullable(),
  allocations: z.array(partSchema),
  /** The first contract among the allocations. */
  contractId: column.text.nullable(),
  /** Stands for loads delivered before the farm began keeping tickets here. */
  isOpeningBalance: column.yesNo,
  photoKey: column.text.nullable(),
  aiFields: z.record(z.string(), aiFieldSchema),
  note: column.text.nullable(),
  voidReason: column.text.nullable(),
  /** Tied to a payment. */
  locked: column.yesNo,
  numberKey: column.text,
  /** The date, or for a Draft without one a day that lists it on top. */
  sortDate: column.day,
  ...flaggable,
  ...entered,
};

const ticketSchema = z.object({
  ...openFields,
  /** The first spot price among the allocations. */
  unitPrice: column.price.nullable(),
  /** The sales whose payments lock it. */
  paidSaleIds: z.array(column.text).nullable(),
});

export type Ticket = z.output<typeof ticketSchema>;

const byDay = ['sortDate', 'entry'] as const;

export const tickets = defineTable({
  schema: ticketSchema,
  indexes: {
    byDate: { by: [], order: byDay },
    byStatus: { by: ['status'], order: byDay },
    byBuyer: { by: ['buyerId'], order: byDay },
    byCrop: { by: ['crop'], order: byDay },
    byBuyerAndCrop: { by: ['buyerId', 'crop'], order: byDay },
    byNumber: { by: [], order: ['numberKey'] },
    byFlag: { by: ['flagged'], order: [] },
  },
  open: z.object(openFields).keyof().options,
  openInLists: { allocations: ['id', 'kind', 'bushels', 'contractId', 'soldOn'] },
});
