import type { EventName, FlagValues } from '@grain/sync';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';

import { observable, useObservable } from '@/ui';

import { type AccountState, NO_FARMS } from './account';
import type { Connected, ServerLink } from './server-link';

export const SessionContext = createContext<(Connected & { link: ServerLink }) | null>(null);

export function useSession(): Connected & { link: ServerLink } {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession is for screens under the root layout');
  return session;
}

const NO_ACCOUNT = observable(NO_FARMS);

export function useFarms(): AccountState {
  return useObservable(useSession().account?.state ?? NO_ACCOUNT);
}

export function useFlags(): FlagValues {
  const { flags } = useSession().client;
  return useSyncExternalStore(flags.subscribe, () => flags.values);
}

/** An event is a name and nothing else, so it cannot carry money, a photo or a ticket's text. */
export function useTrack(): (event: EventName) => void {
  const { telemetry } = useSession().client;
  return useCallback((event) => void telemetry.track(event), [telemetry]);
}
