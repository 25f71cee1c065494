import type { FarmReader } from '../kernel/farm-reader';
import type { Warning } from '../kernel/outcome';
import { cropWord } from '../lists/crops';
import { add, subtract } from '../values/exact';
import { formatBushels, formatDay } from '../values/format';
import { deliveredOn, isInWindow } from './progress';
import type { Contract } from './records';

export async function cropMismatch(
  farm: FarmReader,
  contract: Contract,
  crop: string,
): Promise<string | undefined> {
  if (contract.crop === crop) return undefined;
  const [wanted, hauled] = [await cropWord(farm, contract.crop), await cropWord(farm, crop)];
  return `Contract ${contract.contractNo} is for ${wanted}, and this grain is ${hauled}`;
}

export async function overDelivery(
  farm: FarmReader,
  contract: Contract,
  addedBu: number,
): Promise<Warning[]> {
  const overBu = subtract(add(await deliveredOn(farm, contract.id), addedBu), contract.bushels);
  if (addedBu <= 0 || overBu <= 0) return [];
  const message = `This puts contract ${contract.contractNo} over by ${formatBushels(overBu)} bu.`;
  return [{ code: 'over_delivery', message, recordId: contract.id }];
}

/** What is odd about putting grain that went to this buyer on this day on the contract. */
export async function contractWarnings(
  farm: FarmReader,
  contract: Contract,
  { buyerId, date }: { buyerId: string | null; date: string | null },
): Promise<Warning[]> {
  const warnings: Warning[] = [];
  const warn = (code: Warning['code'], what: string): void => {
    warnings.push({ code, message: `Contract ${contract.contractNo} ${what}.`, recordId: contract.id });
  };
  if (buyerId !== contract.buyerId) {
    warn('other_buyer', `is with ${(await farm.get('buyers', contract.buyerId))?.name ?? 'another buyer'}`);
  }
  if (date && !isInWindow(contract, date)) {
    warn(
      'outside_window',
      `is for delivery from ${formatDay(contract.startDate)} to ${formatDay(contract.endDate)}`,
    );
  }
  if (contract.closedOn) warn('contract_closed', 'is closed');
  return warnings;
}
