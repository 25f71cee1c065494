import { exact } from '@grain/ledger';

/** A buyer rounds each ticket, where the farm rounds each sale. */
const ROUNDING_DOLLARS = 0.02;

/** But for the rounding of this many tickets. */
export function isSameMoney(a: number, b: number, tickets: number = 1): boolean {
  return Math.abs(exact.subtract(a, b)) <= ROUNDING_DOLLARS * tickets;
}
