/** A ticket from the farm's own scale is no delivery. Its weights become a load into a bin, and it stays for its photo. */
import { moveInput, referencesOfMove } from '../bins/move-input';
import { defineCommand, question, type Work } from '../kernel/command';
import { addFlags, CONFLICT } from '../kernel/flag';
import { blocked, done, isRefused, notFound, type Warning } from '../kernel/outcome';
import * as input from '../values/input';
import { logWithDraws } from './early-draws';
import { numberKeyOf } from './number';
import type { Ticket } from './records';
import { wasSavedSince } from './void-ticket';
import { writeTicket } from './write-ticket';

const SOLD_AND_BINNED = {
  code: CONFLICT,
  message:
    'Someone else logged this ticket as a load into a bin, so it counts twice. Void the one that is wrong.',
};

const BINNED_UNSEEN = {
  code: 'voided_unseen',
  message:
    'This ticket was logged into a bin by someone who had not seen its latest changes. Check that load.',
};

async function scannedBefore({ farm }: Work, { id, ticketNo }: Ticket): Promise<Warning[]> {
  const key = numberKeyOf(ticketNo);
  const alike = ticketNo ? await farm.range('tickets', { index: 'byNumber', from: key, to: key }) : [];
  const twin = alike.find((other) => other.id !== id && other.loadId);
  const message = `Ticket ${ticketNo} is already in a bin.`;
  return twin ? [{ code: 'duplicate', message, recordId: twin.id }] : [];
}

export const ticketIntoBin = defineCommand({
  kind: 'action',
  table: 'tickets',
  permission: 'member',
  defersTotals: true,
  input: moveInput.omit({ type: true, measuredBu: true, toBinId: true }).extend({ loadId: input.id }),
  refersTo: referencesOfMove,
  async run(work, { id, loadId, ...load }) {
    const ticket = await work.farm.get('tickets', id);
    // A load that was logged with no signal stands, though its Draft was deleted meanwhile.
    if (!ticket && work.arrival !== 'pushed') return notFound('ticket');
    if (ticket?.loadId) return done(id);
    const isSold = ticket?.status === 'reviewed';
    if (isSold && work.arrival === 'asked')
      return blocked('not_a_draft', 'This ticket is saved as a load to a buyer. Void it first');
    const flags = question(work, ticket ? await scannedBefore(work, ticket) : []);
    if (isRefused(flags)) return flags;

    const move = { ...load, id: loadId, type: 'in', measuredBu: null, toBinId: null } as const;
    const outcome = await logWithDraws(work, move, ticket?.id);
    if (!outcome.ok) return outcome;
    if (isSold) await writeTicket(work, addFlags(ticket, [SOLD_AND_BINNED]));
    else if (ticket) {
      const binned: Ticket = { ...ticket, status: 'void', voidReason: 'Logged as a load into a bin', loadId };
      await writeTicket(
        work,
        addFlags(binned, wasSavedSince(work, ticket) ? [...flags, BINNED_UNSEEN] : flags),
      );
    }
    return done(id, outcome.notices);
  },
});
