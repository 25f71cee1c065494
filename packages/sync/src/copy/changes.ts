import type { MemoryFarm, Row, TableName } from '@grain/ledger';
import { type Columns, packAroundTickets, unpackRows } from './columns';

export interface TableChanges {
  rows?: Columns;
  deleted?: string[];
}

/** Rows written and deleted. It is both the body of a pulled page and a segment on the device's storage. */
export type Changes = Partial<Record<TableName, TableChanges>>;

const MANY_TICKETS = 100;
const NO_ROWS: Columns = { count: 0, columns: {} };

export function tablesOf(changes: Changes): [TableName, TableChanges][] {
  return Object.entries(changes) as [TableName, TableChanges][];
}

export function sizeOf(changes: Changes): number {
  return tablesOf(changes).reduce(
    (size, [, { rows, deleted }]) => size + (rows?.count ?? 0) + (deleted?.length ?? 0),
    0,
  );
}

/** Says each ticket's id once in a large page. It changes the page in place. */
export function shareTicketIds(changes: Changes): void {
  const ids = changes.tickets?.rows?.columns.id;
  if (!Array.isArray(ids) || ids.length < MANY_TICKETS) return;
  const places = new Map(ids.map((id, place) => [id, place]));
  for (const [, { rows: { columns } = NO_ROWS }] of tablesOf(changes)) {
    for (const [name, column] of Object.entries(columns)) {
      if (Array.isArray(column) && column !== ids) columns[name] = packAroundTickets(column, places);
    }
  }
}

export function rowsOf<T extends TableName>(changes: Changes, table: T): Row<T>[] {
  return unpackRows(
    changes[table]?.rows ?? NO_ROWS,
    changes.tickets?.rows?.columns.id as string[] | undefined,
  );
}

export function applyTable(farm: MemoryFarm, changes: Changes, table: TableName): void {
  for (const id of changes[table]?.deleted ?? []) farm.delete(table, id);
  farm.load(table, rowsOf(changes, table));
}

export function applyChanges(farm: MemoryFarm, changes: Changes): void {
  for (const [table] of tablesOf(changes)) applyTable(farm, changes, table);
}
