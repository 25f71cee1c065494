export type { ExportColumn } from '@grain/sheets';

export { ExportButton } from './export-button';
export { fileName } from './file-name';
export { loadSheets, type Sheets } from './load-sheets';
