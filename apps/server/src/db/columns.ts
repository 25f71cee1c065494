import { columnsOf, exact, TABLE_NAMES, type Column, type Row, type TableName } from '@grain/ledger';
import type { SqlValue } from './schema';

export const COLUMNS = Object.fromEntries(TABLE_NAMES.map((table) => [table, columnsOf(table)])) as Record<
  TableName,
  Column[]
>;

export function columnOf(table: TableName, name: string): Column {
  const column = COLUMNS[table].find((candidate) => candidate.name === name);
  if (!column) throw new Error(`${table} has no column ${name}`);
  return column;
}

export function toSqlValue(column: Column, value: unknown): SqlValue {
  if (value === null) return null;
  switch (column.kind) {
    case 'text':
      return value as string;
    case 'decimal':
      return exact.toUnits(value as number, column.decimals);
    case 'boolean':
      return value ? 1 : 0;
    case 'json':
      return JSON.stringify(value);
  }
}

export function fromSqlValue(column: Column, value: unknown): unknown {
  if (value === null) return null;
  switch (column.kind) {
    case 'text':
      return value;
    case 'decimal':
      return exact.fromUnits(value as number, column.decimals);
    case 'boolean':
      return value === 1;
    case 'json':
      return JSON.parse(value as string);
  }
}

/** A record's values, in the order of its table's `COLUMNS`. */
export function toSql(table: TableName, row: Row): SqlValue[] {
  return COLUMNS[table].map((column) => toSqlValue(column, row[column.name as keyof Row]));
}

export function fromSql<T extends TableName>(table: T, stored: Record<string, unknown>): Row<T> {
  const row: Record<string, unknown> = {};
  for (const column of COLUMNS[table]) row[column.name] = fromSqlValue(column, stored[column.name]);
  return row as Row<T>;
}
