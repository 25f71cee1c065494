import { countOf } from '@grain/ledger';
import type { PhotoStatus, SyncStatus } from '@grain/sync';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

export type SyncState = 'attention' | 'downloading' | 'offline' | 'sending' | 'synced';

export interface SyncSummary {
  state: SyncState;
  headline: string;
  /** When the device last heard from the server. */
  lastSynced: string;
}

const MINUTE_MS = 60_000;

export function whatWaits(changes: number, photos: number): string {
  return [changes > 0 && countOf(changes, 'change'), photos > 0 && countOf(photos, 'photo')]
    .filter(Boolean)
    .join(' and ');
}

function lastSynced(syncedAt: number | null, now: number): string {
  if (syncedAt === null) return 'not synced yet';
  if (now - syncedAt < MINUTE_MS) return 'synced just now';
  return `synced ${formatDistanceStrict(syncedAt, now, { addSuffix: true })}`;
}

function headlineOf(status: SyncStatus, photos: PhotoStatus, refused: number): [SyncState, string] {
  const waiting = whatWaits(status.waiting, photos.waiting);
  if (refused > 0) return ['attention', `Needs attention: ${countOf(refused, 'change')} not saved`];
  if (status.online === false) return ['offline', waiting ? `Offline, ${waiting} waiting` : 'Offline'];
  if (status.error) return ['attention', 'Needs attention: syncing has stopped'];
  if (photos.error) return ['attention', 'Needs attention: a photo was not uploaded'];
  if (status.downloading) return ['downloading', 'Downloading the farm, totals are partial'];
  if (waiting) return ['sending', `Sending ${waiting}`];
  return ['synced', 'All saved'];
}

export function summariseSync(
  status: SyncStatus,
  photos: PhotoStatus,
  refused: number,
  now: number,
): SyncSummary {
  const [state, headline] = headlineOf(status, photos, refused);
  return { state, headline, lastSynced: lastSynced(status.syncedAt, now) };
}
