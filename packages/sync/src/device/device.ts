/** One change to a key. `null` removes it. */
export type KeyChange = readonly [key: string, value: string | null];

/** Makes a write depend on what a key holds now, which keeps two browser tabs from undoing each other. */
export interface KeyGuard {
  key: string;
  /** `null` expects the key to be absent. */
  value: string | null;
}

/** Durable text by key: MMKV on phones, IndexedDB on the web. */
export interface KeyValueStore {
  /** The values of these keys, in the same order, with `null` for an absent one. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** Every key that starts with the prefix, in any order. */
  keys(prefix: string): Promise<string[]>;
  /**
   * Applies the changes in order, and resolves once they are stored. A crash may keep any first few of them.
   * When the guard does not hold, nothing is written and the answer is false. No other writer may come between the check and the changes.
   */
  write(changes: readonly KeyChange[], guard?: KeyGuard): Promise<boolean>;
  /** Calls back after another tab has written, with the keys that it changed. Phones have no other tab. */
  watch?(listener: (keys: readonly string[]) => void): () => void;
}

/** Photo bytes by relative path (`a/b/c.jpg`), somewhere that the system never clears. */
export interface PhotoFiles {
  read(path: string): Promise<Uint8Array | null>;
  /** Makes any folders that are missing. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is absent. */
  remove(path: string): Promise<void>;
}

/** The keychain. Keys hold only letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Clock {
  /** Milliseconds since 1970. It may be wrong: nothing is ordered by it. */
  now(): number;
  /** The local calendar day, as `YYYY-MM-DD`. */
  today(): string;
}

/** Everything that this package needs from a platform. */
export interface Device {
  storage: KeyValueStore;
  files: PhotoFiles;
  secrets: SecretStore;
  clock: Clock;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** A UUID. Version 7, which sorts by time, is quickest for the server to store. */
  newId(): string;
}
