import type { FarmReader, Query, Selection } from './farm-reader';
import { positionIn } from './position';
import { indexIn, type Row, type TableName } from './tables';

const FIRST_PAGE = 64;
/** A server reads a page without a pause, and other farms wait for it. */
export const LARGEST_PAGE = 1024;

export async function first<T extends TableName>(
  farm: FarmReader,
  table: T,
  selection: Selection<T>,
): Promise<Row<T> | undefined> {
  return (await farm.range(table, { limit: 1, ...selection }))[0];
}

/** Hands a selection to `take` in pages that grow, until it answers false. One that stops early has loaded little. */
export async function eachPage<T extends TableName>(
  farm: FarmReader,
  table: T,
  { limit: firstPage = FIRST_PAGE, ...selection }: Query<T>,
  take: (rows: Row<T>[]) => boolean | Promise<void>,
): Promise<void> {
  let { after } = selection;
  for (let size = firstPage; ; size = Math.min(size * 4, LARGEST_PAGE)) {
    const rows = await farm.range(table, { ...selection, after, limit: size });
    const last = rows[size - 1];
    if ((await take(rows)) === false || !last) return;
    after = positionIn(indexIn(farm.tables, table, selection.index), last);
  }
}

/** The first `limit` rows that pass a test which no index answers, reading no more of the table than it must. */
export async function scan<T extends TableName>(
  farm: FarmReader,
  table: T,
  { limit = Infinity, ...selection }: Query<T>,
  passes: (row: Row<T>) => boolean,
): Promise<Row<T>[]> {
  const found: Row<T>[] = [];
  const firstPage = limit === Infinity ? FIRST_PAGE : Math.min(Math.max(FIRST_PAGE, limit), LARGEST_PAGE);
  await eachPage(farm, table, { ...selection, limit: firstPage }, (rows) =>
    rows.every((row) => !passes(row) || found.push(row) < limit),
  );
  return found;
}
