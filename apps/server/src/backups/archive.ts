// A backup file is a tar: backup.json, grain.sqlite.gz, the photos under farms/ or a list of them, and last SHA256SUMS.
import { createHash } from 'node:crypto';
import { appendFileSync, createReadStream, createWriteStream, statSync } from 'node:fs';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { extract, pack } from 'tar-stream';
import { OperatorError } from '../operator-error';

const SUMS = 'SHA256SUMS';
export const BIG_CHUNKS = { highWaterMark: 2 ** 20 };

export type Bytes = AsyncIterable<Buffer>;

export interface Entry {
  name: string;
  size: number;
  bytes: Bytes | Buffer[];
}

export function bufferEntry(name: string, content: Buffer): Entry {
  return { name, size: content.length, bytes: [content] };
}

export function fileEntry(name: string, path: string): Entry {
  return { name, size: statSync(path).size, bytes: createReadStream(path, BIG_CHUNKS) };
}

export class DamagedBackup extends OperatorError {
  constructor(file: string, fault: string) {
    super(`${file} is damaged or cut short: ${fault}. Try another backup.`);
  }
}

/** Passes the bytes on, and then gives their line of SHA256SUMS. */
async function* summed(name: string, bytes: Entry['bytes'], addLine: (line: string) => void): Bytes {
  const hash = createHash('sha256');
  for await (const chunk of bytes) {
    hash.update(chunk);
    yield chunk;
  }
  addLine(`${hash.digest('hex')}  ${name}\n`);
}

export async function writeArchive(file: string, entries: AsyncIterable<Entry> | Entry[]): Promise<void> {
  const tar = pack();
  const sums = `${file}.sums`;

  async function add({ name, size, bytes }: Entry): Promise<void> {
    await pipeline(bytes, tar.entry({ name, size, mode: 0o600 }) as unknown as NodeJS.WritableStream);
  }

  async function fill(): Promise<void> {
    for await (const entry of entries) {
      await add({ ...entry, bytes: summed(entry.name, entry.bytes, (line) => appendFileSync(sums, line)) });
    }
    await add(fileEntry(SUMS, sums));
    tar.finalize();
  }

  const written = pipeline(
    tar as Bytes,
    createWriteStream(file, { ...BIG_CHUNKS, mode: 0o600, flush: true }),
  );
  fill().catch((error: Error) => tar.destroy(error));
  await written;
}

export async function skip(bytes: Bytes): Promise<void> {
  for await (const chunk of bytes) void chunk;
}

/** The first entry as JSON, unchecked, without reading the rest of the file. */
export async function readFirstEntry(file: string): Promise<unknown> {
  let first: unknown;
  await readArchive(file, async (_name, bytes) => {
    first = await json(bytes);
    throw new Error('That is all.');
  }).catch(() => undefined);
  return first;
}

/**
 * Hands each entry to `take`, which must read it to its end. Nothing that it was given can be trusted until
 * this resolves, because the checksums come last.
 */
export async function readArchive(
  file: string,
  take: (name: string, bytes: Bytes) => Promise<void>,
): Promise<void> {
  const source = createReadStream(file, BIG_CHUNKS);
  const tar = extract();
  source.on('error', (error) => tar.destroy(error)).pipe(tar as unknown as NodeJS.WritableStream);

  // Tells a fault in the file from one of `take`'s own, such as a full disk.
  async function* fromFile<T>(parts: AsyncIterable<T>): AsyncIterable<T> {
    try {
      yield* parts;
    } catch {
      throw source.errored ?? new DamagedBackup(file, 'it cannot be read to its end');
    }
  }

  const [found, listed] = [createHash('sha256'), createHash('sha256')];
  let last = '';
  try {
    for await (const entry of fromFile(tar)) {
      last = entry.header.name;
      const bytes = fromFile(entry as Bytes);
      if (last === SUMS) for await (const chunk of bytes) listed.update(chunk);
      else
        await take(
          last,
          summed(last, bytes, (line) => found.update(line)),
        );
    }
  } finally {
    source.destroy();
  }
  if (last !== SUMS) throw new DamagedBackup(file, 'its end is missing');
  if (found.digest('hex') !== listed.digest('hex')) throw new DamagedBackup(file, 'a checksum is wrong');
}
