/** At harvest each load is much like the one before, so the form starts from that. */
import type { FarmReader } from '../kernel/farm-reader';
import { first, scan } from '../kernel/scan';
import { isHarvestIn } from '../plantings/loads';
import { daysAfter } from '../values/day';
import type { Movement } from './records';

/** Rain can stop a harvest for weeks. */
const REMEMBERED_DAYS = 30;
const MOST_REMEMBERED = 100;

/** Newest first. A plain In that names no field or truck is an opening figure, and no load. */
function recentLoads(farm: FarmReader, today: string, limit: number = MOST_REMEMBERED): Promise<Movement[]> {
  const recent = { index: 'byDate', from: daysAfter(today, -REMEMBERED_DAYS), reverse: true, limit } as const;
  return scan(
    farm,
    'movements',
    recent,
    (leg) => isHarvestIn(leg) && Boolean(leg.netLbs ?? leg.fieldId ?? leg.truck),
  );
}

/** Whether the farm has a bin, and has shown that it hauls to it from the field. */
export async function haulsToBins(farm: FarmReader, today: string): Promise<boolean> {
  const bins = (await farm.range('bins', { index: 'all' })).filter(({ archived }) => !archived);
  if (bins.length === 0) return false;
  return (
    bins.some(({ driesIntoId }) => driesIntoId) ||
    (await first(farm, 'fields', { index: 'byAlias', key: [null] })) !== undefined ||
    (await recentLoads(farm, today, 1)).length > 0
  );
}

export interface NextLoad {
  /** This person's last load, or else the farm's. */
  last: Movement | undefined;
  /** Grain dries in the field, so a reading is good only overnight. */
  moisturePct: number | null;
  /** Each truck with what it last weighed empty, the latest used first. */
  trucks: { truck: string; tareLbs: number | null }[];
}

export async function nextLoad(farm: FarmReader, userId: string, today: string): Promise<NextLoad> {
  const loads = await recentLoads(farm, today);
  const own = loads.find(({ createdBy }) => createdBy === userId);
  const [latest] = loads;
  // Somebody else's truck is not this person's.
  const last = own ?? (latest && { ...latest, truck: null, tareLbs: null });
  const tares = new Map<string, number | null>();
  for (const { truck, tareLbs } of loads) if (truck) tares.set(truck, tares.get(truck) ?? tareLbs);
  return {
    last,
    moisturePct: last && last.date >= daysAfter(today, -1) ? last.moisturePct : null,
    trucks: [...tares].map(([truck, tareLbs]) => ({ truck, tareLbs })),
  };
}
