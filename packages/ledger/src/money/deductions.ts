import { add, DECIMALS, ratio, subtract, sumOf } from '../values/exact';
import { type Deduction, DEDUCTION_KINDS } from './records';

export function totalOf(deductions: readonly Deduction[]): number {
  return sumOf(deductions, ({ amount }) => amount);
}

/** One line for each kind. */
export function byKind(deductions: readonly Deduction[]): Deduction[] {
  return DEDUCTION_KINDS.map((kind) => ({
    kind,
    amount: totalOf(deductions.filter((taken) => taken.kind === kind)),
  })).filter(({ amount }) => amount !== 0);
}

/** In proportion to the weights, or evenly if they are all zero. The parts sum to the amount, each within a cent of fair. */
export function apportion(amount: number, weights: readonly number[]): number[] {
  const fair = weights.some((weight) => weight > 0)
    ? weights.map((weight) => Math.max(0, weight))
    : weights.map(() => 1);
  const whole = sumOf(fair, (weight) => weight);
  let [reached, given] = [0, 0];
  return fair.map((weight) => {
    reached = add(reached, weight);
    const part = subtract(ratio([amount, reached], [whole], DECIMALS.dollars), given);
    given = add(given, part);
    return part;
  });
}

export function apportionDeductions(
  deductions: readonly Deduction[],
  weights: readonly number[],
): Deduction[][] {
  const parts = deductions.map(({ amount }) => apportion(amount, weights));
  return weights.map((_, at) =>
    deductions.map(({ kind }, which) => ({ kind, amount: parts[which]?.[at] ?? 0 })),
  );
}
