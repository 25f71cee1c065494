/** Where a sum that names no load goes. It is worked out once, when its check is recorded. */
import { add, DECIMALS, ratio, subtract, sumOf } from '../values/exact';
import { type Load, loadsOf } from './loads';
import { onAccount } from './owed';
import type { CheckLine } from './records';
import { dueOn, ROUNDING_PER_LOAD, type SaleFacts } from './sale';

export type Covered = Pick<CheckLine, 'ticketId' | 'bushels' | 'dollars'>;

function inFull({ ticketId, pricedBu, bushels, paidBu, owed }: Load): Covered {
  const settledBu = Math.max(pricedBu, Math.min(paidBu, bushels));
  return { ticketId, bushels: subtract(settledBu, paidBu), dollars: owed };
}

/** What the load's paid bushels still lack comes first, and the rest buys bushels. */
function inPart(load: Load, dollars: number): Covered {
  const { ticketId, bushels } = inFull(load);
  const worth = load.unpaidDollars ?? 0;
  const spare = Math.max(0, subtract(dollars, Math.max(0, subtract(load.owed, worth))));
  return { ticketId, dollars, bushels: worth > 0 ? ratio([bushels, spare], [worth], DECIMALS.bushels) : 0 };
}

/**
 * The loads that `dollars` pay, given the sale's `lines` so far. With any advance, they make up a check that was
 * short and then pay the oldest loads. A sum that settles the sale closes every load, and so takes back what was paid
 * on bushels since removed.
 */
export function coverLoads(facts: SaleFacts, lines: CheckLine[], dollars: number): Covered[] {
  const { amountDue, unpricedBu } = dueOn(facts);
  const loads = loadsOf(facts, lines);
  const paid = sumOf(lines, (line) => subtract(line.dollars, line.overcharged));
  const lacking = subtract(amountDue ?? 0, paid, dollars);
  const rounding = add(ROUNDING_PER_LOAD * facts.deliveries.length);
  if (amountDue && unpricedBu === 0 && lacking <= rounding)
    return loads
      .map(inFull)
      .filter((line) => line.bushels !== 0 || Math.abs(line.dollars) > ROUNDING_PER_LOAD);

  const covered: Covered[] = [];
  let left = add(dollars, onAccount(lines));
  for (const load of loads) {
    if (left <= add(ROUNDING_PER_LOAD * covered.length)) break;
    if (load.owed <= ROUNDING_PER_LOAD) continue;
    const isWhole = load.owed <= add(left, ROUNDING_PER_LOAD);
    covered.push(isWhole ? { ...inFull(load), dollars: Math.min(left, load.owed) } : inPart(load, left));
    left = subtract(left, load.owed);
  }
  return covered;
}
