import type { RecordStore } from '@grain/sync';

import { useFarm, useSession } from '@/features/session';
import { device } from '@/platform/device';
import { reader } from '@/platform/reader';
import { useObservable } from '@/ui';

import { type Scan, Scanner } from './scanner';

const scanners = new WeakMap<RecordStore, Scanner>();

/** One for each open farm. */
export function useScanner(): Scanner {
  const { records, photos } = useFarm();
  const { flags, telemetry } = useSession().client;
  const scanner =
    scanners.get(records) ??
    new Scanner({
      records,
      photos,
      reader,
      isReaderOn: () => flags.values.ai_extraction_enabled,
      today: device.clock.today,
      track: (event) => void telemetry.track(event),
    });
  scanners.set(records, scanner);
  return scanner;
}

export function useScan(ticketId: string): Scan | undefined {
  return useObservable(useScanner().scans)[ticketId];
}
