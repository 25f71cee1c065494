import { type CommandInput, formatTwoDecimals, type Payment } from '@grain/ledger';

import { BLANK_DEDUCTION, linesToSave, type TypedDeduction } from '../deduction-lines';
import type { FieldPaths } from '../field-paths';

export interface PaymentValues {
  saleId: string;
  amount: string;
  date: string;
  method: string;
  reference: string;
  deductionLines: TypedDeduction[];
  tickets: { ticketId: string; bushels: string }[];
  /** Why it is being corrected. */
  reason: string;
}

type Changes = CommandInput<'payment.correct'>['changes'];

export function newPaymentValues(saleId: string, today: string): PaymentValues {
  const blank = { amount: '', reference: '', reason: '', tickets: [] };
  return { ...blank, saleId, date: today, method: 'Check', deductionLines: [BLANK_DEDUCTION] };
}

export function valuesOfPayment(payment: Payment): PaymentValues {
  const lines = payment.deductionLines.map(({ kind, amount }) => ({
    kind,
    amount: formatTwoDecimals(amount),
  }));
  return {
    saleId: payment.saleId ?? '',
    amount: formatTwoDecimals(payment.amount),
    date: payment.date,
    method: payment.method,
    reference: payment.reference ?? '',
    deductionLines: lines.length > 0 ? lines : [BLANK_DEDUCTION],
    tickets: payment.tickets.map(({ ticketId, bushels }) => ({
      ticketId,
      bushels: formatTwoDecimals(bushels),
    })),
    reason: '',
  };
}

export function fieldsToSave(
  values: PaymentValues,
  paths: FieldPaths,
): Required<Omit<Changes, 'deductions'>> {
  const { saleId, amount, date, method, reference } = values;
  const tickets = values.tickets.filter(({ bushels }) => bushels.trim() !== '');
  tickets.forEach((paid, at) =>
    paths.set(`tickets.${at}.bushels`, `tickets.${values.tickets.indexOf(paid)}.bushels`),
  );
  const where = { paths, inCommand: 'deductionLines', inForm: 'deductionLines' };
  return {
    saleId,
    amount,
    date,
    method,
    reference,
    tickets,
    deductionLines: linesToSave(values.deductionLines, where),
  };
}

/** Only what changed, so that a correction undoes nobody else's. */
export function changesToSave(values: PaymentValues, before: PaymentValues, paths: FieldPaths): Changes {
  const was: Record<string, unknown> = fieldsToSave(before, new Map());
  // The tickets that it named stay behind when it moves to another sale.
  const now = fieldsToSave(values.saleId === before.saleId ? values : { ...values, tickets: [] }, paths);
  return Object.fromEntries(
    Object.entries(now).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(was[name])),
  );
}
