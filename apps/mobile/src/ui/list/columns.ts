import type { ReactNode } from 'react';

export interface Column<Item> {
  /** Also names the column in a Sort. */
  title: string;
  cell: (item: Item) => ReactNode;
  /** Its share of the width; 1 by default. */
  flex?: number;
  /** Aligned right, with equal-width digits. */
  numeric?: boolean;
  /** Makes the column sortable by this value. */
  sortBy?: (item: Item) => string | number | null;
  /** Makes the column sortable where the list's owner does the sorting. */
  sortable?: boolean;
  total?: string;
}

export interface Sort {
  column: string;
  descending: boolean;
}

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Blanks go last, whichever way the sort runs. */
export function sorted<Item>(items: readonly Item[], columns: Column<Item>[], sort?: Sort): readonly Item[] {
  const valueOf = columns.find(({ title }) => title === sort?.column)?.sortBy;
  if (!valueOf) return items;
  const direction = sort?.descending ? -1 : 1;
  // Years of tickets have few buyers and days, and comparing words is slow, so each value is placed only once.
  const groups = new Map<ReturnType<typeof valueOf>, Item[]>();
  for (const item of items) {
    const value = valueOf(item);
    const group = groups.get(value);
    if (group) group.push(item);
    else groups.set(value, [item]);
  }
  const values = [...groups.keys()].sort((a, b) => {
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    return (
      direction * (typeof a === 'number' && typeof b === 'number' ? a - b : collator.compare(`${a}`, `${b}`))
    );
  });
  return values.flatMap((value) => groups.get(value) ?? []);
}
