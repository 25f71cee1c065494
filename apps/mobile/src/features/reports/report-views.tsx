/** Each report's choices, joined to its description. */
import { type FarmReader, landlordsOf, type Period } from '@grain/ledger';
import { type ReactElement, useState } from 'react';

import { type Report, ReportScreen, useDay } from '@/features/report-page';
import { useFarm, useFarmQuery, useToday } from '@/features/session';
import { Button, ButtonRow, Columns, DateInput, Select, Stack } from '@/ui';

import { buyersReport } from './buyers-report';
import { cashReport } from './cash-report';
import { type Opening, usePeriod, yearOf, YearSelect } from './choices';
import { landlordReport } from './landlord-report';
import { positionReport } from './position-report';
import { productionReport } from './production-report';
import { tieOutReport } from './tie-out-report';

type Describe<Choice> = (farm: FarmReader, choice: Choice) => Promise<Report>;

export function PositionView({ title }: Opening): ReactElement {
  const { member } = useFarm();
  const today = useToday();
  const { day, field } = useDay(today);
  const lastYear = yearOf(today) - 1;
  const report = useFarmQuery((farm) => positionReport(farm, day, member), [day]);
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

function YearView(
  props: Opening & { describe: Describe<number>; label: string; latest: number },
): ReactElement {
  const { title, span, describe, label, latest } = props;
  const [year, setYear] = useState(latest);
  const report = useFarmQuery((farm) => describe(farm, year), [year]);
  return (
    <ReportScreen title={title} report={report}>
      <YearSelect label={label} span={span} year={year} onChange={setYear} />
    </ReportScreen>
  );
}

export function TieOutView(opening: Opening): ReactElement {
  return <PeriodView {...opening} describe={tieOutReport} />;
}

export function BuyersView(opening: Opening): ReactElement {
  return <PeriodView {...opening} describe={buyersReport} />;
}

export function ProductionView(opening: Opening): ReactElement {
  return (
    <YearView {...opening} describe={productionReport} label="Crop year" latest={opening.span.lastCropYear} />
  );
}

export function CashView(opening: Opening): ReactElement {
  return (
    <YearView {...opening} describe={cashReport} label="Year" latest={yearOf(opening.span.lastPaidOn)} />
  );
}

export function LandlordView({ title, span }: Opening): ReactElement {
  const landlords = useFarmQuery(landlordsOf, []);
  const [chosen, setChosen] = useState<string>();
  const [year, setYear] = useState(span.lastCropYear);
  const landlord = chosen ?? landlords?.[0] ?? '';
  const report = useFarmQuery((farm) => landlordReport(farm, landlord, year), [landlord, year]);
  return (
    <ReportScreen title={title} report={landlords && report}>
      <Columns min={170} gap="sm">
        <Select
          label="Landlord"
          options={(landlords ?? []).map((name) => ({ value: name, label: name }))}
          value={landlord}
          onChange={setChosen}
        />
        <YearSelect label="Crop year" span={span} year={year} onChange={setYear} />
      </Columns>
    </ReportScreen>
  );
}
