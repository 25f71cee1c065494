import { FIELD_WORDS, type FieldKind } from '@grain/ledger';
import type { RefusedWrite } from '@grain/sync';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { runCommand, useFarm } from '@/features/session';
import { DateField, Form, FormSheet, Notice, NumberField, SubmitButton, TextField } from '@/ui';

import { fieldsOf, withFields } from './refused-content';

const CONTROLS = { text: TextField, number: NumberField, day: DateField };
const TYPED_AS: Partial<Record<FieldKind, keyof typeof CONTROLS>> = {
  text: 'text',
  code: 'text',
  day: 'day',
  year: 'number',
  number: 'number',
  pounds: 'number',
  bushels: 'number',
  lbsPerBu: 'number',
  percent: 'number',
  price: 'number',
  dollars: 'number',
};
const MAY_BE_NEGATIVE = ['basis', 'bushels', 'deductions'];

/** The parts of a refused write that can be typed again. */
export function typedFields({
  command,
}: RefusedWrite): { name: string; label: string; kind: keyof typeof CONTROLS; text: string }[] {
  const given = fieldsOf(command.input);
  return Object.entries(FIELD_WORDS).flatMap(([name, words]) => {
    const [label, kind] = [words.label, TYPED_AS[words.kind]];
    const value = given[name];
    return kind && (typeof value === 'string' || typeof value === 'number') && value !== ''
      ? [{ name, label, kind, text: String(value) }]
      : [];
  });
}

export function FixSheet({
  write,
  title,
  onClose,
}: {
  write: RefusedWrite;
  title: string;
  onClose: () => void;
}): ReactElement {
  const { records } = useFarm();
  const fields = typedFields(write);
  const form = useFormik({
    initialValues: Object.fromEntries(fields.map(({ name, text }) => [name, text])),
    async onSubmit(values, helpers) {
      const outcome = await runCommand(
        (command) => records.retry(write.id, command),
        withFields(write.command, values),
        helpers,
      );
      if (outcome.ok) onClose();
    },
  });
  return (
    <Form form={form}>
      <FormSheet title={title} onClose={onClose} footer={<SubmitButton label="Save and send again" />}>
        {form.submitCount === 0 && <Notice tone="warning" message={write.message} />}
        {fields.map(({ name, label, kind }) => {
          const Control = CONTROLS[kind];
          return <Control key={name} name={name} label={label} signed={MAY_BE_NEGATIVE.includes(name)} />;
        })}
      </FormSheet>
    </Form>
  );
}
