import { type Bin, cropYearsIn, formatBushels } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { Text } from '@/ui';

/** Said only of a bin that holds more than one harvest. */
export function CropYearsRow({ bin }: { bin: Bin }): ReactElement | null {
  const years = useFarmQuery((farm) => cropYearsIn(farm, bin.id), [bin.id]) ?? [];
  if (years.length < 2) return null;
  const told = years.map(({ cropYear, bushels }) => `${formatBushels(bushels)} bu of ${cropYear}`);
  return <Text variant="secondary">{told.join(', ')}. The oldest leaves first.</Text>;
}
