import { formatBushels } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { Button, Notice } from '@/ui';

/** Save ends on this list, so a draw that did not fit its bin is said here for as long as it is held. */
export function HeldDraws(): ReactElement {
  const bins = useFarmQuery((farm) => farm.range('bins', { index: 'all' }), []) ?? [];
  return (
    <>
      {bins
        .filter((bin) => bin.needsCount)
        .map(({ id, name, currentBu }) => (
          <Notice
            key={id}
            tone="warning"
            title={`${name} needs a count`}
            message={`A load does not fit the ${formatBushels(currentBu)} bu on its book, so the movement is held. Its ticket still counts.`}
          >
            <Button size="small" label={`Open ${name}`} onPress={() => router.push(`/bins/${id}`)} />
          </Notice>
        ))}
    </>
  );
}
