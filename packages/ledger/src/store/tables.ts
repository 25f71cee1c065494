import type { z } from 'zod';
import { bins, movements } from '../bins/records';
import { contracts } from '../contracts/contract';
import { buyers, crops, fields } from '../lists/records';
import { payments, sales } from '../money/records';
import { members } from '../team/member';
import { deliveries, holdings, tickets } from '../tickets/records';
import { type Column, describeColumn, type Index } from './table';

export const TABLES = {
  members,
  buyers,
  crops,
  fields,
  bins,
  movements,
  contracts,
  tickets,
  deliveries,
  holdings,
  sales,
  payments,
};

export type TableName = keyof typeof TABLES;
export type Rows = { [T in TableName]: z.output<(typeof TABLES)[T]['schema']> };
export type Row<T extends TableName = TableName> = Rows[T];
export type IndexName<T extends TableName> = keyof (typeof TABLES)[T]['indexes'] & string;

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function indexesOf(table: TableName): Record<string, Index> {
  return TABLES[table].indexes;
}

export function indexOf(table: TableName, name: string): Index {
  const index = indexesOf(table)[name];
  if (!index) throw new Error(`${table} has no index ${name}`);
  return index;
}

export function columnsOf(table: TableName): Column[] {
  return Object.entries(TABLES[table].schema.shape).map(([name, field]) => describeColumn(name, field));
}
