/** Storing a ticket's photos. An original is written once, and only the picture cut from it is ever replaced. */
import { type Command, FIRST_ORIGINAL, type Ticket } from '@grain/ledger';
import type { PhotoStore, RecordStore } from '@grain/sync';

import { newId } from '@/features/session';
import { BadPhoto } from '@/platform/photo';

export interface Stores {
  records: RecordStore;
  photos: PhotoStore;
}

type How = Ticket['photoChanges'][number]['how'];

export async function submit({ records }: Stores, command: Command): Promise<void> {
  const outcome = await records.submit(command);
  if (!outcome.ok) throw new BadPhoto(outcome.refusal.message);
}

/** Puts another picture on a ticket, and says so in its history. */
export async function replacePicture(
  stores: Stores,
  id: string,
  originalId: string,
  how: How,
  jpeg: Uint8Array,
): Promise<void> {
  const { photos } = stores;
  const [picture, first] = [
    { kind: 'ticket', id } as const,
    { kind: 'ticket', id, originalId: FIRST_ORIGINAL } as const,
  ];
  // A picture from format 1 has no original, and until it is sent this device has the only copy.
  const isOnlyCopy = photos.isPending(picture) && !(await photos.load(first).catch(() => null));
  const earlier = isOnlyCopy && (await photos.load(picture));
  if (earlier) await photos.save(first, earlier);

  await submit(stores, { name: 'ticket.changePhoto', input: { id, changeId: newId(), originalId, how } });
  await photos.save(picture, jpeg);
}

/** Stores a photo as it was taken, with a Draft if the ticket is new. Answers the original's id. */
export async function storeOriginal(stores: Stores, id: string, jpeg: Uint8Array): Promise<string> {
  const { records, photos } = stores;
  const ticket = await records.farm.get('tickets', id);
  const originalId = ticket?.photoKey ? newId() : FIRST_ORIGINAL;
  const [picture, original] = [{ kind: 'ticket', id } as const, { kind: 'ticket', id, originalId } as const];
  await photos.save(original, jpeg);
  if (ticket?.photoKey) {
    await replacePicture(stores, id, originalId, 'retaken', jpeg);
    return originalId;
  }

  await photos.save(picture, jpeg);
  const changes = { hasPhoto: true, ...(!ticket && { status: 'draft' }) } as const;
  try {
    await submit(stores, { name: 'ticket.save', input: { id, isNew: !ticket, changes } });
  } catch (error) {
    if (!ticket) await Promise.all([photos.discard(picture), photos.discard(original)]);
    throw error;
  }
  return originalId;
}
