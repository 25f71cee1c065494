/** Between a buyer's terms and their form. */
import {
  NO_RATES,
  NO_SHRINK,
  type TermName,
  type Terms,
  TERMS_WORDS,
  type Tier,
  type TIER_FIELDS,
} from '@grain/ledger';

import { typed } from '@/features/lists';

export type TierField = (typeof TIER_FIELDS)[number];
export type TypedTier = Record<keyof Tier, string>;

export type TermsValues = Record<
  Exclude<TermName, TierField | 'shrinksWaterOnly'> | 'buyerId' | 'crop',
  string
> &
  Record<TierField, TypedTier[]> & { shrinksWaterOnly: boolean };

const TERM_NAMES = Object.keys(TERMS_WORDS) as TermName[];

/** What most buyers' terms come down to. The rest of the form stays folded until it is asked for. */
const USUAL: TermName[] = [
  'from',
  'baseMoisturePct',
  'shrinkPctPerPoint',
  'dryingPerPoint',
  'dryingOn',
  'checkoffPerBu',
];

function asTyped(value: Terms[TermName] | undefined): string | boolean | TypedTier[] {
  if (!Array.isArray(value)) return typeof value === 'boolean' ? value : typed(value);
  return value.map(({ from, rate, per }) => ({ from: typed(from), rate: typed(rate), per }));
}

export function valuesOf(given: Partial<Terms>): TermsValues {
  const terms = { ...NO_SHRINK, ...NO_RATES, ...given };
  const values = Object.fromEntries(TERM_NAMES.map((name) => [name, asTyped(terms[name])]));
  return { ...values, buyerId: typed(terms.buyerId), crop: typed(terms.crop) } as TermsValues;
}

export function hasMoreThanUsual(values: TermsValues): boolean {
  return TERM_NAMES.some((name) => {
    const value = values[name];
    return !USUAL.includes(name) && (Array.isArray(value) ? value.length > 0 : Boolean(value));
  });
}
