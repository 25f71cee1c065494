/** Each report's choices, joined to its description. */
import { type FarmReader, landlordsOf, type Period } from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { type Report, ReportScreen, useDay } from '@/features/report-page';
import { useFarm, useFarmQuery, useToday } from '@/features/session';
import { Button, ButtonRow, Columns, DateInput, Select, Stack } from '@/ui';

import { buyersReport } from './buyers-report';
import { cashReport } from './cash-report';
import { type Opening, useOwnerChoice, usePeriod, yearOf, YearSelect } from './choices';
import { landlordReport } from './landlord-report';
import { marketReport } from './market-report';
import { positionReport } from './position-report';
import { productionReport } from './production-report';
import { tieOutReport } from './tie-out-report';
import { todayReport } from './today-report';
import { usePrices } from './use-prices';

type Describe<Choice> = (farm: FarmReader, choice: Choice) => Promise<Report>;

export function PositionView({ title }: Opening): ReactElement {
  const { member } = useFarm();
  const today = useToday();
  const { day, field } = useDay(today);
  const lastYear = yearOf(today) - 1;
  const { ownerId, select } = useOwnerChoice();
  const { prices, fieldsFor } = usePrices();
  const report = useFarmQuery(
    (farm) => positionReport(farm, member, { day, ownerId, prices }),
    [day, ownerId, JSON.stringify(prices)],
  );
  return (
    <ReportScreen title={title} report={report}>
      <Stack gap="sm">
        <DateInput label="As of" {...field} />
        <ButtonRow>
          <Button label="Today" size="small" onPress={() => field.onChange(today)} />
          <Button
            label={`End of ${lastYear}`}
            size="small"
            onPress={() => field.onChange(`${lastYear}-12-31`)}
          />
        </ButtonRow>
        {select}
        {fieldsFor(report?.cropsToPrice ?? [])}
      </Stack>
    </ReportScreen>
  );
}

function PeriodView({ title, span, describe }: Opening & { describe: Describe<Period> }): ReactElement {
  const { period, inputs } = usePeriod(span);
  const report = useFarmQuery((farm) => describe(farm, period), [period.from, period.to]);
  return (
    <ReportScreen title={title} report={report}>
      {inputs}
    </ReportScreen>
  );
}

export function TieOutView(opening: Opening): ReactElement {
  return <PeriodView {...opening} describe={tieOutReport} />;
}

export function BuyersView(opening: Opening): ReactElement {
  return <PeriodView {...opening} describe={buyersReport} />;
}

export function MarketView({ title }: Opening): ReactElement {
  const { member } = useFarm();
  const today = useToday();
  const { ownerId, select } = useOwnerChoice();
  const report = useFarmQuery((farm) => marketReport(farm, member, { today, ownerId }), [today, ownerId]);
  return (
    <ReportScreen title={title} report={report}>
      {select}
    </ReportScreen>
  );
}

export function TodayView({ title, span }: Opening): ReactElement {
  const { day, field } = useDay(span.lastHarvestDay);
  const report = useFarmQuery((farm) => todayReport(farm, day), [day]);
  return (
    <ReportScreen title={title} report={report}>
      <DateInput label="Day" {...field} />
    </ReportScreen>
  );
}

export function ProductionView({ title, span }: Opening): ReactElement {
  const [year, setYear] = useState(span.lastCropYear);
  const { ownerId, select } = useOwnerChoice('Whose share');
  const report = useFarmQuery((farm) => productionReport(farm, year, ownerId), [year, ownerId]);
  return (
    <ReportScreen title={title} report={report}>
      <Stack gap="sm">
        <Columns min={170} gap="sm">
          <YearSelect label="Crop year" span={span} year={year} onChange={setYear} />
          {select}
        </Columns>
        {report?.hasUnplaced && (
          <Button
            size="small"
            label="Place the loads with no source"
            onPress={() => router.push('/tickets/place')}
          />
        )}
      </Stack>
    </ReportScreen>
  );
}

export function CashView({ title, span }: Opening): ReactElement {
  const [year, setYear] = useState(yearOf(span.lastPaidOn));
  const { ownerId, select } = useOwnerChoice();
  const report = useFarmQuery((farm) => cashReport(farm, year, ownerId), [year, ownerId]);
  return (
    <ReportScreen title={title} report={report}>
      <Stack gap="sm">
        <Columns min={170} gap="sm">
          <YearSelect label="Year" span={span} year={year} onChange={setYear} />
          {select}
        </Columns>
        <Button
          size="small"
          label="Export for QuickBooks"
          onPress={() => router.push({ pathname: '/payments/deposits', params: { year } })}
        />
      </Stack>
    </ReportScreen>
  );
}

export function LandlordView({ title, span }: Opening): ReactElement {
  const landlords = useFarmQuery(landlordsOf, []);
  const [chosen, setChosen] = useState(useLocalSearchParams<{ owner?: string }>().owner);
  const [year, setYear] = useState(span.lastCropYear);
  const landlord = landlords?.find(({ id }) => id === chosen) ?? landlords?.[0];
  const report = useFarmQuery((farm) => landlordReport(farm, landlord, year), [landlord, year]);
  return (
    <ReportScreen title={title} report={landlords && report}>
      <Columns min={170} gap="sm">
        <Select
          label="Landlord"
          options={(landlords ?? []).map(({ id, name }) => ({ value: id, label: name }))}
          value={landlord?.id ?? ''}
          onChange={setChosen}
        />
        <YearSelect label="Crop year" span={span} year={year} onChange={setYear} />
      </Columns>
    </ReportScreen>
  );
}
