import { DECIMALS, percentOf, subtract, sumOf } from '../values/exact';
import type { Share } from './records';

export interface SharedBushels {
  /** Null for the farm's own, which comes last and takes what is left. */
  ownerId: string | null;
  bushels: number;
}

export function ownPct(shares: Share[]): number {
  return subtract(
    100,
    sumOf(shares, ({ pct }) => pct),
  );
}

/** Each owner's bushels, which add up to the whole. 929.41 bu at 40% is 371.76, and leaves 557.65. */
export function shareOut(bushels: number, shares: Share[]): SharedBushels[] {
  let left = bushels;
  const named = shares.map(({ ownerId, pct }) => {
    const share = Math.min(left, percentOf(bushels, pct, DECIMALS.bushels));
    left = subtract(left, share);
    return { ownerId, bushels: share };
  });
  return [...named, { ownerId: null, bushels: left }];
}
