import { createReadStream, createWriteStream } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { syncFolder } from '../files/disk-store';
import { PACKAGE } from '../package-info';
import { BIG_CHUNKS, bufferEntry, fileEntry, writeArchive, type Entry } from './archive';
import { DATABASE_ENTRY, LABEL_ENTRY, type Label } from './contents';
import type { CopyDatabase } from './database-copy';
import { withWorkFolder } from './work-folder';

export interface BackupPhotos extends Pick<Label, 'holds'> {
  entries: AsyncIterable<Entry> | Entry[];
}

export interface BackupSource {
  copyDatabase: CopyDatabase;
  /** Called with the path of the finished copy. No photo is ever deleted, so all that it names are still there. */
  gatherPhotos?: (copy: string) => Promise<BackupPhotos>;
  now: number;
}

/** `file` appears whole or not at all. */
export function writeBackup(file: string, { copyDatabase, gatherPhotos, now }: BackupSource): Promise<Label> {
  return withWorkFolder(file, async (folder) => {
    const packed = join(folder, DATABASE_ENTRY);
    const [copy, archive] = [join(folder, 'grain.sqlite'), join(folder, 'backup.tar')];

    const format = await copyDatabase(copy);
    const { holds, entries = [] } = (await gatherPhotos?.(copy)) ?? {};
    const label: Label = { format, takenAt: new Date(now).toISOString(), version: PACKAGE.version, holds };
    await pipeline(
      createReadStream(copy, BIG_CHUNKS),
      createGzip({ level: 3, chunkSize: BIG_CHUNKS.highWaterMark }),
      createWriteStream(packed),
    );

    async function* everything(): AsyncIterable<Entry> {
      yield bufferEntry(LABEL_ENTRY, Buffer.from(JSON.stringify(label)));
      yield fileEntry(DATABASE_ENTRY, packed);
      yield* entries;
    }
    await writeArchive(archive, everything());
    await rename(archive, file);
    await syncFolder(dirname(file));
    return label;
  });
}
