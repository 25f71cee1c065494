/** A column's values in row order, or its distinct values with each row's pick. No picks means that all rows share one value. */
export type Column = unknown[] | { values: unknown[]; picks?: number[] };

/** Rows turned on their side. Names are said once, and like values sit together, which compresses well and parses fast. */
export interface Columns {
  count: number;
  columns: Record<string, Column>;
}

export function packColumn(cells: unknown[]): Column {
  const places = new Map<unknown, number>();
  const picks: number[] = [];
  for (const cell of cells) {
    let place = places.get(cell);
    if (place === undefined) places.set(cell, (place = places.size));
    if (places.size > cells.length / 2) return cells;
    picks.push(place);
  }
  const values = [...places.keys()];
  return values.length === 1 ? { values } : { values, picks };
}

/** Rows of one table, which all have the same fields. */
export function packRows(rows: readonly object[]): Columns {
  const columns: Record<string, Column> = {};
  for (const name of Object.keys(rows[0] ?? {})) {
    columns[name] = packColumn(rows.map((row) => (row as Record<string, unknown>)[name]));
  }
  return { count: rows.length, columns };
}

export function unpackRows<Row>({ count, columns }: Columns): Row[] {
  // Copying one template gives every row the same shape, which engines store most compactly.
  const template = Object.fromEntries(
    Object.entries(columns).map(([name, column]) => [name, Array.isArray(column) ? null : column.values[0]]),
  );
  const rows = Array.from({ length: count }, () => ({ ...template }));
  for (const [name, column] of Object.entries(columns)) {
    if (Array.isArray(column)) rows.forEach((row, at) => (row[name] = column[at]));
    else column.picks?.forEach((pick, at) => (rows[at]![name] = column.values[pick]));
  }
  return rows as Row[];
}
