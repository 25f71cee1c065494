import type { ReactElement } from 'react';

import { useMay } from '@/features/session';
import { Columns, Notice, Screen } from '@/ui';

import { InvitesPanel } from './invites-panel';
import { MembersPanel } from './members-panel';

export function TeamScreen(): ReactElement {
  const isOwner = useMay('owner');
  return (
    <Screen title="Team">
      <Columns min={380}>
        {isOwner ? (
          <InvitesPanel />
        ) : (
          <Notice message="Only an Owner can invite people or change the team." />
        )}
        <MembersPanel />
      </Columns>
    </Screen>
  );
}
