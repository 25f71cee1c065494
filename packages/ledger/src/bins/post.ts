/** Writing movements, and keeping their bins and counts true. */
import { first } from '../kernel/scan';
import type { StagedFarm } from '../kernel/staged-farm';
import { balanceOf, countAfter, workedOut } from './balance';
import { withCropYears } from './crop-years';
import { type Misfit, misfitOf } from './fit';
import type { Movement } from './records';

async function refreshBin(farm: StagedFarm, binId: string, movedCrop: string | null): Promise<void> {
  const bin = await farm.get('bins', binId);
  if (!bin) return;
  const currentBu = await balanceOf(farm, binId);
  const lastHeld = await first(farm, 'movements', { index: 'byStatus', key: [binId, 'held'], reverse: true });
  const needsCount = lastHeld !== undefined && !(await countAfter(farm, lastHeld));
  const wasEmpty = bin.currentBu === 0;
  const crop = wasEmpty === (currentBu === 0) ? bin.crop : wasEmpty ? movedCrop : null;
  const archived = bin.archived && currentBu === 0 && !needsCount;
  await farm.put('bins', { ...bin, currentBu, crop, needsCount, archived });
}

export async function setStatus(
  farm: StagedFarm,
  legs: Movement[],
  status: Movement['status'],
): Promise<void> {
  for (const leg of legs) {
    const figured = status === 'applied' ? await withCropYears(farm, await workedOut(farm, leg)) : leg;
    await farm.put('movements', { ...figured, status });
    const count = await countAfter(farm, leg);
    if (count) await farm.put('movements', await workedOut(farm, count));
  }
  for (const [binId, crop] of new Map(legs.map((leg) => [leg.binId, leg.crop])))
    await refreshBin(farm, binId, crop);
}

/** What stands or falls with a movement: a transfer's other leg, or a ticket's other corrections to the same bin. */
export async function legsOf(farm: StagedFarm, movement: Movement): Promise<Movement[]> {
  const fromSource = await farm.range('movements', { index: 'bySource', key: [movement.sourceId] });
  return fromSource.filter(
    ({ status, binId, crop }) =>
      status === movement.status &&
      (!movement.ticketId || (binId === movement.binId && crop === movement.crop)),
  );
}

/** Held movements apply by themselves, oldest first, once they fit. */
export async function releaseHeld(farm: StagedFarm, binIds: string[]): Promise<void> {
  const changed = new Set(binIds);
  // A set's loop also visits what is added during it, so a bin is looked at again after each change to it.
  for (const binId of changed) {
    changed.delete(binId);
    for (const held of await farm.range('movements', { index: 'byStatus', key: [binId, 'held'] })) {
      const legs = await legsOf(farm, held);
      if (legs.length === 0 || (await misfitOf(farm, legs, 'applied'))) continue;
      await setStatus(farm, legs, 'applied');
      for (const leg of legs) changed.add(leg.binId);
    }
  }
}

/** Applies the movements if they fit. If not, holds them and says why. */
export async function applyOrHold(farm: StagedFarm, legs: Movement[]): Promise<Misfit | undefined> {
  const misfit = await misfitOf(farm, legs, 'applied');
  await setStatus(farm, legs, misfit ? 'held' : 'applied');
  const binIds = legs.map((leg) => leg.binId);
  // Only grain coming in, room being made or a count can free a held movement, and holding is none of these.
  if (!misfit) await releaseHeld(farm, binIds);
  return misfit;
}

export const BLANK_MOVEMENT = {
  status: 'held',
  isCount: false,
  measuredBu: null,
  toBinId: null,
  fromBinId: null,
  ticketId: null,
  fieldId: null,
  cropYear: null,
  cropYears: [] as Movement['cropYears'],
  grossLbs: null,
  tareLbs: null,
  netLbs: null,
  moisturePct: null,
  standardLbsPerBu: null,
  baseMoisturePct: null,
  truck: null,
  wetBinId: null,
  note: null,
  voidReason: null,
} as const satisfies Partial<Movement>;
