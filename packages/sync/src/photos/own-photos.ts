import type { Device } from '../device/device';
import type { Namespace } from '../device/namespace';
import { TaskQueue } from '../scheduling';
import { fileNameOf, type PhotoSubject } from './photo-store';

export interface OwnPhoto {
  subject: PhotoSubject;
  /** Relative, since an app update may move the documents folder. Each save has its own. */
  path: string;
  /** `check` was uploaded before a restore, so the server may have lost it. */
  state: 'waiting' | 'check' | 'uploaded';
  /** When it was uploaded, or first found to belong to no record, by the server's clock. */
  since?: number;
  etag?: string | null;
}

export function nameOf(subject: PhotoSubject): string {
  return `${subject.kind}-${fileNameOf(subject)}`;
}

/** The photos taken on this device: one key and one file each. */
export class OwnPhotos {
  private photos = new Map<string, OwnPhoto>();
  private readonly queue = new TaskQueue();

  constructor(
    private readonly device: Pick<Device, 'files' | 'newId'>,
    private readonly namespace: Namespace,
  ) {}

  reload(): Promise<void> {
    return this.queue.run(async () => {
      const photos = await this.namespace.readAllJson<OwnPhoto>(await this.namespace.keys());
      this.photos = new Map(photos.map((photo) => [nameOf(photo.subject), photo]));
    });
  }

  all(): OwnPhoto[] {
    return [...this.photos.values()];
  }

  get(subject: PhotoSubject): OwnPhoto | undefined {
    return this.photos.get(nameOf(subject));
  }

  /** The earlier file goes last, so a crash at any point leaves one whole photo. */
  save(subject: PhotoSubject, jpeg: Uint8Array): Promise<void> {
    return this.queue.run(async () => {
      const earlier = await this.namespace.readJson<OwnPhoto>(nameOf(subject));
      const path = `${this.namespace.prefix}${this.device.newId()}.jpg`;
      const photo: OwnPhoto = { subject, path, state: 'waiting' };
      await this.device.files.write(path, jpeg);
      await this.namespace.writeJson(nameOf(subject), photo);
      this.photos.set(nameOf(subject), photo);
      if (earlier) await this.device.files.remove(earlier.path);
    });
  }

  /** Does nothing if the photo was replaced meanwhile, here or in another tab. `null` removes it. */
  change(photo: OwnPhoto, next: OwnPhoto | null): Promise<void> {
    return this.queue.run(async () => {
      const name = nameOf(photo.subject);
      const guard = { key: name, value: JSON.stringify(photo) };
      const changed = await this.namespace.write([[name, next && JSON.stringify(next)]], guard);
      const stored = changed ? next : await this.namespace.readJson<OwnPhoto>(name);
      if (stored) this.photos.set(name, stored);
      else this.photos.delete(name);
      if (changed && !next) await this.device.files.remove(photo.path);
    });
  }
}
