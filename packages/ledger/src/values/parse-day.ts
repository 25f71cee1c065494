/** Days as people write them, in a form, a file or on paper. They are read as text, so no time zone can move one. */
import { isExists } from 'date-fns/isExists';
import { fullYear, monthNumber } from './parse-month';

const LONGEST_DAY = 60;

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME =
  /(t|,? (at )?)(\d{1,2}:\d\d(:\d\d([.,]\d+)?)? ?([ap]\.?m\.?)?|\d{1,2} ?[ap]m) ?([a-z]{1,4})? ?([+-]\d\d:?(\d\d)?)?$/;

/** With a `mark`, two numbers come before the year, and they are taken month first. */
const SHAPES = [
  /^(?<year>\d{4})[-/. ](?<month>\d\d?|[a-z]+)[-/. ](?<day>\d\d?)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<month>\d\d?) ?(?<mark>[-/.]) ?(?<day>\d\d?) ?\k<mark> ?(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]+)[-/., ]*(?<day>\d\d?)(?:st|nd|rd|th)?[-/., ]+'?(?<year>\d{4}|\d\d)$/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]*(?<month>[a-z]+)[-/., ]*'?(?<year>\d{4}|\d\d)$/,
];

/** The parts of a written day, which need not be a real one. */
export interface WrittenDay {
  year: string;
  month: number;
  day: number;
  /** What stands between the numbers, where the month and the day could be the other way round: `/` in 5/8/26. */
  mark?: string;
}

/** In lower case, without its weekday or its time. */
export function bareDay(text: string): string {
  return text
    .trim()
    .slice(0, LONGEST_DAY)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY, '')
    .replace(TIME, '');
}

export function splitDay(text: string): WrittenDay | undefined {
  const bare = bareDay(text);
  const parts = SHAPES.find((shape) => shape.test(bare))?.exec(bare)?.groups;
  if (!parts) return undefined;
  const { year = '', month = '', day, mark } = parts;
  return { year, month: Number(month) || monthNumber(month), day: Number(day), mark };
}

/** `YYYY-MM-DD`, if there is such a day in 1900 to 2099. A year of two digits is 1970 to 2069. */
export function dayOf({ year, month, day }: WrittenDay): string | undefined {
  const written = [fullYear(year), month, day].map((part) => String(part).padStart(2, '0')).join('-');
  const isReal = /^(19|20)\d\d-/.test(written) && isExists(Number(fullYear(year)), month - 1, day);
  return isReal ? written : undefined;
}

/** The same numbers read day first. */
export function swapped({ month, day, ...rest }: WrittenDay): WrittenDay {
  return { ...rest, month: day, day: month };
}

/** `5/8/26`, `8 May 2026` and `Fri 2026-05-08 1:39 pm` are all 2026-05-08. */
export function parseDay(text: string): string | undefined {
  const written = splitDay(text);
  return written && dayOf(written);
}
