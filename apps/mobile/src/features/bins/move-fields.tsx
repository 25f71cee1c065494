import { type Bin, formatBushels } from '@grain/ledger';
import { router } from 'expo-router';
import { useFormikContext } from 'formik';
import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactElement, useState } from 'react';

import { BinField, CropField, CropYearField, FieldField } from '@/features/lists';
import { Button, Columns, DateField, NumberField, setFormStatus, Text, TextField } from '@/ui';

import { BinCalculator } from './bin-calculator';
import { actionOf, asksForCrop, type MoveValues } from './move-values';

/** The fields that the chosen kind of movement needs. */
export function MoveFields({ bin }: { bin: Bin }): ReactElement {
  const form = useFormikContext<MoveValues>();
  const { type, crop, date } = form.values;
  const action = actionOf(form.values);
  const isCount = action === 'measured' || action === 'empty';
  const [isMeasuring, setMeasuring] = useState(false);

  function offer(field: 'bushels' | 'measuredBu', bushels: number): void {
    void form.setFieldValue(field, formatBushels(bushels));
    setFormStatus(form, {});
    setMeasuring(false);
  }

  const takesAll = (action === 'out' || action === 'transfer') && bin.currentBu > 0;
  return (
    <>
      {!isCount && (
        <NumberField
          name="bushels"
          label="Bushels"
          suffix={
            takesAll ? (
              <Button
                kind="quiet"
                size="small"
                label="All of it"
                onPress={() => offer('bushels', bin.currentBu)}
              />
            ) : (
              'bu'
            )
          }
          hint={action === 'out' ? 'For feed or seed. A saved ticket takes its own load out.' : undefined}
        />
      )}
      {action === 'in' && (
        <Button
          kind="quiet"
          label="Enter pounds and moisture instead"
          onPress={() => router.replace(`/bins/load?bin=${bin.id}`)}
        />
      )}
      {action === 'measured' && (
        <>
          <NumberField name="measuredBu" label="Measured bushels" unit="bu" />
          <Button label="Work it out from a tape" icon={Calculator} onPress={() => setMeasuring(true)} />
        </>
      )}
      {isCount && (
        <Text variant="secondary">
          The bin is set to {action === 'empty' ? '0 bu' : 'this figure'} as of the date. That settles any
          load held up to then, and no earlier load can change it.
        </Text>
      )}
      {action === 'transfer' && <BinField name="toBinId" label="To bin" except={bin.id} />}
      {asksForCrop(action, bin) && <CropField />}
      {action === 'in' && (
        <Columns>
          <FieldField />
          <CropYearField crop={crop} day={date} />
        </Columns>
      )}
      <DateField name="date" label="Date" />
      <TextField
        name="note"
        label="Note"
        placeholder={type === 'adjust' ? 'Why? Shrink, spoilage, measured…' : 'Optional'}
      />
      {isMeasuring && (
        <BinCalculator
          onUse={(bushels) => offer('measuredBu', bushels)}
          onClose={() => setMeasuring(false)}
        />
      )}
    </>
  );
}
