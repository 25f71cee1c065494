/** A ticket is locked for as long as any check that stands has paid on it. */
import type { StagedFarm } from '../kernel/staged-farm';
import type { Sale } from './records';

export async function relock(
  farm: StagedFarm,
  saleId: string,
  before: Sale | undefined,
  after: Sale | undefined,
): Promise<void> {
  const [was, is] = [new Set(before?.paidTicketIds), new Set(after?.paidTicketIds)];
  for (const ticketId of new Set([...was, ...is])) {
    const ticket = was.has(ticketId) !== is.has(ticketId) && (await farm.get('tickets', ticketId));
    if (!ticket) continue;
    const others = (ticket.paidSaleIds ?? []).filter((id) => id !== saleId);
    const saleIds = is.has(ticketId) ? [...others, saleId].sort() : others;
    const locked = saleIds.length > 0;
    await farm.put('tickets', { ...ticket, locked, paidSaleIds: locked ? saleIds : null });
  }
}
