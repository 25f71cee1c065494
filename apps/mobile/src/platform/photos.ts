import { READ_SIDE_PX, STORED_SIDE_PX } from '@grain/reader';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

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

/** The system's own picker, which needs no permission. Answers none when it is cancelled. */
export async function pickPhotos({ several = false }: { several?: boolean } = {}): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: several,
    selectionLimit: several ? MOST_PHOTOS : 1,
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
  const file = new File(Paths.cache, `shown-${newId()}.jpg`);
  file.create();
  file.write(jpeg);
  return file.uri;
}

export function forgetAddress(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
