import type { KeyValue, Position } from './farm-reader';
import type { Index } from './table';

export interface Identified {
  id: string;
}

export function valueAt<Value extends KeyValue>(row: Identified, field: string): Value {
  return (row as unknown as Record<string, Value>)[field] as Value;
}

export function positionIn(index: Index, row: Identified): Position {
  return [...index.order.map((field) => valueAt<string | number>(row, field)), row.id];
}

function compare(a: string | number, b: string | number): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Compares as far as `position` goes, so a bound on the first field alone is a position too. */
export function compareToPosition(index: Index, row: Identified, position: Position): number {
  for (let at = 0; at < position.length; at++) {
    const order = compare(valueAt(row, index.order[at] ?? 'id'), position[at] as string | number);
    if (order !== 0) return order;
  }
  return 0;
}

/** Sorting a large table is a phone's longest pause, and without a JIT each call or iterator here would add to it. */
export function compareRows({ order }: Index, a: Identified, b: Identified): number {
  for (let at = 0; at < order.length; at++) {
    const field = order[at] as keyof Identified;
    if (a[field] !== b[field]) return a[field] < b[field] ? -1 : 1;
  }
  return compare(a.id, b.id);
}
