/** What a ticket's JSON columns hold. */
import { z } from 'zod';
import { PART_KINDS } from '../deliveries/records';
import { column } from '../values/column';

export const partSchema = z.object({
  id: column.text,
  kind: z.enum(PART_KINDS),
  /** Null on the last part, which is the remainder: so the parts always sum to the ticket. */
  bushels: column.bushels.nullable(),
  contractId: column.text.nullable(),
  /** In whose name it is. Null is the farm's own, or on a landlord's part one who was not named. */
  ownerId: column.text.nullable(),
  unitPrice: column.price.nullable(),
  /** Set when grain that sat at the elevator was sold later. */
  soldOn: column.day.nullable(),
  /** The sale of stored grain that took it. */
  lotId: column.text.nullable(),
  /** The day on which the buyer was asked to pay for a spot load. */
  payOn: column.day.nullable(),
});

/** Where some of a ticket's bushels went. */
export type Part = z.output<typeof partSchema>;

const fraction = z.number().min(-1).max(2);
/** A strip of the stored photo, in fractions of its width and height. */
export const boxSchema = z.object({ x: fraction, y: fraction, width: fraction, height: fraction });

export const aiFieldSchema = z.object({
  /** Null, on a Draft, for what is printed but was not read. */
  value: z.union([z.string(), z.number()]).nullable(),
  confidence: z.number(),
  box: boxSchema.optional(),
});

export type AiField = z.output<typeof aiFieldSchema>;

/** How a ticket's picture came to be another, and the original that it is now cut from. */
export const photoChangeSchema = z.object({
  id: column.text,
  originalId: column.text,
  how: z.enum(['retaken', 'cropped', 'restored']),
});
