import { creditOf, exact, formatDollars, formatTwoDecimals, type Payment } from '@grain/ledger';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { ticketTitle } from '@/features/tickets';
import { Button, Figure, Inline, NumberField, Panel, Screen, SubmitButton, Text, TextField } from '@/ui';

import { CheckFields, DeductionFields } from '../check-fields';
import { figureTyped } from '../deduction-lines';
import { SaleFigures } from '../sale-figures';
import type { PaymentValues } from './payment-values';
import { SaleField } from './sale-field';

function PaidTicketFields({ tickets }: Pick<Payment, 'tickets'>): ReactElement {
  const rows = useFarmQuery(
    (farm) => Promise.all(tickets.map(({ ticketId }) => farm.get('tickets', ticketId))),
    [],
  );
  return (
    <Panel title="Bushels paid">
      {rows?.map((ticket, at) => (
        <NumberField
          key={at}
          name={`tickets.${at}.bushels`}
          label={ticket ? ticketTitle(ticket) : 'Ticket'}
          unit="bu"
        />
      ))}
      <Text variant="secondary">Clear a ticket’s bushels if this check did not pay it.</Text>
    </Panel>
  );
}

/** The screen of a new payment, or of one being corrected. It stands inside a `<Form>`. */
export function PaymentForm({ correcting }: { correcting?: Payment }): ReactElement {
  const form = useFormikContext<PaymentValues>();
  const { saleId, amount, deductionLines } = form.values;
  const found = useFarmQuery(async (farm) => ({ saleId, sale: await farm.get('sales', saleId) }), [saleId]);
  const sale = found?.sale;

  const staysOnSale = correcting?.saleId === saleId;
  const deductions = exact.sumOf(deductionLines, (line) => figureTyped(line.amount));
  const balance = sale?.balance ?? null;
  const toSettle =
    balance === null ? null : exact.add(balance, staysOnSale ? creditOf(correcting) : 0, -deductions);

  return (
    <Screen
      title={correcting ? 'Correct payment' : 'Record payment'}
      width="form"
      footer={
        <>
          {toSettle !== null && !form.status?.saved && (
            <Inline spread>
              <Text color="muted">Balance after this</Text>
              <Figure
                size="medium"
                value={formatDollars(exact.subtract(toSettle, figureTyped(amount)))}
                testID="balance-after"
              />
            </Inline>
          )}
          <SubmitButton label="Save payment" size="main" />
        </>
      }
    >
      <Panel>
        <SaleField initialId={form.initialValues.saleId} />
        {sale && <SaleFigures sale={sale} />}
        {Boolean(found?.saleId) && balance === null && (
          <Text variant="secondary">Nothing is due on this sale yet, so the payment is an advance.</Text>
        )}
      </Panel>
      <Panel>
        <NumberField name="amount" label="Amount" prefix="$" hint="The cash received, after deductions." />
        {toSettle !== null && toSettle > 0 && toSettle !== figureTyped(amount) && (
          <Button
            label={`Use the balance: ${formatDollars(toSettle)}`}
            size="small"
            onPress={() => form.setFieldValue('amount', formatTwoDecimals(toSettle))}
          />
        )}
        <DeductionFields name="deductionLines" />
      </Panel>
      <Panel>
        <CheckFields />
      </Panel>
      {staysOnSale && correcting.tickets.length > 0 && <PaidTicketFields tickets={correcting.tickets} />}
      {correcting && (
        <Panel>
          <TextField
            name="reason"
            label="Reason"
            hint="Why it is being corrected. It is kept in the history."
          />
        </Panel>
      )}
    </Screen>
  );
}
