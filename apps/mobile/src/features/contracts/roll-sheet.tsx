import type { Contract } from '@grain/ledger';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { newId, useCommand, useToday } from '@/features/session';
import { Columns, DateField, Form, FormSheet, NumberField, SubmitButton, toast } from '@/ui';

import { MonthField } from './price-fields';
import { startingOn, UnpricedFields, unpricedMonths } from './unpriced-fields';

export function RollSheet({ contract, onClose }: { contract: Contract; onClose: () => void }): ReactElement {
  const run = useCommand();
  const months = unpricedMonths(contract);
  const [pricingId] = useState(newId);
  const [initialValues] = useState({
    ...startingOn(months),
    toMonth: '',
    spread: '',
    feePerBu: '',
    date: useToday(),
    priceBy: '',
  });
  const form = useFormik({
    initialValues,
    async onSubmit(values, helpers) {
      if (
        !(await run({ name: 'contract.roll', input: { id: contract.id, pricingId, ...values } }, helpers)).ok
      )
        return;
      toast.success(`${values.bushels} bu of ${contract.contractNo} are rolled`);
      onClose();
    },
  });
  const follows = contract.type === 'hta' ? 'It is added to your futures price.' : 'It comes off your basis.';
  return (
    <Form form={form}>
      <FormSheet
        title={`Roll ${contract.contractNo}`}
        onClose={onClose}
        footer={<SubmitButton label="Save roll" />}
      >
        <UnpricedFields months={months} label="Bushels to roll" />
        <MonthField name="toMonth" label="Roll to" />
        <NumberField
          name="spread"
          label="Spread"
          prefix="$"
          signed
          hint={`The new month’s futures less the old. ${follows}`}
        />
        <NumberField name="feePerBu" label="Fee for the roll" prefix="$" placeholder="None" />
        <Columns min={190}>
          <DateField name="date" label="Rolled on" />
          <DateField name="priceBy" label="Price by" looks="ahead" />
        </Columns>
      </FormSheet>
    </Form>
  );
}
