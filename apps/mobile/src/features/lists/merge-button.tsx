import { useFormik } from 'formik';
import Merge from 'lucide-react-native/icons/merge';
import { type ReactElement, useState } from 'react';

import { useCommand, useMay } from '@/features/session';
import { Button, Form, FormSheet, SubmitButton, Text, toast } from '@/ui';

import { BuyerField, CropField, FieldField } from './pickers';
import { useNames } from './use-names';

const KINDS = {
  buyer: { Picker: BuyerField, label: 'Buyer to keep', records: 'tickets, contracts and payments' },
  crop: { Picker: CropField, label: 'Crop to keep', records: 'tickets, contracts and grain in bins' },
  field: { Picker: FieldField, label: 'Field to keep', records: 'loads and plantings' },
};

interface MergeProps {
  kind: keyof typeof KINDS;
  record: { id: string; name: string };
  onDone: () => void;
}

function MergeSheet({
  kind,
  record: { id, name },
  onDone,
  onClose,
}: MergeProps & { onClose: () => void }): ReactElement {
  const { Picker, label, records } = KINDS[kind];
  const run = useCommand();
  const names = useNames();
  const form = useFormik({
    initialValues: { intoId: '' },
    async onSubmit({ intoId }, helpers) {
      if (!(await run({ name: `${kind}.merge`, input: { id, intoId } }, helpers)).ok) return;
      toast.success(`${name} is merged into ${names[kind](intoId)}`);
      onDone();
    },
  });
  return (
    <Form form={form}>
      <FormSheet title={`Merge ${name}`} onClose={onClose} footer={<SubmitButton label={`Merge ${kind}s`} />}>
        <Picker name="intoId" label={label} except={id} canAdd={false} none={undefined} />
        <Text color="muted">
          Its {records} move to the {kind} that you keep, and so will any new ticket that says “{name}”. This
          cannot be undone.
        </Text>
      </FormSheet>
    </Form>
  );
}

/** The Owner's way to fold a misspelt name into the right one. */
export function MergeButton(props: MergeProps): ReactElement | null {
  const [isMerging, setMerging] = useState(false);
  if (!useMay('owner')) return null;
  return (
    <>
      <Button label="Merge" icon={Merge} onPress={() => setMerging(true)} />
      {isMerging && <MergeSheet {...props} onClose={() => setMerging(false)} />}
    </>
  );
}
