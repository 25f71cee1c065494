import type { FarmReader } from '../kernel/farm-reader';
import { scan } from '../kernel/scan';
import type { Contract } from './records';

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
