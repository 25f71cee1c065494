import { READ_SIDE_PX, STORED_SIDE_PX } from '@grain/reader';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { newId } from './ids';
import {
  JPEG_QUALITY,
  MOST_PHOTOS,
  type Photo,
  type PickedPhoto,
  refuseIfHuge,
  shrunkTo,
  unopenable,
} from './photo';

const READING_QUALITY = 0.95;
/** Android's picker throws when it is asked for more than 100. */
const MOST_PICKED = Platform.OS === 'android' ? 100 : MOST_PHOTOS;
/** The cache's folders where the camera and the picker leave a full-size copy of each photo. */
const ORIGINALS = ['Camera', 'ImagePicker'];
/** And where this file leaves its own. */
const [SHRUNK, SHOWN] = ['ImageManipulator', 'Shown'];

let lastOpened: string | undefined;

/** Call it at the start, when no photo is in hand. */
export function deleteWorkingPhotos(): void {
  for (const name of [...ORIGINALS, SHRUNK, SHOWN]) {
    try {
      new Directory(Paths.cache, name).delete();
    } catch {
      // It is not there.
    }
  }
}

/** An original is on the screen while it is read, so it goes when the next is opened. */
function deleteLastOriginal(next: string): void {
  const last = lastOpened;
  lastOpened = next;
  if (last && last !== next && ORIGINALS.includes(last.split('/').at(-2) ?? '')) forgetAddress(last);
}

/** The system's own picker, which needs no permission. Answers none when it is cancelled. */
export async function pickPhotos({ several = false }: { several?: boolean } = {}): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: several,
    selectionLimit: several ? MOST_PICKED : 1,
    orderedSelection: true,
  });
  return (assets ?? []).map(({ uri, fileName, width, height }) => ({ uri, name: fileName, width, height }));
}

/** The manipulator applies EXIF orientation as it loads, and writes none. */
async function shrink(uri: string, side: number, compress: number): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo is tens of megabytes that the garbage collector cannot see.
  const held: { release(): void }[] = [context];
  try {
    const whole = await context.renderAsync();
    held.push(whole);
    const shrunk = await context.resize(shrunkTo(side, whole)).renderAsync();
    held.push(shrunk);
    const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    for (const native of held) native.release();
  }
}

/** Rejects with `BadPhoto`. The answer is upright as it lies, because the reader's decoder ignores EXIF. */
export async function openPhoto(picked: PickedPhoto): Promise<Photo> {
  deleteLastOriginal(picked.uri);
  refuseIfHuge(picked);
  return shrink(picked.uri, READ_SIDE_PX, READING_QUALITY).catch(() => Promise.reject(unopenable(picked)));
}

/** The whole photo, as the JPEG to store. */
export async function storedJpeg(photo: Photo): Promise<Uint8Array> {
  const file = new File((await shrink(photo.uri, STORED_SIDE_PX, JPEG_QUALITY)).uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** An address for showing stored bytes. Give it to `forgetAddress` afterwards. */
export function addressOf(jpeg: Uint8Array): string {
  const file = new File(Paths.cache, SHOWN, `${newId()}.jpg`);
  file.create({ intermediates: true });
  file.write(jpeg);
  return file.uri;
}

export function forgetAddress(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
