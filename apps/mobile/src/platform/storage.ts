import type { KeyValueStore, PhotoFiles, SecretStore } from '@grain/sync';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

const mmkv = createMMKV({ id: 'grain-tickets' });

export const storage: KeyValueStore = {
  read: async (keys) => keys.map((key) => mmkv.getString(key) ?? null),
  keys: async (prefix) => mmkv.getAllKeys().filter((key) => key.startsWith(prefix)),
  // MMKV is synchronous, so nothing can come between the check and the changes.
  async write(changes, guard) {
    if (guard && (mmkv.getString(guard.key) ?? null) !== guard.value) return false;
    for (const [key, value] of changes) {
      if (value === null) mmkv.remove(key);
      else mmkv.set(key, value);
    }
    return true;
  },
};

/** Looked up at each use: an app update moves the documents folder. */
function fileAt(path: string): File {
  return new File(Paths.document, path);
}

export const files: PhotoFiles = {
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : null;
  },
  // Written beside its place and then moved, so that a crash leaves no half of a photo.
  async write(path, bytes) {
    const partial = fileAt(`${path}.part`);
    partial.create({ intermediates: true, overwrite: true });
    partial.write(bytes);
    partial.moveSync(fileAt(path), { overwrite: true });
  },
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
};

export const secrets: SecretStore = {
  read: (key) => SecureStore.getItemAsync(key),
  write: (key, value) => SecureStore.setItemAsync(key, value),
  remove: (key) => SecureStore.deleteItemAsync(key),
};

/** A phone never clears an app's documents. */
export function askToKeepStorage(): void {}
