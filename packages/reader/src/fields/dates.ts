import { isExists } from 'date-fns/isExists';

const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const MONTH = `(?:${MONTHS.join('|').replace('OCT', '[O0D]CT').replace('NOV', 'N[O0]V')})(?:UARY|RUARY|CH|[I1]L|E|Y|UST|TEMBER|T|OBER|EMBER)?`;
/** A clock time often follows with no space, so "2010:45" is the year 20 and not 2010. */
const YEAR = String.raw`(?:2[0689]\d\d(?!:\d\d(?!\d)|\d\d\d\d\d)|\d\d)`;

export const DATE_PATTERN = [
  String.raw`20\d\d ?[-/.] ?[01]?\d ?[-/.] ?[0-3]?\d`,
  String.raw`[0-3]?\d ?(?:[-/] ?[0-3]?\d ?[-/]|\.[0-3]?\d\.) ?${YEAR}`,
  String.raw`20\d\d[-/ ]${MONTH}[-/ ][0-3]?\d`,
  String.raw`[0-3]?\d[-/ .]?${MONTH}[-/ .,]{0,2}${YEAR}`,
  String.raw`${MONTH}[-/ .]{0,2}[0-3]?\d(?:ST|ND|RD|TH)?(?:[-/ .,']{1,3}${YEAR}|20\d\d)`,
].join('|');

export interface Day {
  /** YYYY-MM-DD. */
  day: string;
  /** Whether it had to be read day first, or could be. */
  order: 'clear' | 'either' | 'day first';
  /** A slashed zero in the year was read as another digit. */
  mended: boolean;
}

function dayOf(year: number, month: number, date: number, order: Day['order']): Day | null {
  const fullYear = 2000 + (year % 100);
  if (fullYear > 2079 || !isExists(fullYear, month - 1, date)) return null;
  return {
    day: [fullYear, month, date].map((part) => String(part).padStart(2, '0')).join('-'),
    order,
    mended: year > 2099,
  };
}

/** Reads text that `DATE_PATTERN` matched. Month first, as in the United States. */
export function parseDay(text: string): Day | null {
  const name = new RegExp(MONTH).exec(text)?.[0];
  const parts = (name ? text.replace(name, ' ') : text).match(/\d{1,2}(?=20\d\d$)|\d+/g)!;
  const [first, second, third] = parts.map(Number) as [number, number, number];
  if (name) {
    const month = MONTHS.indexOf(name.slice(0, 3).replace(/0|D(?=CT)/, 'O')) + 1;
    return first > 31 ? dayOf(first, month, second, 'clear') : dayOf(second, month, first, 'clear');
  }
  if (first > 999) return dayOf(first, second, third, 'clear');
  if (first > 12) return dayOf(third, second, first, 'day first');
  return dayOf(third, first, second, second > 12 || first === second ? 'clear' : 'either');
}
