/** Opening + in − out ± transferred ± adjusted = on hand. */
import { contentsAfter } from '../bins/balance';
import type { Bin, Movement } from '../bins/records';
import type { FarmReader } from '../store/farm-reader';
import { holdingId } from '../tickets/deliveries';
import type { Delivery, Holding } from '../tickets/records';
import { add, subtract, sumOf } from '../values/exact';
import { soldDay, wasStored } from './as-of';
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

/** Some applied movements up to the period's end, and what the bins held of that grain at its start and end. */
function binFlow(movements: Movement[], from: string, opening: Contents[], closing: Contents[]): Flow {
  const during = movements.filter(({ date }) => date >= from);
  const going = (way: Movement['type']): number => change(during.filter((leg) => wayOf(leg) === way));
  const draws = groupsOf(during, (leg) => leg.ticketId).filter((legs) => change(legs) !== 0);
  const openingBu = sumOf(opening, (bin) => bin.currentBu);
  const onHandBu = sumOf(closing, (bin) => bin.currentBu);
  const offBookBefore = subtract(openingBu, change(movements.filter(({ date }) => date < from)));
  const offBookAfter = subtract(onHandBu, change(movements));
  return {
    openingBu,
    inBu: going('in'),
    outBu: subtract(0, going('out')),
    transferredBu: going('transfer'),
    adjustedBu: add(going('adjust'), offBookAfter, -offBookBefore),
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
  const movements = await farm.range('movements', { index: 'byDate', to });
  const applied = movements.filter(({ status }) => status === 'applied');

  const bins: TieOut['bins'] = [];
  const opening: Contents[] = [];
  const closing: Contents[] = [];
  for (const bin of await farm.range('bins', { index: 'all' })) {
    const legs = await farm.range('movements', { index: 'byStatus', key: [bin.id, 'applied'], to });
    const [start, end] = [contentsAfter(legs.filter(({ date }) => date < from)), contentsAfter(legs)];
    bins.push({ bin, ...binFlow(legs, from, [start], [end]) });
    opening.push(start);
    closing.push(end);
  }

  const crops = groupsOf(applied, (leg) => leg.crop).map((legs) => {
    const { crop } = legs[0];
    const ofCrop = (contents: Contents[]): Contents[] => contents.filter((bin) => bin.crop === crop);
    return { crop, ...binFlow(legs, from, ofCrop(opening), ofCrop(closing)) };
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
    held: movements.filter(({ status, date }) => status === 'held' && date >= from),
  };
}
