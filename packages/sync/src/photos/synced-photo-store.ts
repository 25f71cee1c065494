import { farmPath } from '../api';
import type { Device } from '../device/device';
import type { Namespace } from '../device/namespace';
import { bytesOf, type Call, LONG_TIME_LIMIT_MS, nothing, type Send } from '../http/connection';
import { isRefusal } from '../http/errors';
import { Listeners } from '../listeners';
import { KEEP_SENT_MS } from '../outbox/sent-commands';
import type { PhotoHooks } from '../records/local-farm';
import { RetryLoop } from '../retry-loop';
import { TaskQueue } from '../scheduling';
import { nameOf, type OwnPhoto, OwnPhotos } from './own-photos';
import { type PhotoStatus, type PhotoStore, type PhotoSubject, routeOf } from './photo-store';
import { type Picture, ViewedPhotos } from './viewed-photos';

const IDLE_MS = 60_000;

/** What the photo queue needs to know of the farm's records. */
export interface PhotoRecords {
  /** `gone` is neither on the server nor in the outbox. */
  whereIs(subject: PhotoSubject): Promise<'server' | 'device' | 'gone'>;
  serverNow(): number;
}

async function pictureOf(response: Response): Promise<Picture | 'unchanged'> {
  if (response.status === 304) return 'unchanged';
  if (!response.headers.get('content-type')?.startsWith('image/')) throw new Error('Not a photo');
  return { jpeg: await bytesOf(response), etag: response.headers.get('etag') };
}

/** The real `PhotoStore`: this device's photos queue for the server, and other people's are fetched and cached. */
export class SyncedPhotoStore implements PhotoStore, PhotoHooks {
  status: PhotoStatus = { waiting: 0, error: null };
  private readonly listeners = new Listeners<[PhotoSubject?]>();
  readonly subscribe = this.listeners.add;
  readonly loop = new RetryLoop(async () => ((await this.upload()) ? IDLE_MS : 'failed'));
  private readonly own: OwnPhotos;
  private readonly viewed: ViewedPhotos;
  private readonly uploads = new TaskQueue();
  private readonly checkedAt = new Map<string, number>();

  constructor(
    private readonly device: Pick<Device, 'files' | 'clock' | 'newId'>,
    namespace: Namespace,
    private readonly server: { send: Send; farmId: string },
    private readonly records: PhotoRecords,
  ) {
    this.own = new OwnPhotos(device, namespace.under('own'));
    this.viewed = new ViewedPhotos(device, namespace.under('viewed'));
  }

  async reload(): Promise<void> {
    await this.own.reload();
    this.report();
  }

  readonly save = async (subject: PhotoSubject, jpeg: Uint8Array): Promise<void> => {
    await this.own.save(subject, jpeg);
    this.report(subject);
    this.loop.wake();
  };

  readonly load = async (subject: PhotoSubject): Promise<Uint8Array | null> => {
    const own = this.own.get(subject);
    const jpeg = own && (await this.device.files.read(own.path));
    if (jpeg && own.state !== 'uploaded') return jpeg;
    const held = jpeg ? { jpeg, etag: own.etag ?? null } : await this.viewed.read(nameOf(subject));
    if (!held) return this.fetch(subject);
    // Someone may have cropped it again. The screen does not wait to find out.
    const age = this.device.clock.now() - (this.checkedAt.get(nameOf(subject)) ?? -Infinity);
    if (held.etag && Math.abs(age) > IDLE_MS) this.fetch(subject, held.etag, own).catch(() => undefined);
    return held.jpeg;
  };

  readonly discard = async (subject: PhotoSubject): Promise<void> => {
    const own = this.own.get(subject);
    if (own) await this.own.change(own, null);
    await this.viewed.remove(nameOf(subject));
    this.report(subject);
  };

  readonly isPending = (subject: PhotoSubject): boolean => this.own.get(subject)?.state === 'waiting';

  /** Uploads every photo whose record the server has. Answers whether all went through; one refusal stops no other. */
  upload(): Promise<boolean> {
    return this.uploads.run(async () => {
      let error: string | null = null;
      for (const photo of this.own.all()) {
        try {
          await this.advance(photo);
        } catch (thrown) {
          if (!isRefusal(thrown, 400, 401, 403, 404, 409, 413, 429, 507)) return false;
          error = thrown.message;
          if (thrown.status === 401 || thrown.status === 507) break;
        }
      }
      this.report(undefined, error);
      return error === null;
    });
  }

  async resend(): Promise<void> {
    await this.own.reload();
    for (const photo of this.own.all()) {
      if (photo.state === 'uploaded')
        await this.own.change(photo, { ...photo, state: 'check', since: undefined });
    }
    this.report();
  }

  async dropMoney(): Promise<void> {
    await this.own.reload();
    for (const photo of this.own.all()) {
      if (photo.subject.kind === 'settlement' && photo.state === 'uploaded')
        await this.own.change(photo, null);
    }
    await this.viewed.removeStartingWith('settlement');
  }

  dropCopy(): Promise<void> {
    return this.viewed.removeStartingWith('');
  }

  private async advance(photo: OwnPhoto): Promise<void> {
    const now = this.records.serverNow();
    const isOld = photo.since !== undefined && now - photo.since > KEEP_SENT_MS;
    if (photo.state === 'uploaded') return isOld ? this.own.change(photo, null) : undefined;

    const place = await this.records.whereIs(photo.subject);
    if (place === 'server') await this.own.change(photo, await this.send(photo, now));
    else if (place === 'gone' && isOld) await this.own.change(photo, null);
    else if ((place === 'gone') !== (photo.since !== undefined)) {
      await this.own.change(photo, { ...photo, since: place === 'gone' ? now : undefined });
    } else return;
    this.report();
  }

  /** Answers the photo's next state. */
  private async send(photo: OwnPhoto, now: number): Promise<OwnPhoto | null> {
    const uploaded: OwnPhoto = { ...photo, state: 'uploaded', since: now };
    const isResent = photo.state === 'check';
    // A restored server may have another photo. Only it can tell a later crop from the one that this replaced.
    if (isResent && (await this.get(photo.subject, photo.etag)) === 'unchanged') return uploaded;
    const body = await this.device.files.read(photo.path);
    if (!body) return null;
    const etag = await this.server.send({
      ...this.callFor(photo.subject, { 'content-type': 'image/jpeg' }),
      method: 'PUT',
      ...(isResent && { query: { resent: 'true' } }),
      body,
      read: (response) => nothing(response).then(() => response.headers.get('etag')),
    });
    this.checkedAt.set(nameOf(photo.subject), this.device.clock.now());
    return { ...uploaded, etag };
  }

  private async fetch(subject: PhotoSubject, etag?: string, own?: OwnPhoto): Promise<Uint8Array | null> {
    this.checkedAt.set(nameOf(subject), this.device.clock.now());
    const picture = await this.get(subject, etag);
    if (picture === null || picture === 'unchanged') return null;
    // A full disk must not keep the photo off the screen.
    await this.viewed.write(nameOf(subject), picture).catch(() => undefined);
    if (own) await this.own.change(own, null);
    if (etag) this.report(subject);
    return picture.jpeg;
  }

  private async get(subject: PhotoSubject, etag?: string | null): Promise<Picture | 'unchanged' | null> {
    const call = this.callFor(subject, etag ? { 'if-none-match': etag } : {});
    return this.server.send({ ...call, method: 'GET', read: pictureOf }).catch((error: unknown) => {
      if (isRefusal(error, 404)) return null;
      throw error;
    });
  }

  private callFor(
    subject: PhotoSubject,
    headers: Record<string, string>,
  ): Omit<Call<never>, 'method' | 'read'> {
    return { path: farmPath(this.server.farmId, routeOf(subject)), headers, timeLimitMs: LONG_TIME_LIMIT_MS };
  }

  private report(replaced?: PhotoSubject, error: string | null = this.status.error): void {
    const unsent = this.own.all().filter(({ state, since }) => state !== 'uploaded' && since === undefined);
    const waiting = new Set(unsent.map(({ subject }) => subject.id)).size;
    if (waiting !== this.status.waiting || error !== this.status.error) this.status = { waiting, error };
    this.listeners.call(replaced);
  }
}
