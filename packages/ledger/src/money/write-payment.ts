import { stamp, type Work } from '../kernel/command';
import { addFlags } from '../kernel/flag';
import { invalidField, notFound, type Refused, type Warning } from '../kernel/outcome';
import { subtract, sumOf } from '../values/exact';
import { formatDollars } from '../values/format';
import { creditOf } from './coverage';
import type { Payment } from './records';
import { saleFacts, type SaleFacts, valueOf } from './sale';

const SALE_GONE = {
  code: 'sale_gone',
  message: "Its sale is no longer in the farm's records. Choose another.",
};

export function blankPayment(work: Work, id: string): Payment {
  return {
    id,
    saleId: null,
    buyerId: null,
    amount: 0,
    deductions: 0,
    deductionLines: [],
    tickets: [],
    date: work.today,
    method: 'Check',
    reference: null,
    settlementId: null,
    photoKey: null,
    status: 'recorded',
    reason: null,
    flags: [],
    flagged: false,
    ...stamp(work),
  };
}

function warningsFor(payment: Payment, before: Payment | undefined, facts: SaleFacts): Warning[] {
  const recordId = facts.terms.id;
  if (before?.saleId === recordId && creditOf(payment) <= creditOf(before)) return [];
  const bushels = sumOf(facts.deliveries, (delivery) => delivery.bushels);
  const due = valueOf(bushels, facts.terms.pricePerBu);
  if (due === null) {
    const message = 'This sale has no price yet, so the payment is an advance.';
    return [{ code: 'advance_on_unpriced', message, recordId }];
  }
  const others = facts.payments.filter((other) => other.id !== payment.id);
  const balance = subtract(due, sumOf(others, creditOf));
  if (creditOf(payment) <= balance) return [];
  const [over, left] = [subtract(creditOf(payment), balance), Math.max(0, balance)];
  const message = `This is more than the balance of ${formatDollars(left)}: the sale will be overpaid by ${formatDollars(over)}.`;
  return [{ code: 'over_balance', message, recordId }];
}

/**
 * Stores a payment against its sale, and answers what to ask about it.
 * A deposited check is a fact, so a pushed one whose sale is gone is kept, unlinked and flagged.
 */
export async function writePayment(work: Work, given: Payment): Promise<Refused | Warning[]> {
  const { farm, arrival } = work;
  const before = await farm.get('payments', given.id);
  const deductions = sumOf(given.deductionLines, (line) => line.amount);
  const payment = { ...given, deductions, updatedAt: work.now };
  const facts = payment.saleId ? await saleFacts(farm, payment.saleId) : undefined;
  if (!facts) {
    if (arrival === 'asked' && payment.saleId) return invalidField('saleId', 'Choose a sale from the list');
    if (arrival === 'resent') return notFound('sale');
    await farm.put('payments', addFlags({ ...payment, saleId: null }, [SALE_GONE]));
    return [];
  }

  const known = new Set([...facts.deliveries, ...(before?.tickets ?? [])].map(({ ticketId }) => ticketId));
  if (arrival === 'asked' && payment.tickets.some(({ ticketId }) => !known.has(ticketId))) {
    return invalidField('tickets', 'Each ticket paid must be one of this sale');
  }
  await farm.put('payments', { ...payment, buyerId: facts.terms.buyerId });
  return warningsFor(payment, before, facts);
}

export async function flagPayment({ farm }: Work, id: string, flags: Payment['flags']): Promise<void> {
  const payment = await farm.get('payments', id);
  if (payment) await farm.put('payments', addFlags(payment, flags));
}
