import { z } from 'zod';

export const DONE = { ok: true } as const;
export const doneSchema = z.object({ ok: z.literal(true) });

export const farmParams = z.object({ farmId: z.string() });

export interface Page<Item> {
  items: Item[];
  /** The next page's `cursor`, or null on the last page. */
  next: string | null;
}

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
