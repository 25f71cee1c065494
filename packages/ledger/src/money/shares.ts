/** A check's share on one sale, given as a whole: its cash, its deductions and the tickets that it names. */
import { z } from 'zod';
import { add, subtract, sumOf } from '../values/exact';
import * as input from '../values/input';
import { BLANK_LINE, type EnteredLine, MAX_LINES_PER_CHECK, TOO_MANY_LOADS } from './check-fields';
import { apportion, totalOf } from './deductions';
import { worthPaid } from './figure-check';
import { loadsOf } from './loads';
import type { Deduction, Payment } from './records';
import type { SaleFacts } from './sale';

export const paidTickets = z
  .array(
    z.object({
      ticketId: input.anyId,
      bushels: input.required(input.bushels('Bushels paid'), 'Enter the bushels paid'),
    }),
  )
  .max(MAX_LINES_PER_CHECK, TOO_MANY_LOADS);

export interface Share {
  paymentId?: string;
  saleId: string | null;
  tickets: z.output<typeof paidTickets>;
  deductionLines: Deduction[];
  /** The cash. If it is not known, the tickets are paid at the farm's prices. */
  amount: number | null;
}

/** The bushels that a payment paid on each ticket. */
export function ticketsPaidBy({ lines }: Pick<Payment, 'lines'>): Share['tickets'] {
  return lines.flatMap(({ ticketId, bushels }) => (ticketId && bushels > 0 ? { ticketId, bushels } : []));
}

/** Money short of what the tickets are worth is short on each of them. Money beyond it stays on the sale. */
export function linesOfShare(facts: SaleFacts | undefined, share: Share): EnteredLine[] {
  const { paymentId, saleId, tickets, deductionLines: deductions, amount } = share;
  const line = { ...BLANK_LINE, ...(paymentId && { paymentId }), saleId };
  const credit = amount === null ? null : add(amount, totalOf(deductions));
  if (tickets.length === 0) return [{ ...line, dollars: credit, deductions }];

  const loads = new Map((facts ? loadsOf(facts) : []).map((load) => [load.ticketId, load]));
  const worths = tickets.map(({ ticketId, bushels }) =>
    worthPaid(loads.get(ticketId), loads.get(ticketId)?.paidBu ?? 0, bushels),
  );
  const worth = sumOf(worths, (each) => each);
  const isPriced = !worths.includes(null);
  const weights = tickets.map(({ bushels }, at) => (isPriced ? (worths[at] ?? 0) : bushels));
  const paid = credit === null || (isPriced && credit >= worth) ? worths : apportion(credit, weights);
  const rest =
    credit === null
      ? 0
      : subtract(
          credit,
          sumOf(paid, (each) => each),
        );
  return [
    ...tickets.map((ticket, at) => ({
      ...line,
      ...ticket,
      dollars: credit === null ? null : (paid[at] ?? 0),
    })),
    ...(rest !== 0 || deductions.length > 0 ? [{ ...line, dollars: rest, deductions, isAdvance: true }] : []),
  ];
}
