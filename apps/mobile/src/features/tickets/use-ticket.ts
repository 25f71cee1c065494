import type { Ticket } from '@grain/ledger';

import { useFarmQuery } from '@/features/session';

/** Undefined while it loads, and null if the farm has no such ticket. */
export function useTicket(id: string): Ticket | null | undefined {
  return useFarmQuery(async (farm) => (await farm.get('tickets', id)) ?? null, [id]);
}
