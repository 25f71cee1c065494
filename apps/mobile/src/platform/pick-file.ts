import { getDocumentAsync } from 'expo-document-picker';

import { bytesOf } from './picked-bytes';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** Any type is offered, since phones and mail programs label CSV files in too many ways. Undefined if the person backs out. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true, base64: false })).assets ?? [];
  return asset && { name: asset.name, size: asset.size ?? 0, read: () => bytesOf(asset) };
}
