import { countOf, formatDay, formatDollars, type Payment } from '@grain/ledger';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';

import type { Names } from '@/features/lists';
import { PendingMark } from '@/features/sync';
import { Chip, type Column, Figure, Inline, Row, Text } from '@/ui';

import { figureColumn } from '../figure-column';
import type { Titled } from '../sale-names';
import { checkName } from '../words';
import type { PaymentTotals } from './queries';

export function openPayment({ id }: Payment): void {
  router.push(`/payments/${encodeURIComponent(id)}`);
}

export function PaymentMarks({ payment, compact }: { payment: Payment; compact?: boolean }): ReactElement {
  return (
    <>
      {payment.status === 'void' && <Chip label="Void" tone="danger" icon={Ban} />}
      {payment.flagged && <Chip label="Flagged" tone="warning" />}
      <PendingMark table="payments" id={payment.id} compact={compact} />
    </>
  );
}

/** `about` names the buyer or the sale, where the list around it does not. */
export function PaymentRow({ payment, about }: { payment: Payment; about?: string }): ReactElement {
  const { amount, deductions, date, status } = payment;
  return (
    <Row
      title={checkName(payment)}
      value={<Figure size="row" value={formatDollars(amount)} color={status === 'void' ? 'muted' : 'ink'} />}
      onPress={() => openPayment(payment)}
      testID="payment-row"
    >
      <Inline>
        <Text variant="secondary">
          {about ? `${about}\n` : ''}
          {formatDay(date)}
          {deductions === 0 ? '' : ` · ${formatDollars(deductions)} deducted`}
        </Text>
        <PaymentMarks payment={payment} />
      </Inline>
    </Row>
  );
}

export function paymentColumns(names: Names, totals: PaymentTotals | undefined): Column<Titled<Payment>>[] {
  return [
    {
      title: 'Payment',
      flex: 2,
      cell: (payment) => (
        <Inline>
          <Text variant="caption">{checkName(payment)}</Text>
          <PaymentMarks payment={payment} compact />
        </Inline>
      ),
      sortBy: checkName,
      total: totals && countOf(totals.count, 'payment'),
    },
    { title: 'Date', flex: 1.2, cell: ({ date }) => formatDay(date), sortBy: ({ date }) => date },
    {
      title: 'Buyer',
      flex: 2.2,
      cell: ({ buyerId }) => names.buyer(buyerId),
      sortBy: ({ buyerId }) => names.buyer(buyerId),
    },
    { title: 'Sale', flex: 1.6, cell: ({ title }) => title, sortBy: ({ title }) => title },
    figureColumn('Deductions', 'dollars', 'deductions', totals),
    figureColumn('Amount', 'dollars', 'amount', totals),
  ];
}
