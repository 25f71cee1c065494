import type { Bin } from '../bins/records';
import { leftToDeliverBu } from '../contracts/progress';
import type { Contract } from '../contracts/records';
import type { Holding } from '../deliveries/records';
import type { FarmReader, FigureField } from '../kernel/farm-reader';
import { type Actor, may } from '../kernel/permission';
import { allCrops, type Crop } from '../lists/crops';
import { ownersMeant } from '../lists/owners';
import type { Check, Sale } from '../money/records';
import type { Ticket } from '../tickets/records';
import { add, subtract, sumOf } from '../values/exact';

/** Whoever's it is, and of whatever year. What is ours to sell is in `marketPosition`. */
export interface CropPosition {
  crop: Crop;
  inBinsBu: number;
  atElevatorBu: number;
  toDeliverBu: number;
}

export interface MoneySummary {
  /** Positive balances only: an overpaid sale is never netted against another. */
  outstanding: number;
  overpaid: number;
  unpricedDeliveredBu: number;
  /** Cash and deductions on bushels that wait for their price. */
  advancesOnUnpriced: number;
}

export interface HomeSummary {
  bins: Bin[];
  /** The crops that the farm holds or owes. */
  crops: CropPosition[];
  openContracts: Contract[];
  openRemainingBu: number;
  drafts: Ticket[];
  flaggedTickets: Ticket[];
  flaggedChecks: Check[];
  /** Null without the finance permission. */
  money: MoneySummary | null;
}

interface Stock {
  bins: Pick<Bin, 'crop' | 'currentBu'>[];
  holdings: Pick<Holding, 'crop' | 'bushels'>[];
  contracts: Contract[];
}

function cropPositions(crops: Crop[], { bins, holdings, contracts }: Stock): CropPosition[] {
  const positions = crops.map((crop) => {
    const inBinsBu = sumOf(bins, (bin) => (bin.crop === crop.id ? bin.currentBu : 0));
    const atElevatorBu = sumOf(holdings, (holding) => (holding.crop === crop.id ? holding.bushels : 0));
    const toDeliverBu = sumOf(contracts, (contract) =>
      contract.crop === crop.id ? leftToDeliverBu(contract) : 0,
    );
    return {
      crop,
      inBinsBu,
      atElevatorBu,
      toDeliverBu,
    };
  });
  return positions.filter(
    ({ inBinsBu, atElevatorBu, toDeliverBu }) => inBinsBu || atElevatorBu || toDeliverBu,
  );
}

/** Of our own grain, unless an owner is named. */
export async function moneySummary(farm: FarmReader, ownerId?: string): Promise<MoneySummary> {
  const owners = await ownersMeant(farm, ownerId);
  const total = async (status: Sale['status'], field: FigureField<'sales'>): Promise<number> =>
    add(
      ...(await Promise.all(
        owners.map((owner) => farm.sum('sales', { index: 'byOwnerAndStatus', key: [owner, status] }, field)),
      )),
    );
  return {
    outstanding: await total('owed', 'balance'),
    overpaid: subtract(0, await total('overpaid', 'balance')),
    unpricedDeliveredBu: add(await total('unpriced', 'unpricedBu'), await total('owed', 'unpricedBu')),
    advancesOnUnpriced: await total('unpriced', 'advance'),
  };
}

/** Reads only totals and open records, so it takes the same time in a farm's fiftieth year as in its first. */
export async function homeSummary(farm: FarmReader, viewer: Omit<Actor, 'id'>): Promise<HomeSummary> {
  const bins = (await farm.range('bins', { index: 'all' })).filter((bin) => !bin.archived);
  const holdings = await farm.range('holdings', { index: 'all' });
  const contracts = await farm.range('contracts', { index: 'byStatus', key: ['open'] });
  const flagged = { index: 'byFlag', key: [true] } as const;
  const seesMoney = may(viewer, 'finance');
  return {
    bins,
    crops: cropPositions(await allCrops(farm), { bins, holdings, contracts }),
    openContracts: contracts,
    openRemainingBu: sumOf(contracts, leftToDeliverBu),
    drafts: await farm.range('tickets', { index: 'byStatus', key: ['draft'], reverse: true }),
    flaggedTickets: await farm.range('tickets', flagged),
    flaggedChecks: seesMoney ? await farm.range('checks', flagged) : [],
    money: seesMoney ? await moneySummary(farm) : null,
  };
}
