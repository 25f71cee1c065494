/** Production and yield: a supporting record for crop insurance. */
import type { FarmReader } from '../kernel/farm-reader';
import { standardBaseOf } from '../bins/dry-bushels';
import { allCrops } from '../lists/crops';
import { itemsOf } from '../lists/names';
import type { Field } from '../lists/records';
import { type Planting, plantingId } from '../plantings/records';
import { shareOut } from '../plantings/shares';
import type { Ticket } from '../tickets/records';
import { divide, sumOf } from '../values/exact';
import { cropGrouping, type Group, groupsOf, type Traced } from './grouping';
import { type HarvestLoad, harvestOf, ticketsOfHarvest, unplacedLoads } from './harvest';
import { insuranceBushels } from './insurance';
import { ownerFilter } from './stakes';

export interface Yield extends Traced {
  crop: string;
  loads: number;
  toBinsBu: number;
  toBuyersBu: number;
  bushels: number;
  insuranceBu: number;
  /** Of `bushels`, the part that is ours, or the chosen owner's. */
  shareBu: number;
  /** Null, and so is the yield, unless every load names a field and every such planting has its acres. */
  acres: number | null;
  buPerAcre: number | null;
}

export interface Production {
  cropYear: number;
  crops: Yield[];
  units: (Yield & { insuranceUnit: string | null })[];
  fields: (Yield & { field: Field | null })[];
  loads: FieldLoad[];
  /** In none of the figures, since they may have come out of a bin. */
  unplaced: Ticket[];
}

export interface FieldLoad extends HarvestLoad, Pick<Yield, 'insuranceBu' | 'shareBu'> {
  field: Field | null;
  planting: Planting | null;
}

/** A load with no weight or no moisture, or of a crop with no base, counts as it was ticketed or logged. */
function insuredBu(load: HarvestLoad, baseMoisturePct: number | null = null): number {
  const { crop, netLbs, standardLbsPerBu, moisturePct } = load;
  return netLbs && standardLbsPerBu && moisturePct && baseMoisturePct
    ? insuranceBushels(crop, { netLbs, standardLbsPerBu, moisturePct, baseMoisturePct })
    : load.bushels;
}

function yieldOf(loads: Group<FieldLoad>): Yield {
  const plantings = [...new Set(loads.map((load) => load.planting))];
  const acres = plantings.every((each) => each?.acres) ? sumOf(plantings, (each) => each?.acres ?? 0) : null;
  const bushels = sumOf(loads, (load) => load.bushels);
  return {
    crop: loads[0].crop,
    loads: loads.length,
    toBinsBu: sumOf(loads, (load) => (load.binId ? load.bushels : 0)),
    toBuyersBu: sumOf(loads, (load) => (load.binId ? 0 : load.bushels)),
    bushels,
    insuranceBu: sumOf(loads, (load) => load.insuranceBu),
    shareBu: sumOf(loads, (load) => load.shareBu),
    acres,
    buPerAcre: acres && divide(bushels, acres, 1),
    ticketIds: ticketsOfHarvest(loads),
  };
}

function byUnit(
  { insuranceUnit: a }: Production['units'][number],
  { insuranceUnit: b }: Production['units'][number],
): number {
  return a === null || b === null ? Number(a === null) - Number(b === null) : a.localeCompare(b);
}

export async function productionOf(
  farm: FarmReader,
  cropYear: number,
  ownerId?: string,
): Promise<Production> {
  const fields = await itemsOf(farm, 'fields');
  const byId = new Map(fields.map((field) => [field.id, field]));
  const ofYear = await farm.range('plantings', { index: 'byYear', from: cropYear, to: cropYear });
  const plantings = new Map(ofYear.map((planting) => [planting.id, planting]));
  const bases = new Map((await allCrops(farm)).map((crop) => [crop.id, standardBaseOf(crop)]));
  const isWanted = await ownerFilter(farm, ownerId);
  const loads = (await harvestOf(farm, cropYear)).map((load): FieldLoad => {
    const { crop, fieldId, bushels } = load;
    const planting = plantings.get(plantingId({ fieldId: fieldId ?? '', cropYear, crop })) ?? null;
    const shared = shareOut(bushels, planting?.shares ?? []);
    return {
      ...load,
      field: byId.get(fieldId ?? '') ?? null,
      planting,
      insuranceBu: insuredBu(load, bases.get(crop)),
      shareBu: sumOf(shared, (share) => (isWanted(share.ownerId) ? share.bushels : 0)),
    };
  });

  const place = new Map<Field | null, number>([...fields, null].map((field, at) => [field, at]));
  const inFieldOrder = [...loads].sort((a, b) => (place.get(a.field) ?? 0) - (place.get(b.field) ?? 0));
  const crops = (await cropGrouping(farm))(inFieldOrder);
  const eachCropBy = (keyOf: (load: FieldLoad) => unknown): Group<FieldLoad>[] =>
    crops.flatMap((ofCrop) => groupsOf(ofCrop, keyOf));
  const unitOf = ({ field }: FieldLoad): string | null => field?.insuranceUnit ?? null;
  return {
    cropYear,
    crops: crops.map(yieldOf),
    units: eachCropBy(unitOf)
      .map((group) => ({ insuranceUnit: unitOf(group[0]), ...yieldOf(group) }))
      .sort(byUnit),
    fields: eachCropBy(({ field }) => field).map((group) => ({ field: group[0].field, ...yieldOf(group) })),
    loads,
    unplaced: (await unplacedLoads(farm)).filter((ticket) => ticket.cropYear === cropYear),
  };
}
