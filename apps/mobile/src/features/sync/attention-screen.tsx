import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';

import { unsentWorkOf, useFarm, useFarms, useStoreValue } from '@/features/session';
import { Button, EmptyState, Notice, Panel, Row, Screen, space, Stack } from '@/ui';

import { FlaggedPanel, useFlagged } from './flagged-panel';
import { RefusedPanel } from './refused-panel';
import { whatIsUnsent } from './sync-summary';
import { UnsentElsewhere } from './unsent-elsewhere';
import { useSyncSummary } from './use-sync-summary';

/** More appear as these are dealt with. */
const MOST_SHOWN = 30;

function SyncPanel(): ReactElement {
  const { farm, records, photos, sync } = useFarm();
  const { headline, lastSynced, icon } = useSyncSummary();
  const [isSyncing, setSyncing] = useState(false);
  const { elsewhere } = useFarms();
  const waiting = whatIsUnsent([unsentWorkOf(farm, { records, photos }), ...elsewhere]);

  async function syncNow(): Promise<void> {
    setSyncing(true);
    await sync();
    setSyncing(false);
  }

  return (
    <Panel title="This device" rows>
      <Row
        icon={icon}
        title={headline}
        detail={
          waiting ? `Kept here until sent: ${waiting} · ${lastSynced}` : `Nothing waits · ${lastSynced}`
        }
      />
      <Stack style={{ padding: space.md }}>
        <Button label="Sync now" icon={RefreshCw} busy={isSyncing} onPress={syncNow} />
      </Stack>
    </Panel>
  );
}

export function AttentionScreen(): ReactElement {
  const farm = useFarm();
  const refused = useStoreValue(farm, () => farm.records.refused);
  const syncError = useStoreValue(farm, () => farm.records.status.error);
  const photoError = useStoreValue(farm, () => farm.photos.status.error);
  const flagged = useFlagged();
  const { elsewhere } = useFarms();
  const isClear =
    flagged?.length === 0 && refused.length + elsewhere.length === 0 && !syncError && !photoError;
  return (
    <Screen title="Needs attention" width="form">
      {syncError ? (
        <Notice tone="danger" title="Syncing has stopped, and your work is kept here" message={syncError} />
      ) : null}
      {photoError ? (
        <Notice
          tone="danger"
          title="A photo was not uploaded. It is kept here, and tried again"
          message={photoError}
        />
      ) : null}
      {refused.slice(0, MOST_SHOWN).map((write) => (
        <RefusedPanel key={write.id} write={write} />
      ))}
      <UnsentElsewhere />
      {flagged && flagged.length > 0 && <FlaggedPanel records={flagged} />}
      {isClear && (
        <EmptyState
          icon={CircleCheck}
          title="Nothing needs you"
          message="A change that the server turns down, or a record that needs a second look, will wait here."
        />
      )}
      <SyncPanel />
    </Screen>
  );
}
