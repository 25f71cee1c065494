import type { Delivery } from '../tickets/records';
import { add, DECIMALS, divide, subtract, sumOf } from '../values/exact';
import type { Payment } from './records';

export function bushelsByTicket(parts: { ticketId: string; bushels: number }[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { ticketId, bushels } of parts) totals.set(ticketId, add(totals.get(ticketId) ?? 0, bushels));
  return totals;
}

/**
 * The bushels paid on each of a sale's tickets. Money that names no ticket covers the oldest unpaid bushels first,
 * once the sale has a price to count them by.
 */
export function paidBushels(
  deliveries: Delivery[],
  payments: Payment[],
  pricePerBu: number | null,
): Map<string, number> {
  const paid = bushelsByTicket(payments.flatMap((payment) => payment.tickets));
  const unnamed = sumOf(payments, ({ tickets, amount, deductions }) =>
    tickets.length > 0 ? 0 : add(amount, deductions),
  );
  if (!pricePerBu || unnamed <= 0) return paid;

  let left = divide(unnamed, pricePerBu, DECIMALS.bushels);
  for (const [ticketId, bushels] of bushelsByTicket(deliveries)) {
    const already = paid.get(ticketId) ?? 0;
    const covered = Math.min(left, subtract(bushels, already));
    if (covered <= 0) continue;
    paid.set(ticketId, add(already, covered));
    left = subtract(left, covered);
  }
  return paid;
}
