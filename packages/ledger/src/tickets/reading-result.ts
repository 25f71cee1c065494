/**
 * A reading in the flat shape that programs see: from `TicketReader` and `grain-tickets read`, and into `ticket.read`.
 * A field that is printed but was not read has no value and a confidence of 0.
 */
import { z } from 'zod';
import { doubtsOf, HIGHLIGHT_BELOW } from './doubts';
import {
  type Box,
  boxIn,
  type FieldReading,
  mapFields,
  READ_FIELDS,
  type ReadField,
  type Reading,
  type ReadValue,
  valueIn,
  withoutImpossible,
} from './reading';
import { boxSchema } from './shapes';

/** The most that a doubted field's confidence can be. */
export const DOUBTED = 0.6;

/** Null means not printed or not readable: a blank is better than a guess. */
export type ReadValues = { [Field in ReadField]: ReadValue<Field> | null };

export interface ReadingResult extends ReadValues {
  /** From 0 to 1. It is below `HIGHLIGHT_BELOW` exactly where Review highlights the field. */
  confidence: Partial<Record<ReadField, number>>;
  /** Where each field is printed, on the cropped and upright photo. */
  boxes: Partial<Record<ReadField, Box>>;
  scaleBushels: number | null;
  /** The net bushels that the ticket prints, if it does. Otherwise `netBushels` is `scaleBushels`. */
  printedBushels: number | null;
}

export function resultOf(asRead: Reading, today?: string): ReadingResult {
  const reading = withoutImpossible(asRead);
  const { fields, scaleBushels } = reading;
  const doubts = doubtsOf(reading, today);
  const confidence: ReadingResult['confidence'] = {};
  const boxes: ReadingResult['boxes'] = {};
  for (const name of READ_FIELDS) {
    const field = fields[name];
    const box = boxIn(field);
    if (box) boxes[name] = box;
    if (field.state === 'read') {
      confidence[name] =
        doubts[name]?.reason === 'unlikely' ? Math.min(field.confidence, DOUBTED) : field.confidence;
    } else if (doubts[name]) confidence[name] = 0;
  }
  if (
    fields.netBushels.state === 'absent' &&
    scaleBushels !== null &&
    doubts.netBushels?.reason !== 'unread'
  ) {
    confidence.netBushels = workedOutConfidence(confidence);
  }

  const values = Object.fromEntries(READ_FIELDS.map((name) => [name, valueIn<unknown>(fields[name])]));
  const printedBushels = valueIn(fields.netBushels);
  const netBushels = printedBushels ?? scaleBushels;
  return { ...(values as ReadValues), netBushels, confidence, boxes, scaleBushels, printedBushels };
}

/** Scale bushels are as sure as what they are worked out from. */
function workedOutConfidence({ netLbs = 1, crop = 1 }: ReadingResult['confidence']): number {
  return Math.min(netLbs, crop);
}

const loose = z.union([z.string().max(500), z.number(), z.null()]).optional();
const looseValues = Object.fromEntries(READ_FIELDS.map((field) => [field, loose]));

/** Loose, so that a misread value is left blank and does not refuse the whole reading. */
export const resultSchema = z.object({
  ...(looseValues as Record<ReadField, typeof loose>),
  confidence: z.record(z.string().max(40), z.number().min(0).max(1).optional()).default({}),
  boxes: z.record(z.string().max(40), boxSchema.optional()).default({}),
  scaleBushels: z.number().nullish(),
  printedBushels: z.number().nullish(),
  warnings: z
    .array(z.looseObject({ printedNetLbs: z.number().optional(), unit: z.enum(['kg', 't']).optional() }))
    .max(10)
    .default([]),
});

export type GivenResult = z.output<typeof resultSchema>;

export function readingOf(result: Omit<GivenResult, 'warnings'>): Reading {
  const fields = mapFields((name): FieldReading<string | number> => {
    const [confidence = 1, box] = [result.confidence[name], result.boxes[name]];
    if (name === 'netBushels' && result.printedBushels === null) {
      // Any doubt beyond that of the weight and the crop is a sign of printed bushels that were missed.
      const isMissed =
        confidence === 0 || confidence < Math.min(HIGHLIGHT_BELOW, workedOutConfidence(result.confidence));
      return isMissed ? { state: 'unread', box } : { state: 'absent' };
    }
    const value = result[name] ?? null;
    if (value !== null) return { state: 'read', value, confidence, box };
    return confidence < HIGHLIGHT_BELOW ? { state: 'unread', box } : { state: 'absent' };
  });
  return withoutImpossible({ fields, scaleBushels: result.scaleBushels ?? null });
}
