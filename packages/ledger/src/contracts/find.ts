import type { FarmReader } from '../kernel/farm-reader';
import { scan } from '../kernel/scan';
import type { Contract } from './records';

/** A pricing's id names its contract too: it was a contract of its own, to work that was done in format 1. */
export async function findContract(farm: FarmReader, id: string): Promise<Contract | undefined> {
  const hasPricing = ({ pricings }: Contract): boolean =>
    pricings?.some((pricing) => pricing.id === id) ?? false;
  const newestFirst = { index: 'byEndDate', reverse: true, limit: 1 } as const;
  return (await farm.get('contracts', id)) ?? (await scan(farm, 'contracts', newestFirst, hasPricing))[0];
}

export interface ContractFilter {
  /** With none, every contract that is not archived. */
  show?: Contract['status'] | 'archived';
  crop?: string;
  buyerId?: string;
}

/** Open contracts first, the soonest due on top; then the finished ones, newest first. */
export async function findContracts(
  farm: FarmReader,
  { show, crop, buyerId }: ContractFilter,
  limit: number = Infinity,
): Promise<Contract[]> {
  const matches = (contract: Contract): boolean =>
    (show === 'archived' ? contract.archived : !contract.archived && (!show || contract.status === show)) &&
    (!crop || contract.crop === crop) &&
    (!buyerId || contract.buyerId === buyerId);
  const open = await scan(farm, 'contracts', { index: 'byStatus', key: ['open'], limit }, matches);
  if (show === 'open' || open.length >= limit) return open;
  const newestFirst = { index: 'byEndDate', reverse: true, limit: limit - open.length } as const;
  return [
    ...open,
    ...(await scan(
      farm,
      'contracts',
      newestFirst,
      (contract) => contract.status !== 'open' && matches(contract),
    )),
  ];
}
