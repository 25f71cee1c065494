import { startTransition, useEffect, useState } from 'react';

import { useFarm, useStoreValue } from '@/features/session';

import { TAB_ROUTES } from './destinations';

const PAUSE_MS = 200;

/** The tabs to draw out of sight, so that a first tap finds its tab ready. Each joins in a transition, which a tap interrupts. */
export function useDrawnAhead(): string[] {
  const farm = useFarm();
  const isDownloading = useStoreValue(farm, () => farm.records.status.downloading);
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (isDownloading || count === TAB_ROUTES.length) return undefined;
    const timer = setTimeout(() => startTransition(() => setCount(count + 1)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count, isDownloading]);
  return TAB_ROUTES.slice(0, count);
}
