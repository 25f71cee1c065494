import { z } from 'zod';
import { sourceOfSale } from '../deliveries/sale-id';
import type { References } from '../kernel/command';
import * as input from '../values/input';
import { DEDUCTION_KINDS, PAYMENT_METHODS } from './records';

export const MAX_TICKETS_PER_CHECK = 2000;

export const deductionLines = z
  .array(
    z.object({
      kind: input.choice('Kind of deduction', DEDUCTION_KINDS),
      amount: input.required(input.dollars('A deduction'), 'Enter the amount'),
    }),
  )
  .max(50);

export const paidTickets = z
  .array(
    z.object({
      ticketId: input.anyId,
      bushels: input.required(input.bushels('Bushels paid'), 'Enter the bushels paid'),
    }),
  )
  .max(MAX_TICKETS_PER_CHECK);

/** What is printed on the check itself. */
export const checkFields = z.object({
  date: input.required(input.day, 'Enter the date'),
  method: input.choice('Method', PAYMENT_METHODS),
  reference: input.text('Reference'),
});

export const paymentFields = checkFields.extend({
  saleId: input.required(input.reference('sale'), 'Choose a sale'),
  amount: input.required(input.dollars('Amount', 0), 'Enter the amount received'),
  /** One number is short for a single line of the kind "other". */
  deductions: z.union(
    [deductionLines, input.dollars('Deductions')],
    'Deductions must be a number, or a list of kinds and amounts',
  ),
  deductionLines,
  tickets: paidTickets,
});

export type PaymentChanges = Partial<z.output<typeof paymentFields>>;

/** The contracts and tickets behind these payments' sales. */
export function recordsPaid(payments: Pick<PaymentChanges, 'saleId' | 'tickets'>[]): References {
  const sources = payments.flatMap(({ saleId = '' }) => sourceOfSale(saleId) ?? []);
  const named = [...sources, ...payments.flatMap(({ tickets = [] }) => tickets)];
  return {
    contracts: named.map((each) => ('contractId' in each ? each.contractId : null)),
    tickets: named.map((each) => ('ticketId' in each ? each.ticketId : null)),
  };
}
