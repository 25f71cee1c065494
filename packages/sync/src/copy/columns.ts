import { columnsOf, type TableName } from '@grain/ledger';

/** A column's values in row order, or its distinct values with each row's pick. No picks means that all rows share one value. */
export type Column = unknown[] | { values: unknown[]; picks?: number[] };

/**
 * Text made of a ticket's id with something before and after it, as the ids of its delivery and its draw on a bin are.
 * `steps` moves through the page's tickets from row to row. Where it is null, `before` is the whole value.
 */
export interface AroundTicket {
  before: Column;
  steps: (number | null)[];
  after: Column;
}

/** Rows turned on their side. Names are said once, and like values sit together, which compresses well and parses fast. */
export interface Columns {
  count: number;
  columns: Record<string, Column | AroundTicket>;
}

/** A column that starts with this many different values is taken for one of ids, and left as it is. */
const LONGEST_UNIQUE_RUN = 200;

export function packColumn(cells: unknown[]): Column {
  const places = new Map<unknown, number>();
  const picks: number[] = [];
  for (const cell of cells) {
    let place = places.get(cell);
    if (place === undefined) places.set(cell, (place = places.size));
    const isAllUnique = place === picks.length && place > LONGEST_UNIQUE_RUN;
    if (isAllUnique || places.size > cells.length / 2) return cells;
    picks.push(place);
  }
  const values = [...places.keys()];
  return values.length === 1 ? { values } : { values, picks };
}

export function cellsOf(column: Column, count: number): unknown[] {
  if (Array.isArray(column)) return column;
  const { values, picks } = column;
  const cells = new Array<unknown>(count).fill(values[0]);
  // Plain loops, here and in `unpackRows`: a phone would pay for a call at each of millions of cells.
  if (picks) for (let at = 0; at < count; at++) cells[at] = values[picks[at]!];
  return cells;
}

/** A random id is most of a page's bytes, and each ticket's comes eight times, too far apart for gzip to notice. */
export function packAroundTickets(
  cells: unknown[],
  ticketPlaces: ReadonlyMap<unknown, number>,
): Column | AroundTicket {
  const [before, after]: [unknown[], unknown[]] = [[], []];
  let last = 0;
  const steps = cells.map((cell) => {
    const found = typeof cell === 'string' ? /[\w-]{20,}/.exec(cell) : null;
    const place = found ? ticketPlaces.get(found[0]) : undefined;
    const hasTicket = found !== null && place !== undefined;
    before.push(hasTicket ? found.input.slice(0, found.index) : cell);
    after.push(hasTicket ? found.input.slice(found.index + found[0].length) : '');
    return hasTicket ? -last + (last = place) : null;
  });
  if (steps.every((step) => step === null)) return cells;
  return { before: packColumn(before), steps, after: packColumn(after) };
}

function cellsAround({ before, steps, after }: AroundTicket, ticketIds: readonly string[]): unknown[] {
  const [befores, afters] = [cellsOf(before, steps.length), cellsOf(after, steps.length)];
  let place = 0;
  return steps.map((step, at) =>
    step === null
      ? befores[at]
      : `${befores[at] as string}${ticketIds[(place += step)]}${afters[at] as string}`,
  );
}

export function packRows(table: TableName, rows: readonly object[]): Columns {
  const columns: Columns['columns'] = {};
  for (const { name } of columnsOf(table)) {
    columns[name] = packColumn(rows.map((row) => (row as Record<string, unknown>)[name]));
  }
  return { count: rows.length, columns };
}

export function unpackRows<Row>({ count, columns }: Columns, ticketIds: readonly string[] = []): Row[] {
  const shared: [string, unknown][] = [];
  const varying: [string, unknown[]][] = [];
  for (const [name, column] of Object.entries(columns)) {
    const isShared = !Array.isArray(column) && 'values' in column && !column.picks;
    shared.push([name, isShared ? column.values[0] : null]);
    if (!isShared)
      varying.push([name, 'steps' in column ? cellsAround(column, ticketIds) : cellsOf(column, count)]);
  }
  // Copying one template gives every row the same shape, which engines store most compactly.
  const template = Object.fromEntries(shared);
  const rows = Array.from({ length: count }, () => ({ ...template }));
  for (const [name, cells] of varying) for (let at = 0; at < count; at++) rows[at]![name] = cells[at];
  return rows as Row[];
}
