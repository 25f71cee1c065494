import { contractSaleId } from '../deliveries/sale-id';
import type { FarmReader } from '../kernel/farm-reader';
import { add, subtract } from '../values/exact';
import type { Contract } from './records';

type Pricing = Pick<Contract, 'pricePerBu' | 'futuresPrice' | 'basis' | 'feePerBu'>;
type Progress = Pick<Contract, 'bushels' | 'deliveredBu' | 'closedOn'>;

/** Null while the contract is unpriced, which is never the same as $0. */
export function priceOf({ pricePerBu, futuresPrice, basis, feePerBu }: Pricing): number | null {
  if (pricePerBu !== null) return pricePerBu;
  return futuresPrice === null || basis === null ? null : add(futuresPrice, basis, -(feePerBu ?? 0));
}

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
