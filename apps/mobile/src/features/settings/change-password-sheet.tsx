import { nothing } from '@grain/sync';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { request, useFarm } from '@/features/session';
import { Form, FormSheet, PasswordField, SubmitButton, toast } from '@/ui';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { api } = useFarm();
  const form = useFormik({
    initialValues: { password: '', newPassword: '' },
    async onSubmit(json, helpers) {
      if (
        !(await request(
          () => api.send({ method: 'POST', path: '/auth/change-password', json, read: nothing }),
          helpers,
        ))
      )
        return;
      onClose();
      toast.success('Password changed');
    },
  });
  return (
    <Form form={form}>
      <FormSheet title="Change password" onClose={onClose} footer={<SubmitButton label="Save" />}>
        <PasswordField name="password" label="Current password" autoFocus />
        <PasswordField
          name="newPassword"
          label="New password"
          hint="8 characters or more. Your other devices will ask for it."
          isNew
        />
      </FormSheet>
    </Form>
  );
}
