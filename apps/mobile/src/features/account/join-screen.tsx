import { router, useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { request, useSession } from '@/features/session';
import { homeServer } from '@/platform/home-server';
import { Button, Form, Notice, SubmitButton, TextField, useIsWide } from '@/ui';

import { appInviteLink, hostOf, readInvite, readServerAddress } from './addresses';
import { Door } from './door';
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
      if (otherServer(invite.server)) router.setParams(invite);
      else await request(async () => enter(await client.api.joinFarm(invite.code)), helpers);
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

/** Signing in or up happens on top of this screen, which then takes over with the code filled in. */
function Invitation({ code }: { code: string }): ReactElement {
  const { serverUrl } = useSession().client;
  const mayHaveApp = !useIsWide() && Platform.OS === 'web';
  return (
    <Door title="You are invited" lead="You need an account of your own to join the farm.">
      <Button
        kind="primary"
        label="Create an account"
        onPress={() => router.push({ pathname: '/sign-up', params: { code } })}
      />
      <Button
        label="I have an account"
        onPress={() => router.push({ pathname: '/sign-in', params: { code } })}
      />
      {mayHaveApp && (
        <Button
          kind="quiet"
          size="small"
          label="Open in the phone app"
          onPress={() => Linking.openURL(appInviteLink(serverUrl, code))}
        />
      )}
    </Door>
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
  return account ? <EnterCode code={code} /> : <Invitation code={code} />;
}
