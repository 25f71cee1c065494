import { router, useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { request, useSession } from '@/features/session';
import { Button, Form, Notice, PasswordField, SubmitButton } from '@/ui';

import { EmailField, ServerField, useServerChoice } from './account-fields';
import { Door } from './door';

function BackToSignIn({ kind }: { kind?: 'primary' }): ReactElement {
  const { account } = useSession();
  return (
    <Button
      label="Back to sign in"
      kind={kind}
      onPress={() => router.dismissTo(account ? '/' : '/sign-in')}
    />
  );
}

function AskForLink({ offeredServer }: { offeredServer?: string }): ReactElement {
  const server = useServerChoice(offeredServer);
  const [answer, setAnswer] = useState<{ mailed: boolean }>();
  const form = useFormik({
    initialValues: { server: server.initial, email: '' },
    validate: server.validate,
    onSubmit: (values, helpers) =>
      request(
        async () =>
          setAnswer(await (await server.connect(values.server)).auth.requestPasswordReset(values.email)),
        helpers,
      ),
  });
  return (
    <Form form={form} guard={false}>
      <Door title="Reset your password" lead={answer ? undefined : 'You will get a link by e-mail.'}>
        {!answer ? (
          <>
            <ServerField />
            <EmailField />
            <SubmitButton label="Send reset link" />
          </>
        ) : answer.mailed ? (
          <Notice
            tone="good"
            title="Check your e-mail"
            message={`If ${form.values.email.trim()} has an account, a link is on its way. It works for one hour.`}
          />
        ) : (
          <Notice
            tone="warning"
            title="This server cannot send e-mail"
            message="No link was sent. The farm’s Owner can give an employee a link, under Settings, Team. An Owner asks whoever runs the server, who has the reset-password command."
          />
        )}
        <BackToSignIn />
      </Door>
    </Form>
  );
}

function ChoosePassword({ token }: { token: string }): ReactElement {
  const { auth } = useSession().client;
  const [isDone, setDone] = useState(false);
  const form = useFormik({
    initialValues: { password: '' },
    onSubmit: async ({ password }, helpers) =>
      setDone(await request(() => auth.resetPassword({ token, password }), helpers)),
  });
  return (
    <Form form={form} guard={false}>
      <Door title="Choose a new password">
        {isDone ? (
          <>
            <Notice
              tone="good"
              title="Password changed"
              message="Sign in with it here, and again on your other devices."
            />
            <BackToSignIn kind="primary" />
          </>
        ) : (
          <>
            <PasswordField name="password" label="New password" hint="8 characters or more" isNew />
            <SubmitButton label="Change password" />
            <Button
              kind="quiet"
              size="small"
              label="Ask for a new link"
              onPress={() => router.replace('/reset')}
            />
          </>
        )}
      </Door>
    </Form>
  );
}

export function ResetScreen(): ReactElement {
  const { token, server } = useLocalSearchParams<{ token?: string; server?: string }>();
  return token ? <ChoosePassword token={token} /> : <AskForLink offeredServer={server} />;
}
