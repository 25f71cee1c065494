import { z } from 'zod';
import { defineTable, entered } from '../kernel/table';
import { column } from '../values/column';

export const stepSchema = z.object({
  table: z.string().max(40),
  id: z.string().max(300),
  /** The edit that would put a changed record back. Null for one that the import made. */
  was: z.record(z.string(), z.unknown()).nullable(),
  /** A digest of the record as the import left it, which tells whether anyone has changed it since. */
  mark: z.string().max(40),
});

/** What an import did to one record. */
export type ImportStep = z.output<typeof stepSchema>;

const openFields = {
  id: column.text,
  /** A long import is saved in parts, which share this. */
  importId: column.text,
  fileName: column.text.nullable(),
  kind: column.text,
  added: column.whole,
  updated: column.whole,
  ...entered,
};

const importPartSchema = z.object({ ...openFields, steps: z.array(stepSchema).nullable() });

export type ImportPart = z.output<typeof importPartSchema>;

export const imports = defineTable({
  schema: importPartSchema,
  indexes: { all: { by: [], order: ['entry'] }, byImport: { by: ['importId'], order: ['entry'] } },
  open: z.object(openFields).keyof().options,
});
