import type { DocumentPickerAsset } from 'expo-document-picker';

export async function bytesOf({ uri, file }: DocumentPickerAsset): Promise<Uint8Array> {
  URL.revokeObjectURL(uri);
  return new Uint8Array(await (file as File).arrayBuffer());
}
