import { differenceInCalendarDays, format, parseISO } from 'date-fns';

/** The calendar day where this code runs. Days are `YYYY-MM-DD` and never pass through UTC. */
export function localDay(moment: Date): string {
  return format(moment, 'yyyy-MM-dd');
}

export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}
