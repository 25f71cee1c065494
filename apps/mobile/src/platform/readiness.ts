import { withTimeLimit } from '@grain/reader';

import { areAppFilesStored } from './app-files';
import { reader } from './reader';
import { askToKeepStorage } from './storage';

/** What a device needs at a scale with no signal. */
export interface Readiness {
  /** The app opens. */
  app: boolean;
  /** The reader is stored, and has just been seen to start. */
  reader: boolean;
  /** Unsent work stays, even when the device is short of room. */
  storage: boolean;
}

/** Never rejects. In a browser the answer improves as the files arrive, so ask again until it is all true. */
export async function checkReadiness(): Promise<Readiness> {
  const holds = (check: Promise<boolean>): Promise<boolean> => check.catch(() => false);
  const [app, storage] = await Promise.all([holds(areAppFilesStored()), holds(askToKeepStorage())]);
  return {
    app,
    storage,
    reader: app && (await holds(withTimeLimit(() => reader.warmUp()).then(() => true))),
  };
}
