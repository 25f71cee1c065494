import { allOwners, contractSaleId, type FarmReader, formatDollars, saleFacts } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
import { SelectField } from '@/ui';

import { openSales } from '../list/queries';
import { titled, type Titled } from '../sale-names';
import { UNPRICED } from '../words';

interface Payable {
  id: string;
  buyerId: string;
  standing: string;
}

/** Paid sales seldom take more money, so only the latest are offered. Any other is reached from its own screen. */
const PAID_OFFERED = 20;

async function payables(farm: FarmReader, chosenId: string): Promise<Titled<Payable>[]> {
  const offered = new Map<string, Payable>();
  const offer = ({ id, buyerId }: Omit<Payable, 'standing'>, standing: string): void => {
    if (!offered.has(id)) offered.set(id, { id, buyerId, standing });
  };
  for (const sale of (
    await Promise.all((await allOwners(farm)).map(({ id }) => openSales(farm, { ownerId: id })))
  ).flat()) {
    offer(sale, sale.balance === null ? UNPRICED : `Balance ${formatDollars(sale.balance)}`);
  }
  // A contract can take an advance before its first load.
  for (const { id, buyerId, deliveredBu } of await farm.range('contracts', {
    index: 'byStatus',
    key: ['open'],
  })) {
    offer({ id: contractSaleId(id), buyerId }, deliveredBu === 0 ? 'No loads yet' : 'Paid');
  }
  const latestPaid = { index: 'byStatus', key: ['paid'], reverse: true, limit: PAID_OFFERED } as const;
  for (const sale of await farm.range('sales', latestPaid)) offer(sale, 'Paid');
  const chosen = await saleFacts(farm, chosenId);
  if (chosen) offer(chosen.terms, 'Nothing owed');
  return titled(farm, [...offered.values()]);
}

export function SaleField({ initialId }: { initialId: string }): ReactElement {
  const names = useNames();
  const sales = useFarmQuery((farm) => payables(farm, initialId), [initialId]);
  return (
    <SelectField
      name="saleId"
      label="Sale"
      placeholder="Choose a sale"
      hint={
        sales?.length === 0 ? 'There is nothing to pay yet. Add a contract, or sell a load spot.' : undefined
      }
      options={(sales ?? []).map(({ id, title, buyerId, standing }) => ({
        value: id,
        label: title,
        detail: `${names.buyer(buyerId)} · ${standing}`,
      }))}
    />
  );
}
