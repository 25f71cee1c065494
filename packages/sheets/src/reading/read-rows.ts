import { DECIMALS, exact } from '@grain/ledger';
import { type Cell, checkRowCount, type SheetRow } from '../files/sheet';
import type { Pause } from '../pause';
import { columnUnit, isMeasured, type UnitOf } from './column-units';
import { type DateClues, type DateOrder, noteDateClue, readDay, readMonth } from './days';
import { type Field, type Fields, isFigure, isNothing, quoted, type Reading, type Values } from './field';
import { type DecimalMark, type MarkClues, markIn, readFigure } from './figures';
import type { Table } from './find-table';
import { type Group, groupAfter, withMerged } from './inherited';
import { readPeriod } from './periods';
import { samplesOf } from './samples';
import { summaryTest } from './summary-rows';
import { splitUnit, UNITS, type WeightUnit } from './units';

/** What a person says about a file that could be read two ways. */
export interface Spelling {
  dates?: DateOrder;
  decimals?: DecimalMark;
  /** The unit of weights for which the file names none. */
  weights?: WeightUnit;
}

export interface CellProblem {
  column?: string;
  value?: string;
  /** Names the column, the value and the cause. */
  message: string;
  /** The choice that would settle it. */
  settledBy?: keyof Spelling | 'overwrite';
}

export interface ReadRow<F extends Fields> {
  number: number;
  values: Values<F>;
  problems: CellProblem[];
  /** It gives an amount or a price by weight, which cannot be read without its crop's pounds a bushel. */
  needsCrop: boolean;
  /** A problem that quotes the field's cell, if the file has one. */
  about(field: string, message: string): CellProblem;
}

export interface RowReader<F extends Fields> {
  records: SheetRow[];
  summaries: SheetRow[];
  marks: MarkClues;
  /** What has been converted so far, in words. */
  conversions: Set<string>;
  read(row: SheetRow, lbsPerBu?: number): ReadRow<F>;
}

interface Column {
  name: string;
  field: Field;
  at: number;
  /** The largest number among its cells, for telling 0.155 from 15.5. */
  largest: number;
  unitOf?: UnitOf;
}

const UNSURE = {
  cause: 'may not be in pounds. Say which unit the weights are in',
  settledBy: 'weights',
} as const;
const NEEDS_CROP = { cause: 'is by weight, and cannot be turned into bushels without its crop' };

function converted(
  figure: number,
  kind: Field['kind'],
  unit: WeightUnit,
  lbsPerBu?: number,
): Reading<number> {
  const { lbs } = UNITS[unit];
  if (kind === 'pounds') return Math.round(figure * lbs);
  if (!lbsPerBu) return NEEDS_CROP;
  return kind === 'price'
    ? exact.multiply((figure * lbsPerBu) / lbs, 1, DECIMALS.price)
    : exact.divide(Math.round(figure * lbs), lbsPerBu, DECIMALS.bushels);
}

function readCode(cell: Cell): Reading<string> {
  const text = String(cell);
  if (/^\d([.,]\d+)?e\+\d+$/i.test(text))
    return { cause: 'lost its digits in Excel. Format the column as text and type it again' };
  // A number format makes 20481 into 20,481 or 20481.00.
  return /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.00?)?$/.test(text) ? text.replace(/,|\..*/g, '') : text;
}

/** Excel stores a cell that shows 15.5% as 0.155. No grain is that dry, no share that small, and no column of dockage that clean. */
function percentScale(column: Column, columns: Column[]): number {
  const isFraction = ({ largest, name }: Column, below: number): boolean =>
    largest > 0 && largest < (['moisturePct', 'landlordSharePct'].includes(name) ? 1 : below);
  const moisture = columns.find(({ name }) => name === 'moisturePct');
  return column.name.endsWith('Pct') && isFraction(column, moisture && isFraction(moisture, 1) ? 0.1 : 0.05)
    ? 100
    : 1;
}

/** Looks the table over once, since one cell can tell how all the others are spelled, and then reads row by row. */
export async function rowReader<F extends Fields>(
  table: Table<F>,
  spelling: Spelling,
  pause: Pause,
): Promise<RowReader<F>> {
  const { fields, matches, headings } = table;
  const samples = samplesOf(table.rows, spelling.decimals);
  const isExport = matches.id !== undefined;
  const columns = Object.entries(fields).flatMap(([name, field]): Column[] => {
    const [at, { kind }] = [matches[name], field];
    if (at === undefined) return [];
    const unitOf = isMeasured(kind) ? columnUnit(table, at, kind, samples(at), spelling.weights) : undefined;
    return [{ name, field, at, largest: 0, unitOf }];
  });
  const isSummary = summaryTest(table);
  const [records, summaries]: [SheetRow[], SheetRow[]] = [[], []];
  const dates: DateClues = {};
  const marks: MarkClues = { chosen: spelling.decimals, seen: new Set() };

  const conversions = new Set<string>();
  const groups = new Map<SheetRow, Group>();
  let group = table.titles.reduce<Group>((above, title) => groupAfter(fields, above, title) ?? above, {});

  for (const row of table.rows) {
    await pause();
    const cells = withMerged(row, columns);
    const opened = groupAfter(fields, group, row);
    const hasFigures = (): boolean =>
      columns.some(({ at, field }) => isFigure(field.kind) && /\d/.test(String(cells[at] ?? '')));
    if ((opened && !hasFigures()) || isSummary(row.fromAbove ? { ...row, cells } : row)) {
      summaries.push(row);
      group = opened ?? group;
      continue;
    }
    records.push(row);
    if (Object.keys(group).length > 0) groups.set(row, group);
    for (const column of columns) {
      const [cell = '', { kind }] = [cells[column.at], column.field];
      if (kind === 'day') noteDateClue(dates, cell);
      const mark = isFigure(kind) && markIn(cell, kind);
      if (mark) marks.seen.add(mark);
      if (kind === 'percent')
        column.largest = Math.max(column.largest, Number(String(cell).replace(',', '.')) || 0);
    }
  }
  checkRowCount(records.length);
  const scales = columns.map((column) => (isExport ? 1 : percentScale(column, columns)));
  const blank = Object.fromEntries(Object.keys(fields).map((name) => [name, null]));
  const days = new Map<Cell, Reading<string>>();

  function dayIn(cell: Cell): Reading<string> {
    if (!days.has(cell)) days.set(cell, readDay(cell, dates, spelling.dates));
    return days.get(cell) ?? null;
  }

  function readCell(cell: Cell, { kind }: Field, scale: number): Reading<string | number> {
    if (kind === 'text' || (kind === 'code' && isExport))
      return cell === '' || (!isExport && isNothing(cell)) ? null : String(cell);
    if (isNothing(cell)) return null;
    if (isFigure(kind)) return readFigure(cell, kind, marks, String(cell).endsWith('%') ? 1 : scale);
    if (kind === 'code') return readCode(cell);
    if (kind === 'period') return readPeriod(cell, dayIn);
    return kind === 'month' ? readMonth(cell) : dayIn(cell);
  }

  function readMeasured(
    cells: Cell[],
    { at, field }: Column,
    unitOf: UnitOf,
    lbsPerBu?: number,
  ): Reading<string | number> {
    const [cell, { kind }] = [cells[at] ?? '', field];
    const [written, ownUnit] = splitUnit(cell);
    const unit = ownUnit ?? unitOf(cells);
    const isAsKept = unit === 'bu' || (unit === 'lb' && kind === 'pounds');
    // Pounds typed into a column of bushels are more often a slip than a unit.
    if (isAsKept || isNothing(cell) || (ownUnit === 'lb' && kind === 'bushels'))
      return readCell(cell, field, 1);
    if (unit === 'unsure') return UNSURE;
    // A load's tonnes have three places, as a price may. Only a contract can be for 1,250 of them.
    const mayBeThousands = kind === 'bushels' && String(written).includes(',') && !marks.seen.has('comma');
    const isSmall = kind === 'price' || (UNITS[unit].lbs > 1000 && !mayBeThousands);
    const figure = readFigure(written, isSmall ? 'price' : 'pounds', marks);
    if (typeof figure !== 'number') return figure;
    const what = { pounds: 'Weights in', price: 'Prices by' }[kind as string] ?? 'Amounts in';
    conversions.add(
      `${what} ${UNITS[unit].name} are converted to ${kind === 'pounds' ? 'pounds' : 'bushels'}.`,
    );
    return converted(figure, kind, unit, lbsPerBu);
  }

  function read(row: SheetRow, lbsPerBu?: number): ReadRow<F> {
    const [{ number }, cells] = [row, withMerged(row, columns)];
    function at(column: number | undefined, tail: string): CellProblem | undefined {
      const cell = cells[column ?? -1] ?? '';
      const heading = headings[column ?? -1] || `Column ${(column ?? 0) + 1}`;
      return cell === ''
        ? undefined
        : {
            column: heading,
            value: String(cell).slice(0, 200),
            message: `${heading} ${quoted(cell)}${tail}`,
          };
    }
    const values: Record<string, unknown> = { ...blank, ...groups.get(row) };
    let needsCrop = false;
    const problems: (CellProblem | undefined)[] = [];
    for (const [index, column] of columns.entries()) {
      const reading = column.unitOf
        ? readMeasured(cells, column, column.unitOf, lbsPerBu)
        : readCell(cells[column.at] ?? '', column.field, scales[index] ?? 1);
      needsCrop ||= reading === NEEDS_CROP;
      if (reading === null) continue;
      if (typeof reading !== 'object') values[column.name] = reading;
      else
        problems.push({ message: '', ...at(column.at, ` ${reading.cause}`), settledBy: reading.settledBy });
    }
    // A workbook's cells cannot shift, so there it is only a remark in the margin.
    if (table.tab === '' && cells.length > table.header.width) {
      problems.length = 0;
      problems.push({
        message: `This row has ${cells.length} values under ${headings.length} headings. A comma in a name or a number may have shifted them`,
      });
    }
    return {
      number,
      values: values as Values<F>,
      problems: problems.filter((problem) => problem !== undefined),
      needsCrop,
      about: (field, message) => at(matches[field], `: ${message}`) ?? { message },
    };
  }
  return { records, summaries, marks, conversions, read };
}
