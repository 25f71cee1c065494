import { segmentOf } from '../device/namespace';
import type { Unsubscribe } from '../listeners';

/** What a photo is of. A settlement's sheet is for finance users only. */
export interface PhotoSubject {
  kind: 'ticket' | 'settlement';
  id: string;
  /** Names one of a ticket's photos as it was taken. Without it, the picture that the ticket shows. */
  originalId?: string;
}

export interface PhotoStatus {
  /** Records whose photos the server does not all have yet. */
  waiting: number;
  /** The server's reason for turning an upload down. It is tried again all the same. */
  error: string | null;
}

export interface PhotoStore {
  /** Keeps a JPEG on the device, in place of any earlier one. It uploads once the server has its record. */
  save(subject: PhotoSubject, jpeg: Uint8Array): Promise<void>;
  /** `null` when there is no such photo. Rejects when it is not on the device and cannot be fetched. */
  load(subject: PhotoSubject): Promise<Uint8Array | null>;
  /** Drops the device's copy, uploaded or not: for a record that was deleted or never saved. */
  discard(subject: PhotoSubject): Promise<void>;
  isPending(subject: PhotoSubject): boolean;
  /** A new object after each change. */
  readonly status: PhotoStatus;
  /** Calls back on any change, and names the photo when its picture is now another. */
  subscribe(listener: (replaced?: PhotoSubject) => void): Unsubscribe;
}

/** The photo's address under its farm. */
export function routeOf({ kind, id, originalId }: PhotoSubject): string {
  return `${kind}s/${encodeURIComponent(id)}/${originalId ? `originals/${encodeURIComponent(originalId)}` : 'photo'}`;
}

/** The photo's name among those of its kind, safe in a path or a key. */
export function fileNameOf({ id, originalId }: PhotoSubject): string {
  return originalId ? `${segmentOf(id)}.${segmentOf(originalId)}` : segmentOf(id);
}
