import { localDay } from '@grain/ledger';
import type { Device } from '@grain/sync';

import { newId } from './ids';
import { files, secrets, storage } from './storage';

export const device: Device = {
  storage,
  files,
  secrets,
  newId,
  clock: { now: () => Date.now(), today: () => localDay(new Date()) },
  fetch: (url, init) => fetch(url, init),
};
