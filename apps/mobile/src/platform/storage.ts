import type { KeyValueStore, PhotoFiles, SecretStore } from '@grain/sync';
import { File, Paths } from 'expo-file-system';

import { createKeychain } from './keychain';
import { createPhoneStorage } from './phone-storage';

export const storage: KeyValueStore = createPhoneStorage();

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

export const secrets: SecretStore = createKeychain(storage);

/** A phone never clears an app's documents. */
export async function askToKeepStorage(): Promise<boolean> {
  return true;
}
