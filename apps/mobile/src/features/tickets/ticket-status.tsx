import type { Ticket } from '@grain/ledger';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ComponentProps, ReactElement } from 'react';

import { PendingMark } from '@/features/sync';
import { Chip, Inline } from '@/ui';

export const STATUS_CHIPS = {
  draft: { label: 'Draft', tone: 'warning', icon: PencilLine },
  reviewed: { label: 'Reviewed', tone: 'good' },
  void: { label: 'Void', tone: 'danger', icon: Ban },
} satisfies Record<Ticket['status'], ComponentProps<typeof Chip>>;

/** The status chip, and whether the ticket is flagged or still to be sent. `compact` suits a table's cell. */
export function TicketStatus({ ticket, compact }: { ticket: Ticket; compact?: boolean }): ReactElement {
  return (
    <Inline>
      {ticket.loadId ? <Chip label="In a bin" tone="good" /> : <Chip {...STATUS_CHIPS[ticket.status]} />}
      {ticket.flagged && <Chip label="Flagged" tone="warning" icon={Flag} />}
      <PendingMark table="tickets" id={ticket.id} compact={compact} />
    </Inline>
  );
}
