import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The calendar day where this code runs. Days are `YYYY-MM-DD` and never pass through UTC. */
export function localDay(moment: Date): string {
  return format(moment, 'yyyy-MM-dd');
}

export function daysAfter(day: string, days: number): string {
  return localDay(addDays(parseISO(day), days));
}

export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}
