/** The banker's page: what the farm held, had promised and was owed at the end of any day. */
import type { Bin } from '../bins/records';
import type { Contract } from '../contracts/records';
import { type Delivery, type Holding, soldDay } from '../deliveries/records';
import { contractSaleId } from '../deliveries/sale-id';
import type { FarmReader } from '../kernel/farm-reader';
import { MemoryTables } from '../kernel/memory-tables';
import { type Actor, may } from '../kernel/permission';
import { itemsOf } from '../lists/names';
import { oursTest } from '../lists/owners';
import type { Sale } from '../money/records';
import { binOn, contractOn, holdingsOn, saleOn, wasStored } from './as-of';
import { ticketsBehind, type Traced } from './grouping';
import { moneySummary, type MoneySummary } from './home';
import {
  balancesOf,
  type GrainPosition,
  ofLiveHarvests,
  type OwnerBalance,
  ownerFilter,
  positionsOf,
  stakesIn,
} from './stakes';

export interface FarmPosition {
  day: string;
  /** By crop and crop year. Nothing that was still in the field is counted. */
  crops: (GrainPosition & Traced)[];
  /** The grain in the bins that is not ours. */
  others: OwnerBalance[];
  bins: (Bin & Traced)[];
  holdings: (Holding & Traced)[];
  /** Those open on the day, and those that finished in its calendar year. */
  contracts: (Contract & Traced)[];
  /** Those unsettled on the day, and those settled in its calendar year. Null without the finance permission. */
  money: (MoneySummary & { sales: Sale[] }) | null;
}

/** A sale that is paid now, and has not moved since before the year began, was already settled by then. */
async function salesOn(farm: FarmReader, moved: Set<string | null>, day: string): Promise<Sale[]> {
  const newYear = newYearOf(day);
  const paidSince = await farm.range('payments', { index: 'byDate', from: newYear });
  const paidInto = new Set(paidSince.map((payment) => payment.saleId));
  const sales: Sale[] = [];
  for (const { id, status } of await farm.range('sales', { index: 'byDate' })) {
    if (status === 'paid' && !moved.has(id) && !paidInto.has(id)) continue;
    const sale = await saleOn(farm, id, day);
    if (sale && (sale.status !== 'paid' || sale.lastActive >= newYear)) sales.push(sale);
  }
  return sales;
}

function newYearOf(day: string): string {
  return `${day.slice(0, 4)}-01-01`;
}

/** The sales that have had a load, a price or a closing since a day. */
function movedSince(day: string, deliveries: Delivery[], contracts: Contract[]): Set<string | null> {
  const moved = new Set<string | null>();
  for (const delivery of deliveries) if (soldDay(delivery) >= day) moved.add(delivery.destination);
  for (const { id, pricedOn, closedOn, pricings } of contracts) {
    const days = [pricedOn, closedOn, ...(pricings ?? []).map(({ date }) => date)];
    if (days.some((each) => each !== null && each >= day)) moved.add(contractSaleId(id));
  }
  return moved;
}

/** Ours, or one owner's. The bins are listed whole. */
export async function positionOn(
  farm: FarmReader,
  day: string,
  viewer: Omit<Actor, 'id'>,
  ownerId?: string,
): Promise<FarmPosition> {
  const [isOurs, isWanted] = [await oursTest(farm), await ownerFilter(farm, ownerId)];
  const newYear = newYearOf(day);
  // A load that was sold as it was hauled, in an earlier year, has no part in any figure.
  const deliveries = (await farm.range('deliveries', { index: 'byDate' })).filter(
    (load) => load.date >= newYear || load.soldOn !== null || load.kind === 'storage',
  );
  const everyContract = await farm.range('contracts', { index: 'byEndDate' });
  const moved = movedSince(newYear, deliveries, everyContract);
  const thisYear = deliveries.filter((delivery) => soldDay(delivery) >= newYear && soldDay(delivery) <= day);
  const hauledOn = new Set(thisYear.map((delivery) => delivery.destination));

  const bins: FarmPosition['bins'] = [];
  for (const bin of await farm.range('bins', { index: 'all' })) {
    const then = await binOn(farm, bin, day);
    if (!bin.archived || then.currentBu !== 0) bins.push(then);
  }

  const contracts: FarmPosition['contracts'] = [];
  for (const contract of everyContract.filter((each) => isWanted(each.ownerId))) {
    const saleId = contractSaleId(contract.id);
    const then = (contract.status === 'open' || moved.has(saleId)) && (await contractOn(farm, contract, day));
    if (then && (then.status === 'open' || hauledOn.has(saleId) || (then.closedOn ?? '') >= newYear))
      contracts.push(then);
  }

  const stored = deliveries.filter((load) => wasStored(load, day) && isWanted(load.ownerId));
  const holdings = holdingsOn(stored, day);
  const stakes = await stakesIn(farm, { day, bins, stored, contracts });
  const behind = [...bins, ...holdings, ...contracts.filter(({ status }) => status === 'open')];
  const crops = (await positionsOf(farm, stakes, isWanted)).map((position) => ({
    ...position,
    ticketIds: ticketsBehind(behind.filter(({ crop }) => crop === position.crop)),
  }));

  const sales = may(viewer, 'finance')
    ? (await salesOn(farm, moved, day)).filter((sale) => isWanted(sale.ownerId))
    : null;
  return {
    day,
    crops,
    others: balancesOf(ofLiveHarvests(stakes)).filter(
      (balance) => !isOurs(balance.ownerId) && !isWanted(balance.ownerId),
    ),
    bins,
    holdings,
    contracts,
    money: sales && { ...(await summarise(farm, sales, ownerId)), sales },
  };
}

/** Home's own sums, over the sales as they stood. */
async function summarise(farm: FarmReader, sales: Sale[], ownerId?: string): Promise<MoneySummary> {
  const then = new MemoryTables(farm.tables);
  for (const owner of await itemsOf(farm, 'owners')) then.put('owners', owner);
  for (const sale of sales) then.put('sales', sale);
  return moneySummary(then, ownerId);
}
