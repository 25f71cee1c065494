import { formatNumber } from '@grain/ledger';

/** Blank is `''`, a workbook's date is `YYYY-MM-DD`, and its percentage `15.5%`. */
export type Cell = string | number;

export interface SheetRow {
  /** As the spreadsheet numbers it, from 1. */
  number: number;
  /** Up to the last that holds something. */
  cells: Cell[];
  /** How many cells the file gave it, blank ones too. */
  width: number;
  /** By column: the value of a cell above that is merged down into this row. */
  fromAbove?: Record<number, Cell>;
}

/** A CSV file, or one tab of a workbook, without its blank rows. */
export interface Sheet {
  /** The tab's name. CSV has none. */
  name: string;
  rows: SheetRow[];
}

const MEGABYTE = 1024 * 1024;

/** docs/import-export.md states these. */
export const SHEET_LIMITS = {
  rows: 100_000,
  columns: 200,
  cells: 5_000_000,
  tabs: 30,
  fileBytes: 64 * MEGABYTE,
  /** A web page is read in one stretch. */
  webPageBytes: 2 * MEGABYTE,
  unpackedBytes: 200 * MEGABYTE,
  /** What is kept of a workbook beside its numbers: text, styles and its list of parts. */
  unpackedTextBytes: 32 * MEGABYTE,
} as const;

/** Titles, headings and totals do not count against the limit on rows. */
const SPARE_ROWS = 1000;
const MOST_SHARED = 20_000;
/** Scanners and old programs leave them in text, where nobody can see them. */
// eslint-disable-next-line no-control-regex -- finding them is its job
export const INVISIBLE = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\u200b\u200e\u200f\ufeff]/g;

/** The whole file is refused. The message is fit to show. */
export class SheetError extends Error {
  constructor(
    message: string,
    readonly code: 'invalid' | 'too_large' = 'invalid',
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function tooLarge(limit: string): SheetError {
  return new SheetError(
    `This file is too large: the limit is ${limit}. Split it into smaller files.`,
    'too_large',
  );
}

export function checkRowCount(count: number, spare: number = 0): void {
  if (count > SHEET_LIMITS.rows + spare) throw tooLarge(`${formatNumber(SHEET_LIMITS.rows)} rows`);
}

export function checkColumnCount(count: number): void {
  if (count > SHEET_LIMITS.columns) throw tooLarge(`${SHEET_LIMITS.columns} columns`);
}

export function checkByteCount(
  count: number,
  limit: number = SHEET_LIMITS.fileBytes,
  state: string = '',
): void {
  if (count > limit) throw tooLarge(`${limit / MEGABYTE} MB${state}`);
}

export type AddRow = (sheet: Sheet, number: number, cells: Cell[]) => void;

/** Gathers one file's rows, and stops at the first that is past a limit. */
export function rowGatherer(): AddRow {
  let cellCount = 0;
  // Dates, names and grades repeat down a column, and are kept once each.
  const known = new Map<Cell, Cell>();
  function shared(cell: Cell): Cell {
    if (typeof cell === 'number' || cell === '') return cell;
    const same = known.get(cell);
    if (same !== undefined) return same;
    if (known.size === MOST_SHARED) known.clear();
    const visible = cell.search(INVISIBLE) < 0 ? cell : cell.replace(INVISIBLE, '').trim();
    known.set(cell, visible);
    return visible;
  }
  return (sheet, number, cells) => {
    const width = cells.length;
    cellCount += width;
    if (cellCount > SHEET_LIMITS.cells) throw tooLarge(`${formatNumber(SHEET_LIMITS.cells)} cells`);
    const kept = cells.map(shared);
    while (kept.at(-1) === '') kept.pop();
    checkColumnCount(kept.length);
    if (kept.length > 0) checkRowCount(sheet.rows.push({ number, cells: kept, width }), SPARE_ROWS);
  };
}
