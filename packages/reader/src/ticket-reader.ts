import type { PhotoCropper } from './photo';
import type { ReaderPlatform } from './platform';
import { ReadError } from './read-error';
import type { TicketReader } from './reading';

export interface BundledReader<Photo> extends TicketReader<Photo>, PhotoCropper<Photo> {
  /** Loads the models ahead of the first photo. */
  warmUp(): Promise<void>;
}

export function createTicketReader<Photo>(_platform: ReaderPlatform<Photo>): BundledReader<Photo> {
  const unavailable = (): Promise<never> => Promise.reject(new ReadError('unavailable'));
  return { warmUp: unavailable, read: unavailable, findCorners: unavailable, straighten: unavailable };
}
