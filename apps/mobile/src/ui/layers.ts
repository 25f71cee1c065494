import { useEffect, useId } from 'react';

import { observable, useObservable } from './observable';

/** Answers a hook that tells each component using it whether it is the latest to have mounted. */
export function layers(): () => boolean {
  const mounted = observable<string[]>([]);
  return function useIsTopmost(): boolean {
    const id = useId();
    useEffect(() => {
      mounted.set([...mounted.get(), id]);
      return () => mounted.set(mounted.get().filter((other) => other !== id));
    }, [id]);
    return useObservable(mounted).at(-1) === id;
  };
}
