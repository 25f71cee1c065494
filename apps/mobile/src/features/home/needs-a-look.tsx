import {
  countOf,
  formatBushels,
  formatDay,
  type HomeSummary,
  isOverdue,
  leftToDeliverBu,
} from '@grain/ledger';
import { router } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import { useFarm, useFarmQuery, useMay } from '@/features/session';
import { flaggedSetup } from '@/features/sync/flagged-panel';
import { useMembers } from '@/features/team/members-panel';
import { type Glyph, Icon, Panel, Row } from '@/ui';

interface Concern {
  title: string;
  detail: string;
  icon: Glyph;
  href: string;
}

/** Past this many of a kind, one line stands for them all. */
const MOST_NAMED = 3;

function concernsOf(
  { bins, openContracts, flaggedTickets, flaggedChecks }: HomeSummary,
  today: string,
): Concern[] {
  const namedOr = (concerns: Concern[], title: string, href: string): Concern[] =>
    concerns.length > MOST_NAMED
      ? concerns.slice(0, 1).map(({ icon }) => ({ icon, title, detail: '', href }))
      : concerns;
  const uncounted = bins
    .filter((bin) => bin.needsCount)
    .map(({ id, name }) => ({
      title: `${name} needs a count`,
      detail: 'A load did not fit its book figure',
      icon: TriangleAlert,
      href: `/bins/${id}`,
    }));
  const overdue = openContracts
    .filter((contract) => isOverdue(contract, today))
    .map((contract) => ({
      title: `${contract.contractNo} is overdue`,
      detail: `${formatBushels(leftToDeliverBu(contract))} bu were due ${formatDay(contract.endDate)}`,
      icon: ClockAlert,
      href: `/contracts/${contract.id}`,
    }));
  const flagged = Object.entries({ ticket: flaggedTickets, check: flaggedChecks })
    .filter(([, records]) => records.length > 0)
    .map(([noun, records]) => ({
      title: countOf(records.length, `flagged ${noun}`),
      detail: records[0]?.flags[0]?.message ?? '',
      icon: Flag,
      href: '/attention',
    }));
  return [
    ...flagged,
    ...namedOr(uncounted, `${uncounted.length} bins need a count`, '/bins'),
    ...namedOr(overdue, `${overdue.length} contracts are overdue`, '/contracts?show=open'),
  ];
}

/** After a restore the crew cannot work until an Owner confirms them. */
function useLockedOut(): Concern[] {
  const { length } = useMembers('suspended');
  if (!useMay('owner') || length === 0) return [];
  const detail = 'Locked out since the server was restored';
  return [
    { title: `${countOf(length, 'employee')} to confirm`, detail, icon: UserCheck, href: '/settings/team' },
  ];
}

function useFlaggedSetup(): Concern[] {
  const { member } = useFarm();
  const [first, ...others] = useFarmQuery((farm) => flaggedSetup(farm, member), [member]) ?? [];
  if (!first) return [];
  const title =
    others.length > 0 ? `${first.title} and ${others.length} more are flagged` : `${first.title} is flagged`;
  return [{ title, detail: first.flags[0]?.message ?? '', icon: Flag, href: '/attention' }];
}

export function NeedsALook({ home, today }: { home: HomeSummary; today: string }): ReactElement | null {
  const concerns = [...useLockedOut(), ...useFlaggedSetup(), ...concernsOf(home, today)];
  if (concerns.length === 0) return null;
  return (
    <Panel title="Needs a look" rows testID="needs-a-look">
      {concerns.map(({ icon, href, ...words }) => (
        <Row
          key={href + words.title}
          {...words}
          leading={<Icon icon={icon} color="amber" />}
          onPress={() => router.navigate(href)}
        />
      ))}
    </Panel>
  );
}
