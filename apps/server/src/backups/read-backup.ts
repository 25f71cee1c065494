import { createReadStream, createWriteStream, existsSync, statSync } from 'node:fs';
import { buffer, json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { migrate, refuseNewer } from '../db/migrate';
import { openSqlite } from '../db/sqlite';
import { OperatorError } from '../operator-error';
import { diskStore } from '../files/disk-store';
import { photosIn } from '../photos/photos';
import { BIG_CHUNKS, DamagedBackup, readArchive, type Bytes } from './archive';
import {
  DATABASE_ENTRY,
  LABEL_ENTRY,
  labelSchema,
  PHOTO_ENTRY,
  startsAsBackup,
  type Contents,
  type Label,
} from './contents';
import { closing } from './database-copy';

// Each waits for the disk twice, and a disk serves several such waits as one.
const PHOTOS_AT_ONCE = 16;

async function skip(bytes: Bytes): Promise<void> {
  for await (const chunk of bytes) void chunk;
}

export async function refuseOtherFiles(file: string): Promise<void> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new OperatorError(`There is no file ${file}.`);
  if (!(await startsAsBackup(file)))
    throw new OperatorError(`${file} is not a backup or snapshot of Grain Tickets.`);
}

/** Checks every byte of a backup, then unpacks its database to `to` and brings that up to today's format. */
export async function unpackDatabase(file: string, to: string): Promise<Contents> {
  const packed = `${to}.gz`;
  let label: Label | undefined;
  let photos = 0;
  await readArchive(file, async (name, bytes) => {
    if (name === LABEL_ENTRY) {
      label = labelSchema.safeParse(await json(bytes).catch(() => undefined)).data;
      if (!label) throw new DamagedBackup(file, `${name} cannot be read`);
      refuseNewer(file, label.format);
    } else if (name === DATABASE_ENTRY) {
      await pipeline(bytes, createWriteStream(packed));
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
  return { ...label, photos };
}

/** Adds the photos of a checked backup. One that differs is kept among the replaced, so none is lost. */
export async function unpackPhotos(file: string, dataDir: string): Promise<void> {
  const photos = photosIn(diskStore(dataDir));
  const waiting = new Map<string, Buffer>();
  async function writeWaiting(): Promise<void> {
    await Promise.all(
      [...waiting].map(async ([name, jpeg]) => {
        if (!(await photos.read(name))?.equals(jpeg)) await photos.write(name, jpeg);
      }),
    );
    waiting.clear();
  }

  await readArchive(file, async (name, bytes) => {
    if (PHOTO_ENTRY.test(name)) waiting.set(name, await buffer(bytes));
    else await skip(bytes);
    if (waiting.size === PHOTOS_AT_ONCE) await writeWaiting();
  });
  await writeWaiting();
}
