import type { FarmReader } from '@grain/ledger';
import { useNavigation } from 'expo-router/react-navigation';
import {
  type DependencyList,
  startTransition,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import isEqual from 'react-fast-compare';

import { useRowsInSight } from '@/ui';

import { together } from './together';
import { useFarm } from './use-farm';
import { useWhileShown } from './while-shown';

type Result<T> = { value: T | undefined } | { error: unknown };

const UNANSWERED = { value: undefined };

/**
 * Runs a ledger query, and again whenever `deps` or the farm's records change. It is undefined only until the first
 * answer, and keeps the last answer meanwhile. A covered screen does no work until it is shown again.
 */
export function useFarmQuery<T>(read: (farm: FarmReader) => Promise<T>, deps: DependencyList): T | undefined {
  const { records, member } = useFarm();
  const navigation = useNavigation();
  const onChange = useWhileShown(useCallback((listener) => records.subscribe(listener), [records]));
  const [result, setResult] = useState<Result<T>>(UNANSWERED);
  const shown = useRef(result);
  const readFarm = useEffectEvent(async () => read(records.farm));

  useEffect(() => {
    let live = true;
    let running = false;
    let stale = false;

    function show(next: Result<T>): void {
      // Most changes to the farm leave a given answer as it was, and then its screen is not drawn again.
      if (isEqual(next, shown.current)) return;
      shown.current = next;
      if (navigation.isFocused()) setResult(next);
      else startTransition(() => setResult(next));
    }

    // Changes that arrive during a run are answered by one more run, however many they are.
    async function run(): Promise<void> {
      stale = running;
      if (running) return;
      running = true;
      const next = await together(readFarm()).then(
        (value) => ({ value }),
        (error: unknown) => ({ error }),
      );
      running = false;
      if (!live) return;
      show(next);
      if (stale) void run();
    }

    void run();
    const stop = onChange(() => void run());
    return () => {
      live = false;
      stop();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what its query depends on
  }, [member, navigation, onChange, ...deps]);

  if ('error' in result) throw result.error;
  return result.value;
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
