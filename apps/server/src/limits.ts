const MEGABYTE = 1024 * 1024;

/** What the server refuses past. docs/api.md states these; the limits on text are the ledger's. */
export const LIMITS = {
  jsonBytes: MEGABYTE,
  photoBytes: 15 * MEGABYTE,
  pageRows: 1000,
  usualPageRows: 200,
  passwordLength: 256,
  eventsPerRequest: 100,
} as const;
