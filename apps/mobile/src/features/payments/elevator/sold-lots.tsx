import { formatDay, type Lot, scan } from '@grain/ledger';
import { type ReactElement, useState } from 'react';

import { PagedPanel, useNames } from '@/features/lists';
import { Row } from '@/ui';

import { ChangeSaleSheet } from '../sale/change-sale-sheet';
import { bushelsAtPrice } from '../words';

/** Sales of stored grain, newest first, each to be changed or undone as one. */
export function SoldLots(): ReactElement {
  const names = useNames();
  const [changing, setChanging] = useState<Lot>();
  return (
    <>
      <PagedPanel
        title="Sold from storage"
        testID="sold-lots"
        read={(farm, limit) =>
          scan(farm, 'lots', { index: 'byDate', reverse: true, limit }, ({ status }) => status === 'sold')
        }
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
