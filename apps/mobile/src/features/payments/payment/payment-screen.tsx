import { exact, type FarmReader, formatDay, formatDollars, type Payment } from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { History } from '@/features/history';
import { useNames } from '@/features/lists';
import { PhotoViewer, useStoredPhoto } from '@/features/photos';
import { useCommand, useFarmQuery } from '@/features/session';
import { Button, Fact, Figure, Inline, Notice, Panel, Row, Screen, space } from '@/ui';

import { PaymentMarks, PaymentRow } from '../list/payment-listing';
import { MissingScreen } from '../missing-screen';
import { saleHref, titled, type Titled } from '../sale-names';
import { checkName, DEDUCTION_WORDS } from '../words';
import { PaidTickets } from './paid-tickets';
import { VoidPaymentSheet } from './void-sheet';

const SHEET_HEIGHT = 420;

interface CheckLine {
  payment: Titled<Payment>;
  /** The check's other payments that still stand. */
  others: Titled<Payment>[];
}

async function checkLine(farm: FarmReader, id: string): Promise<CheckLine | null> {
  const stored = await farm.get('payments', id);
  if (!stored) return null;
  const { settlementId } = stored;
  const check = await titled(
    farm,
    settlementId ? await farm.range('payments', { index: 'bySettlement', key: [settlementId] }) : [stored],
  );
  const payment = check.find((line) => line.id === id);
  return payment
    ? { payment, others: check.filter((line) => line !== payment && line.status === 'recorded') }
    : null;
}

function PaymentDetail({ payment, others }: CheckLine): ReactElement {
  const { id, saleId, settlementId, photoKey, flags, reason } = payment;
  const [voiding, setVoiding] = useState(false);
  const names = useNames();
  const run = useCommand();
  const sheet = useStoredPhoto(photoKey && settlementId ? { kind: 'settlement', id: settlementId } : null);
  const stands = payment.status === 'recorded';
  const correct = (): void => router.push(`/payments/${encodeURIComponent(id)}/correct`);
  const checkTotal = exact.sumOf(stands ? [payment, ...others] : others, ({ amount }) => amount);

  return (
    <Screen
      title={checkName(payment)}
      subtitle={names.buyer(payment.buyerId)}
      width="form"
      mainAction={stands ? { label: 'Correct', icon: Pencil, onPress: correct } : undefined}
    >
      {flags.length > 0 && (
        <Notice tone="warning" title="Needs a look" message={flags.map(({ message }) => message).join('\n')}>
          {saleId ? (
            <Button
              label="It is right"
              size="small"
              onPress={() => run({ name: 'payment.dismissFlags', input: { id } })}
            />
          ) : (
            <Button label="Choose its sale" size="small" onPress={correct} />
          )}
        </Notice>
      )}
      {reason && (
        <Notice title={stands ? 'Corrected' : 'Void'} tone={stands ? 'neutral' : 'danger'} message={reason} />
      )}
      <Panel rows>
        <Inline spread align="flex-start" style={{ padding: space.lg }}>
          <Figure label="Received" value={formatDollars(payment.amount)} color={stands ? 'ink' : 'muted'} />
          <PaymentMarks payment={payment} />
        </Inline>
        <Fact label="Date">{formatDay(payment.date)}</Fact>
        {payment.deductionLines.map(({ kind, amount }, at) => (
          <Fact
            key={at}
            label={amount < 0 ? `Premium: ${DEDUCTION_WORDS[kind]}` : `Deducted: ${DEDUCTION_WORDS[kind]}`}
          >
            {formatDollars(Math.abs(amount))}
          </Fact>
        ))}
        {saleId && <Row title={payment.title} onPress={() => router.navigate(saleHref(saleId))} />}
      </Panel>
      {saleId && <PaidTickets payment={payment} />}
      {others.length > 0 && (
        <Panel title={`Also on this check of ${formatDollars(checkTotal)}`} rows>
          {others.map((other) => (
            <PaymentRow key={other.id} payment={other} about={other.title} />
          ))}
        </Panel>
      )}
      {photoKey && <PhotoViewer photo={sheet} label="Settlement sheet" height={SHEET_HEIGHT} />}
      {stands && <Button label="Void" kind="danger" icon={Ban} onPress={() => setVoiding(true)} />}
      <History table="payments" id={id} />
      {voiding && <VoidPaymentSheet payment={payment} others={others} onClose={() => setVoiding(false)} />}
    </Screen>
  );
}

export function PaymentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const line = useFarmQuery((farm) => checkLine(farm, id), [id]);
  return line ? <PaymentDetail {...line} /> : <MissingScreen title="Payment" loading={line === undefined} />;
}
