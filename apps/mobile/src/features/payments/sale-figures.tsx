import { formatDollars, type Sale } from '@grain/ledger';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Chip, Figure, type Glyph, Inline, type Tone } from '@/ui';

import { dollarsOrUnpriced, SALE_STATUS_WORDS } from './words';

const LOOKS: Record<Sale['status'], { tone: Tone; icon?: Glyph }> = {
  owed: { tone: 'warning', icon: Clock },
  paid: { tone: 'good' },
  overpaid: { tone: 'danger' },
  unpriced: { tone: 'neutral', icon: CircleDollarSign },
};

export function SaleStatus({ sale }: { sale: Sale }): ReactElement {
  return <Chip label={SALE_STATUS_WORDS[sale.status]} {...LOOKS[sale.status]} />;
}

/** Due, paid and balance on one line. Deductions stand between them when there are any, so that the sum can be followed. */
export function SaleFigures({ sale }: { sale: Sale }): ReactElement {
  const { amountDue, paid, deductions, balance } = sale;
  return (
    <Inline spread gap="md" align="flex-start">
      <Figure size="row" label="Due" value={dollarsOrUnpriced(amountDue)} />
      <Figure size="row" label={balance === null ? 'Advanced' : 'Paid'} value={formatDollars(paid)} />
      {deductions !== 0 && <Figure size="row" label="Deductions" value={formatDollars(deductions)} />}
      {balance !== null && <Figure size="row" label="Balance" value={formatDollars(balance)} />}
    </Inline>
  );
}
