const KEEP_ADDRESS_MS = 60_000;
/** Making a blob is a call to another process, however small it is. */
const PIECES_A_BLOB = 64;

export async function saveFile(
  name: string,
  mimeType: string,
  pieces: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> {
  // A browser can move blobs to disk, so a large file need not fit in memory.
  const blobs: Blob[] = [];
  const waiting: Uint8Array<ArrayBuffer>[] = [];
  for await (const piece of pieces) {
    if (waiting.push(piece as Uint8Array<ArrayBuffer>) === PIECES_A_BLOB)
      blobs.push(new Blob(waiting.splice(0)));
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([...blobs, ...waiting], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
