export { CheckToExpect } from './check-to-expect';
export { ShrinkCheck } from './shrink-check';
export { StorageAccrued } from './storage-accrued';
