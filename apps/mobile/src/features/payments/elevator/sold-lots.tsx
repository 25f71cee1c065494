import { type FarmReader, formatDay, type Lot, lotAsItStands, scan } from '@grain/ledger';
import { type ReactElement, useState } from 'react';

import { PagedPanel, useNames } from '@/features/lists';
import { Row } from '@/ui';

import { ChangeSaleSheet } from '../sale/change-sale-sheet';
import { bushelsAtPrice } from '../words';

async function latestLots(farm: FarmReader, limit: number): Promise<Lot[]> {
  const lots = await scan(
    farm,
    'lots',
    { index: 'byDate', reverse: true, limit },
    ({ status }) => status === 'sold',
  );
  return Promise.all(lots.map((lot) => lotAsItStands(farm, lot)));
}

/** Sales of stored grain, newest first, each to be changed or undone as one. */
export function SoldLots(): ReactElement {
  const names = useNames();
  const [changing, setChanging] = useState<Lot>();
  return (
    <>
      <PagedPanel
        title="Sold from storage"
        testID="sold-lots"
        read={latestLots}
        deps={[]}
        row={(lot) => (
          <Row
            title={bushelsAtPrice(lot.bushels, lot.unitPrice) + (lot.contractId ? ' on a contract' : '')}
            detail={`${names.crop(lot.crop)} at ${names.buyer(lot.buyerId)} · ${formatDay(lot.date)}`}
            onPress={() => setChanging(lot)}
          />
        )}
        empty={{ title: 'None yet', detail: 'Each sale is listed here, where it can be changed or undone.' }}
      />
      {changing && <ChangeSaleSheet sold={changing} onClose={() => setChanging(undefined)} />}
    </>
  );
}
