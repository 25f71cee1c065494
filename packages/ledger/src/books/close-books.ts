import { z } from 'zod';
import { defineCommand, fieldsOf, nothingElse, question, saveOf } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { futureDay } from '../kernel/future-day';
import { done, isRefused } from '../kernel/outcome';
import * as input from '../values/input';
import { BOOKS_ID } from './records';

export async function closedThroughOf(farm: FarmReader): Promise<string | null> {
  return (await farm.get('books', BOOKS_ID))?.closedThrough ?? null;
}

const booksFields = z.object({ closedThrough: input.day });

/** Closes the books through a day, or with null opens them all again. */
export const saveBooks = defineCommand({
  kind: 'edit',
  table: 'books',
  permission: 'owner',
  defersTotals: true,
  input: saveOf(booksFields),
  writes: fieldsOf(booksFields),
  refersTo: nothingElse,
  async run(work, { changes: { closedThrough } }) {
    if (closedThrough === undefined) return done(BOOKS_ID);
    const answer = question(work, futureDay(work, closedThrough));
    if (isRefused(answer)) return answer;
    await work.farm.put('books', { id: BOOKS_ID, closedThrough });
    return done(BOOKS_ID);
  },
});
