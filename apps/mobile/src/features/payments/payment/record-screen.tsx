import { useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { newId, useCommand, useFarmQuery, useToday, useTrack } from '@/features/session';
import { Form, goBack, toast } from '@/ui';

import { BLANK_DEDUCTION, linesToSave } from '../deduction-lines';
import { type FieldPaths, throughPaths } from '../field-paths';
import { MissingScreen } from '../missing-screen';
import { PaymentForm, type PaymentValues } from './payment-form';

function NewPayment({ saleId }: { saleId: string }): ReactElement {
  const [id] = useState(newId);
  const [initialValues] = useState<PaymentValues>({
    saleId,
    amount: '',
    date: useToday(),
    method: 'Check',
    reference: '',
    deductionLines: [BLANK_DEDUCTION],
  });
  const run = useCommand();
  const track = useTrack();
  const form = useFormik({
    initialValues,
    async onSubmit(values, helpers) {
      const paths: FieldPaths = new Map();
      const where = { paths, inCommand: 'deductionLines', inForm: 'deductionLines' };
      const input = { id, ...values, deductionLines: linesToSave(values.deductionLines, where) };
      if (!(await run({ name: 'payment.record', input }, throughPaths(helpers, paths))).ok) return;
      track('payment_recorded');
      toast.success('Payment recorded');
      goBack();
    },
  });
  return (
    <Form form={form}>
      <PaymentForm />
    </Form>
  );
}

/** Starts on the sale that was asked for, or on the only one that is owed. */
export function RecordPaymentScreen(): ReactElement {
  const { saleId } = useLocalSearchParams<{ saleId?: string }>();
  const owed = useFarmQuery(
    (farm) => farm.range('sales', { index: 'byStatus', key: ['owed'], limit: 2 }),
    [],
  );
  if (!owed) return <MissingScreen title="Check" loading />;
  return <NewPayment saleId={saleId ?? (owed.length === 1 ? owed[0]?.id : '') ?? ''} />;
}
