import type { Member } from '@grain/ledger';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';

import { resetLink } from '@/features/account/addresses';
import { request, useFarm, useSession } from '@/features/session';
import { Button, Inline, Seam, Stack, Text } from '@/ui';

import { AddressWarning, SendButtons } from './handed-link';
import { QrCode } from './qr-code';

/** The employee chooses the password on their own phone, so the Owner never learns it. */
export function ResetPassword({ member: { id, displayName } }: { member: Member }): ReactElement {
  const { api, farm } = useFarm();
  const { serverUrl } = useSession().client;
  const [link, setLink] = useState<string>();
  const [isAsking, setAsking] = useState(false);

  async function create(): Promise<void> {
    setAsking(true);
    await request(async () => setLink(resetLink(serverUrl, await api.createResetLink(farm.id, id))));
    setAsking(false);
  }

  if (!link) {
    return (
      <Inline>
        <Button size="small" icon={KeyRound} label="Reset their password" busy={isAsking} onPress={create} />
      </Inline>
    );
  }
  return (
    <Stack gap="md">
      <Seam />
      <AddressWarning />
      <Text>
        Have {displayName} point their phone’s camera at this, and choose a new password. It works once, for
        one hour. Work that their phone has not sent is kept.
      </Text>
      <QrCode text={link} label={`Password link for ${displayName}`} />
      <Text variant="secondary" selectable>
        {link}
      </Text>
      <SendButtons link={link} name={displayName} message="Choose a new Grain Tickets password" />
      <Seam />
    </Stack>
  );
}
