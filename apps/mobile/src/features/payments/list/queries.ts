import { exact, type FarmReader, type Payment, type Sale, scan } from '@grain/ledger';

const UNSETTLED = ['owed', 'overpaid', 'unpriced'] as const;

/** Owed first, and the oldest of each kind on top. */
export async function openSales(farm: FarmReader, buyerId?: string): Promise<Sale[]> {
  const byStatus = UNSETTLED.map((status) => farm.range('sales', { index: 'byStatus', key: [status] }));
  return (await Promise.all(byStatus)).flat().filter((sale) => !buyerId || sale.buyerId === buyerId);
}

/** Newest first. */
export function paidSales(farm: FarmReader, buyerId: string, limit?: number): Promise<Sale[]> {
  const among = buyerId
    ? ({ index: 'byBuyer', key: [buyerId] } as const)
    : ({ index: 'byStatus', key: ['paid'] } as const);
  return scan(farm, 'sales', { ...among, reverse: true, limit }, (sale) => sale.status === 'paid');
}

/** Newest first, with the void ones. */
export function paymentsReceived(farm: FarmReader, buyerId: string, limit?: number): Promise<Payment[]> {
  const among = buyerId ? ({ index: 'byBuyer', key: [buyerId] } as const) : ({ index: 'byDate' } as const);
  return farm.range('payments', { ...among, reverse: true, limit });
}

export type SaleTotals = Record<'count' | 'bushels' | 'amountDue' | 'paid' | 'deductions' | 'owed', number>;

export function totalSales(sales: Sale[]): SaleTotals {
  return {
    count: sales.length,
    bushels: exact.sumOf(sales, (sale) => sale.bushels),
    amountDue: exact.sumOf(sales, (sale) => sale.amountDue),
    paid: exact.sumOf(sales, (sale) => sale.paid),
    deductions: exact.sumOf(sales, (sale) => sale.deductions),
    owed: exact.sumOf(sales, (sale) => (sale.status === 'owed' ? sale.balance : 0)),
  };
}

export type PaymentTotals = Record<'count' | 'amount' | 'deductions', number>;

export function totalPayments(payments: Payment[]): PaymentTotals {
  const recorded = payments.filter(({ status }) => status === 'recorded');
  return {
    count: recorded.length,
    amount: exact.sumOf(recorded, (payment) => payment.amount),
    deductions: exact.sumOf(recorded, (payment) => payment.deductions),
  };
}
