import type { PhotoFiles } from '../device/device';
import { segmentOf } from '../device/namespace';
import { Listeners } from '../listeners';
import { fileNameOf, type PhotoStore, type PhotoSubject } from './photo-store';

/** Photos kept in the device's file system alone, laid out as on the server's disk. */
export function createLocalPhotoStore(files: PhotoFiles, farmId: string): PhotoStore {
  const listeners = new Listeners<[PhotoSubject?]>();
  const pathOf = (subject: PhotoSubject): string =>
    `farms/${segmentOf(farmId)}/${subject.kind}s/${fileNameOf(subject)}.jpg`;
  return {
    async save(subject, jpeg) {
      await files.write(pathOf(subject), jpeg);
      listeners.call(subject);
    },
    load: (subject) => files.read(pathOf(subject)),
    async discard(subject) {
      await files.remove(pathOf(subject));
      listeners.call(subject);
    },
    isPending: () => false,
    status: { waiting: 0, error: null },
    subscribe: listeners.add,
  };
}
