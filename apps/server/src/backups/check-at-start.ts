// A server that has lost its database must not start as a new one, which the first stranger to sign up would own.
import { existsSync, statSync } from 'node:fs';
import BetterSqlite from 'better-sqlite3';
import { isDamage } from '../db/faults';
import { databaseName, sqlitePath } from '../db/open-database';
import { openStore } from '../files/open-store';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import type { Storage } from '../settings';
import { dailyBackupsIn, markOf } from './daily-backup';

const MOST_NAMED = 5;

/** A store that cannot be reached says nothing either way. */
async function backupsOf(storage: Storage): Promise<{ store: string; names: string[] }> {
  const store = await openStore(storage.backupStore);
  return { store: store.name, names: await dailyBackupsIn(store).catch(() => []) };
}

async function refusal(storage: Storage, fault: string): Promise<OperatorError> {
  const { store, names } = await backupsOf(storage);
  const ways = names.length
    ? `The newest daily backups in ${store}:\n  ${names.slice(-MOST_NAMED).join('\n  ')}\nRun: grain-tickets restore latest --replace`
    : `No daily backup was found in ${store}. If you have a file, run: grain-tickets restore FILE --replace`;
  return new OperatorError(
    `${fault}\n${ways}\nTo start a new server instead, give it another DATA_DIR and BACKUP_STORE.`,
  );
}

function damageIn(path: string): string | undefined {
  if (!existsSync(path)) return undefined;
  if (statSync(path).size === 0) return 'the file is empty';
  let file: BetterSqlite.Database | undefined;
  try {
    file = new BetterSqlite(path);
    const verdict = String(file.pragma('quick_check(1)', { simple: true }));
    return verdict === 'ok' ? undefined : verdict.replaceAll('\n', ' ');
  } catch (error) {
    // Opening it for good will explain any other failure.
    return isDamage(error) ? (error as Error).message : undefined;
  } finally {
    file?.close();
  }
}

/** Call it before the database is opened, which would turn an empty file into a new database. */
export async function refuseDamaged(storage: Storage): Promise<void> {
  const path = sqlitePath(storage.dataDir);
  const damage = !storage.databaseUrl && damageIn(path);
  if (damage) throw await refusal(storage, `The database ${path} is damaged: ${damage}.`);
}

export async function refuseEmptied({ settings, database }: Services): Promise<void> {
  if ((await markOf(database.read)) || (await backupsOf(settings)).names.length === 0) return;
  throw await refusal(
    settings,
    `There are backups of earlier records, but none is in ${databaseName(settings)}.`,
  );
}
