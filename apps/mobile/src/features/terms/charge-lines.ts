import { CHARGE_KINDS, type Charges, formatDollars } from '@grain/ledger';

import type { FactLine } from '@/ui';

const LABELS: Record<keyof Charges, string> = {
  drying: 'Drying',
  discount: 'Grade discounts',
  checkoff: 'Checkoff',
  storage: 'Storage',
};

/** A line for each charge that is not nothing. */
export function chargeLines(charges: Charges): FactLine[] {
  return CHARGE_KINDS.map((kind) => [LABELS[kind], charges[kind] ? formatDollars(-charges[kind]) : null]);
}
