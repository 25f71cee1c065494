import type { ReadField, ReadingResult, ReadValues, SavedTicket } from '@grain/ledger';
import type { Corners, QuarterTurns } from './photo';

/**
 * What a ticket prints. `buyer` is the farm's own spelling when the letterhead matches one of its buyers, and `crop`
 * is 'corn', 'soybeans', 'wheat' or another crop's lower-case name. Weights are always pounds.
 */
export type TicketFields = ReadValues;

export type FieldName = ReadField;

/** Something that Review should say before the truck leaves. */
export type ReadingWarning =
  /** Gross, tare and net were each read clearly, and gross − tare is not net. */
  | { code: 'weights_do_not_add_up'; grossLbs: number; tareLbs: number; printedNetLbs: number }
  /** The ticket is in kilograms or tonnes, and its weights were converted to pounds. */
  | { code: 'metric'; unit: 'kg' | 't' };

/** Plain data, so it can cross from a worker. */
export interface TicketReading extends ReadingResult {
  warnings: ReadingWarning[];
  /** The part of the photo to keep. */
  corners: Corners;
  /** Clockwise turns that stand the ticket upright. */
  quarterTurns: QuarterTurns;
  /** Every line of print, top to bottom. Only with `allText`. */
  lines?: { text: string }[];
}

/** What the farm already knows, to choose between readings. */
export interface FarmHints {
  buyers?: readonly string[];
  openContractNos?: readonly string[];
  otherCrops?: readonly { name: string; lbsPerBu: number }[];
  /** YYYY-MM-DD. A ticket dated after it is highlighted. */
  today?: string;
  /** The farm's latest tickets, newest first. */
  saved?: readonly SavedTicket[];
}

export interface ReadOptions {
  hints?: FarmHints;
  /** The ticket's corners as a person set them, or 'find'. Left out, the whole photo is kept. */
  crop?: Corners | 'find';
  /** Reads the small print too, and answers `lines` even when the photo is no ticket. */
  allText?: boolean;
  /** Stops the work at its next step. */
  signal?: AbortSignal;
}

export interface TicketReader<Photo> {
  /** Rejects with a `ReadError`, and never takes longer than `READ_TIMEOUT_MS`. */
  read(photo: Photo, options?: ReadOptions): Promise<TicketReading>;
}
