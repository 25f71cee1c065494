import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** Starts with the time, so that a day's records sit together in the server's indexes and a push writes few pages. */
export function newId(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
