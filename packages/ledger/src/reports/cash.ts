/** Cash counts in the year of the check, whenever the grain was hauled. */
import type { FarmReader } from '../kernel/farm-reader';
import { type Deduction, DEDUCTION_KINDS, type Payment } from '../money/records';
import { saleFacts } from '../money/sale';
import { add, sumOf } from '../values/exact';
import { cropGrouping, groupsOf, ticketIdsOf, ticketsBehind, type Traced } from './grouping';
import { paidLoads } from './paid-loads';

export interface Receipt extends Traced {
  payment: Payment;
  /** Null for a payment that has lost its sale. It was still deposited, so it still counts. */
  crop: string | null;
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
  receipts: Receipt[];
}

/** Each payment with the tickets that it names or covers. One that has neither, an advance, has its sale's. */
async function receiptsOf(farm: FarmReader, payments: Payment[]): Promise<Receipt[]> {
  const receipts = new Map(
    payments.map((payment): [string, Receipt] => [payment.id, { payment, crop: null, ticketIds: [] }]),
  );
  for (const ofSale of groupsOf(payments, (payment) => payment.saleId)) {
    const { saleId } = ofSale[0];
    const facts = saleId ? await saleFacts(farm, saleId) : undefined;
    if (!facts) continue;
    const loads = groupsOf(paidLoads(facts), (load) => load.payment.id);
    const paidFor = new Map(loads.map((group) => [group[0].payment.id, ticketIdsOf(group)]));
    const everyTicket = ticketIdsOf(facts.deliveries);
    for (const payment of ofSale) {
      const ticketIds = paidFor.get(payment.id) ?? everyTicket;
      receipts.set(payment.id, { payment, crop: facts.terms.crop, ticketIds });
    }
  }
  return [...receipts.values()];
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

/** The calendar years from `first` to `last` in which money came in, oldest first. */
export async function cashByYear(farm: FarmReader, first: number, last: number): Promise<CashYear[]> {
  const payments = await farm.range('payments', {
    index: 'byDate',
    from: `${first}-01-01`,
    to: `${last}-12-31`,
  });
  const recorded = payments.filter(({ status }) => status === 'recorded');
  const byCrop = await cropGrouping(farm);
  const yearOf = ({ payment }: Receipt): number => Number(payment.date.slice(0, 4));
  return groupsOf(await receiptsOf(farm, recorded), yearOf).map((receipts) => ({
    year: yearOf(receipts[0]),
    ...cashOf(receipts),
    byKind: deductionsByKind(receipts),
    byCrop: byCrop(receipts).map((group) => ({
      crop: group[0].crop,
      ...cashOf(group),
    })),
    receipts,
  }));
}
