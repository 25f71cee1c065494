/** Records as they stood at the end of a day. Everything goes by its own date, not by when it was entered. */
import { contentsAfter, sinceCount } from '../bins/balance';
import type { Bin } from '../bins/records';
import { contractPricedBy } from '../contracts/pricing';
import { statusOf } from '../contracts/progress';
import type { Contract } from '../contracts/records';
import { type Delivery, type Holding, holdingId, soldDay } from '../deliveries/records';
import { contractSaleId } from '../deliveries/sale-id';
import type { FarmReader } from '../kernel/farm-reader';
import type { Sale } from '../money/records';
import { figureSale, saleFacts } from '../money/sale';
import { sumOf, toUnits } from '../values/exact';
import { groupsOf, ticketIdsOf, type Traced } from './grouping';

export function wasStored(delivery: Delivery, day: string): boolean {
  return delivery.date <= day && (delivery.kind === 'storage' || soldDay(delivery) > day);
}

/** Its tickets are those hauled out since it was last empty or counted. */
export async function binOn(farm: FarmReader, bin: Bin, day: string): Promise<Bin & Traced> {
  const movements = await sinceCount(farm, bin.id, day);
  const draws = new Map<string, number>();
  let level = 0;
  for (const { status, ticketId, changeBu, measuredBu } of movements) {
    if (status !== 'applied') continue;
    if (ticketId) draws.set(ticketId, (draws.get(ticketId) ?? 0) + toUnits(changeBu));
    level += toUnits(measuredBu ?? changeBu);
    if (level === 0) draws.clear();
  }
  const { crop, currentBu, bookBu } = contentsAfter(movements);
  const needsCount = bookBu < 0 || movements.some(({ status }) => status === 'held');
  const ticketIds = [...draws.keys()].filter((ticketId) => draws.get(ticketId) !== 0);
  return { ...bin, crop, currentBu, needsCount, ticketIds };
}

export function holdingsOn(deliveries: Delivery[], day: string): (Holding & Traced)[] {
  const stored = deliveries.filter((delivery) => wasStored(delivery, day));
  return groupsOf(stored, holdingId).map((loads) => ({
    id: holdingId(loads[0]),
    buyerId: loads[0].buyerId,
    crop: loads[0].crop,
    bushels: sumOf(loads, (load) => load.bushels),
    ticketIds: ticketIdsOf(loads),
  }));
}

/** With no date on record, the cautious guess for a lender: as early as its crop year or its window allows. */
function signedDay({ signedOn, startDate, cropYear }: Contract): string {
  const newYear = `${cropYear}-01-01`;
  return signedOn ?? (startDate < newYear ? startDate : newYear);
}

/** Undefined if it was not yet signed. A load already delivered proves that it was. */
export async function contractOn(
  farm: FarmReader,
  contract: Contract,
  day: string,
): Promise<(Contract & Traced) | undefined> {
  const key = [contractSaleId(contract.id)];
  const delivered = await farm.range('deliveries', { index: 'byDestination', key, to: day });
  const loads = delivered.filter((delivery) => soldDay(delivery) <= day);
  if (loads.length === 0 && signedDay(contract) > day) return undefined;

  const then = {
    ...contractPricedBy(contract, day),
    deliveredBu: sumOf(loads, (load) => load.bushels),
    closedOn: contract.closedOn && contract.closedOn <= day ? contract.closedOn : null,
  };
  return { ...then, status: statusOf(then), ticketIds: ticketIdsOf(loads) };
}

/** Undefined if it had no load or payment yet. `lastActive` is the day of its latest load, pricing or payment. */
export async function saleOn(
  farm: FarmReader,
  saleId: string,
  day: string,
): Promise<(Sale & { lastActive: string }) | undefined> {
  const facts = await saleFacts(farm, saleId, day);
  if (!facts) return undefined;
  const { terms, deliveries, payments } = facts;
  const sale = figureSale(facts);
  const days = [
    ...deliveries.map(soldDay),
    ...payments.map(({ date }) => date),
    ...terms.prices.map(({ pricedOn }) => pricedOn ?? ''),
  ];
  return sale && { ...sale, lastActive: days.reduce((a, b) => (b > a && b <= day ? b : a), '') };
}
