import { type Cell, type Sheet, SheetError, type SheetRow } from '../files/sheet';
import type { Fields, Matches } from './field';
import { matchColumns } from './match-columns';
import { columnNamer } from './name-columns';
import { samplesOf } from './samples';
import { unitInCell } from './units';

/** How far down a header may stand, under titles and addresses. */
const HEADER_WITHIN = 40;
/** Titles are short, so the header also stands within this many cells that hold something. */
const HEADER_WITHIN_CELLS = 600;
/** A row that names this many fields is the header, and no later one need be tried. */
const SURELY_HEADER = 6;

/** The rows of a sheet under their headings. `matches` is a guess, which a person may correct. */
export interface Table<F extends Fields = Fields> {
  fields: F;
  tab: string;
  /** Other tabs that look like the same kind of list. */
  similarTabs: string[];
  /** What stands above the headings. */
  titles: SheetRow[];
  header: SheetRow;
  headings: string[];
  matches: Matches<F>;
  rows: SheetRow[];
}

function countOf(matches: Matches): number {
  return Object.keys(matches).length;
}

/** Headings may be numbered, as in "Grade" over "1" and "2". A record has longer figures, or more. */
function mayBeHeadings(cells: Cell[]): boolean {
  const numbered = cells.map(String).filter((cell) => /\d/.test(cell));
  return (
    cells.length > 1 &&
    numbered.length <= cells.length / 4 &&
    numbered.every((cell) => /^\D{0,12}\d$/.test(cell))
  );
}

/** A heading may go on in the row below: "Net" over "Bushels", or "Gross" over "kg". */
function joined(upper: Cell[], lower: Cell[]): string[] {
  const width = Math.max(upper.length, lower.length);
  return Array.from({ length: width }, (_, at) => `${upper[at] ?? ''} ${lower[at] ?? ''}`.trim());
}

/** By its headings alone. */
function tableIn<F extends Fields>(
  { name, rows }: Sheet,
  fields: F,
  namer: ReturnType<typeof columnNamer>,
): Table<F> | undefined {
  let best: { at: number; depth: number; headings: string[]; matches: Matches<F>; score: number } | undefined;
  let cellsAbove = 0;
  for (const [at, { cells }] of rows.slice(0, HEADER_WITHIN).entries()) {
    if (best && best.score >= SURELY_HEADER && at > best.at + best.depth) break;
    if (cellsAbove > HEADER_WITHIN_CELLS) break;
    cellsAbove += cells.filter((cell) => cell !== '').length;
    const below = rows[at + 1]?.cells ?? [];
    const readings = [cells.map(String)];
    const mayBeHeader = [cells, below].some((row) => row.some((cell) => namer(cell).length > 0));
    if (mayBeHeader && cells.length > 1 && mayBeHeadings(below)) readings.push(joined(cells, below));
    for (const [more, headings] of readings.entries()) {
      const depth = more + 1;
      const matches = matchColumns(fields, headings, namer);
      // With no heading known, the first row that is wider than a title is the best guess to offer.
      const tieBreak = more
        ? below.every((cell) => cell === '' || unitInCell(cell))
          ? 0.5
          : -0.5
        : countOf(matches) === 0
          ? Math.min(cells.length, 3) / 10
          : 0;
      const score = countOf(matches) + tieBreak;
      if (!best || score > best.score) best = { at, depth, headings, matches, score };
    }
  }
  if (!best) return undefined;
  const { at, matches } = best;
  // Rows that were pasted without their headings must not lose the first of them.
  const isHeaded = countOf(matches) > 0 || best.headings.filter((cell) => /\d/.test(cell)).length < 2;
  const [depth, headings] = isHeaded
    ? [best.depth, best.headings]
    : [0, best.headings.map((_, column) => `Column ${column + 1}`)];
  const [titles, header] = [rows.slice(0, at), rows[at] as SheetRow];
  return {
    fields,
    tab: name,
    similarTabs: [],
    titles,
    header,
    headings,
    matches,
    rows: rows.slice(at + depth),
  };
}

/**
 * Finds the header, on the named tab or else on the one whose headings fit the fields best. The cells under the
 * headings then have their say, and so has `judge`, which knows how a kind of record's figures hang together.
 */
export function findTable<F extends Fields>(
  sheets: Sheet[],
  fields: F,
  tab?: string,
  judge: (table: Table<F>) => Matches<F> = ({ matches }) => matches,
): Table<F> {
  const namer = columnNamer(fields);
  const tables = sheets.flatMap((sheet) => tableIn(sheet, fields, namer) ?? []);
  if (tables.length === 0) throw new SheetError('This file is empty.');
  const fit = (table: Table<F>): number => (table.rows.length > 0 ? countOf(table.matches) : 0);
  const chosen =
    tab === undefined
      ? [...tables].sort((a, b) => fit(b) - fit(a))[0]
      : tables.find((table) => table.tab === tab);
  if (!chosen)
    throw new SheetError(
      `There is no tab “${tab}”. The tabs are: ${tables.map((table) => table.tab).join(', ')}.`,
    );
  const similar = tables.filter((table) => table !== chosen && fit(table) >= Math.max(2, fit(chosen) - 1));
  const matches = matchColumns(fields, chosen.headings, namer, samplesOf(chosen.rows));
  return {
    ...chosen,
    matches: judge({ ...chosen, matches }),
    similarTabs: similar.map((table) => table.tab),
  };
}

/** The table with a field given to another column, or to none. A column holds one field, so its old one lets go. */
export function withColumn<F extends Fields>(
  table: Table<F>,
  field: string,
  column: number | undefined,
): Table<F> {
  const others = Object.entries(table.matches).filter(([name, at]) => name !== field && at !== column);
  return {
    ...table,
    matches: Object.fromEntries(column === undefined ? others : [...others, [field, column]]) as Matches<F>,
  };
}

/** The same by name, for a script: field to heading, where an empty heading means none. */
export function rematch<F extends Fields>(table: Table<F>, corrections: Record<string, string>): Table<F> {
  return Object.entries(corrections).reduce((corrected, [field, heading]) => {
    if (!Object.hasOwn(table.fields, field)) {
      throw new SheetError(
        `There is no field “${field}”. The fields are: ${Object.keys(table.fields).join(', ')}.`,
      );
    }
    const column = table.headings.findIndex((other) => other.toLowerCase() === heading.trim().toLowerCase());
    if (heading && column < 0) throw new SheetError(`No column is headed “${heading}”.`);
    return withColumn(corrected, field, heading ? column : undefined);
  }, table);
}
