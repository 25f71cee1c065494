export type Value = string | number | null | undefined;

export type ColumnKind = 'text' | 'day' | 'number' | 'pounds' | 'bushels' | 'dollars' | 'price';

export interface ExportColumn<Item> {
  title: string;
  /** Text, if none is given. A day's value is `YYYY-MM-DD`. */
  kind?: ColumnKind;
  value: (item: Item) => Value;
}

/** All at once, or a page at a time. */
export type Items<Item> = readonly Item[] | AsyncIterable<readonly Item[]>;

export interface ExportList<Item> {
  /** Names the workbook's tab. */
  name: string;
  columns: readonly ExportColumn<Item>[];
  items: Items<Item>;
}

const BATCH_ROWS = 250;

/** In batches that are quick to write, even on a phone. None is empty. */
export async function* inBatches<Item>(items: Items<Item>): AsyncGenerator<readonly Item[]> {
  for await (const page of 'length' in items ? [items] : items) {
    for (let at = 0; at < page.length; at += BATCH_ROWS) yield page.slice(at, at + BATCH_ROWS);
  }
}
