import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import { useSession } from '@/features/session';
import { type Phone, phoneToInstallOn } from '@/platform/home-screen';
import { copyText } from '@/platform/share-text';
import { Button, Panel, Text, toast } from '@/ui';

import { appInviteLink } from './addresses';
import { Door } from './door';
import { InstallSteps } from './install-steps';

interface InstallFirstProps {
  phone: Phone;
  code: string;
  onGoOn: () => void;
}

/**
 * An iPhone's home-screen app has storage of its own, so joining in Safari would leave it with no farm and no
 * reader: the code is carried over by hand. Android's shares the browser's, so the driver goes on from here.
 */
function InstallFirst({ phone, code, onGoOn }: InstallFirstProps): ReactElement {
  const { serverUrl } = useSession().client;

  async function copy(): Promise<void> {
    if (await copyText(code)) toast.success('Code copied');
    else toast.error('Could not copy. Write the code down.');
  }

  return (
    <Door title="You are invited" lead="First put the app on your home screen, so it works with no signal.">
      {phone === 'iphone' ? (
        <>
          <InstallSteps
            phone={phone}
            last="Open Grain Tickets from the home screen, tap Join with an invite, and enter this code."
          />
          <Panel>
            <Text variant="figure" align="center" selectable style={{ letterSpacing: 1 }}>
              {code}
            </Text>
            <Button kind="primary" label="Copy the code" onPress={copy} />
          </Panel>
          <Button kind="quiet" size="small" label="Join in the browser instead" onPress={onGoOn} />
        </>
      ) : (
        <>
          <InstallSteps phone={phone} last="Come back to this page to join." />
          <Button kind="primary" label="Next: join the farm" onPress={onGoOn} />
        </>
      )}
      <Button
        kind="quiet"
        size="small"
        label="Open in the phone app"
        onPress={() => Linking.openURL(appInviteLink(serverUrl, code))}
      />
    </Door>
  );
}

/** Signing in or up happens on top of this screen, which then takes over with the code filled in. */
export function Invitation({ code }: { code: string }): ReactElement {
  const [phone, setPhone] = useState(phoneToInstallOn);
  if (phone) return <InstallFirst phone={phone} code={code} onGoOn={() => setPhone(undefined)} />;
  return (
    <Door title="You are invited" lead="You need an account of your own to join the farm." back>
      <Button
        kind="primary"
        label="Create an account"
        onPress={() => router.push({ pathname: '/sign-up', params: { code } })}
      />
      <Button
        label="I have an account"
        onPress={() => router.push({ pathname: '/sign-in', params: { code } })}
      />
    </Door>
  );
}
