import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { OperatorError } from '../operator-error';
import { makeDataDir } from './open-database';

/**
 * Two servers on one SQLite file would not hear of each other's commits. The lock is SQLite's own, on an empty file,
 * because the system frees that however its process ends. Answers a way to let go.
 */
export function claimFolder(dataDir: string): () => void {
  makeDataDir(dataDir);
  const lock = new BetterSqlite(join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof BetterSqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new OperatorError(`Another server is using ${dataDir}. Stop it, or use PostgreSQL to run several.`);
  }
  return () => void lock.close();
}
