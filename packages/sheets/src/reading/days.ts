/** The ledger reads a written day. What is added here is what the rest of the file tells, and Excel's own dates. */
import { bareDay, dayOf, parseMonth, splitDay, swapped, type WrittenDay } from '@grain/ledger';
import { dayOfSerial } from '../files/excel-days';
import type { Cell } from '../files/sheet';
import { quoted, type Reading } from './field';

export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Excel's count of days, from 1982 to 2064: what a date turns into when its cell loses its format. */
const SERIAL = /^[345]\d{4}([.,]\d+)?$/;

function realDay(written: WrittenDay): Reading<string> {
  return dayOf(written) ?? { cause: 'is not a real date' };
}

function onlyOrder(written: WrittenDay | undefined): DateOrder | undefined {
  if (!written?.mark) return undefined;
  const { month: first, day: second } = written;
  if (first > 12 && first <= 31 && second <= 12) return 'day-first';
  return second > 12 && second <= 31 && first <= 12 ? 'month-first' : undefined;
}

/** A date that can only be read in each order, where the file has one. */
export type DateClues = Partial<Record<DateOrder, Cell>>;

export function noteDateClue(clues: DateClues, cell: Cell): void {
  const order = onlyOrder(splitDay(String(cell)));
  if (order) clues[order] ??= cell;
}

const CHOOSE = 'Say whether the month or the day comes first';

function readNumbered(written: WrittenDay, clues: DateClues, chosen?: DateOrder): Reading<string> {
  const { month: first, day: second, mark, year } = written;
  const read = (order: DateOrder): Reading<string> =>
    realDay(order === 'day-first' ? swapped(written) : written);
  if (chosen || first === second) return read(chosen ?? 'month-first');
  const { 'day-first': dayFirst, 'month-first': monthFirst } = clues;
  const only = onlyOrder(written);

  if (monthFirst !== undefined) {
    const cause = `has the day first, but ${quoted(monthFirst)} in this file has the month first`;
    return only === 'day-first' ? { cause } : read('month-first');
  }
  // Dots are the mark of countries that put the day first, and 26-10-12 may even begin with its year.
  if (mark === '.' && dayFirst !== undefined) return read('day-first');
  if (only === 'day-first')
    return year.length === 4
      ? read(only)
      : { cause: `does not begin with a month. ${CHOOSE}`, settledBy: 'dates' };
  if (first > 12 || (mark !== '.' && dayFirst === undefined)) return read('month-first');
  const why = dayFirst === undefined ? '' : `, since ${quoted(dayFirst)} in this file has the day first`;
  return { cause: `could be either of two dates${why}. ${CHOOSE}`, settledBy: 'dates' };
}

/** `5/8/26` is 8 May, unless another order was chosen or the file's other dates cast doubt on that. */
export function readDay(cell: Cell, clues: DateClues = {}, chosen?: DateOrder): Reading<string> {
  const written = splitDay(String(cell));
  if (written) return written.mark ? readNumbered(written, clues, chosen) : realDay(written);
  const text = bareDay(String(cell));
  if (SERIAL.test(text)) return dayOfSerial(parseInt(text, 10)) ?? null;
  return { cause: 'is not a date with a day, a month and a year, like 10/12/2026' };
}

/** A futures month as it is typed, or the date that Excel makes of one. */
export function readMonth(cell: Cell): Reading<string> {
  const text = bareDay(String(cell));
  const month = SERIAL.test(text) ? undefined : parseMonth(text);
  if (month) return month;
  const day = readDay(cell);
  // Excel takes a typed "Dec 26" for the 26th of December, in whatever year it happens to be.
  return typeof day === 'string' && day.endsWith('-01')
    ? day.slice(0, 7)
    : { cause: 'is not a month with its year, like Dec 2026' };
}
