import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the person: the share sheet here, a download on the web. It arrives in pieces if it is large. */
export async function saveFile(
  name: string,
  mimeType: string,
  pieces: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> {
  // The cache folder, because the app that receives the file may read it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  const handle = file.open();
  try {
    for await (const piece of pieces) handle.writeBytes(piece);
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
