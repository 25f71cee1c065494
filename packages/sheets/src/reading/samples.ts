/** What a column holds, judged from a table's first rows. */
import { splitDay } from '@grain/ledger';
import type { Cell, SheetRow } from '../files/sheet';
import { isNothing } from './field';
import { type DecimalMark, type MarkClues, markIn, readFigure } from './figures';

const SAMPLE_ROWS = 200;
/** Pounds are typed so even beside a price of 4,50. */
const TYPED_POUNDS = /^[1-9]\d,\d\d0$/;
const CLOCK_TIME = /^\d\d?:\d\d/;

export interface Sample {
  /** One for each row, and NaN where it has none. */
  figures: number[];
  /** Their median, leaving out the zeros that stand for blanks. */
  middle: number;
  /** What most of its cells are. */
  holds: 'nothing' | 'words' | 'days' | 'times' | 'money' | 'figures';
  hasLetters: boolean;
}

export type Samples = (column: number) => Sample;

export function median(figures: number[]): number {
  const sorted = figures.filter((figure) => !Number.isNaN(figure)).sort((a, b) => a - b);
  return sorted[(sorted.length - 1) >> 1] ?? NaN;
}

function kindOf(cell: Cell, figure: number): Sample['holds'] {
  const text = String(cell);
  if (!Number.isNaN(figure)) return text.includes('$') ? 'money' : 'figures';
  if (CLOCK_TIME.test(text)) return 'times';
  return splitDay(text) ? 'days' : 'words';
}

function sampleOf(cells: Cell[], marks: MarkClues): Sample {
  const figures = cells.map((cell) => {
    const bare = String(cell).replace(/[a-z%./ ]{1,12}$/i, '');
    const figure = readFigure(TYPED_POUNDS.test(bare) ? bare.replace(',', '') : bare, 'price', marks);
    return typeof figure === 'number' ? figure : NaN;
  });
  const counts = new Map<Sample['holds'], number>([['nothing', 0]]);
  for (const [at, cell] of cells.entries()) {
    if (isNothing(cell)) continue;
    const kind = kindOf(cell, figures[at] ?? NaN);
    counts.set(kind, (counts.get(kind) ?? 0) + 1);
  }
  const [holds = 'nothing'] = [...counts].sort((a, b) => b[1] - a[1])[0] ?? [];
  const middle = median(figures.some(Boolean) ? figures.filter(Boolean) : figures);
  return { figures, middle, holds, hasLetters: cells.some((cell) => /\p{L}/u.test(String(cell))) };
}

/** Each column is looked at once, when it is first asked about. */
export function samplesOf(allRows: SheetRow[], chosen?: DecimalMark): Samples {
  // A row of one cell is a remark or a group's heading, whichever column it stands in.
  const rows = allRows.slice(0, SAMPLE_ROWS).filter(({ cells }) => cells.length > 1);
  // Among decimal commas, 54.080 is a weight in pounds and not 54 bushels.
  const hasCommas = rows.some(({ cells }) =>
    cells.some((cell) => String(cell).includes(',') && markIn(cell, 'dollars') === 'comma'),
  );
  const marks: MarkClues = { chosen: chosen ?? (hasCommas ? 'comma' : 'point'), seen: new Set() };
  const known: Sample[] = [];
  return (column) =>
    (known[column] ??= sampleOf(
      rows.map(({ cells }) => cells[column] ?? ''),
      marks,
    ));
}
