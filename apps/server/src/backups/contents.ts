import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { z } from 'zod';

export const LABEL_ENTRY = 'backup.json';
export const DATABASE_ENTRY = 'grain.sqlite.gz';
/** A daily backup has this in place of the photos, which lie beside it. */
export const PHOTO_LIST_ENTRY = 'photos.json';
export const PHOTOS_FOLDER = 'farms';
/** A photo or an attached paper. No part of it starts with a dot, so it cannot lead out of its folder. */
export const PHOTO_ENTRY = /^farms(\/[\w:-][\w:.-]*)+\.\w+$/;

export const labelSchema = z.object({
  /** The database's. A change to the file's layout takes a new one too. */
  format: z.int().positive(),
  takenAt: z.iso.datetime(),
  /** The release that wrote it. */
  version: z.string(),
  /** Neither count ever falls on a running server. Only `backup FILE` gives them, from format 2 on. */
  holds: z.object({ photos: z.int(), commits: z.int() }).optional(),
});

export type Label = z.infer<typeof labelSchema>;

export interface Contents extends Label {
  photos: number;
}

/** A tar starts with the name of its first entry. */
export async function startsAsBackup(file: string): Promise<boolean> {
  return (await text(createReadStream(file, { end: LABEL_ENTRY.length }))) === `${LABEL_ENTRY}\0`;
}
