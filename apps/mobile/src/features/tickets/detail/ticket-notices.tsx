import { type Ticket, twinsOf } from '@grain/ledger';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useCommand, useFarmQuery } from '@/features/session';
import { Button, ButtonRow, Notice } from '@/ui';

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
          label="It is right"
          onPress={() => run({ name: 'ticket.dismissFlags', input: { id: ticket.id } })}
        />
      </ButtonRow>
    </Notice>
  );
}

export function TicketNotices({ ticket }: { ticket: Ticket }): ReactElement {
  const { status, voidReason } = ticket;
  return (
    <>
      {status === 'void' && (
        <Notice
          tone="danger"
          icon={Ban}
          title="Void: it counts toward nothing"
          message={voidReason ?? 'No reason was given.'}
        />
      )}
      <FlagNotice ticket={ticket} />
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
