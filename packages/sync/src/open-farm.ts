import type { Device } from './device/device';
import type { Namespace } from './device/namespace';
import type { Send } from './http/connection';
import type { Unsubscribe } from './listeners';
import type { PhotoStore, PhotoSubject } from './photos/photo-store';
import { SyncedPhotoStore } from './photos/synced-photo-store';
import { targetOf } from './protocol';
import { LocalFarm } from './records/local-farm';
import type { RecordStore } from './records/record-store';
import { SyncedRecordStore } from './records/synced-record-store';
import { coalesced } from './scheduling';

/** The first screen draws from the working set before the rest of a large farm starts to load. */
const FIRST_SCREEN_MS = 500;
const QUIET_MS = 500;

export interface OpenFarm {
  records: RecordStore;
  photos: PhotoStore;
  /** Syncs records and photos now, without waiting out a backoff: for when the signal or the app comes back. */
  sync(): Promise<void>;
  close(): void;
}

export interface OpenFarmOptions {
  /** With false, nothing happens but when `sync` is called: for scripts, and for tests that choose the order of events. */
  live?: boolean;
  /** Awaited when the server shuts this person out. Until it resolves, they can still save to the outbox. */
  beforeLosingAccess?: () => Promise<void>;
}

async function whereIs(local: LocalFarm, { kind, id }: PhotoSubject): Promise<'server' | 'device' | 'gone'> {
  await local.load();
  const { farm, place } = local.copy;
  const isOnServer = kind === 'ticket' ? farm.rows('tickets').has(id) : farm.rows('checks').has(id);
  if (isOnServer) return 'server';
  return !place?.whole || local.outbox.some(({ command }) => targetOf(command) === id) ? 'device' : 'gone';
}

function ignore(): void {}

/** Not between two quick saves, nor before the screen has drawn what just came. A failure leaves storage as it was. */
function tidyWhenQuiet(local: LocalFarm): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isOpen = true;
  const stop = local.onChange.add(() => {
    clearTimeout(timer);
    timer = setTimeout(() => local.tidy().then(() => local.copy.warmIndexes(() => isOpen), ignore), QUIET_MS);
  });
  return () => {
    isOpen = false;
    clearTimeout(timer);
    stop();
  };
}

/** Puts one person's records and photos of one farm together. */
export async function openFarm(
  device: Device,
  namespace: Namespace,
  server: { send: Send; farmId: string },
  { live = true, beforeLosingAccess }: OpenFarmOptions = {},
): Promise<OpenFarm> {
  const photos: SyncedPhotoStore = new SyncedPhotoStore(device, namespace.under('photos'), server, {
    whereIs: (subject) => whereIs(local, subject),
    serverNow: () => local.membership.serverNow,
  });
  const local = new LocalFarm(device, namespace, photos);
  const [isLoaded] = await Promise.all([local.open(), photos.reload()]);
  const records = new SyncedRecordStore(local, server, device.clock, beforeLosingAccess);

  const stops = [
    records.onSynced.add((wasOffline) => (wasOffline ? photos.loop.wake() : photos.loop.nudge())),
    live ? tidyWhenQuiet(local) : ignore,
    namespace.under('photos/own').watch(coalesced(() => photos.reload())),
    namespace.under('outbox').watch(
      coalesced(async () => {
        if (await local.reloadOutbox()) records.wake();
      }),
    ),
  ];
  const run = (): void => void Promise.all([records.loop.run(), photos.loop.run()]);
  const start = live ? setTimeout(run, isLoaded ? 0 : FIRST_SCREEN_MS) : undefined;

  return {
    records,
    photos,
    async sync() {
      await records.sync();
      await photos.upload();
      if (!live) await local.tidy().catch(ignore);
    },
    close() {
      clearTimeout(start);
      for (const stop of stops) stop();
      records.close();
      photos.loop.stop();
    },
  };
}
