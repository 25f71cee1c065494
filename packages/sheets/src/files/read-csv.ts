import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';
import { detectDelimiter } from 'hucre/csv';
import Papa from 'papaparse';
import { unguarded } from './formula-guard';
import { checkByteCount, INVISIBLE, rowGatherer, type Sheet, SheetError } from './sheet';

const SAMPLE_BYTES = 4096;
const SAMPLE_LINES = 50;
const CHUNK_CHARACTERS = 128 * 1024;

/** Excel writes UTF-8, Windows-1252, or UTF-16 with a byte-order mark, which the decoder obeys by itself. */
export function decodeText(bytes: Uint8Array): string {
  // On the largest file, `findIndex` would hold the server's thread for a third of a second.
  let from = 0;
  while (from < bytes.length && bytes[from]! < 128) from++;
  const possible = analyse(bytes.subarray(from, from + SAMPLE_BYTES));
  return legacyHookDecode(bytes, possible.some(({ name }) => name === 'UTF-8') ? 'utf-8' : 'windows-1252');
}

/** The library judges by the first lines that it is shown, and a report's are short titles with commas of their own. */
function belowTitles(text: string): string {
  const lines = text.slice(0, CHUNK_CHARACTERS).split('\n', SAMPLE_LINES);
  const long = lines.map(({ length }) => length).sort((a, b) => b - a)[lines.length >> 2] ?? 0;
  return lines.slice(lines.findIndex(({ length }) => length >= long / 2)).join('\n');
}

function isText(text: string): boolean {
  const start = text.slice(0, SAMPLE_BYTES);
  return !/^\s*(%PDF|<)/.test(start) && (start.match(INVISIBLE)?.length ?? 0) <= 2 + start.length / 20;
}

/** The parser takes a quote for text unless it comes straight after the separator, and some programs put a space between. */
function withoutPadding(text: string, separator: string, [headings = '']: string[]): string {
  const [, ...cells] = headings.split(separator);
  const isPadded = cells.length > 0 && cells.every((cell) => cell.startsWith(' '));
  return isPadded ? text.replaceAll(`${separator} "`, `${separator}"`) : text;
}

/** Reads CSV, or rows pasted from a spreadsheet. */
export async function readText(given: string): Promise<Sheet> {
  checkByteCount(given.length);
  const text = given.replace(/\r\n?/g, '\n');
  if (!isText(text)) {
    throw new SheetError(
      'This is not a CSV or Excel file. Open it in your spreadsheet and save it as .xlsx or .csv.',
    );
  }
  const sheet: Sheet = { name: '', rows: [] };
  const addRow = rowGatherer();
  let [number, chunksSinceRow] = [0, 0];

  function take({ data, errors }: Papa.ParseResult<string[]>): void {
    // The parser would carry on, with later rows swallowed into one cell. A stray quote within a line does no such harm.
    const unclosed = errors.find(
      ({ type, code, row = 0 }) =>
        type === 'Quotes' && data[row]?.some((cell) => code === 'MissingQuotes' || cell.includes('\n')),
    );
    if (unclosed) {
      const row = number + (unclosed.row ?? 0) + 1;
      throw new SheetError(
        `Row ${row} has a quotation mark (") that is not closed. Take it out and try again.`,
      );
    }
    // It would also read the unfinished row again with every chunk.
    chunksSinceRow = data.length > 0 ? 0 : chunksSinceRow + 1;
    if (chunksSinceRow > 1)
      throw new SheetError(
        `Row ${number + 1} does not end. Look in it for a quotation mark (") that is not closed.`,
      );
    for (const cells of data)
      addRow(
        sheet,
        ++number,
        cells.map((cell) => unguarded(cell.trim())),
      );
  }

  const body = belowTitles(text);
  // Excel's own way to declare it is a first line of `sep=;`.
  const delimiter = /^"?sep=([,;|\t])/i.exec(text)?.[1] ?? detectDelimiter(body);
  await new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(withoutPadding(text, delimiter, body.split('\n', 1)), {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_CHARACTERS,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        try {
          take(results);
          setTimeout(() => parser.resume());
        } catch (error) {
          reject(error as Error);
        }
      },
      complete: () => resolve(),
    } as Papa.ParseConfig<string[]>);
  });
  return sheet;
}
