import { type CellValue, writeXlsxStream } from 'hucre/xlsx';
import { pauses } from '../pause';
import { type ColumnKind, type ExportList, inBatches, type Value } from './export-list';

const NUMBER_FORMATS: Record<ColumnKind, string | undefined> = {
  text: '@',
  day: 'yyyy-mm-dd',
  number: undefined,
  pounds: '#,##0',
  bushels: '#,##0.00',
  dollars: '$#,##0.00',
  price: '$0.00###',
};

function cellOf(value: Value, kind?: ColumnKind): CellValue {
  if (typeof value !== 'string') return value ?? null;
  // The library counts Excel's days in UTC, so midnight there is the same day everywhere.
  if (kind === 'day' && value) return new Date(`${value}T00:00:00Z`);
  // Excel reads `_x0041_` as the letter A, and the library lets it through.
  return value.replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_');
}

async function* rowsOf<Item>({ columns, items }: ExportList<Item>): AsyncGenerator<CellValue[]> {
  const pause = pauses();
  for await (const batch of inBatches(items)) {
    for (const item of batch) yield columns.map(({ kind, value }) => cellOf(value(item), kind));
    await pause();
  }
}

export async function* writeXlsx<Item>(list: ExportList<Item>): AsyncGenerator<Uint8Array> {
  // Excel's rules for the name of a tab.
  const words = list.name.replace(/[^\p{L}\p{N}]+/gu, ' ');
  const pieces = writeXlsxStream(rowsOf(list), {
    name: words.slice(0, 31).trim() || 'List',
    freezePane: { rows: 1 },
    inlineStrings: false,
    columns: list.columns.map(({ title, kind = 'text' }) => ({
      header: title,
      numFmt: NUMBER_FORMATS[kind],
      width: Math.max(title.length + 3, kind === 'text' ? 18 : 13),
    })),
  }).getReader();
  try {
    // Safari cannot loop over a stream.
    for (let piece = await pieces.read(); !piece.done; piece = await pieces.read()) yield piece.value;
  } finally {
    await pieces.cancel();
  }
}
