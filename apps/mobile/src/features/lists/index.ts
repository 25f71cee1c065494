export { CropSheet } from './crop-sheet';
export { newName, newNameIn, useAddNewNames } from './new-names';
export { BinField, BuyerField, CropField, FieldField } from './pickers';
export { type Names, useNames } from './use-names';
export { typed, useSaveForm } from './use-save-form';
