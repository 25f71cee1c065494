import { itemsOf } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { Select } from '@/ui';

interface BuyerFilterProps {
  value: string;
  onChange: (buyerId: string) => void;
}

export function BuyerFilter(props: BuyerFilterProps): ReactElement {
  const buyers = useFarmQuery((farm) => itemsOf(farm, 'buyers'), []) ?? [];
  const options = buyers.map(({ id, name }) => ({ value: id, label: name }));
  return <Select label="Buyer" hideLabel none="All buyers" options={options} {...props} />;
}
