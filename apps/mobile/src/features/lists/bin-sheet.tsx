import type { ReactElement } from 'react';

import { Form, FormSheet, NumberField, SubmitButton, TextField } from '@/ui';

import { useSaveForm } from './use-save-form';

/** Adds a bin without leaving the form that needs it. It takes its crop from the first grain in. */
export function BinSheet({ name, onClose }: { name: string; onClose: (id?: string) => void }): ReactElement {
  const form = useSaveForm({
    command: 'bin.save',
    id: undefined,
    initialValues: { name, capacityBu: '' },
    onSaved: onClose,
  });
  return (
    <Form form={form}>
      <FormSheet title="Add a bin" onClose={() => onClose()} footer={<SubmitButton label="Save bin" />}>
        <TextField name="name" label="Name" />
        <NumberField name="capacityBu" label="Capacity" unit="bu" autoFocus />
      </FormSheet>
    </Form>
  );
}
