import { parseDay } from './dates';
import { textOf } from './line';
import { settleLookAlikes } from './look-alikes';
import { settle, type Finding } from './finding';
import type { Page } from './page';
import type { Figure } from './tokens';

/** A guess at a date whose strokes were lost or read as digits, or the reverse: 0712926, 07/2926, 9//2026, 89/12/25. */
function garbledDay(figure: Figure): string | undefined {
  const text = settleLookAlikes(textOf(figure.line.glyphs)).replace(/ (?=\d\d?:).*/, '');
  const run =
    [...text.matchAll(/[\d/.-]+/g)].find(({ 0: found, index }) => index + found.length > figure.start)?.[0] ??
    '';
  const mended = run
    .replace(/^0\//, '01/')
    .replace('//', '/1/')
    .replace(/^[689](?=\d\D)/, '0')
    .replace(/(?<=\D)[689](?=\d\D)/, '0');
  const parts =
    /^(20\d\d)\D?([01]\d)\D?([0-3]\d)$/.exec(mended) ??
    /^(0\d|1[0-2]|\d)[17/.-]??([0-3]\d|\d)[17/.-]??((?:20)?[23]\d)$/.exec(mended);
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
      const read = figure.form === 'date' ? parseDay(figure.text) : null;
      if (!read) {
        const value = named > 0.2 ? garbledDay(figure) : undefined;
        return value ? [{ value, chance: named, sure: 0.4, place: figure }] : [];
      }
      const chance = named + (1 - named) * (isNamed ? 0.3 : 0.95) * (1 - page.chance(figure, 'otherDate'));
      const runsOn =
        /\d/.test(figure.line.glyphs[figure.end]?.char ?? '') &&
        !page.figures.some(
          (next) => next.line === figure.line && next.start === figure.end && next.form === 'time',
        );
      const isOdd =
        runsOn ||
        read.mended ||
        /[A-Z].*\/|\/.*[A-Z]/.test(figure.text) ||
        read.order === 'day first' ||
        (read.order === 'either' && dayFirstToo) ||
        read.day > (today ?? '2040');
      return [{ value: read.day, chance, sure: figure.sure * (isOdd ? 0.5 : 1), place: figure }];
    }),
  );
}
