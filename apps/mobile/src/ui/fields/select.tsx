export { SheetSelect as Select } from './sheet-select';
