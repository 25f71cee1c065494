import {
  defineCommand,
  fieldsOf,
  nothingElse,
  question,
  withoutUndefined,
  withReason,
  type Work,
} from '../kernel/command';
import { answerFlags, setFlags } from '../kernel/flag';
import { futureDay } from '../kernel/future-day';
import { blocked, done, invalidField, isRefused, notFound, type Outcome } from '../kernel/outcome';
import { sumOf } from '../values/exact';
import * as input from '../values/input';
import { type PaymentChanges, paymentFields, recordsPaid } from './payment-fields';
import type { Deduction, Payment } from './records';
import { blankPayment, flagPayment, writePayment } from './write-payment';

function linesAfter(before: Payment, { deductions, deductionLines }: PaymentChanges): Deduction[] {
  if (Array.isArray(deductions)) return deductions;
  const lines = deductionLines ?? before.deductionLines;
  if (deductions === undefined || (deductions ?? 0) === sumOf(lines, (line) => line.amount)) return lines;
  return deductions ? [{ kind: 'other', amount: deductions }] : [];
}

async function changePayment(work: Work, before: Payment, changes: PaymentChanges): Promise<Outcome> {
  const payment = { ...before, ...changes, deductions: 0, deductionLines: linesAfter(before, changes) };
  if (payment.amount === 0 && payment.deductionLines.length === 0 && work.arrival === 'asked') {
    return invalidField('amount', 'Amount must be more than 0');
  }
  // The tickets that it named belong to the sale that it is leaving.
  if (before.saleId && payment.saleId !== before.saleId && !changes.tickets) payment.tickets = [];
  const warnings = await writePayment(work, payment);
  const unanswered = isRefused(warnings)
    ? warnings
    : question(work, [...futureDay(work, payment.date, before.date), ...warnings]);
  if (isRefused(unanswered)) return unanswered;
  await flagPayment(work, payment.id, unanswered);
  return done(payment.id);
}

export const recordPayment = defineCommand({
  kind: 'action',
  table: 'payments',
  permission: 'finance',
  input: paymentFields
    .partial()
    .extend({ id: input.id, ...paymentFields.pick({ saleId: true, amount: true }).shape })
    .transform(withoutUndefined),
  refersTo: (payment) => recordsPaid([payment]),
  async run(work, { id, ...fields }) {
    return (await work.farm.get('payments', id))
      ? done(id)
      : changePayment(work, blankPayment(work, id), fields);
  },
});

export const correctPayment = defineCommand({
  kind: 'edit',
  table: 'payments',
  permission: 'finance',
  input: withReason.extend({ changes: paymentFields.partial().transform(withoutUndefined) }),
  writes: fieldsOf(paymentFields, { deductionLines: 'deductions' }),
  refersTo: ({ changes }) => recordsPaid([changes]),
  async run(work, { id, reason, changes }) {
    const payment = await work.farm.get('payments', id);
    if (!payment) return notFound('payment');
    if (payment.status === 'recorded')
      return changePayment(work, answerFlags({ ...payment, reason }, work.seen), changes);
    return blocked('void', "A void payment can't be corrected. Record it again");
  },
});

export const voidPayment = defineCommand({
  kind: 'action',
  table: 'payments',
  permission: 'finance',
  input: withReason,
  refersTo: nothingElse,
  async run({ farm, now }, { id, reason }) {
    const payment = await farm.get('payments', id);
    if (!payment) return notFound('payment');
    if (payment.status === 'void') return done(id);
    await farm.put('payments', setFlags({ ...payment, status: 'void', reason, updatedAt: now }, []));
    return done(id);
  },
});
