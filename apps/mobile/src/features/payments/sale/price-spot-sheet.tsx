import { formatDollars, type Ticket, valueOf } from '@grain/ledger';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { typed } from '@/features/lists';
import { useCommand } from '@/features/session';
import { DateField, Form, FormSheet, NumberField, SubmitButton } from '@/ui';

import { figureTyped } from '../deduction-lines';
import { throughPaths } from '../field-paths';
import { bushelsAtPrice } from '../words';

interface PriceSpotSheetProps {
  ticket: Ticket;
  partId: string;
  bushels: number;
  onClose: () => void;
}

/** A driver sends a load to spot without seeing a price. The office puts it in here. */
export function PriceSpotSheet({ ticket, partId, bushels, onClose }: PriceSpotSheetProps): ReactElement {
  const run = useCommand();
  const at = ticket.allocations.findIndex((part) => part.id === partId);
  const sold = ticket.allocations[at];
  const initialValues = { unitPrice: typed(sold?.unitPrice), soldOn: sold?.soldOn ?? ticket.sortDate };
  const form = useFormik({
    initialValues,
    validate: ({ unitPrice }) => (unitPrice.trim() ? {} : { unitPrice: 'Enter the price' }),
    async onSubmit({ unitPrice, soldOn }, helpers) {
      const changed = soldOn === initialValues.soldOn ? { unitPrice } : { unitPrice, soldOn };
      const allocations = ticket.allocations.map((part) => (part === sold ? { ...part, ...changed } : part));
      const paths = Object.keys(initialValues).map((name) => [`allocations.${at}.${name}`, name] as const);
      const outcome = await run(
        { name: 'ticket.save', input: { id: ticket.id, isNew: false, changes: { allocations } } },
        throughPaths(helpers, new Map(paths)),
      );
      if (outcome.ok) onClose();
    },
  });
  const price = figureTyped(form.values.unitPrice) || null;
  const due = valueOf(bushels, price);

  return (
    <Form form={form}>
      <FormSheet title="Spot price" onClose={onClose} footer={<SubmitButton label="Save price" />}>
        <NumberField
          name="unitPrice"
          label="Price"
          prefix="$"
          unit="a bushel"
          hint={`${bushelsAtPrice(bushels, price)}${due === null ? '' : ` is ${formatDollars(due)}`}`}
          autoFocus
        />
        <DateField name="soldOn" label="Sold on" />
      </FormSheet>
    </Form>
  );
}
