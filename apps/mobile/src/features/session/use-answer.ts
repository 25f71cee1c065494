import { notifyManager, QueryClient, useQuery, type DefinedUseQueryResult } from '@tanstack/react-query';
import { type DependencyList, useEffect, useId } from 'react';
import isEqual from 'react-fast-compare';

const queries = new QueryClient({
  defaultOptions: {
    queries: {
      enabled: false,
      networkMode: 'always',
      retry: false,
      // No answer outlives its screen, so none can be shown to the next person or in the next farm.
      gcTime: 0,
      // Most changes to the farm leave an answer as it was. The default cannot tell so of a Map.
      structuralSharing: (last, next) => (isEqual(last, next) ? last : next),
    },
  },
});

// The default waits for a timer, by when a frame without the answer has been drawn.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

/** Asks at once, and again when `deps` change. The last answer stays until the next, and an overtaken one is dropped. */
export function useAnswer<T>(
  ask: () => Promise<T>,
  deps: DependencyList,
): DefinedUseQueryResult<{ value?: T }> {
  const query = useQuery<{ value?: T }>(
    { queryKey: [useId()], queryFn: async () => ({ value: await ask() }), initialData: {} },
    queries,
  );
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what its question depends on
  useEffect(() => void query.refetch(), deps);
  return query;
}
