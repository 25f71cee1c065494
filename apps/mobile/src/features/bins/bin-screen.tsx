import { type Bin, formatBushels, roomBu } from '@grain/ledger';
import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { History } from '@/features/history';
import { ArchiveButton, DeleteButton, useNames, WithRecord } from '@/features/lists';
import { useMay } from '@/features/session';
import {
  Button,
  ButtonRow,
  Columns,
  Figure,
  Inline,
  Later,
  Notice,
  Panel,
  Screen,
  Stack,
  Text,
  useIsWide,
  useTextScale,
} from '@/ui';

import { BinPicture } from './bin-picture';
import { BinStatus } from './bin-status';
import { cropOf, formatFill } from './bin-words';
import { CropYearsRow } from './crop-years-row';
import { LevelChart } from './level-chart';
import { MovementsPanel } from './movements-panel';

function Contents({ bin }: { bin: Bin }): ReactElement {
  const names = useNames();
  return (
    <Panel testID="bin-contents">
      <Inline gap="lg">
        <BinPicture bin={bin} width={104} />
        <Stack gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 170 * useTextScale() }}>
          <Figure label={cropOf(bin, names)} value={formatBushels(bin.currentBu)} unit="bu" />
          <Text variant="strong">{formatFill(bin)} full</Text>
          <Text variant="secondary">
            {formatBushels(roomBu(bin))} bu free of {formatBushels(bin.capacityBu)}
          </Text>
          <CropYearsRow bin={bin} />
          {bin.driesIntoId && (
            <Text variant="secondary">Its loads pass through to {names.bin(bin.driesIntoId)}.</Text>
          )}
          <BinStatus bin={bin} />
        </Stack>
      </Inline>
    </Panel>
  );
}

function CountNotice({ bin }: { bin: Bin }): ReactElement {
  const isOwner = useMay('owner');
  return (
    <Notice
      tone="warning"
      title={`${bin.name} needs a count`}
      message={`A movement did not fit the book figure, so it is held. It applies by itself once it fits, or ${isOwner ? 'you' : 'the Owner'} can settle it with a count.`}
    >
      {isOwner && (
        <Button
          label="Count this bin"
          icon={Ruler}
          onPress={() => router.push(`/bins/${bin.id}/move?count=1`)}
        />
      )}
    </Notice>
  );
}

function BinDetail({ bin }: { bin: Bin }): ReactElement {
  const isOwner = useMay('owner');
  const isWide = useIsWide();
  const upkeep = (
    <Later>
      <History table="bins" id={bin.id} />
      {isOwner && (
        <ButtonRow>
          <ArchiveButton kind="bin" record={bin} />
          <DeleteButton kind="bin" record={bin} onDone={() => router.dismissTo('/bins')} />
        </ButtonRow>
      )}
    </Later>
  );
  return (
    <Screen
      title={bin.name}
      actions={
        isOwner && (
          <Button
            kind="steel"
            size="small"
            label="Edit"
            icon={Pencil}
            onPress={() => router.push(`/bins/${bin.id}/edit`)}
          />
        )
      }
      mainAction={{
        label: 'Log movement',
        icon: ArrowDownUp,
        onPress: () => router.push(`/bins/${bin.id}/move`),
      }}
    >
      <Columns min={isWide ? 280 : 900}>
        <Stack>
          <Contents bin={bin} />
          {bin.needsCount && <CountNotice bin={bin} />}
          <LevelChart bin={bin} />
          {isWide && upkeep}
        </Stack>
        <Later>
          <MovementsPanel bin={bin} />
        </Later>
      </Columns>
      {!isWide && upkeep}
    </Screen>
  );
}

export function BinScreen(): ReactElement {
  return <WithRecord table="bins">{(bin) => <BinDetail bin={bin} />}</WithRecord>;
}
