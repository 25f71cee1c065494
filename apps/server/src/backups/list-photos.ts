import type { FileStore, StoredFile } from '../files/file-store';
import { PHOTO_ENTRY, PHOTOS_FOLDER } from './contents';

export async function listPhotos(store: FileStore): Promise<StoredFile[]> {
  const photos: StoredFile[] = [];
  for await (const file of store.list(PHOTOS_FOLDER)) if (PHOTO_ENTRY.test(file.key)) photos.push(file);
  return photos;
}

/** A photo that was retaken while the listed ones were being read has moved to `replaced/`. This finds it there. */
export async function addedSince(store: FileStore, listed: StoredFile[]): Promise<StoredFile[]> {
  const keys = new Set(listed.map(({ key }) => key));
  return (await listPhotos(store)).filter(({ key }) => !keys.has(key));
}
