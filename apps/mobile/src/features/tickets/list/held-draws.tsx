import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { Icon, Panel, Row } from '@/ui';

/** Save ends on this list, so a draw that did not fit its bin is said here for as long as it is held. */
export function HeldDraws(): ReactElement | null {
  const bins = useFarmQuery((farm) => farm.range('bins', { index: 'all' }), []) ?? [];
  const uncounted = bins.filter((bin) => bin.needsCount);
  if (uncounted.length === 0) return null;
  return (
    <Panel rows>
      {uncounted.map(({ id, name }) => (
        <Row
          key={id}
          leading={<Icon icon={TriangleAlert} color="amber" />}
          title={`${name} needs a count`}
          detail="Its tickets are still saved"
          onPress={() => router.push(`/bins/${id}`)}
        />
      ))}
    </Panel>
  );
}
