/**
 * A load that is hauled out of a bin before its grain is on the book can take its crop year only from its date.
 * When an older harvest is then put in, and lets the draw through, the load was of that harvest.
 */
import { cropYearsIn } from '../bins/crop-years';
import { logMovement } from '../bins/move';
import { type Move, moveInput, referencesOfMove } from '../bins/move-input';
import type { Movement } from '../bins/records';
import { endOfPath } from '../bins/wet-bins';
import { defineCommand, type Work } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import type { Outcome } from '../kernel/outcome';
import { writeTicket } from './write-ticket';

/** The held draws on the bin that an In goes to, of a crop year that it has none of. */
async function drawsAwaiting(farm: FarmReader, { type, binId }: Move): Promise<Movement[]> {
  const named = type === 'in' && (await farm.get('bins', binId));
  const bin = named && (await endOfPath(farm, named));
  if (!bin || !bin.needsCount) return [];
  const held = await farm.range('movements', { index: 'byStatus', key: [bin.id, 'held'] });
  const draws = held.filter(({ ticketId }) => ticketId);
  const booked = draws.length > 0 ? await cropYearsIn(farm, bin.id) : [];
  return draws.filter((draw) => !booked.some(({ cropYear }) => cropYear === draw.cropYear));
}

/** Logs a movement, and gives its crop year to the loads that waited for it, unless a person chose theirs. */
export async function logWithDraws(work: Work, move: Move, scaleTicketId?: string): Promise<Outcome> {
  const { farm } = work;
  const awaiting = await drawsAwaiting(farm, move);
  const outcome = await logMovement(work, move, scaleTicketId);
  const cropYear = awaiting.length > 0 && (await farm.get('movements', move.id))?.cropYear;
  if (!cropYear) return outcome;
  for (const draw of awaiting.filter((each) => (each.cropYear ?? 0) > cropYear)) {
    const isApplied = (await farm.get('movements', draw.id))?.status === 'applied';
    const ticket = isApplied && draw.ticketId && (await farm.get('tickets', draw.ticketId));
    if (ticket && !ticket.isCropYearChosen) await writeTicket(work, { ...ticket, cropYear });
  }
  return outcome;
}

export const moveGrain = defineCommand({
  kind: 'action',
  table: 'movements',
  permission: 'member',
  defersTotals: true,
  input: moveInput,
  refersTo: referencesOfMove,
  run: (work, move) => logWithDraws(work, move),
});
