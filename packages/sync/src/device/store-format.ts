import type { KeyValueStore } from './device';

/** Raise this, and convert here, when the meaning of a stored key changes. */
export const STORE_FORMAT = 1;

const FORMAT_KEY = 'format';

export class NewerStoreError extends Error {
  constructor() {
    super('A newer version of the app saved the records on this device. Update the app to open them.');
    this.name = 'NewerStoreError';
  }
}

/** Stamps new storage, and refuses storage that a newer app wrote: misreading it could lose unsent work. */
export async function checkStoreFormat(storage: KeyValueStore): Promise<void> {
  const [format] = await storage.read([FORMAT_KEY]);
  if (!format) await storage.write([[FORMAT_KEY, String(STORE_FORMAT)]]);
  else if (Number(format) > STORE_FORMAT) throw new NewerStoreError();
}
