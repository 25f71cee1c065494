import { createReadStream, createWriteStream, existsSync, readdirSync, readFileSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { PACKAGE } from '../package-info';
import { syncFolder } from '../files/disk-store';
import { BIG_CHUNKS, bufferEntry, fileEntry, writeArchive, type Entry } from './archive';
import {
  DATABASE_ENTRY,
  LABEL_ENTRY,
  PHOTO_ENTRY,
  PHOTOS_FOLDER,
  type Contents,
  type Label,
} from './contents';
import type { CopyDatabase } from './database-copy';
import { withWorkFolder } from './work-folder';

export interface BackupSource {
  copyDatabase: CopyDatabase;
  /** DATA_DIR. A snapshot leaves it out. */
  photosIn?: string;
  now: number;
}

/** Each photo is read whole, since the server may replace it at any moment. */
function* photosUnder(dataDir: string, folder: string): Iterable<Entry> {
  const path = join(dataDir, folder);
  for (const file of readdirSync(path)) {
    const name = `${folder}/${file}`;
    if (PHOTO_ENTRY.test(name)) yield bufferEntry(name, readFileSync(join(path, file)));
  }
  // Folders are listed afterwards, so a photo that was replaced meanwhile is found in replaced/.
  for (const inner of readdirSync(path, { withFileTypes: true })) {
    if (inner.isDirectory() || inner.isSymbolicLink()) yield* photosUnder(dataDir, `${folder}/${inner.name}`);
  }
}

/**
 * `file` appears whole or not at all. The photos are read after the database, and the server never deletes one,
 * so every photo that it had at that moment is there.
 */
export function writeBackup(file: string, { copyDatabase, photosIn, now }: BackupSource): Promise<Contents> {
  return withWorkFolder(file, async (folder) => {
    const packed = join(folder, DATABASE_ENTRY);
    const [copy, archive] = [join(folder, 'grain.sqlite'), join(folder, 'backup.tar')];

    const format = await copyDatabase(copy);
    const label: Label = { format, takenAt: new Date(now).toISOString(), version: PACKAGE.version };
    await pipeline(
      createReadStream(copy, BIG_CHUNKS),
      createGzip({ level: 3, chunkSize: BIG_CHUNKS.highWaterMark }),
      createWriteStream(packed),
    );
    await rm(copy);

    let photos = 0;
    function* entries(): Iterable<Entry> {
      yield bufferEntry(LABEL_ENTRY, Buffer.from(JSON.stringify(label)));
      yield fileEntry(DATABASE_ENTRY, packed);
      if (!photosIn || !existsSync(join(photosIn, PHOTOS_FOLDER))) return;
      for (const photo of photosUnder(photosIn, PHOTOS_FOLDER)) {
        photos++;
        yield photo;
      }
    }
    await writeArchive(archive, entries());
    await rename(archive, file);
    await syncFolder(dirname(file));
    return { ...label, photos };
  });
}
