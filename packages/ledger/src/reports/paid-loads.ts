import { bushelsByTicket, creditOf, paidBushels } from '../money/coverage';
import type { Payment } from '../money/records';
import type { SaleFacts } from '../money/sale';
import { add, DECIMALS, divide, subtract } from '../values/exact';

export interface PaidLoad {
  payment: Payment;
  ticketId: string;
  bushels: number;
}

/** Which payment paid for which bushels. Those that name no ticket share out what they cover in turn. */
export function paidLoads({ terms, deliveries, payments }: SaleFacts): PaidLoad[] {
  const paid = payments.flatMap((payment) => payment.tickets.map((ticket) => ({ payment, ...ticket })));
  const unnamed = payments.filter((payment) => payment.tickets.length === 0);
  if (unnamed.length === 0 || !terms.pricePerBu) return paid;

  const named = bushelsByTicket(paid);
  const covered = paidBushels(deliveries, payments, terms.pricePerBu);
  const newestFirst = [...bushelsByTicket(deliveries).keys()].reverse().map((ticketId) => ({
    ticketId,
    left: subtract(covered.get(ticketId) ?? 0, named.get(ticketId) ?? 0),
  }));
  let [credited, spentBu] = [0, 0];
  for (const payment of unnamed) {
    credited = add(credited, creditOf(payment));
    const boughtBu = divide(credited, terms.pricePerBu, DECIMALS.bushels);
    for (let load = newestFirst.at(-1); load && spentBu < boughtBu; load = newestFirst.at(-1)) {
      const bushels = Math.min(load.left, subtract(boughtBu, spentBu));
      if (bushels > 0) paid.push({ payment, ticketId: load.ticketId, bushels });
      spentBu = add(spentBu, bushels);
      load.left = subtract(load.left, bushels);
      if (load.left === 0) newestFirst.pop();
    }
  }
  return paid;
}
