import type { Cell, SheetRow } from '../files/sheet';
import { type Field, type Fields, isFigure, type Matches } from './field';
import { type MarkClues, markIn, readFigure } from './figures';
import { isOtherUnit, wordsOf } from './headings';

const SAMPLE_ROWS = 200;
const VAGUE = 100;
const LOOSE = 200;

/** A heading with one of these is about something else than its last word: "Shrink Bushels", "Payment Date". */
const OTHER_MATTER =
  /^(shrink|dock|dockage|discount|remaining|balance|left|total|running|cumulative|ytd|due|paid|payment|check|settlement|settle|print|printed|base|dry|wet|drying|storage|freight|futures|basis|contract|start|end|year|acre|test|by|tare|gross|farm|driver)$/;

interface Heading {
  /** Its words run together, with and without the unit. */
  keys: string[];
  words: string[];
}

function headingOf(cell: Cell, { kind }: Field): Heading {
  const all = wordsOf(cell);
  const isUnit = (word: string): boolean =>
    isFigure(kind) &&
    (isOtherUnit(word, all) || word === (kind === 'pounds' ? 'lbs' : kind === 'price' ? 'bushels' : ''));
  const words = all.filter((word) => !isUnit(word));
  const unbracketed = isFigure(kind) ? [] : [wordsOf(String(cell).replace(/\(.*/s, '')).join('')];
  return { keys: [all.join(''), words.join(''), ...unbracketed], words };
}

function middleFigure(rows: SheetRow[], column: number): number {
  // Among decimal commas, 54.080 is a weight in pounds and not 54 bushels.
  const hasCommas = rows.some(({ cells }) => cells.some((cell) => markIn(cell, 'dollars') === 'comma'));
  const marks: MarkClues = { chosen: hasCommas ? 'comma' : 'point', seen: new Set() };
  const figures = rows
    .map(({ cells }) =>
      readFigure(String(cells[column] ?? '').replace(/[a-z%. ]{1,12}$/i, ''), 'dollars', marks),
    )
    .filter((figure) => typeof figure === 'number')
    .sort((a, b) => a - b);
  return figures[(figures.length - 1) >> 1] ?? NaN;
}

const NAME_WORDS = new Map<string, string[]>();

/** Our own few hundred names are split once each. */
function wordsOfName(name: string): string[] {
  if (!NAME_WORDS.has(name)) NAME_WORDS.set(name, wordsOf(name));
  return NAME_WORDS.get(name) ?? [];
}

function keysOf(name: string): string[] {
  return [wordsOfName(name).join(''), name.replaceAll(' ', '')];
}

/** How well a heading names a field: 0 is best, and undefined is not at all. */
function rankOf(field: Field, { keys, words }: Heading, middle: () => number): number | undefined {
  const isNamed = (name: string): boolean => keysOf(name).some((key) => keys.includes(key));
  const sure = field.names.findIndex(isNamed);
  if (sure >= 0) return sure;

  const vague = field.vague?.names.findIndex(isNamed) ?? -1;
  if (field.vague && vague >= 0) {
    const [figure, [least, most]] = [middle(), field.vague.range];
    return figure >= least && figure <= most ? VAGUE + vague : undefined;
  }

  // "Elevator Ticket No" and "Avg Moisture" end with a name that we know.
  const loose = field.names.findIndex((name) => {
    const known = wordsOfName(name);
    const before = words.slice(0, -known.length);
    const endsSo = before.length > 0 && words.slice(before.length).join(' ') === known.join(' ');
    return endsSo && name.length > 3 && before.length < 3 && !before.some((word) => OTHER_MATTER.test(word));
  });
  return loose < 0 ? undefined : LOOSE + loose;
}

/** Gives each field its likeliest column, and each column at most one field. */
export function matchColumns<F extends Fields>(fields: F, headings: Cell[], rows: SheetRow[]): Matches<F> {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const offers = Object.entries(fields).flatMap(([name, field]) =>
    headings.flatMap((heading, column) => {
      if (typeof heading === 'number' || !/\p{L}|#/u.test(heading)) return [];
      const rank = rankOf(field, headingOf(heading, field), () => middleFigure(sample, column));
      return rank === undefined ? [] : [{ name: name as keyof F & string, column, rank }];
    }),
  );
  const matches: Matches<F> = {};
  const taken = new Set<number>();
  const known = new Set(offers.filter(({ rank }) => rank < LOOSE).map(({ column }) => column));
  for (const { name, column, rank } of offers.sort((a, b) => a.rank - b.rank)) {
    if (name in matches || taken.has(column) || (rank >= LOOSE && known.has(column))) continue;
    matches[name] = column;
    taken.add(column);
  }
  // Other programs have a "Record ID" too, and count from 1. Ours never comes without the pounds a bushel.
  if (!('lbsPerBu' in matches)) delete matches.id;
  return matches;
}
