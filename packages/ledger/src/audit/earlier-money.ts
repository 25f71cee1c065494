/**
 * A last payment lists loads at their whole value, and takes off what was paid before. Two loads of $2,250 were
 * advanced $3,000: the statement shows $4,500 less $3,000, and the check is recorded as paying the other $1,500.
 */
import type { FarmReader } from '../kernel/farm-reader';
import { BLANK_LINE, type EnteredLine } from '../money/check-fields';
import { onAccount } from '../money/owed';
import { linesOf, saleFacts } from '../money/sale';
import { add, subtract, sumOf } from '../values/exact';
import { isSameMoney, type Share } from './shares';

export interface EarlierMoney {
  /** Advances that lay on a sale, and on none of its loads. */
  lines: EnteredLine[];
  /** Taken off as paid before, though the farm has no record of it. */
  unrecorded: number;
}

/**
 * Sets each share's `takenBack` to what was really paid on its load. `atFoot` is the advance under the rows, and
 * `gap` is how far the check falls below the statement's own sum: if that is just the earlier money, it is an advance too.
 */
export async function takeBack(
  farm: FarmReader,
  shares: Share[],
  atFoot: number,
  gap: number,
): Promise<EarlierMoney> {
  const firsts = shares.filter((share, at) => shares.findIndex(({ load }) => load === share.load) === at);
  const paidOn = ({ load }: Share): number => Math.max(0, subtract(load.paidDollars, load.overcharged));
  const accounts = new Map<string, number>();
  for (const saleId of new Set(shares.map(({ load }) => load.sale.id))) {
    const facts = await saleFacts(farm, saleId);
    accounts.set(saleId, Math.max(0, facts ? onAccount(linesOf(facts)) : 0));
  }
  for (const share of firsts.filter(
    (each) => each.unexplained > 0 && isSameMoney(each.unexplained, paidOn(each)),
  )) {
    const { dollars, unexplained } = share;
    Object.assign(share, { dollars: add(dollars, unexplained), takenBack: unexplained, unexplained: 0 });
  }

  const earlier = add(sumOf(firsts, paidOn), ...accounts.values());
  const shown = add(
    atFoot,
    sumOf(shares, (share) => share.takenBack),
  );
  let left = shown === 0 && earlier > 0 && isSameMoney(gap, earlier) ? earlier : shown;
  const take = (most: number): number => {
    const taken = Math.min(left, most);
    left = subtract(left, taken);
    return taken;
  };
  const isFirst = new Set(firsts);
  for (const share of shares) share.takenBack = isFirst.has(share) ? take(paidOn(share)) : 0;
  const lines = [...accounts]
    .map(([saleId, advance]) => ({ ...BLANK_LINE, saleId, dollars: -take(advance), isAdvance: true }))
    .filter(({ dollars }) => dollars !== 0);
  return { lines, unrecorded: left };
}
