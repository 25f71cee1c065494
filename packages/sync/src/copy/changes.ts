import type { MemoryFarm, Row, TableName } from '@grain/ledger';
import { type Columns, unpackRows } from './columns';

export interface TableChanges {
  rows?: Columns;
  deleted?: string[];
}

/** Rows written and deleted. It is both the body of a pulled page and a segment on the device's storage. */
export type Changes = Partial<Record<TableName, TableChanges>>;

/** Past this many rows, building a table's indexes again beats keeping them in order. */
const MANY_ROWS = 2_000;

export function tablesOf(changes: Changes): [TableName, TableChanges][] {
  return Object.entries(changes) as [TableName, TableChanges][];
}

export function sizeOf(changes: Changes): number {
  return tablesOf(changes).reduce(
    (size, [, { rows, deleted }]) => size + (rows?.count ?? 0) + (deleted?.length ?? 0),
    0,
  );
}

export function applyChanges(farm: MemoryFarm, changes: Changes): void {
  for (const [table, { rows, deleted = [] }] of tablesOf(changes)) {
    for (const id of deleted) farm.delete(table, id);
    const written = rows ? unpackRows<Row>(rows) : [];
    if (written.length > MANY_ROWS) farm.load(table, written);
    else for (const row of written) farm.put(table, row);
  }
}
