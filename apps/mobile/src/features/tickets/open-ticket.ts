import type { Ticket } from '@grain/ledger';
import { router } from 'expo-router';

/** A Draft opens where it can be finished. */
export function openTicket({ id, status }: Pick<Ticket, 'id' | 'status'>): void {
  router.push(status === 'draft' ? `/tickets/${id}/review` : `/tickets/${id}`);
}

export function ticketTitle({ ticketNo, isOpeningBalance }: Ticket): string {
  if (ticketNo) return `Ticket ${ticketNo}`;
  return isOpeningBalance ? 'Opening balance' : 'Ticket with no number';
}

export function retakePhoto(id: string): void {
  router.push(`/scan?for=${id}`);
}
