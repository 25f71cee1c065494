import path from 'node:path';

import { type Command, MemoryFarm, type Member, newMember } from '@grain/ledger';
import * as sync from '@grain/sync';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { device } from '@/platform/device';

jest.mock('@grain/sync', () => ({ ...jest.requireActual('@grain/sync'), createClient: jest.fn() }));

export { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

export const ACCOUNT = {
  email: 'owner@example.com',
  password: 'a long enough password',
  displayName: 'Owner',
};
const FARM = { id: 'north-field', name: 'North Field' };

export interface AppOptions {
  url?: string;
  /** Run as the Owner before the app starts. A refusal fails the test. */
  seed?: Command[];
  member?: Partial<Member>;
  signedOut?: boolean;
  flags?: sync.FlagValues;
}

export interface RenderedApp {
  records: sync.RecordStore;
  photos: sync.PhotoStore;
  auth: sync.AuthService;
  /** The names of the events tracked. */
  events: string[];
  pathname(): string;
}

/** The real routes on the in-memory AuthService and RecordStore and the local PhotoStore, with no server in reach. */
export async function renderApp({
  url = '/',
  seed = [],
  member,
  signedOut,
  flags,
}: AppOptions = {}): Promise<RenderedApp> {
  const auth = sync.createMemoryAuth(device.newId);
  const { user } = await auth.signUp(ACCOUNT);
  if (signedOut) await auth.signOut();

  const farm = new MemoryFarm();
  const owner = newMember(user, 'owner', new Date().toISOString());
  for (const outcome of await sync
    .createMemoryRecordStore({ member: owner, clock: device.clock, farm })
    .submitAll(seed)) {
    if (!outcome.ok) throw new Error(outcome.refusal.message);
  }
  const records = sync.createMemoryRecordStore({
    member: { ...owner, ...member },
    clock: device.clock,
    farm,
  });
  const photos = sync.createLocalPhotoStore(sync.createMemoryFiles(), FARM.id);

  const offline = await jest.requireActual<typeof sync>('@grain/sync').createClient(
    {
      ...device,
      storage: sync.createMemoryStorage(),
      secrets: sync.createMemorySecrets(),
      fetch: () => Promise.reject(new TypeError('Network request failed')),
    },
    'https://grain.example.com',
  );
  if (flags) offline.flags.values = flags;
  const events: string[] = [];
  offline.telemetry.track = async (name) => void events.push(name);
  offline.api.send = () => Promise.reject(new sync.Unreachable());
  jest.mocked(sync.createClient).mockResolvedValue({
    ...offline,
    auth,
    knownFarms: async () => [FARM],
    fetchFarms: async () => [FARM],
    openFarm: async () => ({ records, photos, sync: async () => {}, close() {} }),
  });

  const app = renderRouter(path.join(__dirname, '../app'), { initialUrl: url });
  await settle();
  return { records, photos, auth, events, pathname: app.getPathname };
}

/** Lets queries and navigation finish. The router's test library runs on fake timers. */
export async function settle(ms = 50): Promise<void> {
  for (let turn = 0; turn < 3; turn++) await act(() => jest.advanceTimersByTimeAsync(ms));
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
