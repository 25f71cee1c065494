import { type PhotoSubject, Unreachable } from '@grain/sync';
import { useEffect, useState } from 'react';
import { Image } from 'react-native';

import { useFarm, useStoreValue } from '@/features/session';
import type { Photo } from '@/platform/photo';
import { addressOf, forgetAddress } from '@/platform/photos';

export interface StoredPhoto {
  photo?: Photo;
  /** Why there is no picture. With neither, it is loading. */
  problem?: string;
  reload: () => void;
}

const NOT_SENT =
  'The photo is still on the phone that took it. It will show here once that phone has a signal.';
const NO_SIGNAL = 'This photo is not on this device. It will load when you have a signal.';

async function show(jpeg: Uint8Array): Promise<Photo> {
  const uri = addressOf(jpeg);
  return new Promise((resolve, reject) => {
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, width, height }),
      () => {
        forgetAddress(uri);
        reject(new Error("The photo is damaged and can't be shown."));
      },
    );
  });
}

/** A ticket's or a settlement's photo, from the device or else the server. It follows a new crop. */
export function useStoredPhoto(subject: PhotoSubject | null): StoredPhoto {
  const farm = useFarm();
  const { photos } = farm;
  const [state, setState] = useState<Omit<StoredPhoto, 'reload'>>({});
  const [attempt, setAttempt] = useState(0);
  const { kind, id, originalId } = subject ?? {};
  // Each sync is a chance that a missing photo has arrived.
  const syncedAt = useStoreValue(farm, () => (state.problem ? farm.records.status.syncedAt : null));
  const [triedAt, setTriedAt] = useState(syncedAt);
  if (syncedAt !== null && syncedAt !== triedAt) setTriedAt(syncedAt);

  useEffect(
    () => photos.subscribe((replaced) => replaced && replaced.id === id && setAttempt((last) => last + 1)),
    [photos, id],
  );

  useEffect(() => {
    if (!kind || !id) return undefined;
    let isLive = true;
    const load = async (): Promise<void> => {
      const jpeg = await photos.load({ kind, id, originalId });
      const photo = jpeg ? await show(jpeg) : undefined;
      if (isLive) setState(photo ? { photo } : { problem: NOT_SENT });
      else if (photo) forgetAddress(photo.uri);
    };
    load().catch((error: Error) => {
      if (isLive) setState({ problem: error instanceof Unreachable ? NO_SIGNAL : error.message });
    });
    return () => {
      isLive = false;
    };
  }, [photos, kind, id, originalId, attempt, triedAt]);

  const uri = state.photo?.uri;
  useEffect(() => (uri ? () => forgetAddress(uri) : undefined), [uri]);

  return { ...(subject && state), reload: () => setAttempt(attempt + 1) };
}
