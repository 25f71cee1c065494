import type { KeyValueStore, PhotoFiles, SecretStore } from '@grain/sync';
import { openDB } from 'idb';

const STORES = ['values', 'files', 'secrets'] as const;
// "Saved" must mean on the disk, not in a buffer that a flat battery empties.
const DURABLE = { durability: 'strict' } as const;

const database = openDB('grain-tickets', 1, {
  upgrade: (created) => STORES.forEach((name) => created.createObjectStore(name)),
});
const otherTabs = new BroadcastChannel('grain-tickets');

export const storage: KeyValueStore = {
  async read(keys) {
    const { store } = (await database).transaction('values');
    return Promise.all(keys.map(async (key) => ((await store.get(key)) as string | undefined) ?? null));
  },
  async keys(prefix) {
    return (await (
      await database
    ).getAllKeys('values', IDBKeyRange.bound(prefix, `${prefix}\uffff`))) as string[];
  },
  async write(changes, guard) {
    const { store, done } = (await database).transaction('values', 'readwrite', DURABLE);
    if (guard && ((await store.get(guard.key)) ?? null) !== guard.value) return false;
    await Promise.all([
      ...changes.map(([key, value]) => (value === null ? store.delete(key) : store.put(value, key))),
      done,
    ]);
    otherTabs.postMessage(changes.map(([key]) => key));
    return true;
  },
  watch(listener) {
    const hear = (event: MessageEvent<string[]>): void => listener(event.data);
    otherTabs.addEventListener('message', hear);
    return () => otherTabs.removeEventListener('message', hear);
  },
};

async function put(name: 'files' | 'secrets', key: string, value: Uint8Array | string): Promise<void> {
  const { store, done } = (await database).transaction(name, 'readwrite', DURABLE);
  await Promise.all([store.put(value, key), done]);
}

export const files: PhotoFiles = {
  read: async (path) => ((await (await database).get('files', path)) as Uint8Array | undefined) ?? null,
  write: (path, bytes) => put('files', path, bytes),
  remove: async (path) => (await database).delete('files', path),
};

/** Browsers have no keychain. The server's content security policy keeps other scripts off the page. */
export const secrets: SecretStore = {
  read: async (key) => ((await (await database).get('secrets', key)) as string | undefined) ?? null,
  write: (key, value) => put('secrets', key, value),
  remove: async (key) => (await database).delete('secrets', key),
};

/** Without this, a browser short of room may clear the site, unsent tickets and all. Plain HTTP has no such call. */
export function askToKeepStorage(): void {
  if (window.isSecureContext) void navigator.storage.persist();
}
