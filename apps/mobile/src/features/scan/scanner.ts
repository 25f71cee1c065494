import { canTeach, figuresOf, plainNumber, savedTicketOf, shownOriginal, type Ticket } from '@grain/ledger';
import {
  type Corners,
  type QuarterTurns,
  ReadError,
  type ReadErrorCode,
  type TicketReading,
  WHOLE_PHOTO,
} from '@grain/reader';
import type { EventName } from '@grain/sync';

import { BadPhoto, type Photo, type PhotoReader, type PickedPhoto } from '@/platform/photo';
import { addressOf, openPhoto, storedJpeg } from '@/platform/photos';
import { observable } from '@/ui';

import { farmHints } from './farm-hints';
import { replacePicture, storeOriginal, type Stores, submit } from './ticket-photos';

export interface Crop {
  corners: Corners;
  quarterTurns: QuarterTurns;
}

/** A ticket's photo while the app is open: the uncropped original, and what has been done with it. */
export interface Scan extends Crop {
  original: Photo;
  originalId: string;
  /** The person set the corners, and every later read keeps to them. */
  isOwnCrop?: boolean;
  isReading: boolean;
  /** The Draft is filled, and the picture that its boxes lie on is not stored yet. */
  awaitsCrop?: boolean;
  failure?: ReadErrorCode;
  /** The number on the photo, if it is plainly of another load than the saved ticket that it was taken for. */
  otherTicketNo?: string;
}

const NOT_SENT = 'The photo has not reached the server yet.';
const UNCROPPED = { corners: WHOLE_PHOTO, quarterTurns: 0, isReading: false } as const;

interface ReadOptions {
  signal?: AbortSignal;
  /** Called once the Draft is filled, which is before its picture is cropped. */
  onFilled?: () => void;
}

interface ScannerParts extends Stores {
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

/** The number alone may have been misread, so the net must differ too. */
function otherTicketNo(ticket: Ticket, read: Pick<TicketReading, 'ticketNo' | 'netLbs'>): string | undefined {
  if (ticket.status === 'draft' || !read.ticketNo || !read.netLbs) return undefined;
  const isSameNumber = plainNumber(read.ticketNo) === plainNumber(ticket.ticketNo ?? '');
  return isSameNumber || read.netLbs === ticket.netLbs ? undefined : read.ticketNo;
}

/** Turns photos into Drafts. It outlives any screen, so a read goes on when the person moves to Review. */
export class Scanner {
  readonly scans = observable<Readonly<Record<string, Scan>>>({});
  /** Readings begun while their photos were being stored. */
  private readonly ahead = new WeakMap<Photo, Promise<TicketReading>>();
  private learning = Promise.resolve();

  constructor(private readonly parts: ScannerParts) {
    const { records } = parts;
    let wasOnline = records.status.online;
    records.subscribeStatus(() => {
      const isBack = wasOnline === false && records.status.online;
      wasOnline = records.status.online;
      if (isBack) void this.readWaiting();
    });
  }

  /** Stores the photo, and a Draft if the ticket is new. No reading is used before that, so nothing is lost with one. */
  async keep(id: string, picked: PickedPhoto, { readAhead = false } = {}): Promise<void> {
    const original = await openPhoto(picked);
    if (readAhead && this.parts.isReaderOn()) {
      const reading = this.askReader(original, 'find');
      // `read` hears of a failure. If the photo cannot be stored, nobody needs to.
      reading.catch(() => undefined);
      this.ahead.set(original, reading);
    }
    const originalId = await storeOriginal(this.parts, id, await storedJpeg(original));
    this.note(id, { original, originalId, ...UNCROPPED });
    this.parts.track('ticket_scanned');
  }

  /** Fills the Draft, then crops its picture and stands it upright. Answers whether it read, and never rejects. */
  async read(id: string, { signal, onFilled }: ReadOptions = {}): Promise<boolean> {
    const { records, isReaderOn, track } = this.parts;
    const scan = isReaderOn() && (await this.scanOf(id).catch(() => undefined));
    if (!scan) return false;
    this.note(id, { ...scan, isReading: true, failure: undefined });
    try {
      const ahead = this.ahead.get(scan.original);
      this.ahead.delete(scan.original);
      const crop = scan.isOwnCrop ? scan.corners : 'find';
      const { corners, quarterTurns, ...reading } = await (ahead ??
        this.askReader(scan.original, crop, signal));
      const ticket = await records.farm.get('tickets', id);
      // Meanwhile the person may have taken another photo, or deleted the Draft.
      if (!ticket || !this.isCurrent(id, scan)) return false;
      if (ticket.status === 'draft')
        await submit(this.parts, { name: 'ticket.read', input: { id, reading } });
      const filled = this.note(id, {
        ...scan,
        corners,
        quarterTurns,
        isReading: false,
        awaitsCrop: true,
        otherTicketNo: otherTicketNo(ticket, reading),
        failure: undefined,
      });
      onFilled?.();
      // If this fails, the whole photo stays on the ticket.
      await this.storeCrop(id, filled).catch(() => undefined);
      return true;
    } catch (error) {
      const failure = error instanceof ReadError ? error.code : 'unavailable';
      if (failure !== 'cancelled') track('extraction_failed');
      if (this.isCurrent(id, scan)) this.note(id, { ...scan, isReading: false, failure });
      return false;
    }
  }

  /**
   * Learns the buyer's form from a ticket that was just reviewed, or corrected from what it was `before`.
   * Tickets take turns, so that a stack of them keeps no scan waiting. If one teaches nothing, the next will.
   */
  learnFrom(id: string, before?: Ticket): void {
    this.learning = this.learning.then(() => this.learn(id, before)).catch(() => undefined);
  }

  /** Stores the person's own crop. A Draft is then read again from it. */
  async recrop(id: string, crop: Crop): Promise<void> {
    const { original, originalId } = await this.scanOf(id);
    const jpeg = await this.parts.reader.crop(original, crop.corners, crop.quarterTurns);
    // A new object for the original, so that a read still under way leaves this crop alone.
    this.note(id, { original: { ...original }, originalId, ...crop, isOwnCrop: true, isReading: false });
    await replacePicture(this.parts, id, originalId, 'cropped', jpeg);
    await this.readIfDraft(id);
  }

  /** Puts an earlier photo back on its ticket, whole. A Draft is then read from it. */
  async restore(id: string, originalId: string): Promise<void> {
    const jpeg = await this.parts.photos.load({ kind: 'ticket', id, originalId });
    if (!jpeg) throw new BadPhoto(NOT_SENT);
    this.note(id, { original: await openPhoto({ uri: addressOf(jpeg) }), originalId, ...UNCROPPED });
    await replacePicture(this.parts, id, originalId, 'restored', jpeg);
    await this.readIfDraft(id);
  }

  /** With no signal to fetch another device's original, the ticket's picture stands in for it. */
  async scanOf(id: string): Promise<Scan> {
    const { records, photos } = this.parts;
    const ticket = await records.farm.get('tickets', id);
    const originalId = ticket && shownOriginal(ticket);
    const known = this.scans.get()[id];
    if (known && known.originalId === originalId) return known;
    const jpeg =
      (await photos.load({ kind: 'ticket', id, originalId }).catch(() => null)) ??
      (await photos.load({ kind: 'ticket', id }));
    if (!jpeg || !originalId) throw new BadPhoto(NOT_SENT);
    return this.note(id, { original: await openPhoto({ uri: addressOf(jpeg) }), originalId, ...UNCROPPED });
  }

  private async learn(id: string, before: Ticket | undefined): Promise<void> {
    const { records, reader, isReaderOn, today } = this.parts;
    const ticket = await records.farm.get('tickets', id);
    if (!canTeach(ticket) || !ticket.photoKey || !isReaderOn()) return;
    const taughtBy = figuresOf(ticket);
    if (canTeach(before) && figuresOf(before) === taughtBy) return;
    const { original } = await this.scanOf(id);
    const saved = await savedTicketOf(records.farm, ticket);
    const form = await reader.learn(original, saved, await farmHints(records.farm, today()));
    if (form) await records.submit({ name: 'lesson.save', input: { id, form, taughtBy } });
  }

  private async askReader(
    photo: Photo,
    crop: Corners | 'find',
    signal?: AbortSignal,
  ): Promise<TicketReading> {
    const { records, reader, today } = this.parts;
    return reader.read(photo, { hints: await farmHints(records.farm, today()), crop, signal });
  }

  private async storeCrop(id: string, scan: Scan): Promise<void> {
    const jpeg = await this.parts.reader.crop(scan.original, scan.corners, scan.quarterTurns);
    if (!this.isCurrent(id, scan)) return;
    await this.parts.photos.save({ kind: 'ticket', id }, jpeg);
    this.note(id, { ...scan, awaitsCrop: false });
  }

  /** Starts the read, and does not wait for it. */
  private async readIfDraft(id: string): Promise<void> {
    const ticket = await this.parts.records.farm.get('tickets', id);
    if (ticket?.status === 'draft') void this.read(id);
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
}
