import type { Row } from '../rows';
import { kindOf } from '../values';
import { compact, textOf, type Word } from '../words';
import { isHeadingRow, isTotal, valuesIn } from './records';

/** The words that start each copy, where a row of headings is the same ones two or three times over. */
function repeatsIn(row: Row): Word[] {
  const copies = [3, 2].find((count) => {
    const part = compact(textOf(row.slice(0, row.length / count)));
    return row.length % count === 0 && row.length > count && compact(textOf(row)) === part.repeat(count);
  });
  return copies && isHeadingRow(row) ? row.filter((_, at) => at % (row.length / copies) === 0) : [];
}

/** A list that is set in two or three columns, side by side, becomes one list. */
export function unfolded(rows: readonly Row[]): Row[] {
  const result: Row[] = [];
  for (let at = 0; at < rows.length;) {
    const starts = repeatsIn(rows[at]!);
    const isListed = (row: Row | undefined): boolean =>
      !!row && !isTotal(row) && valuesIn(row).length > 1 && kindOf(row[0]!) !== 'text';
    let end = at + 1;
    while (starts.length > 0 && isListed(rows[end])) end++;
    const table = rows.slice(at, end);
    at = end;
    if (starts.length === 0) result.push(...table);
    for (const [copy, start] of starts.entries()) {
      const [from, to] = [copy === 0 ? -Infinity : start.left, starts[copy + 1]?.left ?? Infinity];
      const shift = start.left - starts[0]!.left;
      const parts = table
        .slice(copy === 0 ? 0 : 1)
        .map((row) =>
          row
            .filter(({ right }) => right > from && right <= to)
            .map((word) => ({ ...word, left: word.left - shift, right: word.right - shift })),
        );
      result.push(...parts.filter((part) => part.length > 0));
    }
  }
  return result;
}
