// expo-image-manipulator resamples in JavaScript on the page's thread here, which freezes the screen.
import { STORED_SIDE_PX } from '@grain/reader';

import { drawPhoto, jpegOf } from './canvas';
import { type Photo, type PickedPhoto, refuseIfHuge, unopenable } from './photo';

export function pickPhotos({ several = false }: { several?: boolean } = {}): Promise<PickedPhoto[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: several,
    hidden: true,
  });
  // Safari tells only an input that is in the page what was picked.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file), name: file.name })));
    };
    input.click();
  });
}

export async function openPhoto(picked: PickedPhoto): Promise<Photo> {
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(unopenable(picked));
    image.src = picked.uri;
  });
  const photo = { uri: picked.uri, width: image.naturalWidth, height: image.naturalHeight };
  refuseIfHuge(photo);
  return photo;
}

export async function storedJpeg(photo: Photo): Promise<Uint8Array> {
  // A file cut short has a size, and fails only now.
  return jpegOf(await drawPhoto(photo, STORED_SIDE_PX).catch(() => Promise.reject(unopenable(photo))));
}

export function addressOf(jpeg: Uint8Array): string {
  return URL.createObjectURL(new Blob([jpeg as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' }));
}

export function forgetAddress(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** A browser leaves no files behind. */
export function deleteWorkingPhotos(): void {}
