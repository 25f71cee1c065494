/** A first look at every row, so that a file with a wrong column is refused before any of it is saved. */
import { formatNumber, plainNumber } from '@grain/ledger';
import { SheetError } from '../files/sheet';
import type { Pause } from '../pause';
import { type Fields, quoted, type Values } from '../reading/field';
import type { ImportKind } from './import-kind';
import { occurrenceIds } from './row-ids';

const MOST_NAMES = 500;
const MOST_REPEATS = 1000;

export interface Survey {
  /** Every row's id is known before any is matched, so that no row takes the record that is another's own. */
  ids: string[];
  /** The ticket numbers, made plain, that more than one row has. */
  repeatedNumbers: Set<string>;
}

export async function survey(
  kind: ImportKind,
  rowCount: number,
  valuesAt: (at: number) => Values<Fields>,
  pause: Pause,
): Promise<Survey> {
  const nextId = occurrenceIds();
  const ids: string[] = [];
  const names = Object.entries({ buyer: new Set(), crop: new Set(), field: new Set() });
  const numbers = new Map<string, number>();
  const repeatedNumbers = new Set<string>();

  for (let at = 0; at < rowCount; at++) {
    const values = valuesAt(at);
    ids.push(values.id ? String(values.id) : nextId(kind.table, ...kind.facts(values)));
    for (const [noun, seen] of names) {
      if (values[noun] && seen.add(values[noun]).size > MOST_NAMES)
        throw new SheetError(
          `This file names more than ${MOST_NAMES} ${noun}s. Check which column holds them.`,
        );
    }
    if (values.ticketNo) {
      const number = plainNumber(String(values.ticketNo));
      const count = (numbers.get(number) ?? 0) + 1;
      numbers.set(number, count);
      if (count > 1) repeatedNumbers.add(number);
      if (count > MOST_REPEATS) {
        throw new SheetError(
          `More than ${formatNumber(MOST_REPEATS)} rows have the ticket number ${quoted(values.ticketNo)}. Check which column holds it.`,
        );
      }
    }
    await pause();
  }
  return { ids, repeatedNumbers };
}
