import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { copyFile, mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { millisecondsInHour } from 'date-fns/constants';
import { StoreFault, type FileStore, type StoredFile } from './file-store';

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** A killed server leaves its half-written files here. A recent one may be another process's, still being written. */
async function clearAbandoned(incoming: string): Promise<void> {
  for (const name of await readdir(incoming)) {
    const file = await stat(join(incoming, name)).catch(unlessMissing);
    if (file && Date.now() - file.mtimeMs > millisecondsInHour)
      await rm(join(incoming, name), { force: true });
  }
}

export function diskStore(root: string): FileStore {
  const fail = (cause: unknown): never => {
    throw new StoreFault(root, cause);
  };

  async function writeWhole(key: string, bytes: Buffer | Readable): Promise<void> {
    const path = join(root, key);
    // Beside the farm's other files, since `farms/` or one farm's folder may be a disk of its own.
    const incoming = join(root, ...key.split('/').slice(0, -1).slice(0, 2), 'incoming');
    const firstCreated = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await mkdir(incoming, { recursive: true });
    await clearAbandoned(incoming);
    const partial = join(incoming, `${randomUUID()}.partial`);
    try {
      await writeFile(partial, bytes, { flush: true, mode: 0o600 });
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

  async function* list(folder: string): AsyncIterable<StoredFile> {
    for (const name of (await readdir(join(root, folder)).catch(unlessMissing).catch(fail)) ?? []) {
      if (name.endsWith('.partial')) continue;
      const key = `${folder}/${name}`;
      const found = await stat(join(root, key)).catch(unlessMissing).catch(fail);
      if (found?.isDirectory()) yield* list(key);
      else if (found) yield { key, size: found.size, stamp: `${found.ino}-${found.mtimeMs}` };
    }
  }

  return {
    name: root,
    read: (key) => readFile(join(root, key)).catch(unlessMissing).catch(fail),
    write: (key, bytes) => writeWhole(key, bytes).catch(fail),
    upload: (key, path) => writeWhole(key, createReadStream(path, { highWaterMark: 2 ** 20 })).catch(fail),
    download: (key, path) => copyFile(join(root, key), path).catch(fail),
    remove: (key) => rm(join(root, key), { force: true }).catch(fail),
    list,
    async names() {
      const found = await readdir(root, { withFileTypes: true }).catch(unlessMissing).catch(fail);
      return (found ?? []).filter((entry) => entry.isFile()).map(({ name }) => name);
    },
  };
}
