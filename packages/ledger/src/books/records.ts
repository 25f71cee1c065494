import { z } from 'zod';
import { flaggable } from '../kernel/flag';
import { defineTable } from '../kernel/table';
import { column } from '../values/column';

/** The farm has one row, or none until its books are first closed. */
export const BOOKS_ID = 'books';

export const books = defineTable({
  schema: z.object({ id: column.text, closedThrough: column.day.nullable() }),
  indexes: { all: { by: [], order: [] } },
  open: 'all',
});

/** A record whose past was changed with no Owner's yes. Its flags say when, and by whom. */
const lateChangeSchema = z.object({
  id: column.text,
  recordTable: column.text,
  recordId: column.text,
  /** What the record is called, since it may be gone. */
  title: column.text,
  ...flaggable,
});

export type LateChange = z.output<typeof lateChangeSchema>;

export const lateChanges = defineTable({
  schema: lateChangeSchema,
  indexes: { byFlag: { by: ['flagged'], order: [] } },
  open: 'nothing',
  derived: true,
});
