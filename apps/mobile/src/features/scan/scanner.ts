import { canTeach, type Command, figuresOf, savedTicketOf, type Ticket } from '@grain/ledger';
import { type Corners, type QuarterTurns, ReadError, type ReadErrorCode, WHOLE_PHOTO } from '@grain/reader';
import type { EventName, PhotoStore, RecordStore } from '@grain/sync';

import { BadPhoto, type Photo, type PhotoReader, type PickedPhoto } from '@/platform/photo';
import { addressOf, openPhoto, storedJpeg } from '@/platform/photos';
import { observable } from '@/ui';

import { farmHints } from './farm-hints';

export interface Crop {
  corners: Corners;
  quarterTurns: QuarterTurns;
}

/** A ticket's photo while the app is open: the uncropped original, and what has been done with it. */
export interface Scan extends Crop {
  original: Photo;
  /** The person set the corners, and every later read keeps to them. */
  isOwnCrop?: boolean;
  isReading: boolean;
  failure?: ReadErrorCode;
}

interface ScannerParts {
  records: RecordStore;
  photos: PhotoStore;
  reader: PhotoReader;
  isReaderOn: () => boolean;
  today: () => string;
  track: (event: EventName) => void;
}

/** What to tell a person when `keep` or `recrop` rejects. */
export function whyNotKept(error: unknown): string {
  if (error instanceof BadPhoto || error instanceof ReadError) return error.message;
  return 'This device could not store the photo. Free some space and try again.';
}

/** A browser fetches the reader from the server, so until it has, a read can fail for want of a signal. */
export function waitsForSignal(scan: Scan | undefined): boolean {
  return scan?.failure === 'unavailable' || scan?.failure === 'timeout';
}

/** Turns photos into Drafts. It outlives any screen, so a read goes on when the person moves to Review. */
export class Scanner {
  readonly scans = observable<Readonly<Record<string, Scan>>>({});

  constructor(private readonly parts: ScannerParts) {
    const { records } = parts;
    let wasOnline = records.status.online;
    records.subscribeStatus(() => {
      const isBack = wasOnline === false && records.status.online;
      wasOnline = records.status.online;
      if (isBack) void this.readWaiting();
    });
  }

  /** Stores the photo, and a Draft if the ticket is new. It comes before reading, so that nothing is lost with a read. */
  async keep(id: string, picked: PickedPhoto): Promise<void> {
    const { records, photos, track } = this.parts;
    const original = await openPhoto(picked);
    await photos.save({ kind: 'ticket', id }, await storedJpeg(original));
    const isNew = !(await records.farm.get('tickets', id));
    const changes = { hasPhoto: true, ...(isNew && { status: 'draft' }) } as const;
    try {
      await this.submit({ name: 'ticket.save', input: { id, isNew, changes } });
    } catch (error) {
      if (isNew) await photos.discard({ kind: 'ticket', id });
      throw error;
    }
    this.note(id, { original, corners: WHOLE_PHOTO, quarterTurns: 0, isReading: false });
    track('ticket_scanned');
  }

  /** Crops the photo, stands it upright and fills the Draft. Answers whether it did, and never rejects. */
  async read(id: string, options: { signal?: AbortSignal } = {}): Promise<boolean> {
    const { records, reader, isReaderOn, today, track } = this.parts;
    const scan = isReaderOn() && (await this.scanOf(id).catch(() => undefined));
    if (!scan) return false;
    this.note(id, { ...scan, isReading: true, failure: undefined });
    try {
      const hints = await farmHints(records.farm, today());
      const { corners, quarterTurns, ...reading } = await reader.read(scan.original, {
        hints,
        crop: scan.isOwnCrop ? scan.corners : 'find',
        signal: options.signal,
      });
      const jpeg = await reader.crop(scan.original, corners, quarterTurns);
      const ticket = await records.farm.get('tickets', id);
      // Meanwhile the person may have taken another photo, or deleted the Draft.
      if (!ticket || !this.isCurrent(id, scan)) return false;
      await this.parts.photos.save({ kind: 'ticket', id }, jpeg);
      if (ticket.status === 'draft') await this.submit({ name: 'ticket.read', input: { id, reading } });
      this.note(id, { ...scan, corners, quarterTurns, isReading: false, failure: undefined });
      return true;
    } catch (error) {
      const failure = error instanceof ReadError ? error.code : 'unavailable';
      if (failure !== 'cancelled') track('extraction_failed');
      if (this.isCurrent(id, scan)) this.note(id, { ...scan, isReading: false, failure });
      return false;
    }
  }

  /**
   * Learns the buyer's form from a ticket that was just reviewed or corrected, given as it was `before`.
   * It never rejects: if this one teaches nothing, the next will.
   */
  async learnFrom(before: Ticket): Promise<void> {
    const { records, reader, isReaderOn, today } = this.parts;
    try {
      const ticket = await records.farm.get('tickets', before.id);
      if (!canTeach(ticket) || !ticket.photoKey || !isReaderOn()) return;
      const taughtBy = figuresOf(ticket);
      if (canTeach(before) && figuresOf(before) === taughtBy) return;
      const { original } = await this.scanOf(ticket.id);
      const saved = await savedTicketOf(records.farm, ticket);
      const form = await reader.learn(original, saved, await farmHints(records.farm, today()));
      if (form) await records.submit({ name: 'lesson.save', input: { id: ticket.id, form, taughtBy } });
    } catch {
      // The ticket is saved, which is all that the person asked for.
    }
  }

  /** Stores the person's own crop. A Draft is then read again from it. */
  async recrop(id: string, crop: Crop): Promise<void> {
    const { records, photos, reader } = this.parts;
    const { original } = await this.scanOf(id);
    await photos.save({ kind: 'ticket', id }, await reader.crop(original, crop.corners, crop.quarterTurns));
    // A new object for the original, so that a read still under way leaves this crop alone.
    this.note(id, { original: { ...original }, ...crop, isOwnCrop: true, isReading: false });
    const ticket = await records.farm.get('tickets', id);
    if (ticket?.status === 'draft') void this.read(id);
  }

  /** For a photo from another day or device, the stored one stands in for the original. */
  async scanOf(id: string): Promise<Scan> {
    const known = this.scans.get()[id];
    if (known) return known;
    const jpeg = await this.parts.photos.load({ kind: 'ticket', id });
    if (!jpeg) throw new BadPhoto('The photo has not reached the server yet.');
    const original = await openPhoto({ uri: addressOf(jpeg) });
    return this.note(id, { original, corners: WHOLE_PHOTO, quarterTurns: 0, isReading: false });
  }

  private async readWaiting(): Promise<void> {
    for (const id of Object.keys(this.scans.get())) {
      if (!waitsForSignal(this.scans.get()[id])) continue;
      const ticket = await this.parts.records.farm.get('tickets', id);
      if (ticket?.status === 'draft') await this.read(id);
    }
  }

  private isCurrent(id: string, { original }: Scan): boolean {
    return this.scans.get()[id]?.original === original;
  }

  private note(id: string, scan: Scan): Scan {
    this.scans.set({ ...this.scans.get(), [id]: scan });
    return scan;
  }

  private async submit(command: Command): Promise<void> {
    const outcome = await this.parts.records.submit(command);
    if (!outcome.ok) throw new BadPhoto(outcome.refusal.message);
  }
}
