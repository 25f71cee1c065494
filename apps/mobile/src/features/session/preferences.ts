import type { Farm, User } from '@grain/sync';

import { device } from '@/platform/device';
import { homeServer } from '@/platform/home-server';

export type KeptTexts = Partial<Record<string, string>>;

/** What this device remembers outside any farm. */
interface Preferences {
  server: string;
  /** Who is signed in. Other tabs watch it. */
  user: string | null;
  /** Home says whether the device is ready with no signal, until that is put away. */
  hasJustJoined: boolean;
  /** Who signed in at a server and has not signed out. With no session there, the server has ended it. */
  [emailAt: `email/${string}`]: string | null;
  /** The farms that a person has opened here, the latest first. */
  [farmsOf: `farms/${string}`]: Farm[];
  [keptFor: `kept/${string}`]: KeptTexts;
}

const PREFIX = 'app/';

export async function readPreference<Key extends keyof Preferences>(
  key: Key,
): Promise<Preferences[Key] | undefined> {
  const [text] = await device.storage.read([PREFIX + key]);
  return text ? (JSON.parse(text) as Preferences[Key]) : undefined;
}

export async function writePreference<Key extends keyof Preferences>(
  key: Key,
  value: Preferences[Key],
): Promise<void> {
  await device.storage.write([[PREFIX + key, JSON.stringify(value)]]);
}

/** Calls back when another browser tab changes the preference. */
export function watchPreference(key: keyof Preferences, listener: () => void): () => void {
  const stop = device.storage.watch?.((keys) => keys.includes(PREFIX + key) && listener());
  return () => stop?.();
}

export async function chosenServer(): Promise<string> {
  return (homeServer.isFixed ? undefined : await readPreference('server')) ?? homeServer.url;
}

export function farmsOpenedKey(serverUrl: string, { email }: User): `farms/${string}` {
  return `farms/${serverUrl}/${email}`;
}
