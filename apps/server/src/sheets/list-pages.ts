import type { FarmReader, Row } from '@grain/ledger';
import type { ExportTable } from '@grain/sheets';
import { type List, LISTS } from '../records/lists';

/** Few enough that other requests wait only milliseconds, and that a page is garbage while it is still young. */
export const PAGE_ROWS = 250;

export type Filter = Parameters<List['page']>[1];

export function listOf(table: ExportTable): List {
  return LISTS[table] as List;
}

/** Every row that REST would list for the filter, oldest first: the order in which an import should meet them. */
export async function* pagesOf<T extends ExportTable>(
  farm: FarmReader,
  table: T,
  filter: Filter = {},
): AsyncGenerator<Row<T>[]> {
  let cursor: string | undefined;
  do {
    const page = await listOf(table).page(farm, filter, { cursor, limit: PAGE_ROWS, oldestFirst: true });
    yield page.items as Row<T>[];
    cursor = page.next ?? undefined;
  } while (cursor);
}
