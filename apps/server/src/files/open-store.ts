import type { Place } from '../settings';
import { diskStore } from './disk-store';
import type { FileStore } from './file-store';

export async function openStore(place: Place): Promise<FileStore> {
  if (typeof place === 'string') return diskStore(place);
  // Most servers have no bucket, and need not load its client.
  return (await import('./bucket-store')).bucketStore(place);
}
