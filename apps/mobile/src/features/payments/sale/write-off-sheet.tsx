import { exact, formatDollars, type OwedLine } from '@grain/ledger';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { newId, useCommand } from '@/features/session';
import { ticketTitle } from '@/features/tickets';
import { Form, FormSheet, SelectField, SubmitButton, Text, TextField, toast } from '@/ui';

interface WriteOffSheetProps {
  saleId: string;
  lines: OwedLine[];
  onClose: () => void;
}

export function WriteOffSheet({ saleId, lines, onClose }: WriteOffSheetProps): ReactElement {
  const [id] = useState(newId);
  const run = useCommand();
  const dollarsOn = (ticketId: string): number =>
    exact.sumOf(lines, ({ ticket, dollars }) => (!ticketId || ticket?.id === ticketId ? dollars : 0));
  const form = useFormik({
    initialValues: { ticketId: '', reason: '' },
    async onSubmit(values, helpers) {
      const input = { id, saleId, ...values, dollars: dollarsOn(values.ticketId) };
      if (!(await run({ name: 'sale.writeOff', input }, helpers)).ok) return;
      toast.success('Written off');
      onClose();
    },
  });
  const options = [...new Set(lines.flatMap(({ ticket }) => ticket ?? []))].map((ticket) => ({
    value: ticket.id,
    label: ticketTitle(ticket),
  }));
  const label = `Write off ${formatDollars(dollarsOn(form.values.ticketId))}`;
  return (
    <Form form={form}>
      <FormSheet
        title="Write it off?"
        onClose={onClose}
        footer={<SubmitButton label={label} kind="danger" />}
      >
        <Text>
          It will no longer count as owed or overpaid. It is listed with the checks, and voiding it there
          takes it back.
        </Text>
        {options.length > 1 && (
          <SelectField name="ticketId" label="What" none="The whole balance" options={options} />
        )}
        <TextField name="reason" label="Reason" />
      </FormSheet>
    </Form>
  );
}
