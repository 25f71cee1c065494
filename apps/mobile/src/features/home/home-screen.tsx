import { type Contract, first, homeSummary, type HomeSummary } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NewcomerSign } from '@/features/account/readiness';
import { ContractRow, useHauling } from '@/features/contracts';
import { LOAD_TO_BIN, useHaulsToBins } from '@/features/loads/load-link';
import { DeadlinesPanel } from '@/features/deadlines';
import { REPORTS } from '@/features/reports/link';
import { useFarm, useFarmQuery, useStoreValue, useToday } from '@/features/session';
import { BackupWarning } from '@/features/settings/backup-panel';
import {
  Button,
  Columns,
  Inline,
  Later,
  Loading,
  Panel,
  Row,
  Screen,
  Stack,
  steady,
  useIsWide,
  useTextScale,
} from '@/ui';

import { BinsCard } from './bins-card';
import { ContractsCard, DraftsCard, OutstandingCard } from './figure-cards';
import { FirstSteps, SCAN } from './first-steps';
import { LeftToSell } from './left-to-sell';
import { NeedsALook } from './needs-a-look';
import { TodayAtHarvest } from './today-at-harvest';

const MOST_DUE = 3;
const LARGE_TEXT = 1.3;

function DueNext({ contracts }: { contracts: Contract[] }): ReactElement {
  const hauling = useHauling();
  return (
    <Panel title="Due next" rows>
      {contracts.slice(0, MOST_DUE).map((contract) => (
        <ContractRow key={contract.id} contract={contract} hauling={hauling} brief />
      ))}
    </Panel>
  );
}

function Dashboard({ home }: { home: HomeSummary }): ReactElement {
  const today = useToday();
  const scale = useTextScale();
  const bins = <BinsCard bins={home.bins} crops={home.crops} />;
  const figures = (
    <>
      <Inline gap="md" align="stretch">
        <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: 198 * scale }}>
          <ContractsCard home={home} />
        </View>
        <View style={{ flexGrow: 2, flexShrink: 1, flexBasis: 118 * scale }}>
          <DraftsCard count={home.drafts.length} />
        </View>
      </Inline>
      {home.money && (
        <View>
          <OutstandingCard money={home.money} />
        </View>
      )}
      <NeedsALook home={home} today={today} />
      <Later>
        <DeadlinesPanel />
      </Later>
    </>
  );
  const grain = (
    <>
      <TodayAtHarvest today={today} />
      <LeftToSell />
    </>
  );
  const dueNext = home.openContracts.length > 0 && <DueNext contracts={home.openContracts} />;
  return useIsWide() ? (
    <Columns min={280}>
      <Stack>
        {bins}
        {grain}
      </Stack>
      <Stack>
        {figures}
        {dueNext}
      </Stack>
    </Columns>
  ) : (
    <Stack gap="md">
      {bins}
      {figures}
      <Later>
        {grain}
        {dueNext}
        <Panel rows>
          <Row {...REPORTS} onPress={() => router.push('/reports')} />
        </Panel>
      </Later>
    </Stack>
  );
}

export const HomeScreen = steady(function HomeScreen(): ReactElement {
  const open = useFarm();
  const { farm, member } = open;
  const isLargeText = useTextScale() > LARGE_TEXT;
  const isWide = useIsWide();
  const haulsToBins = useHaulsToBins();
  // The sidebar already names the farm, and large text has no room to.
  const title = isWide || isLargeText ? 'Home' : farm.name;
  const isDownloading = useStoreValue(open, () => open.records.status.downloading);
  const home = useFarmQuery(async (reader) => {
    const summary = await homeSummary(reader, member);
    const hasRecords =
      summary.bins[0] ??
      (await first(reader, 'contracts', { index: 'byEndDate', reverse: true })) ??
      (await first(reader, 'tickets', { index: 'byDate', reverse: true }));
    return hasRecords ? summary : null;
  }, []);
  return (
    <Screen
      title={title}
      mainAction={home === null && !isDownloading ? undefined : SCAN}
      actions={haulsToBins && isWide && <Button kind="steel" size="small" {...LOAD_TO_BIN} />}
      footer={haulsToBins && !isWide && <Button {...LOAD_TO_BIN} />}
    >
      <BackupWarning />
      <NewcomerSign />
      {isDownloading ? (
        <Loading label="Getting the farm’s records…" />
      ) : home ? (
        <Dashboard home={home} />
      ) : (
        home === null && <FirstSteps />
      )}
    </Screen>
  );
});
