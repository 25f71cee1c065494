import type { Device } from '../device/device';
import type { Namespace } from '../device/namespace';

/** About 300 photos. */
const MOST_BYTES = 100 * 1024 * 1024;

interface Viewed {
  name: string;
  size: number;
  etag: string | null;
  usedAt: number;
}

export interface Picture {
  jpeg: Uint8Array;
  etag: string | null;
}

/** Photos fetched from the server, kept for viewing with no signal. The least recently seen go first. */
export class ViewedPhotos {
  constructor(
    private readonly device: Pick<Device, 'files' | 'clock'>,
    private readonly namespace: Namespace,
    private readonly mostBytes: number = MOST_BYTES,
  ) {}

  async read(name: string): Promise<Picture | null> {
    const viewed = await this.namespace.readJson<Viewed>(name);
    const jpeg = viewed && (await this.device.files.read(this.pathOf(name)));
    // The size gives away a file that a crash cut short.
    if (!viewed || jpeg?.length !== viewed.size) return null;
    await this.namespace.writeJson(name, { ...viewed, usedAt: this.device.clock.now() });
    return { jpeg, etag: viewed.etag };
  }

  /** The key goes first, so that a crash never leaves a file that nothing would remove. */
  async write(name: string, { jpeg, etag }: Picture): Promise<void> {
    const others = await this.namespace.readAllJson<Viewed>(await this.namespace.keys());
    let total = jpeg.length;
    for (const viewed of others.sort((a, b) => b.usedAt - a.usedAt)) {
      total += viewed.size;
      if (total > this.mostBytes || viewed.name === name) await this.remove(viewed.name);
    }
    const viewed: Viewed = { name, size: jpeg.length, etag, usedAt: this.device.clock.now() };
    await this.namespace.writeJson(name, viewed);
    await this.device.files.write(this.pathOf(name), jpeg);
  }

  async remove(name: string): Promise<void> {
    await this.device.files.remove(this.pathOf(name));
    await this.namespace.remove([name]);
  }

  async removeStartingWith(prefix: string): Promise<void> {
    for (const name of await this.namespace.keys()) {
      if (name.startsWith(prefix)) await this.remove(name);
    }
  }

  private pathOf(name: string): string {
    return `${this.namespace.prefix}${name}.jpg`;
  }
}
