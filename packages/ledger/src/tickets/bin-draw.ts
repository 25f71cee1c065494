import { applyOrHold, BLANK_MOVEMENT, setStatus } from '../bins/post';
import type { Movement } from '../bins/records';
import { stamp, type Work } from '../kernel/command';
import type { Notice } from '../kernel/outcome';
import { add } from '../values/exact';
import type { Ticket } from './records';

type Draw = Pick<Movement, 'binId' | 'crop' | 'date' | 'changeBu'>;

export function drawSourceId(ticketId: string): string {
  return `ticket:${ticketId}`;
}

export function drawOf(ticket: Ticket | undefined): (Draw & Pick<Movement, 'cropYear'>) | undefined {
  if (ticket?.status !== 'reviewed' || !ticket.binId || !ticket.date || !ticket.netBushels) return undefined;
  const { binId, crop, cropYear, date, netBushels } = ticket;
  return { binId, crop, cropYear, date, changeBu: -netBushels };
}

/** The smallest set of movements that turns what was drawn into what should be. */
function corrections(applied: Draw[], wanted: Draw | undefined): Draw[] {
  const undone = applied.map((draw) => ({ ...draw, changeBu: -draw.changeBu }));
  const net = new Map<string, Draw>();
  for (const { binId, crop, date, changeBu } of wanted ? [...undone, wanted] : undone) {
    const key = `${binId} ${crop} ${date}`;
    net.set(key, { binId, crop, date, changeBu: add(net.get(key)?.changeBu ?? 0, changeBu) });
  }
  return [...net.values()].filter((draw) => draw.changeBu !== 0);
}

/**
 * Brings the bins in line with a ticket that was saved, edited or voided. Applied movements are reversed, never
 * erased. What does not fit is held and the ticket stands: the scale is surer than the book.
 */
export async function drawForTicket(work: Work, ticket: Ticket): Promise<Notice[]> {
  const { farm } = work;
  const sourceId = drawSourceId(ticket.id);
  const earlier = await farm.range('movements', { index: 'bySource', key: [sourceId] });
  const having = (status: Movement['status']): Movement[] => earlier.filter((leg) => leg.status === status);
  await setStatus(farm, having('held'), 'void');
  const { cropYear } = ticket;
  for (const leg of having('applied')) await farm.put('movements', { ...leg, cropYear });

  const byBinAndCrop = new Map<string, Movement[]>();
  corrections(having('applied'), drawOf(ticket)).forEach((draw, at) => {
    const leg: Movement = {
      // Not after the spreads: V8 is slow to add fields to an object that begins with one.
      id: `${sourceId}:${earlier.length + at + 1}`,
      ...BLANK_MOVEMENT,
      ...draw,
      ...stamp(work),
      type: draw.changeBu < 0 ? 'out' : 'in',
      bushels: Math.abs(draw.changeBu),
      ticketId: ticket.id,
      cropYear,
      sourceId,
      // The ticket's own place in its day keeps a correction on the same side of a count as the load was.
      entry: ticket.entry,
    };
    const key = `${draw.binId} ${draw.crop}`;
    byBinAndCrop.set(key, [...(byBinAndCrop.get(key) ?? []), leg]);
  });

  const notices: Notice[] = [];
  for (const legs of byBinAndCrop.values()) {
    const misfit = await applyOrHold(farm, legs);
    if (misfit)
      notices.push({ ...misfit, message: `${misfit.message}. The ticket is saved; the bin needs a count.` });
  }
  return notices;
}
