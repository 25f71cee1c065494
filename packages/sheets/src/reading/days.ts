/** Dates as people write them. They are read as text, so no time zone can move one. */
import { fullYear, input, monthNumber, parseMonth } from '@grain/ledger';
import { dayOfSerial } from '../files/excel-days';
import type { Cell } from '../files/sheet';
import { quoted, type Reading } from './field';

export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const LONGEST_DATE = 60;

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME =
  /(t|,? (at )?)(\d{1,2}:\d\d(:\d\d([.,]\d+)?)? ?([ap]\.?m\.?)?|\d{1,2} ?[ap]m) ?([a-z]{1,4})? ?([+-]\d\d:?(\d\d)?)?$/;
const YEAR_FIRST = /^(\d{4})(?:[-/. ](\d\d?)[-/. ](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const NAME_FIRST = /^(?<name>[a-z]+)[-/., ]+(?<day>\d\d?)(?:st|nd|rd|th)?[-/., ]+'?(?<year>\d{4}|\d\d)$/;
const NAME_SECOND = /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]*(?<name>[a-z]+)[-/., ]*'?(?<year>\d{4}|\d\d)$/;
const NAME_AFTER_YEAR = /^(?<year>\d{4})[-/. ](?<name>[a-z]+)[-/. ](?<day>\d\d?)$/;
/** Excel's count of days, from 1982 to 2064: what a date turns into when its cell loses its format. */
const SERIAL = /^[345]\d{4}([.,]\d+)?$/;

function bare(cell: Cell): string {
  return String(cell)
    .slice(0, LONGEST_DATE)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY, '')
    .replace(TIME, '');
}

function dayOf(year: string, month: string | number, day: string | number): Reading<string> {
  const written = [fullYear(year), ...[month, day].map((part) => String(part).padStart(2, '0'))].join('-');
  return input.day.safeParse(written).data ?? { cause: 'is not a real date' };
}

function onlyOrder(cell: Cell): DateOrder | undefined {
  const [, first = 0, , second = 0] = (YEAR_LAST.exec(bare(cell)) ?? []).map(Number);
  if (first > 12 && first <= 31 && second <= 12) return 'day-first';
  return second > 12 && second <= 31 && first <= 12 ? 'month-first' : undefined;
}

/** A date that can only be read in each order, where the file has one. */
export type DateClues = Partial<Record<DateOrder, Cell>>;

export function noteDateClue(clues: DateClues, cell: Cell): void {
  const order = onlyOrder(cell);
  if (order) clues[order] ??= cell;
}

const CHOOSE = 'Say whether the month or the day comes first';

function readNumbered(cell: Cell, parts: string[], clues: DateClues, chosen?: DateOrder): Reading<string> {
  const [, first = '', separator, second = '', year = ''] = parts;
  const read = (order: DateOrder): Reading<string> =>
    order === 'month-first' ? dayOf(year, first, second) : dayOf(year, second, first);
  if (chosen || Number(first) === Number(second)) return read(chosen ?? 'month-first');
  const { 'day-first': dayFirst, 'month-first': monthFirst } = clues;
  const only = onlyOrder(cell);

  if (monthFirst !== undefined) {
    const cause = `has the day first, but ${quoted(monthFirst)} in this file has the month first`;
    return only === 'day-first' ? { cause } : read('month-first');
  }
  // Dots are the mark of countries that put the day first, and 26-10-12 may even begin with its year.
  if (separator === '.' && dayFirst !== undefined) return read('day-first');
  if (only === 'day-first')
    return year.length === 4
      ? read(only)
      : { cause: `does not begin with a month. ${CHOOSE}`, settledBy: 'dates' };
  if (Number(first) > 12 || (separator !== '.' && dayFirst === undefined)) return read('month-first');
  const why = dayFirst === undefined ? '' : `, since ${quoted(dayFirst)} in this file has the day first`;
  return { cause: `could be either of two dates${why}. ${CHOOSE}`, settledBy: 'dates' };
}

/** `5/8/26` is 8 May, unless another order was chosen or the file's other dates cast doubt on that. */
export function readDay(cell: Cell, clues: DateClues = {}, chosen?: DateOrder): Reading<string> {
  const text = bare(cell);
  const [, year, month, day, tightMonth = '', tightDay = ''] = YEAR_FIRST.exec(text) ?? [];
  if (year) return dayOf(year, month ?? tightMonth, day ?? tightDay);
  const numbered = YEAR_LAST.exec(text);
  if (numbered) return readNumbered(cell, numbered, clues, chosen);
  if (SERIAL.test(text)) return dayOfSerial(parseInt(text, 10)) ?? null;
  const named = (NAME_FIRST.exec(text) ?? NAME_SECOND.exec(text) ?? NAME_AFTER_YEAR.exec(text))?.groups;
  if (named) return dayOf(named.year ?? '', monthNumber(named.name ?? ''), named.day ?? '');
  return { cause: 'is not a date with a day, a month and a year, like 10/12/2026' };
}

/** A futures month as it is typed, or the date that Excel makes of one. */
export function readMonth(cell: Cell): Reading<string> {
  const text = bare(cell);
  const month = SERIAL.test(text) ? undefined : parseMonth(text);
  if (month) return month;
  const day = readDay(cell);
  // Excel takes a typed "Dec 26" for the 26th of December, in whatever year it happens to be.
  return typeof day === 'string' && day.endsWith('-01')
    ? day.slice(0, 7)
    : { cause: 'is not a month with its year, like Dec 2026' };
}
