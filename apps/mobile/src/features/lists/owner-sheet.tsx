import type { Owner } from '@grain/ledger';
import type { ReactElement, ReactNode } from 'react';

import { CheckboxField, Form, FormSheet, SubmitButton, TextField } from '@/ui';

import { ArchiveButton } from './record-actions';
import { useSaveForm } from './use-save-form';

interface OwnerSheetProps {
  /** Without one, the sheet adds. */
  entry?: Owner;
  /** What a new one's name starts as. */
  name?: string;
  onClose: (id?: string) => void;
  children?: ReactNode;
}

export function OwnerSheet({ entry: owner, name = '', onClose, children }: OwnerSheetProps): ReactElement {
  const form = useSaveForm({
    command: 'owner.save',
    id: owner?.id,
    initialValues: { name: owner?.name ?? name, isOurs: owner?.isOurs ?? false },
    onSaved: onClose,
  });
  return (
    <Form form={form}>
      <FormSheet
        title={owner ? `Edit ${owner.name}` : 'Add an owner'}
        onClose={() => onClose()}
        footer={<SubmitButton label="Save owner" />}
      >
        <TextField name="name" label="Name" autoFocus={!owner && !name} input={{ autoCapitalize: 'words' }} />
        <CheckboxField
          name="isOurs"
          label="One of ours"
          hint="Such as your own LLC. Its grain then counts in your position. A landlord’s does not."
        />
        {children}
        {owner && <ArchiveButton kind="owner" record={owner} onDone={onClose} />}
      </FormSheet>
    </Form>
  );
}
