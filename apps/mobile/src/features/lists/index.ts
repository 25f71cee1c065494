export { CropSheet } from './crop-sheet';
export { CropYearField } from './crop-year-field';
export { newName, newNameIn, useAddNewNames } from './new-names';
export { PagedPanel } from './paged-panel';
export { BinField, BuyerField, CropField, FieldField, OwnerField } from './pickers';
export { ArchiveButton, DeleteButton } from './record-actions';
export { type Names, readNames, useNames } from './use-names';
export { typed, useSaveForm } from './use-save-form';
export { WithRecord } from './with-record';
