import type { KeyValueStore, PhotoFiles, SecretStore } from '@grain/sync';

import { transact } from './indexed-db';

const otherTabs = new BroadcastChannel('grain-tickets');

export const storage: KeyValueStore = {
  read: (keys) =>
    transact('values', 'readonly', (store) =>
      Promise.all(keys.map(async (key) => ((await store.get(key)) as string | undefined) ?? null)),
    ),
  keys: (prefix) =>
    transact('values', 'readonly', (store) =>
      store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
    ) as Promise<string[]>,
  async write(changes, guard) {
    const isWritten = await transact('values', 'readwrite', async (store) => {
      if (guard && ((await store.get(guard.key)) ?? null) !== guard.value) return false;
      await Promise.all(
        changes.map(([key, value]) => (value === null ? store.delete(key) : store.put(value, key))),
      );
      return true;
    });
    if (isWritten) otherTabs.postMessage(changes.map(([key]) => key));
    return isWritten;
  },
  watch(listener) {
    const hear = (event: MessageEvent<string[]>): void => listener(event.data);
    otherTabs.addEventListener('message', hear);
    return () => otherTabs.removeEventListener('message', hear);
  },
};

interface Store<Value> {
  read(key: string): Promise<Value | null>;
  write(key: string, value: Value): Promise<void>;
  remove(key: string): Promise<void>;
}

function storeOf<Value>(name: 'files' | 'secrets'): Store<Value> {
  return {
    read: (key) => transact(name, 'readonly', async (store) => ((await store.get(key)) as Value) ?? null),
    write: (key, value) => transact(name, 'readwrite', async (store) => void (await store.put(value, key))),
    remove: (key) => transact(name, 'readwrite', (store) => store.delete(key)),
  };
}

export const files: PhotoFiles = storeOf('files');

/** Browsers have no keychain. The server's content security policy keeps other scripts off the page. */
export const secrets: SecretStore = storeOf('secrets');

/**
 * Answers whether the browser has promised not to clear the site, unsent tickets and all, when it is short of room.
 * One that refuses may agree later, once the app is installed or much used. Plain HTTP has no such call.
 */
export async function askToKeepStorage(): Promise<boolean> {
  return window.isSecureContext && navigator.storage.persist();
}
