import {
  createClient,
  createMemoryFiles,
  createMemorySecrets,
  createMemoryStorage,
  type Client,
  type Device,
  type KeyValueStore,
  type OpenFarm,
  type OpenFarmOptions,
} from '@grain/sync';
import { v7 } from 'uuid';

export type Fetch = Device['fetch'];

export class PowerCut extends Error {}

/**
 * One device's disk, clock and signal, around the real client. The app can be killed and started again on it,
 * more than once at a time, as browser tabs are.
 */
export class Phone {
  readonly values = new Map<string, string>();
  readonly files = new Map<string, Uint8Array>();
  readonly secrets = new Map<string, string>();
  /** The release that is installed. */
  app = { createClient };
  online = true;
  diskFull = false;
  clockOffMs = 0;
  /** The power goes after this many more writes of a key or a file. */
  writesLeft = Infinity;
  /** Apps started before the last cut are dead: nothing that they still try has any effect. */
  private life = 0;
  private readonly watchers = new Set<{ tab: object; listener(keys: readonly string[]): void }>();
  private readonly open = new Set<OpenFarm>();

  constructor(
    readonly url: string,
    /** Tests may swap it, to lose a reply or stand in the way. */
    public network: Fetch = fetch,
    private readonly world = { now: () => Date.now(), newId: (): string => v7() },
  ) {}

  start(): Promise<Client> {
    return this.app.createClient(this.device(), this.url);
  }

  async openFarm(client: Client, farmId: string, options: OpenFarmOptions = { live: false }) {
    const farm = await client.openFarm(farmId, options);
    this.open.add(farm);
    return farm;
  }

  kill() {
    this.life++;
    this.writesLeft = Infinity;
    for (const farm of this.open) farm.close();
    this.open.clear();
    this.watchers.clear();
  }

  get isOff() {
    return this.writesLeft < 0;
  }

  /** Everything on the disk, as text. */
  dump(keys = /./) {
    const files = [...this.files].map(([path, bytes]) => [path, Buffer.from(bytes).toString('latin1')]);
    return [...this.values, ...files]
      .flatMap(([key, text]) => (keys.test(key!) ? `${key} ${text}` : []))
      .join('\n');
  }

  private device(): Device {
    const life = this.life;
    const check = () => {
      if (life !== this.life || this.isOff) throw new PowerCut();
    };
    const spend = () => {
      check();
      if (this.diskFull) throw new Error('The disk is full');
      this.writesLeft--;
      check();
    };
    const files = createMemoryFiles(this.files);
    const now = () => this.world.now() + this.clockOffMs;
    return {
      storage: this.storage(check, spend),
      secrets: createMemorySecrets(this.secrets),
      files: {
        read: files.read,
        write: async (path, bytes) => (spend(), files.write(path, bytes)),
        remove: async (path) => (spend(), files.remove(path)),
      },
      clock: { now, today: () => new Date(now()).toISOString().slice(0, 10) },
      newId: this.world.newId,
      fetch: async (url, init) => {
        check();
        if (!this.online) throw new TypeError('Network request failed');
        return this.network(url, init);
      },
    };
  }

  /** As MMKV does, it writes a batch one key at a time, so a cut can fall between any two. */
  private storage(check: () => void, spend: () => void): KeyValueStore {
    const disk = createMemoryStorage(this.values);
    const tab = {};
    return {
      read: async (keys) => (check(), disk.read(keys)),
      keys: async (prefix) => (check(), disk.keys(prefix)),
      write: async (changes, guard) => {
        check();
        if (guard && (this.values.get(guard.key) ?? null) !== guard.value) return false;
        for (const change of changes) {
          spend();
          void disk.write([change]);
        }
        for (const other of this.watchers) if (other.tab !== tab) other.listener(changes.map(([key]) => key));
        return true;
      },
      watch: (listener) => {
        const watcher = { tab, listener };
        this.watchers.add(watcher);
        return () => void this.watchers.delete(watcher);
      },
    };
  }
}
