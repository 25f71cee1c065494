import type { Kysely } from 'kysely';
import type { Schema } from './schema';

/** Where a query runs: a transaction, or `Database.read`. */
export type Sql = Kysely<Schema>;

/** Inside `snapshot` and `write`, use only the handle that is passed in. */
export interface Database {
  readonly dialect: 'sqlite' | 'postgres';
  /** For single statements that change nothing. */
  readonly read: Sql;
  /** Reads from one moment in time. It neither waits for writes nor holds them up. */
  snapshot<T>(work: (tx: Sql) => Promise<T>): Promise<T>;
  /** One transaction, on disk by the time it resolves. Throwing rolls it back. */
  write<T>(work: (tx: Sql) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}
