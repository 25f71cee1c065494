import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { Panel, Row } from '@/ui';

import { DeadlineRow } from './deadline-row';
import { useDeadlines } from './use-deadlines';

const MOST_NAMED = 4;

/** For Home: the deadlines that are pressing, and the way to the rest. */
export function DeadlinesPanel(): ReactElement | null {
  const deadlines = useDeadlines() ?? [];
  if (deadlines.length === 0) return null;
  const pressing = deadlines.filter(({ alert }) => alert);
  const unnamed = pressing.length - MOST_NAMED;
  return (
    <Panel title={pressing.length > 0 ? 'Running out of time' : undefined} rows testID="deadlines">
      {pressing.slice(0, MOST_NAMED).map((deadline) => (
        <DeadlineRow key={deadline.id} deadline={deadline} />
      ))}
      <Row
        icon={CalendarDays}
        title="All deadlines"
        detail={unnamed > 0 ? `${unnamed} more pressing` : 'And a file for your calendar'}
        onPress={() => router.push('/deadlines')}
      />
    </Panel>
  );
}
