import { z } from 'zod';
import { defineTable } from '../kernel/table';
import { READ_FIELDS } from '../tickets/reading';
import { column } from '../values/column';

export const FORM_LIMITS = { marks: 90, places: 48, letters: 40 };

/** Letters only. A form has no room for a figure, so it cannot show a price to a member without finance. */
const letters = z
  .string()
  .max(FORM_LIMITS.letters)
  .regex(/^[A-Z]*$/);
/** In thousandths of the page's width. */
const length = z.int().min(-1000).max(30_000);
const span = { left: length, right: length, y: length, height: length };

/** A line of print. It has `words` unless it is a figure, or could not be read. */
const markSchema = z.strictObject({ ...span, words: letters });

const placeSchema = z.strictObject({
  ...span,
  field: z.enum(READ_FIELDS),
  /** The reader had found the same value here by itself, and was sure of it. */
  isAgreed: z.boolean(),
  /** The words that say what it is. For the buyer, the letterhead. */
  label: markSchema.optional(),
  /** Below zero where the last digit is not printed, as with tonnes to two decimals. */
  decimals: z.int().min(-1).max(2).optional(),
  /** A zero here was read as an 8. */
  hasSlashedZero: z.boolean().optional(),
  /** A date's parts in their printed order, as date-fns names them. */
  datePattern: z
    .string()
    .regex(/^[Mdy/]{5,11}$/)
    .optional(),
});

/** Where one saved ticket's print lay, and which of it was each field. */
export const formSchema = z.strictObject({
  marks: z.array(markSchema).max(FORM_LIMITS.marks),
  places: z.array(placeSchema).max(FORM_LIMITS.places),
  /** Fields that it seems to print, and that have no place. */
  missed: z.array(z.enum(READ_FIELDS)).max(READ_FIELDS.length),
  isMetric: z.boolean(),
  /** It lists the crops for one to be ticked, and each of them has a place. */
  listsCrops: z.boolean(),
});

export type Form = z.output<typeof formSchema>;

const lessonSchema = z.object({
  /** Its ticket's. */
  id: column.text,
  form: formSchema,
  /** The ticket's figures that the form was learned from. Once they are corrected, the lesson no longer counts. */
  taughtBy: column.text,
  entry: column.whole,
});

export type Lesson = z.output<typeof lessonSchema>;

export const lessons = defineTable({
  schema: lessonSchema,
  indexes: { byEntry: { by: [], order: ['entry'] } },
  open: 'all',
  derived: true,
});
