import { allCrops, input } from '@grain/ledger';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
import { Columns, Form, NumberField } from '@/ui';

import type { Prices } from './position-report';

const price = input.price('Price');

/** A price to type for each crop. It values one statement, and is not stored. */
export function usePrices(): { prices: Prices; fieldsFor: (crops: string[]) => ReactElement } {
  const names = useNames();
  const farmCrops = useFarmQuery(allCrops, []) ?? [];
  const form = useFormik<Record<string, string>>({
    initialValues: Object.fromEntries(farmCrops.map(({ id }) => [id, ''])),
    enableReinitialize: true,
    validate: (values) =>
      Object.fromEntries(
        Object.entries(values).flatMap(([crop, text]) => {
          const problem = price.safeParse(text).error?.issues[0];
          return problem ? [[crop, problem.message]] : [];
        }),
      ),
    onSubmit: () => undefined,
  });
  const typed = Object.entries(form.values).map(([crop, text]) => [
    crop,
    price.safeParse(text).data ?? undefined,
  ]);
  return {
    prices: Object.fromEntries(typed),
    fieldsFor: (crops) => (
      <Form form={form} guard={false}>
        <Columns min={140} gap="sm">
          {crops
            .filter((crop) => crop in form.values)
            .map((crop) => (
              <NumberField key={crop} name={`['${crop}']`} label={`${names.crop(crop)} price`} prefix="$" />
            ))}
        </Columns>
      </Form>
    ),
  };
}
