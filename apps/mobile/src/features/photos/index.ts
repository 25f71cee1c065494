export { PhotoStrip } from './photo-strip';
export { PhotoViewer } from './photo-viewer';
export { type StoredPhoto, useStoredPhoto } from './use-stored-photo';
export { useFit } from './use-fit';
