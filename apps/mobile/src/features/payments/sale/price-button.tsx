import { type Sale, sourceOfSale } from '@grain/ledger';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useFarmQuery } from '@/features/session';
import { Button, goBack } from '@/ui';

import { ChangeSaleSheet } from './change-sale-sheet';

/** A spot load or a lot is priced here, and a contract on its own screen. */
export function PriceButton({ sale }: { sale: Sale }): ReactElement | null {
  const [pricing, setPricing] = useState(false);
  const source = sourceOfSale(sale.id);
  const lotId = source && 'lotId' in source ? source.lotId : undefined;
  const lot = useFarmQuery(async (farm) => (lotId ? farm.get('lots', lotId) : undefined), [lotId]);

  if (sale.contractId) {
    const label =
      sale.pricePerBu === null || sale.unpricedBu > 0 ? 'Price the contract' : 'Open the contract';
    return <Button label={label} size="small" onPress={() => router.push(`/contracts/${sale.contractId}`)} />;
  }
  if (sale.bushels === 0) return null;
  const label = lotId ? 'Change or undo' : sale.pricePerBu === null ? 'Set price' : 'Change price';
  return (
    <>
      <Button label={label} size="small" onPress={() => setPricing(true)} />
      {pricing && (
        <ChangeSaleSheet
          sold={lot ? { ...lot, bushels: sale.bushels } : sale}
          onClose={() => setPricing(false)}
          onUndone={goBack}
        />
      )}
    </>
  );
}
