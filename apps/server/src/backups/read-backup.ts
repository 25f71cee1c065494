import { createReadStream, createWriteStream, existsSync, statSync } from 'node:fs';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { migrate, refuseNewer } from '../db/migrate';
import { openSqlite } from '../db/sqlite';
import { OperatorError } from '../operator-error';
import { BIG_CHUNKS, DamagedBackup, readArchive, skip } from './archive';
import {
  DATABASE_ENTRY,
  LABEL_ENTRY,
  labelSchema,
  PHOTO_ENTRY,
  PHOTO_LIST_ENTRY,
  startsAsBackup,
  type Contents,
  type Label,
} from './contents';
import { closing } from './database-copy';
import { photoListSchema, type PooledPhoto } from './photo-pool';

export async function refuseOtherFiles(file: string): Promise<void> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new OperatorError(`There is no file ${file}.`);
  if (!(await startsAsBackup(file)))
    throw new OperatorError(`${file} is not a backup or snapshot of Grain Tickets.`);
}

/** Checks every byte of a backup, then unpacks its database to `to` and brings that up to today's format. */
export async function unpackDatabase(
  file: string,
  to: string,
): Promise<Contents & { photoList?: PooledPhoto[] }> {
  const packed = `${to}.gz`;
  let label: Label | undefined;
  let photoList: PooledPhoto[] | undefined;
  let photos = 0;
  await readArchive(file, async (name, bytes) => {
    if (name === LABEL_ENTRY) {
      label = labelSchema.safeParse(await json(bytes).catch(() => undefined)).data;
      if (!label) throw new DamagedBackup(file, `${name} cannot be read`);
      refuseNewer(file, label.format);
    } else if (name === DATABASE_ENTRY) {
      await pipeline(bytes, createWriteStream(packed));
    } else if (name === PHOTO_LIST_ENTRY) {
      photoList = photoListSchema.safeParse(await json(bytes).catch(() => undefined)).data;
      if (!photoList) throw new DamagedBackup(file, `${name} cannot be read`);
      photos = photoList.length;
    } else if (PHOTO_ENTRY.test(name)) {
      await skip(bytes);
      photos++;
    } else {
      throw new DamagedBackup(file, `it holds ${JSON.stringify(name)}, which no backup does`);
    }
  });
  if (!label || !existsSync(packed)) throw new DamagedBackup(file, 'it holds no database');

  await pipeline(
    createReadStream(packed, BIG_CHUNKS),
    createGunzip({ chunkSize: BIG_CHUNKS.highWaterMark }),
    createWriteStream(to, { mode: 0o600, flush: true }),
  );
  await closing(openSqlite(to), migrate);
  return { ...label, photos, photoList };
}
