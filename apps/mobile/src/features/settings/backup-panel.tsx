import type { BackupStatus } from '@grain/sync';
import type { ReactElement } from 'react';

import { useFarm, useFetched, useMay, useStoreValue } from '@/features/session';
import { Notice, Panel, Text } from '@/ui';

import { backupWords } from './backup-words';

const HOUR_MS = 3_600_000;

/** For Owners. It is asked for at the first sync of each hour, which is as often as it changes. */
function useBackupStatus(): { value?: BackupStatus | null; error?: Error } {
  const open = useFarm();
  const isOwner = useMay('owner');
  const hour = useStoreValue(open, () => Math.floor((open.records.status.syncedAt ?? 0) / HOUR_MS));
  return useFetched(async () => (isOwner ? open.api.backupStatus(open.farm.id) : null), [isOwner, hour]);
}

/** At the top of an Owner's Home, while there is trouble. */
export function BackupWarning(): ReactElement | null {
  const status = useBackupStatus().value;
  if (status?.state !== 'failing' && status?.state !== 'old') return null;
  const { tone, title, last, advice } = backupWords(status);
  return <Notice tone={tone} title={title} message={`${last}. ${advice}`} />;
}

export function BackupPanel(): ReactElement {
  const { value: status, error } = useBackupStatus();
  const words = status && backupWords(status);
  return (
    <Panel title="Backups" testID="backups">
      {words ? (
        <Notice tone={words.tone} title={words.title} message={words.last} />
      ) : (
        <Text color="muted">{error ? 'Shown when the server can be reached.' : 'Asking the server…'}</Text>
      )}
      {words?.advice ? <Text>{words.advice}</Text> : null}
    </Panel>
  );
}
