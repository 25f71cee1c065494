export { CALENDAR_TYPE, writeCalendar } from './export/calendar';
export { type Accounts, depositJournal, type JournalLine, USUAL_ACCOUNTS } from './export/deposits';
export { EXPORT_TABLES, type ExportTable } from './export/record-columns';
export { recordList, type TicketNumbers } from './export/record-list';
export type { ExportColumn } from './files/export-list';
export { FILE_TYPES, type FileFormat, writeFile } from './files/write-file';

export { pauses } from './pause';

export { readText } from './files/read-csv';
export { readFile } from './files/read-file';
export { checkByteCount, type Sheet, SHEET_LIMITS, SheetError } from './files/sheet';
export { type ZipPart, type ZipParts, zipParts } from './files/zip-parts';
export { DATE_ORDERS } from './reading/days';
export { DOUBTS, type Field, type Matches } from './reading/field';
export { DECIMAL_MARKS } from './reading/figures';
export { findTable, rematch, type Table, withColumn } from './reading/find-table';
export type { Spelling } from './reading/read-rows';
export { WEIGHT_UNITS } from './reading/units';

export {
  findImportTable,
  type ImportName,
  type ImportOptions,
  type ImportPlan,
  IMPORTS,
  planImport,
  type RowProblem,
} from './import/plan-import';
export { planUndo, type UndoPlan } from './import/plan-undo';
export type { Total } from './import/totals';

export { type PlainCells, plainCells } from './reading/plain-cells';
