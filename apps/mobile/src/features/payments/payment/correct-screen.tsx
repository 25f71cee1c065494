import type { Payment } from '@grain/ledger';
import { useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { useCommand, useFarmQuery } from '@/features/session';
import { Form, goBack, toast } from '@/ui';

import { type FieldPaths, throughPaths } from '../field-paths';
import { MissingScreen } from '../missing-screen';
import { PaymentForm } from './payment-form';
import { changesToSave, valuesOfPayment } from './payment-values';

function Correction({ payment }: { payment: Payment }): ReactElement {
  const [asOpened] = useState(payment);
  const [initialValues] = useState(valuesOfPayment(payment));
  const run = useCommand();
  const form = useFormik({
    initialValues,
    async onSubmit(values, helpers) {
      const paths: FieldPaths = new Map();
      const input = {
        id: payment.id,
        reason: values.reason,
        changes: changesToSave(values, initialValues, paths),
      };
      if (!(await run({ name: 'payment.correct', input }, throughPaths(helpers, paths))).ok) return;
      toast.success('Payment corrected');
      goBack();
    },
  });
  return (
    <Form form={form}>
      <PaymentForm correcting={asOpened} />
    </Form>
  );
}

export function CorrectPaymentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const payment = useFarmQuery(async (farm) => (await farm.get('payments', id)) ?? null, [id]);
  return payment ? (
    <Correction payment={payment} />
  ) : (
    <MissingScreen title="Payment" loading={payment === undefined} />
  );
}
