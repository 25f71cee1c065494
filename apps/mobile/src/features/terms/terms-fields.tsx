import { type TermName, TERMS_WORDS } from '@grain/ledger';
import type { ReactElement } from 'react';

import { CheckboxField, Columns, NumberField, Panel, SegmentedField, Text } from '@/ui';

import { TiersField } from './tiers-field';

const UNITS: Partial<Record<string, string>> = { percent: '%', price: '$' };

const DRYING_ON = [
  { value: 'wet', label: 'Wet bushels' },
  { value: 'dry', label: 'Dry bushels' },
];

function Term({ name, hint }: { name: TermName; hint?: string }): ReactElement {
  const { label, kind } = TERMS_WORDS[name];
  return <NumberField name={name} label={label} unit={UNITS[kind]} whole={kind === 'number'} hint={hint} />;
}

export function UsualFields(): ReactElement {
  return (
    <Panel title="The usual four">
      <Columns min={140} gap="sm">
        <Term name="baseMoisturePct" hint="Corn is mostly 15" />
        <Term name="shrinkPctPerPoint" hint="Mostly 1.4" />
      </Columns>
      <Columns min={140} gap="sm">
        <Term name="dryingPerPoint" hint="4¢ is 0.04" />
        <Term name="checkoffPerBu" hint="1¢ is 0.01" />
      </Columns>
      <SegmentedField name="dryingOn" label={TERMS_WORDS.dryingOn.label} options={DRYING_ON} />
    </Panel>
  );
}

export function MoreFields(): ReactElement {
  return (
    <>
      <Panel title="Moisture">
        <Text variant="secondary">A rate a point, above, holds from the base up to the first tier.</Text>
        <TiersField name="shrinkTiers" />
        <TiersField name="dryingTiers" />
        <CheckboxField
          name="shrinksWaterOnly"
          label={TERMS_WORDS.shrinksWaterOnly.label}
          hint="Only the weight of the water comes off, in place of a rate"
        />
      </Panel>
      <Panel title="Grades">
        <TiersField name="testWeightTiers" />
        <TiersField name="damageTiers" />
        <TiersField name="foreignMaterialTiers" />
        <Term name="foreignMaterialFreePct" hint="Only if what is over this comes off the weight" />
      </Panel>
      <Panel title="Storage and checkoff">
        <Columns min={200} gap="sm">
          <Term name="storagePerBuPerDay" hint="4.5¢ a month is 0.0015" />
          <Term name="freeStorageDays" />
        </Columns>
        <Columns min={200} gap="sm">
          <Term name="storedBaseMoisturePct" hint="If it is drier than the base to sell" />
          <Term name="checkoffPct" hint="Soybeans are 0.5" />
        </Columns>
      </Panel>
    </>
  );
}
