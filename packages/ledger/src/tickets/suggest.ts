/** What Review offers, so that a good read needs no typing. */
import { deliveredOn, isInWindow } from '../contracts/progress';
import type { Contract } from '../contracts/records';
import type { FarmReader } from '../kernel/farm-reader';
import type { Field } from '../lists/records';
import { DECIMALS, percentOf, subtract } from '../values/exact';
import { bushelsOnContract } from './parts';
import type { Ticket } from './records';

type Load = Pick<Ticket, 'buyerId' | 'crop' | 'date'>;

function suits(contract: Contract, { buyerId, date }: Load): boolean {
  return contract.buyerId === buyerId && date !== null && isInWindow(contract, date);
}

/** The open contracts that could take this load: those that suit it first, and then the soonest to end. */
export async function contractsFor(farm: FarmReader, load: Load): Promise<Contract[]> {
  const open = await farm.range('contracts', { index: 'byStatus', key: ['open'] });
  const rank = (contract: Contract): number =>
    suits(contract, load) ? 0 : contract.buyerId === load.buyerId ? 1 : 2;
  return open.filter(({ crop }) => crop === (load.crop ?? crop)).sort((a, b) => rank(a) - rank(b));
}

/** The contract to preselect, or the next after `besides`. Only one that would raise no question about buyer or dates. */
export async function suggestContract(
  farm: FarmReader,
  load: Load,
  besides: string[] = [],
): Promise<Contract | undefined> {
  const contracts = load.crop ? await contractsFor(farm, load) : [];
  return contracts.find((contract) => suits(contract, load) && !besides.includes(contract.id));
}

/** A wrong default drains a bin, so only this person's previous load of this crop today suggests one. */
export async function suggestSource(
  farm: FarmReader,
  { userId, crop, today }: { userId: string; crop: string; today: string },
): Promise<Pick<Ticket, 'binId' | 'fieldId'>> {
  const todays = await farm.range('tickets', {
    index: 'byStatus',
    key: ['reviewed'],
    from: today,
    to: today,
    reverse: true,
  });
  const previous = todays.find((ticket) => ticket.createdBy === userId && ticket.crop === crop);
  return { binId: previous?.binId ?? null, fieldId: previous?.fieldId ?? null };
}

export interface Overfill {
  /** Zero when the contract is already full. */
  fillsBu: number;
  restBu: number;
}

/** How `bushels` would split to fill the contract exactly, if they overfill it. `saved` is the ticket being edited. */
export async function overfillOf(
  farm: FarmReader,
  contract: Contract,
  bushels: number,
  saved?: Ticket,
): Promise<Overfill | undefined> {
  const others = subtract(
    await deliveredOn(farm, contract.id),
    saved ? bushelsOnContract(saved, contract.id) : 0,
  );
  const fillsBu = Math.max(0, subtract(contract.bushels, others));
  return bushels > fillsBu ? { fillsBu, restBu: subtract(bushels, fillsBu) } : undefined;
}

export function landlordShareBu({ landlordSharePct }: Field, netBushels: number): number {
  return percentOf(netBushels, landlordSharePct ?? 0, DECIMALS.bushels);
}
