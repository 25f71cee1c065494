export { CropSheet } from './crop-sheet';
export { CropYearField } from './crop-year-field';
export { newName, newNameIn, useAddNewNames } from './new-names';
export { PagedPanel } from './paged-panel';
export { BinField, BuyerField, CropField, FieldField, OwnerField, ShareholderField } from './pickers';
export { ArchiveButton, DeleteButton } from './record-actions';
export { harvestName, type Names, readNames, useNames } from './use-names';
export { typed, useSaveForm } from './use-save-form';
export { WithRecord } from './with-record';
