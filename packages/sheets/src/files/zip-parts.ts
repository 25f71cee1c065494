// This build inflates in JavaScript where there is no DecompressionStream, as on phones.
import {
  configure,
  type FileEntry,
  Reader,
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

/** A ZIP that is too large to hold, and is read a piece at a time. */
export interface ZipSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

function readerOf(zip: Uint8Array | ZipSource): Reader<unknown> {
  if (!('read' in zip)) return new Uint8ArrayReader(zip);
  return Object.assign(new Reader(undefined), { size: zip.size, readUint8Array: zip.read });
}

/** Some Windows programs write backslashes. */
function plainName(name: string): string {
  return name.toLowerCase().replaceAll('\\', '/');
}

/** Finds a ZIP's files by their names, in any case. Rejects if the ZIP is cut short. */
export async function zipParts(
  zip: Uint8Array | ZipSource,
  mostParts: number = MOST_PARTS,
): Promise<ZipParts> {
  const files = new Map<string, FileEntry>();
  let count = 0;
  for await (const entry of new ZipReader(readerOf(zip), OPTIONS).getEntriesGenerator()) {
    if (++count > mostParts) throw new Error('The ZIP has too many files');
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
