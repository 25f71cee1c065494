/** A buyer's schedule for one grade, such as "2¢ a point over 5, and 3¢ over 10". */
import { add, DECIMALS, multiply, ratio, subtract, toUnits } from './exact';
import { formatNumber } from './format';

/**
 * How a tier's rate counts, past its `from`. `point` goes by tenths, `whole` and `half` by each point or half point
 * or part of one, and `flat` is the whole charge. A `table` row gives the whole charge at its `from`.
 */
export const TIER_STEPS = ['point', 'whole', 'half', 'flat', 'table'] as const;

export interface Tier {
  from: number;
  rate: number;
  per: (typeof TIER_STEPS)[number];
}

function stepsIn(points: number, per: Tier['per']): number {
  return per === 'point' ? points : Math.ceil(toUnits(points) / toUnits(per === 'half' ? 0.5 : 1));
}

/** A straight line between the two rows around the reading. Past the last row, the last line goes on. */
function fromTable(rows: readonly Tier[], reading: number): number {
  const next = rows.findIndex(({ from }) => from >= reading);
  const at = next < 0 ? rows.length - 1 : next;
  const [low, high] = [rows[at - 1], rows[at]];
  if (!low || !high) return high && reading >= high.from ? high.rate : 0;
  const rise = [subtract(high.rate, low.rate), subtract(reading, low.from)];
  return add(low.rate, ratio(rise, [subtract(high.from, low.from)], DECIMALS.price));
}

/** What tiers in rising order come to. At 11.2, 2¢ a whole point from 5 and 3¢ from 10 are 5 × 2¢ + 2 × 3¢. */
export function rateOver(tiers: readonly Tier[], reading: number): number {
  if (tiers.some(({ per }) => per === 'table')) return fromTable(tiers, reading);
  return tiers.reduce((total, { from, rate, per }, at) => {
    const points = subtract(Math.min(reading, tiers[at + 1]?.from ?? reading), from);
    if (points <= 0) return total;
    return per === 'flat' ? rate : add(total, multiply(rate, stepsIn(points, per), DECIMALS.price));
  }, 0);
}

/** The same for test weight, whose tiers fall. */
export function rateUnder(tiers: readonly Tier[], reading: number): number {
  return rateOver(
    tiers.map((tier) => ({ ...tier, from: -tier.from })),
    -reading,
  );
}

const STEP_WORDS: Record<Tier['per'], string> = {
  point: 'a point past',
  whole: 'a point or part past',
  half: 'a half point past',
  flat: 'in all past',
  table: 'at',
};

export function describeTiers(tiers: readonly Tier[], showRate: (rate: number) => string): string {
  return tiers
    .map(({ from, rate, per }) => `${showRate(rate)} ${STEP_WORDS[per]} ${formatNumber(from)}`)
    .join(', ');
}
