import type { z } from 'zod';

export interface StoredFile {
  key: string;
  size: number;
  /** Changes whenever the file's bytes do. */
  stamp: string;
}

/** Files by key, such as `farms/{farmId}/tickets/{ticketId}.jpg`, in a folder or a bucket. */
export interface FileStore {
  /** The folder's path or the bucket's address, for messages. */
  readonly name: string;
  read(key: string): Promise<Buffer | undefined>;
  /** Resolves once the file is safe. After a crash, the key holds the old bytes or the new, never a part. */
  write(key: string, bytes: Buffer): Promise<void>;
  /** As `write`, for a file on this machine that is too large to hold in memory. */
  upload(key: string, path: string): Promise<void>;
  download(key: string, path: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Every file under a folder such as `farms`, at any depth and in any order. */
  list(folder: string): AsyncIterable<StoredFile>;
  /** The files that lie in no folder. */
  names(): Promise<string[]>;
}

/** A file that is missing, or is not what the schema says, counts as none. */
export async function readJson<T>(
  store: FileStore,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  const bytes = await store.read(key);
  try {
    return schema.parse(JSON.parse(String(bytes)));
  } catch {
    return undefined;
  }
}

export function writeJson(store: FileStore, key: string, value: unknown): Promise<void> {
  return store.write(key, Buffer.from(JSON.stringify(value)));
}

/** The folder or the bucket failed. It keeps the cause's code, by which a full disk is known. */
export class StoreFault extends Error {
  readonly code: string | undefined;

  constructor(store: string, cause: unknown) {
    const { message, code, name } = cause as NodeJS.ErrnoException;
    super(`Cannot use ${store}: ${message || code || name}`, { cause });
    this.code = code;
  }
}
