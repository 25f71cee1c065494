import type { Ticket } from '@grain/ledger';

import type { Names } from '@/features/lists';
import { ticketTitle } from '@/features/tickets';

interface Load {
  ticket: Ticket | null;
  binId: string | null;
}

/** "Ticket 1188, Larkspur Fork Co-op", or "Into Bin 1". */
export function loadName({ ticket, binId }: Load, names: Names): string {
  return ticket ? `${ticketTitle(ticket)}, ${names.buyer(ticket.buyerId)}` : `Into ${names.bin(binId)}`;
}
