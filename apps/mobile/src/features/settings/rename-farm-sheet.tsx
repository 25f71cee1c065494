import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { request, useFarm, useSession } from '@/features/session';
import { Form, FormSheet, SubmitButton, TextField } from '@/ui';

export function RenameFarmSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { api, farm } = useFarm();
  const { account } = useSession();
  const form = useFormik({
    initialValues: { name: farm.name },
    async onSubmit({ name }, helpers) {
      if (!(await request(() => api.renameFarm(farm.id, name), helpers))) return;
      await account?.refresh();
      onClose();
    },
  });
  return (
    <Form form={form}>
      <FormSheet title="Rename the farm" onClose={onClose} footer={<SubmitButton label="Save" />}>
        <TextField name="name" label="Farm name" autoFocus input={{ autoCapitalize: 'words' }} />
      </FormSheet>
    </Form>
  );
}
