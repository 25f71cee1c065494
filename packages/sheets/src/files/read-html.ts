/** Elevators' web sites often hand out a page with a table in it, and name it `.xls`. */
import { fromHtml } from 'hucre';
import { checkByteCount, rowGatherer, type Sheet, SHEET_LIMITS, SheetError } from './sheet';

const NO_TABLE =
  'This is a web page or an XML file with no plain table in it. Open it in your spreadsheet and save it as .xlsx or .csv.';
/** A cell that claims hundreds of rows or columns is laid out in full by the library. */
const VAST_SPAN = /(row|col)span\W{1,5}\d{3}/i;

export function readWebPage(html: string): Sheet {
  checkByteCount(html.length, SHEET_LIMITS.webPageBytes, ' for a web page, and more for .xlsx or .csv');
  if (!/<tr[\s>]/i.test(html) || VAST_SPAN.test(html)) throw new SheetError(NO_TABLE);
  const [sheet, addRow] = [{ name: 'Table', rows: [] }, rowGatherer()];
  for (const [at, values] of fromHtml(html, { typeInference: false }).rows.entries())
    addRow(
      sheet,
      at + 1,
      values.map((value) => String(value ?? '').trim()),
    );
  return sheet;
}
