import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

/** date-fns alone is too willing: it reads a year half typed, "10/12/2", as 2002. */
const TYPED: [shape: RegExp, pattern: string][] = [
  [/^\d\d?\/\d\d?$/, 'M/d'],
  [/^\d\d?\/\d\d?\/\d\d$/, 'M/d/yy'],
  [/^\d\d?\/\d\d?\/\d{4}$/, 'M/d/yyyy'],
  [/^\d{4}\/\d\d?\/\d\d?$/, 'yyyy/M/d'],
  [/^\d{6}$/, 'MMddyy'],
  [/^\d{8}$/, 'MMddyyyy'],
];

function ifReal(date: Date): Date | undefined {
  return isValid(date) ? date : undefined;
}

export function toDate(day: string): Date | undefined {
  return /^\d{4}-\d\d-\d\d$/.test(day) ? ifReal(parseISO(day)) : undefined;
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
  const slashed = text.trim().replace(/[-., ]+/g, '/');
  const pattern = TYPED.find(([shape]) => shape.test(slashed))?.[1];
  const date = pattern && ifReal(parse(slashed, pattern, today));
  if (!date) return text;
  if (pattern !== 'M/d') return toDay(date);

  const daysAhead = differenceInCalendarDays(date, today);
  const years = daysAhead > REACH[looks].ahead ? -1 : -daysAhead > REACH[looks].back ? 1 : 0;
  const moved = ifReal(parse(slashed, pattern, addYears(today, years)));
  return moved ? toDay(moved) : text;
}

export function showDay(day: string): string {
  const date = toDate(day);
  return date ? lightFormat(date, 'MM/dd/yyyy') : day;
}
