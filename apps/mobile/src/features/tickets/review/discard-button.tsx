import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useCommand, useMay } from '@/features/session';
import { confirm, IconButton } from '@/ui';

import { useDeleteTicket } from '../use-delete-ticket';
import { useOpenTicket } from './use-ticket-form';

/** For a photo that is no ticket, or one scanned twice. Only an Owner deletes, so for anyone else it voids. */
export function DiscardButton({ onDiscarded }: { onDiscarded: () => void }): ReactElement {
  const { form, ticket } = useOpenTicket();
  const isOwner = useMay('owner');
  const run = useCommand();
  const deleteTicket = useDeleteTicket();

  async function discard(): Promise<void> {
    const message = isOwner
      ? 'It is deleted, with its photo.'
      : 'It stays in the list as Void, and counts toward nothing.';
    if (!(await confirm({ title: 'Discard this Draft?', message, yes: 'Discard', danger: true }))) return;
    const input = { id: ticket.id, reason: 'Discarded before review' };
    const isDone = isOwner
      ? await deleteTicket(ticket.id, form)
      : (await run({ name: 'ticket.void', input }, form)).ok;
    if (isDone) onDiscarded();
  }
  return <IconButton onSteel icon={Trash} label="Discard this Draft" onPress={discard} />;
}
