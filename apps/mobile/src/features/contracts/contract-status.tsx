import { type Contract, formatBushels, isOverdue, overageBu, pricingOf } from '@grain/ledger';
import Archive from 'lucide-react-native/icons/archive';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Lock from 'lucide-react-native/icons/lock';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';

import { useMay } from '@/features/session';
import { PendingMark } from '@/features/sync';
import { Chip, Inline } from '@/ui';

const STATUS_CHIPS = {
  open: <Chip label="Open" icon={Truck} />,
  filled: <Chip label="Filled" tone="good" />,
  closed: <Chip label="Closed" icon={Lock} />,
};

export function ContractStatus({ contract, today }: { contract: Contract; today: string }): ReactElement {
  // Without finance every price is withheld, which says nothing of whether there is one.
  const { pricedBu, unpricedBu } = pricingOf(contract);
  const isUnpriced = useMay('finance') && unpricedBu > 0;
  const overBu = overageBu(contract);
  return (
    <Inline gap="xs">
      {STATUS_CHIPS[contract.status]}
      {isOverdue(contract, today) && <Chip label="Overdue" tone="danger" icon={ClockAlert} />}
      {overBu > 0 && <Chip label={`${formatBushels(overBu)} bu over`} tone="warning" />}
      {isUnpriced && (
        <Chip
          label={pricedBu > 0 ? `${formatBushels(unpricedBu)} bu unpriced` : 'Unpriced'}
          tone="warning"
          icon={Tag}
        />
      )}
      {contract.archived && <Chip label="Archived" icon={Archive} />}
      <PendingMark table="contracts" id={contract.id} />
    </Inline>
  );
}
