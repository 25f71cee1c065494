import type { Contract } from '@grain/ledger';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { typed } from '@/features/lists';
import { newId, useCommand, useToday } from '@/features/session';
import { DateField, Form, FormSheet, SegmentedField, SubmitButton, toast } from '@/ui';

import { PriceField, type PriceName, ResultingPrice } from './price-fields';
import { startingOn, UnpricedFields, unpricedMonths } from './unpriced-fields';

/** Prices all of an unpriced contract or a part of it: by its missing half, or at one cash price. */
export function PriceSheet({ contract, onClose }: { contract: Contract; onClose: () => void }): ReactElement {
  const run = useCommand();
  const today = useToday();
  const hasHalves = contract.type === 'basis' || contract.type === 'hta';
  const missing = (['futuresPrice', 'basis'] as const).filter((name) => contract[name] === null);
  const months = unpricedMonths(contract);
  const [pricingId] = useState(newId);
  const [initialValues] = useState({
    by: hasHalves ? 'halves' : 'cash',
    ...startingOn(months),
    pricePerBu: '',
    futuresPrice: '',
    basis: '',
    feePerBu: typed(contract.feePerBu),
    pricedOn: today,
  });
  const form = useFormik({
    initialValues,
    validate: ({ by, pricePerBu }) =>
      by === 'cash' && !pricePerBu.trim() ? { pricePerBu: 'Enter the price' } : {},
    async onSubmit({ bushels, pricedOn, futuresMonth, ...figures }, helpers) {
      const set = Object.fromEntries(asked.map((name) => [name, figures[name]]));
      const changes = { pricedOn, ...set, ...(futuresMonth && { futuresMonth }) };
      if (
        !(
          await run(
            { name: 'contract.price', input: { id: contract.id, pricingId, bushels, changes } },
            helpers,
          )
        ).ok
      )
        return;
      toast.success(`${bushels} bu of ${contract.contractNo} are priced`);
      onClose();
    },
  });
  const isCash = form.values.by === 'cash';
  const leg = months.find(({ futuresMonth }) => (futuresMonth ?? '') === form.values.futuresMonth);
  const asked: Exclude<PriceName, 'futuresMonth'>[] = isCash ? ['pricePerBu'] : [...missing, 'feePerBu'];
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
        {!isCash && <ResultingPrice values={{ ...form.values, pricePerBu: '' }} leg={leg} />}
        <UnpricedFields months={months} label="Bushels to price" />
        <DateField name="pricedOn" label="Priced on" />
      </FormSheet>
    </Form>
  );
}
