export * from './formats';
export { type StoredRow, StoredTables } from './step';
export * from './unknown-fields';
export * from './upgrade';
export { narrowReview } from './whole-reviews';
