/**
 * A phone's values are in MMKV, which never syncs its file to the disk and empties it when its one checksum fails.
 * So each is first committed to SQLite, and MMKV is rebuilt from that. Only a farm's copy is not: the server has it.
 */
import { type KeyChange, type KeyValueStore, TaskQueue } from '@grain/sync';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createMMKV } from 'react-native-mmkv';

const COPY_KEY = /\/people\/[^/]+\/[^/]+\/copy\//;
/** In MMKV alone, where its absence tells of a wipe. */
const INTACT = '#intact';

function isDurable(key: string): boolean {
  return key !== INTACT && !COPY_KEY.test(key);
}

async function openJournal(): Promise<SQLiteDatabase> {
  const journal = await openDatabaseAsync('grain-tickets.db');
  // Apple's fsync stops at the drive's cache. Secure deletion, since a dropped command may hold a price.
  await journal.execAsync(`
    PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA fullfsync = ON; PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS kept (key TEXT PRIMARY KEY, value TEXT NOT NULL)`);
  return journal;
}

async function commit(journal: SQLiteDatabase, changes: readonly KeyChange[]): Promise<void> {
  if (changes.length === 0) return;
  await journal.withTransactionAsync(async () => {
    for (const [key, value] of changes) {
      if (value === null) await journal.runAsync('DELETE FROM kept WHERE key = ?', key);
      else await journal.runAsync('INSERT OR REPLACE INTO kept VALUES (?, ?)', key, value);
    }
  });
}

export function createPhoneStorage(): KeyValueStore {
  const mmkv = createMMKV({ id: 'grain-tickets' });
  const queue = new TaskQueue();
  const valueOf = (key: string): string | null => mmkv.getString(key) ?? null;
  /** Set while MMKV is known to agree with it. */
  let opened: SQLiteDatabase | undefined;

  function apply(changes: readonly KeyChange[]): void {
    for (const [key, value] of changes) {
      if (value === null) mmkv.remove(key);
      else if (value !== valueOf(key)) mmkv.set(key, value);
    }
  }

  async function rebuild(journal: SQLiteDatabase): Promise<void> {
    const rows = await journal.getAllAsync<{ key: string; value: string }>('SELECT key, value FROM kept');
    const held = mmkv.getAllKeys().filter(isDurable);
    // Storage in use always holds its format. So an empty journal is a new one, beside what format 1 left in MMKV.
    if (rows.length === 0)
      return commit(
        journal,
        held.map((key) => [key, valueOf(key)]),
      );
    const kept = new Map(rows.map(({ key, value }) => [key, value]));
    apply([...held.filter((key) => !kept.has(key)).map((key): KeyChange => [key, null]), ...kept]);
  }

  /** A read waits its turn too, so that none sees a half-rebuilt MMKV. */
  function inTurn<Result>(task: (journal: SQLiteDatabase) => Result | Promise<Result>): Promise<Result> {
    return queue.run(async () => {
      if (!opened || !mmkv.contains(INTACT)) {
        const journal = opened ?? (await openJournal());
        await rebuild(journal);
        mmkv.set(INTACT, true);
        opened = journal;
      }
      return task(opened);
    });
  }

  return {
    read: (keys) => inTurn(() => keys.map(valueOf)),
    keys: (prefix) =>
      inTurn(() => mmkv.getAllKeys().filter((key) => key.startsWith(prefix) && key !== INTACT)),
    write: (changes, guard) =>
      inTurn(async (journal) => {
        if (guard && valueOf(guard.key) !== guard.value) return false;
        await commit(
          journal,
          changes.filter(([key]) => isDurable(key)),
        );
        apply(changes);
        return true;
      }),
  };
}
