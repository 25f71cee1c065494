import { type Bin, type Command, cropOn, input, type Refusal } from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { useAddNewNames, WithRecord } from '@/features/lists';
import { newId, useCommand, useFarmQuery, useMay, useToday } from '@/features/session';
import { Form, type Option, Panel, Screen, SegmentedField, setFormStatus, SubmitButton } from '@/ui';

import { MoveFields } from './move-fields';
import { MovePreview } from './move-preview';
import { actionOf, moveCommand, type MoveValues } from './move-values';

const TYPES: Option<MoveValues['type']>[] = [
  { value: 'in', label: 'In' },
  { value: 'out', label: 'Out' },
  { value: 'transfer', label: 'Transfer' },
  { value: 'adjust', label: 'Adjust' },
];

const ADJUSTMENTS: Option<MoveValues['adjustment']>[] = [
  { value: 'add', label: 'Add' },
  { value: 'remove', label: 'Remove' },
  { value: 'measured', label: 'Set to measured' },
  { value: 'empty', label: 'Bin is empty' },
];

/** Where the ledger's message is about another field than `bushels`, which it names. */
function fieldAtFault({ code, problems = [] }: Refusal, values: MoveValues): keyof MoveValues | undefined {
  if (code === 'mixed_crops') return values.type === 'transfer' ? 'toBinId' : 'crop';
  return actionOf(values) === 'measured' && problems[0]?.field === 'bushels' ? 'measuredBu' : undefined;
}

function MoveForm({ bin }: { bin: Bin }): ReactElement {
  const { count } = useLocalSearchParams<{ count?: string }>();
  const isOwner = useMay('owner');
  const run = useCommand();
  const addNewNames = useAddNewNames();
  const today = useToday();
  const [id] = useState(newId);
  const [initialValues] = useState<MoveValues>({
    ...(count && isOwner ? { type: 'adjust', adjustment: 'measured' } : { type: 'in', adjustment: 'add' }),
    bushels: '',
    measuredBu: '',
    toBinId: '',
    fieldId: '',
    cropYear: '',
    note: '',
    crop: bin.crop ?? '',
    date: today,
  });
  // A count or an Out that is dated in the past is of the crop that the bin held then.
  const commandFor = (values: MoveValues): Command<'bin.move'> =>
    moveCommand(id, { ...bin, crop: cropThen ?? bin.crop }, values);
  const form = useFormik({
    initialValues,
    async onSubmit(given, helpers) {
      const values = given.type === 'in' ? await addNewNames(given, helpers, commandFor) : given;
      if (!values) return;
      const outcome = await run(commandFor(values), helpers);
      if (outcome.ok) return router.dismissTo(`/bins/${bin.id}`);
      const field = fieldAtFault(outcome.refusal, values);
      if (field) setFormStatus(helpers, { fields: { [field]: outcome.refusal.message } });
    },
  });
  const day = input.day.safeParse(form.values.date).data ?? today;
  const cropThen: string | null | undefined = useFarmQuery((farm) => cropOn(farm, bin, day), [bin, day]);
  const forgetRefusal = (): void => setFormStatus(form, {});
  return (
    <Form form={form}>
      <Screen
        title="Log movement"
        subtitle={bin.name}
        width="form"
        footer={<SubmitButton label="Save" size="main" />}
      >
        <MovePreview bin={bin} command={commandFor(form.values)} />
        <Panel>
          <SegmentedField
            name="type"
            label="Type"
            options={TYPES.filter(({ value }) => isOwner || value !== 'adjust')}
            onChange={forgetRefusal}
          />
          {form.values.type === 'adjust' && (
            <SegmentedField name="adjustment" label="How" options={ADJUSTMENTS} onChange={forgetRefusal} />
          )}
          <MoveFields bin={bin} />
        </Panel>
      </Screen>
    </Form>
  );
}

export function MoveScreen(): ReactElement {
  return <WithRecord table="bins">{(bin) => <MoveForm bin={bin} />}</WithRecord>;
}
