import { formatDollars, type Lot, type Sale, valueOf } from '@grain/ledger';
import { useFormik } from 'formik';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { typed } from '@/features/lists';
import { useCommand } from '@/features/session';
import { Button, Columns, confirm, DateField, Form, FormSheet, NumberField, SubmitButton, toast } from '@/ui';

import { figureTyped } from '../deduction-lines';
import { bushelsAtPrice } from '../words';

interface ChangeSaleSheetProps {
  /** A spot load's sale, or a lot of stored grain. */
  sold: Sale | Lot;
  onClose: () => void;
  onUndone?: () => void;
}

/** Changes the whole of a sale at once, however many loads it took. */
export function ChangeSaleSheet({ sold, onClose, onUndone = onClose }: ChangeSaleSheetProps): ReactElement {
  const { id, bushels, date, contractId } = sold;
  const isLot = 'unitPrice' in sold;
  const run = useCommand();
  const [initialValues] = useState({
    unitPrice: typed(isLot ? sold.unitPrice : sold.pricePerBu),
    date,
    payOn: sold.payOn ?? '',
  });
  const form = useFormik({
    initialValues,
    validate: ({ unitPrice }) => (contractId || unitPrice.trim() ? {} : { unitPrice: 'Enter the price' }),
    async onSubmit(values, helpers) {
      const was: Record<string, string> = initialValues;
      const changes = Object.fromEntries(
        Object.entries(values).filter(([name, value]) => value !== was[name]),
      );
      if ((await run({ name: isLot ? 'lot.correct' : 'sale.correct', input: { id, changes } }, helpers)).ok)
        onClose();
    },
  });
  async function undo(): Promise<void> {
    const message = `Its ${bushelsAtPrice(bushels, null)} will be unsold at the elevator again.`;
    if (!(await confirm({ title: 'Undo this sale?', message, yes: 'Undo the sale', danger: true }))) return;
    if (!(await run({ name: 'lot.undo', input: { id } })).ok) return;
    toast.success('The sale is undone');
    onUndone();
  }
  const price = figureTyped(form.values.unitPrice) || null;
  const due = valueOf(bushels, price);

  return (
    <Form form={form}>
      <FormSheet
        title={isLot ? 'Sale of stored grain' : 'Spot price'}
        onClose={onClose}
        footer={<SubmitButton label={isLot ? 'Save' : 'Save price'} />}
      >
        {!contractId && (
          <NumberField
            name="unitPrice"
            label="Price"
            prefix="$"
            unit="a bushel"
            hint={`${bushelsAtPrice(bushels, price)}${due === null ? '' : ` is ${formatDollars(due)}`}`}
            autoFocus
          />
        )}
        <Columns min={190}>
          <DateField name="date" label="Sold on" />
          {!contractId && (
            <DateField name="payOn" label="Pay on" looks="ahead" hint="If you asked to be paid later." />
          )}
        </Columns>
        {isLot && <Button label="Undo this sale" kind="danger" icon={Undo2} onPress={undo} />}
      </FormSheet>
    </Form>
  );
}
