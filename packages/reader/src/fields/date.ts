import { parseDay } from './dates';
import { digitsOf } from './figures';
import { settle, type Finding } from './finding';
import type { Page } from './page';
import type { Figure } from './tokens';

/** A date whose strokes were lost, or read as ones and sevens: 0712926, 07/2926. */
function garbledDay(page: Page, figure: Figure): string | undefined {
  const after = page.figures.find(
    (next) => next.line === figure.line && next.start === figure.end + 1 && next.form === 'number',
  );
  const digits = digitsOf(figure) + (after ? digitsOf(after) : '');
  const parts =
    /^(20\d\d)([01]\d)([0-3]\d)$/.exec(digits) ??
    /^(0\d|1[0-2]|\d)[17]??([0-3]\d|\d)[17]??((?:20)?[23]\d)$/.exec(digits);
  return parts ? parseDay(parts.slice(1).join('/'))?.day : undefined;
}

/** `dayFirstToo` where the ticket is from a country in which 05/08 may be the fifth of August. */
export function findDate(
  page: Page,
  today: string | undefined,
  dayFirstToo: boolean,
): Finding<string> | null {
  const isNamed = page.figures.some((figure) => figure.form === 'date' && page.chance(figure, 'date') > 0.5);
  return settle(
    page.figures.flatMap((figure) => {
      const named = page.chance(figure, 'date');
      if (figure.form !== 'date') {
        const value = named > 0.3 ? garbledDay(page, figure) : undefined;
        return value ? [{ value, chance: named, sure: 0.4, place: figure }] : [];
      }
      const read = parseDay(figure.text);
      if (!read) return [];
      const chance = named + (1 - named) * (isNamed ? 0.3 : 0.95) * (1 - page.chance(figure, 'otherDate'));
      const isOdd =
        read.order === 'day first' ||
        (read.order === 'either' && dayFirstToo) ||
        read.day > (today ?? '2040');
      return [{ value: read.day, chance, sure: figure.sure * (isOdd ? 0.5 : 1), place: figure }];
    }),
  );
}
