import type { FarmReader, Ticket } from '@grain/ledger';
import { router } from 'expo-router';

import { goBack } from '@/ui';

/** Where Save can lead. */
export const AFTER_SAVE = {
  list: () => router.dismissTo('/tickets'),
  back: goBack,
  scan: () => router.replace('/scan'),
  another: () => router.replace('/tickets/new'),
};

/** The Drafts made after this one, oldest first: the rest of a glovebox. */
export async function draftsAfter(farm: FarmReader, id: string): Promise<Ticket[]> {
  const { entry = Infinity } = (await farm.get('tickets', id)) ?? {};
  const drafts = await farm.range('tickets', { index: 'byStatus', key: ['draft'] });
  return drafts.filter((draft) => draft.entry > entry).sort((a, b) => a.entry - b.entry);
}

export function reviewNext(next: Ticket | undefined): void {
  if (next) router.replace(`/tickets/${next.id}/review?then=next`);
  else AFTER_SAVE.list();
}
