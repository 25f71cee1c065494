import { allCrops, type Contract, type FarmReader, itemsOf, plainNumber } from '@grain/ledger';

type Lookup<T> = (id: string | null) => T | undefined;

/** What the ids in a record stand for. A file names things as the farmer does. */
export interface Names {
  buyer: Lookup<string>;
  crop: Lookup<string>;
  lbsPerBu: Lookup<number>;
  bin: Lookup<string>;
  field: Lookup<string>;
  owner: Lookup<string>;
  contract: Lookup<Contract['contractNo']>;
  /** Whether another contract has this one's number. */
  sharesNumber(contractId: string | null): boolean;
}

function lookup<Item extends { id: string }, F extends keyof Item>(items: Item[], field: F): Lookup<Item[F]> {
  const values = new Map<string | null, Item[F]>(items.map((item) => [item.id, item[field]]));
  return (id) => values.get(id);
}

export async function namesIn(farm: FarmReader): Promise<Names> {
  const crops = await allCrops(farm);
  const contracts = await farm.range('contracts', { index: 'byEndDate' });
  const contract = lookup(contracts, 'contractNo');
  const counts = new Map<string, number>();
  for (const number of contracts.map(({ contractNo }) => plainNumber(contractNo)))
    counts.set(number, (counts.get(number) ?? 0) + 1);
  return {
    buyer: lookup(await itemsOf(farm, 'buyers'), 'name'),
    crop: lookup(crops, 'name'),
    lbsPerBu: lookup(crops, 'standardLbsPerBu'),
    bin: lookup(await farm.range('bins', { index: 'all' }), 'name'),
    field: lookup(await itemsOf(farm, 'fields'), 'name'),
    owner: lookup(await itemsOf(farm, 'owners'), 'name'),
    contract,
    sharesNumber: (id) => (counts.get(plainNumber(contract(id) ?? '')) ?? 0) > 1,
  };
}

/** `applied_to_account` as "Applied to account". */
export function asWords(code: string): string {
  return code === 'hta' ? 'HTA' : code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ');
}

export function yes(isSo: boolean): string | null {
  return isSo ? 'Yes' : null;
}
