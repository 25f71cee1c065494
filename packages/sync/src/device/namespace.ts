import type { KeyChange, KeyGuard, KeyValueStore } from './device';

/** Turns any text into one segment of a key or a path. Different texts never give the same segment. */
export function segmentOf(text: string): string {
  return text.replace(/[^a-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

/** The part of the device's storage under one prefix. */
export class Namespace {
  constructor(
    private readonly storage: KeyValueStore,
    readonly prefix: string,
  ) {}

  under(name: string): Namespace {
    return new Namespace(this.storage, `${this.prefix}${name}/`);
  }

  read(keys: readonly string[]): Promise<(string | null)[]> {
    return this.storage.read(keys.map((key) => this.prefix + key));
  }

  async readJson<Value>(key: string): Promise<Value | null> {
    const [text] = await this.read([key]);
    return text ? (JSON.parse(text) as Value) : null;
  }

  /** The values of the keys that still exist. */
  async readAllJson<Value>(keys: readonly string[]): Promise<Value[]> {
    const texts = await this.read(keys);
    return texts.flatMap((text) => (text === null ? [] : [JSON.parse(text) as Value]));
  }

  /** In ascending order. */
  async keys(): Promise<string[]> {
    const keys = await this.storage.keys(this.prefix);
    return keys.map((key) => key.slice(this.prefix.length)).sort();
  }

  write(changes: readonly KeyChange[], guard?: KeyGuard): Promise<boolean> {
    return this.storage.write(
      changes.map(([key, value]) => [this.prefix + key, value]),
      guard && { key: this.prefix + guard.key, value: guard.value },
    );
  }

  async writeJson(key: string, value: unknown): Promise<void> {
    await this.write([[key, JSON.stringify(value)]]);
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.write(keys.map((key) => [key, null]));
  }

  /** Calls back when another tab changes a key of this namespace. */
  watch(listener: () => void): () => void {
    const stop = this.storage.watch?.((keys) => {
      if (keys.some((key) => key.startsWith(this.prefix))) listener();
    });
    return () => stop?.();
  }
}
