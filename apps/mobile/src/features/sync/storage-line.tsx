import { type ReactElement, useEffect, useState } from 'react';

import { useFarm, useStoreValue } from '@/features/session';
import { askToKeepStorage } from '@/platform/storage';
import { space, Text, useColors } from '@/ui';

/** Whenever work starts to wait with no signal, the browser is asked again to keep it, and a refusal is shown. */
export function StorageLine(): ReactElement | null {
  const farm = useFarm();
  const { amberWash } = useColors();
  const isAtStake = useStoreValue(
    farm,
    () =>
      farm.records.status.online === false && farm.records.status.waiting + farm.photos.status.waiting > 0,
  );
  const [isKept, setIsKept] = useState(true);
  useEffect(() => {
    if (isAtStake) askToKeepStorage().then(setIsKept, () => setIsKept(false));
  }, [isAtStake]);

  if (!isAtStake || isKept) return null;
  return (
    <Text
      variant="caption"
      color="amber"
      style={{ backgroundColor: amberWash, paddingHorizontal: space.lg, paddingVertical: space.sm }}
    >
      This browser may clear unsent work if space runs short. Open the app once you have a signal.
    </Text>
  );
}
