import { DEDUCTION_KINDS, PAYMENT_METHODS } from '@grain/ledger';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import {
  Button,
  Columns,
  DateField,
  Inline,
  NumberField,
  SegmentedField,
  SelectField,
  Stack,
  Text,
  TextField,
} from '@/ui';

import { BLANK_DEDUCTION, type TypedDeduction } from './deduction-lines';
import { DEDUCTION_WORDS } from './words';

const METHODS = PAYMENT_METHODS.map((method) => ({ value: method, label: method }));
const KINDS = DEDUCTION_KINDS.filter((kind) => kind !== 'written_off').map((kind) => ({
  value: kind,
  label: DEDUCTION_WORDS[kind],
}));

/** What is printed on the check itself. */
export function CheckFields(): ReactElement {
  return (
    <>
      <SegmentedField name="method" label="Method" options={METHODS} />
      <Columns min={200}>
        <DateField name="date" label="Date" />
        <TextField name="reference" label="Reference" placeholder="Check number" />
      </Columns>
    </>
  );
}

/** Lines of kind and amount. One that is left blank is not saved. `of` tells their labels from another load's. */
export function DeductionFields({ name, of = '' }: { name: string; of?: string }): ReactElement {
  const form = useFormikContext();
  const lines = form.getFieldMeta<TypedDeduction[]>(name).value;
  return (
    <Stack gap="md">
      {lines.map((_, at) => (
        <Columns key={at} min={140} gap="md">
          <NumberField
            name={`${name}.${at}.amount`}
            label={(at === 0 ? 'Deductions' : `Deduction ${at + 1}`) + of}
            prefix="$"
            signed
          />
          <SelectField
            name={`${name}.${at}.kind`}
            label={(at === 0 ? 'Kind' : `Kind ${at + 1}`) + of}
            options={KINDS}
          />
        </Columns>
      ))}
      <Inline gap="md">
        <Button
          label="Add a deduction"
          spoken={`Add a deduction${of}`}
          icon={Plus}
          size="small"
          onPress={() => form.setFieldValue(name, [...lines, BLANK_DEDUCTION])}
        />
        {lines.length > 0 && <Text variant="secondary">A premium is a minus.</Text>}
      </Inline>
    </Stack>
  );
}
