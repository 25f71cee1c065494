import { salesThatAre } from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { ReportScreen, useDay } from '@/features/report-page';
import { useFarmQuery, useToday } from '@/features/session';
import { Columns, DateInput, Select } from '@/ui';

import { claimReport } from './claim';

/** Opens on the buyer that was asked for, or else the one with the oldest unpaid load. */
export function ClaimScreen(): ReactElement {
  const asked = useLocalSearchParams<{ buyerId?: string; ownerId?: string }>();
  const names = useNames();
  const through = useDay(useToday());
  const { ownerId } = asked;
  const owing = useFarmQuery(
    async (farm) => [
      ...new Set((await salesThatAre(farm, ['owed'], { ownerId })).map((sale) => sale.buyerId)),
    ],
    [ownerId],
  );
  const buyerId = asked.buyerId || (owing?.[0] ?? '');
  const report = useFarmQuery(
    (farm) => claimReport(farm, { buyerId, ownerId }, through.day),
    [buyerId, ownerId, through.day],
  );

  return (
    <ReportScreen title="Page for the buyer" report={owing && report}>
      <Columns min={220}>
        <Select
          label="Buyer"
          options={(owing ?? []).map((id) => ({ value: id, label: names.buyer(id) }))}
          value={buyerId}
          onChange={(chosen) => router.setParams({ buyerId: chosen })}
        />
        <DateInput label="Loads delivered through" {...through.field} />
      </Columns>
    </ReportScreen>
  );
}
