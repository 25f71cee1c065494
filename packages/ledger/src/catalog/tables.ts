import { bases, bins, movements } from '../bins/records';
import { books, lateChanges } from '../books/records';
import { contracts } from '../contracts/records';
import { deliveries, holdings } from '../deliveries/records';
import type { Position } from '../kernel/farm-reader';
import { MemoryTables } from '../kernel/memory-tables';
import { positionIn } from '../kernel/position';
import type { Index } from '../kernel/table';
import { indexIn, type IndexName, type Row, type TableName } from '../kernel/tables';
import { imports } from '../imports/records';
import { lessons } from '../lessons/records';
import { buyers, crops, fields, owners } from '../lists/records';
import { checks, lots, payments, sales } from '../money/records';
import { plantings } from '../plantings/records';
import { members } from '../team/records';
import { terms } from '../terms/records';
import { tickets } from '../tickets/records';
import { type Column, describeColumn } from '../values/column';

export const TABLES = {
  members,
  buyers,
  crops,
  fields,
  owners,
  plantings,
  bins,
  movements,
  bases,
  contracts,
  tickets,
  deliveries,
  holdings,
  lots,
  sales,
  checks,
  payments,
  lessons,
  terms,
  books,
  lateChanges,
  imports,
};

type FarmTables = typeof TABLES;

declare module '../kernel/tables' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged into.
  interface Tables extends FarmTables {}
}

/** A farm's rows in memory: the device's copy, and the test stand-in. */
export class MemoryFarm extends MemoryTables {
  constructor() {
    super(TABLES);
  }
}

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function indexesOf(table: TableName): Record<string, Index> {
  return TABLES[table].indexes;
}

export function indexOf(table: TableName, name: string): Index {
  return indexIn(TABLES, table, name);
}

/** What to pass as `after` to get the rows that follow this one. */
export function positionOf<T extends TableName>(table: T, index: IndexName<T>, row: Row<T>): Position {
  return positionIn(indexOf(table, index), row);
}

export function columnsOf(table: TableName): Column[] {
  return Object.entries(TABLES[table].schema.shape).map(([name, field]) => describeColumn(name, field));
}
