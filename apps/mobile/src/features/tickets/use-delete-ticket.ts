import { useCommand, useFarm } from '@/features/session';
import type { StatusTarget } from '@/ui';

/** Deletes a ticket, and this device's copy of its photo. */
export function useDeleteTicket(): (id: string, form?: StatusTarget) => Promise<boolean> {
  const { photos } = useFarm();
  const run = useCommand();
  return async (id, form) => {
    const { ok } = await run({ name: 'ticket.delete', input: { id } }, form);
    if (ok) await photos.discard({ kind: 'ticket', id });
    return ok;
  };
}
