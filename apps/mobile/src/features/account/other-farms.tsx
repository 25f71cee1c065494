import type { Farm } from '@grain/sync';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';

import { request, useFarms } from '@/features/session';
import { Panel, Row } from '@/ui';

import { useEnterFarm } from './use-enter-farm';

/** The account's farms other than the open one, to switch to. */
export function OtherFarms(): ReactElement | null {
  const { farms, current } = useFarms();
  const enter = useEnterFarm();
  const others: Farm[] = farms?.filter(({ id }) => id !== current?.farm.id) ?? [];
  if (others.length === 0) return null;
  return (
    <Panel title="Switch farm" rows>
      {others.map((farm) => (
        <Row
          key={farm.id}
          icon={ArrowLeftRight}
          title={farm.name}
          onPress={() => request(() => enter(farm))}
        />
      ))}
    </Panel>
  );
}
