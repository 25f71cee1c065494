import { Socket } from 'node:net';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Sql } from './database';

const CLOSING_MS = 2000;

export interface TimeLimits {
  /** How long a write waits for a farm that another process has locked. */
  lockMs: number;
  /** How long a connection in use may say nothing, before either end takes it for cut. */
  silenceMs: number;
}

/** A server gives time limits. Migrations, backups and restores take as long as they need. */
export function openPostgres(url: string, limits?: TimeLimits): Database {
  const types = new pg.TypeOverrides();
  // Scaled amounts, versions and times all stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const sockets = new Set<Socket>();
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: 10,
    connectionTimeoutMillis: limits?.lockMs ?? 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    stream() {
      const socket = new Socket();
      sockets.add(socket.once('close', () => sockets.delete(socket)));
      return socket;
    },
  });

  // A lost connection fails its query and is replaced. Unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  if (limits) limitTime(pool, limits);

  const db: Sql = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    dialect: 'postgres',
    read: db,
    snapshot: (work) =>
      db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    // Each statement must see what the last holder of the farm's lock committed.
    write: (work) => db.transaction().setIsolationLevel('read committed').execute(work),
    async close() {
      // Over a silent link, no goodbye is ever answered.
      setTimeout(() => sockets.forEach((socket) => socket.destroy()), CLOSING_MS).unref();
      await db.destroy();
    },
  };
}

/** pg's own `query_timeout` leaves the connection waiting, so that the rollback and its next user would wait too. */
function limitTime(pool: pg.Pool, { lockMs, silenceMs }: TimeLimits): void {
  const socketOf = (client: pg.PoolClient): Socket => client.connection.stream as Socket;
  pool.options.onConnect = (client) =>
    client.query(`set lock_timeout = ${lockMs}; set idle_in_transaction_session_timeout = ${4 * silenceMs}`);
  pool
    .on('connect', (client) => socketOf(client).on('timeout', () => socketOf(client).destroy()))
    .on('acquire', (client) => socketOf(client).setTimeout(silenceMs))
    .on('release', (_error, client) => socketOf(client).setTimeout(0));
}
