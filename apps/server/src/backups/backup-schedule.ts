import { stat } from 'node:fs/promises';
import { localDay } from '@grain/ledger';
import type { BackupStatus } from '@grain/sync';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { isDiskFull } from '../db/faults';
import { StoreFault } from '../files/file-store';
import type { Services } from '../services';
import type { Storage } from '../settings';
import { latestOf, markOf, takeDailyBackup, type Latest, type Needs } from './daily-backup';
import { DamagedDatabase } from './database-copy';

/** Yesterday's may be nearly two days old before today's is late. */
const OLD_MS = 2 * millisecondsInDay;

/** What this process saw when it last looked. The store itself is the record, so a restore cannot outdate it. */
export interface BackupState {
  latest?: Latest;
  isKeptApart?: boolean;
  problem?: NonNullable<BackupStatus['problem']>;
}

type Watched = Needs & Pick<Services, 'log' | 'backupState' | 'health'>;

function problemOf(error: unknown): BackupState['problem'] {
  if (error instanceof DamagedDatabase) return 'database_damaged';
  if (isDiskFull(error)) return 'disk_full';
  return error instanceof StoreFault ? 'unreachable' : 'other';
}

/** A folder where a disk should have been mounted, and is not, lies on the server's own. */
async function liesApart({ backupStore, dataDir }: Storage): Promise<boolean> {
  return typeof backupStore !== 'string' || (await stat(backupStore)).dev !== (await stat(dataDir)).dev;
}

/** Takes today's backup unless there is one, which another process may have made. It never throws. */
export async function backUpIfDue(needs: Watched, signal?: AbortSignal): Promise<void> {
  const { settings, database, backupStore, backupState: state, health, log, now } = needs;
  if (settings.snapshotDays === 0) return;
  try {
    const mark = await markOf(database.read);
    if (!mark) return;
    state.latest = await latestOf(backupStore, mark);
    if (!state.latest?.name.startsWith(localDay(new Date(now())))) {
      state.latest = await takeDailyBackup(needs, mark, signal);
      log.info({ store: backupStore.name, ...state.latest }, 'snapshot taken');
    }
    state.isKeptApart = await liesApart(settings);
    const { missingPhotos } = state.latest;
    state.problem = missingPhotos > 0 ? 'photos_missing' : undefined;
    if (state.problem) log.error({ missingPhotos }, 'photos are missing; see restore --photos-only');
  } catch (err) {
    if (signal?.aborted) return;
    state.problem = problemOf(err);
    if (err instanceof DamagedDatabase) health.isDamaged = true;
    log.error({ err }, 'could not take a snapshot; trying again in an hour');
  }
}

/** Looks at start and each hour, since a farm's computer may be off at any set time. Answers a way to stop. */
export function keepBackingUp(needs: Watched): () => Promise<void> {
  const stopping = new AbortController();
  const look = (): Promise<void> => backUpIfDue(needs, stopping.signal);
  let latest = look();
  const timer = setInterval(() => (latest = latest.then(look)), millisecondsInHour);
  return () => {
    clearInterval(timer);
    stopping.abort();
    return latest;
  };
}

export function backupStatus({ settings, backupState, now }: Watched): BackupStatus {
  const { latest, problem = null, isKeptApart = false } = backupState;
  const lastGoodAt = latest?.takenAt ?? null;
  const known = { lastGoodAt, problem, isKeptApart };
  if (settings.snapshotDays === 0) return { ...known, state: 'off' };
  if (problem) return { ...known, state: 'failing' };
  if (!lastGoodAt) return { ...known, state: 'waiting' };
  return { ...known, state: now() - Date.parse(lastGoodAt) > OLD_MS ? 'old' : 'good' };
}
