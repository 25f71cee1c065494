import { z } from 'zod';
import { column } from '../values/column';

const flagSchema = z.object({ code: column.text, message: column.text });

/** Something a person should look at. The record was saved regardless, because nobody was there to ask. */
export type Flag = z.output<typeof flagSchema>;

export const flaggable = { flags: z.array(flagSchema), flagged: column.yesNo };

interface Flagged {
  flags: Flag[];
  flagged: boolean;
}

export function setFlags<Row extends Flagged>(row: Row, flags: Flag[]): Row {
  return { ...row, flags, flagged: flags.length > 0 };
}

/** A newer flag replaces an older one of the same code. */
export function addFlags<Row extends Flagged>(row: Row, added: Flag[]): Row {
  if (added.length === 0) return row;
  const kept = row.flags.filter((flag) => !added.some(({ code }) => code === flag.code));
  return setFlags(row, [...kept, ...added.map(({ code, message }) => ({ code, message }))]);
}
