import { parseDay } from '@grain/ledger/parse-day';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export function toDate(day: string): Date | undefined {
  return parseDay(day) === day ? parseISO(day) : undefined;
}

export function toDay(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/**
 * How many days back and ahead a day typed with no year may be before it is taken for another year's. Tomorrow stays
 * tomorrow, to be asked about, and a delivery window may have opened already.
 */
const REACH = {
  back: { back: Infinity, ahead: 14 },
  ahead: { back: 60, ahead: Infinity },
  around: { back: 183, ahead: 183 },
};

export type Looks = keyof typeof REACH;

/** The day that was typed, month first. Text that is no day is kept as it is, for the form to refuse. */
export function readTypedDay(text: string, looks: Looks = 'back', today: Date = new Date()): string {
  // A number pad has no slash, so any mark will do, or none.
  const slashed = text
    .trim()
    .replace(/^(\d\d)(\d\d)(\d\d|\d{4})$/, '$1/$2/$3')
    .replace(/[-., ]+/g, '/');
  if (!/^\d\d?\/\d\d?$/.test(slashed)) return parseDay(slashed) ?? text;

  const inYear = (years: number): string | undefined => parseDay(`${slashed}/${today.getFullYear() + years}`);
  const day = inYear(0);
  if (!day) return text;
  const daysAhead = differenceInCalendarDays(parseISO(day), today);
  return inYear(daysAhead > REACH[looks].ahead ? -1 : -daysAhead > REACH[looks].back ? 1 : 0) ?? text;
}

export function showDay(day: string): string {
  const date = toDate(day);
  return date ? lightFormat(date, 'MM/dd/yyyy') : day;
}
