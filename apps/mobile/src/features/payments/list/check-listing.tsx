import {
  type Check,
  checkName,
  countOf,
  formatDay,
  formatDollars,
  type Payment,
  ticketIdsOf,
} from '@grain/ledger';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';

import type { Names } from '@/features/lists';
import { PendingMark } from '@/features/sync';
import { Chip, type Column, Figure, Inline, Row, Text } from '@/ui';

import { figureColumn } from '../figure-column';
import { openCheck } from '../sale-names';
import type { CheckTotals } from './queries';

/** A whole check, or its share on one sale. */
type Paid = Check | Payment;

const checkIdOf = (paid: Paid): string => ('checkId' in paid ? paid.checkId : paid.id);

export function CheckMarks({ check, compact }: { check: Paid; compact?: boolean }): ReactElement {
  return (
    <>
      {check.status === 'void' && <Chip label="Void" tone="danger" icon={Ban} />}
      {'flagged' in check && check.flagged && <Chip label="Flagged" tone="warning" />}
      <PendingMark table="checks" id={checkIdOf(check)} compact={compact} />
    </>
  );
}

/** `about` names the buyer, where the list around it does not. */
export function CheckRow({ check, about }: { check: Paid; about?: string }): ReactElement {
  const { amount, deductions, date, status } = check;
  return (
    <Row
      title={checkName(check)}
      value={<Figure size="row" value={formatDollars(amount)} color={status === 'void' ? 'muted' : 'ink'} />}
      onPress={() => openCheck(checkIdOf(check))}
      testID="payment-row"
    >
      <Inline>
        <Text variant="secondary">
          {about ? `${about}\n` : ''}
          {formatDay(date)}
          {deductions === 0 ? '' : ` · ${formatDollars(deductions)} deducted`}
        </Text>
        <CheckMarks check={check} />
      </Inline>
    </Row>
  );
}

export function checkColumns(names: Names, totals: CheckTotals | undefined): Column<Check>[] {
  const loadsOn = ({ lines }: Check): number => ticketIdsOf(lines).length;
  return [
    {
      title: 'Check',
      flex: 2,
      cell: (check) => (
        <Inline>
          <Text variant="caption">{checkName(check)}</Text>
          <CheckMarks check={check} compact />
        </Inline>
      ),
      sortBy: checkName,
      total: totals && countOf(totals.count, 'check'),
    },
    { title: 'Date', flex: 1.2, cell: ({ date }) => formatDay(date), sortBy: ({ date }) => date },
    {
      title: 'Buyer',
      flex: 2.2,
      cell: ({ buyerId }) => names.buyer(buyerId),
      sortBy: ({ buyerId }) => names.buyer(buyerId),
    },
    { title: 'Loads', numeric: true, cell: (check) => String(loadsOn(check)), sortBy: loadsOn },
    figureColumn('Deductions', 'dollars', 'deductions', totals),
    figureColumn('Amount', 'dollars', 'amount', totals),
  ];
}
