/** What a load should come to under a buyer's terms, as pure functions. */
import { add, DECIMALS, multiply, percentOf, ratio, subtract } from '../values/exact';
import { rateOver, rateUnder, type Tier } from '../values/tiers';
import type { Rates, Shrink } from './records';

/** A load as weighed and graded. */
export interface GradedLoad {
  scaleBushels: number;
  moisturePct?: number | null;
  dockagePct?: number | null;
  testWeight?: number | null;
  damagePct?: number | null;
  foreignMaterialPct?: number | null;
  /** Left at the elevator unpriced, which may have a base of its own. */
  isStored?: boolean;
}

export interface Selling {
  pricePerBu: number;
  /** The bushels sold, where they are not the whole load as the terms shrink it. */
  bushels?: number;
  /** The same grain before shrink. */
  wetBushels?: number;
  daysStored?: number;
}

/** Each is also a kind of deduction on a check. */
export const CHARGE_KINDS = ['drying', 'discount', 'checkoff', 'storage'] as const;

export type Charges = Record<(typeof CHARGE_KINDS)[number], number>;

export interface FiguredLoad {
  bushels: number;
  gross: number;
  charges: Charges;
  net: number;
  /** Charges that hang on a grade which the load lacks. They may rightly be higher than figured. */
  ungraded: (keyof Charges)[];
}

function baseFor(terms: Shrink, load: GradedLoad): number | null {
  return (load.isStored ? terms.storedBaseMoisturePct : null) ?? terms.baseMoisturePct;
}

function moistureRate(terms: Shrink, load: GradedLoad, perPoint: number | null, tiers: Tier[]): number {
  const base = baseFor(terms, load);
  if (base === null || !load.moisturePct || load.moisturePct <= base) return 0;
  return rateOver([{ from: base, rate: perPoint ?? 0, per: 'point' }, ...tiers], load.moisturePct);
}

export function hasShrink(terms: Shrink): boolean {
  return terms.shrinkPctPerPoint !== null || terms.shrinkTiers.length > 0 || terms.shrinksWaterOnly;
}

/** Dockage, and foreign material beyond what is allowed. */
export function dirtPctOf({ foreignMaterialFreePct: free }: Shrink, load: GradedLoad): number {
  const foreign = free === null ? 0 : Math.max(0, subtract(load.foreignMaterialPct ?? 0, free));
  return Math.min(100, add(load.dockagePct ?? 0, foreign));
}

/** Dirt comes off first, and moisture off what is left. Grain drier than the base gains nothing. */
export function shrunkBushels(terms: Shrink, load: GradedLoad): number {
  const clean = [load.scaleBushels, subtract(100, dirtPctOf(terms, load))];
  const base = baseFor(terms, load) ?? 0;
  if (terms.shrinksWaterOnly) {
    const dryMatter = subtract(100, Math.max(base, load.moisturePct ?? 0));
    return ratio([...clean, dryMatter], [100, subtract(100, base)], DECIMALS.bushels);
  }
  const shrinkPct = moistureRate(terms, load, terms.shrinkPctPerPoint, terms.shrinkTiers);
  return ratio([...clean, Math.max(0, subtract(100, shrinkPct))], [100, 100], DECIMALS.bushels);
}

export function storageCharge(terms: Rates, bushels: number, daysStored: number): number {
  const days = Math.max(0, daysStored - (terms.freeStorageDays ?? 0));
  return ratio([bushels, days, terms.storagePerBuPerDay ?? 0], [], DECIMALS.dollars);
}

/** The rate a bushel for each grade that has tiers, or null where the load lacks that grade. */
function discountRates(terms: Rates, load: GradedLoad): (number | null)[] {
  const grades = [
    [terms.testWeightTiers, load.testWeight, rateUnder],
    [terms.damageTiers, load.damagePct, rateOver],
    [terms.foreignMaterialTiers, load.foreignMaterialPct, rateOver],
  ] as const;
  return grades.flatMap(([tiers, reading, rateAt]) => {
    if (!tiers?.length) return [];
    return typeof reading === 'number' ? rateAt(tiers, reading) : null;
  });
}

/**
 * At base 15, shrink 1.4%, drying 4¢ a point on wet bushels and checkoff 1¢, 1,000 bu at 20% sold at $4.62 are
 * 930 bu, and $4,296.60 − 200.00 − 9.30 = $4,087.30.
 */
export function figureLoad(terms: Shrink & Rates, load: GradedLoad, selling: Selling): FiguredLoad {
  const { bushels = shrunkBushels(terms, load), wetBushels = load.scaleBushels, daysStored = 0 } = selling;
  const onBushels = (rate: number | null): number => multiply(bushels, rate ?? 0, DECIMALS.dollars);
  const gross = onBushels(selling.pricePerBu);

  const dryingRate = moistureRate(terms, load, terms.dryingPerPoint, terms.dryingTiers ?? []);
  const drying = multiply(terms.dryingOn === 'dry' ? bushels : wetBushels, dryingRate, DECIMALS.dollars);
  const discounts = discountRates(terms, load);
  const discount = onBushels(add(...discounts.map((rate) => rate ?? 0)));
  const netValue = Math.max(0, subtract(gross, drying, discount));
  const checkoff = add(
    onBushels(terms.checkoffPerBu),
    percentOf(netValue, terms.checkoffPct ?? 0, DECIMALS.dollars),
  );
  const charges = { drying, discount, checkoff, storage: storageCharge(terms, bushels, daysStored) };

  const ungraded: FiguredLoad['ungraded'] = [];
  if (!load.moisturePct && (terms.dryingPerPoint || terms.dryingTiers?.length)) ungraded.push('drying');
  if (discounts.includes(null)) ungraded.push('discount');
  return { bushels, gross, charges, net: subtract(gross, ...Object.values(charges)), ungraded };
}
