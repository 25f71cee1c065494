import { type Contract, formatBushels } from '@grain/ledger';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { typed } from '@/features/lists';
import { newId, useCommand, useToday } from '@/features/session';
import { DateField, Form, FormSheet, NumberField, SegmentedField, SubmitButton, toast } from '@/ui';

import { PriceField, type PriceName, ResultingPrice } from './price-fields';

/** Prices all of an unpriced contract or a part of it: by its missing half, or at one cash price. */
export function PriceSheet({ contract, onClose }: { contract: Contract; onClose: () => void }): ReactElement {
  const run = useCommand();
  const today = useToday();
  const hasHalves = contract.type === 'basis' || contract.type === 'hta';
  const missing = (['futuresPrice', 'basis'] as const).filter((name) => contract[name] === null);
  const [childId] = useState(newId);
  const [initialValues] = useState({
    by: hasHalves ? 'halves' : 'cash',
    bushels: typed(contract.bushels),
    pricePerBu: '',
    futuresPrice: typed(contract.futuresPrice),
    basis: typed(contract.basis),
    feePerBu: typed(contract.feePerBu),
    pricedOn: today,
  });
  const form = useFormik({
    initialValues,
    validate: ({ by, pricePerBu }) =>
      by === 'cash' && !pricePerBu.trim() ? { pricePerBu: 'Enter the price' } : {},
    async onSubmit({ by, bushels, pricedOn, pricePerBu, ...halves }, helpers) {
      const changes = { pricedOn, ...(by === 'cash' ? { pricePerBu } : halves) };
      const outcome = await run(
        { name: 'contract.price', input: { id: contract.id, childId, bushels, changes } },
        helpers,
      );
      if (!outcome.ok) return;
      toast.success(
        outcome.id === childId
          ? 'The priced bushels are now a contract of their own'
          : `${contract.contractNo} is priced`,
      );
      onClose();
    },
  });
  const isCash = form.values.by === 'cash';
  const asked: PriceName[] = isCash ? ['pricePerBu'] : [...missing, 'feePerBu'];
  const ways = [
    { value: 'halves', label: missing[0] === 'basis' ? 'Setting basis' : 'Setting futures' },
    { value: 'cash', label: 'A cash price' },
  ];
  return (
    <Form form={form}>
      <FormSheet
        title={`Price ${contract.contractNo}`}
        onClose={onClose}
        footer={<SubmitButton label="Save price" />}
      >
        {hasHalves && <SegmentedField name="by" label="Price by" hideLabel options={ways} />}
        {asked.map((name) => (
          <PriceField key={name} name={name} placeholder={name === 'feePerBu' ? 'None' : undefined} />
        ))}
        {!isCash && <ResultingPrice values={{ ...form.values, pricePerBu: '' }} />}
        <NumberField
          name="bushels"
          label="Bushels to price"
          unit="bu"
          hint={`Fewer than ${formatBushels(contract.bushels)} become a contract of their own, with the oldest loads.`}
        />
        <DateField name="pricedOn" label="Priced on" />
      </FormSheet>
    </Form>
  );
}
