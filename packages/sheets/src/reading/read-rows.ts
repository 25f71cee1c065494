import { type Cell, checkRowCount, SheetError, type SheetRow } from '../files/sheet';
import type { Pause } from '../pause';
import { type DateClues, type DateOrder, noteDateClue, readDay, readMonth } from './days';
import { type Field, type Fields, isFigure, isNothing, quoted, type Reading, type Values } from './field';
import { type DecimalMark, type MarkClues, markIn, NOT_POUNDS, readFigure } from './figures';
import type { Table } from './find-table';
import { namesOtherUnit, wordsOf } from './headings';
import { summaryTest } from './summary-rows';

/** What a person says about a file that could be read two ways. */
export interface Spelling {
  dates?: DateOrder;
  decimals?: DecimalMark;
}

export interface CellProblem {
  column?: string;
  value?: string;
  /** Names the column, the value and the cause. */
  message: string;
  /** The choice that would settle it. */
  settledBy?: keyof Spelling;
}

export interface ReadRow<F extends Fields> {
  number: number;
  values: Values<F>;
  problems: CellProblem[];
  /** A problem that quotes the field's cell, if the file has one. */
  about(field: string, message: string): CellProblem;
}

export interface RowReader<F extends Fields> {
  records: SheetRow[];
  summaries: SheetRow[];
  marks: MarkClues;
  read(row: SheetRow): ReadRow<F>;
}

interface Column {
  name: string;
  field: Field;
  at: number;
  /** The largest number among its cells, for telling 0.155 from 15.5. */
  largest: number;
}

const WEIGHTS_IN =
  /\b(weights?|units?|quantit(y|ies)|in)\b\W*(in\W+)?(kgs?|kilo(gram)?s?|(metric )?ton(ne)?s)\b|\((kgs?|tonnes)\)/i;
const UNIT_HEADING = /^((net|weight|gross|quantity) )?(units?|uom|u m|unit measure)$/;

function refuseOtherUnits({ headings, titles }: Table, columns: Column[]): void {
  const measured = columns.filter(({ field }) => isFigure(field.kind) && field.kind !== 'percent');
  const heading = measured.map(({ at }) => headings[at] ?? '').find(namesOtherUnit);
  if (heading) throw new SheetError(`The column ${quoted(heading)} ${NOT_POUNDS}.`);
  const title = titles.find(({ cells }) => WEIGHTS_IN.test(cells.join(' ').slice(0, 500)));
  if (title && measured.some(({ field }) => field.kind === 'pounds')) {
    throw new SheetError(
      `Row ${title.number} says ${quoted(title.cells.join(' ').trim())}, so this file ${NOT_POUNDS}.`,
    );
  }
}

function readCode(cell: Cell): Reading<string> {
  const text = String(cell);
  if (/^\d([.,]\d+)?e\+\d+$/i.test(text))
    return { cause: 'lost its digits in Excel. Format the column as text and type it again' };
  // A number format makes 20481 into 20,481 or 20481.00.
  return /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.00?)?$/.test(text) ? text.replace(/,|\..*/g, '') : text;
}

/** Excel stores a cell that shows 15.5% as 0.155. No grain is that dry, and no column of dockage that clean. */
function percentScale(column: Column, columns: Column[]): number {
  const isFraction = ({ largest, name }: Column, below: number): boolean =>
    largest > 0 && largest < (name === 'moisturePct' ? 1 : below);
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
  const columns = Object.entries(fields).flatMap(([name, field]): Column[] => {
    const at = matches[name];
    return at === undefined ? [] : [{ name, field, at, largest: 0 }];
  });
  refuseOtherUnits(table, columns);
  const unitColumns = headings.flatMap((heading, at) =>
    UNIT_HEADING.test(wordsOf(heading).join(' ')) ? at : [],
  );
  const isSummary = summaryTest(table);
  const [records, summaries]: [SheetRow[], SheetRow[]] = [[], []];
  const dates: DateClues = {};
  const marks: MarkClues = { chosen: spelling.decimals, seen: new Set() };

  for (const row of table.rows) {
    await pause();
    (isSummary(row) ? summaries : records).push(row);
    if (summaries.at(-1) === row) continue;
    for (const column of columns) {
      const [cell = '', { kind }] = [row.cells[column.at], column.field];
      if (kind === 'day') noteDateClue(dates, cell);
      const mark = isFigure(kind) && markIn(cell, kind);
      if (mark) marks.seen.add(mark);
      if (kind === 'percent')
        column.largest = Math.max(column.largest, Number(String(cell).replace(',', '.')) || 0);
    }
  }
  checkRowCount(records.length);
  const isExport = matches.id !== undefined;
  const scales = columns.map((column) => (isExport ? 1 : percentScale(column, columns)));
  const blank = Object.fromEntries(Object.keys(fields).map((name) => [name, null]));
  const days = new Map<Cell, Reading<string>>();

  function readCell(cell: Cell, { kind }: Field, scale: number): Reading<string | number> {
    if (kind === 'text' || (kind === 'code' && isExport))
      return cell === '' || (!isExport && isNothing(cell)) ? null : String(cell);
    if (isNothing(cell)) return null;
    if (isFigure(kind)) return readFigure(cell, kind, marks, String(cell).endsWith('%') ? 1 : scale);
    if (kind !== 'day') return kind === 'month' ? readMonth(cell) : readCode(cell);
    if (!days.has(cell)) days.set(cell, readDay(cell, dates, spelling.dates));
    return days.get(cell) ?? null;
  }

  function read({ number, cells }: SheetRow): ReadRow<F> {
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
    const values: Record<string, unknown> = { ...blank };
    const problems: (CellProblem | undefined)[] = [];
    for (const [index, column] of columns.entries()) {
      const reading = readCell(cells[column.at] ?? '', column.field, scales[index] ?? 1);
      if (reading === null || typeof reading !== 'object') values[column.name] = reading;
      else
        problems.push({ message: '', ...at(column.at, ` ${reading.cause}`), settledBy: reading.settledBy });
    }
    for (const column of unitColumns)
      if (namesOtherUnit(`unit ${cells[column] ?? ''}`)) problems.push(at(column, ` ${NOT_POUNDS}`));
    // A workbook's cells cannot shift, so there it is only a remark in the margin.
    if (table.tab === '' && cells.length > table.header.width) {
      problems.push({
        message: `This row has ${cells.length} values under ${headings.length} headings. A comma in a name or a number may have shifted them`,
      });
    }
    return {
      number,
      values: values as Values<F>,
      problems: problems.filter((problem) => problem !== undefined),
      about: (field, message) => at(matches[field], `: ${message}`) ?? { message },
    };
  }
  return { records, summaries, marks, read };
}
