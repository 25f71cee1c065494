import type { Command } from '@grain/ledger';
import { ApiRefusal, Unreachable, type Client, type OpenFarm } from '@grain/sync';
import { PowerCut, type Phone } from '../phone';
import { credentialsOf, type Person } from './stage';

const WARNINGS = [
  ...['duplicate', 'over_delivery', 'other_buyer', 'outside_window', 'contract_closed'],
  ...['over_balance', 'advance_on_unpriced', 'settlement_difference'],
];

export interface Tab {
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
  ) {
    this.person = people[0]!;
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
      return (this.tabs[at] = { client, farm: await this.phone.openFarm(client, this.farmId) });
    } catch (error) {
      if ([PowerCut, Unreachable, ApiRefusal].some((kind) => error instanceof kind)) return undefined;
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
