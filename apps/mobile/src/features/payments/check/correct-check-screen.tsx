import type { Check } from '@grain/ledger';
import { useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { useFarmQuery } from '@/features/session';
import { Form, goBack, toast } from '@/ui';

import { type FieldPaths, throughPaths } from '../field-paths';
import { MissingScreen } from '../missing-screen';
import { CheckForm } from './check-form';
import { changesToSave, valuesOfCheck } from './check-values';
import { useSaveCheck } from './use-save-check';

function Correction({ check }: { check: Check }): ReactElement {
  const [seen] = useState(check);
  const [initialValues] = useState(valuesOfCheck(check));
  const save = useSaveCheck();
  const form = useFormik({
    initialValues,
    async onSubmit(values, helpers) {
      const paths: FieldPaths = new Map();
      const input = {
        id: check.id,
        reason: values.reason,
        changes: changesToSave(values, initialValues, paths),
      };
      if (!(await save({ name: 'check.correct', input, seen }, values.photo, throughPaths(helpers, paths))))
        return;
      toast.success('Check corrected');
      goBack();
    },
  });
  return (
    <Form form={form}>
      <CheckForm id={check.id} correcting={seen} />
    </Form>
  );
}

export function CorrectCheckScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const check = useFarmQuery(async (farm) => (await farm.get('checks', id)) ?? null, [id]);
  return check ? <Correction check={check} /> : <MissingScreen title="Check" loading={check === undefined} />;
}
