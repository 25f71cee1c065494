import { daysBetween } from '../values/day';
import { countOf } from '../values/format';
import { leftToDeliverBu } from './progress';
import type { Contract } from './records';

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
