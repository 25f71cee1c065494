import type { Weighed } from '../bins/dry-bushels';
import { add, DECIMALS, multiply, ratio, subtract } from '../values/exact';

const PCT_A_POINT = 1.2;
const WET_CORN = { overPct: 30, pctAPoint: 2 };

/**
 * A load as crop insurance counts it (7 CFR 457.101 and 457.113): the scale's bushels, less 1.2% for each point of
 * moisture over the base, and for corn 2% for each point over 30. 56,000 lb of corn at 21% is 928.00 bu.
 */
export function insuranceBushels(crop: string, load: { [Key in keyof Weighed]: number }): number {
  const { netLbs, standardLbsPerBu, moisturePct, baseMoisturePct } = load;
  const points = Math.max(0, subtract(moisturePct, baseMoisturePct));
  const wetPoints = crop === 'corn' ? Math.max(0, subtract(moisturePct, WET_CORN.overPct)) : 0;
  const lostPct = add(
    multiply(subtract(points, wetPoints), PCT_A_POINT, 3),
    multiply(wetPoints, WET_CORN.pctAPoint, 3),
  );
  return ratio([netLbs, subtract(100, lostPct)], [standardLbsPerBu, 100], DECIMALS.bushels);
}
