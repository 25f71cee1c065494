import type { Member } from '@grain/ledger';
import { useFormik } from 'formik';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';

import { useCommand } from '@/features/session';
import {
  Button,
  Checkbox,
  CheckboxField,
  confirm,
  Form,
  FormSheet,
  Inline,
  Notice,
  SegmentedField,
  SubmitButton,
} from '@/ui';

import { ResetPassword } from './reset-password';

const ROLE_OPTIONS = [
  { value: 'employee', label: 'Employee' },
  { value: 'owner', label: 'Owner' },
] as const;

const ROLE_HINTS = {
  employee: 'Scans tickets, logs bin movements, and sees contracts’ bushels.',
  owner: 'Can do everything, including deleting records and changing the team.',
};

const FINANCE = { label: 'Finance', hint: 'Sees prices and payments, records payments and edits contracts.' };

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const run = useCommand();
  const { id, displayName, role, canFinance } = member;
  const isSuspended = member.status === 'suspended';
  const [opened] = useState({ role, canFinance: role === 'employee' && canFinance });
  const form = useFormik({
    initialValues: opened,
    async onSubmit(values, helpers) {
      if (isSuspended && !(await run({ name: 'member.confirm', input: { id } }, helpers)).ok) return;
      // Only what changed, so that it undoes nothing that another Owner did meanwhile.
      const changes = {
        role: values.role === opened.role ? undefined : values.role,
        canFinance: values.canFinance === opened.canFinance ? undefined : values.canFinance,
      };
      if (!form.dirty || (await run({ name: 'member.update', input: { id, changes } }, helpers)).ok)
        onClose();
    },
  });

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: `Remove ${displayName}?`,
      message:
        'Their access ends as soon as this reaches the server. The tickets that they saved stay, under their name.',
      yes: 'Remove',
      danger: true,
    });
    if (isSure && (await run({ name: 'member.remove', input: { id } }, form)).ok) onClose();
  }

  return (
    <Form form={form}>
      <FormSheet
        title={displayName}
        onClose={onClose}
        footer={<SubmitButton label={isSuspended ? 'Confirm member' : 'Save'} />}
      >
        {isSuspended && (
          <Notice
            tone="warning"
            message="The server was restored from a backup. Confirm that this person still works here, with this role."
          />
        )}
        <SegmentedField name="role" label="Role" options={ROLE_OPTIONS} hint={ROLE_HINTS[form.values.role]} />
        {form.values.role === 'owner' ? (
          <Checkbox {...FINANCE} value disabled onChange={() => undefined} />
        ) : (
          <CheckboxField name="canFinance" {...FINANCE} />
        )}
        {role === 'employee' && <ResetPassword member={member} />}
        <Inline>
          <Button kind="danger" size="small" icon={UserX} label="Remove from the farm" onPress={remove} />
        </Inline>
      </FormSheet>
    </Form>
  );
}
