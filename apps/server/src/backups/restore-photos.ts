import { buffer } from 'node:stream/consumers';
import pMap from 'p-map';
import type { FileStore } from '../files/file-store';
import { replacedKey } from '../photos/photos';
import { readArchive, skip } from './archive';
import { PHOTO_ENTRY } from './contents';
import { listPhotos } from './list-photos';
import { PHOTOS_AT_ONCE, poolKey, sha256Of, type PooledPhoto } from './photo-pool';

export interface PhotoTarget {
  store: FileStore;
  /** Leave a photo that differs from the backup's as it is. */
  onlyMissing: boolean;
}

/** A photo that differs from the backup's is kept among the replaced, so none is lost. */
async function putBack({ store, onlyMissing }: PhotoTarget, key: string, bytes: Buffer): Promise<void> {
  const present = await store.read(key);
  if (present && (onlyMissing || present.equals(bytes))) return;
  // Not under the name that a retake would give it, so that the device that took it sends it again.
  if (present) await store.write(replacedKey(key, `${sha256Of(present).slice(0, 16)}.restore`), present);
  await store.write(key, bytes);
}

/** Adds the photos that a checked backup holds within itself. */
export async function unpackPhotos(file: string, target: PhotoTarget): Promise<void> {
  const waiting = new Map<string, Buffer>();
  async function writeWaiting(): Promise<void> {
    await Promise.all([...waiting].map(([key, bytes]) => putBack(target, key, bytes)));
    waiting.clear();
  }

  await readArchive(file, async (name, bytes) => {
    if (PHOTO_ENTRY.test(name)) waiting.set(name, await buffer(bytes));
    else await skip(bytes);
    if (waiting.size === PHOTOS_AT_ONCE) await writeWaiting();
  });
  await writeWaiting();
}

/** Adds a daily backup's photos that the target lacks, and answers the keys of those that neither has whole. */
export async function fetchPhotos(
  list: PooledPhoto[],
  pool: FileStore,
  target: PhotoTarget,
): Promise<string[]> {
  const lost: string[] = [];
  async function fetchOne({ key, sha256 }: PooledPhoto): Promise<void> {
    const present = await target.store.read(key);
    if (present && sha256Of(present) === sha256) return;
    const bytes = await pool.read(poolKey(sha256));
    if (bytes && sha256Of(bytes) === sha256) await putBack(target, key, bytes);
    else if (!present) lost.push(key);
  }
  await pMap(list, fetchOne, { concurrency: PHOTOS_AT_ONCE });
  return lost;
}

/** Whoever next founded a farm with a lost farm's id would otherwise be served its photos. Answers how many moved. */
export async function setAsideLostFarms(
  store: FileStore,
  farmIds: string[],
  folder: string,
): Promise<number> {
  const kept = new Set(farmIds);
  const strays = (await listPhotos(store)).filter(({ key }) => !kept.has(key.split('/')[1]!));
  async function move({ key }: { key: string }): Promise<void> {
    const bytes = await store.read(key);
    if (bytes) await store.write(`${folder}/${key}`, bytes);
    await store.remove(key);
  }
  await pMap(strays, move, { concurrency: PHOTOS_AT_ONCE });
  return strays.length;
}
