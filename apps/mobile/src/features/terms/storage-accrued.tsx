import { formatBushels, formatDollars, type Holding, storageAccrued } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useFarmQuery, useToday } from '@/features/session';
import { Text } from '@/ui';

export function StorageAccrued({ holding }: { holding: Holding }): ReactElement | null {
  const today = useToday();
  const accrued = useFarmQuery((farm) => storageAccrued(farm, holding, today), [holding.id, today]);
  if (!accrued) return null;
  const { dollars, perDay, unratedBu } = accrued;
  return (
    <Text>
      Storage so far: <Text variant="strong">{formatDollars(dollars)}</Text>
      {perDay > 0 ? `, and ${formatDollars(perDay)} more a day.` : ', within its free days.'}
      {unratedBu > 0
        ? ` ${formatBushels(unratedBu)} bu came in with no storage rate, and are not counted.`
        : ''}
    </Text>
  );
}
