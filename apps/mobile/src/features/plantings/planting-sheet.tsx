import { ownPct, formatNumber, parseNumber, type Planting, type Share, sharesOn } from '@grain/ledger';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { CropField, FieldField, ShareholderField, typed, useNames, useSaveForm } from '@/features/lists';
import { useCommand, useFarm } from '@/features/session';
import {
  Button,
  CheckboxField,
  Columns,
  confirm,
  Form,
  FormSheet,
  Inline,
  NumberField,
  Stack,
  SubmitButton,
  Text,
} from '@/ui';

type ShareValues = Record<keyof Share, string>;

function shareValuesOf(shares: Share[]): ShareValues[] {
  return shares.map(({ ownerId, pct }) => ({ ownerId, pct: typed(pct) }));
}

function ShareFields(): ReactElement {
  const form = useFormikContext<{ shares: ShareValues[] }>();
  const { shares } = form.values;
  const leftPct = ownPct(shares.map(({ ownerId, pct }) => ({ ownerId, pct: parseNumber(pct) || 0 })));
  const setShares = (next: ShareValues[]): void => void form.setFieldValue('shares', next);
  return (
    <>
      {shares.map((_, at) => (
        <Stack key={at} gap="sm">
          <Columns min={140}>
            <ShareholderField name={`shares.${at}.ownerId`} label={`Owner ${at + 1}`} />
            <NumberField name={`shares.${at}.pct`} label={`Share ${at + 1}`} unit="%" />
          </Columns>
          <Inline>
            <Button
              kind="quiet"
              size="small"
              label={`Remove share ${at + 1}`}
              onPress={() => setShares(shares.filter((_share, index) => index !== at))}
            />
          </Inline>
        </Stack>
      ))}
      <Inline spread>
        <Text color={leftPct < 0 ? 'red' : 'ink'}>
          {leftPct < 0 ? 'The shares come to more than 100%' : `${formatNumber(leftPct)}% is the farm’s own`}
        </Text>
        <Button
          size="small"
          icon={Plus}
          label="Add a share"
          onPress={() => setShares([...shares, { ownerId: '', pct: '' }])}
        />
      </Inline>
    </>
  );
}

interface PlantingSheetProps {
  /** Without one, the sheet adds. */
  planting?: Planting;
  cropYear: number;
  onClose: () => void;
}

export function PlantingSheet({ planting, cropYear, onClose }: PlantingSheetProps): ReactElement {
  const { farm } = useFarm().records;
  const [names, run] = [useNames(), useCommand()];
  const form = useSaveForm({
    command: 'planting.save',
    id: planting?.id,
    initialValues: {
      fieldId: typed(planting?.fieldId),
      cropYear: String(cropYear),
      crop: typed(planting?.crop),
      acres: typed(planting?.acres),
      expectedYield: typed(planting?.expectedYield),
      shares: shareValuesOf(planting?.shares ?? []),
      harvested: planting?.harvested ?? false,
    },
    onSaved: onClose,
  });

  async function takeTermsOf(fieldId: string): Promise<void> {
    const field = await farm.get('fields', fieldId);
    if (!field) return;
    const shares = shareValuesOf(await sharesOn(farm, { fieldId, cropYear, crop: form.values.crop }));
    await form.setValues((values) => ({ ...values, acres: typed(field.acres) || values.acres, shares }));
  }

  async function remove({ id }: Planting): Promise<void> {
    const question = { title: 'Delete this planting?', message: 'The field stays.', yes: 'Delete planting' };
    if (!(await confirm({ ...question, danger: true }))) return;
    if ((await run({ name: 'planting.delete', input: { id } })).ok) onClose();
  }

  return (
    <Form form={form}>
      <FormSheet
        title={planting ? `${names.field(planting.fieldId)}, ${cropYear}` : `Add a planting for ${cropYear}`}
        onClose={onClose}
        footer={<SubmitButton label="Save planting" />}
      >
        {!planting && <FieldField none={undefined} onChange={takeTermsOf} />}
        <CropField />
        <Columns min={140}>
          <NumberField name="acres" label="Acres" />
          <NumberField name="expectedYield" label="Expected yield" unit="bu/ac" />
        </Columns>
        <ShareFields />
        <CheckboxField
          name="harvested"
          label="Harvested"
          hint="Until then, what is expected and not yet hauled counts as still in the field."
        />
        {planting && <Button label="Delete" kind="danger" icon={Trash} onPress={() => remove(planting)} />}
      </FormSheet>
    </Form>
  );
}
