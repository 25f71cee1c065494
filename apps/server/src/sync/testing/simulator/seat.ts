import type { Command } from '@grain/ledger';
import type { Client, OpenFarm } from '@grain/sync';
import { PowerCut, type Phone } from '../phone';
import * as today from '../../../upgrades/testing/release';
import type { Release } from '../../../upgrades/testing/stored-formats';
import { credentialsOf, type Person } from './stage';

const WARNINGS = [
  ...['duplicate', 'over_delivery', 'other_buyer', 'outside_window', 'contract_closed'],
  ...['over_balance', 'advance_on_unpriced', 'settlement_difference'],
];

export interface Tab {
  release: Release;
  client: Client;
  farm: OpenFarm;
}

/** A phone, whoever is using it, and the app running on it in one or two tabs. */
export class Seat {
  person: Person;
  /** A reply is on its way to it, so it can take a save but not start another sync. */
  isBusy = false;
  private tabs: (Tab | undefined)[] = [];

  constructor(
    readonly phone: Phone,
    readonly people: Person[],
    readonly tabCount: number,
    private readonly farmId: string,
    /** What a tab that starts now runs. */
    private release: Release,
  ) {
    this.person = people[0]!;
    phone.app = release;
  }

  get openTabs() {
    return this.tabs.filter((tab) => tab !== undefined);
  }

  /** Starts the app and signs in where that is needed. Nothing comes of it if the power or the signal fails. */
  async tab(at: number): Promise<Tab | undefined> {
    if (this.phone.isOff && !this.isBusy) this.kill();
    const open = this.tabs[at];
    if (open?.client.auth.session || this.isBusy) return open;
    open?.farm.close();
    this.tabs[at] = undefined;
    try {
      const client = await this.phone.start();
      const credentials = credentialsOf(this.person);
      if (client.auth.session?.user.email !== credentials.email) await client.auth.signIn(credentials);
      return (this.tabs[at] = {
        release: this.release,
        client,
        farm: await this.phone.openFarm(client, this.farmId),
      });
    } catch (error) {
      // By name, since each release has classes of its own.
      if (error instanceof PowerCut || ['Unreachable', 'ApiRefusal'].includes((error as Error).name))
        return undefined;
      throw error;
    }
  }

  /** Answers whether the person saw it saved. */
  async submit({ farm }: Tab, command: Command): Promise<boolean> {
    return this.survive(async () => (await farm.records.submit({ ...command, confirm: WARNINGS })).ok);
  }

  async survive(act: () => Promise<boolean>): Promise<boolean> {
    try {
      return await act();
    } catch (error) {
      if (error instanceof PowerCut) return false;
      throw error;
    }
  }

  /** A browser's second tab may run on as it was. */
  upgrade({ everyTab }: { everyTab: boolean }) {
    this.phone.app = this.release = today;
    if (everyTab) this.kill();
    this.tabs[0]?.farm.close();
    this.tabs[0] = undefined;
  }

  kill() {
    this.phone.kill();
    this.tabs = [];
  }

  /** Signs out with no signal, as the last person's queue is then at its fullest. */
  async handTo(person: Person) {
    const wasOnline = this.phone.online;
    this.phone.online = false;
    await this.tabs[0]?.client.auth.signOut();
    this.kill();
    this.phone.online = wasOnline;
    this.person = person;
  }
}
