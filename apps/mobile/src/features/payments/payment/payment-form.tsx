import { exact, formatDollars, formatTwoDecimals } from '@grain/ledger';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { Button, Figure, Inline, NumberField, Panel, Screen, SubmitButton, Text } from '@/ui';

import { CheckFields, DeductionFields } from '../check-fields';
import { CheckWays } from '../check-ways';
import { figureTyped, type TypedDeduction } from '../deduction-lines';
import { SaleFigures } from '../sale-figures';
import { SaleField } from './sale-field';

export interface PaymentValues {
  saleId: string;
  amount: string;
  date: string;
  method: string;
  reference: string;
  deductionLines: TypedDeduction[];
}

/** A check for one sale. It stands inside a `<Form>`. */
export function PaymentForm(): ReactElement {
  const form = useFormikContext<PaymentValues>();
  const { saleId, amount, deductionLines } = form.values;
  const found = useFarmQuery(async (farm) => ({ saleId, sale: await farm.get('sales', saleId) }), [saleId]);
  const sale = found?.sale;

  const deductions = exact.sumOf(deductionLines, (line) => figureTyped(line.amount));
  const balance = sale?.balance ?? null;
  const toSettle = balance === null ? null : exact.subtract(balance, deductions);

  return (
    <Screen
      title="Enter a check"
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
      <CheckWays way="record" />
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
    </Screen>
  );
}
