import type { FarmReader } from '../store/farm-reader';
import { first } from '../store/scan';
import type { Row } from '../store/tables';

export type ListName = 'buyers' | 'crops' | 'fields';

/** "Riverside Co-op" and "riverside coop" are one name. */
export function nameKeyOf(name: string): string {
  const lower = name.normalize('NFKD').toLowerCase();
  return lower.replace(/[^\p{L}\p{N}]/gu, '') || lower;
}

async function throughAlias<L extends ListName>(
  farm: FarmReader,
  list: L,
  entry: Row<L> | undefined,
): Promise<Row<L> | undefined> {
  return entry?.aliasOf ? farm.get(list, entry.aliasOf) : entry;
}

export async function entryById<L extends ListName>(
  farm: FarmReader,
  list: L,
  id: string,
): Promise<Row<L> | undefined> {
  return throughAlias(farm, list, await farm.get(list, id));
}

export async function entryByName<L extends ListName>(
  farm: FarmReader,
  list: L,
  name: string,
): Promise<Row<L> | undefined> {
  const entry = await first<ListName>(farm, list, { index: 'byName', key: [nameKeyOf(name)] });
  return throughAlias(farm, list, entry as Row<L> | undefined);
}

/** A list by name, with its archived entries and without its aliases. */
export function entriesOf<L extends ListName>(farm: FarmReader, list: L): Promise<Row<L>[]> {
  return farm.range<ListName>(list, { index: 'byAlias', key: [null] }) as Promise<Row<L>[]>;
}
