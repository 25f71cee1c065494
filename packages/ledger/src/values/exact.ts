/**
 * All of the farm's arithmetic. Figures travel as plain numbers with at most five decimals; here they become
 * integers, so nothing depends on binary fractions. Rounding is half away from zero.
 */

export const DECIMALS = { pounds: 0, bushels: 2, dollars: 2, percent: 2, price: 5 } as const;

const FINEST = DECIMALS.price;
const ONE = 10n ** BigInt(FINEST);

const SCALES = [1, 10, 100, 1000, 10_000, 100_000];

/** A power takes longer than all the rest of a conversion. */
function scaleOf(decimals: number): number {
  return SCALES[decimals] ?? 10 ** decimals;
}

/** The figure as a whole number of its smallest unit: 4.75 at two decimals is 475. */
export function toUnits(value: number, decimals: number = FINEST): number {
  // Adding zero turns -0 into 0.
  return Math.round(value * scaleOf(decimals)) + 0;
}

export function fromUnits(units: number, decimals: number = FINEST): number {
  return units / scaleOf(decimals) + 0;
}

export function sumOf<T>(items: Iterable<T>, figure: (item: T) => number | null): number {
  let units = 0;
  for (const item of items) units += toUnits(figure(item) ?? 0);
  return fromUnits(units);
}

export function add(...values: number[]): number {
  let units = 0;
  for (const value of values) units += toUnits(value);
  return fromUnits(units);
}

export function subtract(from: number, ...values: number[]): number {
  return add(from, -add(...values));
}

/** The product of `factors` over the product of `divisors`, rounded once. */
export function ratio(factors: number[], divisors: number[], decimals: number): number {
  const product = (values: number[]): bigint => values.reduce((all, v) => all * BigInt(toUnits(v)), 1n);
  const top = product(factors) * ONE ** BigInt(divisors.length) * 10n ** BigInt(decimals);
  const bottom = product(divisors) * ONE ** BigInt(factors.length);
  const half = top < 0n === bottom < 0n ? bottom : -bottom;
  return fromUnits(Number((2n * top + half) / (2n * bottom)), decimals);
}

export function multiply(a: number, b: number, decimals: number): number {
  return ratio([a, b], [], decimals);
}

export function divide(a: number, b: number, decimals: number): number {
  return ratio([a], [b], decimals);
}

export function percentOf(whole: number, percent: number, decimals: number): number {
  return ratio([whole, percent], [100], decimals);
}
