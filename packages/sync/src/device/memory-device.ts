import type { KeyValueStore, PhotoFiles, SecretStore } from './device';

/** Storage that lasts as long as the map does. */
export function createMemoryStorage(values: Map<string, string> = new Map()): KeyValueStore {
  return {
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    async write(changes, guard) {
      if (guard && (values.get(guard.key) ?? null) !== guard.value) return false;
      for (const [key, value] of changes) {
        if (value === null) values.delete(key);
        else values.set(key, value);
      }
      return true;
    },
  };
}

/** Serves as `PhotoFiles` or as a `SecretStore`. */
function createMemoryMap<Value>(values: Map<string, Value>): {
  read(key: string): Promise<Value | null>;
  write(key: string, value: Value): Promise<void>;
  remove(key: string): Promise<void>;
} {
  return {
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

export function createMemoryFiles(files: Map<string, Uint8Array> = new Map()): PhotoFiles {
  return createMemoryMap(files);
}

export function createMemorySecrets(secrets: Map<string, string> = new Map()): SecretStore {
  return createMemoryMap(secrets);
}
