import { z } from 'zod';
import { sourceOfSale } from '../deliveries/sale-id';
import type { References } from '../kernel/command';
import { formatNumber } from '../values/format';
import * as input from '../values/input';
import { DEDUCTION_KINDS, PAYMENT_METHODS } from './records';

export const MAX_LINES_PER_CHECK = 2000;
export const TOO_MANY_LOADS = `One check can pay ${formatNumber(MAX_LINES_PER_CHECK)} loads at most. Enter it as two checks`;

export const deductionLines = z
  .array(
    z.object({
      kind: input.choice('Kind of deduction', DEDUCTION_KINDS),
      amount: input.required(input.dollars('A deduction'), 'Enter the amount'),
    }),
  )
  .max(50, 'There can be 50 deductions at most');

const lineInput = z.object({
  /** With none, the line is money that matches no load. */
  saleId: input.reference('sale').default(null),
  /** With none, the line's dollars pay the sale's oldest unpaid loads. */
  ticketId: input.reference('ticket').default(null),
  /** All of the load that is unpaid, if none are given. */
  bushels: input.bushels('Bushels paid', -input.MAX_BUSHELS).default(null),
  /** The farm's own, if none is given. */
  price: input.price('Price paid').default(null),
  /** Before deductions. If none are given, bushels times price, or on a line with no load the rest of the check. */
  dollars: input.dollars('Dollars paid').default(null),
  deductions: deductionLines.default([]),
  overcharged: input.dollars('Charged too much').default(null),
  /** It stays on the sale, and pays no load. Below zero, it is an advance that this check takes back. */
  isAdvance: z.boolean().default(false),
  note: input.text('Note').default(null),
});

/** A line as a person gives it. One that is kept from an earlier version of its check keeps its payment's id. */
export type EnteredLine = z.output<typeof lineInput> & { paymentId?: string };

export const BLANK_LINE: EnteredLine = lineInput.parse({});

/** What is printed on the check itself. */
export const checkFace = z.object({
  date: input.required(input.day, 'Enter the date'),
  method: input.choice('Method', PAYMENT_METHODS),
  reference: input.text('Reference'),
});

export const amountReceived = input.required(input.dollars('Amount', 0), 'Enter the amount received');

export const checkFields = checkFace.extend({
  buyerId: input.required(input.reference('buyer'), 'Choose a buyer'),
  ownerId: input.reference('payee'),
  amount: amountReceived,
  deductionLines,
  lines: z.array(lineInput).min(1, 'Choose what this check pays').max(MAX_LINES_PER_CHECK, TOO_MANY_LOADS),
  hasPhoto: z.boolean(),
});

export type CheckChanges = Partial<z.output<typeof checkFields>>;

/** The contracts, lots and tickets behind these lines. */
export function recordsPaid(lines: { saleId?: string | null; ticketId?: string | null }[]): References {
  const named = [...lines.flatMap(({ saleId }) => sourceOfSale(saleId ?? '') ?? []), ...lines];
  return {
    contracts: named.map((each) => ('contractId' in each ? each.contractId : null)),
    lots: named.map((each) => ('lotId' in each ? each.lotId : null)),
    tickets: named.map((each) => ('ticketId' in each ? each.ticketId : null)),
  };
}
