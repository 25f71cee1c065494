import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { device } from '@/platform/device';

const MINUTE_MS = 60_000;

function eachMinute(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  const waking = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The device's local day, which turns over on an open screen: harvest runs past midnight. */
export function useToday(): string {
  return useSyncExternalStore(eachMinute, device.clock.today);
}

/** The start of the present minute, for "5 minutes ago". */
export function useMinute(): number {
  return useSyncExternalStore(eachMinute, () => Math.floor(device.clock.now() / MINUTE_MS) * MINUTE_MS);
}
