import {
  countOf,
  exact,
  type FarmReader,
  formatBushels,
  formatNumber,
  loadSizesOf,
  type Planting,
  plantingsToCopy,
} from '@grain/ledger';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { type ReactElement, useState } from 'react';

import { ExportButton } from '@/features/export';
import { type Names, useNames } from '@/features/lists';
import { newId, useCommand, useFarmQuery, useMay, useToday } from '@/features/session';
import { PendingMark } from '@/features/sync';
import { Button, Chip, EmptyState, Panel, Row, Screen, Select } from '@/ui';

import { PlantingSheet } from './planting-sheet';

const YEARS_AHEAD = 2;

interface Season {
  plantings: (Planting & { harvestedBu: number })[];
  /** How many of last year's fields are in use and have no planting in this one. */
  toCopy: number;
  firstYear: number | undefined;
}

async function seasonOf(farm: FarmReader, year: number): Promise<Season> {
  const all = await farm.range('plantings', { index: 'byYear' });
  const plantings: Season['plantings'] = [];
  for (const planting of all.filter(({ cropYear }) => cropYear === year))
    plantings.push({ ...planting, harvestedBu: exact.sumOf(await loadSizesOf(farm, planting), Number) });
  return { plantings, toCopy: (await plantingsToCopy(farm, year)).length, firstYear: all[0]?.cropYear };
}

function describe(planting: Season['plantings'][number], names: Names): string {
  const { acres, expectedYield, shares, harvestedBu } = planting;
  const facts = [
    acres && countOf(acres, 'acre'),
    expectedYield && `${formatNumber(expectedYield)} bu an acre expected`,
    ...shares.map(({ ownerId, pct }) => pct && `${formatNumber(pct)}% ${names.owner(ownerId)}`),
    harvestedBu && `${formatBushels(harvestedBu)} bu hauled`,
  ];
  return facts.filter(Boolean).join(' · ');
}

export function PlantingsScreen(): ReactElement {
  const [names, run, mayEdit] = [useNames(), useCommand(), useMay('finance')];
  const thisYear = Number(useToday().slice(0, 4));
  const asked = Number(useLocalSearchParams<{ year?: string }>().year);
  const [year, setYear] = useState(asked || thisYear);
  const [open, setOpen] = useState<{ planting?: Planting }>();
  const season = useFarmQuery((farm) => seasonOf(farm, year), [year]);
  const firstYear = Math.min(season?.firstYear ?? year, year, thisYear - 1);
  const lastYear = Math.max(year, thisYear + YEARS_AHEAD);
  const years = Array.from({ length: lastYear - firstYear + 1 }, (_, at) => String(lastYear - at));
  const titleOf = ({ fieldId, crop }: Planting): string =>
    `${names.field(fieldId)}, ${names.crop(crop).toLowerCase()}`;
  const plantings = [...(season?.plantings ?? [])].sort((a, b) => titleOf(a).localeCompare(titleOf(b)));
  return (
    <Screen
      title="Plantings"
      width="form"
      actions={
        <ExportButton
          name="Plantings"
          table="plantings"
          rows={(farm) => farm.range('plantings', { index: 'byYear' })}
        />
      }
      mainAction={mayEdit ? { label: 'Add planting', icon: Plus, onPress: () => setOpen({}) } : undefined}
    >
      <Select
        label="Crop year"
        options={years.map((each) => ({ value: each, label: each }))}
        value={String(year)}
        onChange={(chosen) => setYear(Number(chosen))}
      />
      {mayEdit && season && season.toCopy > 0 && (
        <Button
          label={`Copy ${countOf(season.toCopy, 'planting')} from ${year - 1}`}
          onPress={() => run({ name: 'planting.copyForward', input: { id: newId(), cropYear: year } })}
        />
      )}
      {season?.plantings.length === 0 && (
        <EmptyState
          icon={Sprout}
          title={`No plantings for ${year}`}
          message="Add each field’s crop, expected yield and shares. Home then shows how much of the crop is sold, before it is cut."
        />
      )}
      {plantings.length > 0 && (
        <Panel rows testID="plantings">
          {plantings.map((planting) => (
            <Row
              key={planting.id}
              title={titleOf(planting)}
              detail={describe(planting, names)}
              value={<PendingMark table="plantings" id={planting.id} compact />}
              onPress={mayEdit ? () => setOpen({ planting }) : undefined}
            >
              {planting.harvested && <Chip tone="good" label="Harvested" />}
            </Row>
          ))}
        </Panel>
      )}
      {open && <PlantingSheet planting={open.planting} cropYear={year} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}
