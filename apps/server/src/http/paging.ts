import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Page } from './answers';
import { invalidInput } from './errors';

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional().describe('The `next` of the page before'),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageRows).default(LIMITS.usualPageRows),
});

/** The position that a cursor holds, if it has the shape that this list gives out. */
export function readCursor<Position>(
  cursor: string | undefined,
  shape: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidInput([{ field: 'cursor', message: 'That is not a cursor of this list.' }]);
  }
}

/** `rows` holds one more than `limit` when there is another page. */
export function toPage<Item>(
  rows: Item[],
  limit: number,
  positionOf: (row: Item) => readonly unknown[],
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const next =
    last === undefined ? null : Buffer.from(JSON.stringify(positionOf(last))).toString('base64url');
  return { items: rows.slice(0, limit), next };
}
