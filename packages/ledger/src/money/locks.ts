/** A ticket is locked for as long as any sale's payments name or cover it. */
import { deliveries as deliveryTable } from '../deliveries/records';
import { compareRows } from '../kernel/position';
import type { StagedFarm } from '../kernel/staged-farm';
import { deliveriesOf } from '../tickets/deliveries';
import type { Ticket } from '../tickets/records';
import { add } from '../values/exact';
import { paidBushels } from './coverage';
import type { Sale } from './records';
import type { SaleFacts } from './sale';

function mayCoverLess(before: Sale, after: Sale | undefined, stillPaid: Set<string>): boolean {
  const credit = add(before.paid, before.deductions);
  if (credit === 0) return false;
  if (!after || before.paidTicketIds.some((id) => !stillPaid.has(id))) return true;
  return add(after.paid, after.deductions) < credit || after.pricePerBu !== before.pricePerBu;
}

/**
 * Voiding a ticket passes its money on to the next load, but it was paid all the same. It stays locked for as long
 * as the payments would cover it, had it not been voided.
 */
function coveredThoughVoid(voided: Ticket[], { terms, deliveries, payments }: SaleFacts): Ticket[] {
  const unvoided = voided
    .flatMap((ticket) => deliveriesOf({ ...ticket, status: 'reviewed' }))
    .filter(({ destination }) => destination === terms.id);
  const oldestFirst = deliveryTable.indexes.byDestination;
  const hauled = [...deliveries, ...unvoided].sort((a, b) => compareRows(oldestFirst, a, b));
  const covered = paidBushels(hauled, payments, terms.pricePerBu);
  return voided.filter(({ id }) => covered.has(id));
}

export async function relock(
  farm: StagedFarm,
  saleId: string,
  before: Sale | undefined,
  after: Sale | undefined,
  facts: SaleFacts | undefined,
): Promise<void> {
  const [was, is] = [new Set(before?.paidTicketIds), new Set(after?.paidTicketIds)];
  if (before && mayCoverLess(before, after, is)) {
    const allVoid = await farm.range('tickets', { index: 'byStatus', key: ['void'] });
    const voided = allVoid.filter(({ paidSaleIds }) => paidSaleIds?.includes(saleId));
    for (const { id } of voided) was.add(id);
    for (const { id } of facts ? coveredThoughVoid(voided, facts) : []) is.add(id);
  }
  for (const ticketId of new Set([...was, ...is])) {
    const ticket = was.has(ticketId) !== is.has(ticketId) && (await farm.get('tickets', ticketId));
    if (!ticket) continue;
    const others = (ticket.paidSaleIds ?? []).filter((id) => id !== saleId);
    const saleIds = is.has(ticketId) ? [...others, saleId].sort() : others;
    const locked = saleIds.length > 0;
    await farm.put('tickets', { ...ticket, locked, paidSaleIds: locked ? saleIds : null });
  }
}
