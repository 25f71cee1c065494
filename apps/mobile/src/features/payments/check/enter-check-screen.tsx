import { salesThatAre } from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { newId, useFarm, useToday, useTrack } from '@/features/session';
import { Form, goBack, toast } from '@/ui';

import { type FieldPaths, throughPaths } from '../field-paths';
import { CheckForm } from './check-form';
import { blankCheck, fieldsToSave } from './check-values';
import { useSaveCheck } from './use-save-check';

export function EnterCheckScreen(): ReactElement {
  const asked = useLocalSearchParams<{ buyerId?: string }>();
  const [id] = useState(newId);
  const [initialValues] = useState(blankCheck(asked.buyerId ?? '', useToday()));
  const { records } = useFarm();
  const save = useSaveCheck();
  const track = useTrack();
  const form = useFormik({
    initialValues,
    async onSubmit(values, helpers) {
      const { buyerId, photo } = values;
      const paths: FieldPaths = new Map();
      const input = { id, ...fieldsToSave(values, paths) };
      if (!(await save({ name: 'check.record', input }, photo, throughPaths(helpers, paths)))) return;
      track('payment_recorded');
      toast.success('Check recorded');
      // What the check left out is the next thing that anyone wants to know.
      const isOwed = (await salesThatAre(records.farm, ['owed'], { buyerId })).length > 0;
      if (isOwed) router.replace({ pathname: '/payments/unpaid', params: { buyerId } });
      else goBack();
    },
  });
  return (
    <Form form={form}>
      <CheckForm id={id} />
    </Form>
  );
}
