import type { Ticket } from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { History } from '@/features/history';
import { useMay } from '@/features/session';
import { Button, ButtonRow, confirm, goBack, Later, Screen, toast } from '@/ui';

import { MissingTicket } from '../missing-ticket';
import { ticketTitle } from '../open-ticket';
import { BesidePhoto, useMayEdit, useTicketPhoto } from '../ticket-photo';
import { useDeleteTicket } from '../use-delete-ticket';
import { useTicket } from '../use-ticket';
import { TicketEffects } from './ticket-effects';
import { TicketFacts, TicketHeadline } from './ticket-facts';
import { LockedNotice, TicketNotices } from './ticket-notices';
import { VoidSheet } from './void-sheet';

function TicketDetail({ ticket }: { ticket: Ticket }): ReactElement {
  const photo = useTicketPhoto(ticket);
  const mayEdit = useMayEdit(ticket);
  const mayDelete = useMay('owner') && !ticket.locked;
  const deleteTicket = useDeleteTicket();
  const [isVoiding, setIsVoiding] = useState(false);

  async function askToDelete(): Promise<void> {
    const isSure = await confirm({
      title: 'Delete this ticket?',
      message:
        'The ticket and its photo are removed for everyone, and its bushels are reversed. To keep a record, void it instead.',
      yes: 'Delete ticket',
      danger: true,
    });
    if (!isSure || !(await deleteTicket(ticket.id))) return;
    toast.success(`${ticketTitle(ticket)} deleted`);
    goBack();
  }

  const edit = {
    label: ticket.status === 'draft' ? 'Review' : 'Edit',
    icon: Pencil,
    onPress: () => router.push(`/tickets/${ticket.id}/review`),
  };
  return (
    <Screen title={ticketTitle(ticket)} scroll={false} mainAction={mayEdit ? edit : undefined}>
      <BesidePhoto
        ticket={ticket}
        photo={photo}
        notices={
          <>
            <TicketNotices ticket={ticket} />
            <TicketHeadline ticket={ticket} />
          </>
        }
      >
        <TicketEffects ticket={ticket} />
        {ticket.locked && <LockedNotice />}
        <Later>
          <TicketFacts ticket={ticket} />
          <ButtonRow>
            {mayEdit && <Button kind="danger" label="Void" icon={Ban} onPress={() => setIsVoiding(true)} />}
            {mayDelete && <Button kind="danger" label="Delete" icon={Trash} onPress={askToDelete} />}
          </ButtonRow>
          <History table="tickets" id={ticket.id} />
        </Later>
      </BesidePhoto>
      {isVoiding && <VoidSheet ticket={ticket} onClose={() => setIsVoiding(false)} />}
    </Screen>
  );
}

export function TicketScreen(): ReactElement {
  const ticket = useTicket(useLocalSearchParams<{ id: string }>().id);
  return ticket ? <TicketDetail ticket={ticket} /> : <MissingTicket isLoading={ticket === undefined} />;
}
