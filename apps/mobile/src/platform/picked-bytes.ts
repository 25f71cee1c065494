import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export async function bytesOf({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const copy = new File(uri);
  const bytes = await copy.bytes();
  copy.delete();
  return bytes;
}
