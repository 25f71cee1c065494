import { router } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { newId, request, useFarms, useSession } from '@/features/session';
import { Button, Form, Panel, SubmitButton, Text, TextField } from '@/ui';

import { Door } from './door';
import { SignOutButton } from './sign-out';
import { useEnterFarm } from './use-enter-farm';

export function WelcomeScreen(): ReactElement {
  const { client, account } = useSession();
  const { current } = useFarms();
  const enter = useEnterFarm();
  // Made once, so that a second try after a lost reply makes no second farm.
  const [id] = useState(newId);
  const form = useFormik({
    initialValues: { name: '' },
    onSubmit: ({ name }, helpers) =>
      request(async () => enter(await client.api.createFarm({ id, name })), helpers),
  });
  return (
    <Form form={form} guard={false}>
      <Door title="Set up your farm" lead={account ? `Signed in as ${account.user.email}` : undefined} back>
        {/* The account got a farm on another device while this screen was open. */}
        {current && !form.isSubmitting && !router.canGoBack() && (
          <Button label={`Open ${current.farm.name}`} onPress={() => router.replace('/')} />
        )}
        <Panel title="I run the farm">
          <TextField name="name" label="Farm name" input={{ autoCapitalize: 'words' }} />
          <SubmitButton label="Create farm" />
        </Panel>
        <Panel title="I work on one">
          <Text color="muted">Ask the farm’s Owner for an invite code.</Text>
          <Button label="Join farm" onPress={() => router.push('/join')} />
        </Panel>
        <SignOutButton kind="quiet" />
      </Door>
    </Form>
  );
}
