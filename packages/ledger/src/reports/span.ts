import type { FarmReader } from '../kernel/farm-reader';
import { first, scan } from '../kernel/scan';
import { defaultCropYear } from '../lists/crop-year';
import { isHarvestHauled, isHarvestIn } from '../plantings/loads';

/** Where the farm's records lie, so that a report can open on the latest and offer the rest. */
export interface RecordSpan {
  firstDay: string;
  lastDay: string;
  lastPaidOn: string;
  lastCropYear: number;
  lastHarvestDay: string;
}

interface DatedRow {
  date: string;
  cropYear?: number | null;
}

/** The last loads, up to `today`, to leave the field for a bin and for a buyer. */
async function lastHarvested(farm: FarmReader, today: string): Promise<DatedRow[]> {
  const latest = { to: today, reverse: true, limit: 1 };
  const binned = await scan(farm, 'movements', { index: 'byDate', ...latest }, isHarvestIn);
  const hauled = await scan(
    farm,
    'tickets',
    { index: 'bySource', key: ['field', 'reviewed'], ...latest },
    isHarvestHauled,
  );
  return [...binned, ...hauled.map(({ sortDate, cropYear }) => ({ date: sortDate, cropYear }))];
}

export async function recordSpan(farm: FarmReader, today: string): Promise<RecordSpan> {
  const ends = (reverse: boolean): Promise<(DatedRow | undefined)[]> =>
    Promise.all(
      (['payments', 'deliveries', 'movements'] as const).map((table) =>
        first(farm, table, { index: 'byDate', reverse }),
      ),
    );
  const [oldest, newest] = [await ends(false), await ends(true)];
  const days = [...oldest, ...newest].flatMap((row) => row?.date ?? []).sort();
  const [payment, ...grain] = newest;
  // The last load out of a bin may be of an older crop than the last harvest.
  const harvested = await lastHarvested(farm, today);
  const cropYears = [...grain, ...harvested].flatMap((row) =>
    row ? (row.cropYear ?? defaultCropYear('', row.date)) : [],
  );
  return {
    firstDay: days[0] ?? today,
    lastDay: days.at(-1) ?? today,
    lastPaidOn: payment?.date ?? today,
    lastHarvestDay:
      harvested
        .map(({ date }) => date)
        .sort()
        .at(-1) ?? today,
    lastCropYear: cropYears.length > 0 ? Math.max(...cropYears) : defaultCropYear('', today),
  };
}
