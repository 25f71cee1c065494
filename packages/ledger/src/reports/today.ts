/** A day of harvest: its loads, bushels and moisture, by field and by truck. */
import type { FarmReader } from '../kernel/farm-reader';
import { nameKeyOf } from '../lists/names';
import { DECIMALS, divide, multiply, sumOf } from '../values/exact';
import { cropGrouping, type Group, groupsOf, type Traced } from './grouping';
import { type HarvestLoad, harvestOn, ticketsOfHarvest } from './harvest';

export interface Tally extends Traced {
  crop: string;
  loads: number;
  bushels: number;
  /** The average of the loads that were tested, weighted by their bushels. */
  moisturePct: number | null;
}

export interface HarvestDay {
  crops: Tally[];
  fields: (Tally & Pick<HarvestLoad, 'fieldId'>)[];
  trucks: (Tally & Pick<HarvestLoad, 'truck'>)[];
}

function tallyOf(loads: Group<HarvestLoad>): Tally {
  const tested = loads.filter(({ moisturePct }) => moisturePct !== null);
  const testedBu = sumOf(tested, ({ bushels }) => bushels);
  const points = sumOf(tested, (load) => multiply(load.bushels, load.moisturePct ?? 0, DECIMALS.price));
  return {
    crop: loads[0].crop,
    loads: loads.length,
    bushels: sumOf(loads, ({ bushels }) => bushels),
    moisturePct: testedBu > 0 ? divide(points, testedBu, 1) : null,
    ticketIds: ticketsOfHarvest(loads),
  };
}

export async function harvestDay(farm: FarmReader, day: string): Promise<HarvestDay> {
  const crops = (await cropGrouping(farm))(await harvestOn(farm, day));
  const eachCropBy = (keyOf: (load: HarvestLoad) => unknown): Group<HarvestLoad>[] =>
    crops.flatMap((ofCrop) => groupsOf(ofCrop, keyOf));
  return {
    crops: crops.map(tallyOf),
    fields: eachCropBy(({ fieldId }) => fieldId).map((loads) => ({
      fieldId: loads[0].fieldId,
      ...tallyOf(loads),
    })),
    trucks: eachCropBy(({ truck }) => nameKeyOf(truck ?? '')).map((loads) => ({
      truck: loads[0].truck,
      ...tallyOf(loads),
    })),
  };
}
