import { allOwners, itemsOf } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { Select } from '@/ui';

interface FilterProps {
  value: string;
  onChange: (id: string) => void;
}

export function BuyerFilter(props: FilterProps): ReactElement {
  const buyers = useFarmQuery((farm) => itemsOf(farm, 'buyers'), []) ?? [];
  const options = buyers.map(({ id, name }) => ({ value: id, label: name }));
  return <Select label="Buyer" hideLabel none="All buyers" options={options} {...props} />;
}

/** Nothing, on a farm that has only its own grain. */
export function OwnerFilter(props: FilterProps): ReactElement | null {
  const owners = useFarmQuery(allOwners, []) ?? [];
  const options = owners.map(({ id, name }) => ({ value: id, label: name }));
  return owners.length > 1 ? (
    <Select label="Whose grain" hideLabel none="All of ours" options={options} {...props} />
  ) : null;
}
