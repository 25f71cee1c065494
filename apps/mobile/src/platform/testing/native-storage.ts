/** MMKV, expo-sqlite and the keychain, each outlasting a restart of the app and behaving as its source does. */
import Database from 'better-sqlite3';

const mmkv = (jest.requireActual('react-native-mmkv') as typeof import('react-native-mmkv')).createMMKV();
export const reactNativeMmkv = { createMMKV: () => mmkv };

/** Real SQLite. Each call is a trip to another thread, so other work may come between any two. */
export const sqlite = new Database(':memory:');
const execAsync = async (sql: string) => void sqlite.exec(sql);
export const journal = {
  execAsync,
  runAsync: async (sql: string, ...values: unknown[]) => sqlite.prepare(sql).run(...values),
  getAllAsync: async (sql: string) => sqlite.prepare(sql).all(),
  async withTransactionAsync(task: () => Promise<void>) {
    try {
      await execAsync('BEGIN');
      await task();
      await execAsync('COMMIT');
    } catch (error) {
      await execAsync('ROLLBACK');
      throw error;
    }
  },
};
export const expoSqlite = { openDatabaseAsync: async () => journal };

const WHEN_UNLOCKED = 5;
export const keychain = { isLocked: false, items: new Map<string, { value: string; accessible: number }>() };
export const expoSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  async getItemAsync(key: string) {
    const item = keychain.items.get(key);
    if (keychain.isLocked && item?.accessible === WHEN_UNLOCKED)
      throw new Error('User interaction is not allowed.');
    return item?.value ?? null;
  },
  // An item that exists has only its value replaced.
  async setItemAsync(key: string, value: string, { keychainAccessible = WHEN_UNLOCKED } = {}) {
    keychain.items.set(key, { value, accessible: keychain.items.get(key)?.accessible ?? keychainAccessible });
  },
  deleteItemAsync: async (key: string) => void keychain.items.delete(key),
};

/** What MMKV does when its checksum fails. */
export const wipeMmkv = () => mmkv.clearAll();

/** Removes the app, and puts it back. iOS leaves the keychain as it was. */
export function reinstall(): void {
  wipeMmkv();
  if (sqlite.prepare('SELECT name FROM sqlite_schema').get()) sqlite.exec('DELETE FROM kept');
}
