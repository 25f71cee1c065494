import { formatDollars, type Sale } from '@grain/ledger';
import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { Chip, type Glyph, Inline, Stack, Text, type Tone } from '@/ui';

import { dollarsOrUnpriced, SALE_STATUS_WORDS } from './words';

const LOOKS: Record<Sale['status'], { tone: Tone; icon?: Glyph }> = {
  owed: { tone: 'warning', icon: Clock },
  paid: { tone: 'good' },
  overpaid: { tone: 'danger' },
  unpriced: { tone: 'warning', icon: Tag },
};

export function SaleStatus({ sale }: { sale: Sale }): ReactElement {
  return <Chip label={SALE_STATUS_WORDS[sale.status]} {...LOOKS[sale.status]} />;
}

function Amount({ label, value, isLast }: { label: string; value: string; isLast?: boolean }): ReactElement {
  return (
    <Inline spread>
      <Text variant={isLast ? 'strong' : 'secondary'}>{label}</Text>
      <Text variant={isLast ? 'strong' : 'secondary'} color="ink" tabular>
        {value}
      </Text>
    </Inline>
  );
}

/** From what is due down to the balance, as a column that can be followed. */
export function SaleFigures({ sale }: { sale: Sale }): ReactElement {
  const { amountDue, paid, deductions, overcharged, balance } = sale;
  return (
    <Stack gap="none">
      <Amount label="Due" value={dollarsOrUnpriced(amountDue)} />
      <Amount label={balance === null ? 'Advanced' : 'Paid'} value={formatDollars(paid)} />
      {deductions !== 0 && <Amount label="Deductions" value={formatDollars(deductions)} />}
      {overcharged !== 0 && <Amount label="Of that, charged too much" value={formatDollars(overcharged)} />}
      {balance !== null && <Amount label="Balance" value={formatDollars(balance)} isLast />}
    </Stack>
  );
}
