import { type DependencyList, useEffect, useEffectEvent, useState } from 'react';

export interface Fetched<T> {
  /** The last answer, kept while the next is fetched or if that fails. */
  value?: T;
  error?: Error;
  reload: () => void;
}

/** For what only the server has, such as invites and history. */
export function useFetched<T>(load: () => Promise<T>, deps: DependencyList): Fetched<T> {
  const [result, setResult] = useState<Omit<Fetched<T>, 'reload'>>({});
  const [attempt, setAttempt] = useState(0);
  const fetchLatest = useEffectEvent(load);
  useEffect(() => {
    let live = true;
    fetchLatest().then(
      (value) => live && setResult({ value }),
      (error: Error) => live && setResult(({ value }) => ({ value, error })),
    );
    return () => {
      live = false;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what its request depends on
  }, [attempt, ...deps]);
  return { ...result, reload: () => setAttempt((count) => count + 1) };
}
