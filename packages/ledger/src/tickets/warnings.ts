import { contractWarnings, overDelivery } from '../contracts/delivery-warnings';
import { unusualPrices } from '../contracts/price-warnings';
import type { FarmReader } from '../kernel/farm-reader';
import type { Warning } from '../kernel/outcome';
import { subtract } from '../values/exact';
import { duplicateWarning } from './duplicates';
import { numberKeyOf } from './number';
import { bushelsOnContract } from './parts';
import type { Ticket } from './records';

/** Only what this save brings about: correcting the moisture does not ask about the contract again. */
export async function ticketWarnings(farm: FarmReader, before: Ticket, after: Ticket): Promise<Warning[]> {
  if (after.status === 'void') return [];
  const isNewBuyer = after.buyerId !== before.buyerId;
  const isRenumbered = isNewBuyer || numberKeyOf(after.ticketNo) !== before.numberKey;
  const warnings = isRenumbered || after.status !== before.status ? await duplicateWarning(farm, after) : [];

  for (const contractId of new Set(after.allocations.map((part) => part.contractId))) {
    const contract = contractId && after.status === 'reviewed' && (await farm.get('contracts', contractId));
    if (!contract) continue;
    const earlierBu = bushelsOnContract(before, contract.id);
    warnings.push(
      ...(await overDelivery(farm, contract, subtract(bushelsOnContract(after, contract.id), earlierBu))),
    );
    if (earlierBu === 0 || isNewBuyer || after.date !== before.date) {
      warnings.push(...(await contractWarnings(farm, contract, after)));
    }
  }

  const known = before.allocations.map((part) => part.unitPrice);
  const typed = after.allocations.map((part) => part.unitPrice).filter((price) => !known.includes(price));
  return [...warnings, ...unusualPrices(...typed)];
}
