import type { FarmReader, Query, Selection } from './farm-reader';
import { positionIn } from './position';
import { indexIn, type Row, type TableName } from './tables';

const FIRST_PAGE = 64;
export const LARGEST_PAGE = 4096;

export async function first<T extends TableName>(
  farm: FarmReader,
  table: T,
  selection: Selection<T>,
): Promise<Row<T> | undefined> {
  return (await farm.range(table, { limit: 1, ...selection }))[0];
}

/** The first `limit` rows that pass a test which no index answers, reading no more of the table than it must. */
export async function scan<T extends TableName>(
  farm: FarmReader,
  table: T,
  { limit = Infinity, ...selection }: Query<T>,
  passes: (row: Row<T>) => boolean,
): Promise<Row<T>[]> {
  const found: Row<T>[] = [];
  let { after } = selection;
  const firstPage = Math.min(Math.max(FIRST_PAGE, limit), LARGEST_PAGE);
  for (let size = limit === Infinity ? FIRST_PAGE : firstPage; ; size = Math.min(size * 4, LARGEST_PAGE)) {
    const rows = await farm.range(table, { ...selection, after, limit: size });
    for (const row of rows) if (passes(row) && found.push(row) >= limit) return found;
    const last = rows[size - 1];
    if (!last) return found;
    after = positionIn(indexIn(farm.tables, table, selection.index), last);
  }
}
