import { isRefusal } from '@grain/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { request } from '@/features/session';
import { Button, Form, PasswordField, Seam, SubmitButton, TextField } from '@/ui';

import { EmailField, ServerField, useServerChoice } from './account-fields';
import { readInvite } from './addresses';
import { Door } from './door';
import { CodeField } from './join-screen';

export function SignUpScreen(): ReactElement {
  const invite = useLocalSearchParams<{ code?: string; server?: string }>();
  const server = useServerChoice(invite.server);
  const [needsInvite, setNeedsInvite] = useState(false);

  const form = useFormik({
    initialValues: {
      server: server.initial,
      displayName: '',
      email: '',
      password: '',
      code: invite.code ?? '',
    },
    validate: server.validate,
    onSubmit: ({ displayName, email, password, ...values }, helpers) =>
      request(async () => {
        const inviteCode = readInvite(values.code).code || undefined;
        const { auth } = await server.connect(values.server);
        try {
          await auth.signUp({ email, password, displayName: displayName.trim() || undefined, inviteCode });
        } catch (error) {
          if (isRefusal(error, 403)) setNeedsInvite(true);
          throw error;
        }
      }, helpers),
  });

  return (
    <Form form={form} guard={false}>
      <Door title="Create an account" back={Boolean(invite.code)}>
        <ServerField />
        <TextField
          name="displayName"
          label="Your name"
          input={{ autoComplete: 'name', autoCapitalize: 'words' }}
        />
        <EmailField />
        <PasswordField name="password" label="Password" hint="8 characters or more" isNew />
        {needsInvite && <CodeField />}
        <SubmitButton label="Create account" />
        <Seam />
        <Button
          label="I have an account"
          onPress={() =>
            router.replace({ pathname: '/sign-in', params: { ...invite, server: form.values.server } })
          }
        />
      </Door>
    </Form>
  );
}
