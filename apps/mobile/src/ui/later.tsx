import { type ReactNode, useDeferredValue } from 'react';

/** False in a component's first draw, and true just after its first paint. */
export function useIsLater(): boolean {
  return useDeferredValue(true, false);
}

interface LaterProps {
  children: ReactNode;
  /** For fields that a typist may reach first: typing holds them back, and Enter would save without them. */
  atOnce?: boolean;
}

/** What starts below the fold: it is drawn just after the top of the screen, so that the top shows sooner. */
export function Later({ children, atOnce = false }: LaterProps): ReactNode {
  return useIsLater() || atOnce ? children : null;
}
