import {
  type Contract,
  exact,
  formatBushels,
  formatMonth,
  groupsOf,
  type Leg,
  pricingOf,
} from '@grain/ledger';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { typed } from '@/features/lists';
import { NumberField, SelectField } from '@/ui';

/** A contract's unpriced bushels, with one leg for each futures month. */
export function unpricedMonths(contract: Contract): Leg[] {
  return groupsOf(pricingOf(contract).unpriced, (leg) => leg.futuresMonth).map((legs) => ({
    ...legs[0],
    bushels: exact.sumOf(legs, (leg) => leg.bushels),
  }));
}

export function startingOn([leg]: Leg[]): { futuresMonth: string; bushels: string } {
  return { futuresMonth: leg?.futuresMonth ?? '', bushels: typed(leg?.bushels) };
}

/** How many unpriced bushels, and on which month where a roll has left them on several. */
export function UnpricedFields({ months, label }: { months: Leg[]; label: string }): ReactElement {
  const { values, setFieldValue } = useFormikContext<{ futuresMonth: string }>();
  const bushelsOn = (month: string): number =>
    months.find((leg) => (leg.futuresMonth ?? '') === month)?.bushels ?? 0;
  const options = months.map(({ futuresMonth, bushels }) => ({
    value: futuresMonth ?? '',
    label: futuresMonth ? formatMonth(futuresMonth) : 'No month',
    detail: `${formatBushels(bushels)} bu`,
  }));
  return (
    <>
      {months.length > 1 && (
        <SelectField
          name="futuresMonth"
          label="Bushels on"
          options={options}
          onChange={(month) => void setFieldValue('bushels', typed(bushelsOn(month)))}
        />
      )}
      <NumberField
        name="bushels"
        label={label}
        unit="bu"
        hint={`${formatBushels(bushelsOn(values.futuresMonth))} bu are unpriced.`}
      />
    </>
  );
}
