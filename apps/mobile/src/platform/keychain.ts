import type { KeyValueStore, SecretStore } from '@grain/sync';
import * as SecureStore from 'expo-secure-store';

/** By default a locked iPhone refuses the token, and unsent work could not go in the background. */
const WHILE_LOCKED_TOO = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * iOS keeps the keychain when the app is removed, so the phone's next user would be signed in as the last.
 * A secret is this installation's only if `storage`, which goes with the app, names it.
 */
export function createKeychain(storage: KeyValueStore): SecretStore {
  const markOf = (key: string): string => `keychain/${key}`;

  async function write(key: string, value: string): Promise<void> {
    const [mark] = await storage.read([markOf(key)]);
    // Writing over an item leaves it as accessible as it was.
    if (!mark) await SecureStore.deleteItemAsync(key);
    await SecureStore.setItemAsync(key, value, WHILE_LOCKED_TOO);
    await storage.write([[markOf(key), 'kept']]);
  }

  return {
    write,
    remove: (key) => SecureStore.deleteItemAsync(key),
    async read(key) {
      const [mark, user] = await storage.read([markOf(key), 'app/user']);
      const value = await SecureStore.getItemAsync(key);
      if (mark || value === null) return value;
      // Format 1 made no marks, but noted who had signed in.
      const isFromFormat1 = Boolean(user) && value.includes(`"id":${user}`);
      await (isFromFormat1 ? write(key, value) : SecureStore.deleteItemAsync(key));
      return isFromFormat1 ? value : null;
    },
  };
}
