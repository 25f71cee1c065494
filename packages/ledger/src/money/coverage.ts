import type { Delivery } from '../deliveries/records';
import { add, DECIMALS, divide, multiply, subtract, sumOf } from '../values/exact';
import type { Payment } from './records';

/** A buyer rounds each ticket, where the farm rounds each sale. */
export const ROUNDING_DOLLARS = 0.02;

/** What a payment takes off its sale's balance. */
export function creditOf({ amount, deductions }: Pick<Payment, 'amount' | 'deductions'>): number {
  return add(amount, deductions);
}

export function bushelsByTicket(parts: { ticketId: string; bushels: number }[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { ticketId, bushels } of parts) totals.set(ticketId, add(totals.get(ticketId) ?? 0, bushels));
  return totals;
}

/**
 * The bushels paid on each of a sale's tickets. Once the sale has a price, money that names no ticket first makes up
 * what the named bushels are still owed, as after an advance, and then covers the oldest unpaid bushels.
 */
export function paidBushels(
  deliveries: Delivery[],
  payments: Payment[],
  pricePerBu: number | null,
): Map<string, number> {
  const paid = bushelsByTicket(payments.flatMap((payment) => payment.tickets));
  const unnamed = sumOf(payments, (payment) => (payment.tickets.length > 0 ? 0 : creditOf(payment)));
  if (!pricePerBu || unnamed <= 0) return paid;

  const delivered = bushelsByTicket(deliveries);
  const namedBu = sumOf(paid, ([ticketId, bushels]) => Math.min(bushels, delivered.get(ticketId) ?? 0));
  const named = subtract(sumOf(payments, creditOf), unnamed);
  const owed = subtract(multiply(namedBu, pricePerBu, DECIMALS.dollars), named);
  const spare = owed > ROUNDING_DOLLARS * paid.size ? subtract(unnamed, owed) : unnamed;
  let left = divide(spare, pricePerBu, DECIMALS.bushels);
  for (const [ticketId, bushels] of delivered) {
    const already = paid.get(ticketId) ?? 0;
    const covered = Math.min(left, subtract(bushels, already));
    if (covered <= 0) continue;
    paid.set(ticketId, add(already, covered));
    left = subtract(left, covered);
  }
  return paid;
}
