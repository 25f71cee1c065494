import { format, isValid, parse } from 'date-fns';

const STORED = 'yyyy-MM-dd';
const TYPED = ['M/d/yy', 'M/d/yyyy', 'yyyy/M/d', 'M/d', 'MMddyy', 'MMddyyyy'];

function parseAs(text: string, pattern: string): Date | undefined {
  const date = parse(text, pattern, new Date());
  // date-fns takes "202" as a year, which is only a year half typed.
  return isValid(date) && date.getFullYear() >= 1900 ? date : undefined;
}

export function toDate(day: string): Date | undefined {
  return parseAs(day, STORED);
}

export function toDay(date: Date): string {
  return format(date, STORED);
}

/** The day that was typed, month first. Text that is no day is kept as it is, for the form to refuse. */
export function readTypedDay(text: string): string {
  const slashed = text.trim().replace(/[-., ]+/g, '/');
  const date = TYPED.map((pattern) => parseAs(slashed, pattern)).find(Boolean);
  return date ? toDay(date) : text;
}

export function showDay(day: string): string {
  const date = toDate(day);
  return date ? format(date, 'MM/dd/yyyy') : day;
}
