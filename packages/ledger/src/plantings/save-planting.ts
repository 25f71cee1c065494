import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { byId, defineCommand, fieldsOf, missing, nothingElse, saveOf, type Work } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { addFlags, CONFLICT } from '../kernel/flag';
import {
  blocked,
  done,
  invalidField,
  isRefused,
  notFound,
  type Outcome,
  type Refused,
} from '../kernel/outcome';
import { first } from '../kernel/scan';
import { cropWord, findCrop } from '../lists/crops';
import { itemById, itemsOf } from '../lists/names';
import { findOwner, OWN } from '../lists/owners';
import { sumOf } from '../values/exact';
import { formatNumber } from '../values/format';
import * as input from '../values/input';
import { newPlanting } from './harvest-year';
import { rentOf } from './landlord';
import { loadSizesOf } from './loads';
import { type Planting, plantingId, type Share } from './records';

const MOST_SHARES = 20;

const shareInput = z.object({
  ownerId: input.required(input.reference('owner'), 'Choose an owner'),
  pct: input.required(input.percent('Share', 100), 'Enter the share'),
});

const cropYear = input.required(input.cropYear, 'Enter the crop year');

const plantingFields = z.object({
  fieldId: input.required(input.reference('field'), 'Choose a field'),
  cropYear,
  crop: input.required(input.text('Crop'), 'Choose a crop'),
  acres: input.acres,
  expectedYield: input.figure('Expected yield', { decimals: 2, min: 0, max: 1000, unit: ' bu an acre' }),
  shares: z.array(shareInput).max(MOST_SHARES),
  harvested: z.boolean(),
});

type PlantingChanges = Partial<z.output<typeof plantingFields>>;

async function resolveShares(work: Work, given: Share[]): Promise<Share[] | Refused> {
  const shares: Share[] = [];
  for (const [at, { ownerId, pct }] of given.entries()) {
    const owner = await findOwner(work.farm, ownerId);
    if (!owner) return missing(work, `shares.${at}.ownerId`, 'name');
    if (shares.some((share) => share.ownerId === owner.id))
      return invalidField(`shares.${at}.ownerId`, `${owner.name} already has a share`);
    shares.push({ ownerId: owner.id, pct });
  }
  const total = sumOf(shares, ({ pct }) => pct);
  if (total > 100) return invalidField('shares', `The shares come to ${formatNumber(total)}%`);
  return shares.filter(({ ownerId }) => ownerId !== OWN.id);
}

async function resolve(work: Work, given: PlantingChanges): Promise<PlantingChanges | Refused> {
  const field = given.fieldId ? await itemById(work.farm, 'fields', given.fieldId) : null;
  const crop = given.crop ? await findCrop(work.farm, given.crop) : null;
  const shares = given.shares && (await resolveShares(work, given.shares));
  if (field === undefined) return missing(work, 'fieldId', 'field');
  if (crop === undefined) return missing(work, 'crop', 'crop');
  if (isRefused(shares)) return shares;
  return {
    ...given,
    ...(field && { fieldId: field.id }),
    ...(crop && { crop: crop.id }),
    ...(shares && { shares }),
  };
}

async function nameOf({ farm }: Work, { fieldId, cropYear, crop }: Planting): Promise<string> {
  return `${cropYear} ${await cropWord(farm, crop)} on ${(await farm.get('fields', fieldId))?.name}`;
}

async function store(work: Work, planting: Planting, before?: Planting): Promise<Outcome> {
  const { farm } = work;
  if (planting.expectedYield && !planting.acres)
    return invalidField('acres', 'Enter the acres, so that the expected crop can be worked out');
  await farm.put('plantings', planting);
  const later = { index: 'byField', key: [planting.fieldId], from: planting.cropYear + 1 } as const;
  const field = await farm.get('fields', planting.fieldId);
  if (field && !dequal(planting.shares, before?.shares) && !(await first(farm, 'plantings', later)))
    await farm.put('fields', { ...field, ...(await rentOf(farm, planting.shares)) });
  return done(planting.id);
}

/** A planting that a load made by itself has no expected yield, and adding it in earnest fills it in. */
async function addPlanting(work: Work, changes: PlantingChanges): Promise<Outcome> {
  const { fieldId = '', cropYear = 0, crop = '' } = changes;
  const stored = await work.farm.get('plantings', plantingId({ fieldId, cropYear, crop }));
  const planting = { ...(stored ?? (await newPlanting(work.farm, { fieldId, cropYear, crop }))), ...changes };
  if (!stored || stored.expectedYield === null || dequal(planting, stored))
    return store(work, planting, stored);

  const name = await nameOf(work, stored);
  if (work.arrival === 'asked') return blocked('planting_exists', `There is already ${name}`, 'crop');
  const message = `Two people added ${name}. The later figures stand, and the history has both.`;
  return store(work, addFlags(planting, [{ code: CONFLICT, message }]), stored);
}

async function hasLoads(work: Work, planting: Planting, so: string): Promise<Refused | undefined> {
  if ((await loadSizesOf(work.farm, planting)).length === 0) return undefined;
  return blocked('has_loads', `The ${await nameOf(work, planting)} has loads, so ${so}`);
}

async function changePlanting(work: Work, before: Planting, changes: PlantingChanges): Promise<Outcome> {
  const changed = { ...before, ...changes };
  const planting = { ...changed, id: plantingId(changed) };
  if (planting.id === before.id) return store(work, planting, before);

  if (await work.farm.get('plantings', planting.id))
    return blocked('planting_exists', `There is already ${await nameOf(work, planting)}`, 'crop');
  const refused = await hasLoads(work, before, "its field, year and crop can't change");
  if (refused) return refused;
  await work.farm.delete('plantings', before.id);
  return store(work, planting);
}

export const savePlanting = defineCommand({
  kind: 'edit',
  table: 'plantings',
  permission: 'finance',
  defersTotals: true,
  input: saveOf(plantingFields, ['fieldId', 'cropYear', 'crop']),
  writes: fieldsOf(plantingFields),
  refersTo: ({ changes }) => ({
    fields: [changes.fieldId],
    crops: [changes.crop],
    owners: changes.shares?.map(({ ownerId }) => ownerId),
  }),
  async run(work, { id, isNew, changes: given }) {
    const changes = await resolve(work, given);
    if (isRefused(changes)) return changes;
    if (isNew) return addPlanting(work, changes);
    const before = await work.farm.get('plantings', id);
    return before ? changePlanting(work, before, changes) : notFound('planting');
  },
});

export const deletePlanting = defineCommand({
  kind: 'delete',
  table: 'plantings',
  permission: 'finance',
  input: byId,
  refersTo: nothingElse,
  async run(work, { id }) {
    const planting = await work.farm.get('plantings', id);
    if (!planting) return notFound('planting');
    const refused = await hasLoads(work, planting, "it can't be deleted");
    if (refused) return refused;
    await work.farm.delete('plantings', id);
    return done(id);
  },
});

/** Last year's plantings on the fields that are in use and have none in this crop year. */
export async function plantingsToCopy(farm: FarmReader, cropYear: number): Promise<Planting[]> {
  const both = await farm.range('plantings', { index: 'byYear', from: cropYear - 1, to: cropYear });
  const planted = new Set(both.filter((each) => each.cropYear === cropYear).map(({ fieldId }) => fieldId));
  const inUse = new Set(
    (await itemsOf(farm, 'fields')).filter(({ archived }) => !archived).map(({ id }) => id),
  );
  return both.filter(({ fieldId }) => inUse.has(fieldId) && !planted.has(fieldId));
}

export const copyPlantings = defineCommand({
  kind: 'action',
  table: 'plantings',
  permission: 'finance',
  defersTotals: true,
  input: z.object({ id: input.id, cropYear }),
  refersTo: nothingElse,
  async run({ farm }, { id, cropYear }) {
    for (const { fieldId, crop, acres, expectedYield } of await plantingsToCopy(farm, cropYear)) {
      const planting = await newPlanting(farm, { fieldId, cropYear, crop });
      await farm.put('plantings', { ...planting, acres, expectedYield });
    }
    return done(id);
  },
});
