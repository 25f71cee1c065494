import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { millisecondsInHour } from 'date-fns/constants';

/** Photos by key, such as `farms/{farmId}/tickets/{ticketId}.jpg`. */
export interface Photos {
  read(key: string): Promise<Buffer | undefined>;
  /** Resolves once the whole photo is on disk. A photo that it replaces is kept. */
  write(key: string, jpeg: Buffer): Promise<void>;
}

export function photoTag(jpeg: Buffer): string {
  return createHash('sha256').update(jpeg).digest('hex').slice(0, 32);
}

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** A killed server leaves its half-written photos here. A recent one may be another process's, still being written. */
async function clearAbandoned(incoming: string): Promise<void> {
  for (const name of await readdir(incoming)) {
    const file = await stat(join(incoming, name)).catch(() => undefined);
    if (file && Date.now() - file.mtimeMs > millisecondsInHour)
      await rm(join(incoming, name), { force: true });
  }
}

/** After a crash or a power cut, `path` holds the old bytes or the new, never a part. */
async function writeWhole(path: string, bytes: Buffer, incoming: string): Promise<void> {
  const firstCreated = await mkdir(dirname(path), { recursive: true });
  await mkdir(incoming, { recursive: true });
  await clearAbandoned(incoming);
  const partial = join(incoming, `${randomUUID()}.partial`);
  try {
    await writeFile(partial, bytes, { flush: true });
    await rename(partial, path);
  } catch (error) {
    await rm(partial, { force: true });
    throw error;
  }
  // A new name is only safe once the folder that lists it is, and so on up through new folders.
  for (let entry = path; entry.length >= (firstCreated ?? path).length; entry = dirname(entry)) {
    await syncFolder(dirname(entry));
  }
}

export function diskPhotos(dataDir: string): Photos {
  async function read(key: string): Promise<Buffer | undefined> {
    try {
      return await readFile(join(dataDir, key));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
      throw error;
    }
  }

  async function write(key: string, jpeg: Buffer): Promise<void> {
    const path = join(dataDir, key);
    const incoming = join(path, '../../incoming');
    const old = await read(key);
    if (old && !old.equals(jpeg)) {
      const keptAs = join(dirname(path), 'replaced', `${basename(path, '.jpg')}.${photoTag(old)}.jpg`);
      await writeWhole(keptAs, old, incoming);
    }
    await writeWhole(path, jpeg, incoming);
  }

  return { read, write };
}
