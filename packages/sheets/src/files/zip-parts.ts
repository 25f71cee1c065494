// This build inflates in JavaScript where there is no DecompressionStream, as on phones.
import {
  configure,
  type FileEntry,
  Uint8ArrayReader,
  ZipReader,
} from '@zip.js/zip.js/lib/zip-core-native.js';

const MOST_PARTS = 10_000;
const OPTIONS = { useWebWorkers: false, checkCrc32: true };

// Deflate packs a thousand to one at best, so a piece unpacks to 32 MB at most.
configure({ chunkSize: 32 * 1024 });

export interface ZipPart {
  /** Unpacked, as declared. `unpack` rejects if it is another. */
  size: number;
  unpack(take: (piece: Uint8Array) => Promise<void>): Promise<unknown>;
}

export interface ZipParts {
  has(name: string): boolean;
  at(name: string): ZipPart;
}

/** Some Windows programs write backslashes. */
function plainName(name: string): string {
  return name.toLowerCase().replaceAll('\\', '/');
}

/** Finds a ZIP's files by their names, in any case. Rejects if the ZIP is cut short. */
export async function zipParts(zip: Uint8Array): Promise<ZipParts> {
  const files = new Map<string, FileEntry>();
  let count = 0;
  for await (const entry of new ZipReader(new Uint8ArrayReader(zip), OPTIONS).getEntriesGenerator()) {
    if (++count > MOST_PARTS) throw new Error('The ZIP has too many files');
    if (!entry.directory) files.set(plainName(entry.filename), entry);
  }
  return {
    has: (name) => files.has(plainName(name)),
    at(name) {
      const file = files.get(plainName(name));
      if (!file) throw new Error(`The ZIP has no ${name}`);
      return { size: file.uncompressedSize, unpack: (write) => file.getData(new WritableStream({ write })) };
    },
  };
}
