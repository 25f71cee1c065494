import type { Flag } from '../kernel/flag';
import { formatNumber } from '../values/format';
import { type TicketChanges, WEIGHT_FIELDS } from './changes';
import { figureTicket, problemsWith } from './figure';
import type { Ticket } from './records';

const BUSHEL_FIELDS: readonly string[] = [...WEIGHT_FIELDS, 'netBushels'];

function weightsFlag({ grossLbs, tareLbs }: Ticket): Flag {
  const show = (lbs: number | null): string => (lbs === null ? 'blank' : formatNumber(lbs));
  const lost = `gross ${show(grossLbs)} and tare ${show(tareLbs)}`;
  return {
    code: 'weights_conflict',
    message: `Two edits together gave ${lost}, so the earlier weights were kept.`,
  };
}

/**
 * Changes that were sound on their device can clash with somebody else's. Then the earlier values of the clashing
 * fields stay, the other changes go through, and a ticket that is left incomplete stays a Draft.
 */
export function mergeTicket(
  before: Ticket,
  changes: TicketChanges,
  lbsPerBu: number | null,
): { ticket: Ticket; flags: Flag[] } {
  const merged = figureTicket(before, changes, lbsPerBu);
  const clashing = problemsWith(merged).map((problem) => problem.field);
  if (clashing.length === 0) return { ticket: merged, flags: [] };

  const weightsClash = clashing.some((field) => BUSHEL_FIELDS.includes(field));
  const dropped = weightsClash ? [...clashing, ...BUSHEL_FIELDS] : clashing;
  const kept = Object.fromEntries(Object.entries(changes).filter(([field]) => !dropped.includes(field)));
  const ticket = figureTicket(before, kept, lbsPerBu);
  const flag = weightsClash
    ? weightsFlag(merged)
    : { code: 'incomplete', message: 'An edit left a needed field blank. Check this ticket.' };
  return {
    ticket: problemsWith(ticket).length > 0 ? { ...ticket, status: before.status } : ticket,
    flags: [flag],
  };
}
