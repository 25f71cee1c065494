import type { DependencyList } from 'react';

import { useAnswer } from './use-answer';

export interface Fetched<T> {
  /** The last answer, kept while the next is fetched or if that fails. */
  value?: T;
  error?: Error;
  reload: () => void;
}

/** For what only the server has, such as invites and history. */
export function useFetched<T>(load: () => Promise<T>, deps: DependencyList): Fetched<T> {
  const { data, error, refetch } = useAnswer(load, deps);
  return { value: data.value, error: error ?? undefined, reload: () => void refetch() };
}
