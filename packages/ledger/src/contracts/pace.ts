import type { FarmReader } from '../store/farm-reader';
import { daysBetween } from '../values/day';
import { DECIMALS, divide, sumOf } from '../values/exact';
import { countOf } from '../values/format';
import type { Contract } from './contract';
import { leftToDeliverBu } from './terms';

const RECENT_TICKETS = 20;

/** The farm's own average load, over its latest tickets. Null until it has hauled one. */
export async function averageLoadBu(farm: FarmReader): Promise<number | null> {
  const latest = { key: ['reviewed'], reverse: true, limit: RECENT_TICKETS };
  const recent = await farm.range('tickets', { index: 'byStatus', ...latest });
  const loads = recent.filter((ticket) => !ticket.isOpeningBalance);
  const bushels = sumOf(loads, (ticket) => ticket.netBushels);
  return loads.length > 0 ? divide(bushels, loads.length, DECIMALS.bushels) : null;
}

function timeLeft({ startDate, endDate }: Contract, today: string, ending: string): string {
  const days = daysBetween(today, endDate);
  if (today < startDate) return `starts in ${countOf(daysBetween(today, startDate), 'day')}`;
  if (days < 0) return `${countOf(-days, 'day')} overdue`;
  return days === 0 ? 'due today' : `${countOf(days, 'day')}${ending}`;
}

/** "about 4 loads left, 6 days". Null when nothing is left to haul. */
export function describePace(contract: Contract, averageLoad: number | null, today: string): string | null {
  const left = leftToDeliverBu(contract);
  if (left === 0) return null;
  if (!averageLoad) return timeLeft(contract, today, ' left');
  return `about ${countOf(Math.ceil(left / averageLoad), 'load')} left, ${timeLeft(contract, today, '')}`;
}
