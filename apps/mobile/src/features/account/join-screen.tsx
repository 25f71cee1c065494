import { INVITE_LENGTH } from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { request, useSession } from '@/features/session';
import { writePreference } from '@/features/session/preferences';
import { homeServer } from '@/platform/home-server';
import { Button, Form, Notice, SubmitButton, TextField } from '@/ui';

import { hostOf, readInvite, readServerAddress } from './addresses';
import { Door } from './door';
import { Invitation } from './invitation';
import { useEnterFarm } from './use-enter-farm';

export function CodeField(): ReactElement {
  return (
    <TextField
      name="code"
      label="Invite code"
      hint="8 letters and digits, or paste the link"
      input={{ autoCapitalize: 'characters' }}
    />
  );
}

/** The server that an invite names, when it is not the one in use. */
function useOtherServer(): (named: string | undefined) => string | undefined {
  const { serverUrl } = useSession().client;
  return (named) => {
    const server = homeServer.isFixed || !named ? undefined : readServerAddress(named);
    return server === serverUrl ? undefined : server;
  };
}

function EnterCode({ code }: { code: string }): ReactElement {
  const { client, account } = useSession();
  const enter = useEnterFarm();
  const otherServer = useOtherServer();
  const form = useFormik({
    initialValues: { code },
    async onSubmit(values, helpers) {
      const invite = readInvite(values.code);
      if (otherServer(invite.server)) return router.setParams(invite);
      await request(async () => {
        const farm = await client.api.joinFarm(invite.code);
        await writePreference('hasJustJoined', true);
        await enter(farm);
      }, helpers);
    },
  });
  return (
    <Form form={form} guard={false}>
      <Door title="Join a farm" lead={`Signed in as ${account?.user.email}`} back>
        <CodeField />
        <SubmitButton label="Join farm" />
        {!router.canGoBack() && (
          <Button kind="quiet" size="small" label="Not now" onPress={() => router.replace('/')} />
        )}
      </Door>
    </Form>
  );
}

/** For someone with no account and no link, as in an app just added to the home screen. */
function AskForCode(): ReactElement {
  const form = useFormik({
    initialValues: { code: '' },
    validate: ({ code }) =>
      readInvite(code).code.length === INVITE_LENGTH
        ? {}
        : { code: `An invite code has ${INVITE_LENGTH} letters and digits` },
    onSubmit: async ({ code }) => router.setParams(readInvite(code)),
  });
  return (
    <Form form={form} guard={false}>
      <Door title="Join a farm" lead="The farm’s Owner makes the code, under Settings, Team." back>
        <CodeField />
        <SubmitButton label="Next" />
      </Door>
    </Form>
  );
}

/** A link never changes the server by itself: a password is about to be sent there. */
function OtherServer({ server }: { server: string }): ReactElement {
  const { link } = useSession();
  return (
    <Door title="You are invited" back>
      <Notice
        title={`This farm is kept at ${hostOf(server)}`}
        message="Go on only if you trust whoever sent the invite."
      />
      <Button
        kind="primary"
        label="Use this server"
        onPress={() => request(() => link.switchServer(server))}
      />
      <Button label="Not now" onPress={() => router.dismissTo('/')} />
    </Door>
  );
}

export function JoinScreen(): ReactElement {
  const { code = '', server } = useLocalSearchParams<{ code?: string; server?: string }>();
  const { account } = useSession();
  const other = useOtherServer()(server);
  if (other) return <OtherServer server={other} />;
  if (account) return <EnterCode code={code} />;
  return code ? <Invitation code={code} /> : <AskForCode />;
}
