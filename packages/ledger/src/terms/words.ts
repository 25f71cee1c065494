import type { FieldWords } from '../values/field';
import type { Rates, Shrink } from './records';

/** What each of the terms is called, on the form, in history and in an export. */
export const TERMS_WORDS = {
  from: { label: 'From', kind: 'day' },
  baseMoisturePct: { label: 'Base moisture', kind: 'percent' },
  storedBaseMoisturePct: { label: 'Base for stored grain', kind: 'percent' },
  shrinkPctPerPoint: { label: 'Shrink a point', kind: 'percent' },
  shrinkTiers: { label: 'Shrink tiers', kind: 'percentTiers' },
  shrinksWaterOnly: { label: 'Water shrink only', kind: 'yesNo' },
  foreignMaterialFreePct: { label: 'Foreign material allowed', kind: 'percent' },
  dryingPerPoint: { label: 'Drying a point', kind: 'price' },
  dryingTiers: { label: 'Drying tiers', kind: 'priceTiers' },
  dryingOn: { label: 'Drying charged on', kind: 'choice' },
  testWeightTiers: { label: 'Test weight discounts', kind: 'priceTiers' },
  damageTiers: { label: 'Damage discounts', kind: 'priceTiers' },
  foreignMaterialTiers: { label: 'Foreign material discounts', kind: 'priceTiers' },
  checkoffPerBu: { label: 'Checkoff a bushel', kind: 'price' },
  checkoffPct: { label: 'Checkoff of value', kind: 'percent' },
  storagePerBuPerDay: { label: 'Storage a bushel a day', kind: 'price' },
  freeStorageDays: { label: 'Free days of storage', kind: 'number' },
} as const satisfies Record<keyof Shrink | keyof Rates | 'from', FieldWords>;

export type TermName = keyof typeof TERMS_WORDS;
