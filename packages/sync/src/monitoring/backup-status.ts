import { z } from 'zod';

/** It has no free text, since a server's paths are no business of the farms that it hosts. */
export const backupStatusSchema = z.object({
  /** `waiting` is a new server's, in the hour before its first backup. */
  state: z.enum(['good', 'old', 'failing', 'waiting', 'off']),
  lastGoodAt: z.string().nullable(),
  problem: z.enum(['unreachable', 'disk_full', 'database_damaged', 'photos_missing', 'other']).nullable(),
  /** False while backups lie on the disk that holds the server's data, and would be lost with it. */
  isKeptApart: z.boolean(),
});

export type BackupStatus = z.infer<typeof backupStatusSchema>;
