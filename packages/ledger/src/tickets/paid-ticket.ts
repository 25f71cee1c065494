/** What changing a ticket does to a sale of stored grain that it is part of, and to the money that was paid on it. */
import type { FarmReader } from '../kernel/farm-reader';
import type { Notice, Warning } from '../kernel/outcome';
import { DECIMALS, ratio, subtract, sumOf } from '../values/exact';
import { formatBushels, formatDollars } from '../values/format';
import { deliveriesOf } from './deliveries';
import type { Part, Ticket } from './records';

/** A part stays in its lot for as long as it is sold on the lot's terms. */
export function withLotsKept(before: Ticket, after: Ticket): Part[] {
  const isSameGrain = after.buyerId === before.buyerId && after.crop === before.crop;
  const lotOf = (part: Part): string | null => {
    const was = before.allocations.find(({ id }) => id === part.id);
    const isSame =
      was?.kind === part.kind && was.contractId === part.contractId && was.unitPrice === part.unitPrice;
    return isSame && isSameGrain ? was.lotId : null;
  };
  const isKept = after.allocations.every((part) => part.lotId === lotOf(part));
  return isKept ? after.allocations : after.allocations.map((part) => ({ ...part, lotId: lotOf(part) }));
}

export async function moneyWarnings(farm: FarmReader, before: Ticket, after: Ticket): Promise<Warning[]> {
  const warnings: Warning[] = [];
  if (before.locked && after.buyerId !== before.buyerId) {
    const [was, is] = await Promise.all(
      [before, after].map(({ buyerId }) => farm.get('buyers', buyerId ?? '')),
    );
    const message = `This load was paid by ${was?.name}. The check stays theirs, and still counts as paying it. If ${is?.name} wrote that check, correct it too.`;
    warnings.push({ code: 'moves_money', message });
  }
  const isRepriced = (part: Part): boolean =>
    after.allocations.some(
      ({ id, unitPrice }) => id === part.id && unitPrice && unitPrice !== part.unitPrice,
    );
  if (before.allocations.some((part) => part.lotId && part.unitPrice && isRepriced(part))) {
    const message =
      'This load is part of a sale of stored grain, and only this load will change. To change the price of all of it, open the sale.';
    warnings.push({ code: 'changes_price', message });
  }
  return warnings;
}

/** For a paid ticket that is about to be `after`: the money that will then be on bushels that it no longer has. */
export async function paidBushelsRemoved(farm: FarmReader, before: Ticket, after: Ticket): Promise<Notice[]> {
  const notices: Notice[] = [];
  for (const saleId of before.paidSaleIds ?? []) {
    const onSale = (ticket: Ticket): number =>
      sumOf(deliveriesOf(ticket), ({ destination, bushels }) => (destination === saleId ? bushels : 0));
    if (onSale(after) >= onSale(before)) continue;
    const lines = (await farm.range('payments', { index: 'bySale', key: [saleId] }))
      .flatMap(({ status, lines }) => (status === 'recorded' ? lines : []))
      .filter(({ ticketId }) => ticketId === before.id);
    const paidBu = sumOf(lines, (line) => line.bushels);
    const removedBu = subtract(paidBu, onSale(after));
    if (removedBu <= 0) continue;
    const dollars = ratio([sumOf(lines, (line) => line.dollars), removedBu], [paidBu], DECIMALS.dollars);
    const message = `${formatDollars(dollars)} was paid on the ${formatBushels(removedBu)} bu removed. It comes off what is owed on that sale, or shows as overpaid.`;
    notices.push({ code: 'paid_bushels_removed', message });
  }
  return notices;
}
