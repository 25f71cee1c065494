/** One description of a report, from which its screen, its printed page and its exports are all made. */
import {
  exact,
  formatDay,
  formatDollars,
  formatNumber,
  formatPrice,
  formatTwoDecimals,
  ticketsBehind,
  type Traced,
} from '@grain/ledger';

import type { ExportColumn } from '@/features/export';

type Kind = NonNullable<ExportColumn<never>['kind']>;
export type Value = string | number | null;

export interface ReportColumn {
  title: string;
  /** Text, if none is given. */
  kind?: Kind;
  /** Shown in small print under the first column. It still has a column of its own in an export. */
  under?: true;
  /** The figure that the line is about: bold, and beside its name on a phone. */
  lead?: true;
  /** Pads a figure's decimals, so that a column of them lines up. */
  decimals?: number;
  /** What no value reads as, where that is more than a dash. */
  blank?: string;
}

export interface Line extends Traced {
  cells: Value[];
}

export interface Section {
  title: string;
  columns: ReportColumn[];
  lines: Line[];
  total?: Line;
}

export interface KeyFigure extends Traced {
  label: string;
  value: string;
  unit?: string;
}

/** A ticket's photo with its arithmetic, printed after the tables. */
export interface Exhibit {
  title: string;
  steps: [label: string, figure: string][];
  /** Null for a ticket that has no photo. */
  photoOf: string | null;
}

export interface Report {
  title: string;
  /** "As of Dec 31, 2025". */
  period: string;
  figures: KeyFigure[];
  /** Things that could make a figure wrong. They stand above the tables. */
  cautions?: string[];
  /** Those with no lines are left out. */
  sections: Section[];
  /** Said in place of the tables when none has a line. */
  empty: string;
  exhibits?: Exhibit[];
  notes: string[];
  /** Prints a line to sign on. */
  signed?: true;
}

export interface ColumnOf<Item> extends ReportColumn {
  value: (item: Item) => Value;
  summed?: true;
}

/** A table of items. It has a total if any column is summed and there is more than one line. */
export function section<Item extends Traced>(
  title: string,
  items: readonly Item[],
  columns: ColumnOf<Item>[],
): Section {
  const lines = items.map((item) => ({
    cells: columns.map(({ value }) => value(item)),
    ticketIds: item.ticketIds,
  }));
  if (lines.length < 2 || !columns.some(({ summed }) => summed)) return { title, columns, lines };
  const sums = columns.map(({ summed }, at) =>
    summed ? exact.sumOf(lines, ({ cells }) => Number(cells[at])) : '',
  );
  return {
    title,
    columns,
    lines,
    total: { cells: ['Total', ...sums.slice(1)], ticketIds: ticketsBehind(lines) },
  };
}

function summedColumn(kind: Kind) {
  return <Item>(
    title: string,
    value: (item: Item) => number | null,
    look?: Partial<ReportColumn>,
  ): ColumnOf<Item> => ({
    title,
    kind,
    value,
    summed: true,
    ...look,
  });
}

export const bushelsColumn = summedColumn('bushels');
export const dollarsColumn = summedColumn('dollars');

export function bushelsFigure<Item extends Traced>(
  label: string,
  items: readonly Item[],
  value: (item: Item) => number,
): KeyFigure {
  return {
    label,
    value: formatTwoDecimals(exact.sumOf(items, value)),
    unit: 'bu',
    ticketIds: ticketsBehind(items),
  };
}

const FORMATS: Record<Exclude<Kind, 'text' | 'day'>, (value: number) => string> = {
  number: formatNumber,
  pounds: formatNumber,
  bushels: formatTwoDecimals,
  dollars: formatDollars,
  price: formatPrice,
};

export function isNumeric({ kind = 'text' }: ReportColumn): boolean {
  return kind in FORMATS;
}

function cellText({ kind = 'text', blank = '–', decimals }: ReportColumn, value: Value = null): string {
  if (value === null) return blank;
  if (typeof value === 'string') return kind === 'day' && value !== '' ? formatDay(value) : value;
  if (kind === 'text' || kind === 'day') return String(value);
  const [whole = '', fraction = ''] = FORMATS[kind](value).split('.');
  return fraction || decimals ? `${whole}.${fraction.padEnd(decimals ?? 0, '0')}` : whole;
}

export interface ShownLine {
  name: string;
  detail: string;
  /** The columns after the first that are not under it. */
  cells: { column: ReportColumn; text: string; isBlank: boolean }[];
}

export function showLine(columns: ReportColumn[], line: Line): ShownLine {
  const [first, ...rest] = columns.map((column, at) => ({
    column,
    text: cellText(column, line.cells[at]),
    isBlank: line.cells[at] === '' || (line.cells[at] === null && !column.blank),
  }));
  const under = rest.filter(({ column, isBlank }) => column.under && !isBlank);
  return {
    name: first?.text ?? '',
    detail: under.map(({ text }) => text).join(' · '),
    cells: rest.filter(({ column }) => !column.under),
  };
}

export function filledSections({ sections }: Report): Section[] {
  return sections.filter(({ lines }) => lines.length > 0);
}
