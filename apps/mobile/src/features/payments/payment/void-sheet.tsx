import { countOf, formatDollars, type Payment } from '@grain/ledger';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { useCommand } from '@/features/session';
import { CheckboxField, Form, FormSheet, SubmitButton, Text, TextField } from '@/ui';

interface VoidSheetProps {
  payment: Payment;
  /** What the same check paid on other sales. */
  others: Payment[];
  onClose: () => void;
}

export function VoidPaymentSheet({ payment, others, onClose }: VoidSheetProps): ReactElement {
  const run = useCommand();
  const form = useFormik({
    initialValues: { reason: '', wholeCheck: false },
    async onSubmit({ reason, wholeCheck }, helpers) {
      for (const { id } of wholeCheck ? [payment, ...others] : [payment]) {
        if (!(await run({ name: 'payment.void', input: { id, reason } }, helpers)).ok) return;
      }
      onClose();
    },
  });
  return (
    <Form form={form}>
      <FormSheet
        title="Void this payment?"
        onClose={onClose}
        footer={<SubmitButton label="Void payment" kind="danger" />}
      >
        <Text>The {formatDollars(payment.amount)} stays on record, marked Void, and is owed again.</Text>
        <TextField name="reason" label="Reason" autoFocus />
        {others.length > 0 && (
          <CheckboxField
            name="wholeCheck"
            label="Void the whole check"
            hint={`It also paid ${countOf(others.length, 'other sale')}.`}
          />
        )}
      </FormSheet>
    </Form>
  );
}
