import { setImmediate as nextTurn } from 'node:timers/promises';
import type BetterSqlite from 'better-sqlite3';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';

const MAX_STATEMENTS = 500;

const LONGEST_STRETCH_MS = 20;

class Connection implements DatabaseConnection {
  private readonly statements = new Map<string, BetterSqlite.Statement>();
  /** When it was first used in this turn of the event loop. */
  private busySince: number | undefined;

  constructor(readonly file: BetterSqlite.Database) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    // A database in memory is a simulation's, which must run the same way each time.
    if (!this.file.memory && this.hasHeldThread()) await nextTurn();
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }

  streamQuery(): never {
    throw new Error('Read in pages instead of streaming.');
  }

  /** SQLite answers at once, so a long job that only awaits it would never let the server hear another request. */
  private hasHeldThread(): boolean {
    if (this.busySince !== undefined) return performance.now() - this.busySince > LONGEST_STRETCH_MS;
    this.busySince = performance.now();
    void nextTurn().then(() => (this.busySince = undefined));
    return false;
  }

  private prepare(sql: string): BetterSqlite.Statement {
    let statement = this.statements.get(sql);
    if (!statement) {
      if (this.statements.size >= MAX_STATEMENTS) this.statements.clear();
      statement = this.file.prepare(sql);
      this.statements.set(sql, statement);
    }
    return statement;
  }
}

export interface SqlitePool {
  size: number;
  open(): BetterSqlite.Database;
  /** The statement that starts a transaction. */
  begin: string;
}

/**
 * Kysely's own SQLite driver has one connection and prepares every statement anew.
 * This one lends several, first come first served, and keeps their statements.
 */
export class SqliteDriver implements Driver {
  private readonly opened: Connection[] = [];
  private readonly idle: Connection[] = [];
  private readonly waiting: ((connection: Connection) => void)[] = [];

  constructor(private readonly pool: SqlitePool) {}

  async init(): Promise<void> {}

  async acquireConnection(): Promise<Connection> {
    if (this.idle.length === 0 && this.opened.length < this.pool.size) {
      const connection = new Connection(this.pool.open());
      this.opened.push(connection);
      return connection;
    }
    return this.idle.pop() ?? new Promise((resolve) => this.waiting.push(resolve));
  }

  async releaseConnection(connection: Connection): Promise<void> {
    const next = this.waiting.shift();
    if (next) next(connection);
    else this.idle.push(connection);
  }

  async beginTransaction(connection: Connection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(this.pool.begin));
  }

  async commitTransaction(connection: Connection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(connection: Connection): Promise<void> {
    // On a full disk SQLite has rolled back already, and a second try would hide that error.
    if (connection.file.inTransaction) await connection.executeQuery(CompiledQuery.raw('rollback'));
  }

  async destroy(): Promise<void> {
    for (const connection of this.opened) connection.file.close();
  }
}
