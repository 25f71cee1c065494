import {
  type Contract,
  formatMonth,
  formatPrice,
  type Leg,
  localDay,
  parseNumber,
  priceFrom,
  priceOfLeg,
} from '@grain/ledger';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { useToday } from '@/features/session';
import { Figure, NumberField, SelectField } from '@/ui';

export const PRICE_FIELDS = ['pricePerBu', 'futuresPrice', 'basis', 'feePerBu', 'futuresMonth'] as const;
export type PriceName = (typeof PRICE_FIELDS)[number];

/** The half that the contract fixes comes first. */
export const FIELDS_OF_TYPE: Record<Contract['type'], PriceName[]> = {
  cash: ['pricePerBu'],
  forward: ['pricePerBu'],
  basis: ['basis', 'futuresMonth', 'futuresPrice', 'feePerBu'],
  hta: ['futuresPrice', 'futuresMonth', 'basis', 'feePerBu'],
};

export const PRICE_LABELS: Record<PriceName, string> = {
  pricePerBu: 'Price per bushel',
  futuresPrice: 'Futures price',
  basis: 'Basis',
  feePerBu: 'Fee per bushel',
  futuresMonth: 'Futures month',
};

const [MONTHS_AHEAD, MONTHS_BACK] = [36, 12];

export function MonthField({ name, label }: { name: string; label: string }): ReactElement {
  const today = parseISO(useToday());
  const { value } = useFormikContext().getFieldMeta<string>(name);
  const monthAt = (offset: number): string => localDay(addMonths(today, offset)).slice(0, 7);
  const months = new Set([
    ...Array.from({ length: MONTHS_AHEAD }, (_, at) => monthAt(at)),
    ...Array.from({ length: MONTHS_BACK }, (_, at) => monthAt(-at - 1)),
    ...(value ? [value] : []),
  ]);
  const options = [...months].map((month) => ({ value: month, label: formatMonth(month) }));
  return <SelectField name={name} label={label} none="Not set" options={options} />;
}

export function PriceField({
  name,
  ...props
}: {
  name: PriceName;
  placeholder?: string;
  autoFocus?: boolean;
}): ReactElement {
  if (name === 'futuresMonth') return <MonthField name={name} label={PRICE_LABELS.futuresMonth} />;
  const hint = name === 'basis' ? '35 cents under is -0.35' : undefined;
  return (
    <NumberField
      name={name}
      label={PRICE_LABELS[name]}
      prefix="$"
      signed={name === 'basis'}
      hint={hint}
      {...props}
    />
  );
}

/** The price that the typed halves come to, with those of the `leg` that is being priced. */
export function ResultingPrice({
  values,
  leg,
}: {
  values: Partial<Record<PriceName, string>>;
  leg?: Leg;
}): ReactElement {
  const figure = (name: PriceName): number | null => parseNumber(values[name] ?? '');
  const halves = {
    pricePerBu: figure('pricePerBu'),
    futuresPrice: figure('futuresPrice'),
    basis: figure('basis'),
    feePerBu: figure('feePerBu'),
  };
  const price = leg ? priceOfLeg(leg, halves) : priceFrom(halves);
  const isPriced = price !== null && Number.isFinite(price);
  return (
    <Figure
      label="Comes to"
      value={isPriced ? formatPrice(price) : 'Unpriced'}
      unit={isPriced ? 'a bushel' : undefined}
      size="medium"
      testID="resulting-price"
    />
  );
}
