import { USUAL_BASES, USUAL_SHRINK_RATES } from '@grain/ledger';

/** Elevators round in their own ways. */
const ROUNDING_BU = 0.016;

/** The share of a load that is taken for so many points of moisture over a base. */
export type ShrinkRule = (points: number, base: number) => number;

export const SHRINK_RULES: ShrinkRule[] = [
  ...USUAL_SHRINK_RATES.map(
    (rate): ShrinkRule =>
      (points) =>
        (points * rate) / 100,
  ),
  // By each half point or part of one.
  ...USUAL_SHRINK_RATES.map(
    (rate): ShrinkRule =>
      (points) =>
        (Math.ceil(2 * points - 1e-6) * rate) / 200,
  ),
  // The water alone.
  (points, base) => points / (100 - base),
];

export function agree(a: number, b: number): boolean {
  return Math.abs(a - b) < ROUNDING_BU;
}

export function isWet(crop: string, moisturePct: number): boolean {
  return moisturePct > Math.max(...(USUAL_BASES[crop] ?? [Infinity]));
}

/** A load as weighed and graded. */
export interface Graded {
  crop: string;
  scaleBushels: number;
  moisturePct: number;
  dockagePct: number;
}

/** The net bushels that rules of shrink would leave, with dockage taken off alongside or afterwards. */
export function shrunk(
  { crop, scaleBushels, moisturePct, dockagePct }: Graded,
  rules = SHRINK_RULES,
): number[] {
  const dirt = dockagePct / 100;
  return (USUAL_BASES[crop] ?? [moisturePct]).flatMap((base) =>
    rules.flatMap((rule) => {
      const water = rule(Math.max(0, moisturePct - base), base);
      return [scaleBushels * (1 - water - dirt), scaleBushels * (1 - water) * (1 - dirt)];
    }),
  );
}

/** Whether the trade's usual rule leaves these bushels, or else any that buyers are known to use. */
export function ruleThatLeaves(load: Graded, bushels: readonly number[]): 'usual' | 'other' | null {
  const fits = (rules: ShrinkRule[]): boolean =>
    shrunk(load, rules).some((left) => bushels.some((each) => agree(each, left)));
  return fits(SHRINK_RULES.slice(0, 1)) ? 'usual' : fits(SHRINK_RULES) ? 'other' : null;
}
