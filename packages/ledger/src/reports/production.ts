/** Production and yield: a supporting record for crop insurance. */
import type { FarmReader } from '../kernel/farm-reader';
import { itemsOf } from '../lists/names';
import type { Field } from '../lists/records';
import { divide, sumOf } from '../values/exact';
import { cropGrouping, type Group, groupsOf, type Traced } from './grouping';
import { type HarvestLoad, harvestOf, ticketsOfHarvest } from './harvest';

export interface Yield extends Traced {
  crop: string;
  loads: number;
  toBinsBu: number;
  toBuyersBu: number;
  bushels: number;
  /** Null, and so is the yield, unless every load names a field and every such field has its acres. */
  acres: number | null;
  buPerAcre: number | null;
}

export interface Production {
  cropYear: number;
  crops: Yield[];
  units: (Yield & { insuranceUnit: string | null })[];
  fields: (Yield & { field: Field | null })[];
  loads: FieldLoad[];
}

export type FieldLoad = HarvestLoad & { field: Field | null };

function yieldOf(loads: Group<FieldLoad>): Yield {
  const fields = [...new Set(loads.map((load) => load.field))];
  const acres = fields.every((field) => field?.acres) ? sumOf(fields, (field) => field?.acres ?? 0) : null;
  const bushels = sumOf(loads, (load) => load.bushels);
  return {
    crop: loads[0].crop,
    loads: loads.length,
    toBinsBu: sumOf(loads, (load) => (load.binId ? load.bushels : 0)),
    toBuyersBu: sumOf(loads, (load) => (load.binId ? 0 : load.bushels)),
    bushels,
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

export async function productionOf(farm: FarmReader, cropYear: number): Promise<Production> {
  const fields = await itemsOf(farm, 'fields');
  const byId = new Map(fields.map((field) => [field.id, field]));
  const loads = (await harvestOf(farm, cropYear)).map((load) => ({
    ...load,
    field: byId.get(load.fieldId ?? '') ?? null,
  }));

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
  };
}
