import { z } from 'zod';
import { defineTable } from '../kernel/table';
import { column } from '../values/column';

export const PART_KINDS = ['contract', 'spot', 'storage', 'landlord'] as const;

/** One part of a reviewed ticket, as a row that totals can be summed from. */
const deliverySchema = z.object({
  id: column.text,
  ticketId: column.text,
  partId: column.text,
  kind: z.enum(PART_KINDS),
  /** What the bushels count toward: a sale's id, or a holding's. Null for a landlord's share. */
  destination: column.text.nullable(),
  buyerId: column.text,
  crop: column.text,
  cropYear: column.whole.nullable(),
  /** Null is the farm's own, or on a landlord's part one who was not named. */
  ownerId: column.text.nullable(),
  bushels: column.bushels,
  date: column.day,
  soldOn: column.day.nullable(),
  entry: column.whole,
});

export type Delivery = z.output<typeof deliverySchema>;

/** The day a load began to count toward its sale: later than its delivery if it sat at the elevator first. */
export function soldDay({ date, soldOn }: Pick<Delivery, 'date' | 'soldOn'>): string {
  return soldOn && soldOn > date ? soldOn : date;
}

export const deliveries = defineTable({
  schema: deliverySchema,
  indexes: {
    byDate: { by: [], order: ['date', 'entry'] },
    byDestination: { by: ['destination'], order: ['date', 'entry'] },
    byOwner: { by: ['ownerId'], order: ['date', 'entry'] },
  },
  open: 'all',
  derived: true,
});

/** Grain at one buyer's elevator that is not yet sold. */
const holdingSchema = z.object({
  id: column.text,
  buyerId: column.text,
  crop: column.text,
  bushels: column.bushels,
});

export type Holding = z.output<typeof holdingSchema>;

export const holdings = defineTable({
  schema: holdingSchema,
  indexes: { all: { by: [], order: [] } },
  open: 'all',
  derived: true,
});

export function holdingId({ buyerId, crop }: Pick<Holding, 'buyerId' | 'crop'>): string {
  return `stored:${buyerId}:${crop}`;
}
