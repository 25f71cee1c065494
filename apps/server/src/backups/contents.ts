import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { z } from 'zod';

export const LABEL_ENTRY = 'backup.json';
export const DATABASE_ENTRY = 'grain.sqlite.gz';
export const PHOTOS_FOLDER = 'farms';
/** No part of it starts with a dot, so it cannot lead out of DATA_DIR. */
export const PHOTO_ENTRY = /^farms(\/[\w:-][\w:.-]*)+\.jpg$/;

export const labelSchema = z.object({
  /** The database's. A change to the file's layout takes a new one too. */
  format: z.int().positive(),
  takenAt: z.iso.datetime(),
  /** The release that wrote it. */
  version: z.string(),
});

export type Label = z.infer<typeof labelSchema>;

export interface Contents extends Label {
  photos: number;
}

/** A tar starts with the name of its first entry. */
export async function startsAsBackup(file: string): Promise<boolean> {
  return (await text(createReadStream(file, { end: LABEL_ENTRY.length }))) === `${LABEL_ENTRY}\0`;
}
