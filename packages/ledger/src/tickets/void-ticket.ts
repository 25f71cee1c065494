import { byId, defineCommand, nothingElse, withReason, type Work } from '../kernel/command';
import { addFlags, answerFlags, type Flag, setFlags } from '../kernel/flag';
import { blocked, done, notFound, type Notice } from '../kernel/outcome';
import { ticketFields } from './changes';
import { unflagLastTwin } from './duplicates';
import { problemsWith } from './figure';
import { isAsRead } from './late-edits';
import { paidBushelsRemoved } from './paid-ticket';
import type { Ticket } from './records';
import { changeTicket, EDITED_WHEN_VOID, lockedOut } from './save-ticket';
import { writeTicket } from './write-ticket';

const VOIDED_UNSEEN: Flag = {
  code: 'voided_unseen',
  message:
    'This ticket was thrown out by someone who had not seen its latest changes. If the load is real, bring it back.',
};

/** Somebody has reviewed or corrected the load since this person saw it. A reading that came late is nobody. */
export function wasSavedSince({ changedSince }: Work, ticket: Ticket): boolean {
  return changedSince.some((field) => field in ticketFields.shape && !isAsRead(ticket, field));
}

async function reverse(work: Work, ticket: Ticket, voidReason: string | null): Promise<Notice[]> {
  if (ticket.status === 'void') return [];
  await unflagLastTwin(work, ticket);
  const voided = answerFlags<Ticket>({ ...ticket, status: 'void', voidReason }, work.seen);
  const flagged = addFlags(voided, wasSavedSince(work, ticket) ? [VOIDED_UNSEEN] : []);
  return [...(await paidBushelsRemoved(work.farm, ticket, voided)), ...(await writeTicket(work, flagged))];
}

export const voidTicket = defineCommand({
  kind: 'action',
  table: 'tickets',
  permission: 'member',
  defersTotals: true,
  input: withReason,
  refersTo: nothingElse,
  async run(work, { id, reason }) {
    const ticket = await work.farm.get('tickets', id);
    if (!ticket) return notFound('ticket');
    return lockedOut(work, ticket) ?? done(id, await reverse(work, ticket, reason));
  },
});

/** Makes a void ticket count again, or a Draft if it lacks something. What no longer fits is flagged, not asked. */
export const unvoidTicket = defineCommand({
  kind: 'action',
  table: 'tickets',
  permission: 'member',
  defersTotals: true,
  input: byId,
  refersTo: nothingElse,
  async run(work, { id }) {
    const ticket = await work.farm.get('tickets', id);
    // After a restore, the void that this undoes may still be on its way.
    if (!ticket || (ticket.status !== 'void' && work.arrival === 'resent')) return notFound('ticket');
    if (ticket.status !== 'void') return done(id);
    if (ticket.loadId) return blocked('in_a_bin', 'This ticket is a load in a bin. Void that load first');
    const flags = ticket.flags.filter(
      ({ code }) => code !== VOIDED_UNSEEN.code && code !== EDITED_WHEN_VOID.code,
    );
    const draft = setFlags<Ticket>({ ...ticket, status: 'draft', voidReason: null }, flags);
    const status = problemsWith({ ...ticket, status: 'reviewed' }).length > 0 ? 'draft' : 'reviewed';
    return changeTicket({ ...work, arrival: 'pushed' }, draft, { status });
  },
});

export const deleteTicket = defineCommand({
  kind: 'delete',
  table: 'tickets',
  permission: 'owner',
  defersTotals: true,
  input: byId,
  refersTo: nothingElse,
  async run(work, { id }) {
    const ticket = await work.farm.get('tickets', id);
    if (!ticket) return notFound('ticket');
    if (ticket.locked) return blocked('locked', "This ticket is tied to a payment, so it can't be deleted");
    // A deletion cannot be taken back, so one that is made blind only voids.
    if (wasSavedSince(work, ticket)) return done(id, await reverse(work, ticket, 'Deleted'));
    const notices = await reverse(work, ticket, null);
    await work.farm.delete('tickets', id);
    return done(id, notices);
  },
});
