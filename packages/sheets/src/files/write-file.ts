import { XlsxStreamWriter } from 'hucre/xlsx';
import Papa from 'papaparse';
import { pauses } from '../pause';
import { NEEDS_GUARD } from './formula-guard';

const NUMBER_FORMATS = {
  text: '@',
  day: 'yyyy-mm-dd',
  number: undefined,
  pounds: '#,##0',
  bushels: '#,##0.00',
  dollars: '$#,##0.00',
  price: '$0.00###',
};

export interface ExportColumn<Item> {
  title: string;
  /** Text, if none is given. A day's value is `YYYY-MM-DD`. */
  kind?: keyof typeof NUMBER_FORMATS;
  value: (item: Item) => Value;
}

type Value = string | number | null | undefined;

export interface ExportList<Item> {
  /** Names the workbook's tab. */
  name: string;
  columns: readonly ExportColumn<Item>[];
  items: Iterable<Item> | AsyncIterable<Item>;
}

export const FILE_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;

export type FileFormat = keyof typeof FILE_TYPES;

// Without the byte-order mark, Excel misreads accented names.
const BYTE_ORDER_MARK = '\ufeff';

function csvLine(values: Value[]): string {
  return `${Papa.unparse([values], { escapeFormulae: NEEDS_GUARD })}\r\n`;
}

async function writeCsv<Item>({ columns, items }: ExportList<Item>): Promise<Uint8Array> {
  const pause = pauses();
  const lines = [BYTE_ORDER_MARK + csvLine(columns.map(({ title }) => title))];
  for await (const item of items) {
    lines.push(csvLine(columns.map(({ value }) => value(item))));
    await pause();
  }
  return new TextEncoder().encode(lines.join(''));
}

async function writeXlsx<Item>({ name, columns, items }: ExportList<Item>): Promise<Uint8Array> {
  const pause = pauses();
  const writer = new XlsxStreamWriter({
    // Excel's rules for the name of a tab.
    name:
      name
        .replace(/[^\p{L}\p{N}]+/gu, ' ')
        .slice(0, 31)
        .trim() || 'List',
    freezePane: { rows: 1 },
    columns: columns.map(({ title, kind = 'text' }) => ({
      header: title,
      numFmt: NUMBER_FORMATS[kind],
      width: Math.max(title.length + 3, kind === 'text' ? 18 : 13),
    })),
  });
  for await (const item of items) {
    const cells = columns.map(({ kind, value }) => {
      const cell = value(item) ?? null;
      // The library counts Excel's days in UTC, so midnight there is the same day everywhere.
      return kind === 'day' && cell ? new Date(`${cell}T00:00:00Z`) : cell;
    });
    writer.addRow(cells);
    await pause();
  }
  return writer.finish();
}

export function writeFile<Item>(list: ExportList<Item>, format: FileFormat): Promise<Uint8Array> {
  return format === 'csv' ? writeCsv(list) : writeXlsx(list);
}
