import { unzipSync } from 'fflate';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';
import { pauses } from '../pause';
import {
  type Cell,
  checkByteCount,
  rowGatherer,
  type Sheet,
  SHEET_LIMITS,
  SheetError,
  tooLarge,
} from './sheet';

const DAMAGED =
  'This workbook is damaged, or is not an Excel file. Open it and save it again as .xlsx or .csv.';
const DEFLATED = 8;

/** Refuses a zip bomb before anything is unpacked. The reader holds each part to the size that it declares here. */
function checkUnpackedSize(bytes: Uint8Array): void {
  let [all, text] = [0, 0];
  unzipSync(bytes, {
    filter({ name, size, originalSize, compression }) {
      const hidesItsSize =
        compression === DEFLATED && (size === 0 || originalSize === 0) && !name.endsWith('/');
      if (hidesItsSize && size !== 2) throw new SheetError(DAMAGED);
      all += originalSize;
      if (!/^xl\/(worksheets\/[^/]+\.xml|media\/.+)$/.test(name)) text += originalSize;
      return false;
    },
  });
  checkByteCount(all, SHEET_LIMITS.unpackedBytes, ' when unpacked');
  checkByteCount(text, SHEET_LIMITS.unpackedTextBytes, ' of text when unpacked');
}

async function visibleTabs(bytes: Uint8Array): Promise<string[]> {
  const names: string[] = [];
  await readXlsx(bytes, {
    sheets({ name, hidden, veryHidden }) {
      if (!hidden && !veryHidden) names.push(name);
      return false;
    },
  });
  if (names.length > SHEET_LIMITS.tabs) throw tooLarge(`${SHEET_LIMITS.tabs} tabs`);
  return names;
}

function cellOf(value: unknown): Cell {
  if (typeof value === 'number' && Number.isFinite(value)) return value;
  // The library lays Excel's days out in UTC, so this is the day that the cell shows.
  if (value instanceof Date) return (value.toJSON() as string | null)?.slice(0, 10) ?? '#NUM!';
  return String(value ?? '').trim();
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const [addRow, pause] = [rowGatherer(), pauses()];
  try {
    checkUnpackedSize(bytes);
    const sheets = (await visibleTabs(bytes)).map((name): Sheet => ({ name, rows: [] }));
    for (const sheet of sheets) {
      for await (const { index, values } of streamXlsxRows(bytes, { sheet: sheet.name })) {
        addRow(sheet, index + 1, values.map(cellOf));
        await pause();
      }
    }
    return sheets;
  } catch (error) {
    throw error instanceof SheetError ? error : new SheetError(DAMAGED, 'invalid', { cause: error });
  }
}
