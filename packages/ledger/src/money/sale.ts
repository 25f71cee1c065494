/** A sale is one decision to sell: a contract, a spot load, or a lot of stored grain. Its figures are derived. */
import { findContract } from '../contracts/find';
import {
  averageOf,
  contractPricedBy,
  type PricedBushels,
  pricedRuns,
  pricesOf,
  valueOf,
} from '../contracts/pricing';
import { type Delivery, soldDay } from '../deliveries/records';
import { contractSaleId, lotSaleId, sourceOfSale } from '../deliveries/sale-id';
import type { FarmReader } from '../kernel/farm-reader';
import { add, subtract, sumOf } from '../values/exact';
import type { CheckLine, Payment, Sale } from './records';

/** A buyer rounds each load, where the farm rounds each sale. */
export const ROUNDING_PER_LOAD = 0.01;

export interface SaleTerms extends Pick<
  Sale,
  'id' | 'contractId' | 'buyerId' | 'ownerId' | 'crop' | 'payOn'
> {
  /** Loads take these in turn. Bushels beyond them are unpriced. */
  prices: PricedBushels[];
}

export interface SaleFacts {
  terms: SaleTerms;
  /** In the order that they were sold. */
  deliveries: Pick<Delivery, 'ticketId' | 'bushels' | 'date' | 'soldOn'>[];
  /** Oldest first, without the void ones. */
  payments: Payment[];
}

export function atOnePrice(pricePerBu: number | null): PricedBushels[] {
  return pricePerBu === null ? [] : [{ bushels: Infinity, pricePerBu, pricedOn: null, pricingId: null }];
}

async function termsOf(farm: FarmReader, id: string, day?: string): Promise<SaleTerms | undefined> {
  const source = sourceOfSale(id);
  if (!source) return undefined;
  if ('contractId' in source) {
    const contract = await farm.get('contracts', source.contractId);
    if (!contract) return undefined;
    const { buyerId, ownerId, crop, payOn } = contract;
    const prices = pricesOf(day ? contractPricedBy(contract, day) : contract);
    return { id, contractId: contract.id, buyerId, ownerId, crop, payOn, prices };
  }
  const spot = (
    { buyerId, crop }: Pick<Sale, 'buyerId' | 'crop'>,
    { ownerId, payOn }: Pick<Sale, 'ownerId' | 'payOn'>,
    price: number | null,
  ): SaleTerms => ({ id, contractId: null, buyerId, ownerId, crop, payOn, prices: atOnePrice(price) });
  const isLater = (soldOn: string | null): boolean => day !== undefined && (soldOn ?? day) > day;
  if ('lotId' in source) {
    const lot = await farm.get('lots', source.lotId);
    return lot && !lot.contractId ? spot(lot, lot, isLater(lot.date) ? null : lot.unitPrice) : undefined;
  }
  const ticket = await farm.get('tickets', source.ticketId);
  const part = ticket?.allocations.find(
    ({ id, kind, lotId }) => id === source.partId && kind === 'spot' && !lotId,
  );
  if (part && ticket?.buyerId && ticket.crop && ticket.status !== 'draft')
    return spot(
      { buyerId: ticket.buyerId, crop: ticket.crop },
      part,
      isLater(part.soldOn) ? null : part.unitPrice,
    );
  // A payment outlives the part that it paid for, and the stored sale remembers the terms.
  const stored = await farm.get('sales', id);
  return stored && spot(stored, stored, stored.pricePerBu);
}

/** A pricing's id stands for its contract's sale, and a load of a lot for the lot's. */
export async function wholeSaleId(farm: FarmReader, id: string): Promise<string> {
  const source = sourceOfSale(id);
  if (!source || 'lotId' in source) return id;
  if ('contractId' in source)
    return contractSaleId((await findContract(farm, source.contractId))?.id ?? source.contractId);
  const part = (await farm.get('tickets', source.ticketId))?.allocations.find(
    (each) => each.id === source.partId,
  );
  return part?.lotId && part.kind === 'spot' ? lotSaleId(part.lotId) : id;
}

/** Undefined when the id names no sale. With a `day`, only what had happened by its end. */
export async function saleFacts(
  farm: FarmReader,
  saleId: string,
  day?: string,
): Promise<SaleFacts | undefined> {
  const terms = await termsOf(farm, saleId, day);
  if (!terms) return undefined;
  const deliveries = await farm.range('deliveries', { index: 'byDestination', key: [saleId] });
  const payments = await farm.range('payments', { index: 'bySale', key: [saleId], to: day });
  return {
    terms,
    deliveries: deliveries
      .filter((delivery) => !day || soldDay(delivery) <= day)
      .sort((a, b) => (soldDay(a) < soldDay(b) ? -1 : Number(soldDay(a) > soldDay(b)))),
    payments: payments.filter((payment) => payment.status === 'recorded'),
  };
}

/** What a payment takes off its sale's balance. */
export function creditOf({ amount, deductions }: Pick<Payment, 'amount' | 'deductions'>): number {
  return add(amount, deductions);
}

export function linesOf({ payments }: Pick<SaleFacts, 'payments'>): CheckLine[] {
  return payments.flatMap(({ lines }) => lines);
}

function paidTicketIdsOf(facts: SaleFacts): string[] {
  const source = sourceOfSale(facts.terms.id);
  // Any money on a spot sale is for its one load, whether or not that has a price yet.
  if (source && 'ticketId' in source) return facts.payments.length > 0 ? [source.ticketId] : [];
  return [...new Set(linesOf(facts).flatMap(({ ticketId }) => ticketId ?? []))];
}

/** Money is rounded once for each of a sale's prices, and never ticket by ticket. */
export function dueOn({
  terms,
  deliveries,
}: SaleFacts): Pick<Sale, 'bushels' | 'unpricedBu' | 'pricePerBu' | 'amountDue'> {
  const bushels = sumOf(deliveries, (delivery) => delivery.bushels);
  const runs = pricedRuns(terms.prices, 0, bushels);
  const pricePerBu = averageOf(runs) ?? terms.prices[0]?.pricePerBu ?? null;
  // A spot load that is gone will never be priced, so an advance on it is simply overpaid.
  const isDue = pricePerBu !== null || (bushels === 0 && !terms.contractId);
  return {
    bushels,
    unpricedBu: subtract(
      bushels,
      sumOf(runs, (run) => run.bushels),
    ),
    pricePerBu,
    amountDue: isDue ? sumOf(runs, (run) => valueOf(run.bushels, run.pricePerBu)) : null,
  };
}

/** Undefined until the sale has a reviewed ticket or a payment. */
export function figureSale(facts: SaleFacts): Sale | undefined {
  const { deliveries, payments } = facts;
  const { prices: _prices, ...terms } = facts.terms;
  const date = deliveries[0] ? soldDay(deliveries[0]) : payments[0]?.date;
  if (!date) return undefined;
  const due = dueOn(facts);
  const ticketIds = [...new Set(deliveries.map((delivery) => delivery.ticketId))];
  const paid = sumOf(payments, (payment) => payment.amount);
  const deductions = sumOf(payments, (payment) => payment.deductions);
  const overcharged = sumOf(linesOf(facts), (line) => line.overcharged);

  const left = subtract(add(due.amountDue ?? 0, overcharged), paid, deductions);
  const awaitsPrice = due.amountDue === null || due.unpricedBu > 0;
  const advance = awaitsPrice ? Math.max(0, subtract(0, left)) : 0;
  const isRounding = payments.length > 0 && Math.abs(left) <= add(ROUNDING_PER_LOAD * ticketIds.length);
  const rounding = isRounding && advance === 0 ? left : 0;
  const owed = subtract(add(left, advance), rounding);
  return {
    ...terms,
    ...due,
    date,
    ticketIds,
    paidTicketIds: paidTicketIdsOf(facts),
    paid,
    deductions,
    overcharged,
    advance,
    rounding,
    balance: due.amountDue === null && owed === 0 ? null : owed,
    status: owed > 0 ? 'owed' : awaitsPrice ? 'unpriced' : owed < 0 ? 'overpaid' : 'paid',
  };
}
