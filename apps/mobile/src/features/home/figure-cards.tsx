import { countOf, formatBushels, formatDollars, type HomeSummary, type MoneySummary } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Figure, Text } from '@/ui';

import { Card } from './card';

/** In characters, on a card that shares a phone's width. */
const WIDEST_LARGE_FIGURE = 9;

export function ContractsCard({
  home: { openContracts, openRemainingBu },
}: {
  home: HomeSummary;
}): ReactElement {
  const count = openContracts.length;
  const remaining = formatBushels(openRemainingBu);
  return (
    <Card
      title="Open contracts"
      testID="card-contracts"
      onPress={() => router.navigate('/contracts?show=open')}
    >
      <Figure value={remaining} size={remaining.length > WIDEST_LARGE_FIGURE ? 'medium' : 'large'} />
      <Text variant="secondary">
        {count > 0 ? `bu left on ${countOf(count, 'contract')}` : 'bu remaining'}
      </Text>
    </Card>
  );
}

export function DraftsCard({ count }: { count: number }): ReactElement {
  return (
    <Card
      title="Tickets"
      testID="card-drafts"
      onPress={() => router.navigate(count > 0 ? '/tickets?status=draft' : '/tickets')}
    >
      <Figure value={String(count)} color={count > 0 ? 'amber' : 'ink'} />
      <Text variant="secondary" color={count > 0 ? 'amber' : 'muted'}>
        to review
      </Text>
    </Card>
  );
}

export function OutstandingCard({ money }: { money: MoneySummary }): ReactElement {
  const { outstanding, unpricedDeliveredBu, advancesOnUnpriced, overpaid } = money;
  // None of these is part of the figure, nor netted against it.
  const apart = [
    unpricedDeliveredBu > 0 && `Plus ${formatBushels(unpricedDeliveredBu)} bu delivered, unpriced`,
    advancesOnUnpriced > 0 && `${formatDollars(advancesOnUnpriced)} advanced on unpriced grain`,
    overpaid > 0 && `${formatDollars(overpaid)} overpaid, kept apart`,
  ];
  return (
    <Card title="Outstanding" testID="card-outstanding" onPress={() => router.navigate('/payments')}>
      <Figure value={formatDollars(outstanding)} />
      {apart.map(
        (line) =>
          line && (
            <Text key={line} variant="secondary" tabular>
              {line}
            </Text>
          ),
      )}
    </Card>
  );
}
