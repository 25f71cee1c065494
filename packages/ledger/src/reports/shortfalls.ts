import { valueOf } from '../contracts/pricing';
import type { FarmReader } from '../kernel/farm-reader';
import { loadsOfSale } from '../money/loads';
import type { Sale } from '../money/records';
import { subtract, sumOf } from '../values/exact';

/** Money that names no ticket is counted in hundredths of a bushel, so that much is rounding. */
const FINEST_BU = 0.01;

/** The sales that are owed more than their unpaid bushels are worth, for one buyer or for all. */
export async function shortfalls(
  farm: FarmReader,
  buyerId?: string,
): Promise<(Sale & { shortfall: number })[]> {
  const short = [];
  for (const sale of await farm.range('sales', { index: 'byStatus', key: ['owed'] })) {
    if ((buyerId && sale.buyerId !== buyerId) || sale.paidTicketIds.length === 0) continue;
    const unpaidBu = sumOf(await loadsOfSale(farm, sale), (load) => load.unpaidBu);
    const shortfall = subtract(sale.balance ?? 0, valueOf(unpaidBu, sale.pricePerBu) ?? 0);
    const rounding = unpaidBu > 0 ? (valueOf(FINEST_BU, sale.pricePerBu) ?? 0) : 0;
    if (shortfall > rounding) short.push({ ...sale, shortfall });
  }
  return short;
}
