/** A ticket shows one picture, cropped and upright. Every photo taken of it is also kept as it was taken: an original. */
import { byId, defineCommand, nothingElse } from '../kernel/command';
import { blocked, done, notFound } from '../kernel/outcome';
import * as input from '../values/input';
import { withoutReading } from './ai-fields';
import { figureTicket } from './figure';
import type { Ticket } from './records';
import { lockedOut } from './save-ticket';
import { photoChangeSchema } from './shapes';
import { writeTicket } from './write-ticket';

/** The id of a ticket's first photo, which needs no entry in `photoChanges`. */
export const FIRST_ORIGINAL = 'first';
const MOST_CHANGES = 100;

type Photographed = Pick<Ticket, 'photoKey' | 'photoChanges'>;

/** Oldest first. */
export function originalsOf({ photoKey, photoChanges }: Photographed): string[] {
  return photoKey ? [...new Set([FIRST_ORIGINAL, ...photoChanges.map(({ originalId }) => originalId)])] : [];
}

/** The original that the ticket's picture was cut from. */
export function shownOriginal({ photoChanges }: Photographed): string {
  return photoChanges.at(-1)?.originalId ?? FIRST_ORIGINAL;
}

/** Under the farm's folder. */
export function originalKey(ticketId: string, originalId: string): string {
  return `tickets/originals/${ticketId}.${originalId}.jpg`;
}

/** Notes that a ticket's picture is now another. The pictures themselves travel apart. */
export const changePhoto = defineCommand({
  kind: 'action',
  table: 'tickets',
  permission: 'member',
  defersTotals: true,
  input: byId.extend({ changeId: input.id, originalId: input.id, how: photoChangeSchema.shape.how }),
  refersTo: nothingElse,
  async run(work, { id, changeId, originalId, how }) {
    const ticket = await work.farm.get('tickets', id);
    if (!ticket) return work.arrival === 'pushed' ? done(id) : notFound('ticket');
    if (ticket.photoChanges.some((change) => change.id === changeId)) return done(id);
    // One that was pushed has happened, and leaving it out would only hide its original.
    const refused = work.arrival === 'asked' && lockedOut(work, ticket);
    if (refused) return refused;
    if (ticket.photoChanges.length >= MOST_CHANGES) {
      return blocked('too_many_photos', `A ticket’s photo can be changed ${MOST_CHANGES} times at most`);
    }

    // Another photo may be of another ticket, so nothing that was read from the last one stays.
    const isStale = ticket.status === 'draft' && originalId !== shownOriginal(ticket);
    const changed = figureTicket(isStale ? withoutReading(ticket) : ticket, { hasPhoto: true }, null);
    await writeTicket(work, {
      ...changed,
      photoChanges: [...ticket.photoChanges, { id: changeId, originalId, how }],
    });
    return done(id);
  },
});
