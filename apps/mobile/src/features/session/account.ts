import type { Client, Farm, OpenFarm, User } from '@grain/sync';

import { observable } from '@/ui';

import { readPreference, writePreference } from './preferences';

export interface AccountState {
  /** Null until the server has been asked once on this device. */
  farms: Farm[] | null;
  /** The farm on the screen. After a removal it stays, so that the screen can say what happened. */
  current: (OpenFarm & { farm: Farm }) | null;
  /** Why no farm could be opened. */
  failure: Error | null;
}

/** The signed-in person's farms, and the one that is open. */
export class Account {
  readonly state = observable<AccountState>({ farms: null, current: null, failure: null });
  private opened: Farm[] = [];
  private turn = 0;
  private closed = false;

  constructor(
    private readonly client: Client,
    readonly user: User,
  ) {}

  /** Opens the last farm from the device alone, and then asks the server for news. */
  async start(): Promise<void> {
    try {
      this.opened = (await readPreference(this.openedKey)) ?? [];
      if (this.opened[0]) await this.open(this.opened[0]);
      this.update({ farms: await this.client.knownFarms() });
    } catch (error) {
      return this.update({ failure: error as Error });
    }
    await this.refresh();
    // What fails here is tried again at the next start, or when that farm is opened.
    await this.syncOtherFarms().catch(() => undefined);
  }

  /** Never rejects. */
  async refresh(): Promise<void> {
    try {
      const farms = await this.client.fetchFarms();
      const { current } = this.state.get();
      const fresh = farms.find(({ id }) => id === current?.farm.id);
      if (!current && farms[0]) await this.open(farms[0]);
      if (current && fresh && fresh.name !== current.farm.name) {
        this.update({ current: { ...current, farm: fresh } });
        await this.remember(fresh);
      }
      this.update({ farms, failure: null });
    } catch (error) {
      this.update({ failure: error as Error });
    }
  }

  async open(farm: Farm): Promise<void> {
    const turn = ++this.turn;
    const open = await this.client.openFarm(farm.id);
    if (turn !== this.turn || this.closed) return open.close();
    this.state.get().current?.close();
    this.update({ current: { ...open, farm } });
    await this.remember(farm);
  }

  /** For a farm just created, joined or switched to. */
  async enter(farm: Farm): Promise<void> {
    await this.open(farm);
    // Someone invited back must not be told once more that they were removed.
    const { current } = this.state.get();
    if (current?.records.status.access === 'removed') await current.sync();
    void this.refresh();
  }

  close(): void {
    this.closed = true;
    this.state.get().current?.close();
  }

  /** A farm that is not on the screen may still hold unsent work, or a copy that its person may no longer keep. */
  private async syncOtherFarms(): Promise<void> {
    for (const { id } of this.opened) {
      if (this.closed || id === this.state.get().current?.farm.id) continue;
      const other = await this.client.openFarm(id, { live: false });
      await other.sync();
      other.close();
    }
  }

  private remember({ id, name }: Farm): Promise<void> {
    this.opened = [{ id, name }, ...this.opened.filter((farm) => farm.id !== id)];
    return writePreference(this.openedKey, this.opened);
  }

  private get openedKey(): `farms/${string}` {
    return `farms/${this.client.serverUrl}/${this.user.email}`;
  }

  private update(changes: Partial<AccountState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }
}
