import { type Audit, formatDay, parseNumber } from '@grain/ledger';
import type { SettlementPaper } from '@grain/reader';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { ticketTitle } from '@/features/tickets';
import {
  Button,
  Columns,
  Form,
  FormSheet,
  NumberField,
  SelectField,
  setFormStatus,
  SubmitButton,
  TextField,
} from '@/ui';

import { withRow, withRowAsCharge } from './corrections';
import { PageStrip } from './page-strip';
import type { PagePicture } from './use-statement';

const FIGURES = ['quantity', 'price', 'value', 'net'] as const;

interface RowSheetProps {
  statement: SettlementPaper;
  at: number;
  audit: Audit;
  pictures: PagePicture[];
  onChange: (statement: SettlementPaper) => void;
  onClose: () => void;
}

/** One row as it was read: to correct a cell, match it by hand, or call it a deduction. */
export function RowSheet({ statement, at, audit, pictures, onChange, onClose }: RowSheetProps): ReactElement {
  const row = statement.rows[at]!;
  const choices = [
    ...audit.rows.filter(({ finding, rows }) => finding === 'missing' || rows.includes(at)),
    ...audit.alsoUnpaid,
  ]
    .flatMap(({ ticket }) => ticket ?? [])
    .map((ticket) => ({
      value: ticket.id,
      label: ticketTitle(ticket),
      detail: ticket.date ? formatDay(ticket.date) : undefined,
    }));
  function change(changed: SettlementPaper): void {
    onClose();
    onChange(changed);
  }
  const form = useFormik({
    initialValues: {
      ticketNo: row.ticketNo ?? '',
      ticketId: row.ticketId ?? '',
      quantity: String(row.quantity ?? ''),
      price: String(row.price ?? ''),
      value: String(row.value ?? ''),
      net: String(row.net ?? ''),
    },
    onSubmit(values, helpers) {
      helpers.setSubmitting(false);
      const figures = FIGURES.map((name) => [name, parseNumber(values[name])] as const);
      const wrong = figures
        .filter(([, figure]) => Number.isNaN(figure))
        .map(([name]) => [name, 'Enter a number']);
      if (wrong.length > 0) return setFormStatus(helpers, { fields: Object.fromEntries(wrong) });
      const numbers = { ticketNo: values.ticketNo.trim() || null, ticketId: values.ticketId || undefined };
      change(withRow(statement, at, { ...numbers, ...Object.fromEntries(figures) }));
    },
  });
  return (
    <Form form={form} guard={false}>
      <FormSheet
        title="As the sheet has it"
        onClose={onClose}
        footer={<SubmitButton label="Use these figures" />}
      >
        <PageStrip place={row.place} pictures={pictures} label="This row" />
        <TextField name="ticketNo" label="Ticket number" />
        <Columns min={140} gap="md">
          <NumberField name="quantity" label="Paid on" unit={statement.unit} />
          <NumberField name="price" label="Price" prefix="$" />
          <NumberField name="value" label="Amount" prefix="$" />
          <NumberField name="net" label="Net amount" prefix="$" />
        </Columns>
        <SelectField name="ticketId" label="It pays" none="The ticket with that number" options={choices} />
        <Button label="This line is a deduction" onPress={() => change(withRowAsCharge(statement, at))} />
      </FormSheet>
    </Form>
  );
}
