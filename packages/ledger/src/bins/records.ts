import { z } from 'zod';
import { flaggable } from '../kernel/flag';
import { defineTable, entered } from '../kernel/table';
import { column } from '../values/column';

const binSchema = z.object({
  id: column.text,
  name: column.text,
  capacityBu: column.bushels,
  crop: column.text.nullable(),
  currentBu: column.bushels,
  /** Set on a wet bin. A load put in it is booked to that bin instead. */
  driesIntoId: column.text.nullable(),
  /** A movement is held because the book figure has no room for it. */
  needsCount: column.yesNo,
  archived: column.yesNo,
  ...flaggable,
  ...entered,
});

export const MOVEMENT_TYPES = ['in', 'out', 'transfer', 'adjust'] as const;

const yearsGrainSchema = z.object({ cropYear: column.whole, bushels: column.bushels });

/** One bin's side of a move. A transfer is two: `transfer` out of the source, and `in` to the target. */
const movementSchema = z.object({
  id: column.text,
  binId: column.text,
  type: z.enum(MOVEMENT_TYPES),
  crop: column.text.nullable(),
  /** Positive, except for an Adjust that removes grain. */
  bushels: column.bushels,
  /** What the movement adds to its bin. The bin's balance is the sum of this over applied movements. */
  changeBu: column.bushels,
  status: z.enum(['applied', 'held', 'void']),
  /** A count is an Adjust that stores what was measured; its bushels are worked out. */
  isCount: column.yesNo,
  measuredBu: column.bushels.nullable(),
  toBinId: column.text.nullable(),
  fromBinId: column.text.nullable(),
  ticketId: column.text.nullable(),
  /** Shared by both legs of a transfer, and by all the movements of one ticket. */
  sourceId: column.text,
  fieldId: column.text.nullable(),
  cropYear: column.whole.nullable(),
  /** On a transfer's second leg: the harvests that it brought. */
  cropYears: z.array(yearsGrainSchema),
  grossLbs: column.pounds.nullable(),
  tareLbs: column.pounds.nullable(),
  /** Set on a weighed load, whose `bushels` are dry ones. */
  netLbs: column.pounds.nullable(),
  moisturePct: column.percent.nullable(),
  /** These two are kept with the load, so that changing a crop's figures later leaves it alone. */
  standardLbsPerBu: column.hundredths.nullable(),
  baseMoisturePct: column.percent.nullable(),
  truck: column.text.nullable(),
  /** The wet bin that the load passed through on its way here. */
  wetBinId: column.text.nullable(),
  /** The scanned ticket, from the farm's own scale, that its weights came from. */
  scaleTicketId: column.text.nullable(),
  date: column.day,
  note: column.text.nullable(),
  voidReason: column.text.nullable(),
  ...entered,
});

export type Bin = z.output<typeof binSchema>;
export type Movement = z.output<typeof movementSchema>;
export type YearsGrain = z.output<typeof yearsGrainSchema>;

export const bins = defineTable({
  schema: binSchema,
  indexes: { all: { by: [], order: ['entry'] } },
  open: 'all',
});

const order = ['date', 'entry'] as const;

export const movements = defineTable({
  schema: movementSchema,
  indexes: {
    byDate: { by: [], order },
    byBin: { by: ['binId'], order },
    byStatus: { by: ['binId', 'status'], order },
    byCount: { by: ['binId', 'status', 'isCount'], order },
    byTicket: { by: ['binId', 'status', 'ticketId'], order },
    byYear: { by: ['binId', 'status', 'cropYear'], order },
    byPlanting: { by: ['fieldId', 'cropYear', 'crop'], order },
    bySource: { by: ['sourceId'], order: [] },
  },
  open: 'all',
});

/** The moisture that the farm dries a crop to, by the crop's id. Null or no row is the standard one. */
export const bases = defineTable({
  schema: z.object({ id: column.text, baseMoisturePct: column.percent.nullable() }),
  indexes: { all: { by: [], order: [] } },
  open: 'all',
});
