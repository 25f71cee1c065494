import { countOf, itemsOf, type Field, formatNumber } from '@grain/ledger';
import LandPlot from 'lucide-react-native/icons/land-plot';
import type { ReactElement } from 'react';

import { ExportButton } from '@/features/export';
import { useFarmQuery } from '@/features/session';
import { Columns, Form, FormSheet, NumberField, SelectField, SubmitButton, TextField } from '@/ui';

import { EntriesScreen, type EntrySheetProps } from './entries-screen';
import { MergeButton } from './merge-button';
import { ArchiveButton } from './record-actions';
import { typed, useSaveForm } from './use-save-form';

const TERMS = ['acres', 'landlord', 'landlordSharePct'] as const;

function describeField({ acres, insuranceUnit, landlord, landlordSharePct }: Field): string {
  const share = landlordSharePct
    ? `${formatNumber(landlordSharePct)}% to ${landlord ?? 'the landlord'}`
    : landlord;
  return [acres && countOf(acres, 'acre'), insuranceUnit && `Unit ${insuranceUnit}`, share]
    .filter(Boolean)
    .join(' · ');
}

function FieldSheet({ entry: field, onClose }: EntrySheetProps<Field>): ReactElement {
  const form = useSaveForm({
    command: 'field.save',
    id: field?.id,
    initialValues: {
      name: typed(field?.name),
      acres: typed(field?.acres),
      insuranceUnit: typed(field?.insuranceUnit),
      landlord: typed(field?.landlord),
      landlordSharePct: typed(field?.landlordSharePct),
      fromCropYear: '',
    },
    onSaved: onClose,
  });
  const hasNewTerms = TERMS.some((term) => form.values[term] !== typed(field?.[term]));
  const plantings = useFarmQuery(
    (farm) => farm.range('plantings', { index: 'byField', key: [field?.id ?? ''], reverse: true }),
    [field?.id],
  );
  const cropYears = [...new Set(plantings?.map(({ cropYear }) => String(cropYear)))];
  return (
    <Form form={form}>
      <FormSheet
        title={field ? `Edit ${field.name}` : 'Add a field'}
        onClose={onClose}
        footer={<SubmitButton label="Save field" />}
      >
        <TextField name="name" label="Name" autoFocus={!field} input={{ autoCapitalize: 'words' }} />
        <Columns>
          <NumberField name="acres" label="Acres" />
          <TextField name="insuranceUnit" label="Insurance unit" />
        </Columns>
        <TextField name="landlord" label="Landlord" placeholder="None" input={{ autoCapitalize: 'words' }} />
        <NumberField
          name="landlordSharePct"
          label="Landlord’s share"
          unit="%"
          hint="Each load from this field is split by it. Leave it blank for cash rent."
        />
        {hasNewTerms && cropYears.length > 0 && (
          <SelectField
            name="fromCropYear"
            label="These terms start with"
            none="The next harvest"
            options={cropYears.map((year) => ({ value: year, label: `The ${year} crop` }))}
            hint="Earlier crop years keep their own acres and shares."
          />
        )}
        {field && <MergeButton kind="field" record={field} onDone={onClose} />}
        {field && <ArchiveButton kind="field" record={field} onDone={onClose} />}
      </FormSheet>
    </Form>
  );
}

export function FieldsScreen(): ReactElement {
  return (
    <EntriesScreen
      title="Fields"
      table="fields"
      actions={<ExportButton name="Fields" table="fields" rows={(farm) => itemsOf(farm, 'fields')} />}
      addLabel="Add field"
      entries={useFarmQuery((farm) => itemsOf(farm, 'fields'), [])}
      detailOf={describeField}
      sheet={FieldSheet}
      empty={{
        icon: LandPlot,
        title: 'No fields yet',
        message: 'Add your fields to get yields for crop insurance, and to split loads with a landlord.',
      }}
    />
  );
}
