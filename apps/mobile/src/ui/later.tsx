import { type ReactNode, useDeferredValue } from 'react';

/** What starts below the fold: it is drawn just after the top of the screen, so that the top shows sooner. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
