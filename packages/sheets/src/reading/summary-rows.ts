/** Rows under the header that are no record: totals, a page's repeated headings, a footer. */
import { parseNumber } from '@grain/ledger';
import type { Cell, SheetRow } from '../files/sheet';
import { readDay } from './days';
import { type Field, isFigure, isNothing } from './field';
import type { Table } from './find-table';

const TOTAL = /\b((sub)?totals?|sum|averages?|avg)\b/i;

/** "Daily total" and "Average", but not contract AVG-1024. */
function isTotalsName(name: string): boolean {
  return /\d/.test(name) ? /\b(sub)?totals?\b/i.test(name) : TOTAL.test(name);
}

function isWords(cell: Cell): boolean {
  return (
    typeof cell === 'string' && cell.length < 200 && /\p{L}{3}/u.test(cell) && Number.isNaN(parseNumber(cell))
  );
}

export function summaryTest({ fields, matches, headings, rows }: Table): (row: SheetRow) => boolean {
  const columnsWhere = (passes: (field: Field, name: string) => boolean): number[] =>
    Object.entries(fields).flatMap(([name, field]) => (passes(field, name) ? (matches[name] ?? []) : []));
  const ids = columnsWhere((_, name) => name === 'id');
  const days = columnsWhere(({ kind }) => kind === 'day');
  const figures = columnsWhere(({ kind }) => isFigure(kind));
  const labels = columnsWhere(({ kind }) => !isFigure(kind));
  // The first field is the one that names a record: a ticket's number, a bin's name.
  const [naming, namingField] = Object.entries(fields)[0] ?? [];
  const nameColumn = matches[naming ?? ''];
  const header = headings.join('\n').toLowerCase();

  return (row) => {
    const { cells } = row;
    const filled = (columns: number[]): Cell[] =>
      columns.map((at) => cells[at] ?? '').filter((cell) => !isNothing(cell));
    if (cells.length === headings.length && cells.join('\n').toLowerCase() === header) return true;
    if (filled(ids).length > 0) return false;
    const written = cells.filter((cell) => !isNothing(cell));
    const name = cells[nameColumn ?? -1] ?? '';
    const isNamed =
      !isNothing(name) &&
      !isTotalsName(String(name)) &&
      (namingField?.kind !== 'code' || /^\S*\s?\S*\d\S*$/.test(String(name).slice(0, 50)));
    if (written.length < 2) return !isNamed || /\s/.test(String(name));
    if (namingField?.kind === 'code' && isTotalsName(String(name))) return true;
    // Total Grain Marketing is a buyer, so a row with a date or a number of its own is never a total.
    if (
      filled(days).some(
        (cell) => /\d/.test(String(cell)) && (!isWords(cell) || typeof readDay(cell) === 'string'),
      )
    )
      return false;
    if (typeof written[0] === 'string' && /^((grand|sub)[ -]?)?totals?:?$/i.test(written[0])) return true;
    if (isNamed) return false;
    if (written.some((cell) => isWords(cell) && TOTAL.test(String(cell)))) return true;
    if (filled(figures).every(isWords)) return filled(labels).length < 2 || filled(days).length > 0;
    return labels.length > 0 && filled(labels).length === 0 && rows.length > 1;
  };
}
