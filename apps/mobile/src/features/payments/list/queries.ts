import {
  exact,
  type FarmReader,
  type Check,
  ownersMeant,
  type Sale,
  type SaleFilter,
  salesThatAre,
  scan,
} from '@grain/ledger';

const UNSETTLED = ['owed', 'overpaid', 'unpriced'] as const;

/** Owed first, and the oldest of each kind on top. */
export function openSales(farm: FarmReader, filter: SaleFilter): Promise<Sale[]> {
  return salesThatAre(farm, [...UNSETTLED], filter);
}

/** Newest first. */
export async function paidSales(
  farm: FarmReader,
  { buyerId, ownerId }: SaleFilter,
  limit?: number,
): Promise<Sale[]> {
  const owners = await ownersMeant(farm, ownerId);
  const among = buyerId
    ? ({ index: 'byBuyer', key: [buyerId] } as const)
    : ({ index: 'byStatus', key: ['paid'] } as const);
  return scan(
    farm,
    'sales',
    { ...among, reverse: true, limit },
    (sale) => sale.status === 'paid' && owners.includes(sale.ownerId),
  );
}

/** Newest first, with the void ones. */
export async function checksReceived(
  farm: FarmReader,
  { buyerId, ownerId }: SaleFilter,
  limit?: number,
): Promise<Check[]> {
  const payees = await ownersMeant(farm, ownerId);
  const among = buyerId ? ({ index: 'byBuyer', key: [buyerId] } as const) : ({ index: 'byDate' } as const);
  return scan(farm, 'checks', { ...among, reverse: true, limit }, (check) => payees.includes(check.ownerId));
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

export type CheckTotals = Record<'count' | 'amount' | 'deductions', number>;

export function totalChecks(checks: Check[]): CheckTotals {
  const recorded = checks.filter(({ status }) => status === 'recorded');
  return {
    count: recorded.length,
    amount: exact.sumOf(recorded, (check) => check.amount),
    deductions: exact.sumOf(recorded, (check) => check.deductions),
  };
}
