import { cropPlanted, type Doubts, endOfPath, type NextLoad } from '@grain/ledger';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { BinField, CropField, CropYearField, FieldField, typed } from '@/features/lists';
import { useFarm } from '@/features/session';
import {
  Columns,
  DateField,
  type FieldLook,
  Later,
  NumberField,
  type Option,
  Panel,
  SegmentedField,
  SelectField,
  setFormStatus,
} from '@/ui';

import type { LoadValues } from './load-values';

const WEIGHINGS: Option<LoadValues['weighing']>[] = [
  { value: 'net', label: 'Net lbs' },
  { value: 'gross', label: 'Gross, tare' },
  { value: 'bushels', label: 'Bushels' },
];

interface LoadFieldsProps {
  next: NextLoad;
  /** Given for a scanned ticket: what the reader was unsure of. */
  doubts?: Doubts;
}

export function LoadFields({ next, doubts }: LoadFieldsProps): ReactElement {
  const form = useFormikContext<LoadValues>();
  const { farm } = useFarm().records;
  const { weighing, moisturePct, truck, crop, date } = form.values;
  const autoFocus = !doubts;

  function lookOf(name: keyof Doubts & keyof LoadValues): Pick<FieldLook, 'highlighted' | 'hint'> {
    const doubt = doubts?.[name];
    return doubt ? { highlighted: true, hint: doubt.message ?? 'Check this against the photo.' } : {};
  }

  async function followCrop(fieldId: string, binId: string): Promise<void> {
    const bin = await farm.get('bins', binId);
    const grown = (await cropPlanted(farm, fieldId, date)) ?? (bin && (await endOfPath(farm, bin)).crop);
    if (grown) await form.setFieldValue('crop', grown);
  }

  function followTare(chosen: string): void {
    if (!doubts)
      void form.setFieldValue('tareLbs', typed(next.trucks.find((each) => each.truck === chosen)?.tareLbs));
  }

  const trucks = [...new Set([...next.trucks.map((each) => each.truck), truck])].filter(Boolean);
  const isCarried = !doubts && moisturePct === typed(next.moisturePct);
  return (
    <>
      <Panel>
        {weighing === 'bushels' ? (
          <NumberField name="bushels" label="Dry bushels" unit="bu" autoFocus={autoFocus} />
        ) : (
          <Columns>
            {weighing === 'net' ? (
              <NumberField
                name="netLbs"
                label="Net weight"
                unit="lbs"
                whole
                autoFocus={autoFocus}
                {...lookOf('netLbs')}
              />
            ) : (
              <NumberField
                name="grossLbs"
                label="Gross"
                unit="lbs"
                whole
                autoFocus={autoFocus}
                {...lookOf('grossLbs')}
              />
            )}
            {weighing === 'gross' && (
              <NumberField name="tareLbs" label="Tare" unit="lbs" whole {...lookOf('tareLbs')} />
            )}
            <NumberField
              name="moisturePct"
              label="Moisture"
              unit="%"
              hint={moisturePct === '' ? 'Blank counts as dry' : isCarried ? 'From the last load' : undefined}
              {...lookOf('moisturePct')}
            />
          </Columns>
        )}
      </Panel>
      <Panel>
        <FieldField onChange={(fieldId) => void followCrop(fieldId, form.values.binId)} />
        <BinField onChange={(binId) => void followCrop(form.values.fieldId, binId)} />
        <SelectField
          name="truck"
          label="Truck"
          none="No truck"
          options={trucks.map((value) => ({ value, label: value }))}
          onAdd={(name) => name}
          onChange={followTare}
        />
        <CropField {...lookOf('crop')} />
      </Panel>
      <Later>
        <Panel>
          <SegmentedField
            name="weighing"
            label="Given as"
            options={WEIGHINGS}
            onChange={() => setFormStatus(form, {})}
          />
          <Columns>
            <DateField name="date" label="Date" {...lookOf('date')} />
            <CropYearField crop={crop} day={date} />
          </Columns>
        </Panel>
      </Later>
    </>
  );
}
