import {
  type Contract,
  formatBushels,
  formatDollars,
  formatPrice,
  type Holding,
  leftToDeliverBu,
  priceOf,
  valueOf,
} from '@grain/ledger';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { OwnerField, typed, useNames } from '@/features/lists';
import { newId, useCommand, useFarmQuery, useToday } from '@/features/session';
import { Columns, DateField, Form, FormSheet, NumberField, SelectField, SubmitButton, toast } from '@/ui';

import { figureTyped } from '../deduction-lines';
import { UNPRICED } from '../words';

/** Sells stored grain at a spot price or on one of the buyer's open contracts. */
export function SellSheet({ holding, onClose }: { holding: Holding; onClose: () => void }): ReactElement {
  const { buyerId, crop } = holding;
  const [id] = useState(newId);
  const today = useToday();
  const [initialValues] = useState({
    bushels: typed(holding.bushels),
    date: today,
    contractId: '',
    unitPrice: '',
    payOn: '',
    ownerId: '',
  });
  const names = useNames();
  const run = useCommand();
  const contracts = useFarmQuery(
    async (farm) => {
      const open = await farm.range('contracts', { index: 'byStatus', key: ['open'] });
      return open.filter((contract) => contract.buyerId === buyerId && contract.crop === crop);
    },
    [buyerId, crop],
  );
  const form = useFormik({
    initialValues,
    async onSubmit(values, helpers) {
      const input = { ...values, id, buyerId, crop, unitPrice: values.contractId ? null : values.unitPrice };
      if (!(await run({ name: 'stored.sell', input }, helpers)).ok) return;
      toast.success(`Sold ${formatBushels(figureTyped(values.bushels))} bu`);
      onClose();
    },
  });
  const bushels = figureTyped(form.values.bushels);
  const chosen = contracts?.find((contract) => contract.id === form.values.contractId);
  const value = valueOf(bushels, chosen ? priceOf(chosen) : figureTyped(form.values.unitPrice) || null);
  const options = (contracts ?? []).map((contract) => {
    const price = priceOf(contract);
    const detail = `${formatBushels(leftToDeliverBu(contract))} bu left · ${price === null ? UNPRICED : formatPrice(price)}`;
    return { value: contract.id, label: `Contract ${contract.contractNo}`, detail };
  });

  /** Until the person types a figure, it is all that is stored or all that the contract has room for. */
  function fitBushels(contractId: string): void {
    const mostFor = (contract?: Contract): string =>
      typed(Math.min(holding.bushels, contract ? leftToDeliverBu(contract) : Infinity));
    if (form.values.bushels !== mostFor(chosen)) return;
    void form.setFieldValue('bushels', mostFor(contracts?.find((contract) => contract.id === contractId)));
  }

  return (
    <Form form={form}>
      <FormSheet
        title={`Sell ${names.crop(crop).toLowerCase()} at ${names.buyer(buyerId)}`}
        onClose={onClose}
        footer={
          <SubmitButton
            label={bushels > 0 ? `Sell ${formatBushels(bushels)} bushels` : 'Sell'}
            detail={value ? `about ${formatDollars(value)}` : undefined}
          />
        }
      >
        <NumberField
          name="bushels"
          label="Bushels"
          unit="bu"
          hint={`${formatBushels(holding.bushels)} bu are stored. The oldest loads go first.`}
        />
        {options.length > 0 && (
          <SelectField
            name="contractId"
            label="Sold on"
            none="A spot price"
            options={options}
            onChange={fitBushels}
          />
        )}
        <Columns min={190}>
          {!chosen && <NumberField name="unitPrice" label="Price" prefix="$" />}
          <DateField name="date" label="Date sold" />
        </Columns>
        {!chosen && (
          <DateField
            name="payOn"
            label="Pay on"
            looks="ahead"
            hint="If you asked to be paid later, such as in January."
          />
        )}
        {!chosen && <OwnerField label="Seller" none="Owner of the oldest load" />}
      </FormSheet>
    </Form>
  );
}
