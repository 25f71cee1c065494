/**
 * Whose the grain is. Each named owner has a balance in the bins. The farm's own is whatever else they hold, so the
 * stakes always add up to what is on hand.
 */
import { latestCount, placeOf } from '../bins/balance';
import { cropYearsIn } from '../bins/crop-years';
import type { Bin, YearsGrain } from '../bins/records';
import { leftToDeliverBu } from '../contracts/progress';
import type { Contract } from '../contracts/records';
import type { Delivery } from '../deliveries/records';
import type { FarmReader } from '../kernel/farm-reader';
import { allCrops } from '../lists/crops';
import { OWN, type OwnerTest, oursTest } from '../lists/owners';
import { harvestKey, ownersCredits } from '../plantings/balances';
import { isHarvestIn } from '../plantings/loads';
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
  /** Loads in, less loads out, that are held because they do not fit a bin's book. They were hauled all the same. */
  heldBu?: number;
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

function ownedBy({ crop, cropYear, ownerId }: Delivery): Owned {
  return { crop, cropYear: cropYear ?? 0, ownerId };
}

/** Loads held since the bin's last count. Those hauled out can take no more than its book has of their harvest. */
async function heldStakes(farm: FarmReader, bin: Bin, booked: YearsGrain[], day?: string): Promise<Stake[]> {
  const count = await latestCount(farm, bin.id, day);
  const since = { key: [bin.id, 'held'], after: count && placeOf(count), to: day };
  const loads = (await farm.range('movements', { index: 'byStatus', ...since })).flatMap((movement) => {
    const { crop, cropYear, changeBu, ticketId } = movement;
    return crop && cropYear && (ticketId || isHarvestIn(movement)) ? [{ crop, cropYear, changeBu }] : [];
  });
  return groupsOf(loads, harvestKey).map((ofHarvest) => {
    const { crop, cropYear } = ofHarvest[0];
    const bookBu = sumOf(booked, (year) =>
      crop === bin.crop && year.cropYear === cropYear ? year.bushels : 0,
    );
    const changeBu = sumOf(ofHarvest, (load) => load.changeBu);
    return { crop, cropYear, ownerId: null, heldBu: Math.max(changeBu, subtract(0, bookBu)) };
  });
}

/** A count puts a bin's book right, so only loads since the oldest of the crop's counts can still be missing from it. */
async function binStakes(farm: FarmReader, { bins, day }: Stock): Promise<Stake[]> {
  const stakes: Stake[] = [];
  const countedOn = new Map<string, string>();
  for (const bin of bins) {
    const { id, crop } = bin;
    const booked = crop ? await cropYearsIn(farm, id, day) : [];
    if (bin.needsCount) stakes.push(...(await heldStakes(farm, bin, booked, day)));
    if (!crop) continue;
    for (const { cropYear, bushels } of booked)
      stakes.push({ crop, cropYear, ownerId: null, inBinsBu: bushels });
    const counted = (await latestCount(farm, id, day))?.date ?? '';
    if (counted <= (countedOn.get(crop) ?? counted)) countedOn.set(crop, counted);
  }
  const unplaced = stakes.length > 0 ? await unplacedLoads(farm, day) : [];
  return groupsOf(stakes, harvestKey).map((ofHarvest) => {
    const { crop, cropYear } = ofHarvest[0];
    const inBinsBu = sumOf(ofHarvest, (stake) => stake.inBinsBu ?? 0);
    const heldBu = sumOf(ofHarvest, (stake) => stake.heldBu ?? 0);
    const hauled = unplaced.filter(
      (load) =>
        load.crop === crop && load.cropYear === cropYear && load.sortDate > (countedOn.get(crop) ?? ''),
    );
    const hauledBu = sumOf(hauled, ({ netBushels }) => netBushels);
    return {
      crop,
      cropYear,
      ownerId: null,
      inBinsBu,
      heldBu,
      unplacedBu: Math.min(add(inBinsBu, heldBu), hauledBu),
    };
  });
}

async function balances(farm: FarmReader, day?: string): Promise<Stake[]> {
  return (await ownersCredits(farm, { day })).flatMap(({ bushels, ...owned }) => [
    { ...owned, inBinsBu: bushels },
    { ...owned, ownerId: null, inBinsBu: -bushels },
  ]);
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
  /** In bins + held − unplaced + at the elevator. */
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
    heldBu: total('heldBu'),
    unplacedBu: total('unplacedBu'),
    atElevatorBu: total('atElevatorBu'),
    inFieldBu: total('inFieldBu'),
    toDeliverBu: total('toDeliverBu'),
  };
  const onHandBu = subtract(add(figures.inBinsBu, figures.heldBu, figures.atElevatorBu), figures.unplacedBu);
  return {
    crop: stakes[0].crop,
    cropYear: stakes[0].cropYear,
    ...figures,
    onHandBu,
    leftToSellBu: subtract(add(onHandBu, figures.inFieldBu), figures.toDeliverBu),
    othersBu: sumOf(stakes, (stake) => (isOurs(stake.ownerId) ? 0 : (stake.inBinsBu ?? 0))),
  };
}

/**
 * Leaves out each harvest that is all gone. A share of it that was never delivered, as one that was paid in cash,
 * stays on its owner's balance, but no bin holds it.
 */
export function ofLiveHarvests(stakes: Stake[]): Stake[] {
  const figures = ['inBinsBu', 'heldBu', 'atElevatorBu', 'inFieldBu', 'toDeliverBu'] as const;
  return groupsOf(stakes, harvestKey)
    .filter((ofHarvest) => figures.some((figure) => sumOf(ofHarvest, (stake) => stake[figure] ?? 0) !== 0))
    .flat();
}

/** The harvests of which anything is held, growing or owed: by crop, and oldest first. */
export async function positionsOf(
  farm: FarmReader,
  stakes: Stake[],
  isWanted: OwnerTest,
): Promise<GrainPosition[]> {
  const isOurs = await oursTest(farm);
  const crops = (await allCrops(farm)).map(({ id }) => id);
  return groupsOf(ofLiveHarvests(stakes), harvestKey)
    .map((ofHarvest) => positionOf(ofHarvest, isWanted, isOurs))
    .filter(
      (each) =>
        each.inBinsBu ||
        each.heldBu ||
        each.atElevatorBu ||
        each.inFieldBu ||
        each.toDeliverBu ||
        each.othersBu,
    )
    .sort((a, b) => crops.indexOf(a.crop) - crops.indexOf(b.crop) || a.cropYear - b.cropYear);
}

export interface OwnerBalance extends Owned {
  /** In bins and at the elevator. Below zero when more was delivered in their name than was their share. */
  bushels: number;
}

/** What each owner has on hand of each harvest, the farm's own included. */
export function balancesOf(stakes: Stake[]): OwnerBalance[] {
  const onHand = ({ inBinsBu = 0, heldBu = 0, atElevatorBu = 0, unplacedBu = 0 }: Stake): number =>
    add(inBinsBu, heldBu, atElevatorBu, -unplacedBu);
  return groupsOf(stakes, (stake) => `${stake.ownerId} ${harvestKey(stake)}`)
    .map((group) => {
      const { ownerId, crop, cropYear } = group[0];
      return { ownerId, crop, cropYear, bushels: sumOf(group, onHand) };
    })
    .filter(({ bushels }) => bushels !== 0)
    .sort((a, b) => a.cropYear - b.cropYear);
}
