import type { FarmReader } from '../kernel/farm-reader';
import type { Warning } from '../kernel/outcome';
import { nameKeyOf } from '../lists/names';
import type { Contract } from './records';

/** Two buyers may well use the same number, but one buyer does not. */
export async function sameNumber(
  farm: FarmReader,
  contract: Contract,
  before?: Contract,
): Promise<Warning[]> {
  const { id, buyerId, contractNo } = contract;
  if (buyerId === before?.buyerId && contractNo === before.contractNo) return [];
  const key = nameKeyOf(contractNo);
  const others = await farm.range('contracts', { index: 'byBuyer', key: [buyerId] });
  const twin = others.find((other) => other.id !== id && nameKeyOf(other.contractNo) === key);
  return twin
    ? [{ code: 'same_name', message: `This buyer already has a contract ${twin.contractNo}.` }]
    : [];
}
