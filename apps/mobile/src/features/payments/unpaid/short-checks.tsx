import { formatDollars, shortfalls } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
import { Panel, Row, usePaged } from '@/ui';

import { saleHref, titled } from '../sale-names';

/** Money that no ticket explains: a check counted the bushels, but paid less for them than their price. */
export function ShortChecks({ buyerId }: { buyerId: string }): ReactElement | null {
  const names = useNames();
  const sales = useFarmQuery(async (farm) => titled(farm, await shortfalls(farm, buyerId)), [buyerId]);
  const { shown, more } = usePaged(sales ?? []);
  if (shown.length === 0) return null;
  return (
    <Panel title="Also owed: paid below the price" rows>
      {shown.map((sale) => (
        <Row
          key={sale.id}
          title={sale.title}
          detail={names.buyer(sale.buyerId)}
          value={formatDollars(sale.shortfall)}
          onPress={() => router.push(saleHref(sale.id))}
        />
      ))}
      {more}
    </Panel>
  );
}
