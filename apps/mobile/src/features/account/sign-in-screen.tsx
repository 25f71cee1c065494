import { router, useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { request, useSession } from '@/features/session';
import { Button, Form, Notice, PasswordField, Seam, SubmitButton } from '@/ui';

import { EmailField, ServerField, useServerChoice } from './account-fields';
import { Door } from './door';

export function SignInScreen(): ReactElement {
  const invite = useLocalSearchParams<{ code?: string; server?: string }>();
  const { expiredEmail } = useSession();
  const server = useServerChoice(invite.server);
  const form = useFormik({
    initialValues: { server: server.initial, email: expiredEmail ?? '', password: '' },
    validate: server.validate,
    onSubmit: ({ email, password, ...values }, helpers) =>
      request(async () => (await server.connect(values.server)).auth.signIn({ email, password }), helpers),
  });
  const params = { ...invite, server: form.values.server };

  return (
    <Form form={form} guard={false}>
      <Door title="Sign in" back={Boolean(invite.code)}>
        {expiredEmail ? (
          <Notice
            tone="warning"
            title="Your session has ended"
            message="Sign in again. Anything not yet sent is still on this device, and will go then."
          />
        ) : null}
        <ServerField />
        <EmailField />
        <PasswordField name="password" label="Password" />
        <SubmitButton label="Sign in" />
        <Button
          kind="quiet"
          size="small"
          label="Forgot your password?"
          onPress={() => router.push({ pathname: '/reset', params: { server: params.server } })}
        />
        <Seam />
        {!invite.code && <Button label="Join with an invite" onPress={() => router.push('/join')} />}
        <Button label="Create an account" onPress={() => router.replace({ pathname: '/sign-up', params })} />
      </Door>
    </Form>
  );
}
