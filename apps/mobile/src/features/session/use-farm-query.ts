import type { FarmReader } from '@grain/ledger';
import { coalesced } from '@grain/sync';
import { type DependencyList, useDeferredValue, useEffect, useMemo, useState } from 'react';

import { useRowsInSight } from '@/ui';

import { useAnswer } from './use-answer';
import { useFarm } from './use-farm';
import { useWhileShown } from './while-shown';

/**
 * Runs a ledger query, and again whenever `deps` or the farm's records change. It is undefined only until the first
 * answer, and keeps the last answer meanwhile. A covered screen does no work until it is shown again.
 */
export function useFarmQuery<T>(read: (farm: FarmReader) => Promise<T>, deps: DependencyList): T | undefined {
  const { records, member } = useFarm();
  const { data, error, refetch } = useAnswer(() => read(records.farm), [records, member, ...deps]);
  const onChange = useWhileShown(records.subscribe);
  // Changes that arrive during a run are answered by one more run, however many they are.
  useEffect(() => onChange(coalesced(async () => void (await refetch()))), [onChange, refetch]);
  if (error) throw error;
  return data.value;
}

const PAGE = 40;

/** A list that grows a page at a time. Give `more` to a List's `onMore`. New `deps` start again from one page. */
export function useFarmPages<Item>(
  read: (farm: FarmReader, limit: number) => Promise<Item[]>,
  deps: DependencyList,
): { items: Item[] | undefined; more: () => void } {
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- stands for the caller's deps
  const query = useMemo(() => Symbol('query'), deps);
  const [grown, setGrown] = useState({ query, limit: PAGE });
  const limit = grown.query === query ? grown.limit : PAGE;
  const page = useFarmQuery(async (farm) => ({ query, items: await read(farm, limit) }), [query, limit]);
  const inSight = useRowsInSight();
  // The rows of a new search are all new, so those below the fold wait for the first paint.
  const isNew = useDeferredValue(page?.query) !== page?.query;
  const items = isNew ? page?.items.slice(0, inSight) : page?.items;
  return {
    items,
    more() {
      // Growing by half keeps the rows read in all proportional to the rows shown.
      if (items && items.length >= limit)
        setGrown({ query, limit: limit + Math.max(PAGE, Math.floor(limit / 2)) });
    },
  };
}
