/** The marketing position: for each crop and crop year, how much there will be, and how much of it is sold. */
import { leftToDeliverBu, pricedToDeliver } from '../contracts/progress';
import type { Contract } from '../contracts/records';
import type { Delivery } from '../deliveries/records';
import type { FarmReader } from '../kernel/farm-reader';
import { type Actor, may } from '../kernel/permission';
import { loadSizesOf } from '../plantings/loads';
import type { Planting } from '../plantings/records';
import { shareOut } from '../plantings/shares';
import { add, DECIMALS, divide, multiply, ratio, subtract, sumOf } from '../values/exact';
import { groupsOf } from './grouping';
import {
  balancesOf,
  type GrainPosition,
  harvestKey,
  type OwnerBalance,
  ownerFilter,
  positionsOf,
  type Stake,
  stakesIn,
  type Stock,
} from './stakes';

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

/** What a planting should still give: nothing once it is marked harvested. */
async function stillInField(farm: FarmReader, planting: Planting): Promise<number> {
  const { harvested, acres, expectedYield } = planting;
  if (harvested || !acres || !expectedYield) return 0;
  const harvestedBu = sumOf(await loadSizesOf(farm, planting), (bushels) => bushels);
  return Math.max(0, subtract(multiply(acres, expectedYield, DECIMALS.bushels), harvestedBu));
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

async function growing(farm: FarmReader): Promise<Stake[]> {
  const stakes: Stake[] = [];
  for (const planting of await farm.range('plantings', { index: 'byYear' })) {
    const { crop, cropYear, shares } = planting;
    for (const { ownerId, bushels } of shareOut(await stillInField(farm, planting), shares))
      stakes.push({ crop, cropYear, ownerId, inFieldBu: bushels });
  }
  return stakes;
}

interface Sold {
  bushels: number;
  price: number | null;
}

/** The loads by sale, each with its price. */
async function soldOn(farm: FarmReader, loads: Delivery[]): Promise<Sold[]> {
  const sold: Sold[] = [];
  for (const ofSale of groupsOf(loads, ({ destination }) => destination)) {
    const sale = await farm.get('sales', ofSale[0].destination ?? '');
    const pricedBu = subtract(
      sumOf(ofSale, ({ bushels }) => bushels),
      sale?.unpricedBu ?? 0,
    );
    sold.push({ bushels: Math.max(0, pricedBu), price: sale?.pricePerBu ?? null });
  }
  return sold;
}

function promisedOn(contract: Contract): Sold[] {
  const priced = pricedToDeliver(contract).map(({ bushels, pricePerBu }) => ({ bushels, price: pricePerBu }));
  return [
    ...priced,
    { bushels: subtract(leftToDeliverBu(contract), ...priced.map(({ bushels }) => bushels)), price: null },
  ];
}

function averagePriceOf(sold: Sold[]): number | null {
  const priced = sold.filter(({ price }) => price !== null);
  const bushels = sumOf(priced, (each) => each.bushels);
  const dollars = sumOf(priced, (each) => multiply(each.bushels, each.price ?? 0, DECIMALS.price));
  return bushels > 0 ? divide(dollars, bushels, 4) : null;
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
      ? [...(await soldOn(farm, loads)), ...open.flatMap(promisedOn)]
      : [];
    market.push({
      ...position,
      expectedBu,
      soldBu,
      soldPct: expectedBu > 0 ? ratio([soldBu, 100], [expectedBu], 0) : null,
      averagePrice: averagePriceOf(priced),
    });
  }
  return market;
}

export async function ownerBalances(farm: FarmReader): Promise<OwnerBalance[]> {
  return balancesOf(await stakesIn(farm, await stockNow(farm)));
}
