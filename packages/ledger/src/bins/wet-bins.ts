import type { FarmReader } from '../kernel/farm-reader';
import type { Bin } from './records';

/** The bins that a load put in this one goes through, itself first. It stays in the last. */
export async function pathFrom(farm: FarmReader, bin: Bin): Promise<[Bin, ...Bin[]]> {
  const path: [Bin, ...Bin[]] = [bin];
  for (let id = bin.driesIntoId; id && !path.some((passed) => passed.id === id);) {
    const next = await farm.get('bins', id);
    if (next) path.push(next);
    id = next?.driesIntoId ?? null;
  }
  return path;
}

export async function endOfPath(farm: FarmReader, bin: Bin): Promise<Bin> {
  return (await pathFrom(farm, bin)).at(-1) ?? bin;
}

/** A wet bin's loads are booked to the bin that it dries into, so a load hauled out of it comes off that book. */
export async function binDrawnFor(farm: FarmReader, binId: string): Promise<string> {
  const bin = await farm.get('bins', binId);
  return bin?.currentBu === 0 ? (await endOfPath(farm, bin)).id : binId;
}
