import { contractWarnings, overDelivery } from '../contracts/delivery-warnings';
import { unusualPrices } from '../contracts/price-warnings';
import type { Work } from '../kernel/command';
import { futureDay } from '../kernel/future-day';
import type { Warning } from '../kernel/outcome';
import { subtract } from '../values/exact';
import { duplicateWarning } from './duplicates';
import { numberKeyOf } from './number';
import { moneyWarnings } from './paid-ticket';
import { bushelsOnContract } from './parts';
import { unlikelyFigures } from './plausible';
import type { Ticket } from './records';

/** A Draft counts toward nothing, so its slips wait for its review. */
function slips(work: Work, before: Ticket, after: Ticket): Warning[] {
  if (after.status !== 'reviewed') return [];
  const accepted = before.status === 'reviewed' ? before : undefined;
  const known = accepted ? unlikelyFigures(accepted).map(({ message }) => message) : [];
  const unlikely = after.isOpeningBalance
    ? []
    : unlikelyFigures(after).filter(({ message }) => !known.includes(message));
  const message = unlikely.map((figure) => figure.message).join(' ');
  const wasSoldOn = (partId: string): string | null | undefined =>
    accepted?.allocations.find(({ id }) => id === partId)?.soldOn;
  return [
    ...futureDay(work, after.date, accepted?.date),
    ...after.allocations.flatMap(({ id, soldOn }) => futureDay(work, soldOn, wasSoldOn(id))),
    ...(message ? [{ code: 'unlikely_figure', message } as const] : []),
  ];
}

/** Only what this save brings about: correcting the moisture does not ask about the contract again. */
export async function ticketWarnings(work: Work, before: Ticket, after: Ticket): Promise<Warning[]> {
  const { farm } = work;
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
  return [
    ...slips(work, before, after),
    ...warnings,
    ...(await moneyWarnings(farm, before, after)),
    ...unusualPrices(...typed),
  ];
}
