import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { pauses } from '../pause';
import { type ExportList, inBatches, type Value } from './export-list';
import { NEEDS_GUARD } from './formula-guard';
import { writeXlsx } from './write-xlsx';

export const FILE_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;

export type FileFormat = keyof typeof FILE_TYPES;

// Without the byte-order mark, Excel misreads accented names.
const BYTE_ORDER_MARK = '\ufeff';

function csvLines(rows: Value[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: NEEDS_GUARD })}\r\n`;
}

async function* writeCsv<Item>({ columns, items }: ExportList<Item>): AsyncGenerator<Uint8Array> {
  const pause = pauses();
  yield strToU8(BYTE_ORDER_MARK + csvLines([columns.map(({ title }) => title)]));
  for await (const batch of inBatches(items)) {
    yield strToU8(csvLines(batch.map((item) => columns.map(({ value }) => value(item)))));
    await pause();
  }
}

/** The file, a piece at a time. Rows are asked for only as the pieces are taken. */
export function writeFile<Item>(list: ExportList<Item>, format: FileFormat): AsyncIterable<Uint8Array> {
  return format === 'csv' ? writeCsv(list) : writeXlsx(list);
}
