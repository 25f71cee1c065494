import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { PACKAGE } from '../package-info';
import { syncFolder } from '../photos/disk-photos';
import { writeArchive, type Entry } from './archive';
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

async function* photosUnder(dataDir: string, folder: string): AsyncIterable<Entry> {
  const path = join(dataDir, folder);
  for (const file of await readdir(path)) {
    const name = `${folder}/${file}`;
    if (PHOTO_ENTRY.test(name)) yield { name, path: join(path, file) };
  }
  // Folders are listed afterwards, so a photo that was replaced meanwhile is found in replaced/.
  for (const inner of await readdir(path, { withFileTypes: true })) {
    if (inner.isDirectory() || inner.isSymbolicLink()) yield* photosUnder(dataDir, `${folder}/${inner.name}`);
  }
}

/**
 * `file` appears whole or not at all. The photos are read after the database, and the server never deletes one,
 * so every photo that it had at that moment is there.
 */
export function writeBackup(file: string, { copyDatabase, photosIn, now }: BackupSource): Promise<Contents> {
  return withWorkFolder(file, async (folder) => {
    const inFolder = (name: string): Entry => ({ name, path: join(folder, name) });
    const [copy, archive] = [join(folder, 'grain.sqlite'), join(folder, 'backup.tar')];

    const format = await copyDatabase(copy);
    const label: Label = { format, takenAt: new Date(now).toISOString(), version: PACKAGE.version };
    await writeFile(inFolder(LABEL_ENTRY).path, JSON.stringify(label));
    await pipeline(createReadStream(copy), createGzip(), createWriteStream(inFolder(DATABASE_ENTRY).path));
    await rm(copy);

    let photos = 0;
    async function* entries(): AsyncIterable<Entry> {
      yield* [LABEL_ENTRY, DATABASE_ENTRY].map(inFolder);
      if (!photosIn || !existsSync(join(photosIn, PHOTOS_FOLDER))) return;
      for await (const photo of photosUnder(photosIn, PHOTOS_FOLDER)) {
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
