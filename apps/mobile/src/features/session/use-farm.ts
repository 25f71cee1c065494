import { may, type Member, type Permission } from '@grain/ledger';
import type { Api, Farm, PhotoStore, RecordStore } from '@grain/sync';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';

import { useWhileShown } from './while-shown';

export interface FarmInUse {
  farm: Farm;
  member: Member;
  records: RecordStore;
  photos: PhotoStore;
  /** For what needs a signal. */
  api: Api;
  sync: () => Promise<void>;
}

export const FarmContext = createContext<FarmInUse | null>(null);

export function useFarm(): FarmInUse {
  const farm = use(FarmContext);
  if (!farm) throw new Error('useFarm is for screens under the (farm) layout');
  return farm;
}

export function useMay(permission: Permission): boolean {
  return may(useFarm().member, permission);
}

/** While its screen is shown, follows one thing about a store, such as a pending mark. It must compare by identity. */
export function useStoreValue<T>(
  { records, photos }: Pick<FarmInUse, 'records' | 'photos'>,
  read: () => T,
): T {
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [
        records.subscribe(listener),
        records.subscribeStatus(listener),
        photos.subscribe(listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [records, photos],
  );
  return useSyncExternalStore(useWhileShown(subscribe), read);
}
