/** A payment is a check's share on one sale. Recording one makes a check, and changing one changes its check. */
import { z } from 'zod';
import {
  byId,
  defineCommand,
  fieldsOf,
  nothingElse,
  withoutUndefined,
  withReason,
  type Work,
} from '../kernel/command';
import { setFlags } from '../kernel/flag';
import { done, isRefused, notFound, type Outcome } from '../kernel/outcome';
import { add, subtract } from '../values/exact';
import * as input from '../values/input';
import { amountReceived, checkFace, deductionLines, type EnteredLine, recordsPaid } from './check-fields';
import { totalOf } from './deductions';
import { accountsOf, asEntered } from './figure-check';
import type { Check, Deduction, Payment } from './records';
import { wholeSaleId } from './sale';
import { blankCheck, changeCheck, correct, voided } from './save-check';
import { linesOfShare, paidTickets, type Share, ticketsPaidBy } from './shares';
import { paymentsOf, writeCheck } from './write-check';

const paymentFields = checkFace.extend({
  saleId: input.required(input.reference('sale'), 'Choose a sale'),
  amount: amountReceived,
  /** One number is short for a single line of the kind "other". */
  deductions: z.union(
    [deductionLines, input.dollars('Deductions')],
    'Deductions must be a number, or a list of kinds and amounts',
  ),
  deductionLines,
  tickets: paidTickets,
});

type PaymentChanges = Partial<z.output<typeof paymentFields>>;

function deductionsAfter(
  before: Deduction[],
  { deductions, deductionLines = before }: PaymentChanges,
): Deduction[] {
  if (Array.isArray(deductions)) return deductions;
  if (deductions === undefined || (deductions ?? 0) === totalOf(deductionLines)) return deductionLines;
  return deductions ? [{ kind: 'other', amount: deductions }] : [];
}

function faceOf({
  date,
  method,
  reference,
}: PaymentChanges): Pick<PaymentChanges, 'date' | 'method' | 'reference'> {
  return withoutUndefined({ date, method, reference });
}

async function linesFor({ farm }: Work, checkId: string, share: Share): Promise<EnteredLine[]> {
  const saleId = share.saleId && (await wholeSaleId(farm, share.saleId));
  return linesOfShare((await accountsOf(farm, checkId, [{ saleId }])).get(saleId), { ...share, saleId });
}

async function checkOf({ farm }: Work, paymentId: string): Promise<[Check, Payment] | undefined> {
  const payment = await farm.get('payments', paymentId);
  const check = payment && (await farm.get('checks', payment.checkId));
  return check && [check, payment];
}

/** The same check, with what was deducted from the whole of it on the payments that it was shared among. */
function withSharedDeductions(check: Check): Check {
  if (check.deductionLines.length === 0) return check;
  const lines = paymentsOf(check).flatMap(({ lines, deductionLines }) =>
    lines.map((line, at) => ({ ...line, deductions: at === 0 ? deductionLines : [] })),
  );
  return { ...check, lines, deductionLines: [] };
}

const naming = (id: string, outcome: Outcome): Outcome => (isRefused(outcome) ? outcome : { ...outcome, id });

export const recordPayment = defineCommand({
  kind: 'action',
  table: 'payments',
  permission: 'finance',
  input: paymentFields
    .partial()
    .extend({ id: input.id, ...paymentFields.pick({ saleId: true, amount: true }).shape })
    .transform(withoutUndefined),
  refersTo: (payment) => recordsPaid([payment, ...(payment.tickets ?? [])]),
  async run(work, { id, ...given }) {
    const recorded = await work.farm.get('checks', id);
    if (recorded) return done(recorded.lines[0]?.paymentId ?? id);
    const { saleId, amount, tickets = [] } = given;
    const lines = await linesFor(work, id, {
      paymentId: id,
      saleId,
      amount,
      tickets,
      deductionLines: deductionsAfter([], given),
    });
    return changeCheck(work, blankCheck(work, id), { ...faceOf(given), amount, lines });
  },
});

export const correctPayment = defineCommand({
  kind: 'edit',
  table: 'payments',
  permission: 'finance',
  input: withReason.extend({ changes: paymentFields.partial().transform(withoutUndefined) }),
  writes: fieldsOf(paymentFields, { deductionLines: 'deductions' }),
  refersTo: ({ changes }) => recordsPaid([changes, ...(changes.tickets ?? [])]),
  async run(work, { id, reason, changes }) {
    const [stored, payment] = (await checkOf(work, id)) ?? [];
    if (!stored || !payment) return notFound('payment');
    const face = faceOf(changes);
    if (Object.keys(changes).length === Object.keys(face).length)
      return naming(id, await correct(work, stored, reason, face));

    const check = withSharedDeductions(stored);
    const { saleId = payment.saleId, amount = payment.amount } = changes;
    // The tickets that it named belong to the sale that it is leaving.
    const named = saleId === payment.saleId ? payment.lines.filter(({ origin }) => origin === 'given') : [];
    const { tickets = ticketsPaidBy({ lines: named }) } = changes;
    const share = {
      paymentId: id,
      saleId,
      amount,
      tickets,
      deductionLines: deductionsAfter(payment.deductionLines, changes),
    };
    const others = check.lines.filter((line) => line.paymentId !== id);
    const kept = asEntered({ lines: others.map((line) => ({ ...line, origin: 'given' })) });
    const lines = [
      ...kept.map((line, at) => ({ ...line, dollars: others[at]?.dollars ?? 0 })),
      ...(await linesFor(work, check.id, share)),
    ];
    // A check for one sale is from that sale's buyer.
    const buyerId = others.length === 0 && saleId !== payment.saleId ? null : check.buyerId;
    const total = add(subtract(check.amount, payment.amount), amount);
    return naming(id, await correct(work, { ...check, buyerId }, reason, { ...face, amount: total, lines }));
  },
});

/** One of several payments leaves its check, and is kept as a void check of its own. */
export const voidPayment = defineCommand({
  kind: 'action',
  table: 'payments',
  permission: 'finance',
  input: withReason,
  refersTo: nothingElse,
  async run(work, { id, reason }) {
    const [stored, payment] = (await checkOf(work, id)) ?? [];
    if (!stored || !payment) return notFound('payment');
    if (payment.status === 'void') return done(id);
    const check = withSharedDeductions(stored);
    const others = check.lines.filter((line) => line.paymentId !== id);
    if (others.length === 0) {
      await writeCheck(work.farm, voided(work, stored, reason));
      return done(id);
    }
    const lines = check.lines.filter((line) => line.paymentId === id);
    await writeCheck(work.farm, {
      ...check,
      lines: others,
      amount: subtract(check.amount, payment.amount),
      reason,
      updatedAt: work.now,
    });
    await writeCheck(
      work.farm,
      voided(work, { ...check, id: `${id}:void`, lines, amount: payment.amount, photoKey: null }, reason),
    );
    return done(id);
  },
});

export const dismissPaymentFlags = defineCommand({
  kind: 'dismissal',
  table: 'payments',
  permission: 'finance',
  input: byId,
  refersTo: nothingElse,
  async run(work, { id }) {
    const [check] = (await checkOf(work, id)) ?? [];
    if (!check) return notFound('payment');
    await work.farm.put('checks', setFlags(check, []));
    return done(id);
  },
});
