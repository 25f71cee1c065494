import type { Member } from '@grain/ledger';
import Banknote from 'lucide-react-native/icons/banknote';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';

import { useFarm, useFarmQuery, useMay, useStoreValue } from '@/features/session';
import { PendingMark } from '@/features/sync';
import { Chip, Inline, Panel, Row } from '@/ui';

import { MemberSheet } from './member-sheet';

export function useMembers(status: Member['status']): Member[] {
  return useFarmQuery((farm) => farm.range('members', { index: 'byStatus', key: [status] }), [status]) ?? [];
}

/** Until the server has the removal, the person can still get in. */
function PendingRemoval({ member: { id, displayName } }: { member: Member }): ReactElement | null {
  const farm = useFarm();
  if (!useStoreValue(farm, () => farm.records.isPending('members', id))) return null;
  return (
    <Row title={displayName} detail="They keep their access until this device reaches the server.">
      <Inline>
        <Chip label="Removal pending" tone="warning" icon={CloudUpload} />
      </Inline>
    </Row>
  );
}

/** Everyone sees the team. An Owner opens a member to change them. */
export function MembersPanel(): ReactElement {
  const me = useFarm().member;
  const isOwner = useMay('owner');
  const members = [...useMembers('suspended'), ...useMembers('active')];
  const removed = useMembers('removed');
  const [openId, setOpenId] = useState<string>();
  const opened = members.find(({ id }) => id === openId);
  return (
    <>
      <Panel title="Team" rows testID="members">
        {members.map(({ id, displayName, email, role, canFinance, status }) => (
          <Row
            key={id}
            title={id === me.id ? `${displayName} (you)` : displayName}
            detail={email}
            onPress={isOwner ? () => setOpenId(id) : undefined}
          >
            <Inline>
              {role === 'owner' ? (
                <Chip label="Owner" icon={KeyRound} />
              ) : (
                <Chip label="Employee" icon={User} />
              )}
              {role !== 'owner' && canFinance && <Chip label="Finance" icon={Banknote} />}
              {status === 'suspended' && <Chip label="Needs confirming" tone="warning" />}
              <PendingMark table="members" id={id} />
            </Inline>
          </Row>
        ))}
        {removed.map((member) => (
          <PendingRemoval key={member.id} member={member} />
        ))}
      </Panel>
      {opened && isOwner && <MemberSheet member={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
