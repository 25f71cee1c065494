import { SHEET_LIMITS, type Sheet, tooLarge } from './sheet';

/** One column of cells that show as one. Rows are numbered as the spreadsheet does, and the column from 0. */
export interface MergedDown {
  column: number;
  firstRow: number;
  lastRow: number;
}

/** Tells each row what the merged cells that reach down into it hold. */
export function noteMerged({ rows }: Sheet, merged: MergedDown[]): void {
  if (merged.length === 0) return;
  const places = new Map(rows.map(({ number }, at) => [number, at]));
  let count = 0;
  for (const { column, firstRow, lastRow } of merged) {
    const first = places.get(firstRow) ?? rows.length;
    const value = rows[first]?.cells[column] ?? '';
    for (let at = first + 1; value !== ''; at++) {
      const row = rows[at];
      if (!row || row.number > lastRow) break;
      if (++count > SHEET_LIMITS.cells) throw tooLarge('5,000,000 merged cells');
      (row.fromAbove ??= {})[column] = value;
    }
  }
}
