import { type Crop, nameKeyOf, USUAL_LBS_PER_BU } from '@grain/ledger';
import type { ReactElement, ReactNode } from 'react';

import { Form, FormSheet, NumberField, SubmitButton, TextField } from '@/ui';

import { typed, useSaveForm } from './use-save-form';

interface CropSheetProps {
  crop?: Crop;
  /** For a new crop, the name to start from. */
  name?: string;
  /** With the crop's id, if it was saved. */
  onClose: (id?: string) => void;
  children?: ReactNode;
}

function usualWeightOf(name: string): string {
  const key = nameKeyOf(name);
  return typed(Object.entries(USUAL_LBS_PER_BU).find(([crop]) => crop === key)?.[1]);
}

export function CropSheet({ crop, name = '', onClose, children }: CropSheetProps): ReactElement {
  const form = useSaveForm({
    command: 'crop.save',
    id: crop?.id,
    initialValues: {
      name: crop?.name ?? name,
      standardLbsPerBu: crop ? typed(crop.standardLbsPerBu) : usualWeightOf(name),
    },
    onSaved: onClose,
  });
  const usual = usualWeightOf(form.values.name);

  function offerUsualWeight(newName: string): void {
    const isUntouched = !crop && form.values.standardLbsPerBu === usual;
    if (isUntouched) void form.setFieldValue('standardLbsPerBu', usualWeightOf(newName));
  }

  const hints = [
    usual && `The usual figure is ${usual}.`,
    crop && 'Saved tickets keep the figure that they have.',
  ];
  return (
    <Form form={form}>
      <FormSheet
        title={crop ? `Edit ${crop.name}` : 'Add a crop'}
        onClose={() => onClose()}
        footer={<SubmitButton label="Save crop" />}
      >
        <TextField
          name="name"
          label="Name"
          placeholder="Oats"
          autoFocus={!crop && !name}
          input={{ autoCapitalize: 'words' }}
          onChange={offerUsualWeight}
        />
        <NumberField
          name="standardLbsPerBu"
          label="Pounds in a bushel"
          unit="lbs/bu"
          hint={hints.filter(Boolean).join(' ')}
        />
        {children}
      </FormSheet>
    </Form>
  );
}
