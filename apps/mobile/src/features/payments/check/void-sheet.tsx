import { type Check, formatDollars } from '@grain/ledger';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { useCommand } from '@/features/session';
import { Form, FormSheet, SubmitButton, Text, TextField } from '@/ui';

export function VoidCheckSheet({ check, onClose }: { check: Check; onClose: () => void }): ReactElement {
  const run = useCommand();
  const form = useFormik({
    initialValues: { reason: '' },
    async onSubmit({ reason }, helpers) {
      if ((await run({ name: 'check.void', input: { id: check.id, reason } }, helpers)).ok) onClose();
    },
  });
  return (
    <Form form={form}>
      <FormSheet
        title="Void this check?"
        onClose={onClose}
        footer={<SubmitButton label="Void check" kind="danger" />}
      >
        <Text>
          The {formatDollars(check.amount)} stays on record, marked Void. All that it paid is owed again.
        </Text>
        <TextField name="reason" label="Reason" autoFocus />
      </FormSheet>
    </Form>
  );
}
