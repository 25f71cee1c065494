import type { FarmReader } from '../kernel/farm-reader';
import { first } from '../kernel/scan';
import { defaultCropYear } from '../lists/crop-year';
import { lastHarvestDay } from './today';

/** Where the farm's records lie, so that a report can open on the latest and offer the rest. */
export interface RecordSpan {
  firstDay: string;
  lastDay: string;
  lastPaidOn: string;
  lastCropYear: number;
  lastHarvestDay: string;
}

export async function recordSpan(farm: FarmReader, today: string): Promise<RecordSpan> {
  const ends = (reverse: boolean): Promise<({ date: string; cropYear?: number | null } | undefined)[]> =>
    Promise.all(
      (['payments', 'deliveries', 'movements'] as const).map((table) =>
        first(farm, table, { index: 'byDate', reverse }),
      ),
    );
  const [oldest, newest] = [await ends(false), await ends(true)];
  const days = [...oldest, ...newest].flatMap((row) => row?.date ?? []).sort();
  const [payment, ...grain] = newest;
  const cropYears = grain.flatMap((row) => (row ? (row.cropYear ?? defaultCropYear('', row.date)) : []));
  return {
    firstDay: days[0] ?? today,
    lastDay: days.at(-1) ?? today,
    lastPaidOn: payment?.date ?? today,
    lastHarvestDay: (await lastHarvestDay(farm, today)) ?? today,
    lastCropYear: cropYears.length > 0 ? Math.max(...cropYears) : defaultCropYear('', today),
  };
}
