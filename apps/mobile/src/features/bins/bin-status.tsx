import type { Bin } from '@grain/ledger';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { useFarm, useStoreValue } from '@/features/session';
import { PendingMark } from '@/features/sync';
import { Chip, Inline } from '@/ui';

/** Nothing, for a bin in good order. */
export function BinStatus({ bin }: { bin: Bin }): ReactElement | null {
  const open = useFarm();
  const isPending = useStoreValue(open, () => open.records.isPending('bins', bin.id));
  const isOverfull = bin.currentBu > bin.capacityBu;
  if (!bin.needsCount && !bin.archived && !isOverfull && !isPending) return null;
  return (
    <Inline>
      {bin.needsCount && <Chip label="Needs a count" tone="warning" />}
      {isOverfull && <Chip label="Over capacity" tone="warning" />}
      {bin.archived && <Chip label="Archived" icon={Archive} />}
      <PendingMark table="bins" id={bin.id} />
    </Inline>
  );
}
