import { countOf, formatBushels, formatNumber, harvestDay, type Tally } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
import { Figure, Panel, Row } from '@/ui';

function TallyRow({ title, tally }: { title: string; tally: Tally }): ReactElement {
  const { crop, loads, bushels, moisturePct } = tally;
  const facts = [
    useNames().crop(crop),
    countOf(loads, 'load'),
    moisturePct && `${formatNumber(moisturePct)}%`,
  ];
  return (
    <Row
      title={title}
      detail={facts.filter(Boolean).join(' · ')}
      value={<Figure size="row" value={formatBushels(bushels)} unit="bu" />}
      onPress={() => router.push('/reports/harvest')}
    />
  );
}

/** It appears with the day's first load that names a field. */
export function TodayAtHarvest({ today }: { today: string }): ReactElement | null {
  const names = useNames();
  const day = useFarmQuery((farm) => harvestDay(farm, today), [today]);
  if (!day?.fields.some(({ fieldId }) => fieldId)) return null;
  return (
    <Panel title="Today at harvest" rows testID="today-at-harvest">
      {day.fields.map((tally) => (
        <TallyRow
          key={`${tally.crop} ${tally.fieldId}`}
          title={names.field(tally.fieldId) || 'No field named'}
          tally={tally}
        />
      ))}
      {day.trucks.flatMap((tally) =>
        tally.truck ? (
          <TallyRow
            key={`${tally.crop} truck ${tally.truck}`}
            title={`Truck: ${tally.truck}`}
            tally={tally}
          />
        ) : (
          []
        ),
      )}
    </Panel>
  );
}
