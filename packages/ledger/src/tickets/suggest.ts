/** What Review offers, so that a good read needs no typing. */
import type { Movement } from '../bins/records';
import { deliveredOn, isInWindow } from '../contracts/progress';
import type { Contract } from '../contracts/records';
import type { FarmReader } from '../kernel/farm-reader';
import { oursTest } from '../lists/owners';
import { isHarvestIn } from '../plantings/loads';
import { daysAfter } from '../values/day';
import { subtract } from '../values/exact';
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

/** The contract to preselect, or the next after `besides`. Only one of ours that would raise no question about buyer or dates. */
export async function suggestContract(
  farm: FarmReader,
  load: Load,
  besides: string[] = [],
): Promise<Contract | undefined> {
  const contracts = load.crop ? await contractsFor(farm, load) : [];
  const isOurs = await oursTest(farm);
  return contracts.find(
    (contract) => suits(contract, load) && isOurs(contract.ownerId) && !besides.includes(contract.id),
  );
}

type Source = Pick<Ticket, 'source' | 'binId' | 'fieldId'>;

const NOT_SAID: Source = { source: null, binId: null, fieldId: null };

/** A wrong default drains a bin, so only this person's last load of this crop since yesterday suggests a source. */
export async function suggestSource(
  farm: FarmReader,
  { userId, crop, today }: { userId: string; crop: string; today: string },
): Promise<Source> {
  const recent = { from: daysAfter(today, -1), to: today, reverse: true };
  const isTheirs = (load: Ticket | Movement): boolean => load.createdBy === userId && load.crop === crop;
  const hauled = (await farm.range('tickets', { index: 'byStatus', key: ['reviewed'], ...recent })).find(
    isTheirs,
  );
  const binned = (await farm.range('movements', { index: 'byDate', ...recent })).find(
    (movement) => isTheirs(movement) && isHarvestIn(movement) && movement.fieldId !== null,
  );
  const isBinnedLast = binned && binned.entry > (hauled?.entry ?? 0);
  const { source, binId, fieldId } = isBinnedLast
    ? ({ ...binned, source: 'field', binId: null } as const)
    : (hauled ?? NOT_SAID);
  return binId && (await farm.get('bins', binId))?.crop !== crop ? NOT_SAID : { source, binId, fieldId };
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
