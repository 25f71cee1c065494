/** One clean file, saved again in the ways that people and their programs do. */
import { writeXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';
import type { Upload } from './import-into';

type Grid = string[][];

const isDay = (cell: string) => /^\d{4}-\d\d-\d\d$/.test(cell);
const isFigure = (cell: string) => /^-?(0|[1-9]\d*)(\.\d+)?$/.test(cell);
const csv = (grid: Grid, options?: Papa.UnparseConfig) => Papa.unparse(grid, options);
const each = (grid: Grid, passes: (cell: string) => boolean, change: (cell: string) => string) =>
  grid.map((row) => row.map((cell, at) => (passes(cell) && !/#/.test(grid[0]![at]!) ? change(cell) : cell)));
const localised = (grid: Grid, locale: string) =>
  each(grid, isFigure, (cell) => Number(cell).toLocaleString(locale, { maximumFractionDigits: 5 }));
const serialOf = (day: string) => Date.parse(day) / 86_400_000 + 25569;

function dated(options: Intl.DateTimeFormatOptions, after = '') {
  const spelled = (day: string) =>
    new Date(day).toLocaleDateString('en-US', { timeZone: 'UTC', ...options }) + after;
  return (grid: Grid) => csv(each(grid, isDay, spelled));
}

function framed(grid: Grid, total: string): Grid {
  const blank = grid[0]!.map(() => '');
  const figures = grid[1]!.map((cell, at) => (at > 1 && isFigure(cell) ? '99999.5' : ''));
  return [
    ['North Field, 2026 crop'],
    ['Buyer:', 'All'],
    [''],
    grid[0]!,
    grid[1]!,
    blank,
    ...grid.slice(2),
    blank,
    [total, ...figures.slice(1)],
    ['Printed 1/5/2027'],
  ];
}

export function workbook(
  ...tabs: { name: string; rows: (string | number | Date | null)[][]; hidden?: boolean }[]
) {
  return writeXlsx({ sheets: tabs });
}

const typed = (grid: Grid) =>
  grid.map((row) =>
    row.map((cell) =>
      isDay(cell) ? new Date(`${cell}T23:30Z`) : isFigure(cell) ? Number(cell) : cell || null,
    ),
  );

export const WAYS: Record<string, (grid: Grid) => Upload | Promise<Upload>> = {
  semicolons: (grid) => csv(grid, { delimiter: ';' }),
  tabs: (grid) => csv(grid, { delimiter: '\t' }),
  'a sep= line': (grid) => `sep=;\r\n${csv(localised(grid, 'de'), { delimiter: ';' })}`,
  'everything quoted, with old Mac line ends': (grid) => csv(grid, { quotes: true, newline: '\r' }),
  'thousands commas': (grid) => csv(localised(grid, 'en-US')),
  'decimal commas and thousands points': (grid) => csv(localised(grid, 'de'), { delimiter: ';' }),
  'decimal commas and thousands spaces': (grid) => csv(localised(grid, 'fr-CA'), { delimiter: '\t' }),
  'UTF-8 with a mark': (grid) => `\ufeff${csv(grid)}`,
  'UTF-16, as Unicode Text': (grid) => Buffer.from(`\ufeff${csv(grid, { delimiter: '\t' })}`, 'utf16le'),
  'Windows-1252': (grid) => Buffer.from(csv(grid).replaceAll('’', '\x92'), 'latin1'),
  'upper-case headings and crops': ([head, ...rows]) =>
    csv([
      head!.map((cell) => ` ${cell.toUpperCase()} `),
      ...rows.map((row) =>
        row.map((cell) => cell.replace(/^(Corn|Soybeans|Oats)$/, (crop) => crop.toUpperCase())),
      ),
    ]),
  'snake-case headings': ([head, ...rows]) =>
    csv([head!.map((cell) => cell.toLowerCase().replaceAll(' ', '_')), ...rows]),
  'columns in another order': (grid) => csv(grid.map((row) => [...row].reverse())),
  'dates like 5/8/26': dated({ dateStyle: 'short' }),
  'dates like May 8, 2026': dated({ dateStyle: 'medium' }),
  'dates like Friday, May 8, 2026': dated({ dateStyle: 'full' }),
  'timestamps like 5/8/26 11:39 PM': dated({ dateStyle: 'short' }, ' 11:39 PM'),
  'timestamps with a zone': (grid) => csv(each(grid, isDay, (day) => `${day}T23:30:00-06:00`)),
  'dates that lost their format': (grid) => csv(each(grid, isDay, (day) => String(serialOf(day)))),
  'a title, blank rows, totals and a footer': (grid) => csv(framed(grid, 'Total')),
  'the same with semicolons and decimal commas': (grid) =>
    csv(framed(localised(grid, 'de'), 'TOTALS:'), { delimiter: ';' }),
  'totals with no label': (grid) => csv(framed(grid, '')),
  'headings repeated on each page': (grid) => csv([...grid.slice(0, 2), grid[0]!, ...grid.slice(2)]),
  'a workbook': (grid) => workbook({ name: 'Sheet1', rows: typed(grid) }),
  'a workbook with a cover tab, a hidden copy and a title': (grid) =>
    workbook(
      { name: 'Cover', rows: [['North Field'], ['Acres', 1200]] },
      { name: 'Old', rows: typed(grid.slice(0, 2)), hidden: true },
      { name: 'Book', rows: typed(framed(grid, 'Grand total')) },
    ),
};

export const gridOf = (text: string) => Papa.parse<string[]>(text.trim()).data;
