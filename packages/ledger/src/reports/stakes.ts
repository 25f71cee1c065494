/**
 * Whose the grain is. A named owner's part of the bins is their share of the harvest, less what was delivered in
 * their name. The farm's own is whatever else the bins hold, so the stakes always add up to what is on hand.
 */
import { latestCount } from '../bins/balance';
import { cropYearsIn } from '../bins/crop-years';
import type { Bin } from '../bins/records';
import { leftToDeliverBu } from '../contracts/progress';
import type { Contract } from '../contracts/records';
import type { Delivery } from '../deliveries/records';
import type { FarmReader } from '../kernel/farm-reader';
import { allCrops } from '../lists/crops';
import { itemsOf } from '../lists/names';
import { OWN, type OwnerTest, oursTest } from '../lists/owners';
import { loadSizesOf } from '../plantings/loads';
import { shareOut } from '../plantings/shares';
import { add, subtract, sumOf } from '../values/exact';
import { type Group, groupsOf } from './grouping';
import { unplacedLoads } from './harvest';

interface OfHarvest {
  crop: string;
  cropYear: number;
}

interface Owned extends OfHarvest {
  ownerId: string | null;
}

/** Some bushels of one owner's. An owner's stakes of one harvest are added up. */
export interface Stake extends Owned {
  inBinsBu?: number;
  /** Hauled with no word of its source. It is taken to have left the bins, which do not show that yet. */
  unplacedBu?: number;
  atElevatorBu?: number;
  toDeliverBu?: number;
  inFieldBu?: number;
}

/** The farm as it is, or as it stood at the end of `day`. */
export interface Stock {
  day?: string;
  bins: Bin[];
  stored: Delivery[];
  contracts: Contract[];
}

export function harvestKey({ crop, cropYear }: Pick<Delivery, 'crop' | 'cropYear'>): string {
  return `${crop} ${cropYear}`;
}

function ownedBy({ crop, cropYear, ownerId }: Delivery): Owned {
  return { crop, cropYear: cropYear ?? 0, ownerId };
}

/** A count puts a bin's book right, so only loads since the oldest of the crop's counts can still be missing from it. */
async function binStakes(farm: FarmReader, { bins, day }: Stock): Promise<Stake[]> {
  const held: Stake[] = [];
  const countedOn = new Map<string, string>();
  for (const { id, crop } of bins) {
    if (!crop) continue;
    for (const { cropYear, bushels } of await cropYearsIn(farm, id, day))
      held.push({ crop, cropYear, ownerId: null, inBinsBu: bushels });
    const counted = (await latestCount(farm, id, day))?.date ?? '';
    if (counted <= (countedOn.get(crop) ?? counted)) countedOn.set(crop, counted);
  }
  const unplaced = held.length > 0 ? await unplacedLoads(farm, day) : [];
  return groupsOf(held, harvestKey).map((ofHarvest) => {
    const { crop, cropYear } = ofHarvest[0];
    const inBinsBu = sumOf(ofHarvest, (stake) => stake.inBinsBu ?? 0);
    const hauled = unplaced.filter(
      (load) =>
        load.crop === crop && load.cropYear === cropYear && load.sortDate > (countedOn.get(crop) ?? ''),
    );
    const hauledBu = sumOf(hauled, ({ netBushels }) => netBushels);
    return { crop, cropYear, ownerId: null, inBinsBu, unplacedBu: Math.min(inBinsBu, hauledBu) };
  });
}

async function balances(farm: FarmReader, day?: string): Promise<Stake[]> {
  const stakes: Stake[] = [];
  const credit = (owned: Owned, bushels: number): void => {
    stakes.push({ ...owned, inBinsBu: bushels }, { ...owned, ownerId: null, inBinsBu: -bushels });
  };
  for (const planting of await farm.range('plantings', { index: 'byYear' })) {
    const { crop, cropYear, shares } = planting;
    if (!shares.some(({ pct }) => pct > 0)) continue;
    const shared = (await loadSizesOf(farm, planting, day)).flatMap((bushels) => shareOut(bushels, shares));
    for (const { ownerId } of shares) {
      const shareBu = sumOf(shared, (share) => (share.ownerId === ownerId ? share.bushels : 0));
      credit({ crop, cropYear, ownerId }, shareBu);
    }
  }
  for (const { id } of await itemsOf(farm, 'owners')) {
    const delivered = await farm.range('deliveries', { index: 'byOwner', key: [id], to: day });
    for (const loads of groupsOf(delivered, harvestKey))
      credit(ownedBy(loads[0]), -sumOf(loads, ({ bushels }) => bushels));
  }
  return stakes;
}

export async function stakesIn(farm: FarmReader, stock: Stock): Promise<Stake[]> {
  return [
    ...(await binStakes(farm, stock)),
    ...(await balances(farm, stock.day)),
    ...stock.stored.map((load) => ({ ...ownedBy(load), atElevatorBu: load.bushels })),
    ...stock.contracts.map((contract) => {
      const { crop, cropYear, ownerId } = contract;
      return { crop, cropYear, ownerId, toDeliverBu: leftToDeliverBu(contract) };
    }),
  ];
}

/** Passes one owner's grain, by the id that the list of owners gives them. With none, it passes all of ours. */
export async function ownerFilter(farm: FarmReader, id?: string): Promise<OwnerTest> {
  return id ? (ownerId) => (ownerId ?? OWN.id) === id : oursTest(farm);
}

/** One harvest, for the owners that a report is about. */
export interface GrainPosition extends OfHarvest, Required<Omit<Stake, keyof Owned>> {
  /** In bins − unplaced + at the elevator. */
  onHandBu: number;
  /** On hand + in the field − left to deliver. Below zero when more is sold than there is. */
  leftToSellBu: number;
  /** The balances of the owners who are not ours. They are in the bins, and in none of our figures. */
  othersBu: number;
}

function positionOf(stakes: Group<Stake>, isWanted: OwnerTest, isOurs: OwnerTest): GrainPosition {
  const wanted = stakes.filter(({ ownerId }) => isWanted(ownerId));
  const total = (figure: Exclude<keyof Stake, keyof Owned>): number =>
    sumOf(wanted, (stake) => stake[figure] ?? 0);
  const figures = {
    inBinsBu: total('inBinsBu'),
    unplacedBu: total('unplacedBu'),
    atElevatorBu: total('atElevatorBu'),
    inFieldBu: total('inFieldBu'),
    toDeliverBu: total('toDeliverBu'),
  };
  const onHandBu = subtract(add(figures.inBinsBu, figures.atElevatorBu), figures.unplacedBu);
  return {
    crop: stakes[0].crop,
    cropYear: stakes[0].cropYear,
    ...figures,
    onHandBu,
    leftToSellBu: subtract(add(onHandBu, figures.inFieldBu), figures.toDeliverBu),
    othersBu: sumOf(stakes, (stake) => (isOurs(stake.ownerId) ? 0 : (stake.inBinsBu ?? 0))),
  };
}

/** The harvests of which anything is held, growing or owed: by crop, and oldest first. */
export async function positionsOf(
  farm: FarmReader,
  stakes: Stake[],
  isWanted: OwnerTest,
): Promise<GrainPosition[]> {
  const isOurs = await oursTest(farm);
  const crops = (await allCrops(farm)).map(({ id }) => id);
  return groupsOf(stakes, harvestKey)
    .map((ofHarvest) => positionOf(ofHarvest, isWanted, isOurs))
    .filter(
      (each) => each.inBinsBu || each.atElevatorBu || each.inFieldBu || each.toDeliverBu || each.othersBu,
    )
    .sort((a, b) => crops.indexOf(a.crop) - crops.indexOf(b.crop) || a.cropYear - b.cropYear);
}

export interface OwnerBalance extends Owned {
  /** In bins and at the elevator. Below zero when more was delivered in their name than was their share. */
  bushels: number;
}

/** What each owner has on hand of each harvest, the farm's own included. */
export function balancesOf(stakes: Stake[]): OwnerBalance[] {
  const onHand = ({ inBinsBu = 0, atElevatorBu = 0, unplacedBu = 0 }: Stake): number =>
    add(inBinsBu, atElevatorBu, -unplacedBu);
  return groupsOf(stakes, (stake) => `${stake.ownerId} ${harvestKey(stake)}`)
    .map((group) => {
      const { ownerId, crop, cropYear } = group[0];
      return { ownerId, crop, cropYear, bushels: sumOf(group, onHand) };
    })
    .filter(({ bushels }) => bushels !== 0)
    .sort((a, b) => a.cropYear - b.cropYear);
}
