import { countOf, exact } from '@grain/ledger';
import type { PhotoStatus, SyncStatus } from '@grain/sync';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { UnsentWork } from '@/features/session';

export type SyncState = 'attention' | 'downloading' | 'offline' | 'sending' | 'synced';

export interface SyncSummary {
  state: SyncState;
  headline: string;
  /** When the device last heard from the server. */
  lastSynced: string;
}

const MINUTE_MS = 60_000;

const UPDATE_TO_SYNC = { app: 'Update this app to sync', server: 'The server needs an update' };

export function whatWaits(changes: number, photos: number): string {
  return [changes > 0 && countOf(changes, 'change'), photos > 0 && countOf(photos, 'photo')]
    .filter(Boolean)
    .join(' and ');
}

export function whatIsUnsent(farms: UnsentWork[]): string {
  return whatWaits(
    exact.sumOf(farms, ({ waiting, refused }) => waiting + refused),
    exact.sumOf(farms, ({ photos }) => photos),
  );
}

function lastSynced(syncedAt: number | null, now: number): string {
  if (syncedAt === null) return 'not synced yet';
  if (now - syncedAt < MINUTE_MS) return 'synced just now';
  return `synced ${formatDistanceStrict(syncedAt, now, { addSuffix: true })}`;
}

function headlineOf(
  status: SyncStatus,
  photos: PhotoStatus,
  refused: number,
  elsewhere: UnsentWork[],
): [SyncState, string] {
  const waiting = whatWaits(
    status.waiting + exact.sumOf(elsewhere, (work) => work.waiting),
    photos.waiting + exact.sumOf(elsewhere, (work) => work.photos),
  );
  const stuck = elsewhere.find(
    (work) => work.refused > 0 || work.access === 'removed' || work.access === 'suspended',
  );
  if (refused > 0) return ['attention', `Needs attention: ${countOf(refused, 'change')} not saved`];
  if (stuck) return ['attention', `Needs attention: work for ${stuck.farm.name} is not sent`];
  if (status.online === false) return ['offline', waiting ? `Offline, ${waiting} waiting` : 'Offline'];
  if (status.mustUpdate)
    return ['attention', UPDATE_TO_SYNC[status.mustUpdate] + (waiting && `, ${waiting} waiting`)];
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
  elsewhere: UnsentWork[] = [],
): SyncSummary {
  const [state, headline] = headlineOf(status, photos, refused, elsewhere);
  return { state, headline, lastSynced: lastSynced(status.syncedAt, now) };
}
