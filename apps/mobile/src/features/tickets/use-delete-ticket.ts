import { originalsOf } from '@grain/ledger';

import { useCommand, useFarm } from '@/features/session';
import type { StatusTarget } from '@/ui';

/** Deletes a ticket, and this device's copies of its photos. */
export function useDeleteTicket(): (id: string, form?: StatusTarget) => Promise<boolean> {
  const { records, photos } = useFarm();
  const run = useCommand();
  return async (id, form) => {
    const ticket = await records.farm.get('tickets', id);
    const { ok } = await run({ name: 'ticket.delete', input: { id } }, form);
    if (!ok || !ticket) return ok;
    for (const originalId of [undefined, ...originalsOf(ticket)])
      await photos.discard({ kind: 'ticket', id, originalId });
    return ok;
  };
}
