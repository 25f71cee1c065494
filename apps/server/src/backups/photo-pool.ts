// The daily backups share one copy of each photo, named by its checksum. Each lists the ones that it needs.
import { createHash } from 'node:crypto';
import pMap from 'p-map';
import { z } from 'zod';
import type { FileStore, StoredFile } from '../files/file-store';
import { PHOTO_ENTRY } from './contents';
import { addedSince, listPhotos } from './list-photos';

const POOL = 'photos';

/** Each waits for a disk or a network, and those serve several such waits as one. */
export const PHOTOS_AT_ONCE = 8;

export const photoListSchema = z.array(
  z.object({
    key: z.string().regex(PHOTO_ENTRY),
    size: z.int(),
    stamp: z.string(),
    sha256: z.hash('sha256'),
  }),
);

export type PooledPhoto = z.infer<typeof photoListSchema>[number];

export function sha256Of(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function poolKey(sha256: string): string {
  return `${POOL}/${sha256.slice(0, 2)}/${sha256}`;
}

export interface Pooled {
  list: PooledPhoto[];
  copied: number;
  /** How many of the list have gone from the photo store. The pool still has them. */
  missing: number;
}

/** Copies the photos that the pool lacks. One that is unchanged since the `earlier` list is not even read. */
export async function fillPool(
  { from, to }: { from: FileStore; to: FileStore },
  earlier: PooledPhoto[],
  signal?: AbortSignal,
): Promise<Pooled> {
  const sizes = new Map<string, number>();
  for await (const { key, size } of to.list(POOL)) sizes.set(key, size);
  const isPooled = ({ sha256, size }: PooledPhoto): boolean => sizes.get(poolKey(sha256)) === size;
  const known = new Map(earlier.filter(isPooled).map((photo) => [photo.key, photo]));
  const found = new Map<string, PooledPhoto>();
  let copied = 0;

  async function pool({ key, size, stamp }: StoredFile): Promise<void> {
    let photo = known.get(key);
    if (photo?.stamp !== stamp || photo.size !== size) {
      const bytes = await from.read(key);
      if (!bytes) return;
      photo = { key, size: bytes.length, stamp, sha256: sha256Of(bytes) };
      if (!isPooled(photo)) {
        await to.write(poolKey(photo.sha256), bytes);
        copied++;
      }
    }
    found.set(key, photo);
  }

  const listed = await listPhotos(from);
  await pMap(listed, pool, { concurrency: PHOTOS_AT_ONCE, signal });
  await pMap(await addedSince(from, listed), pool, { concurrency: PHOTOS_AT_ONCE, signal });
  const list = [...new Map([...known, ...found]).values()];
  return { list, copied, missing: list.length - found.size };
}
