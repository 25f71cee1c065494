import { defineCommand, fieldsOf, nothingElse, saveOf, type Work } from '../kernel/command';
import { defaultCropYear } from '../lists/crop-year';
import { findCrop } from '../lists/crops';
import { itemById } from '../lists/names';
import type { Field } from '../lists/records';
import { named, saveItem } from '../lists/save-item';
import * as input from '../values/input';
import { sharesOfRent, withRent } from './landlord';

const fieldFields = named.extend({
  acres: input.acres,
  insuranceUnit: input.text('Insurance unit'),
  landlord: input.text('Landlord'),
  landlordSharePct: input.percent("Landlord's share", 100),
  /** The first crop year that new acres, landlord or share reach. Otherwise, only harvests that have not begun. */
  fromCropYear: input.cropYear,
});

const BLANK = { acres: null, insuranceUnit: null, landlord: null, landlordSharePct: null };

async function passOnTerms(
  work: Work,
  before: Field,
  field: Field,
  fromCropYear?: number | null,
): Promise<void> {
  const { farm } = work;
  const isRentNew = before.landlord !== field.landlord || before.landlordSharePct !== field.landlordSharePct;
  for (const planting of await farm.range('plantings', { index: 'byField', key: [field.id] })) {
    const cropName = (await findCrop(farm, planting.crop))?.name ?? '';
    const isReached = planting.cropYear >= (fromCropYear ?? defaultCropYear(cropName, work.today) + 1);
    // A planting on part of the field keeps its own acres.
    const takesAcres = planting.acres === null || (isReached && planting.acres === before.acres);
    await farm.put('plantings', {
      ...planting,
      acres: takesAcres ? field.acres : planting.acres,
      shares: isReached && isRentNew ? await withRent(farm, planting.shares, field) : planting.shares,
    });
  }
}

export const saveField = defineCommand({
  kind: 'edit',
  table: 'fields',
  permission: 'member',
  defersTotals: true,
  input: saveOf(fieldFields, ['name']),
  writes: fieldsOf(fieldFields, { fromCropYear: null }),
  refersTo: nothingElse,
  async run(work, { id, isNew, changes: { fromCropYear, ...changes } }) {
    const before = await itemById(work.farm, 'fields', id);
    const outcome = await saveItem(work, 'fields', BLANK, { id, isNew, changes });
    const field = outcome.ok && (await work.farm.get('fields', outcome.id));
    if (field) await sharesOfRent(work.farm, field);
    if (field && before) await passOnTerms(work, before, field, fromCropYear);
    return outcome;
  },
});
