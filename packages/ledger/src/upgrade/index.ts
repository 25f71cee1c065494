export * from './formats';
export { type StoredRow, StoredTables } from './step';
export * from './upgrade';
