import { type Bin, type FarmReader, nameKeyOf } from '@grain/ledger';

/** "Bin 1", "Bin #1" and a 1 under "Bin #" are one bin. */
export function binKeyOf(name: string): string {
  return nameKeyOf(name.replace(/^\s*(bin(?![a-z]))?\s*(#|no\b\.?)?\s*0*(?=\w)/i, ''));
}

export type BinFinder = (name: string | null) => Bin | undefined;

export async function binFinder(farm: FarmReader): Promise<BinFinder> {
  // Of two bins with one name, the one that is in use comes last and so is found.
  const bins = (await farm.range('bins', { index: 'all' })).sort(
    (a, b) => Number(b.archived) - Number(a.archived),
  );
  const [byName, byKey] = [nameKeyOf, binKeyOf].map(
    (keyOf) => new Map(bins.map((bin) => [keyOf(bin.name), bin])),
  );
  return (name) => (name === null ? undefined : (byName?.get(nameKeyOf(name)) ?? byKey?.get(binKeyOf(name))));
}
