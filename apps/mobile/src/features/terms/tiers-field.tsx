import { TERMS_WORDS, type Tier } from '@grain/ledger';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import {
  Button,
  Columns,
  Heading,
  IconButton,
  Inline,
  NumberField,
  type Option,
  Seam,
  SelectField,
  setFormStatus,
  Stack,
} from '@/ui';

import type { TermsValues, TierField, TypedTier } from './terms-values';

function stepsOf(unit: string): Option<Tier['per']>[] {
  return [
    { value: 'whole', label: `Each ${unit} or part` },
    { value: 'half', label: `Each half ${unit} or part` },
    { value: 'point', label: `A ${unit}, by tenths` },
    { value: 'flat', label: 'In all', detail: 'The whole charge, up to the next tier' },
    { value: 'table', label: 'Row of a table', detail: 'The whole charge at this reading' },
  ];
}

/** One schedule, a row for each tier, as the buyer's sheet lists them. */
export function TiersField({ name }: { name: TierField }): ReactElement {
  const form = useFormikContext<TermsValues>();
  const tiers = form.values[name];
  const { label, kind } = TERMS_WORDS[name];
  const isWeight = name === 'testWeightTiers';

  function set(next: TypedTier[]): void {
    // Problems are kept by position, and the positions have moved.
    setFormStatus(form, {});
    void form.setFieldValue(name, next);
  }
  return (
    <Stack gap="sm" testID={name}>
      <Inline spread>
        <Heading variant="label">{label}</Heading>
        <Button
          label="Add a tier"
          spoken={`Add a tier to ${label.toLowerCase()}`}
          icon={Plus}
          size="small"
          onPress={() => set([...tiers, { from: '', rate: '', per: tiers.at(-1)?.per ?? 'whole' }])}
        />
      </Inline>
      {tiers.map(({ per }, at) => (
        <Stack key={at} gap="sm">
          <Seam />
          <Inline wrap={false} align="flex-end">
            <Stack grow>
              <Columns min={230} gap="sm">
                <Columns min={100} gap="sm">
                  <NumberField
                    name={`${name}.${at}.from`}
                    label={per === 'table' ? 'At' : isWeight ? 'Under' : 'Over'}
                    unit={isWeight ? 'lb' : '%'}
                  />
                  <NumberField
                    name={`${name}.${at}.rate`}
                    label="Rate"
                    unit={kind === 'priceTiers' ? '$' : '%'}
                  />
                </Columns>
                <SelectField
                  name={`${name}.${at}.per`}
                  label="Counted"
                  options={stepsOf(isWeight ? 'lb' : 'point')}
                />
              </Columns>
            </Stack>
            <IconButton
              icon={X}
              label={`Remove tier ${at + 1} of ${label.toLowerCase()}`}
              onPress={() => set(tiers.filter((_tier, other) => other !== at))}
            />
          </Inline>
        </Stack>
      ))}
    </Stack>
  );
}
