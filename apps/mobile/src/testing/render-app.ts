import path from 'node:path';

import type { Command, Member } from '@grain/ledger';
import * as sync from '@grain/sync';
import Database from 'better-sqlite3';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { Account } from '@/features/session/account';
import { farmsOpenedKey, writePreference } from '@/features/session/preferences';
import { device } from '@/platform/device';
import { reinstall } from '@/platform/testing/native-storage';

import { type Client, createFarm, PASSWORD, type TestFarm } from '../../../server/src/testing/client';
import { Network, nodeFetch, SERVER } from './network';

export { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

export interface AppOptions {
  url?: string;
  /** Run as the Owner before the app starts. A refusal fails the test. */
  seed?: Command[];
  /** Who holds the phone, if not the Owner. */
  member?: Partial<Pick<Member, 'role' | 'canFinance'>>;
  /** The farm also has an employee who was suspended, as a restore leaves one. */
  hasSuspended?: boolean;
  signedOut?: boolean;
  flags?: sync.FlagValues;
}

export interface RenderedApp {
  /** The app's own, for the farm on the screen. */
  readonly records: sync.RecordStore;
  readonly photos: sync.PhotoStore;
  /** The farm as the server has it. */
  farm: TestFarm;
  credentials: sync.Credentials;
  network: Network;
  /** The names of the events sent. */
  events: string[];
  pathname(): string;
  /** Closes the app, does what is given, and opens it again. */
  restart(meanwhile?: () => unknown): Promise<void>;
}

let network = new Network();

async function signIn(on: sync.Device, { email }: Client, farmId: string) {
  const client = await sync.createClient(on, SERVER);
  const { user } = await client.auth.signIn({ email, password: PASSWORD });
  const [farms] = await Promise.all([client.fetchFarms(), client.flags.refresh()]);
  const open = await client.openFarm(farmId, { live: false });
  await open.sync();
  return { user, farms, open };
}

async function sow({ owner, farmId }: TestFarm, seed: Command[]): Promise<void> {
  const office = { ...device, storage: sync.createMemoryStorage(), secrets: sync.createMemorySecrets() };
  const { open } = await signIn(office, owner, farmId);
  const outcomes = await open.records.submitAll(seed);
  await open.sync();
  open.close();
  const [refusal] = [
    ...outcomes.flatMap((outcome) => (outcome.ok ? [] : outcome.refusal)),
    ...open.records.refused,
  ];
  if (refusal) throw new Error(refusal.message);
}

/** No route suspends anyone. */
function suspend({ userId }: Client): void {
  const database = new Database(path.join(process.env.TEST_SERVER_DATA!, 'grain.sqlite'));
  database.prepare("UPDATE members SET status = 'suspended' WHERE id = ?").run(userId);
  database.close();
}

/** A phone that has signed in to a new farm and synced: the real routes, storage and sync, on the real server. */
export async function renderApp(options: AppOptions = {}): Promise<RenderedApp> {
  const { url = '/', seed, member, hasSuspended, signedOut, flags } = options;
  globalThis.fetch = nodeFetch;
  network = new Network(flags);
  device.fetch = network.fetchNow;
  reinstall();

  const farm = await createFarm(process.env.TEST_SERVER_URL!);
  const person = member ? await farm.hire(member) : farm.owner;
  if (hasSuspended) suspend(await farm.hire());
  if (seed) await sow(farm, seed);
  if (!signedOut) {
    const { user, farms, open } = await signIn(device, person, farm.farmId);
    open.close();
    await writePreference('server', SERVER);
    await writePreference(farmsOpenedKey(SERVER, user), farms);
  }

  const started = jest.spyOn(Account.prototype, 'start');
  const current = () => (started.mock.contexts.at(-1) as Account).state.get().current!;
  let routes: ReturnType<typeof renderRouter>;
  async function start(initialUrl: string): Promise<void> {
    device.fetch = network.fetch;
    routes = renderRouter(path.join(__dirname, '../app'), { initialUrl });
    await settle();
  }
  await start(url);
  return {
    get records() {
      return current().records;
    },
    get photos() {
      return current().photos;
    },
    farm,
    credentials: { email: person.email, password: PASSWORD },
    network,
    events: network.events,
    pathname: () => routes.getPathname(),
    async restart(meanwhile) {
      routes.unmount();
      device.fetch = network.fetchNow;
      await meanwhile?.();
      await start('/');
    },
  };
}

/** Lets queries, requests and navigation finish. The router's test library runs on fake timers. */
export async function settle(ms = 50): Promise<void> {
  for (let quiet = 0; quiet < 3; quiet++) {
    await act(async () => {
      if (await network.answerAll()) quiet = 0;
      await jest.advanceTimersByTimeAsync(ms);
    });
  }
}

export async function press(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'combobox' = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

/** Types into text fields by their labels. */
export async function fill(values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
    await settle(0);
  }
}

export async function choose(label: string, option: string | RegExp): Promise<void> {
  await press(label, 'combobox');
  await press(option);
}
