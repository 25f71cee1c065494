/**
 * What each buyer really paid. A bid is for bushels after shrink and before deductions; the cash for each bushel
 * that crossed the scale is the figure that can be compared between buyers.
 */
import { valueOf } from '../contracts/pricing';
import { soldDay } from '../deliveries/records';
import type { FarmReader } from '../kernel/farm-reader';
import { loadsOf } from '../money/loads';
import type { Sale } from '../money/records';
import { saleFacts } from '../money/sale';
import { ticketsPaidBy } from '../money/shares';
import { daysBetween } from '../values/day';
import { add, DECIMALS, divide, ratio, subtract, sumOf } from '../values/exact';
import {
  cropGrouping,
  type Group,
  groupsOf,
  type Period,
  ticketIdsOf,
  ticketsBehind,
  type Traced,
} from './grouping';

const PRICE_DECIMALS = 4;

interface Settled extends Traced {
  buyerId: string;
  crop: string;
  /** The bushels paid for, after shrink and as they crossed the scale. */
  netBu: number;
  scaleBu: number;
  cash: number;
  deductions: number;
}

export interface BuyerReturn extends Settled {
  /** Before deductions, for each net bushel. */
  pricePerBu: number;
  /** What shrink and deductions took from that price, for each scale bushel. */
  shrinkPerBu: number;
  deductionsPerBu: number;
  cashPerScaleBu: number;
  /** From the day a load was both delivered and priced to its check, weighted by bushels. */
  daysToPay: number;
}

type SettledSale = Settled & { bushelDays: number };

/** The part of a sale that has been paid for. An advance at half the price pays for half of its bushels. */
async function settledPart(farm: FarmReader, sale: Sale): Promise<SettledSale | undefined> {
  const facts = await saleFacts(farm, sale.id);
  if (!facts) return undefined;
  const pricedOn = new Map(
    loadsOf(facts).map(({ ticketId, prices }) => [ticketId, prices.at(-1)?.pricedOn ?? '']),
  );
  const soldOn = new Map(facts.deliveries.map((delivery) => [delivery.ticketId, soldDay(delivery)]));
  const named = facts.payments.flatMap((payment) =>
    ticketsPaidBy(payment).map((load) => ({ ...load, date: payment.date })),
  );
  // An advance that paid no load by name is for them all.
  const advanced = facts.payments
    .slice(0, 1)
    .flatMap(({ date }) => facts.deliveries.map((load) => ({ ...load, date })));
  const loads = [];
  for (const { date, ticketId, bushels } of named.length > 0 ? named : advanced) {
    const [ticket, sold] = [await farm.get('tickets', ticketId), soldOn.get(ticketId)];
    if (!ticket?.netBushels || !sold) continue;
    const { netBushels, scaleBushels } = ticket;
    const scaleBu = ratio([bushels, scaleBushels ?? netBushels], [netBushels], DECIMALS.bushels);
    const priced = pricedOn.get(ticketId) ?? '';
    const days = Math.max(0, daysBetween(priced > sold ? priced : sold, date));
    loads.push({ ticketId, bushels, scaleBu, bushelDays: bushels * days });
  }

  const namedBu = sumOf(loads, (load) => load.bushels);
  const [value, credit] = [valueOf(namedBu, sale.pricePerBu), add(sale.paid, sale.deductions)];
  if (!value || credit <= 0) return undefined;
  const paidShare = (figure: number): number => ratio([figure, credit], [value], DECIMALS.bushels);
  const { buyerId, crop, paid: cash, deductions } = sale;
  return {
    buyerId,
    crop,
    cash,
    deductions,
    ticketIds: ticketIdsOf(loads),
    netBu: paidShare(namedBu),
    scaleBu: paidShare(sumOf(loads, (load) => load.scaleBu)),
    bushelDays: paidShare(sumOf(loads, (load) => load.bushelDays)),
  };
}

function returnOf(sales: Group<SettledSale>): BuyerReturn {
  const total = (field: 'netBu' | 'scaleBu' | 'cash' | 'deductions' | 'bushelDays'): number =>
    sumOf(sales, (sale) => sale[field]);
  const [netBu, scaleBu, cash, deductions] = [
    total('netBu'),
    total('scaleBu'),
    total('cash'),
    total('deductions'),
  ];
  const pricePerBu = divide(add(cash, deductions), netBu, PRICE_DECIMALS);
  const afterShrink = divide(add(cash, deductions), scaleBu, PRICE_DECIMALS);
  const cashPerScaleBu = divide(cash, scaleBu, PRICE_DECIMALS);
  return {
    buyerId: sales[0].buyerId,
    crop: sales[0].crop,
    netBu,
    scaleBu,
    cash,
    deductions,
    pricePerBu,
    cashPerScaleBu,
    ticketIds: ticketsBehind(sales),
    shrinkPerBu: subtract(pricePerBu, afterShrink),
    deductionsPerBu: subtract(afterShrink, cashPerScaleBu),
    daysToPay: divide(total('bushelDays'), netBu, 0),
  };
}

/** For sales whose first load falls in the period: crop by crop, best first. Unpriced and overpaid ones prove nothing. */
export async function buyerReturns(farm: FarmReader, period: Period): Promise<BuyerReturn[]> {
  const settled: SettledSale[] = [];
  for (const sale of await farm.range('sales', { index: 'byDate', ...period })) {
    const part = (sale.status === 'paid' || sale.status === 'owed') && (await settledPart(farm, sale));
    if (part && part.netBu > 0 && part.scaleBu > 0) settled.push(part);
  }
  const byCrop = await cropGrouping(farm);
  return byCrop(settled).flatMap((ofCrop) =>
    groupsOf(ofCrop, (sale) => sale.buyerId)
      .map(returnOf)
      .sort((a, b) => b.cashPerScaleBu - a.cashPerScaleBu),
  );
}
