const KEEP_ADDRESS_MS = 60_000;

export async function saveFile(
  name: string,
  mimeType: string,
  pieces: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> {
  // A browser can move blobs to disk, so a large file need not fit in memory.
  const blobs: Blob[] = [];
  for await (const piece of pieces) blobs.push(new Blob([piece as Uint8Array<ArrayBuffer>]));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(blobs, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
