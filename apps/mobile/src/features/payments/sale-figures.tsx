import { formatDollars, type Sale } from '@grain/ledger';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Chip, Figure, type Glyph, Inline, Stack, Text, type Tone, useTextScale } from '@/ui';

import { dollarsOrUnpriced, SALE_STATUS_WORDS } from './words';

const LOOKS: Record<Sale['status'], { tone: Tone; icon?: Glyph }> = {
  owed: { tone: 'warning', icon: Clock },
  paid: { tone: 'good' },
  overpaid: { tone: 'danger' },
  unpriced: { tone: 'neutral', icon: CircleDollarSign },
};

const FIRST_THIRD = { minWidth: '32%' } as const;
const SECOND_THIRD = { flexGrow: 1 };

export function SaleStatus({ sale }: { sale: Sale }): ReactElement {
  return <Chip label={SALE_STATUS_WORDS[sale.status]} {...LOOKS[sale.status]} />;
}

export function SaleFigures({ sale }: { sale: Sale }): ReactElement {
  const { amountDue, paid, deductions, balance } = sale;
  const isStacked = useTextScale() > 1.2;
  return (
    <Stack gap="xs">
      <Inline spread align="flex-start">
        <Stack style={FIRST_THIRD}>
          <Figure size="row" label="Due" value={dollarsOrUnpriced(amountDue)} />
        </Stack>
        {balance !== null && (
          <Stack style={SECOND_THIRD}>
            <Figure size="row" label="Paid" value={formatDollars(paid)} />
          </Stack>
        )}
        <Figure
          size="row"
          align={isStacked ? 'left' : 'right'}
          label={balance === null ? 'Advanced' : 'Balance'}
          value={formatDollars(balance ?? paid)}
        />
      </Inline>
      {deductions !== 0 && <Text variant="secondary">With {formatDollars(deductions)} of deductions</Text>}
    </Stack>
  );
}
