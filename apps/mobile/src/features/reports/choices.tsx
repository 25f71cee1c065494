import { allOwners, localDay, type Period, type RecordSpan, recordSpan } from '@grain/ledger';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subYears } from 'date-fns/subYears';
import { type ReactElement, useState } from 'react';

import { useDay } from '@/features/report-page';
import { useFarmQuery, useToday } from '@/features/session';
import { Columns, DateInput, LoadingScreen, Select } from '@/ui';

export interface Opening {
  title: string;
  span: RecordSpan;
}

/** Opens a report once it is known where the farm's records lie, so that it starts on the latest of them. */
export function OnLatest({
  title,
  view: View,
}: {
  title: string;
  view: (opening: Opening) => ReactElement;
}): ReactElement {
  const today = useToday();
  const span = useFarmQuery((farm) => recordSpan(farm, today), [today]);
  return span ? <View title={title} span={span} /> : <LoadingScreen title={title} />;
}

export function yearOf(day: string): number {
  return Number(day.slice(0, 4));
}

interface YearSelectProps {
  label: string;
  span: RecordSpan;
  year: number;
  onChange: (year: number) => void;
}

/** Newest first, back to the year before the first record: a spring load is of the last year's crop. */
export function YearSelect({ label, span, year, onChange }: YearSelectProps): ReactElement {
  const last = Math.max(yearOf(useToday()), yearOf(span.lastDay));
  const years = Array.from({ length: last - yearOf(span.firstDay) + 2 }, (_, at) => String(last - at));
  return (
    <Select
      label={label}
      options={years.map((each) => ({ value: each, label: each }))}
      value={String(year)}
      onChange={(chosen) => onChange(Number(chosen))}
    />
  );
}

/** Starts on the last year of the farm's records, up to today. A pair typed backwards is turned round. */
export function usePeriod({ lastDay }: RecordSpan): { period: Period; inputs: ReactElement } {
  const today = useToday();
  const first = useDay(localDay(startOfMonth(subYears(parseISO(lastDay), 1))));
  const last = useDay(lastDay > today ? lastDay : today);
  return {
    period: first.day <= last.day ? { from: first.day, to: last.day } : { from: last.day, to: first.day },
    inputs: (
      <Columns min={170} gap="sm">
        <DateInput label="From" {...first.field} />
        <DateInput label="To" looks="around" {...last.field} />
      </Columns>
    ),
  };
}

const ALL_OURS = '@ours';

/** `ownerId` is undefined for all of ours. A farm with one owner is offered no choice. */
export function useOwnerChoice(label = 'Whose grain'): { ownerId?: string; select: ReactElement | false } {
  const owners = useFarmQuery(allOwners, []) ?? [];
  const [chosen, setChosen] = useState(ALL_OURS);
  const hasSeveralOurs = owners.filter(({ isOurs }) => isOurs).length > 1;
  const offered = owners.filter(({ isOurs }) => hasSeveralOurs || !isOurs);
  const options = [
    { value: ALL_OURS, label: 'Ours' },
    ...offered.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return {
    ownerId: chosen === ALL_OURS ? undefined : chosen,
    select: offered.length > 0 && (
      <Select label={label} options={options} value={chosen} onChange={setChosen} />
    ),
  };
}
