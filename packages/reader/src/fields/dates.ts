import { dayOf, splitDay, swapped } from '@grain/ledger';

const MONTH =
  '(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|[O0D]CT|N[O0]V|DEC)(?:UARY|RUARY|CH|[I1]L|E|Y|UST|TEMBER|T|OBER|EMBER)?';
/** A clock time often follows with no space, so "2610:45" is the year 26. A slashed zero may be read as 6, 8 or 9. */
const YEAR = String.raw`(?:20[2-6]\d|2[0689]\d\d(?!:\d\d(?!\d)|\d\d\d\d\d)|\d\d)`;

/** Finds a date among other print. */
export const DATE_PATTERN = [
  String.raw`20\d\d ?[-/.] ?[01]?\d ?[-/.] ?[0-3]?\d`,
  String.raw`[0-3]?\d ?(?:[-/] ?[0-3]?\d ?[-/]|\.[0-3]?\d\.) ?${YEAR}`,
  String.raw`20\d\d[-/ ]${MONTH}[-/ ][0-3]?\d`,
  String.raw`[0-3]?\d[-/ .]?${MONTH}[-/ .,]{0,2}${YEAR}`,
  String.raw`${MONTH}[-/ .]{0,2}[0-3]?\d(?:ST|ND|RD|TH)?(?:[-/ .,']{1,3}${YEAR}|20\d\d)`,
].join('|');

/** The order that a form asks for beside its date, as in "Date (y/m/d)". */
export type DateOrder = 'year first' | 'day first';

export interface Day {
  /** YYYY-MM-DD. */
  day: string;
  /** Whether it had to be read day first, or could be. */
  order: 'clear' | 'either' | 'day first';
  /** A slashed zero in the year was read as another digit. */
  mended: boolean;
}

/** Reads text that `DATE_PATTERN` matched. Month first, as in the United States, unless the form `asks` otherwise. */
export function readDay(text: string, asks?: DateOrder): Day | null {
  const spelt = text
    .replace(/[0D]CT/, 'OCT')
    .replace('N0V', 'NOV')
    .replace('PR1L', 'PRIL')
    .replace(/ ?([-/]) ?/g, '/')
    .replace(/(?<=[A-Z]\W*\d\d?)(?=20\d\d$)/, ' ');
  const clear = spelt.replace(/2[689](?=\d\d$)/, '20');
  const written = splitDay(
    asks === 'year first' && /^\d\d\W\d\d?\W\d\d?$/.test(clear) ? `20${clear}` : clear,
  );
  if (!written) return null;
  const isOpen = written.mark !== undefined && written.month !== written.day;
  const isDayFirst = isOpen && (asks === 'day first' || written.month > 12);
  const day = dayOf(isDayFirst ? swapped(written) : written);
  const order = asks || !isOpen ? 'clear' : isDayFirst ? 'day first' : written.day > 12 ? 'clear' : 'either';
  return day && day >= '2000' ? { day, order, mended: clear !== spelt } : null;
}
