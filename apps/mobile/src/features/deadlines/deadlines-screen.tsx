import { type Deadline, formatDay } from '@grain/ledger';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';

import { fileName, loadSheets } from '@/features/export';
import { request, useFarm } from '@/features/session';
import { saveFile } from '@/platform/save-file';
import { EmptyState, Panel, Screen, Text } from '@/ui';

import { DeadlineRow } from './deadline-row';
import { useDeadlines } from './use-deadlines';

export function DeadlinesScreen(): ReactElement {
  const { farm } = useFarm();
  const deadlines = useDeadlines();
  const days = [...new Set(deadlines?.map(({ day }) => day))];

  async function save(all: Deadline[]): Promise<void> {
    const { CALENDAR_TYPE, writeCalendar } = await loadSheets();
    const file = writeCalendar(all, farm.id, new Date());
    await saveFile(fileName([farm.name, 'deadlines'], 'ics'), CALENDAR_TYPE, [file]);
  }
  const add = {
    label: 'Add to a calendar',
    icon: CalendarPlus,
    onPress: () => request(() => save(deadlines ?? [])),
  };

  return (
    <Screen title="Deadlines" width="form" mainAction={days.length > 0 ? add : undefined}>
      {deadlines?.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          title="Nothing is due"
          message="Add a contract, and its last day to haul is listed here."
        />
      )}
      {days.map((day) => (
        <Panel key={day} title={formatDay(day)} rows>
          {deadlines
            ?.filter((deadline) => deadline.day === day)
            .map((deadline) => (
              <DeadlineRow key={deadline.id} deadline={deadline} />
            ))}
        </Panel>
      ))}
      {days.length > 0 && (
        <Text variant="secondary">The calendar file holds these days as they stand now, with no prices.</Text>
      )}
    </Screen>
  );
}
