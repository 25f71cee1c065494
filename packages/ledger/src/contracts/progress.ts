import { contractSaleId } from '../deliveries/sale-id';
import type { FarmReader } from '../kernel/farm-reader';
import { subtract, sumOf } from '../values/exact';
import { type PricedBushels, pricedRuns, priceOf, pricesOf, valueOf } from './pricing';
import type { Contract } from './records';

type Progress = Pick<Contract, 'bushels' | 'deliveredBu' | 'closedOn'>;

/** Below zero when over-delivered. */
export function remainingBu({ bushels, deliveredBu }: Progress): number {
  return subtract(bushels, deliveredBu);
}

export function overageBu({ bushels, deliveredBu }: Progress): number {
  return Math.max(0, subtract(deliveredBu, bushels));
}

/** What the farm still has to haul: nothing on a Filled or Closed contract. */
export function leftToDeliverBu(contract: Progress): number {
  return statusOf(contract) === 'open' ? remainingBu(contract) : 0;
}

/** Of those, or of the first `mostBu` of them, the ones that have a price. */
export function pricedToDeliver(contract: Contract, mostBu: number = Infinity): PricedBushels[] {
  return pricedRuns(pricesOf(contract), contract.deliveredBu, Math.min(mostBu, leftToDeliverBu(contract)));
}

/** Null when none of what is left has a price. */
export function valueToDeliver(contract: Contract): number | null {
  const runs = pricedToDeliver(contract);
  if (runs.length === 0 && priceOf(contract) === null) return null;
  return sumOf(runs, (run) => valueOf(run.bushels, run.pricePerBu));
}

export function statusOf(contract: Progress): Contract['status'] {
  if (contract.closedOn) return 'closed';
  return remainingBu(contract) > 0 ? 'open' : 'filled';
}

export function isInWindow({ startDate, endDate }: Contract, day: string): boolean {
  return startDate <= day && day <= endDate;
}

export function isOverdue(contract: Contract, today: string): boolean {
  return contract.status === 'open' && contract.endDate < today;
}

export function deliveredOn(farm: FarmReader, contractId: string): Promise<number> {
  return farm.sum('deliveries', { index: 'byDestination', key: [contractSaleId(contractId)] }, 'bushels');
}

/** The contract with its delivered bushels summed afresh. One that reopens comes back out of the archive. */
export async function withTotals(farm: FarmReader, contract: Contract): Promise<Contract> {
  const deliveredBu = await deliveredOn(farm, contract.id);
  const status = statusOf({ ...contract, deliveredBu });
  return { ...contract, deliveredBu, status, archived: contract.archived && status !== 'open' };
}
