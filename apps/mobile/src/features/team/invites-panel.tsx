import { INVITE_DAYS } from '@grain/ledger';
import type { Invite } from '@grain/sync';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';

import { inviteLink } from '@/features/account/addresses';
import { request, useFarm, useFetched, useMinute, useSession } from '@/features/session';
import { Button, confirm, Loading, Notice, Panel, Seam, Stack, Text } from '@/ui';

import { AddressWarning, SendButtons } from './handed-link';
import { useMembers } from './members-panel';
import { QrCode } from './qr-code';

function OpenInvite({
  invite: { code, expiresAt },
  onRevoked,
}: {
  invite: Invite;
  onRevoked: () => void;
}): ReactElement {
  const { api, farm } = useFarm();
  const link = inviteLink(useSession().client.serverUrl, code);
  const timeLeft = formatDistanceStrict(expiresAt, useMinute());

  async function revoke(): Promise<void> {
    const isSure = await confirm({
      title: `Revoke ${code}?`,
      message: 'Nobody will be able to join with it.',
      yes: 'Revoke code',
      danger: true,
    });
    if (isSure && (await request(() => api.revokeInvite(farm.id, code)))) onRevoked();
  }

  return (
    <Stack gap="md">
      <Seam />
      <QrCode text={link} label={`Invite ${code}`} />
      <Stack gap="xs">
        <Text variant="figure" selectable testID="invite-code" style={{ letterSpacing: 1 }}>
          {code}
        </Text>
        <Text variant="secondary">
          Expires in {timeLeft}, on {format(expiresAt, 'MMM d')}
        </Text>
        <Text variant="secondary" selectable testID="invite-link">
          {link}
        </Text>
      </Stack>
      <SendButtons link={link} name={code} message={`Join ${farm.name} on Grain Tickets`}>
        <Button kind="danger" label="Revoke" spoken={`Revoke ${code}`} onPress={revoke} />
      </SendButtons>
    </Stack>
  );
}

export function InvitesPanel(): ReactElement {
  const { api, farm } = useFarm();
  const [isCreating, setCreating] = useState(false);
  // Someone's joining uses up their code.
  const teamSize = useMembers('active').length;
  const { value: invites, error, reload } = useFetched(() => api.invites(farm.id), [teamSize]);

  async function create(): Promise<void> {
    setCreating(true);
    if (await request(() => api.createInvite(farm.id))) reload();
    setCreating(false);
  }

  return (
    <Panel title="Invites">
      <Text color="muted">
        A code lets one person join as an employee, who sees no prices or payments. It lasts {INVITE_DAYS}{' '}
        days. Have them point their phone’s camera at it, or send them the link.
      </Text>
      <AddressWarning />
      <Button kind="primary" icon={UserPlus} label="Create invite code" busy={isCreating} onPress={create} />
      {error && (
        <Notice tone="warning" message={error.message}>
          <Button label="Try again" size="small" onPress={reload} />
        </Notice>
      )}
      {!invites && !error && <Loading />}
      {invites?.map((invite) => (
        <OpenInvite key={invite.code} invite={invite} onRevoked={reload} />
      ))}
    </Panel>
  );
}
