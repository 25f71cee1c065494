import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import { decide, type Choice } from './choice';
import type { Clue } from './clue';

const MONTHS = 'JANUARY FEBRUARY MARCH APRIL MAY JUNE JULY AUGUST SEPTEMBER OCTOBER NOVEMBER DECEMBER'.split(
  ' ',
);

/** Where two fit a saved ticket equally, as on the 10th of October, the earlier is taken. */
export const DATE_PATTERNS = ['M/d/', 'd/M/', 'MMM/d/', 'd/MMM/', 'MMMM/d/', 'd/MMMM/']
  .flatMap((start) => [`${start}yyyy`, `${start}yy`])
  .concat('yyyy/M/d', 'yyyy/MMM/d');

/** The ways that a pattern prints a day: with its numbers padded, and not. */
export function spellDay(day: string, pattern: string): string[] {
  const [year, month, date] = day.split('-') as [string, string, string];
  const name = MONTHS[Number(month) - 1]!;
  const spelled = (write: (number: string) => string): string => {
    const parts = {
      yyyy: year,
      yy: year.slice(2),
      MMMM: name,
      MMM: name.slice(0, 3),
      M: write(month),
      d: write(date),
    };
    // Nothing need stand between a month's name and a number.
    return pattern.replace(
      /\/?M{3,}\/?|\w+/g,
      (part) => parts[part.replace(/\//g, '') as keyof typeof parts],
    );
  };
  const padded = spelled(String);
  return pattern.startsWith('y')
    ? [padded]
    : [...new Set([padded, spelled((number) => String(Number(number)))])];
}

/** Every day that differs from one in a single part. */
function daysLike(day: string): string[] {
  const [year, month, date] = day.split('-').map(Number) as [number, number, number];
  const upTo = (count: number): number[] => Array.from({ length: count }, (_, at) => at + 1);
  return [
    ...upTo(31).map((each) => [year, month, each]),
    ...upTo(12).map((each) => [year, each, date]),
    ...upTo(5).map((each) => [year + each - 3, month, date]),
  ]
    .filter(([y, m, d]) => isExists(y!, m! - 1, d!))
    .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join('-'));
}

/** Tickets come in runs, so a day close to a saved one, or to today, is the likelier. */
export function readDay(clue: Clue, knownDays: readonly string[]): Choice<string> | undefined {
  const patterns = [...new Set(clue.places.map(({ datePattern }) => datePattern!))];
  const known = [...new Set(knownDays)].map((day) => parseISO(day));
  const options = new Map<string, { value: string; seen: number; prior: number }>();
  let best = knownDays[0]!;
  for (let round = 0; round < 4; round++) {
    for (const day of daysLike(best).filter((each) => !options.has(each))) {
      const spellings = patterns.flatMap((pattern) => spellDay(day, pattern));
      const at = parseISO(day);
      const away = Math.min(...known.map((each) => Math.abs(differenceInCalendarDays(at, each))));
      const prior = away <= 4 ? 3 : away <= 12 ? 1 : away <= 60 ? 0.2 : 0.03;
      options.set(day, { value: day, seen: Math.max(...spellings.map((text) => clue.oddsOf(text))), prior });
    }
    const next = decide([...options.values()])?.value ?? best;
    if (next === best) break;
    best = next;
  }
  return decide([...options.values()]);
}
