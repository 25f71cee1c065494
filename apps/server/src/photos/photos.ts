import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import type { FileStore } from '../files/file-store';

/** Photos and attached papers by key, such as `farms/{farmId}/tickets/{ticketId}.jpg`. None is ever deleted. */
export interface Photos {
  read(key: string): Promise<Buffer | undefined>;
  /** Resolves once the whole photo is safe. A photo that it replaces is kept. */
  write(key: string, bytes: Buffer): Promise<void>;
}

export function photoTag(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex').slice(0, 32);
}

/** Where the photo with this tag is kept once another has taken its place. */
export function replacedKey(key: string, tag: string): string {
  const { dir, name, ext } = posix.parse(key);
  return `${dir}/replaced/${name}.${tag}${ext}`;
}

export function photosIn(store: Pick<FileStore, 'read' | 'write'>): Photos {
  return {
    read: (key) => store.read(key),
    async write(key, bytes) {
      const old = await store.read(key);
      if (old?.equals(bytes)) return;
      if (old) await store.write(replacedKey(key, photoTag(old)), old);
      await store.write(key, bytes);
    },
  };
}
