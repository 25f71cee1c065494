import type { BackupStatus } from '@grain/sync';
import { format } from 'date-fns/format';

import type { Tone } from '@/ui';

export interface BackupWords {
  tone: Tone;
  title: string;
  /** When the last good one was made. */
  last: string;
  /** What is wrong, and what to do. */
  advice?: string;
}

const TELL = 'Tell whoever runs the server.';

const PROBLEMS: Record<NonNullable<BackupStatus['problem']>, string> = {
  unreachable: 'The place where backups go cannot be reached.',
  disk_full: 'The disk is full.',
  database_damaged: 'The server’s database is damaged.',
  photos_missing: 'Some photos have gone from the server. The backup still has them.',
  other: 'The server’s log says why.',
};

export function backupWords({ state, lastGoodAt, problem, isKeptApart }: BackupStatus): BackupWords {
  const last = lastGoodAt
    ? `Last good backup: ${format(lastGoodAt, 'MMM d, yyyy, h:mm a')}`
    : 'No backup yet';
  switch (state) {
    case 'failing':
      return {
        tone: 'danger',
        title: 'Backups are failing',
        last,
        advice: `${PROBLEMS[problem ?? 'other']} ${TELL}`,
      };
    case 'old':
      return {
        tone: 'warning',
        title: 'The last backup is old',
        last,
        advice: `There should be one a day. ${TELL}`,
      };
    case 'off':
      return {
        tone: 'warning',
        title: 'Daily backups are off',
        last: 'Ask whoever runs the server how it is backed up.',
      };
    case 'waiting':
      return { tone: 'neutral', title: last, last: 'The first is made within the hour.' };
    case 'good':
      if (isKeptApart) return { tone: 'good', title: 'Records and photos are backed up', last };
      return {
        tone: 'warning',
        title: 'Backed up only on the server’s own disk',
        last,
        advice:
          'If that disk is lost, so are the backups. Ask whoever runs the server to send them somewhere else.',
      };
  }
}
