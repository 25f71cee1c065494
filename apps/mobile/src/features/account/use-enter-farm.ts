import type { Farm } from '@grain/sync';
import { router } from 'expo-router';

import { useSession } from '@/features/session';

/** Opens a farm and goes to its Home. */
export function useEnterFarm(): (farm: Farm) => Promise<void> {
  const { account } = useSession();
  return async (farm) => {
    await account?.enter(farm);
    router.dismissTo('/');
  };
}
