import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { column } from '../values/column';

const flagSchema = z.object({ code: column.text, message: column.text });

/** Something a person should look at. The record was saved regardless, because nobody was there to ask. */
export type Flag = z.output<typeof flagSchema>;

export const flaggable = { flags: z.array(flagSchema), flagged: column.yesNo };

/** For a record whose flags may tell a price. They read null without finance. */
export const privatelyFlaggable = {
  flags: flaggable.flags.nullable(),
  flagged: flaggable.flagged.nullable(),
};

export const UNFLAGGED = { flags: [] as Flag[], flagged: false };

/** Two people's work did not fit together, and the message names what lost. */
export const CONFLICT = 'conflict';

/** The record's history has any that are older. */
const MOST_FLAGS = 50;

export interface Flagged {
  flags: Flag[] | null;
  flagged: boolean | null;
}

export function setFlags<Row extends Flagged>(row: Row, flags: Flag[]): Row {
  return { ...row, flags, flagged: flags.length > 0 };
}

/** A newer flag replaces an older one of the same code. Conflicts add up, since each names a value of its own. */
export function addFlags<Row extends Flagged>(row: Row, added: Flag[]): Row {
  if (added.length === 0) return row;
  const isReplaced = (old: Flag): boolean =>
    added.some(({ code, message }) => code === old.code && (code !== CONFLICT || message === old.message));
  const kept = row.flags?.filter((flag) => !isReplaced(flag)) ?? [];
  return setFlags(
    row,
    [...kept, ...added.map(({ code, message }) => ({ code, message }))].slice(-MOST_FLAGS),
  );
}

/** The flags that were not yet on the record when a command's sender saw it. */
export function flagsUnseen({ flags }: Flagged, seen: { flags?: unknown } | undefined): Flag[] {
  const known: unknown[] = Array.isArray(seen?.flags) ? seen.flags : [];
  return seen && flags ? flags.filter((flag) => !known.some((other) => dequal(other, flag))) : [];
}

/** For a void or a correction, which answers every flag but a conflict that its sender never saw. */
export function answerFlags<Row extends Flagged>(row: Row, seen: { flags?: unknown } | undefined): Row {
  return setFlags(
    row,
    flagsUnseen(row, seen).filter(({ code }) => code === CONFLICT),
  );
}
