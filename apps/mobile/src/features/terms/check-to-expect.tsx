import { expectedCheck, formatDollars, type Sale } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { Fact, Seam, space, Stack, Text } from '@/ui';

import { chargeLines } from './charge-lines';

/** A line for a sale's figures, with the seam above it. Nothing where the buyer has no terms. */
export function CheckToExpect({ sale }: { sale: Sale }): ReactElement | null {
  const expected = useFarmQuery((farm) => expectedCheck(farm, sale), [sale]);
  if (!expected) return null;
  const { shrink, charges, net, mayBeLess } = expected;
  const taken = [['Shrink', shrink > 0 ? formatDollars(-shrink) : null], ...chargeLines(charges)]
    .filter(([, dollars]) => dollars)
    .map(([label, dollars]) => `${label} ${dollars}`);
  return (
    <Stack gap="xs" testID="check-to-expect">
      <Seam />
      <Fact label="Check to expect">{formatDollars(net)}</Fact>
      <Text variant="secondary" style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
        {taken.length > 0
          ? `The balance, with this buyer’s terms: ${taken.join(', ')}.`
          : 'This buyer’s terms take nothing off.'}
        {mayBeLess ? ' It may be less: some loads lack terms or a grade.' : ''}
      </Text>
    </Stack>
  );
}
