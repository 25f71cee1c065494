import type { IndexName, Row, TableName, Tables } from './tables';

export type KeyValue = string | number | boolean | null;

/** A row's place in an index: the values of the index's order fields, then its id. */
export type Position = readonly (string | number)[];

export interface Selection<T extends TableName = TableName> {
  index: T extends TableName ? IndexName<T> : never;
  /** One value for each of the index's `by` fields. Null selects the rows where that field is null. */
  key?: readonly KeyValue[];
  /** Inclusive bounds on the first value of a row's position. Text compares by code unit. */
  from?: string | number;
  to?: string | number;
  reverse?: boolean;
  /** Only the rows that come after this position, in the direction of travel. */
  after?: Position;
}

export interface Query<T extends TableName = TableName> extends Selection<T> {
  limit?: number;
}

export type FigureField<T extends TableName> = {
  [F in keyof Row<T>]: Row<T>[F] extends number | null ? F : never;
}[keyof Row<T>] &
  string;

/** Everything that commands and reports know of a farm. Rows are shared and must not be changed in place. */
export interface FarmReader {
  readonly tables: Tables;
  get<T extends TableName>(table: T, id: string): Promise<Row<T> | undefined>;
  range<T extends TableName>(table: T, query: Query<T>): Promise<Row<T>[]>;
  sum<T extends TableName>(table: T, selection: Selection<T>, field: FigureField<T>): Promise<number>;
}

/** A row written, or deleted when `after` is undefined. */
export type Change<Name extends TableName = TableName> = {
  [T in Name]: { table: T; id: string; before: Row<T> | undefined; after: Row<T> | undefined };
}[Name];
