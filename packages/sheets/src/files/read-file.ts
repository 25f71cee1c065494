import { decodeText, readText } from './read-csv';
import { readWebPage } from './read-html';
import { readWorkbook } from './read-xlsx';
import { checkByteCount, type Sheet, SheetError } from './sheet';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];

/** A spreadsheet's kind is told by its first bytes: names and content types are too often wrong. */
export async function readFile(bytes: Uint8Array): Promise<Sheet[]> {
  checkByteCount(bytes.length);
  const beginsWith = (signature: number[]): boolean => signature.every((byte, at) => bytes[at] === byte);
  if (beginsWith(OLD_OFFICE)) {
    throw new SheetError(
      'This is an old .xls workbook, or one with a password. Save it as .xlsx with no password.',
    );
  }
  if (beginsWith(ZIP)) return readWorkbook(bytes);
  const text = decodeText(bytes);
  return [/^\s*</.test(text) ? readWebPage(text) : await readText(text)];
}
