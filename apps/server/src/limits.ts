const MEGABYTE = 1024 * 1024;
const MINUTE = 60_000;

/** What the server refuses past. docs/api.md states these; the limits on text are the ledger's. */
export const LIMITS = {
  jsonBytes: MEGABYTE,
  photoBytes: 15 * MEGABYTE,
  /** A ZIP from "Download everything", and its photos once unpacked. */
  farmZipBytes: 16 * 1024 * MEGABYTE,
  /** Its records and history, unpacked. */
  farmRecordBytes: 1024 * MEGABYTE,
  pageRows: 1000,
  usualPageRows: 200,
  unpaidRows: 10_000,
  passwordLength: 256,
  eventsPerRequest: 100,
  farmsPerAccount: 500,
  /** In one request or push. A write is held in memory until it commits. */
  changedRows: 40_000,
  stalledDownloadMs: MINUTE,
} as const;

/** What one account may add to the disk in a day. Replaced photos count as photos too, and edits as history. */
export const DAILY_BYTES: Record<'photos' | 'replacedPhotos' | 'history' | 'edits', number> = {
  photos: 2048 * MEGABYTE,
  replacedPhotos: 100 * MEGABYTE,
  history: 512 * MEGABYTE,
  edits: 32 * MEGABYTE,
};

/** How many of each a farm may have under way in one process, and how long the next one waits. */
export const TURNS = {
  writes: { atOnce: 1, waitMs: MINUTE / 2 },
  reads: { atOnce: 3, waitMs: MINUTE / 2 },
  /** For each photo, not each farm. */
  photos: { atOnce: 1, waitMs: MINUTE },
  summaries: { atOnce: 1, waitMs: 2 * MINUTE },
  imports: { atOnce: 1, waitMs: 5 * MINUTE },
  exports: { atOnce: 2, waitMs: 5 * MINUTE },
  /** Larger than a JSON body may be. */
  largeBodies: { atOnce: 3, waitMs: 2 * MINUTE },
  /** Larger than a photo may be. All farms share these. */
  hugeBodies: { atOnce: 2, waitMs: 4 * MINUTE },
} as const;

export const POSTGRES_TIME_LIMITS = { lockMs: 10_000, silenceMs: 15_000 } as const;
