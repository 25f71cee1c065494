import { countOf, type FarmReader, formatBushels, formatDay, type Holding, ticketIdsOf } from '@grain/ledger';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { type ReactElement, useState } from 'react';

import { ExportButton } from '@/features/export';
import { useNames } from '@/features/lists';
import { type Behind, TicketsSheet } from '@/features/report-page';
import { useFarmQuery } from '@/features/session';
import { StorageAccrued } from '@/features/terms';
import { Button, ButtonRow, EmptyState, Figure, Panel, Screen, Text } from '@/ui';

import { SellSheet } from './sell-sheet';
import { SoldLots } from './sold-lots';

type Stored = Holding & { ticketIds: string[]; since: string };

async function storedGrain(farm: FarmReader): Promise<Stored[]> {
  const stored: Stored[] = [];
  for (const holding of await farm.range('holdings', { index: 'all' })) {
    const loads = await farm.range('deliveries', { index: 'byDestination', key: [holding.id] });
    if (loads[0]) stored.push({ ...holding, ticketIds: ticketIdsOf(loads), since: loads[0].date });
  }
  return stored;
}

/** Grain that has been hauled in but not sold, by buyer and crop. */
export function ElevatorScreen(): ReactElement {
  const stored = useFarmQuery(storedGrain, []);
  const names = useNames();
  const [selling, setSelling] = useState<Holding>();
  const [behind, setBehind] = useState<Behind>();

  return (
    <Screen
      title="At the elevator"
      subtitle="Delivered, not yet sold"
      width="form"
      actions={
        <ExportButton
          name="At the elevator"
          rows={() => stored ?? []}
          columns={[
            { title: 'Buyer', value: ({ buyerId }) => names.buyer(buyerId) },
            { title: 'Crop', value: ({ crop }) => names.crop(crop) },
            { title: 'Oldest Load', kind: 'day', value: ({ since }) => since },
            { title: 'Bushels', kind: 'bushels', value: ({ bushels }) => bushels },
          ]}
        />
      }
    >
      {stored?.map((holding) => {
        const { id, buyerId, crop, bushels, ticketIds, since } = holding;
        const title = `${names.crop(crop)} at ${names.buyer(buyerId)}`;
        return (
          <Panel key={id} title={names.buyer(buyerId)} testID="holding">
            <Figure label={names.crop(crop)} value={formatBushels(bushels)} unit="bu" />
            <Text variant="secondary">Stored since {formatDay(since)}</Text>
            <StorageAccrued holding={holding} />
            <ButtonRow>
              <Button
                label={`See ${countOf(ticketIds.length, 'ticket')}`}
                onPress={() => setBehind({ title, ticketIds })}
              />
              <Button
                label="Sell bushels"
                spoken={`Sell bushels of ${title}`}
                kind={stored.length === 1 ? 'primary' : 'secondary'}
                onPress={() => setSelling(holding)}
              />
            </ButtonRow>
          </Panel>
        );
      })}
      {stored?.length === 0 && (
        <EmptyState
          icon={Warehouse}
          title="Nothing is stored at an elevator"
          message="A load saved with no contract and no spot price waits here until you sell it."
        />
      )}
      <SoldLots />
      {selling && <SellSheet holding={selling} onClose={() => setSelling(undefined)} />}
      {behind && <TicketsSheet {...behind} onClose={() => setBehind(undefined)} />}
    </Screen>
  );
}
