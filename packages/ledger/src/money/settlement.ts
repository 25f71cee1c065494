/** One check that pays many tickets over several sales. It is stored as one payment for each sale. */
import { z } from 'zod';
import { byId, defineCommand, nothingElse, question } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { done, invalidField, isRefused, notFound, type Warning } from '../kernel/outcome';
import { futureDay } from '../kernel/future-day';
import { first } from '../kernel/scan';
import { add, subtract, sumOf } from '../values/exact';
import { formatDollars } from '../values/format';
import * as input from '../values/input';
import {
  checkFields,
  deductionLines,
  MAX_TICKETS_PER_CHECK,
  paidTickets,
  recordsPaid,
} from './payment-fields';
import { saleFacts, valueOf } from './sale';
import { blankPayment, flagPayment, writePayment } from './write-payment';

const lineSchema = z.object({
  saleId: input.anyId,
  tickets: paidTickets.default([]),
  deductionLines: deductionLines.default([]),
  /** The cash on this sale, when the buyer's sheet says. Otherwise it is worked out. */
  amount: input.dollars('Amount', 0).default(null),
});

export type SettlementLine = z.output<typeof lineSchema>;

export interface FiguredLine extends SettlementLine {
  bushels: number;
  pricePerBu: number | null;
  /** Bushels times price. Null while the sale is unpriced. */
  value: number | null;
  deductions: number;
  /** The cash that this sale should bring, if that can be known. */
  expected: number | null;
  /** Its share of the check as written. */
  amount: number;
}

export interface FiguredSettlement {
  lines: FiguredLine[];
  expected: number;
  /** The check less what was expected: below zero when it is short. */
  difference: number;
}

async function figureLine(farm: FarmReader, line: SettlementLine): Promise<FiguredLine> {
  const pricePerBu = (await saleFacts(farm, line.saleId))?.terms.pricePerBu ?? null;
  const bushels = sumOf(line.tickets, (ticket) => ticket.bushels);
  const deductions = sumOf(line.deductionLines, (deduction) => deduction.amount);
  const value = line.tickets.length > 0 ? valueOf(bushels, pricePerBu) : null;
  const expected = line.amount ?? (value === null ? null : subtract(value, deductions));
  return { ...line, bushels, pricePerBu, value, deductions, expected, amount: Math.max(0, expected ?? 0) };
}

/**
 * The shares always sum to the check, because the check is what was deposited. What is over goes to a line whose
 * amount is unknown, or else the largest, and what is short comes off the largest first: so it shows as a balance.
 */
export async function figureSettlement(
  farm: FarmReader,
  given: SettlementLine[],
  checkTotal: number,
): Promise<FiguredSettlement> {
  const lines: FiguredLine[] = [];
  for (const line of given) lines.push(await figureLine(farm, line));
  const expected = sumOf(lines, (line) => line.expected);
  let left = subtract(
    checkTotal,
    sumOf(lines, (line) => line.amount),
  );
  const advance = left > 0 ? lines.find((line) => line.expected === null) : undefined;
  for (const line of advance ? [advance] : [...lines].sort((a, b) => b.amount - a.amount)) {
    const share = Math.max(left, -line.amount);
    line.amount = add(line.amount, share);
    left = subtract(left, share);
  }
  return { lines, expected, difference: advance ? 0 : subtract(checkTotal, expected) };
}

function differenceWarning({ expected, difference }: FiguredSettlement): Warning[] {
  if (difference === 0) return [];
  const by = `${formatDollars(Math.abs(difference))} ${difference < 0 ? 'less' : 'more'}`;
  const message = `The check is ${by} than the ${formatDollars(expected)} that these tickets come to.`;
  return [{ code: 'settlement_difference', message }];
}

function photoKeyOf(settlementId: string): string {
  return `settlements/${settlementId}.jpg`;
}

export const recordSettlement = defineCommand({
  kind: 'action',
  table: 'payments',
  permission: 'finance',
  input: checkFields.extend({
    id: input.id,
    reference: checkFields.shape.reference.default(null),
    checkTotal: input.required(input.dollars("The check's total", 0), "Enter the check's total"),
    lines: z.array(lineSchema).min(1, 'Tick the tickets that this check pays').max(MAX_TICKETS_PER_CHECK),
    hasPhoto: z.boolean().default(false),
  }),
  refersTo: ({ lines }) => recordsPaid(lines),
  async run(work, { id: settlementId, checkTotal, lines, hasPhoto, ...check }) {
    const paymentId = (at: number): string => `${settlementId}:${at + 1}`;
    if (await first(work.farm, 'payments', { index: 'bySettlement', key: [settlementId] }))
      return done(paymentId(0));
    if (new Set(lines.map((line) => line.saleId)).size < lines.length) {
      return invalidField('lines', 'Give each sale one line');
    }

    const settlement = await figureSettlement(work.farm, lines, checkTotal);
    const shared = { ...check, settlementId, photoKey: hasPhoto ? photoKeyOf(settlementId) : null };
    const warnings = [...futureDay(work, check.date), ...differenceWarning(settlement)];
    for (const [at, { saleId, tickets, deductionLines, amount }] of settlement.lines.entries()) {
      const payment = {
        ...blankPayment(work, paymentId(at)),
        ...shared,
        saleId,
        tickets,
        deductionLines,
        amount,
      };
      const written = await writePayment(work, payment);
      if (isRefused(written)) return written;
      warnings.push(...written);
    }
    const unanswered = question(work, warnings);
    if (isRefused(unanswered)) return unanswered;
    await flagPayment(work, paymentId(0), unanswered);
    return done(paymentId(0));
  },
});

/** For a sheet that is photographed after its check was recorded. */
export const attachSettlementPhoto = defineCommand({
  kind: 'action',
  table: 'payments',
  permission: 'finance',
  input: byId,
  refersTo: nothingElse,
  async run({ farm }, { id }) {
    const payments = await farm.range('payments', { index: 'bySettlement', key: [id] });
    if (!payments[0]) return notFound('settlement');
    for (const payment of payments) await farm.put('payments', { ...payment, photoKey: photoKeyOf(id) });
    return done(payments[0].id);
  },
});
