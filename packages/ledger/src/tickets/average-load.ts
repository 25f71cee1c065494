import type { FarmReader } from '../kernel/farm-reader';
import { DECIMALS, divide, sumOf } from '../values/exact';

const RECENT_TICKETS = 20;

/** The farm's own average load, over its latest tickets. Null until it has hauled one. */
export async function averageLoadBu(farm: FarmReader): Promise<number | null> {
  const latest = { key: ['reviewed'], reverse: true, limit: RECENT_TICKETS };
  const recent = await farm.range('tickets', { index: 'byStatus', ...latest });
  const loads = recent.filter((ticket) => !ticket.isOpeningBalance);
  const bushels = sumOf(loads, (ticket) => ticket.netBushels);
  return loads.length > 0 ? divide(bushels, loads.length, DECIMALS.bushels) : null;
}
