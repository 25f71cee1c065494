import { type Ticket, twinsOf } from '@grain/ledger';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { describeLoad } from '@/features/loads/load-words';
import { useCommand, useFarmQuery, useMay } from '@/features/session';
import { ShrinkCheck } from '@/features/terms';
import { Button, ButtonRow, confirm, Notice } from '@/ui';

import { openTicket } from '../open-ticket';

export function FlagNotice({ ticket }: { ticket: Ticket }): ReactElement | null {
  const run = useCommand();
  const isTwin = ticket.flags.some(({ code }) => code === 'duplicate');
  const twin = useFarmQuery(
    async (farm) => (isTwin ? (await twinsOf(farm, ticket))[0] : undefined),
    [ticket],
  );
  if (!ticket.flagged) return null;
  return (
    <Notice
      tone="warning"
      icon={Flag}
      title="Needs a look"
      message={ticket.flags.map((flag) => flag.message).join('\n')}
    >
      <ButtonRow>
        {twin && <Button size="small" label="Open the other" onPress={() => openTicket(twin)} />}
        <Button
          size="small"
          label={ticket.status === 'void' ? 'Leave it void' : 'It is right'}
          onPress={() => run({ name: 'ticket.dismissFlags', input: { id: ticket.id } })}
        />
      </ButtonRow>
    </Notice>
  );
}

function InBinNotice({ loadId }: { loadId: string }): ReactElement | null {
  const names = useNames();
  const load = useFarmQuery((farm) => farm.get('movements', loadId), [loadId]);
  if (!load) return null;
  return (
    <Notice title="A load into our own bin" message={`${describeLoad(load, names)}. It is no delivery.`}>
      <ButtonRow>
        <Button size="small" label="Open the bin" onPress={() => router.push(`/bins/${load.binId}`)} />
      </ButtonRow>
    </Notice>
  );
}

export function TicketNotices({ ticket }: { ticket: Ticket }): ReactElement {
  const { id, status, voidReason, locked, loadId } = ticket;
  const run = useCommand();
  const mayBringBack = useMay(locked ? 'finance' : 'member');

  async function bringBack(): Promise<void> {
    const isSure = await confirm({
      title: 'Bring this ticket back?',
      message:
        'It counts again, as shown here, toward its contract and its bin. If it lacks something, it becomes a Draft.',
      yes: 'Bring it back',
    });
    if (isSure) await run({ name: 'ticket.unvoid', input: { id } });
  }

  return (
    <>
      {loadId && <InBinNotice loadId={loadId} />}
      {status === 'void' && !loadId && (
        <Notice
          tone="danger"
          icon={Ban}
          title="Void: it counts toward nothing"
          message={voidReason ?? 'No reason was given.'}
        >
          {mayBringBack && (
            <ButtonRow>
              <Button size="small" label="Bring back" onPress={bringBack} />
            </ButtonRow>
          )}
        </Notice>
      )}
      <FlagNotice ticket={ticket} />
      <ShrinkCheck ticket={ticket} />
    </>
  );
}

export function LockedNotice(): ReactElement {
  return (
    <Notice
      icon={Lock}
      title="Locked"
      message="A payment is tied to this ticket. Only people with the finance permission can edit or void it, and nobody can delete it."
    />
  );
}
