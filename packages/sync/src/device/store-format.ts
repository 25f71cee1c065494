import { FORMAT } from '@grain/ledger';
import type { KeyValueStore } from './device';

const FORMAT_KEY = 'format';

export class NewerStoreError extends Error {
  constructor() {
    super('A newer version of the app saved the records on this device. Update the app to open them.');
    this.name = 'NewerStoreError';
  }
}

/** Stamps the storage, which shuts older apps out, and refuses storage that a newer app wrote: misreading it could lose unsent work. */
export async function checkStoreFormat(storage: KeyValueStore): Promise<void> {
  const [format] = await storage.read([FORMAT_KEY]);
  if (Number(format) > FORMAT) throw new NewerStoreError();
  if (Number(format) < FORMAT) await storage.write([[FORMAT_KEY, String(FORMAT)]]);
}
