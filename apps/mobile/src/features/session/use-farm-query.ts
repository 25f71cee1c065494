import type { FarmReader } from '@grain/ledger';
import { useNavigation } from 'expo-router';
import { type DependencyList, useEffect, useEffectEvent, useMemo, useState } from 'react';
import isEqual from 'react-fast-compare';

import { useFarm } from './use-farm';

/**
 * Runs a ledger query, and again whenever `deps` or the farm's records change. It is undefined only until the first
 * answer, and keeps the last answer meanwhile. A covered screen does no work until it is shown again.
 */
export function useFarmQuery<T>(read: (farm: FarmReader) => Promise<T>, deps: DependencyList): T | undefined {
  const { records, member } = useFarm();
  const navigation = useNavigation();
  const [result, setResult] = useState<{ value: T } | { error: unknown }>();
  const readFarm = useEffectEvent(async () => read(records.farm));

  useEffect(() => {
    let live = true;
    let running = false;
    let stale = false;
    let shown: typeof result;

    // Changes that arrive during a run are answered by one more run, however many they are.
    async function run(): Promise<void> {
      running = true;
      stale = false;
      const next = await readFarm().then(
        (value) => ({ value }),
        (error: unknown) => ({ error }),
      );
      running = false;
      if (!live) return;
      // Most changes to the farm leave a given answer as it was, and then its screen is not drawn again.
      if (!isEqual(next, shown)) setResult((shown = next));
      runIfDue();
    }
    function runIfDue(): void {
      if (stale && !running && navigation.isFocused()) void run();
    }

    void run();
    const stopFocus = navigation.addListener('focus', runIfDue);
    const stopRecords = records.subscribe(() => {
      stale = true;
      runIfDue();
    });
    return () => {
      live = false;
      stopFocus();
      stopRecords();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what its query depends on
  }, [records, member, navigation, ...deps]);

  if (result && 'error' in result) throw result.error;
  return result?.value;
}

const PAGE = 40;

/** A list that grows a page at a time. Give `more` to a List's `onMore`. New `deps` start again from one page. */
export function useFarmPages<Item>(
  read: (farm: FarmReader, limit: number) => Promise<Item[]>,
  deps: DependencyList,
): { items: Item[] | undefined; more: () => void } {
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- stands for the caller's deps
  const query = useMemo(() => ({}), deps);
  const [grown, setGrown] = useState({ query, limit: PAGE });
  const limit = grown.query === query ? grown.limit : PAGE;
  const items = useFarmQuery((farm) => read(farm, limit), [query, limit]);
  return {
    items,
    more() {
      // Growing by half keeps the rows read in all proportional to the rows shown.
      if (items && items.length >= limit)
        setGrown({ query, limit: limit + Math.max(PAGE, Math.floor(limit / 2)) });
    },
  };
}
