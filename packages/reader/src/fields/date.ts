import { facts, type Choose } from './chooser';
import type { Evidence } from './clues';
import { readDay, type DateOrder } from './dates';
import { decide, doubted, type Decision, type Finding } from './finding';
import { textOf } from './line';
import { settleLookAlikes } from './look-alikes';
import type { Page } from './page';
import type { Figure } from './tokens';
import { CLARITY } from './tuning';

/** A guess at a date whose strokes were lost or read as digits, or the reverse: 0712926, 07/2926, 9//2026, 89/12/25. */
function garbledDay(figure: Figure): string | undefined {
  const text = settleLookAlikes(textOf(figure.line.glyphs))
    .replace(/(?: \d\d?|(?<=\d)\d\d):.*/, '')
    // By hand, a 6 is much like a G.
    .replace(/(?<=\d[/-](?:20)?2)G/, '6');
  const run =
    [...text.matchAll(/[\d/.-]+/g)].find(({ 0: found, index }) => index + found.length > figure.start)?.[0] ??
    '';
  const mended = run
    .replace(/^0\//, '01/')
    .replace('//', '/1/')
    .replace(/^(\d\d)\d(?=\d\d\/\d\d$)|(?<=^\d\d\/)(\d\d)\d(?=[23]\d$)/, '$1$2/')
    .replace(/^[689](?=\d\D)/, '0')
    .replace(/(?<=\D)[689](?=\d\D)/, '0');
  const parts =
    /^(20\d\d)\D?([01]\d)\D?([0-3]\d)$/.exec(mended) ??
    /^(0\d|1[0-2]|\d)[17/.-]??([0-3]\d|\d)[17/.-]??((?:20)?[23]\d)$/.exec(mended);
  return parts ? readDay(parts.slice(1).join('/'))?.day : undefined;
}

/** A date written into a form's blanks, with the century printed among them: Date ___10-14___ 20_26_. */
function inBlanks({ page, neighbours }: Evidence): Finding<string> | null {
  for (const label of page.labels.filter(({ kind }) => kind === 'date')) {
    const places = neighbours.along(label, 'right', 5);
    const parts = /^([A-Z]{3,9}|\d\d?)\W+(\d\d?)\W+(?:20\W*)?([23]\d)(?!\d)/.exec(
      places.map(({ text }) => text).join(' '),
    );
    const value = parts && readDay(parts.slice(1).join('/'))?.day;
    if (value) return doubted({ value, confidence: 1, places: places.slice(0, 1) });
  }
  return null;
}

function orderAsked(page: Page): DateOrder | undefined {
  const says = (pattern: RegExp): boolean => page.lines.some(({ glyphs }) => pattern.test(textOf(glyphs)));
  if (says(/\bY+[-/]M+[-/]D+\b/i)) return 'year first';
  return says(/\bD+[-/]M+[-/]Y+\b/i) ? 'day first' : undefined;
}

/** Whether digits follow that are not the time of day, so that the date may end elsewhere. */
function runsOn(page: Page, figure: Figure): boolean {
  const isTime = (next: Figure): boolean =>
    next.line === figure.line && next.start === figure.end && next.form === 'time';
  return /\d/.test(figure.line.glyphs[figure.end]?.char ?? '') && !page.figures.some(isTime);
}

/** `dayFirstToo` where the ticket is from a country in which 05/08 may be the fifth of August. */
export function findDate(
  evidence: Evidence,
  choose: Choose,
  today: string | undefined,
  dayFirstToo: boolean,
): Decision<string> {
  const { page } = evidence;
  const asks = orderAsked(page);
  const days = page.figures.flatMap((figure) => {
    if (page.chance(figure, 'otherDate') > 0.9) return [];
    const read = figure.form === 'date' ? readDay(figure.text, asks) : null;
    if (!read) {
      const couldBe =
        page.chance(figure, 'date') > 0.2 ||
        /\/.*\d{3}|\d{3}.*\/|\d{8} ?\d\d?:\d\d/.test(textOf(figure.line.glyphs));
      const value = couldBe ? garbledDay(figure) : undefined;
      return value ? [{ figure, value, flaw: 'garbled' }] : [];
    }
    const isOdd =
      read.mended ||
      /[A-Z].*\/|\/.*[A-Z]/.test(figure.text) ||
      read.order === 'day first' ||
      (read.order === 'either' && dayFirstToo) ||
      read.day > (today ?? '2040');
    return [{ figure, value: read.day, flaw: isOdd ? 'odd' : runsOn(page, figure) ? 'runs on' : '' }];
  });
  const present = evidence.labelsPresent('date');
  const candidates = days.map(({ figure, value, flaw }) => {
    const others = days
      .filter(
        (other) =>
          other.figure !== figure && !(other.flaw === 'garbled' && other.figure.line === figure.line),
      )
      .map((other) => other.value);
    const own = facts(
      flaw,
      others.every((other) => other === value) && 'only day',
      others.includes(value) && 'same day again',
      others.some((other) => other < value) && 'earlier day printed',
      others.some((other) => other > value) && 'later day printed',
    );
    return {
      value,
      clues: { ...evidence.about(figure), ...present, ...own },
      sure: figure.sure * (flaw ? CLARITY.odd : 1),
      places: [figure],
    };
  });
  const decision = decide(choose, 'date', candidates, present);
  const anyDay = candidates.find(({ clues }) => !clues.garbled);
  const guess = anyDay && doubted({ value: anyDay.value, confidence: anyDay.sure, places: anyDay.places });
  return { ...decision, finding: decision.finding ?? inBlanks(evidence) ?? guess ?? null };
}
