import { type Bin, countOf, exact, fillPct, formatBushels, formatTwoDecimals, roomBu } from '@grain/ledger';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { ExportButton } from '@/features/export';
import { type Names, useNames } from '@/features/lists';
import { useFarmQuery, useMay } from '@/features/session';
import {
  Button,
  type Column,
  EmptyState,
  Figure,
  Inline,
  List,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
  useTextScale,
  withParams,
} from '@/ui';

import { BinPicture } from './bin-picture';
import { BinStatus } from './bin-status';
import { cropOf, formatFill } from './bin-words';

const openBin = (bin: Bin): void => router.push(`/bins/${bin.id}`);

function BinRow({ bin }: { bin: Bin }): ReactElement {
  return (
    <Row
      leading={<BinPicture bin={bin} width={72 / Math.max(1, useTextScale())} />}
      title={bin.name}
      detail={`${cropOf(bin, useNames())} · ${formatBushels(bin.capacityBu)} bu bin`}
      onPress={() => openBin(bin)}
      testID="bin-row"
    >
      <Inline spread align="baseline">
        <Figure value={formatBushels(bin.currentBu)} unit="bu" size="medium" />
        <Figure value={formatFill(bin)} unit="full" size="row" />
      </Inline>
      <BinStatus bin={bin} />
    </Row>
  );
}

function columnsOf(bins: Bin[], names: Names): Column<Bin>[] {
  const bushels = (title: string, figure: (bin: Bin) => number, format = formatTwoDecimals): Column<Bin> => ({
    title,
    numeric: true,
    cell: (bin) => format(figure(bin)),
    sortBy: figure,
    total: format(exact.sumOf(bins, figure)),
  });
  const all = {
    currentBu: exact.sumOf(bins, (bin) => bin.currentBu),
    capacityBu: exact.sumOf(bins, (bin) => bin.capacityBu),
  };
  return [
    {
      title: 'Bin',
      flex: 2.4,
      cell: (bin) => (
        <Inline gap="lg" wrap={false}>
          <BinPicture bin={bin} width={56} />
          <Stack gap="xs" grow>
            <Text variant="strong">{bin.name}</Text>
            <BinStatus bin={bin} />
          </Stack>
        </Inline>
      ),
      sortBy: (bin) => bin.name,
      total: countOf(bins.length, 'bin'),
    },
    { title: 'Crop', cell: (bin) => cropOf(bin, names), sortBy: (bin) => cropOf(bin, names) },
    bushels('Capacity', (bin) => bin.capacityBu, formatBushels),
    bushels('Bushels', (bin) => bin.currentBu),
    bushels('Room', roomBu),
    {
      title: 'Full',
      flex: 0.7,
      numeric: true,
      cell: formatFill,
      sortBy: fillPct,
      total: bins.length > 0 ? formatFill(all) : undefined,
    },
  ];
}

export const BinsScreen = withParams<{ crop?: string }>(function BinsScreen({ params: { crop } }) {
  const names = useNames();
  const isOwner = useMay('owner');
  const [showsArchived, setShowsArchived] = useState(false);
  const all = useFarmQuery((farm) => farm.range('bins', { index: 'all' }), []);
  const archived = all?.filter((bin) => bin.archived) ?? [];
  const inUse = all?.filter((bin) => !bin.archived && (!crop || bin.crop === crop));
  const bins = inUse && showsArchived ? [...inUse, ...archived] : inUse;
  return (
    <Screen
      title="Bins"
      scroll={false}
      actions={<ExportButton name="Bins" table="bins" rows={() => bins ?? []} />}
      mainAction={
        isOwner ? { label: 'Add bin', icon: Plus, onPress: () => router.push('/bins/new') } : undefined
      }
    >
      <List
        items={bins}
        keyOf={(bin) => bin.id}
        row={(bin) => <BinRow bin={bin} />}
        columns={columnsOf(bins ?? [], names)}
        onOpen={openBin}
        header={
          crop ? (
            <Notice message={`Only the bins with ${names.crop(crop).toLowerCase()}`}>
              <Button
                label="Show all bins"
                size="small"
                onPress={() => router.setParams({ crop: undefined })}
              />
            </Notice>
          ) : undefined
        }
        footer={
          archived.length > 0 && (
            <Button
              kind="quiet"
              label={`${showsArchived ? 'Hide' : 'Show'} ${countOf(archived.length, 'archived bin')}`}
              onPress={() => setShowsArchived(!showsArchived)}
            />
          )
        }
        empty={
          <EmptyState
            picture={<BinPicture bin={{ currentBu: 0, capacityBu: 1 }} width={110} />}
            title={all?.length ? 'No bins to show' : 'No bins yet'}
            message={
              isOwner
                ? 'Add a bin with its capacity, then log the grain that is in it.'
                : 'The farm’s Owner adds the bins. They will show here.'
            }
          >
            {isOwner && (
              <Button
                kind="quiet"
                label="Import a spreadsheet"
                onPress={() => router.push('/import?kind=bins')}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
});
