/** Writing movements, and keeping their bins and counts true. */
import { closedThroughOf } from '../books/close-books';
import { first } from '../kernel/scan';
import type { StagedFarm } from '../kernel/staged-farm';
import { daysAfter } from '../values/day';
import { add } from '../values/exact';
import { countAfter, isSettled, workedOut } from './balance';
import { carryCropYears } from './crop-years';
import { type Misfit, misfitOf } from './fit';
import type { Movement } from './records';

/** Keeps a running figure, so that freeing 2,000 held loads does not sum the bin 2,000 times. */
async function addToBin(
  farm: StagedFarm,
  binId: string,
  changeBu: number,
  movedCrop: string | null,
): Promise<void> {
  const bin = await farm.get('bins', binId);
  if (!bin || changeBu === 0) return;
  const currentBu = add(bin.currentBu, changeBu);
  const crop = currentBu === 0 ? null : bin.currentBu === 0 ? movedCrop : bin.crop;
  await farm.put('bins', { ...bin, currentBu, crop });
}

async function refreshBins(farm: StagedFarm, legs: Movement[]): Promise<void> {
  for (const binId of new Set(legs.map((leg) => leg.binId))) {
    const bin = await farm.get('bins', binId);
    if (!bin) continue;
    const lastHeld = await first(farm, 'movements', {
      index: 'byStatus',
      key: [binId, 'held'],
      reverse: true,
    });
    const needsCount = lastHeld !== undefined && !(await isSettled(farm, lastHeld));
    await farm.put('bins', {
      ...bin,
      needsCount,
      archived: bin.archived && bin.currentBu === 0 && !needsCount,
    });
  }
}

/** Legs that move grain are of one crop. */
async function writeLegs(farm: StagedFarm, legs: Movement[], status: Movement['status']): Promise<void> {
  const changes = new Map<string, number>();
  for (const leg of legs) {
    const figured = status === 'applied' ? await workedOut(farm, leg) : leg;
    await farm.put('movements', { ...figured, status });
    if (status !== 'applied' && leg.status !== 'applied') continue;
    const count = await countAfter(farm, leg);
    const changeBu = status === 'applied' ? figured.changeBu : -leg.changeBu;
    if (count) await farm.put('movements', await workedOut(farm, count));
    else changes.set(leg.binId, add(changes.get(leg.binId) ?? 0, changeBu));
  }
  for (const [binId, changeBu] of changes) await addToBin(farm, binId, changeBu, legs[0]?.crop ?? null);
}

export async function setStatus(
  farm: StagedFarm,
  legs: Movement[],
  status: Movement['status'],
): Promise<void> {
  await writeLegs(farm, legs, status);
  if (status === 'applied') await carryCropYears(farm, legs);
  await refreshBins(farm, legs);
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

/** Held movements apply by themselves, oldest first, once they fit. In closed books they stay as they are. */
export async function releaseHeld(farm: StagedFarm, binIds: string[]): Promise<void> {
  const closedThrough = await closedThroughOf(farm);
  const from = closedThrough ? daysAfter(closedThrough, 1) : undefined;
  const changed = new Set(binIds);
  const freed: Movement[] = [];
  // A set's loop also visits what is added during it, so a bin is looked at again after each change to it.
  for (const binId of changed) {
    changed.delete(binId);
    for (const held of await farm.range('movements', { index: 'byStatus', key: [binId, 'held'], from })) {
      const legs = await legsOf(farm, held);
      if (legs.length === 0 || (await misfitOf(farm, legs, 'applied'))) continue;
      await writeLegs(farm, legs, 'applied');
      for (const leg of legs) changed.add(leg.binId);
      freed.push(...legs);
    }
  }
  await carryCropYears(farm, freed);
  await refreshBins(farm, freed);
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
  scaleTicketId: null,
  note: null,
  voidReason: null,
} as const satisfies Partial<Movement>;
