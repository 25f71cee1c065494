import { allCrops, entriesOf, type FarmReader } from '@grain/ledger';

import { useFarmQuery } from '@/features/session';

/** What a ticket's buyer and crop are called. Blank ones answer null. */
export interface Names {
  buyer(id: string | null): string | null;
  crop(id: string | null): string | null;
}

function lookUp(entries: { id: string; name: string }[]): (id: string | null) => string | null {
  const names = new Map(entries.map(({ id, name }) => [id, name]));
  return (id) => names.get(id ?? '') ?? null;
}

export async function readNames(farm: FarmReader): Promise<Names> {
  return { buyer: lookUp(await entriesOf(farm, 'buyers')), crop: lookUp(await allCrops(farm)) };
}

const NO_NAMES_YET: Names = { buyer: () => null, crop: () => null };

export function useNames(): Names {
  return useFarmQuery(readNames, []) ?? NO_NAMES_YET;
}
