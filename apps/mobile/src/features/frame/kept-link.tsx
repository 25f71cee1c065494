import { router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { ServerLink } from '@/features/session';
import { useObservable } from '@/ui';

/**
 * Takes someone who has just signed in or up to the invite or the page whose link they opened.
 * Meanwhile the link rides in the address, as `code` or `next`, so that it survives a reload.
 * It is drawn from the start, before a guard has turned the first address away.
 */
export function KeptLink({ link }: { link: ServerLink }): null {
  const state = useObservable(link.state);
  const isSignedIn = state && !(state instanceof Error) ? state.account !== null : undefined;
  const pathname = usePathname();
  const [group] = useSegments();
  const { code, next } = useGlobalSearchParams<{ code?: string; next?: string }>();
  const opened = useRef(group === '(farm)' && pathname !== '/' ? pathname : undefined);
  const wanted = useRef<string>(undefined);

  useEffect(() => {
    if (isSignedIn === undefined) return;
    if (isSignedIn) {
      if (wanted.current) router.navigate(wanted.current);
      opened.current = wanted.current = undefined;
    } else if (pathname === '/sign-in' && opened.current) {
      router.replace({ pathname, params: { next: opened.current } });
      opened.current = undefined;
    } else if (code) {
      wanted.current = `/join?code=${encodeURIComponent(code)}`;
    } else {
      // Only a page of this app: the address is anyone's to write.
      wanted.current = /^\/\w/.test(next ?? '') ? next : undefined;
    }
  }, [isSignedIn, pathname, code, next]);
  return null;
}
