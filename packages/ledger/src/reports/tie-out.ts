/** Opening + in − out ± transferred ± adjusted = on hand. */
import { contentsAfter, sinceCount } from '../bins/balance';
import type { Bin, Movement } from '../bins/records';
import { type Delivery, type Holding, holdingId } from '../deliveries/records';
import { soldDay } from '../deliveries/records';
import type { FarmReader } from '../kernel/farm-reader';
import { allCrops } from '../lists/crops';
import { daysAfter } from '../values/day';
import { add, subtract, sumOf } from '../values/exact';
import { wasStored } from './as-of';
import { groupsOf, type Period, ticketIdsOf, type Traced } from './grouping';

export interface Flow extends Traced {
  openingBu: number;
  inBu: number;
  outBu: number;
  /** Between the farm's own bins: below zero where more left than arrived. */
  transferredBu: number;
  /** Adjusts, and grain that left a bin without ever having been on its book. */
  adjustedBu: number;
  onHandBu: number;
}

export interface TieOut {
  /** The farm's bins, added up by the crop of each movement. */
  crops: (Flow & { crop: string | null })[];
  bins: (Flow & { bin: Bin })[];
  elevators: (Flow & Pick<Holding, 'buyerId' | 'crop'>)[];
  /** Movements of the period that did not fit their bin, and so are in none of the figures. */
  held: Movement[];
}

function wayOf({ type, ticketId, fromBinId }: Movement): 'in' | 'out' | 'transfer' | 'adjust' {
  // Grain put back by a ticket's edit or void never arrived: less of it left.
  if (ticketId) return 'out';
  return fromBinId ? 'transfer' : type;
}

function change(movements: Movement[]): number {
  return sumOf(movements, (movement) => movement.changeBu);
}

type Contents = ReturnType<typeof contentsAfter>;

/** Some applied movements of the period, and what the bins held of that grain at its start and end. */
function binFlow(during: Movement[], opening: Contents[], closing: Contents[]): Flow {
  const going = (way: Movement['type']): number => change(during.filter((leg) => wayOf(leg) === way));
  const draws = groupsOf(during, (leg) => leg.ticketId).filter((legs) => change(legs) !== 0);
  const openingBu = sumOf(opening, (bin) => bin.currentBu);
  const onHandBu = sumOf(closing, (bin) => bin.currentBu);
  const offBook = subtract(onHandBu, openingBu, change(during));
  return {
    openingBu,
    inBu: going('in'),
    outBu: subtract(0, going('out')),
    transferredBu: going('transfer'),
    adjustedBu: add(going('adjust'), offBook),
    onHandBu,
    ticketIds: ticketIdsOf(draws.flat()),
  };
}

function elevatorFlow(loads: Delivery[], { from, to }: Period): Flow {
  const total = (counts: (load: Delivery) => boolean): number =>
    sumOf(loads, (load) => (counts(load) ? load.bushels : 0));
  return {
    openingBu: total(({ date }) => date < from),
    inBu: total(({ date }) => date >= from),
    outBu: total((load) => load.kind !== 'storage' && soldDay(load) <= to),
    transferredBu: 0,
    adjustedBu: 0,
    onHandBu: total((load) => wasStored(load, to)),
    ticketIds: ticketIdsOf(loads),
  };
}

function hasGrain({ openingBu, inBu, outBu, transferredBu, adjustedBu }: Flow): boolean {
  return [openingBu, inBu, outBu, transferredBu, adjustedBu].some(Boolean);
}

export async function tieOut(farm: FarmReader, period: Period): Promise<TieOut> {
  const { from, to } = period;
  const movements = await farm.range('movements', { index: 'byDate', from, to });
  const applied = movements.filter(({ status }) => status === 'applied');

  const bins: TieOut['bins'] = [];
  const opening: Contents[] = [];
  const closing: Contents[] = [];
  for (const bin of await farm.range('bins', { index: 'all' })) {
    const legs = await farm.range('movements', { index: 'byStatus', key: [bin.id, 'applied'], from, to });
    const start = contentsAfter(await sinceCount(farm, bin.id, daysAfter(from, -1)));
    const end = contentsAfter(await sinceCount(farm, bin.id, to));
    bins.push({ bin, ...binFlow(legs, [start], [end]) });
    opening.push(start);
    closing.push(end);
  }

  const listed = (await allCrops(farm)).map(({ id }) => id);
  const met = [...opening, ...applied, ...closing].map(({ crop }) => crop);
  const crops = [...new Set([...listed, ...met])].map((crop) => {
    const ofCrop = <Grain extends Pick<Bin, 'crop'>>(all: Grain[]): Grain[] =>
      all.filter((grain) => grain.crop === crop);
    return { crop, ...binFlow(ofCrop(applied), ofCrop(opening), ofCrop(closing)) };
  });

  const stored = (await farm.range('deliveries', { index: 'byDate', to })).filter(
    (load) => load.kind === 'storage' || (load.soldOn !== null && soldDay(load) >= from),
  );
  return {
    crops: crops.filter(hasGrain),
    bins: bins.filter(hasGrain),
    elevators: groupsOf(stored, holdingId).map((loads) => ({
      buyerId: loads[0].buyerId,
      crop: loads[0].crop,
      ...elevatorFlow(loads, period),
    })),
    held: movements.filter(({ status }) => status === 'held'),
  };
}
