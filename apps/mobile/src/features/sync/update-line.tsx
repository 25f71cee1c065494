import { type ReactElement, useEffect } from 'react';

import { loadSheets } from '@/features/export/load-sheets';
import { useFarm, useStoreValue } from '@/features/session';
import { lookForUpdate, watchForUpdates } from '@/platform/app-updates';
import { Button, Inline, observable, space, Text, useColors, useObservable } from '@/ui';

const update = observable<{ install: () => void } | null>(null);

export function startWatchingUpdates(): void {
  watchForUpdates((install) => {
    update.set({ install });
    // Once any tab takes the update, this version's files are gone. So this tab loads the rest of itself now.
    loadSheets().catch(() => undefined);
  });
}

/** Stands only on the tabs, where reloading can lose nothing that was typed. */
export function UpdateLine(): ReactElement | null {
  const ready = useObservable(update);
  const { greenWash } = useColors();
  const farm = useFarm();
  const isTooOld = useStoreValue(farm, () => farm.records.status.mustUpdate === 'app');
  useEffect(() => {
    if (isTooOld) lookForUpdate();
  }, [isTooOld]);
  if (!ready) return null;
  return (
    <Inline
      spread
      style={{ backgroundColor: greenWash, paddingHorizontal: space.lg, paddingVertical: space.sm }}
    >
      <Text variant="caption" color="green">
        A new version is ready
      </Text>
      <Button label="Update now" size="small" onPress={ready.install} />
    </Inline>
  );
}
