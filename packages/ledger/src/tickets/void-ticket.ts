import { byId, defineCommand, nothingElse, withReason, type Work } from '../kernel/command';
import { setFlags } from '../kernel/flag';
import { blocked, done, notFound, type Notice } from '../kernel/outcome';
import { unflagLastTwin } from './duplicates';
import type { Ticket } from './records';
import { lockedOut } from './save-ticket';
import { writeTicket } from './write-ticket';

async function reverse(work: Work, ticket: Ticket, voidReason: string | null): Promise<Notice[]> {
  if (ticket.status === 'void') return [];
  await unflagLastTwin(work, ticket);
  return writeTicket(work, setFlags({ ...ticket, status: 'void', voidReason }, []));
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

export const deleteTicket = defineCommand({
  kind: 'delete',
  table: 'tickets',
  permission: 'owner',
  input: byId,
  refersTo: nothingElse,
  async run(work, { id }) {
    const ticket = await work.farm.get('tickets', id);
    if (!ticket) return notFound('ticket');
    if (ticket.locked) return blocked('locked', "This ticket is tied to a payment, so it can't be deleted");
    const notices = await reverse(work, ticket, null);
    await work.farm.delete('tickets', id);
    return done(id, notices);
  },
});
