import type { Caller } from '../farms/membership';
import { writeFarm } from '../farms/write-farm';
import type { Services } from '../services';
import { photoTag, replacedKey } from './photos';

interface Upload {
  key: string;
  bytes: Buffer;
  /** Sent again after a restore. It then yields to a photo that is known to have replaced it. */
  isResent?: boolean;
}

/** Stores what a member sent, within their allowance. The caller has checked that its record exists. */
export function storePhoto(
  services: Services,
  caller: Caller,
  { key, bytes, isResent }: Upload,
): Promise<void> {
  const { photos, allowances, turns, now } = services;
  return turns.photos.take(key, async () => {
    const old = await photos.read(key);
    if (old?.equals(bytes)) return;
    if (old && isResent && (await photos.read(replacedKey(key, photoTag(bytes))))) return;

    allowances.refuseIfSpent(caller.userId, old ? ['photos', 'replacedPhotos'] : ['photos'], now());
    const write = (): Promise<void> => photos.write(key, bytes);
    // Of two retakes at two processes, the farm's lock keeps the loser. A first photo takes no lock, so that a slow
    // bucket holds up nobody's tickets.
    await (old ? writeFarm(services, caller, write) : write());
    allowances.spend(caller.userId, { photos: bytes.length, replacedPhotos: old?.length ?? 0 });
  });
}
