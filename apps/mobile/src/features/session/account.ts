import type { Client, Farm, OpenFarm, User } from '@grain/sync';

import { afterTyping, NOTICE_MS, observable, toast } from '@/ui';

import { BackgroundFarms, type UnsentWork } from './background-farms';
import { farmsOpenedKey, readPreference, writePreference } from './preferences';

export interface AccountState {
  /** Null until the server has been asked once on this device. */
  farms: Farm[] | null;
  /** The farm on the screen. After a removal it stays, so that the screen can say what happened. */
  current: (OpenFarm & { farm: Farm }) | null;
  /** The other farms that have work on this device which is not sent. */
  elsewhere: UnsentWork[];
  /** Why no farm could be opened. */
  failure: Error | null;
}

export const NO_FARMS: AccountState = { farms: null, current: null, elsewhere: [], failure: null };

/** Saving needs the farm's copy, so an open form is finished first, and its work is kept with the rest. */
function finishTyping(): Promise<void> {
  return new Promise((resolve) => {
    if (afterTyping(resolve)) {
      toast.warning('Your access to this farm has ended. Save this, to keep it on this device.', {
        duration: NOTICE_MS,
      });
    }
  });
}

/** The signed-in person's farms, and the one that is open. */
export class Account {
  readonly state = observable(NO_FARMS);
  private readonly background = new BackgroundFarms((elsewhere) => this.update({ elsewhere }));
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
    // What fails to open is tried again at the next start, or when that farm is chosen.
    await Promise.all([this.refresh(), this.openOtherFarms().catch(() => undefined)]);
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
    const open = this.background.take(farm.id) ?? (await this.openFromDevice(farm));
    if (turn !== this.turn || this.closed) return open.close();
    const left = this.state.get().current;
    this.update({ current: { ...open, farm } });
    if (left?.farm.id === farm.id) left.close();
    else if (left) this.background.add(left.farm, left);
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

  /** For when the signal or the app comes back. */
  wake(): void {
    void this.refresh();
    void this.state.get().current?.sync();
    this.background.sync();
  }

  close(): void {
    this.closed = true;
    this.background.close();
    this.state.get().current?.close();
  }

  private openFromDevice({ id }: Farm): Promise<OpenFarm> {
    const isShown = (): boolean => this.state.get().current?.farm.id === id;
    return this.client.openFarm(id, {
      beforeLosingAccess: async () => (isShown() ? finishTyping() : undefined),
    });
  }

  private async openOtherFarms(): Promise<void> {
    for (const farm of this.opened.slice(1)) {
      const open = await this.openFromDevice(farm);
      // The person may have switched farms meanwhile.
      const isOpenAlready = farm.id === this.state.get().current?.farm.id || this.background.has(farm.id);
      if (this.closed || isOpenAlready) open.close();
      else this.background.add(farm, open);
    }
  }

  private remember({ id, name }: Farm): Promise<void> {
    this.opened = [{ id, name }, ...this.opened.filter((farm) => farm.id !== id)];
    return writePreference(this.openedKey, this.opened);
  }

  private get openedKey(): `farms/${string}` {
    return farmsOpenedKey(this.client.serverUrl, this.user);
  }

  private update(changes: Partial<AccountState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }
}
