import { type Sale, sourceOfSale } from '@grain/ledger';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useFarmQuery } from '@/features/session';
import { Button } from '@/ui';

import { PriceSpotSheet } from './price-spot-sheet';

/** A spot load is priced here, and a contract on its own screen. */
export function PriceButton({ sale }: { sale: Sale }): ReactElement | null {
  const [pricing, setPricing] = useState(false);
  const source = sourceOfSale(sale.id);
  const spot = source && 'ticketId' in source ? source : undefined;
  const ticket = useFarmQuery(async (farm) => spot && farm.get('tickets', spot.ticketId), [sale.id]);

  if (!spot) {
    const label = sale.pricePerBu === null ? 'Price the contract' : 'Open the contract';
    return <Button label={label} size="small" onPress={() => router.push(`/contracts/${sale.contractId}`)} />;
  }
  if (!ticket || sale.bushels === 0) return null;
  return (
    <>
      <Button
        label={sale.pricePerBu === null ? 'Set price' : 'Change price'}
        size="small"
        onPress={() => setPricing(true)}
      />
      {pricing && (
        <PriceSpotSheet
          ticket={ticket}
          partId={spot.partId}
          bushels={sale.bushels}
          onClose={() => setPricing(false)}
        />
      )}
    </>
  );
}
