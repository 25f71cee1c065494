/** The marketing position: for each crop and crop year, how much there will be, and how much of it is sold. */
import { averageOf, type PricedBushels } from '../contracts/pricing';
import { pricedToDeliver } from '../contracts/progress';
import type { Delivery } from '../deliveries/records';
import type { FarmReader } from '../kernel/farm-reader';
import { type Actor, may } from '../kernel/permission';
import { harvestKey } from '../plantings/balances';
import { add, divide, ratio, subtract, sumOf } from '../values/exact';
import { groupsOf } from './grouping';
import { growing } from './growing';
import {
  balancesOf,
  type GrainPosition,
  type OwnerBalance,
  ownerFilter,
  positionsOf,
  stakesIn,
  type Stock,
} from './stakes';

/** A hundredth of a cent is as fine as an average is read. */
const PRICE_DECIMALS = 4;

export interface MarketPosition extends GrainPosition {
  /** Sold + left to sell: the whole crop, as well as it is known. */
  expectedBu: number;
  /** Delivered and sold, or promised on a contract. */
  soldBu: number;
  /** Null until the crop's size is known. */
  soldPct: number | null;
  /** Of the sold bushels that have a price. Null with none, and without the finance permission. */
  averagePrice: number | null;
}

async function stockNow(farm: FarmReader): Promise<Stock> {
  const stored: Delivery[][] = [];
  for (const { id } of await farm.range('holdings', { index: 'all' }))
    stored.push(await farm.range('deliveries', { index: 'byDestination', key: [id] }));
  return {
    bins: await farm.range('bins', { index: 'all' }),
    stored: stored.flat(),
    contracts: await farm.range('contracts', { index: 'byStatus', key: ['open'] }),
  };
}

type Priced = Pick<PricedBushels, 'bushels' | 'pricePerBu'>;

/** The loads that have a price, by sale. */
async function pricedAmong(farm: FarmReader, loads: Delivery[]): Promise<Priced[]> {
  const priced: Priced[] = [];
  for (const ofSale of groupsOf(loads, ({ destination }) => destination)) {
    const sale = await farm.get('sales', ofSale[0].destination ?? '');
    const bushels = subtract(
      sumOf(ofSale, (load) => load.bushels),
      sale?.unpricedBu ?? 0,
    );
    if (sale?.pricePerBu && bushels > 0) priced.push({ bushels, pricePerBu: sale.pricePerBu });
  }
  return priced;
}

/** Ours, or one owner's. */
export async function marketPosition(
  farm: FarmReader,
  viewer: Omit<Actor, 'id'>,
  ownerId?: string,
): Promise<MarketPosition[]> {
  const isWanted = await ownerFilter(farm, ownerId);
  const stock = await stockNow(farm);
  const positions = await positionsOf(
    farm,
    [...(await stakesIn(farm, stock)), ...(await growing(farm))],
    isWanted,
  );
  if (positions.length === 0) return [];

  const from = `${Math.min(...positions.map(({ cropYear }) => cropYear))}-01-01`;
  const delivered = (await farm.range('deliveries', { index: 'byDate', from })).filter(
    // A landlord's part that names nobody has a null owner, and is not the farm's own.
    (load) => load.kind !== 'storage' && isWanted(load.ownerId) && (load.kind !== 'landlord' || load.ownerId),
  );
  const byHarvest = new Map(groupsOf(delivered, harvestKey).map((loads) => [harvestKey(loads[0]), loads]));
  const market: MarketPosition[] = [];
  for (const position of positions) {
    const key = harvestKey(position);
    const loads = byHarvest.get(key) ?? [];
    const open = stock.contracts.filter(
      (contract) => harvestKey(contract) === key && isWanted(contract.ownerId),
    );
    const soldBu = add(
      sumOf(loads, ({ bushels }) => bushels),
      position.toDeliverBu,
    );
    const expectedBu = add(soldBu, position.leftToSellBu);
    const priced = may(viewer, 'finance')
      ? [...(await pricedAmong(farm, loads)), ...open.flatMap((contract) => pricedToDeliver(contract))]
      : [];
    const average = averageOf(priced);
    market.push({
      ...position,
      expectedBu,
      soldBu,
      soldPct: expectedBu > 0 ? ratio([soldBu, 100], [expectedBu], 0) : null,
      averagePrice: average && divide(average, 1, PRICE_DECIMALS),
    });
  }
  return market;
}

export async function ownerBalances(farm: FarmReader): Promise<OwnerBalance[]> {
  return balancesOf(await stakesIn(farm, await stockNow(farm)));
}
