/** Cash counts in the year of the check, whenever the grain was hauled. */
import type { FarmReader } from '../kernel/farm-reader';
import { ownersMeant } from '../lists/owners';
import { totalOf } from '../money/deductions';
import { type Check, type Deduction, DEDUCTION_KINDS, type Payment } from '../money/records';
import { paymentsOf } from '../money/write-check';
import { add, sumOf } from '../values/exact';
import { cropGrouping, groupsOf, type Period, ticketIdsOf, ticketsBehind, type Traced } from './grouping';

/** A check's share on one sale. */
export interface Receipt extends Traced {
  payment: Payment;
  /** Null for money that matches no load. It was still deposited, so it still counts. */
  crop: string | null;
}

/** One line at the bank. */
export interface Deposit extends Cash {
  check: Check;
  receipts: Receipt[];
}

export interface Cash extends Traced {
  /** Before deductions. */
  gross: number;
  deductions: number;
  cash: number;
}

export interface CashYear extends Cash {
  year: number;
  byKind: (Deduction & Traced)[];
  byCrop: (Cash & Pick<Receipt, 'crop'>)[];
  /** Oldest first. */
  deposits: Deposit[];
}

/** Each payment has the tickets that it paid. One that paid none, an advance, has its sale's. */
async function depositOf(farm: FarmReader, check: Check): Promise<Deposit> {
  const receipts: Receipt[] = [];
  for (const payment of paymentsOf(check)) {
    const sale = payment.saleId ? await farm.get('sales', payment.saleId) : undefined;
    const paid = ticketIdsOf(payment.lines);
    // What was written off was never received, so it is neither income nor an expense.
    const deductionLines = payment.deductionLines.filter(({ kind }) => kind !== 'written_off');
    receipts.push({
      payment: { ...payment, deductionLines, deductions: totalOf(deductionLines) },
      crop: sale?.crop ?? null,
      ticketIds: paid.length > 0 ? paid : (sale?.ticketIds ?? []),
    });
  }
  return { check, receipts, ...cashOf(receipts) };
}

/** Oldest first: to us, unless an owner is named. */
export async function depositsIn(
  farm: FarmReader,
  { from, to }: Partial<Period>,
  ownerId?: string,
): Promise<Deposit[]> {
  const payees = await ownersMeant(farm, ownerId);
  const deposits: Deposit[] = [];
  for (const check of await farm.range('checks', { index: 'byDate', from, to }))
    if (check.status === 'recorded' && payees.includes(check.ownerId))
      deposits.push(await depositOf(farm, check));
  return deposits.filter(({ cash, deductions }) => cash !== 0 || deductions !== 0);
}

function cashOf(receipts: Receipt[]): Cash {
  const cash = sumOf(receipts, ({ payment }) => payment.amount);
  const deductions = sumOf(receipts, ({ payment }) => payment.deductions);
  return { gross: add(cash, deductions), deductions, cash, ticketIds: ticketsBehind(receipts) };
}

function deductionsByKind(receipts: Receipt[]): CashYear['byKind'] {
  const lines = receipts.flatMap(({ payment, ticketIds }) =>
    payment.deductionLines.map((line) => ({ ...line, ticketIds })),
  );
  return DEDUCTION_KINDS.flatMap((kind) => {
    const ofKind = lines.filter((line) => line.kind === kind);
    const amount = sumOf(ofKind, (line) => line.amount);
    return ofKind.length > 0 ? [{ kind, amount, ticketIds: ticketsBehind(ofKind) }] : [];
  });
}

/** The calendar years from `first` to `last` in which money came in, oldest first: to us, unless an owner is named. */
export async function cashByYear(
  farm: FarmReader,
  first: number,
  last: number,
  ownerId?: string,
): Promise<CashYear[]> {
  const all = await depositsIn(farm, { from: `${first}-01-01`, to: `${last}-12-31` }, ownerId);
  const byCrop = await cropGrouping(farm);
  const yearOf = ({ check }: Deposit): number => Number(check.date.slice(0, 4));
  return groupsOf(all, yearOf).map((deposits) => {
    const receipts = deposits.flatMap((deposit) => deposit.receipts);
    return {
      year: yearOf(deposits[0]),
      ...cashOf(receipts),
      byKind: deductionsByKind(receipts),
      byCrop: byCrop(receipts).map((group) => ({ crop: group[0].crop, ...cashOf(group) })),
      deposits,
    };
  });
}
