/** A ZIP's files, unpacked a piece at a time. fflate's own readers unpack a file whole, or guess where it ends. */
import { Inflate, strFromU8 } from 'fflate';

const END_OF_DIRECTORY = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;
const IN_ZIP64_FIELD = 0xffffffff;
const STORED = 0;
/** Deflate packs a thousand to one at best, so a piece unpacks to 8 MB at most. */
const PIECE_BYTES = 8192;

export interface ZipPart {
  /** Unpacked, as declared. `pieces` throws if it is another. */
  size: number;
  pieces(): Iterable<Uint8Array>;
}

function* unpacked(packed: Uint8Array, method: number, size: number): Iterable<Uint8Array> {
  let piece = packed;
  const inflate = new Inflate((bytes) => (piece = bytes));
  let left = size;
  for (let at = 0; at < packed.length && left >= 0; at += PIECE_BYTES) {
    piece = packed.subarray(at, at + PIECE_BYTES);
    if (method !== STORED) inflate.push(piece, at + PIECE_BYTES >= packed.length);
    left -= piece.length;
    if (left >= 0) yield piece;
  }
  if (left !== 0) throw new Error('A file in the ZIP is not the size that it declares');
}

/** Finds a file by its name, in any case. Throws on a ZIP that is cut short. */
export function zipParts(zip: Uint8Array): (name: string) => ZipPart {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const [short, long] = [
    (at: number): number => view.getUint16(at, true),
    (at: number): number => view.getUint32(at, true),
  ];
  let end = zip.length - 22;
  while (long(end) !== END_OF_DIRECTORY) end--;
  // No file here nears 4 GB, so the low half of a ZIP64 figure is all of it.
  const end64 = long(end - 20) === ZIP64_LOCATOR && long(end - 12);
  const count = short(end64 ? end64 + 32 : end + 10);

  const entries = new Map<string, number>();
  for (let read = 0, at = long(end64 ? end64 + 48 : end + 16); read < count; read++) {
    const nameEnd = at + 46 + short(at + 28);
    entries.set(strFromU8(zip.subarray(at + 46, nameEnd)).toLowerCase(), at);
    at = nameEnd + short(at + 30) + short(at + 32);
  }

  return (name) => {
    const at = entries.get(name.toLowerCase());
    if (at === undefined) throw new Error(`The ZIP has no ${name}`);
    const figures = [long(at + 24), long(at + 20), long(at + 42)];
    let extra = at + 46 + short(at + 28);
    while (figures.includes(IN_ZIP64_FIELD) && short(extra) !== 1) extra += 4 + short(extra + 2);
    let wide = extra - 4;
    const [size = 0, packedSize = 0, header = 0] = figures.map((figure) =>
      figure === IN_ZIP64_FIELD ? long((wide += 8)) : figure,
    );
    const start = header + 30 + short(header + 26) + short(header + 28);
    return { size, pieces: () => unpacked(zip.subarray(start, start + packedSize), short(at + 10), size) };
  };
}
