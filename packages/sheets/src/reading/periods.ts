/** A delivery period in one cell: "10/1/26 - 10/31/26", "Oct 1-15, 2026", "Oct/Nov 26", "FH Mar 2027". */
import { dayOf, fullYear, monthNumber, parseMonth } from '@grain/ledger';
import type { Cell } from '../files/sheet';
import type { Reading } from './field';

type Days = [first: string, last: string];
type ReadDay = (cell: Cell) => Reading<string>;

const LONGEST_PERIOD = 60;
const BETWEEN = /\s*(?:[-–—/]|\b(?:to|thru|through)\b)\s*/g;
const YEAR = /(?<=[a-z/ ,'])(\d{4}|\d\d)$/;

function daysOfMonth(month: string): Days {
  const last = [31, 30, 29, 28].map((day) =>
    dayOf({ year: month.slice(0, 4), month: Number(month.slice(5)), day }),
  );
  return [`${month}-01`, last.find(Boolean) ?? `${month}-28`];
}

function daysOf(text: string, readDay: ReadDay): Days | undefined {
  const [, half, rest = text] = /^([fl])h (.*)/.exec(text) ?? [];
  const month = parseMonth(rest);
  if (month) {
    const [first, last] = daysOfMonth(month);
    return [half === 'l' ? `${month}-16` : first, half === 'f' ? `${month}-15` : last];
  }
  const day = /[-/.a-z]/.test(text) ? readDay(text) : null;
  return typeof day === 'string' ? [day, day] : undefined;
}

/** Either end may leave its year, or the later its month, to the other. */
function rangeOf(from: string, to: string, readDay: ReadDay): Days | undefined {
  const monthName = /^[a-z]+/.exec(from)?.[0] ?? '';
  const end = daysOf(
    monthNumber(monthName) && /^\d\d?,? \d{4}$/.test(to) ? `${monthName} ${to}` : to,
    readDay,
  );
  if (!end) return undefined;
  const year = Number(end[1].slice(0, 4));
  // "Oct 15" before a day is a day too, and not October 2015.
  const sharesYear = !/\d{4}/.test(from) && (end[0] === end[1] || !YEAR.test(from));
  const inYear = (year: number): Days | undefined =>
    daysOf(`${from}${/^\d\d?\/\d\d?$/.test(from) ? '/' : ' '}${fullYear(String(year))}`, readDay);
  const starts = [...(sharesYear ? [inYear(year), inYear(year - 1)] : []), daysOf(from, readDay)];
  const start = starts.find((days) => days && days[0] <= end[1]);
  return start && [start[0], end[1]];
}

/** Answers `first/last`. */
export function readPeriod(cell: Cell, readDay: ReadDay): Reading<string> {
  const text = String(cell).slice(0, LONGEST_PERIOD).toLowerCase().replace(/\s+/g, ' ');
  const day = readDay(cell);
  // A lone date is what Excel makes of a month. Of "Mar 27" it makes the 27th of March, in the year of the typing.
  if (typeof day === 'string' && day.endsWith('-01')) return daysOfMonth(day.slice(0, 7)).join('/');
  let days = typeof day === 'string' ? undefined : daysOf(text, readDay);
  for (const { index, 0: mark } of typeof day === 'string' ? [] : text.matchAll(BETWEEN))
    days ??= rangeOf(text.slice(0, index), text.slice(index + mark.length), readDay);
  return (
    days?.join('/') ?? { cause: 'is not a month or a span of days, like Oct 2026 or 10/1/26 - 10/31/26' }
  );
}
