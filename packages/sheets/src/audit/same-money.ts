import { exact, ROUNDING_DOLLARS } from '@grain/ledger';

/** But for the rounding of this many tickets. */
export function isSameMoney(a: number, b: number, tickets: number = 1): boolean {
  return Math.abs(exact.subtract(a, b)) <= ROUNDING_DOLLARS * tickets;
}
