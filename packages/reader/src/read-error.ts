const MESSAGES = {
  bad_photo: "This file isn't a photo that can be opened",
  unreadable: 'No scale ticket could be read in this photo',
  timeout: 'Reading took too long',
  cancelled: 'Reading was cancelled',
  unavailable: "The ticket reader couldn't start on this device",
} as const;

export type ReadErrorCode = keyof typeof MESSAGES;

/** Every way that a read can fail. Each means manual entry, with the photo kept. */
export class ReadError extends Error {
  override readonly name = 'ReadError';

  constructor(
    readonly code: ReadErrorCode,
    cause?: unknown,
  ) {
    super(MESSAGES[code], { cause });
  }
}
