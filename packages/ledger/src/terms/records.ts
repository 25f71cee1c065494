import { z } from 'zod';
import type { FarmReader } from '../kernel/farm-reader';
import { privatelyFlaggable } from '../kernel/flag';
import { first } from '../kernel/scan';
import { defineTable, entered } from '../kernel/table';
import { column } from '../values/column';
import { TIER_STEPS } from '../values/tiers';

export const DRYING_ON = ['wet', 'dry'] as const;

const tiers = z.array(z.object({ from: column.percent, rate: column.rate, per: z.enum(TIER_STEPS) }));

/** What comes off the weight. Drivers see it, since it is no price. */
const shrinkSchema = z.object({
  baseMoisturePct: column.percent.nullable(),
  /** For grain left at the elevator unpriced, where the buyer wants that drier. */
  storedBaseMoisturePct: column.percent.nullable(),
  /** From the base, up to the first tier. */
  shrinkPctPerPoint: column.rate.nullable(),
  shrinkTiers: tiers,
  /** Only the water comes off, in place of a rate. */
  shrinksWaterOnly: column.yesNo,
  /** Foreign material over this comes off the weight. */
  foreignMaterialFreePct: column.percent.nullable(),
});

/** What comes off the check, in dollars a bushel. */
const chargesSchema = z.object({
  /** From the base, up to the first tier. */
  dryingPerPoint: column.price.nullable(),
  dryingTiers: tiers.nullable(),
  dryingOn: z.enum(DRYING_ON).nullable(),
  testWeightTiers: tiers.nullable(),
  damageTiers: tiers.nullable(),
  foreignMaterialTiers: tiers.nullable(),
  checkoffPerBu: column.price.nullable(),
  /** Of the load's value, after drying and discounts. */
  checkoffPct: column.rate.nullable(),
  storagePerBuPerDay: column.price.nullable(),
  freeStorageDays: column.whole.nullable(),
});

/** One buyer's terms for one crop, for loads delivered from a day until its next terms begin. */
const termsSchema = z.object({
  id: column.text,
  buyerId: column.text,
  crop: column.text,
  from: column.day,
  ...shrinkSchema.shape,
  ...chargesSchema.shape,
  ...privatelyFlaggable,
  ...entered,
});

export type Shrink = z.output<typeof shrinkSchema>;
export type Rates = z.output<typeof chargesSchema>;
export type Terms = z.output<typeof termsSchema>;

export const NO_SHRINK: Shrink = {
  baseMoisturePct: null,
  storedBaseMoisturePct: null,
  shrinkPctPerPoint: null,
  shrinkTiers: [],
  shrinksWaterOnly: false,
  foreignMaterialFreePct: null,
};

export const NO_RATES: Rates = {
  dryingPerPoint: null,
  dryingTiers: [],
  dryingOn: 'wet',
  testWeightTiers: [],
  damageTiers: [],
  foreignMaterialTiers: [],
  checkoffPerBu: null,
  checkoffPct: null,
  storagePerBuPerDay: null,
  freeStorageDays: null,
};

const order = ['from', 'entry'] as const;

export const terms = defineTable({
  schema: termsSchema,
  indexes: {
    byDate: { by: [], order },
    byBuyer: { by: ['buyerId'], order },
    byCrop: { by: ['crop'], order },
    byBuyerAndCrop: { by: ['buyerId', 'crop'], order },
  },
  open: ['id', 'buyerId', 'crop', 'from', ...shrinkSchema.keyof().options, 'createdBy', 'entry', 'updatedAt'],
});

/** The terms in force for a load delivered on that day. Of two from one day, the later entered. */
export function termsOn(
  farm: FarmReader,
  buyerId: string,
  crop: string,
  day: string,
): Promise<Terms | undefined> {
  return first(farm, 'terms', { index: 'byBuyerAndCrop', key: [buyerId, crop], to: day, reverse: true });
}
