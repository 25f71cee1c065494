import type { Box, Corners, QuarterTurns } from './photo';

/** What a ticket prints. Null means not printed or not readable: a blank is better than a guess. */
export interface TicketFields {
  ticketNo: string | null;
  /** A calendar day, YYYY-MM-DD. */
  date: string | null;
  /** The farm's own spelling when the letterhead matches one of its buyers. */
  buyer: string | null;
  /** 'corn', 'soybeans', 'wheat', or another crop's lower-case name. */
  crop: string | null;
  /** Always pounds: a metric ticket is converted, and highlighted. */
  grossLbs: number | null;
  tareLbs: number | null;
  netLbs: number | null;
  moisturePct: number | null;
  testWeight: number | null;
  dockagePct: number | null;
  foreignMaterialPct: number | null;
  /** The bushels printed after shrink, else scale bushels. */
  netBushels: number | null;
  contractNo: string | null;
}

export type FieldName = keyof TicketFields;

/** Something that Review should say before the truck leaves. */
export type ReadingWarning =
  /** Gross, tare and net were each read clearly, and gross − tare is not net. */
  | { code: 'weights_do_not_add_up'; grossLbs: number; tareLbs: number; printedNetLbs: number }
  /** The ticket is in kilograms or tonnes, and its weights were converted to pounds. */
  | { code: 'metric'; unit: 'kg' | 't' };

export interface FieldReading extends TicketFields {
  /** From 0 to 1, for each field that has a value. */
  confidence: Partial<Record<FieldName, number>>;
  /** Where each field is printed, on the photo as `straighten(photo, corners, quarterTurns)` gives it. */
  boxes: Partial<Record<FieldName, Box>>;
  /** Net pounds ÷ the crop's standard pounds, when both are known. */
  scaleBushels: number | null;
  /** The net bushels that the ticket prints, if it does. Below `scaleBushels` after shrink. */
  printedBushels: number | null;
  warnings: ReadingWarning[];
}

/** Plain data, so it can cross from a worker. */
export interface TicketReading extends FieldReading {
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
