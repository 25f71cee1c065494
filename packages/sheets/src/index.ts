export { EXPORT_TABLES, type ExportTable } from './export/record-columns';
export { recordList } from './export/record-list';
export {
  csvLines,
  type ExportColumn,
  type ExportList,
  FILE_TYPES,
  type FileFormat,
  writeFile,
} from './files/write-file';
