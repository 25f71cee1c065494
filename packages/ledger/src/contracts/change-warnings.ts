/** An edit of a contract that has loads or a price says what will follow from it. */
import type { FarmReader } from '../kernel/farm-reader';
import type { Warning } from '../kernel/outcome';
import { formatBushels, formatPrice } from '../values/format';
import { pricingOf } from './pricing';
import type { Contract } from './records';

function describePrice(contract: Contract): string {
  const { pricedBu, averagePrice } = pricingOf(contract);
  return averagePrice === null ? 'no price' : `${formatBushels(pricedBu)} bu at ${formatPrice(averagePrice)}`;
}

export async function changeWarnings(
  farm: FarmReader,
  before: Contract,
  after: Contract,
): Promise<Warning[]> {
  const warnings: Warning[] = [];
  if (before.buyerId && after.buyerId !== before.buyerId && after.deliveredBu > 0) {
    const [was, is] = [await farm.get('buyers', before.buyerId), await farm.get('buyers', after.buyerId)];
    const message = `${formatBushels(after.deliveredBu)} bu were delivered on it. ${is?.name} will owe for them in place of ${was?.name}. Its tickets and checks keep the buyer that they have.`;
    warnings.push({ code: 'moves_money', message });
  }
  const [was, is] = [describePrice(before), describePrice(after)];
  if (after.type !== before.type && pricingOf(before).pricedBu > 0 && was !== is)
    warnings.push({ code: 'changes_price', message: `It has ${was}. As this type it will have ${is}.` });
  return warnings;
}
