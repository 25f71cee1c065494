import { randomUUID } from 'node:crypto';
import { type FileHandle, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { Services } from '../services';

/**
 * A file that is written as fast as its rows are read, and sent at any pace: a slow download then holds neither
 * memory nor a snapshot of the database. It has no name, so it goes when it is closed or the server dies.
 */
export async function openSpool({ settings }: Services): Promise<FileHandle> {
  const path = join(settings.dataDir, `export-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await rm(path);
  return file;
}

/** Closing the stream closes the file. */
export function readSpool(file: FileHandle): Readable {
  return file.createReadStream({ start: 0, highWaterMark: 256 * 1024 });
}
