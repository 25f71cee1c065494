import { fromUnits, sumOf, toUnits } from '../values/exact';
import type { KeyValue, Position, Query, Selection } from './farm-reader';
import { compareRows, compareToPosition, type Identified, positionIn, valueAt } from './position';
import type { Index } from './table';

interface Group<R> {
  rows: R[];
  /** A group is sorted when it is first read, so that loading a farm sorts nothing. */
  sorted: boolean;
  /** Whole-group sums that were asked for, in exact units, kept true as rows come and go. */
  sums?: Map<string, number>;
}

type Bounds = Omit<Selection, 'index'>;

function groupKey(values: readonly KeyValue[]): KeyValue {
  if (values.length < 2) return values[0] ?? null;
  // No text holds a NUL, so this keeps a null apart from any text, the empty one included.
  let key = '';
  for (let at = 0; at < values.length; at++) key += values[at] === null ? '\0-' : `${values[at]}\0,`;
  return key;
}

/** One index of one table, in memory. */
export class MemoryIndex<R extends Identified> {
  private readonly groups = new Map<KeyValue, Group<R>>();

  constructor(
    private readonly index: Index,
    rows: Iterable<R>,
  ) {
    if (index.by.length === 0) this.groups.set(null, { rows: [...rows], sorted: false });
    else for (const row of rows) this.add(row);
  }

  add(row: R): void {
    const key = this.keyOf(row);
    const group = this.groups.get(key);
    if (!group) return void this.groups.set(key, { rows: [row], sorted: false });
    if (group.sorted) group.rows.splice(this.countBefore(group.rows, positionIn(this.index, row)), 0, row);
    else group.rows.push(row);
    if (group.sums) this.moveSums(group.sums, row, 1);
  }

  remove(row: R): void {
    const key = this.keyOf(row);
    const group = this.sortedGroup(key);
    group.rows.splice(this.countBefore(group.rows, positionIn(this.index, row)), 1);
    if (group.sums) this.moveSums(group.sums, row, -1);
    if (group.rows.length === 0) this.groups.delete(key);
  }

  range(query: Omit<Query, 'index'>): R[] {
    const { rows } = this.sortedGroup(groupKey(query.key ?? []));
    const [start, end] = this.span(rows, query);
    const count = Math.max(0, Math.min(end - start, query.limit ?? Infinity));
    return query.reverse ? rows.slice(end - count, end).reverse() : rows.slice(start, start + count);
  }

  count(bounds: Bounds): number {
    const [start, end] = this.span(this.sortedGroup(groupKey(bounds.key ?? [])).rows, bounds);
    return Math.max(0, end - start);
  }

  sum(bounds: Bounds, field: string): number {
    const figure = (row: R): number | null => valueAt<number | null>(row, field);
    const isBounded = bounds.from !== undefined || bounds.to !== undefined || bounds.after !== undefined;
    if (isBounded) return sumOf(this.range(bounds), figure);
    const group = this.groups.get(groupKey(bounds.key ?? []));
    if (!group) return 0;
    const units = group.sums?.get(field) ?? toUnits(sumOf(group.rows, figure));
    (group.sums ??= new Map()).set(field, units);
    return fromUnits(units);
  }

  private keyOf(row: R): KeyValue {
    const { by } = this.index;
    if (by.length === 1) return valueAt(row, by[0]!);
    const values: KeyValue[] = [];
    for (let at = 0; at < by.length; at++) values.push(valueAt(row, by[at]!));
    return groupKey(values);
  }

  private moveSums(sums: Map<string, number>, row: R, sign: 1 | -1): void {
    sums.forEach((units, field) => {
      sums.set(field, units + sign * toUnits(valueAt<number | null>(row, field) ?? 0));
    });
  }

  private sortedGroup(key: KeyValue): Group<R> {
    const group = this.groups.get(key) ?? { rows: [], sorted: true };
    if (!group.sorted) group.rows.sort((a, b) => compareRows(this.index, a, b));
    group.sorted = true;
    return group;
  }

  private span(rows: R[], { from, to, after, reverse }: Bounds): [start: number, end: number] {
    const start = from === undefined ? 0 : this.countBefore(rows, [from]);
    const end = to === undefined ? rows.length : this.countBefore(rows, [to], 'and at');
    if (!after) return [start, end];
    if (reverse) return [start, Math.min(end, this.countBefore(rows, after))];
    return [Math.max(start, this.countBefore(rows, after, 'and at')), end];
  }

  private countBefore(rows: R[], position: Position, andAt?: 'and at'): number {
    let low = 0;
    let high = rows.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const order = compareToPosition(this.index, rows[middle] as R, position);
      if (order < 0 || (andAt && order === 0)) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
